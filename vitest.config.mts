import { fileURLToPath } from "node:url";
import { defineConfig, type TestProjectInlineConfiguration } from "vitest/config";

function project(name: string, folders: string[], env: Record<string, string> = {}): TestProjectInlineConfiguration {
  return { extends: true, test: { name, include: folders.map((folder) => `tests/${folder}/*.test.ts`), env } };
}

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL(".", import.meta.url)) } },
  test: {
    testTimeout: 180_000,
    hookTimeout: 180_000,
    globalSetup: ["tests/support/empty-store.ts"],
    maxWorkers: "100%",
    // Each file starts its own embedded store, and ends before optimising that WebAssembly would pay.
    execArgv: ["--liftoff-only"],
    setupFiles: ["tests/support/seed.ts"],
    projects: [
      project("rules", ["rules", "client"]),
      project("embedded", ["api", "process"]),
      ...(process.env.DATABASE_URL ? [project("postgres", ["api", "process"], { TEST_ENGINE: "postgres" })] : []),
      project("phone", ["phone"]),
      project("slow", ["slow"]),
      ...(process.env.DATABASE_URL ? [project("slow-postgres", ["slow"], { TEST_ENGINE: "postgres" })] : []),
      project("real", ["real"]),
      project("package", ["package"]),
    ],
  },
});
