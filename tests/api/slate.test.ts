import { beforeEach, describe, expect, test } from "vitest";
import { addWeeks } from "@/shared/rules/weekends";
import { worldForEachTest } from "../support/each-test";
import { chart, MONDAY_AFTER, picks, seedSlate, WEEKEND } from "../support/fixtures";

const world = await worldForEachTest();
const { guest, admin } = world;
const ROUND = `/predictions/${WEEKEND}`;
const NEXT = "/predictions/2027-01-15";

test("an old chart gives no holdovers, and the slate is in only once a release date reaches that week", async () => {
  await world.import("charts", chart({ "Last Spring": 9e6 }, { weekend: "2026-05-01" }));
  await world.import("titles", [{ name: "Last Autumn", releaseDate: "2026-10-02", wide: true }]);
  expect(await guest.get(ROUND)).toMatchObject({ openers: [], holdovers: [], slateIn: false });
  await world.import("titles", [{ name: "Next Month", releaseDate: "2027-02-05", wide: true }]);
  expect(await guest.get(ROUND)).toMatchObject({ openers: [], slateIn: true });
});

test("an old round gives its charts' figures only to Premium, and a player their own result", async () => {
  const { tide } = await seedSlate(world);
  const ann = await world.signIn("Ann");
  await ann.put(ROUND, picks(tide, { [tide]: 4e7 }));
  world.at("2027-02-09T00:00:00Z");
  await world.import("charts", chart({ "Iron Tide": 51_111_111 }));
  await world.import("charts", chart({ "Iron Tide": 52_222_222 }));
  expect((await guest.get(ROUND)).holdovers).toMatchObject([{ lastGrossUsd: 31e6 }]);
  await world.import("charts", chart({ Later: 1e6 }, { weekend: addWeeks(WEEKEND, 4) }));

  for (const url of [ROUND, NEXT])
    expect(JSON.stringify(await guest.get(url))).not.toMatch(/31000000|51111111|52222222/);
  expect(await ann.get(ROUND)).toMatchObject({
    holdovers: [{ name: "Nightjar", lastGrossUsd: null }],
    prediction: { openings: [{ actualUsd: 52_222_222 }] },
  });
  const { id } = await ann.post("/leagues", { name: "Club" });
  expect(JSON.stringify(await ann.get(`/leagues/${id}/picks/${WEEKEND}`))).not.toMatch(/52222222/);
  expect((await (await world.premium()).get(ROUND)).holdovers).toMatchObject([{ lastGrossUsd: 31e6 }]);
});

describe("a film that can no longer play", () => {
  const change = (facts) => world.import("titles", [{ name: "Iron Tide", ...facts }]);
  const inbox = async (player) => (await player.get("/notifications")).messages.reverse();
  let ann, tide;

  beforeEach(async () => {
    ({ tide } = await seedSlate(world));
    ann = await world.signIn("Ann");
  });

  test("is void as next weekend's pick too, until it returns", async () => {
    await ann.put(NEXT, picks(tide));
    await change({ releaseDate: "2027-03-05" });
    expect((await ann.get(NEXT)).voids).toEqual([{ titleId: tide, reason: "moved" }]);
    expect(await ann.refusal("PUT", NEXT, picks(tide))).toBe("422 invalid");
    await change({ releaseDate: "2027-04-02" });
    await change({ releaseDate: WEEKEND });
    expect((await ann.get(NEXT)).voids).toEqual([]);
    expect(await inbox(ann)).toMatchObject([
      { title: "Iron Tide is void", link: "/play?weekend=2027-01-15" },
      { title: "Iron Tide is back" },
    ]);
  });

  test("stays a good pick for next weekend if it slips only that far", async () => {
    await ann.put(NEXT, picks(tide));
    await change({ releaseDate: "2027-01-15" });
    expect([(await ann.get(NEXT)).voids, await inbox(ann)]).toEqual([[], []]);
  });

  test("is void only as a guess if it comes out a week early", async () => {
    const bob = await world.signIn("Bob");
    await change({ releaseDate: "2027-01-15" });
    await ann.put(NEXT, picks(tide));
    await bob.put(NEXT, picks(tide, { [tide]: 4e7 }));
    await change({ releaseDate: WEEKEND });
    expect([(await inbox(ann)).length, (await inbox(bob)).length]).toEqual([0, 1]);
  });

  test("is one message for each change, with its true reason", async () => {
    await ann.put(ROUND, picks(tide));
    await change({ theaters: 400 });
    expect((await ann.get(ROUND)).voids).toEqual([{ titleId: tide, reason: "limited" }]);
    await change({ theaters: 300 });
    await change({ theaters: 3900 });
    await change({ releaseDate: "2027-03-05" });
    expect((await inbox(ann)).map(({ body }) => body)).toEqual([
      expect.stringContaining("no longer opens wide"),
      expect.stringContaining("counts again"),
      expect.stringContaining("release moved"),
    ]);
  });
});

describe("holdover guesses", () => {
  const turn = (holdoverGuesses) => admin.patch("/admin/settings", { holdoverGuesses });

  test("are fixed for a round by its first prediction, either way", async () => {
    const { tide, moons, nightjar } = await seedSlate(world);
    const ann = await world.signIn("Ann");
    await ann.put(ROUND, picks(tide));
    await turn(true);
    expect(await ann.refusal("PUT", ROUND, picks(tide, { [nightjar]: 1e6 }))).toBe("422 invalid");
    await ann.put(NEXT, picks(tide));
    await turn(false);
    expect((await guest.get(ROUND)).guessable).toEqual([tide, moons]);
    expect((await guest.get(NEXT)).guessable).toEqual([tide, moons, nightjar]);
  });

  test("outlive a change of holdovers, hold a chart that lacks them, and score alike", async () => {
    const { tide, nightjar } = await seedSlate(world);
    const [ann, bob] = [await world.signIn("Ann"), await world.signIn("Bob")];
    await turn(true);
    await ann.put(ROUND, picks(tide, { [nightjar]: 10e6 }));
    await world.import("charts", chart({ A: 34e6, B: 33e6, C: 32e6, Nightjar: 31e6 }, { weekend: "2027-01-01" }));
    await ann.put(ROUND, picks(tide, { [nightjar]: 12e6 }));
    expect(await bob.refusal("PUT", ROUND, picks(tide, { [nightjar]: 12e6 }))).toBe("422 invalid");

    world.at(MONDAY_AFTER);
    expect((await world.import("charts", chart({ "Iron Tide": 5e7 }))).held).toMatchObject([
      { missing: [{ id: nightjar }] },
    ]);
    await world.import("charts", chart({ "Iron Tide": 5e7, Nightjar: 15e6 }));
    const round = await ann.get(ROUND);
    expect([round.prediction.points, round.house.openings.length]).toEqual([80, 5]);
  });
});
