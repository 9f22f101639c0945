import { afterAll, beforeEach } from "vitest";
import { startWorld } from "./world";

/** One server for the file, emptied before each test. */
export async function worldForEachTest(options) {
  const world = await startWorld(options);
  beforeEach(() => world.reset());
  afterAll(() => world.stop());
  return world;
}
