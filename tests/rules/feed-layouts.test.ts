import { describe, expect, test } from "vitest";
import { airingOf } from "@/server/feeds/importers/episode-file";
import { readFeed, savedFile, workbookOf } from "../support/feed-files";

const recordsOf = async (...given) => (await readFeed(...given)).records;
const openings = async (file) => (await recordsOf("titles", file)).map((one) => [one.name, one.releaseDate, one.wide]);

describe("a release calendar", () => {
  const pasted = savedFile("calendar-pasted.txt").toString();

  test.each([
    ["pasted", pasted],
    ["with days alone", pasted.replace("March 14", "14").replace("March 21", "Fri 21st")],
    ["with whole dates and no heading", pasted.replace(/March 2025.*\n/, "").replace(/March \d\d/g, "$&, 2025")],
    [
      "with headings that have no year",
      pasted.replace("March 2025", "February 2025\nMarch").replace(/March \d\d(?=\t)/g, "$&\n"),
    ],
    ["with no-break spaces and a filled column more", pasted.replaceAll(" ", "\u00a0").replaceAll("\n", "\tSeen\n")],
    ["pasted without its last empty cells", pasted.trim()],
    [
      "saved as a page",
      `<table><tr><th>Release Date<th>Movie<tr><td colspan=2><h3>March 2025</h3></td>
       <tr><td rowspan=2>March 14<td>Paper Moons (Wide)<tr><td>Small Hours (Limited)
       <tr><td>March 21st<td>Glass Orchard (Wide)<tr><td>&nbsp;<td>Red Harvest Road (Expands Wide)</table>`,
    ],
    [
      "with a heading for each day",
      "Release\tScale\nMarch 14, 2025\nPaper Moons\tWide\nSmall Hours\tLimited\nFriday, March 21, 2025\nGlass Orchard\tWide\nRed Harvest Road\tWide",
    ],
    [
      "with merged cells",
      workbookOf(
        {
          Films: [
            ["Date", "Film"],
            [[45_717, "mmmm yyyy"]],
            [[45_730, "mmm d"], "Paper Moons (Wide)"],
            ["", "Small Hours (Limited)"],
            [[45_737, "mmm d"], "Glass Orchard (Wide)"],
            ["", "Red Harvest Road (Wide)"],
          ],
        },
        { after: '<mergeCell ref="A3:A4"/><mergeCell ref="A5:A6"/>' },
      ),
    ],
  ])("%s gives each film its date", async (_form, file) => {
    expect(await openings(file)).toEqual([
      ["Paper Moons", "2025-03-14", true],
      ["Small Hours", "2025-03-14", false],
      ["Glass Orchard", "2025-03-21", true],
      ["Red Harvest Road", "2025-03-21", true],
    ]);
  });

  test("turns the year, takes a film's wide opening, and dates no film that has only a season", async () => {
    const file =
      "Date\tMovie\nDecember 2025\nDecember 25\tA (Limited)\nJanuary 2\tA (Expands Wide)\n\tA (IMAX)\nSpring\tB (Wide)\n\tC (Wide)\n";
    expect(await openings(file)).toEqual([
      ["A", "2026-01-02", true],
      ["B", undefined, true],
      ["C", undefined, true],
    ]);
  });

  test("with no year is refused, and outside a calendar a blank date stays blank", async () => {
    await expect(openings(pasted.replace(/March 2025.*\n/, ""))).rejects.toThrow(/"March 14" has no year/);
    expect((await openings("name,date\nA,2025-03-14\nSeptember 5,\n"))[1]).toEqual(["September 5", null, undefined]);
  });
});

test("notes under a list of titles make no titles, and a title with nothing but its name is kept", async () => {
  const file = "name,year\nNightjar,2025\nSource Code,\nSmall Hours,2024\n\nDates may change,\nAsk the office,\n";
  expect(await readFeed("titles", file)).toMatchObject({
    records: [{ name: "Nightjar" }, { name: "Source Code" }, { name: "Small Hours" }],
    skipped: [expect.stringContaining("line 6"), expect.stringContaining("line 7")],
  });
});

test.each(["Dates subject to change,", "*estimated,", "Any of these may still move.,", "Source: studios"])(
  "nor does %j, right under it",
  async (note) => {
    expect(await readFeed("titles", `name,year\nNightjar,2025\n${note}\n`)).toMatchObject({
      records: [{}],
      skipped: [expect.stringContaining("line 3")],
    });
  },
);

test("episode codes give the season and number, under any heading", async () => {
  const file = savedFile("episodes-codes.csv").toString();
  for (const heading of ["series_ep_code", "Episode", "No."]) {
    const records = await recordsOf("episodes", file.replace("series_ep_code", heading), { set: "show=Thaw" });
    expect(records.map(({ season, number }) => `${season}.${number}`)).toEqual(["1.0", "1.1", "1.2", "1.3"]);
  }
});

test("a season's name never becomes a show's", () =>
  expect(readFeed("episodes", { name: "Season 1", episodes: [{ season: 1, number: 1 }] })).rejects.toThrow(
    /names a season/,
  ));

test.each([
  [{}, {}],
  [{ airDate: "2025-03-02" }, { airDate: "2025-03-02", airsAt: new Date("2025-03-03T02:00Z") }],
  [{ airDate: "2025-03-16" }, { airDate: "2025-03-16", airsAt: new Date("2025-03-17T01:00Z") }],
  [{ airTime: 15 * 60 }, { airDate: "2025-03-02", airsAt: new Date("2025-03-02T20:00Z") }],
  [{ airTime: null }, { airDate: "2025-03-02", airsAt: null }],
  [{ airDate: null }, { airDate: null, airsAt: null }],
])("a correction of %j to an episode at 21:00 changes only that", (given, airing) => {
  const stored = { airDate: "2025-03-02", airsAt: new Date("2025-03-03T02:00Z") };
  expect(airingOf(given, "America/New_York", stored)).toEqual(airing);
});

describe("a known layout needs no options", () => {
  test("IMDb's data sets", async () => {
    expect(await readFeed("titles", savedFile("titles-dataset.tsv"))).toMatchObject({
      records: [
        { imdbId: "tt9000001", kind: "movie", name: "Quiet Field", year: 2020, runtime: 90, genres: null },
        { kind: "movie", name: '"Open Quote', runtime: null, genres: ["Drama", "Short"] },
        { kind: "tv", name: "The Long Thaw" },
      ],
      skipped: [expect.stringMatching(/line 5.*videoGame/)],
    });
    const episodes =
      "tconst\tparentTconst\tseasonNumber\tepisodeNumber\ntt9000005\ttt9000003\t1\t2\ntt9000006\ttt9000003\t\\N\t\\N\n";
    expect(await recordsOf("episodes", episodes)).toMatchObject([
      { id: "imdb:tt9000005", showImdbId: "tt9000003", season: 1, number: 2 },
    ]);
    const credits =
      'tconst\tnconst\tcategory\tjob\tcharacters\ntt9000001\tnm9000001\tactress\t\\N\t["Ann"]\ntt9000001\tnm9000002\tdirector\t\\N\t\\N\n';
    expect(await recordsOf("credits", credits)).toMatchObject([
      { personImdbId: "nm9000001", department: "cast", role: "Ann", job: null },
      { department: "crew", role: null, job: "director" },
    ]);
  });

  test("TVmaze's, wherever the show lies", async () => {
    const webChannel = { name: "Reel", country: { timezone: "Asia/Tokyo" } };
    const show = { id: 7, name: "Thaw", network: null, webChannel, externals: { thetvdb: 12, imdb: "tt9000003" } };
    const episode = { id: 70, name: "Floe", season: 1, number: 2, airdate: "2025-03-09", airtime: "", airstamp: null };
    for (const file of [
      [{ ...show, seasons: [{ number: 1, episodes: [episode] }] }],
      { ...show, _embedded: { episodes: [episode] } },
      [{ ...episode, show }],
      [{ ...episode, _embedded: { show } }],
    ]) {
      expect(await recordsOf("titles", file)).toMatchObject([
        {
          kind: "tv",
          id: "7",
          name: "Thaw",
          network: "Reel",
          timeZone: "Asia/Tokyo",
          tvdbId: "12",
          imdbId: "tt9000003",
        },
      ]);
      expect(await recordsOf("episodes", file)).toMatchObject([
        { show: "Thaw", showId: "7", showTvdbId: "12", id: "70", name: "Floe", number: 2, timeZone: "Asia/Tokyo" },
      ]);
    }
  });

  test("TMDB's, as one title or a page of them", async () => {
    const film = JSON.parse(savedFile("catalogue/film.json"));
    for (const file of [film, { page: 1, results: [film] }])
      expect(await recordsOf("titles", file, { imageBase: "https://images.example/w500/" })).toMatchObject([
        { tmdbId: "550", imdbId: "tt9000010", budget: 63e6, poster: "https://images.example/w500/p550.jpg" },
      ]);
    expect((await readFeed("titles", film)).warnings[0]).toMatch(/poster_path.*--image-base/);
  });

  test.each([
    ["titles", "show", [{ kind: "tv", tmdbId: "77", network: "Meridian", runtime: 52, genres: ["Drama"] }]],
    ["episodes", "season", [{ showTmdbId: "77", id: "tmdb:63056", season: 1, number: 1 }, { airDate: null }]],
    ["credits", "credits", ["cast", "cast", "crew", "crew"].map((department) => ({ titleTmdbId: "550", department }))],
    ["releases", "releases", [{ country: "DE", date: "2025-03-06", type: "cinema" }, { type: "digital" }]],
    [
      "availability",
      "providers",
      [{ titleTmdbId: "550", region: "US", service: "Nightowl", type: "stream" }, { type: "rent" }],
    ],
  ])("TMDB's %s", async (kind, name, records) => {
    expect(await recordsOf(kind, savedFile(`catalogue/${name}.json`))).toMatchObject(records);
  });

  test("GeoJSON", async () => {
    expect(await recordsOf("theaters", savedFile("cinemas.geojson"))).toMatchObject([
      { name: "Rex", lat: 45.07, lng: 7.69 },
    ]);
  });
});
