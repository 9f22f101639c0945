import { expect, test } from "vitest";
import { guessPoints } from "@/shared/rules/points";
import { addWeeks } from "@/shared/rules/weekends";
import { worldForEachTest } from "../support/each-test";
import { chart, MONDAY_AFTER, picks, seedSlate, WEEKEND } from "../support/fixtures";
import { seedPastWeekends } from "../support/past-weekends";

const world = await worldForEachTest();

const LAST_LOCK = "2027-01-08T12:00:00Z";
const outlook = (weekend = WEEKEND) => world.guest.get(`/predictions/${weekend}/comps`);
const guesses = ({ openers, holdovers }) => [...openers, ...holdovers].map(({ houseUsd }) => houseUsd);

test("no answer gives the house's guess before the last lock", async () => {
  const { tide } = await seedSlate(world);
  const player = await world.signIn("Ada");
  await player.put(`/predictions/${WEEKEND}`, picks(tide, { [tide]: 12_345 }));
  world.at("2027-01-08T11:59:59.999Z");
  const before = await outlook();
  const paths = [`/predictions/${WEEKEND}`, "/predictions/history", `/leaderboard?period=${WEEKEND}`];
  const answers = JSON.stringify(await Promise.all(paths.map((path) => player.get(path))));
  expect(guesses(before)).toEqual([null, null, null]);
  expect(await (await world.premium()).refusal("GET", `/practice?weekend=${WEEKEND}`)).toBe("404 not_found");

  world.at(LAST_LOCK);
  const after = await outlook();
  expect(after.openers.map(({ range }) => range)).toEqual(before.openers.map(({ range }) => range));
  for (const { houseUsd, range } of after.openers) {
    expect([range.lowUsd < houseUsd, houseUsd < range.highUsd]).toEqual([true, true]);
    expect(answers).not.toContain(`:${houseUsd}`);
  }
});

test("the house is frozen at the last lock", async () => {
  await seedSlate(world);
  world.at(LAST_LOCK);
  await world.runJob("house");
  const frozen = guesses(await outlook());
  world.at(MONDAY_AFTER);
  await world.import("titles", [{ name: "Iron Tide", releaseDate: WEEKEND, theaters: 1000 }]);
  await seedPastWeekends(world, 8, "2026-12-25");
  expect(guesses(await outlook())).toEqual(frozen);
});

test("importing a later chart changes no earlier forecast, and earlier charts do move it", async () => {
  const past = "2026-11-06";
  await world.import("titles", [{ name: "Harbor Watch II", releaseDate: past, theaters: 3000 }]);
  const untaught = await outlook(past);
  await seedPastWeekends(world, 10, addWeeks(past, -1));
  const taught = await outlook(past);
  expect(taught.openers[0].houseUsd).not.toBe(untaught.openers[0].houseUsd);
  expect(taught.openers[0].comps.length).toBeGreaterThan(0);

  await world.import("charts", chart({ "Harbor Watch II": 400_000_000 }, { weekend: past }));
  const sequel = {
    weekendStart: addWeeks(past, 1),
    name: "Harbor Watch III",
    weekendGross: 3e8,
    theaters: 3000,
    final: true,
  };
  await world.import("charts", [sequel]);
  expect(await outlook(past)).toEqual(taught);
});

test("comps lead with the series, however old, and a player can look up their own", async () => {
  await world.import("titles", [
    { name: "Harbor Watch: Ebb", releaseDate: WEEKEND, theaters: 3000 },
    { name: "Return to the Reef", releaseDate: WEEKEND, theaters: 2900, series: "Reef" },
    { name: "Coral", year: 2004, series: "Reef" },
  ]);
  const old = chart({ "Harbor Watch": 5_000_000, Coral: 4_000_000 }, { weekend: "2004-01-02" });
  await world.import(
    "charts",
    old.map((row) => ({ ...row, theaters: 900 })),
  );
  await seedPastWeekends(world, 10);
  const { openers } = await outlook();
  expect(openers.map(({ comps: [first] }) => [first.title.name, first.sameSeries]).sort()).toEqual([
    ["Coral", true],
    ["Harbor Watch", true],
  ]);
  expect(openers[0].comps.slice(1).map(({ similarSize }) => similarSize)).toEqual([true, true, true, true]);

  const found = async (before) => (await world.guest.get(`/openings?q=harbor&before=${before}`)).openings;
  expect(await found(WEEKEND)).toMatchObject([{ title: { name: "Harbor Watch" }, grossUsd: 5_000_000 }]);
  expect(await found("2004-01-02")).toEqual([]);
});

test("everyone is dealt the same practice all day, which holds no answer and counts in no table", async () => {
  expect(await world.guest.refusal("GET", "/practice")).toBe("404 not_found");
  const rows = await seedPastWeekends(world, 12);
  const round = await world.guest.get("/practice");
  const { weekendStart, openers } = round;
  for (const row of rows.filter((one) => one.weekendStart >= weekendStart))
    expect(JSON.stringify(round)).not.toContain(String(row.weekendGross));
  expect(new Set(guesses(round.outlook))).toEqual(new Set([null]));

  await seedPastWeekends(world, 40, "2025-06-06");
  const player = await world.signIn("Ada");
  expect((await player.get("/practice")).weekendStart).toBe(weekendStart);
  const actual = rows.find((row) => row.weekendStart === weekendStart && row.name === openers[0].name).weekendGross;
  const result = await player.post(`/practice/${weekendStart}`, picks(openers[0].id, { [openers[0].id]: actual }));
  expect(result.player.openings).toMatchObject([{ actualUsd: actual, points: 50 }]);
  expect(result.house.openings).toHaveLength(2);
  for (const { grossUsd, actualUsd, points } of result.house.openings)
    expect(points).toBe(guessPoints(grossUsd, actualUsd));
  expect((await player.get("/predictions/history")).rounds).toEqual([]);
  expect((await player.get(`/leaderboard?period=${weekendStart}`)).entries).toEqual([]);
  expect(await player.refusal("POST", `/practice/${weekendStart}`, picks(999_999))).toBe("422 invalid");

  world.at("2027-01-06T00:00:01Z");
  expect((await world.guest.post(`/practice/${weekendStart}`, picks(openers[0].id))).weekendStart).toBe(weekendStart);
});

test("only Premium chooses a practice weekend, or sees a film's run", async () => {
  const rows = await seedPastWeekends(world, 12);
  const todays = (await world.guest.get("/practice")).weekendStart;
  const other = (await world.guest.get("/practice/weekends")).weekends.find((weekend) => weekend !== todays);
  const film = await world.idOf(rows[0].name);
  expect(await world.guest.refusal("GET", `/practice?weekend=${other}`)).toBe("403 premium_required");
  expect(await world.guest.refusal("POST", `/practice/${other}`, picks(film))).toBe("403 premium_required");
  expect(await world.guest.refusal("GET", `/titles/${film}/run`)).toBe("403 premium_required");

  const patron = await world.premium();
  expect(await patron.get(`/practice?weekend=${other}`)).toMatchObject({ weekendStart: other, daily: false });
  expect((await patron.get(`/titles/${film}/run`)).weeks).toMatchObject([
    { weekNo: 1, weekendGross: rows[0].weekendGross, changePct: null },
    { weekNo: 2, changePct: -50 },
    { weekNo: 3, changePct: -50 },
  ]);
});
