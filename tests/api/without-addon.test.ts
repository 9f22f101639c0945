import { createRequire } from "node:module";
import { expect, test } from "vitest";
import { onPostgres } from "../support/scratch";
import { startWorld } from "../support/world";

test("only the embedded store loads the folder lock's addon, which has no build for Alpine", async () => {
  await (await startWorld()).stop();
  const loaded = Object.keys(createRequire(import.meta.url).cache);
  expect(loaded.some((file) => file.includes("fs-native-extensions"))).toBe(!onPostgres);
});
