import expo from "eslint-config-expo/flat.js";
import { defineConfig } from "eslint/config";

/** Each layer, and the layers that it may import. Imports run one way, and the app and the server meet only in `shared`. */
const LAYERS = {
  app: ["components", "hooks", "services", "lib", "constants", "shared"],
  components: ["hooks", "lib", "constants", "shared"],
  hooks: ["services", "lib", "constants", "shared"],
  services: ["lib", "shared"],
  lib: ["constants", "shared"],
  constants: [],
  server: ["shared"],
  shared: [],
};
const APP = ["app", "components", "hooks", "services", "lib", "constants"].map((layer) => `${layer}/**`);

/** A group of the server imports only those after it. */
const SERVER_GROUPS = ["cli", "app", "office", "feeds", "game", "catalog", "members", "base"].map(
  (group) => `./server/${group}`,
);

const groupZones = SERVER_GROUPS.slice(1).map((target, at) => ({ target, from: SERVER_GROUPS.slice(0, at + 1) }));
const layerZones = Object.entries(LAYERS).map(([layer, allowed]) => ({
  target: `./${layer}`,
  from: [...Object.keys(LAYERS), "tests", "bench"]
    .filter((other) => other !== layer && !allowed.includes(other))
    .map((other) => `./${other}`),
}));

const restrict = (...patterns) => ({ "@typescript-eslint/no-restricted-imports": ["error", { patterns }] });
const ZOD = {
  group: ["zod", "**/contracts", "**/contracts/*"],
  allowTypeImports: true,
  message: "zod would add 0.5 MB to the app. Import types only.",
};
const OTHER_QUERIES = {
  regex: "^(\\.\\.|@/server/\\w+)/[\\w-]+/[\\w-]*queries$",
  message: "Reach another domain through its service.",
};
const TABLES = {
  group: ["drizzle-orm", "drizzle-orm/*", "**/db/schema/*"],
  allowTypeImports: true,
  message: "Only queries touch tables.",
};
const IO = { group: ["node:*", "axios", "react", "react-native"], message: "`shared` does no I/O." };

export default defineConfig([
  { ignores: ["dist/", "test-results/", ".expo/", "ios/", "android/"] },
  expo,
  { settings: { "import/resolver": { typescript: {} }, "import/ignore": ["node_modules"] } },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: [...layerZones, ...groupZones] }],
      // tsc checks these, and faster.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: ["tests/**", "server/base/db/schema/**"],
    rules: { "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }] },
  },
  {
    files: APP,
    rules: {
      ...restrict(ZOD, { regex: "^(lucide-react-native|luxon)$", message: "Too large for the app." }),
      "no-restricted-syntax": [
        "error",
        { selector: "JSXText[value=/\\p{L}/u]", message: "Every string that a user sees goes through i18next." },
        {
          selector: "Literal[value=/(^| )-?(m[lr]|p[lr]|left|right)-(\\d|\\[|auto)/]",
          message: "Use start and end classes, so that the layout mirrors.",
        },
      ],
    },
  },
  { files: ["shared/**"], rules: restrict(IO) },
  { files: ["shared/rules/**"], rules: restrict(IO, ZOD) },
  { files: ["server/**/*.ts"], rules: restrict(OTHER_QUERIES, TABLES) },
  { files: ["server/**/*queries.ts", "server/base/db/**/*.ts"], rules: restrict(OTHER_QUERIES) },
]);
