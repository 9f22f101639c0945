import { afterAll, expect, test } from "vitest";
import { resultOf, SAMPLE_HISTORIES } from "../support/histories";
import { startWorld } from "../support/world";
import { importFile } from "./data";

const world = await startWorld();
afterAll(() => world.stop());
await importFile(world, "titles", "shows/tvshows.json");
await importFile(world, "episodes", "shows/tvshows.json");
await importFile(world, "titles", "films/movies-2020s.json");

test.each(SAMPLE_HISTORIES)("%s finds its titles in the real catalogue", async (name, files, result) => {
  const player = await world.signIn(name.replace(/\W/g, "").slice(0, 12), "America/New_York");
  expect(await resultOf(world, player, files)).toEqual(result);
});
