import { expect, test } from "vitest";
import { worldForEachTest } from "../support/each-test";

const world = await worldForEachTest();

test("an answer stops at 60,000 episodes, and asking again brings the rest", async () => {
  const lines = Array.from({ length: 65_000 }, (_, at) => `Show ${Math.floor(at / 5000)},1,${at % 5000}`);
  await world.import("episodes", ["show,season,number", ...lines].join("\n"));
  const player = await world.signIn("Ann");
  const shows = Array.from({ length: 13 }, (_, at) => ({ id: at + 1 }));

  const first = await player.post("/tv/guides", { shows });
  expect([first.shows.length, first.more]).toEqual([12, true]);
  const lacking = shows.filter(({ id }) => !first.shows.some(({ show }) => show.id === id));
  const second = await player.post("/tv/guides", { shows: lacking });
  expect([second.shows[0].guide.episodes.length, second.more]).toEqual([5000, false]);
});
