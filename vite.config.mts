import tailwind from "tailwindcss";
import { defineConfig } from "vite";
import app from "./app.json" with { type: "json" };
import { babel, neededAtOnce, sideEffects } from "./scripts/vite-plugins.mjs";

const EXTENSIONS = [".tsx", ".ts", ".mjs", ".js"];

/** The web build. Metro bundles the same code for phones. */
export default defineConfig({
  logLevel: "error",
  plugins: [
    // Reanimated finds what an animated style depends on only through this.
    babel("react-native-worklets/plugin", { id: { exclude: /node_modules/ }, code: "react-native-reanimated" }),
    // Through React Native's index, start-up would wait for the download of all of it.
    babel("babel-plugin-react-native-web", { code: /from ["']react-native["']/ }),
    sideEffects(false, /node_modules\/(@react-navigation|@shopify|react-native-(svg|screens))\//),
    // It sets up the global that Expo's modules read.
    sideEffects(true, /expo-modules-core\/src\/index/),
    neededAtOnce("draw.web"),
  ],
  resolve: {
    alias: {
      "@": import.meta.dirname,
      "react-native": "react-native-web",
      // The same icons, as plain SVG.
      "lucide-react-native/icons": "lucide-react/icons",
      // Its published build is for old engines, and nearly twice the size.
      "@shopify/flash-list": "@shopify/flash-list/src/index.ts",
    },
    extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS, ".json"],
  },
  define: {
    __DEV__: "false",
    global: "globalThis",
    // Expo has direct calls that a browser never reaches. One is enough to keep a whole script from being trimmed.
    eval: "globalThis.eval",
    "process.env.EXPO_OS": '"web"',
    "process.env.APP_MANIFEST": JSON.stringify({ name: app.expo.name, scheme: app.expo.scheme }),
    "process.env.EXPO_PUBLIC_SERVER_URL": JSON.stringify(process.env.EXPO_PUBLIC_SERVER_URL) ?? "undefined",
  },
  oxc: { jsx: { runtime: "automatic", importSource: "nativewind" } },
  css: { postcss: { plugins: [tailwind()] } },
  build: {
    reportCompressedSize: false,
    modulePreload: { polyfill: false },
    rolldownOptions: {
      // React Native's packages ship JSX in .js files, and import types as if they were values.
      moduleTypes: { ".js": "jsx" },
      shimMissingExports: true,
      output: { hashCharacters: "hex" },
    },
  },
});
