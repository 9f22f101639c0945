import { transformAsync } from "@babel/core";
import tailwind from "tailwindcss";
import { defineConfig, type Plugin } from "vite";
import app from "./app.json" with { type: "json" };

const EXTENSIONS = [".tsx", ".ts", ".mjs", ".js"];

/** Reanimated finds what an animated style depends on only through its Babel plugin. */
const worklets: Plugin = {
  name: "worklets",
  transform: {
    filter: { id: { exclude: /node_modules/ }, code: "react-native-reanimated" },
    async handler(source, filename) {
      const options = { filename, configFile: false, plugins: ["react-native-worklets/plugin"] };
      return (await transformAsync(source, options))?.code;
    },
  },
};

/** The web build. Metro bundles the same code for phones. */
export default defineConfig({
  logLevel: "error",
  plugins: [worklets],
  resolve: {
    alias: { "@": import.meta.dirname, "react-native": "react-native-web" },
    extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS, ".json"],
  },
  define: {
    __DEV__: "false",
    global: "globalThis",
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
