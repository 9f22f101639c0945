import { expect, test } from "vitest";
import { worldForEachTest } from "../support/each-test";
import { savedFile } from "../support/feed-files";

const world = await worldForEachTest();
const { guest } = world;
const load = (kind, name, query) => world.import(kind, savedFile(name), query);
const chartRows = async () => (await guest.get("/charts?weekend=2025-03-14")).rows;
const titles = () => world.query("select kind, name, year from titles where kind <> 'person' order by id");
const episodes = async () => (await guest.get(`/tv/${await world.idOf("The Long Thaw")}/seasons/1`)).episodes;

test.each([
  ["chart-pasted.txt", "set=weekendStart=2025-03-14"],
  ["chart-page.html", ""],
  ["chart-report.csv", ""],
  ["chart.xlsx", ""],
])("%s is published as it reads", async (name, query) => {
  await load("charts", name, query);
  const figures = (row) => [
    row.rank,
    row.name,
    row.weekendGross,
    row.changePct,
    row.theaters,
    row.weekNo,
    row.totalGross,
  ];
  expect((await chartRows()).map(figures)).toEqual([
    [1, "Iron Tide", 22_250_000, -55.5, 3817, 2, 84_300_000],
    [2, "Paper Moons", 14_510_415, null, 3250, 1, 14_510_415],
    [3, "Nightjar", 7_300_000, -27, 3055, 5, 48_239_370],
  ]);
  expect(await load("charts", name, query)).toMatchObject({ created: 0, changed: 0, unchanged: 3 });
});

test("a bad theater count is left unknown, and a four-day chart is refused", async () => {
  expect((await load("charts", "chart-bad-cell.csv")).warnings).toEqual([expect.stringMatching(/line 4.*theaters/)]);
  expect((await chartRows()).map(({ theaters }) => theaters)).toEqual([3817, 3250, null]);
  await expect(load("charts", "chart-four-days.csv")).rejects.toThrow(/422.*2025-05-26/s);
});

test("a calendar makes the slate, and a lost digit holds its weekend", async () => {
  world.at("2025-03-11T12:00Z");
  await load("titles", "calendar-pasted.txt");
  expect((await titles()).map(({ year }) => year)).toEqual([2025, 2025, 2025, 2025]);
  const openers = async (weekend) =>
    (await guest.get(`/predictions/${weekend}`)).openers.map(({ name }) => name).sort();
  expect(await openers("2025-03-14")).toEqual(["Paper Moons"]);
  expect(await openers("2025-03-21")).toEqual(["Glass Orchard", "Red Harvest Road"]);

  const player = await world.signIn("Ann");
  await player.put("/predictions/2025-03-14", { pickNo1: await world.idOf("Paper Moons"), openings: [] });
  world.at("2025-03-17T18:00Z");
  expect(await load("charts", "chart-lost-digit.csv", "set=final=true")).toMatchObject({
    created: 3,
    settled: [],
    held: [{ doubtful: [{ name: "Paper Moons" }] }],
  });
});

test("episode codes, a data set and GeoJSON", async () => {
  expect((await load("titles", "titles-dataset.tsv")).skipped).toEqual([expect.stringContaining("videoGame")]);
  await load("episodes", "episodes-codes.csv", "set=show=The Long Thaw");
  expect(await titles()).toEqual([
    { kind: "movie", name: "Quiet Field", year: 2020 },
    { kind: "movie", name: '"Open Quote', year: 2020 },
    { kind: "tv", name: "The Long Thaw", year: 2025 },
  ]);
  expect((await episodes()).map(({ number }) => number)).toEqual([0, 1, 2, 3]);
  await load("theaters", "cinemas.geojson");
  expect((await guest.get("/theaters?lat=45&lng=7.7")).theaters).toMatchObject([
    { name: "Rex", lat: 45.07, lng: 7.69 },
  ]);
});

test("a catalogue's files meet on one film and one show", async () => {
  const part = (kind, name) => load(kind, `catalogue/${name}.json`, "imageBase=https://images.example/w500");
  await expect(part("episodes", "season")).rejects.toThrow(/422/);
  expect(await titles()).toEqual([]);

  const parts = [
    ["titles", "film"],
    ["titles", "show"],
    ["episodes", "season"],
    ["credits", "credits"],
    ["releases", "releases"],
    ["availability", "providers"],
  ];
  for (const [kind, name] of parts) expect(await part(kind, name)).toMatchObject({ skipped: [] });
  for (const [kind, name] of parts) expect(await part(kind, name)).toMatchObject({ created: 0, changed: 0 });
  expect(await titles()).toEqual([
    { kind: "movie", name: "Iron Tide", year: 2025 },
    { kind: "tv", name: "The Long Thaw", year: 2025 },
  ]);
  expect(await episodes()).toMatchObject([{ name: "First Light", airDate: "2025-03-09" }, { airDate: null }]);
  const stored = async (columns) => (await world.query(`select ${columns}`)).map((row) => Object.values(row).join(" "));
  expect(await stored("series, budget, poster is not null from titles where kind = 'movie'")).toEqual([
    "Iron Tide Collection 63000000 true",
  ]);
  expect(await stored("department, role from credits order by position")).toEqual([
    "cast The Captain",
    "cast The Diver",
    "crew Director",
    "crew Compositor",
  ]);
  expect(await stored("country, date::text, type from releases order by date")).toEqual([
    "DE 2025-03-06 cinema",
    "DE 2025-06-10 digital",
  ]);
  expect(await stored("region, service, type from offers order by position")).toEqual([
    "US Nightowl stream",
    "US Reelhouse rent",
  ]);
});
