import { afterAll, expect, test } from "vitest";
import { readFeedFiles } from "@/server/feeds/formats/files";
import { importFeed } from "@/server/feeds/service";
import { forecastsOf } from "@/server/game/forecast/house";
import { importOptions } from "@/shared/contracts/imports";
import { guessPoints } from "@/shared/rules/points";
import { median } from "@/shared/rules/statistics";
import { startWorld } from "../support/world";
import { dataPath, jsonFiles, readJson } from "./data";

// Features are chosen on earlier years, with FORECAST_YEARS=2022. These two are held back to check them.
const YEARS = new RegExp(`^(${process.env.FORECAST_YEARS ?? "2023|2024"})`);
const WEEKENDS = jsonFiles("charts-json")
  .filter((file) => YEARS.test(file))
  .map((file) => file.slice(0, 10));

const world = await startWorld();
afterAll(() => world.stop());

const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;
const load = async (kind, folder, options = {}) =>
  importFeed(world.ctx, kind, await readFeedFiles([dataPath(folder)]), importOptions.parse(options));
const print = (line) => process.stdout.write(`${line}\n`);

/** Every forecast of those years beside its gross, which is read from the files and not from the server. */
async function measure() {
  const keys = new Map((await world.query("select id, feed_key from titles")).map((row) => [row.id, row.feed_key]));
  const [openers, holdovers] = [[], []];
  for (const weekend of WEEKENDS) {
    const { chart } = readJson("charts-json", `${weekend}.json`);
    const withGross = (one) => ({
      ...one,
      actual: chart.find((row) => row.movie_url === keys.get(one.titleId))?.weekend_gross ?? 0,
    });
    openers.push(...(await world.guest.get(`/predictions/${weekend}/comps`)).openers.map(withGross));
    holdovers.push(...(await forecastsOf(world.ctx, weekend)).holdovers.map(withGross));
  }
  const housePoints = (films) => mean(films.map(({ houseUsd, actual }) => guessPoints(houseUsd, actual)));
  const medianComp = ({ comps }) => median(comps.map(({ grossUsd }) => grossUsd)) ?? 0;
  return {
    openers: openers.length,
    house: housePoints(openers),
    inRange: mean(openers.map(({ range, actual }) => Number(range.lowUsd <= actual && actual <= range.highUsd))),
    comps: mean(openers.map((one) => guessPoints(medianComp(one), one.actual))),
    holdovers: housePoints(holdovers),
  };
}

test("with no history, the house scores 14 from the theater count", async () => {
  await load("titles", "openings");
  await world.query(
    "update titles set name = 'Film ' || id || ' here', genres = null, runtime = null, budget = null, certificate = null",
  );
  world.ctx.cache.clear();
  const { house } = await measure();
  print(`The house with no history, from the theater count: ${house.toFixed(1)} points`);
  expect(house).toBeGreaterThanOrEqual(14);
});

test("the house, its ranges and the comps meet their targets", { timeout: 900_000 }, async () => {
  await world.reset();
  await load("titles", "openings");
  await load("charts", "charts-json");
  const figures = await measure();
  const { openers } = await world.guest.get("/predictions/2023-09-29/comps");
  await load("charts", "charts-csv", { set: "final=true" });
  const withOlder = await measure();
  print(`The house on ${figures.openers} openers: ${figures.house.toFixed(1)} points`);
  print(`Openings inside the usual range: ${(100 * figures.inRange).toFixed(1)}%`);
  print(`The median comp: ${figures.comps.toFixed(1)} points, and ${withOlder.comps.toFixed(1)} with 2015-17 added`);
  print(`The house on the top ten holdovers: ${figures.holdovers.toFixed(1)} points`);

  expect(figures.openers).toBe(359);
  expect(figures.house).toBeGreaterThanOrEqual(17);
  expect(figures.inRange).toBeGreaterThanOrEqual(0.75);
  expect(figures.inRange).toBeLessThanOrEqual(0.85);
  expect(figures.comps).toBeGreaterThanOrEqual(14);
  expect(withOlder.comps).toBeGreaterThanOrEqual(figures.comps);
  expect(figures.holdovers).toBeGreaterThanOrEqual(28);
  expect(openers.map(({ comps }) => comps[0].title.name)).toContain("PAW Patrol: The Movie");
});
