import fs from "node:fs";
import ICAL from "ical.js";
import { DateTime } from "luxon";
import Papa from "papaparse";
import { afterAll, expect, test } from "vitest";
import { airsWhen } from "@/lib/i18n/episode-phrases";
import { translatorFor } from "@/server/base/i18n";
import { formatFor } from "@/shared/format";
import { outcomeOf } from "@/shared/rules/points";
import { boxoffice } from "../support/cli";
import { followRecord } from "../support/fixtures";
import { startWorld } from "../support/world";
import { dataPath, documentedImports, importFile, jsonFiles, readJson } from "./data";

const world = await startWorld();
afterAll(() => world.stop());
const { guest } = world;

async function runDocumentedImports({ again = false } = {}) {
  const reports = [];
  for (const args of documentedImports()) {
    // The releases and the films spell a few names differently, and each first puts its own back.
    if (again && /releases|movies-2020s/.test(args[2])) await boxoffice(world.env, ...args);
    const { code, stdout, stderr } = await boxoffice(world.env, ...args, "--json");
    expect([code, stderr.replace(/^(Reading|Checking|Storing): .*\n/gm, "")]).toEqual([0, ""]);
    reports.push({ args, ...JSON.parse(stdout) });
  }
  return reports;
}

const reports = await runDocumentedImports();
const patron = await world.premium();
const reportOf = (name) => reports.find(({ args }) => args[2].includes(name));
const rowsOf = async (weekend) => (await patron.get(`/charts?weekend=${weekend}`)).rows;
const showId = async (key) =>
  (await world.query(`select id from titles where kind = 'tv' and feed_key = '${key}'`))[0].id;
const episodeCount = async (id) =>
  (await guest.get(`/tv/${id}/seasons`)).seasons.reduce((sum, season) => sum + season.episodeCount, 0);

async function episodesOf(id) {
  const { seasons } = await guest.get(`/tv/${id}/seasons`);
  return (await Promise.all(seasons.map(({ number }) => guest.get(`/tv/${id}/seasons/${number}`)))).flatMap(
    ({ episodes }) => episodes,
  );
}

test("importing everything again changes nothing", async () => {
  const again = await runDocumentedImports({ again: true });
  for (const { args, created, changed, removed, newTitles } of again)
    expect([created, changed, removed, newTitles], args[2]).toEqual([0, 0, 0, []]);
});

test("spelling out a known layout with options gives the same result", async () => {
  const shows = "set=kind=tv&map=network=network.name&map=network=webChannel.name";
  const day = `schedule/${jsonFiles("schedule").at(-1)}`;
  for (const [kind, file, options] of [
    ["titles", "shows/tvshows.json", shows],
    ["episodes", "shows/tvshows.json", "rows=seasons.episodes"],
    ["titles", day, `rows=_embedded.show&${shows}`],
  ])
    expect(await importFile(world, kind, file, options), file).toMatchObject({ created: 0, changed: 0 });
});

test("the JSON charts", async () => {
  expect(reportOf("charts-json")).toMatchObject({
    rows: 17_364,
    created: 17_363,
    skipped: [expect.stringContaining("Reporting: 3")],
  });
  expect(await patron.get("/charts?weekend=2020-04-03")).toMatchObject({
    final: false,
    rows: [{ rank: 1, name: "I Still Believe" }, { rank: 2 }, { rank: 3 }],
  });
  const tied = await rowsOf("2020-04-17");
  expect(
    outcomeOf(tied)
      .winners.map((id) => tied.find((row) => row.titleId === id).name)
      .sort(),
  ).toEqual(["Resistance", "Swallow"]);
  expect((await rowsOf("2024-02-02")).map(({ rank }) => rank)).not.toContain(2);
  expect((await guest.get("/search?q=reporting")).results).toEqual([]);
});

test("the CSV charts", async () => {
  expect(reportOf("charts-csv")).toMatchObject({ rows: 10_327, created: 10_327 });
  expect((await rowsOf("2015-12-18"))[0].weekendGross).toBe(247_966_675);
  const girlhoods = (await rowsOf("2015-04-10")).filter(({ name }) => name === "Girlhood");
  expect(new Set(girlhoods.map(({ titleId }) => titleId)).size).toBe(2);
});

test("estimates give way to the final chart", async () => {
  const fresh = await startWorld();
  for (const [file, final, weekendGross] of [
    ["sunday-estimates", false, 35_000_000],
    ["monday-actuals", true, 36_497_250],
  ]) {
    expect((await importFile(fresh, "charts", `charts-estimates/2026-04-17.${file}.json`)).skipped).toEqual([
      expect.stringContaining("Reporting"),
    ]);
    const chart = await fresh.guest.get("/charts");
    expect([chart.final, chart.rows[0]]).toMatchObject([
      final,
      { name: "The Super Mario Galaxy Movie", weekendGross, totalGross: null },
    ]);
  }
  await fresh.stop();
});

test("the shows", async () => {
  const all = (
    await Promise.all(readJson("shows/tvshows.json").map(async ({ id }) => episodesOf(await showId(id))))
  ).flat();
  expect([all.length, all.filter(({ season }) => season === 0).length]).toEqual([741, 26]);
  expect(await Promise.all([6771, 1955, 525].map(async (key) => episodeCount(await showId(key))))).toEqual([
    119, 82, 153,
  ]);
  expect((await guest.get(`/tv/${await showId(1955)}/seasons/1`)).episodes[0]).toMatchObject({
    airDate: "1998-11-18",
    airsAt: null,
  });
  world.at("2019-03-06T12:00Z");
  expect((await guest.get(`/tv/${await showId(33320)}/seasons?tz=Asia/Tokyo`)).nextEpisode).toMatchObject({
    season: 2,
    number: 2,
    airsAt: "2019-03-12T21:15:00.000Z",
  });
});

test("Survivor and Mystery Science Theater", async () => {
  world.at("2026-03-05T12:00Z");
  const us = await world.idOf("US");
  expect([(await guest.get(`/tv/${us}/seasons`)).nextEpisode, await episodeCount(us)]).toMatchObject([
    { season: 50, number: 3, airDate: "2026-03-11" },
    727,
  ]);
  const versions = await Promise.all(
    ["US", "AU", "SA", "UK", "NZ"].map(async (name) => episodesOf(await world.idOf(name))),
  );
  expect(versions.flat().filter(({ airDate }) => !airDate)).toHaveLength(14);
  const theater = await episodesOf(await world.idOf("Mystery Science Theater 3000"));
  expect([theater.length, theater.find(({ name }) => name === "Invaders from the Deep")]).toMatchObject([
    218,
    { season: 0, airDate: "1988-11-24" },
  ]);
});

const sourceEpisodes = [
  ...readJson("shows/tvshows.json").flatMap((show) => show.seasons.flatMap((season) => season.episodes)),
  ...jsonFiles("schedule").flatMap((file) => readJson("schedule", file)),
];
const shows = [
  ...new Set([
    ...readJson("shows/tvshows.json").map(({ id }) => id),
    ...sourceEpisodes.flatMap((episode) => episode._embedded?.show.id ?? []),
  ]),
];
const idsByKey = async () =>
  new Map((await world.query("select feed_key, id from episodes")).map((row) => [row.feed_key, row.id]));

test("every episode's day and time, as shown in four zones, equal an independent computation", async () => {
  const served = new Map();
  for (const key of shows) for (const episode of await episodesOf(await showId(key))) served.set(episode.id, episode);
  const ids = await idsByKey();
  const voice = { t: translatorFor("en"), format: formatFor("en") };
  expect(sourceEpisodes).toHaveLength(741 + 865);

  for (const timeZone of ["America/Los_Angeles", "Europe/Berlin", "Asia/Kolkata", "Pacific/Auckland"]) {
    const shown = sourceEpisodes.map(({ id }) =>
      airsWhen(served.get(ids.get(String(id))), { now: new Date("2030-01-01"), timeZone }, voice),
    );
    const expected = sourceEpisodes.map(({ airdate, airtime, airstamp }) =>
      airtime
        ? DateTime.fromISO(airstamp, { zone: timeZone, locale: "en" }).toFormat("MMM d, yyyy · HH:mm")
        : DateTime.fromISO(airdate, { locale: "en" }).toFormat("MMM d, yyyy"),
    );
    expect(shown).toEqual(expected);
  }
});

test("a calendar of every show parses, with each episode at its own time", async () => {
  world.at("1985-01-01T00:00Z");
  const player = await world.signIn("Ann");
  await player.put("/watchlist-items", {
    records: await Promise.all(shows.map(async (key) => followRecord(await showId(key)))),
  });
  const calendar = new ICAL.Component(ICAL.parse(await guest.get((await player.post("/calendar")).path.slice(4))));
  const starts = new Map(
    calendar
      .getAllSubcomponents("vevent")
      .map((event) => [event.getFirstPropertyValue("uid"), event.getFirstPropertyValue("dtstart").toString()]),
  );
  const ids = await idsByKey();
  expect(sourceEpisodes.map(({ id }) => starts.get(`episode-${ids.get(String(id))}@boxoffice`))).toEqual(
    sourceEpisodes.map(({ airdate, airtime, airstamp }) =>
      airtime ? new Date(airstamp).toISOString().replace(".000", "") : airdate,
    ),
  );
});

test("the films, their scores and the cinemas", async () => {
  expect(await guest.get(`/titles/${await world.idOf("The Grudge")}`)).toMatchObject({
    year: 2020,
    genres: ["Horror", "Supernatural"],
    cast: expect.arrayContaining(["John Cho"]),
    openingUsd: expect.any(Number),
  });
  expect(reportOf("scores.csv")).toMatchObject({ rows: 146, created: 146 });
  expect((await guest.get(`/titles/${await world.idOf("The Avengers: Age of Ultron")}`)).ratings).toMatchObject({
    criticA: "7.8",
    criticB: 74,
    criticBName: "Rotten Tomatoes",
    criticC: 66,
    audience: 7.1,
  });
  expect(reportOf("france.csv")).toMatchObject({ created: 2061 });

  const { centre, city, theaters } = await guest.get("/theaters?city=paris");
  const cinemas = Papa.parse(fs.readFileSync(dataPath("theaters/france.csv"), "utf8"), {
    header: true,
    skipEmptyLines: true,
  }).data;
  const flatDistance = ({ latitude, longitude }) =>
    Math.hypot(latitude - centre.lat, (longitude - centre.lng) * Math.cos((centre.lat * Math.PI) / 180));
  const nearest = cinemas.sort((a, b) => flatDistance(a) - flatDistance(b)).slice(0, 10);
  expect([
    city,
    theaters
      .slice(0, 10)
      .map(({ id }) => id)
      .sort(),
  ]).toEqual([
    { name: "Paris", state: "Île-de-France", country: "FR" },
    nearest.map((cinema) => cinema.ndeg_auto).sort(),
  ]);
  expect(theaters).toEqual(theaters.toSorted((a, b) => a.distanceKm - b.distanceKm));
});
