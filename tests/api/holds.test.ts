import { beforeEach, expect, test } from "vitest";
import { describeSettlement } from "@/server/cli/commands/settlement";
import { worldForEachTest } from "../support/each-test";
import { chart, MONDAY_AFTER, picks, seedSlate, tableOf, WEEKEND } from "../support/fixtures";

const world = await worldForEachTest();
const { guest, admin } = world;
const ROUND = `/predictions/${WEEKEND}`;
const RIGHT = { "Iron Tide": 50e6, "Paper Moons": 20e6, Nightjar: 15e6, "Small Hours": 5e6, Last: 4e6 };
const table = async () => tableOf(await guest.get(`/leaderboard?period=${WEEKEND}`));
const publish = (changes, options) =>
  world.import(
    "charts",
    chart({ ...RIGHT, ...changes }, options).map((row, at) => ({ ...row, rank: at + 1 })),
  );
let ann, films;

beforeEach(async () => {
  films = await seedSlate(world);
  ann = await world.signIn("Ann");
  await ann.put(ROUND, picks(films.tide, { [films.moons]: 20e6 }));
  world.at(MONDAY_AFTER);
});

test("a named film's lost digit holds the weekend, players see why, and a correction releases it", async () => {
  const report = await publish({ "Paper Moons": 2e6 });
  expect(report).toMatchObject({
    settled: [],
    held: [{ missing: [], doubtful: [{ id: films.moons, grossUsd: 2e6 }] }],
  });
  expect(describeSettlement(report)).toEqual([
    `Held ${WEEKEND}: #${films.moons} Paper Moons has $2,000,000, but it ranks above a film with $15,000,000. Correct it, or use confirm`,
  ]);
  expect(await ann.get(ROUND)).toMatchObject({ held: { doubtful: [films.moons] }, prediction: { state: "locked" } });
  expect((await ann.get("/predictions/history")).rounds).toMatchObject([{ held: true }]);
  expect(await table()).toEqual([]);

  await publish({});
  expect([await table(), (await ann.get(ROUND)).held]).toEqual([["1 Ann 100"], null]);
});

test("confirming releases that figure, and no other", async () => {
  await publish({ "Paper Moons": 2e6 });
  expect(await admin.refusal("POST", "/admin/confirm", { weekend: "2027-01-01", title: "Paper Moons" })).toBe(
    "422 invalid",
  );
  expect(await ann.refusal("POST", "/admin/confirm", { weekend: WEEKEND, title: "Paper Moons" })).toBe("403 forbidden");
  expect((await admin.post("/admin/confirm", { weekend: WEEKEND, title: "Iron Tide" })).held).toHaveLength(1);
  await admin.post("/admin/confirm", { weekend: WEEKEND, title: "Paper Moons" });
  expect(await table()).toEqual(["1 Ann 50"]);
  expect((await publish({ "Paper Moons": 2e6, Last: 3e6 })).held).toEqual([]);
  expect((await publish({ "Paper Moons": 2e5 })).held).toHaveLength(1);
  expect(await table()).toEqual(["1 Ann 50"]);
});

test("with no ranks to go by, the estimate catches a lost digit, in a correction too", async () => {
  const slipped = chart({ ...RIGHT, "Iron Tide": 5e6 });
  await publish({}, { final: false });
  expect((await world.import("charts", slipped)).held).toMatchObject([
    { doubtful: [{ reason: "its estimate was $50,000,000" }] },
  ]);
  await publish({});
  expect((await world.import("charts", slipped)).held).toHaveLength(1);
  await publish({});
  expect((await ann.get(ROUND)).held).toBeNull();
});

test("a doubt that touches nobody's points holds nothing, but a false winner does", async () => {
  expect((await publish({ "Small Hours": 5e5 })).held).toEqual([]);
  const rows = chart({ ...RIGHT, Last: 60e6 }).map((row) => ({ ...row, totalGross: 55e6 }));
  expect((await world.import("charts", rows)).held).toMatchObject([{ doubtful: [{ name: "Last" }] }]);
});
