import { beforeEach, describe, expect, test } from "vitest";
import { guessPoints } from "@/shared/rules/points";
import { worldForEachTest } from "../support/each-test";
import { chart, picks, seedSlate, tableOf, WEEKEND } from "../support/fixtures";

const world = await worldForEachTest();
const { guest, admin } = world;
const SECOND = "2027-01-15";
const SEASON = "2027-Q1";
const table = async (period, reader = guest) => tableOf(await reader.get(`/leaderboard?period=${period}`));
const standingAfter = async (player, weekend) => (await player.get(`/predictions/${weekend}`)).result.season;
let ann, bob, cat, films, league;

/** Ann wins the first weekend with 80. Bob has 50 in each, and Cat plays only the second. */
beforeEach(async () => {
  films = await seedSlate(world);
  [ann, bob, cat] = [await world.signIn("Ann"), await world.signIn("Bob"), await world.signIn("Cat")];
  league = await ann.post("/leagues", { name: "Film Club" });
  await bob.post("/leagues/join", { code: league.code });
  await ann.put(`/predictions/${WEEKEND}`, picks(films.tide, { [films.tide]: 4e7 }));
  await bob.put(`/predictions/${WEEKEND}`, picks(films.tide));
  await bob.put(`/predictions/${SECOND}`, picks(films.tide));
  await cat.put(`/predictions/${SECOND}`, picks(films.nightjar));
});

async function settleBoth() {
  world.at("2027-01-18T20:00:00Z");
  await world.import("charts", [...chart({ "Iron Tide": 5e7 }), ...chart({ "Iron Tide": 2e7 }, { weekend: SECOND })]);
}

test("a past result shows the standing as it was, and follows a correction", async () => {
  await settleBoth();
  expect(await standingAfter(ann, WEEKEND)).toEqual({ rank: 1, total: 2, movement: null });
  expect(await standingAfter(bob, WEEKEND)).toEqual({ rank: 2, total: 2, movement: null });
  expect(await standingAfter(bob, SECOND)).toEqual({ rank: 1, total: 3, movement: 1 });
  await world.import("charts", chart({ "Iron Tide": 9e7 }));
  expect(await standingAfter(bob, WEEKEND)).toMatchObject({ rank: 1 });
});

test("the standings that 0.1.0 did not keep are filled in", async () => {
  await settleBoth();
  await world.query(`update boards set live = false where period = '${SEASON}/${WEEKEND}'`);
  await world.runJob("settle");
  expect(await standingAfter(bob, WEEKEND)).toEqual({ rank: 2, total: 2, movement: null });
});

test("the house shows only from the last lock, scores by the players' rule, and takes no rank", async () => {
  world.at("2027-01-08T11:59:59Z");
  expect((await ann.get(`/predictions/${WEEKEND}`)).house).toBeNull();
  world.at("2027-01-08T12:00:00Z");
  const { house } = await ann.get(`/predictions/${WEEKEND}`);
  expect(house).toMatchObject({ points: null, openings: [{ titleId: films.tide }, { titleId: films.moons }] });

  await settleBoth();
  const points = (house.pickNo1 === films.tide ? 50 : 0) + guessPoints(house.openings[0].grossUsd, 5e7);
  const second = (await guest.get(`/leaderboard?period=${SECOND}`)).house.points;
  expect((await ann.get(`/predictions/${WEEKEND}`)).house.points).toBe(points);
  expect((await ann.get("/predictions/history")).rounds).toMatchObject([{ housePoints: points }]);
  expect(await ann.get(`/leaderboard?period=${WEEKEND}&league=${league.id}`)).toMatchObject({
    total: 2,
    house: { points },
  });
  expect(await guest.get(`/leaderboard?period=${SEASON}`)).toMatchObject({
    total: 3,
    house: { points: points + second },
  });
});

describe("when a settled weekend loses its final chart", () => {
  const ofFirst = `where weekend_start = '${WEEKEND}'`;
  const titles = async (player) => (await player.get("/notifications")).messages.map(({ title }) => title).reverse();
  beforeEach(settleBoth);

  test("its points go, and come back with the next chart", async () => {
    await world.query(`delete from chart_rows ${ofFirst}`);
    await world.query(`delete from charts ${ofFirst}`);
    const undone = [{ weekendStart: WEEKEND, players: 2 }];
    expect(await admin.post("/admin/settle?dryRun=true")).toMatchObject({ undone });
    expect(await table(WEEKEND)).toHaveLength(2);
    expect(await admin.post("/admin/settle")).toMatchObject({ undone });
    expect(await admin.post("/admin/settle")).not.toHaveProperty("undone");
    expect([await table(WEEKEND), await table(SEASON)]).toEqual([[], ["1 Bob 50", "2 Cat 0"]]);
    expect(await ann.get(`/predictions/${WEEKEND}`)).toMatchObject({
      result: null,
      prediction: { state: "locked", points: null },
    });

    await world.import("charts", chart({ "Iron Tide": 4e7 }));
    expect(await table(SEASON)).toEqual(["1 Ann 100", "1 Bob 100", "3 Cat 0"]);
    expect(await titles(ann)).toEqual(["Your result is in", "A result was taken back", "Your result is in"]);
  });

  test("to estimates, its points are provisional again", async () => {
    await admin.patch(`/admin/charts/US/${WEEKEND}`, { final: false });
    expect(await guest.get(`/leaderboard?period=${WEEKEND}`)).toMatchObject({ provisional: true, total: 2 });
    expect([await table(SEASON), await standingAfter(ann, WEEKEND)]).toEqual([["1 Bob 50", "2 Cat 0"], null]);
  });
});

test("a banned player leaves every table, stays out of a rescoring, and returns with the right points", async () => {
  const ban = (player, banned) => admin.patch(`/admin/players/${player.user.id}`, { banned });
  const everything = () =>
    Promise.all([
      ...[WEEKEND, SECOND, SEASON, `${SEASON}&league=${league.id}`].map((period) =>
        ann.get(`/leaderboard?period=${period}`),
      ),
      standingAfter(ann, WEEKEND),
      ann.get(`/leagues/${league.id}`),
    ]);
  await settleBoth();
  const before = await everything();
  await ban(bob, true);
  expect([await table(SECOND), await table(SEASON)]).toEqual([["1 Cat 0"], ["1 Ann 80", "2 Cat 0"]]);
  expect(await ann.get(`/leagues/${league.id}`)).toMatchObject({ memberCount: 1, members: [{ displayName: "Ann" }] });
  expect((await ann.get(`/leagues/${league.id}/picks/${WEEKEND}`)).players).toHaveLength(1);

  await world.import("charts", chart({ "Iron Tide": 4e7 }));
  expect(await table(WEEKEND)).toEqual(["1 Ann 100"]);
  await world.import("charts", chart({ "Iron Tide": 5e7 }));
  await ban(cat, true);
  for (const player of [bob, bob, cat]) await ban(player, false);
  expect(await everything()).toEqual(before);
});

test("a hidden player leaves only the tables of the one who hid them", async () => {
  await settleBoth();
  await bob.put(`/me/hidden/${ann.user.id}`);
  expect(await table(SEASON, bob)).toEqual(["1 Bob 100", "3 Cat 0"]);
  expect(await table(`${WEEKEND}&league=${league.id}`, bob)).toEqual(["2 Bob 50"]);
  expect((await bob.get(`/leagues/${league.id}/picks/${WEEKEND}`)).players).toMatchObject([{ displayName: "Bob" }]);
  for (const reader of [cat, guest]) expect(await table(SEASON, reader)).toHaveLength(3);
});

describe("a league", () => {
  const setSeason = (first, last) => ann.patch(`/leagues/${league.id}`, { season: { first, last } });
  const ownTable = () => bob.get(`/leaderboard?period=league&league=${league.id}`);

  test("has a champion once the last weekend of its own season is settled", async () => {
    await setSeason("2026-12-18", SECOND);
    world.at("2027-01-17T20:00:00Z");
    await world.import("charts", [
      ...chart({ "Iron Tide": 5e7 }),
      ...chart({ "Iron Tide": 2e7 }, { weekend: SECOND, final: false }),
    ]);
    expect(await ownTable()).toMatchObject({ champions: [], me: { rank: 2, points: 50 } });
    await settleBoth();
    expect(await ownTable()).toMatchObject({ total: 2, champions: [{ displayName: "Bob", points: 100, movement: 1 }] });
    await setSeason(WEEKEND, WEEKEND);
    expect((await ownTable()).champions).toMatchObject([{ displayName: "Ann", points: 80 }]);
    await setSeason(SECOND, "2027-01-22");
    expect(await ownTable()).toMatchObject({ champions: [], entries: [{ displayName: "Bob", points: 50 }] });
  });

  test("takes only a sound season and name, from its owner", async () => {
    const url = `/leagues/${league.id}`;
    for (const bad of [
      { season: { first: SECOND, last: WEEKEND } },
      { season: { first: "2027-01-07", last: SECOND } },
      { name: "\u200b" },
      {},
    ])
      expect(await ann.refusal("PATCH", url, bad)).toBe("422 invalid");
    expect(await bob.refusal("PATCH", url, { season: null })).toBe("403 forbidden");
    expect(await bob.refusal("GET", `/leaderboard?period=league&league=${league.id}`)).toBe("404 not_found");
    expect(await bob.refusal("GET", "/leaderboard?period=league")).toBe("422 invalid");
  });

  test("shows who has entered before the lock, and a member's weeks only after it", async () => {
    const entries = `/leagues/${league.id}/entries/${SECOND}`;
    const weeksOf = (player) => `/leagues/${league.id}/members/${player.user.id}/weeks`;
    expect(await ann.get(entries)).toEqual({ entered: [bob.user.id] });
    world.at("2027-01-08T11:59:59Z");
    expect(await ann.get(weeksOf(bob))).toEqual({ titles: [], weeks: [] });
    await settleBoth();
    expect((await ann.get(weeksOf(bob))).weeks).toMatchObject([
      { weekendStart: SECOND, mine: null, theirs: { points: 50 } },
      { weekendStart: WEEKEND, mine: { points: 80 }, theirs: { pickNo1: films.tide, points: 50 } },
    ]);
    for (const [reader, url] of [
      [cat, entries],
      [cat, weeksOf(bob)],
      [ann, weeksOf(cat)],
    ])
      expect(await reader.refusal("GET", url)).toBe("404 not_found");
  });

  test("is named by its invite, until the code is renewed", async () => {
    expect(await guest.get(`/invites/${league.code.toLowerCase()}`)).toEqual({ name: "Film Club", memberCount: 2 });
    await ann.post(`/leagues/${league.id}/code`);
    expect(await guest.refusal("GET", `/invites/${league.code}`)).toBe("404 not_found");
  });
});
