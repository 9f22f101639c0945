import { build } from "esbuild";

/** Playwright's loader cannot follow the server's lazy imports, so browser tests run it bundled, as it ships. */
export default async function bundleWorld() {
  await build({
    entryPoints: ["tests/support/world.ts"],
    outfile: "dist/test-world.js",
    bundle: true,
    platform: "node",
    packages: "external",
  });
}
