import { expect, test } from "vitest";
import { nextToAir } from "@/shared/rules/schedule";
import { worldForEachTest } from "../support/each-test";
import { importFile, jsonFiles, readJson } from "./data";

const world = await worldForEachTest();

test("on an afternoon in Berlin, Airing next is what airs that evening", async () => {
  const viewer = { now: new Date("2024-01-03T15:10Z"), timeZone: "Europe/Berlin" };
  world.at(viewer.now.toISOString());
  for (const file of jsonFiles("schedule")) await importFile(world, "episodes", `schedule/${file}`);

  const listed = jsonFiles("schedule")
    .flatMap((file) => readJson("schedule", file))
    .filter(({ airtime, airstamp, number }) => airtime && number !== null && new Date(airstamp) > viewer.now)
    .sort((a, b) => new Date(b.airstamp) - new Date(a.airstamp));
  const firstOfEachShow = new Map(listed.map((one) => [one._embedded.show.id, new Date(one.airstamp).toISOString()]));
  const thatEvening = [...firstOfEachShow.values()].filter((time) => time < "2024-01-03T23").sort();

  const { shows } = await world.guest.get("/tv/airing?tz=Europe/Berlin");
  const shown = nextToAir(shows, viewer).map(({ next }) => next.airsAt);
  expect(thatEvening.length).toBeGreaterThan(5);
  expect(shown.slice(0, thatEvening.length)).toEqual(thatEvening);
});
