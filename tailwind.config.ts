import type { Config } from "tailwindcss";
import { PALETTES, RADII, TYPE_SCALE } from "./constants/theme";

export default {
  content: ["./app/**/*.tsx", "./components/**/*.tsx"],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module types
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    fontSize: TYPE_SCALE,
    extend: {
      colors: Object.fromEntries(
        Object.keys(PALETTES.light).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
      ),
      borderRadius: RADII,
    },
  },
} satisfies Config;
