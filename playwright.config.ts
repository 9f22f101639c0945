import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { findChromium } from "./scripts/chromium.mjs";

export default defineConfig({
  tsconfig: "./tsconfig.json",
  globalSetup: "./tests/support/bundle-world.ts",
  timeout: 180_000,
  expect: { timeout: 10_000 },
  workers: Math.max(2, availableParallelism() - 1),
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "core", testDir: "tests/browser", testMatch: "acceptance.spec.ts" },
    { name: "app", testDir: "tests/browser", testIgnore: "acceptance.spec.ts" },
    { name: "real", testDir: "tests/real", testMatch: "*.spec.ts" },
  ],
});
