import { afterAll, expect, test } from "vitest";
import { diceFor } from "@/server/office/demo/random";
import { startWorld } from "../support/world";
import { importFile, jsonFiles, readJson } from "./data";

const PLAYERS = 200;
const ZONES = ["Pacific/Kiritimati", "Asia/Kolkata", "Europe/Berlin", "America/Los_Angeles"];

const world = await startWorld();
afterAll(() => world.stop());

/** The spec's own formula in exact fractions: the largest whole number at most 50 − 100·miss/actual + ½. */
function exactPoints(guess, actual) {
  const [a, miss] = [BigInt(actual), BigInt(Math.abs(guess - actual))];
  for (let points = 50n; points > 0n; points -= 1n)
    if (2n * points * a <= 100n * a - 200n * miss + a) return Number(points);
  return 0;
}

async function expectTable(period, scores) {
  const { entries, total } = await world.guest.get(`/leaderboard?period=${period}&limit=${PLAYERS}`);
  const expected = [...scores].map(([name, points]) => [
    name,
    { points, rank: 1 + [...scores.values()].filter((other) => other > points).length },
  ]);
  expect(
    Object.fromEntries(entries.map(({ displayName, points, rank }) => [displayName, { points, rank }])),
    period,
  ).toEqual(Object.fromEntries(expected));
  expect([total, entries.map(({ points }) => points)]).toEqual([
    scores.size,
    [...scores.values()].sort((a, b) => b - a),
  ]);
}

test(
  "all 52 weekends of 2023, with 200 players, give the tables of an independent computation",
  { timeout: 900_000 },
  async () => {
    world.at("2023-01-03T00:00Z");
    await importFile(world, "titles", "releases/wide-2023.csv");
    await importFile(world, "charts", "charts-json/2022-12-30.json");
    const players = [];
    for (let at = 0; at < PLAYERS; at += 1) players.push(await world.signIn(`Player${at}`, ZONES[at % ZONES.length]));
    const weekends = jsonFiles("charts-json")
      .filter((file) => file.startsWith("2023"))
      .map((file) => file.slice(0, 10));
    const seasons = new Map();
    expect(weekends).toHaveLength(52);

    for (const weekend of weekends) {
      world.at(new Date(Date.parse(weekend) - 2 * 86_400_000).toISOString());
      const keys = new Map((await world.query("select id, feed_key from titles")).map((row) => [row.id, row.feed_key]));
      const { chart } = readJson("charts-json", `${weekend}.json`);
      const grossOf = (id) => chart.find((row) => row.movie_url === keys.get(id))?.weekend_gross;
      const top = Math.max(...chart.map((row) => row.weekend_gross));
      const { openers, holdovers } = await world.guest.get(`/predictions/${weekend}`);
      const slate = [...openers, ...holdovers].map(({ id }) => id);
      expect(slate.map(grossOf), `the winner of ${weekend} is on the slate`).toContain(top);

      const dice = diceFor(weekend);
      const week = new Map();
      const submissions = players
        .filter(() => dice.chance(0.9))
        .map((player) => {
          const pickNo1 = dice.chance(0.5) ? slate.find((id) => grossOf(id) === top) : dice.pick(slate);
          const openings = openers
            .filter(() => dice.chance(0.8))
            .slice(0, 5)
            .map(({ id }) => ({
              titleId: id,
              grossUsd: Math.max(10_000, Math.round((grossOf(id) * dice.whole(80, 340)) / 200)),
            }));
          week.set(
            player.user.displayName,
            openings.reduce(
              (sum, guess) => sum + exactPoints(guess.grossUsd, grossOf(guess.titleId)),
              grossOf(pickNo1) === top ? 50 : 0,
            ),
          );
          return player.put(`/predictions/${weekend}`, { pickNo1, openings });
        });
      await Promise.all(submissions);

      world.at(new Date(Date.parse(weekend) + 4 * 86_400_000).toISOString());
      expect(await importFile(world, "charts", `charts-json/${weekend}.json`)).toMatchObject({
        held: [],
        settled: [{ stage: "final" }],
      });
      const period = `2023-Q${Math.floor(new Date(weekend).getUTCMonth() / 3) + 1}`;
      const season = seasons.get(period) ?? seasons.set(period, new Map()).get(period);
      for (const [name, points] of week) season.set(name, (season.get(name) ?? 0) + points);
      await expectTable(weekend, week);
      await expectTable(period, season);
    }
    for (const [period, season] of seasons) await expectTable(period, season);
  },
);
