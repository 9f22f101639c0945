import type { Config } from "tailwindcss";
import defaultTheme from "tailwindcss/defaultTheme";
import { PALETTES, RADII, REM, TYPE_SCALE } from "./constants/theme";

function mapValues<From, To>(values: Record<string, From>, convert: (value: From) => To): Record<string, To> {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, convert(value)]));
}

export default {
  content: ["./app/**/*.tsx", "./components/**/*.tsx"],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module types
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    // Only text is in rem, so a browser's text size works as a phone's does.
    fontSize: mapValues(TYPE_SCALE, (sizes) => sizes.map((size) => `${size / REM}rem`) as [string, string]),
    spacing: mapValues(defaultTheme.spacing as Record<string, string>, (size) =>
      size.replace(/(.*)rem/, (_, rems) => `${rems * REM}px`),
    ),
    extend: {
      colors: Object.fromEntries(
        Object.keys(PALETTES.light).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
      ),
      borderRadius: RADII,
    },
  },
} satisfies Config;
