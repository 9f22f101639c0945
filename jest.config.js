const project = (platform) => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { ...transform, "\\.mjs$": transform["\\.[jt]sx?$"] },
    testMatch: ["<rootDir>/tests/native/*.test.tsx"],
    modulePathIgnorePatterns: ["<rootDir>/dist"],
    setupFilesAfterEnv: ["<rootDir>/tests/native/set-up.ts"],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/dist/native-styles.js",
      "^@/(.*)$": "<rootDir>/$1",
      "^lucide-react-native/icons/(.*)$": "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
      "^uuid$": "<rootDir>/node_modules/uuid/dist/cjs/index.js",
      "^axios$": "<rootDir>/node_modules/axios/dist/node/axios.cjs",
    },
    transformIgnorePatterns: [
      "/node_modules/(?!(.*react-native|@?expo|@react-navigation|standard-navigation|nativewind|@shopify|@formatjs|d3-|internmap))",
    ],
  };
};

module.exports = {
  projects: ["ios", "android"].map(project),
  globalSetup: "<rootDir>/tests/native/start-server.js",
  globalTeardown: "<rootDir>/tests/native/stop-server.js",
  testTimeout: 120_000,
};
