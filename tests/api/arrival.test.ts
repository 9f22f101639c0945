import { beforeEach, expect, test } from "vitest";
import { submitPrediction } from "@/server/game/predictions/submitting";
import { identify } from "@/server/members/accounts/service";
import { worldForEachTest } from "../support/each-test";
import { chart, MONDAY_AFTER, picks, seedSlate, tableOf, WEEKEND } from "../support/fixtures";

const world = await worldForEachTest();
const ROUND = `/predictions/${WEEKEND}`;
let ann, films;

/** As the route would, had the request waited from `arrivedAt` until now. */
const submitAs = async (player, arrivedAt, prediction) =>
  submitPrediction(world.ctx, await identify(world.ctx, player.token), WEEKEND, prediction, new Date(arrivedAt));

beforeEach(async () => {
  films = await seedSlate(world);
  ann = await world.signIn("Ann", "Etc/GMT+12");
});

test("a pick that arrived on time is stored and counted, though the round closed while it waited", async () => {
  await (await world.signIn("Bob")).put(ROUND, picks(films.nightjar));
  world.at("2027-01-08T12:00:30Z");
  await world.runJob("settle");
  await expect(submitAs(ann, "2027-01-08T12:00:00Z", picks(films.tide))).rejects.toMatchObject({ code: "locked" });
  await submitAs(ann, "2027-01-08T11:59:59Z", picks(films.tide, { [films.moons]: 2e7 }));

  world.at(MONDAY_AFTER);
  expect((await world.import("charts", chart({ "Iron Tide": 5e7 }))).held).toMatchObject([
    { missing: [{ id: films.moons }] },
  ]);
  await world.import("charts", chart({ "Iron Tide": 5e7, "Paper Moons": 2e7 }));
  expect(tableOf(await ann.get(`/leaderboard?period=${WEEKEND}`))).toEqual(["1 Ann 100", "2 Bob 0"]);
});

test("the organiser's count of a scored round takes in a pick that waited, before it is scored", async () => {
  const entrants = async () => (await world.admin.get(`/admin/charts/US/${WEEKEND}`)).players;
  await (await world.signIn("Bob")).put(ROUND, picks(films.tide));
  world.at(MONDAY_AFTER);
  expect((await world.import("charts", chart({ "Iron Tide": 5e7 }))).settled).toHaveLength(1);
  expect(await entrants()).toBe(1);
  await submitAs(ann, "2027-01-08T11:59:59Z", picks(films.tide));
  expect(await entrants()).toBe(2);
});

test("an earlier arrival never replaces a later one, but a clock that stepped back blocks no edit", async () => {
  world.at("2027-01-06T10:00:05Z");
  await ann.put(ROUND, picks(films.tide));
  expect((await submitAs(ann, "2027-01-06T10:00:00Z", picks(films.moons))).prediction.pickNo1).toBe(films.tide);
  world.at("2027-01-06T09:00:00Z");
  await ann.put(ROUND, picks(films.nightjar));
  expect((await ann.get(ROUND)).prediction.pickNo1).toBe(films.nightjar);
});
