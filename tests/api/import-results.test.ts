import { describe, expect, test } from "vitest";
import { importOptions } from "@/shared/contracts/imports";
import { removeEpisodes, saveEpisodesByHand, saveTitleByHand } from "@/server/feeds/hand-edits";
import { importFeed } from "@/server/feeds/service";
import { contentsOf } from "../support/contents";
import { worldForEachTest } from "../support/each-test";
import { chart, followRecord, MONDAY_AFTER, picks, seedSlate, STAMP, WEEKEND } from "../support/fixtures";

const world = await worldForEachTest();
const { guest, admin, ctx } = world;
const titles = async () =>
  (await world.query("select name, year from titles where merged_into is null order by id")).map(
    ({ name, year }) => `${name} ${year}`,
  );
const season = async (show = 1, number = 1) => (await guest.get(`/tv/${show}/seasons/${number}`)).episodes;
const importFiles = (kind, texts, options = {}) =>
  importFeed(
    ctx,
    kind,
    texts.map((text, at) => ({ name: `${at}.csv`, bytes: Buffer.from(text) })),
    { ...importOptions.parse({}), ...options },
  );

async function refusal(kind, content, query = "") {
  const before = await contentsOf(world);
  const { body } = await admin.request("POST", `/admin/import/${kind}?${query}`, content);
  expect(await contentsOf(world)).toEqual(before);
  return body.error.message;
}

describe("correcting a chart", () => {
  const FINAL = "set=weekendStart=2026-12-18&set=final=true";
  const WHOLE =
    "rank,name,gross,total,theaters\n1,Ash,9000,90000,40\n2,Birch,800,8000,30\n3,Cedar,7000,70000,20\n4,Dogwood,6000,6000,10";
  const rows = async () =>
    (await guest.get("/charts")).rows.map(
      (row) => `${row.rank} ${row.name} ${row.weekendGross} ${row.totalGross} ${row.theaters}`,
    );

  test("one row is refused, unless it is to replace the chart", async () => {
    await world.import("charts", WHOLE, FINAL);
    expect(await refusal("charts", "name,gross\nBirch,8000", FINAL)).toMatch(
      /remove 3 of the 4 rows.*--merge.*--replace/,
    );
    expect(await refusal("charts", "name,gross\nE,4\nF,3\nG,2\nH,1", FINAL)).toMatch(/remove 4 of the 4 rows/);
    expect(await world.import("charts", "name,gross\nBirch,8000\nElm,5000", `${FINAL}&replace=true`)).toMatchObject({
      created: 1,
      changed: 1,
      removed: 3,
    });
    expect(await rows()).toEqual(["1 Birch 8000 8000 30", "2 Elm 5000 null null"]);
  });

  test("a merge changes only the rows and columns given, and the chart stays final", async () => {
    expect((await world.import("charts", WHOLE, FINAL)).warnings).toEqual([
      expect.stringMatching(/line 3: \$800 for Birch is doubtful/),
    ]);
    const merge = (text) => world.import("charts", text, "set=weekendStart=2026-12-18&merge=true");
    expect((await merge("name,gross\nAsh,9100")).warnings).toEqual([expect.stringContaining("Birch is doubtful")]);
    expect(await merge("name,gross\nBirch,8000")).toMatchObject({ created: 0, changed: 1, removed: 0, warnings: [] });
    await merge("name,gross\nDogwood,7500");
    expect(await rows()).toEqual([
      "1 Ash 9100 90000 40",
      "2 Birch 8000 8000 30",
      "3 Dogwood 7500 7500 10",
      "4 Cedar 7000 70000 20",
    ]);
    expect((await guest.get("/charts")).final).toBe(true);
    expect(await merge("name,gross\nBirch,8000")).toMatchObject({ changed: 0, unchanged: 1 });
  });

  test("a merge makes no chart, and one final row does not make estimates final", async () => {
    expect(await refusal("charts", WHOLE, `${FINAL}&merge=true`)).toMatch(/no chart US 2026-12-18/);
    await world.import("charts", WHOLE, "set=weekendStart=2026-12-18");
    await world.import("charts", "name,gross\nBirch,8000", `${FINAL}&merge=true`);
    expect((await guest.get("/charts")).final).toBe(false);
  });

  test("a final keeps the estimates' theaters, but not a total that its gross has made untrue", async () => {
    await world.import("charts", WHOLE, "set=weekendStart=2026-12-18");
    expect(await world.import("charts", "name,gross\nDogwood,6500", FINAL)).toMatchObject({ removed: 3, warnings: [] });
    expect(await rows()).toEqual(["1 Dogwood 6500 null 10"]);
  });

  test("a chart in two pages is one chart", async () => {
    await importFiles("charts", ["name,gross\nAsh,9", "name,gross\nBirch,8"], { set: ["weekendStart=2026-12-18"] });
    expect(await rows()).toEqual(["1 Ash 9 null null", "2 Birch 8 null null"]);
  });

  test("a final is refused until Sunday has ended in New York", async () => {
    world.at("2027-01-11T04:59:59Z");
    expect(await refusal("charts", chart({ Ash: 9000 }))).toMatch(/New York/);
    world.at("2027-01-11T05:00:00Z");
    expect(await world.import("charts", chart({ Ash: 9000 }))).toMatchObject({ created: 1 });
  });

  test("a dry run shows the likely film, the doubt and the hold, and takes the organiser's answer", async () => {
    const { tide, moons } = await seedSlate(world);
    await (await world.signIn("Ann")).put(`/predictions/${WEEKEND}`, picks(tide, { [moons]: 20e6 }));
    world.at(MONDAY_AFTER);
    const before = await contentsOf(world);
    const text = "rank,name,gross\n1,Iron Tide,50000000\n2,Paper Mons,20000000\n3,Nightjar,150000000";
    const options = { dryRun: true, set: [`weekendStart=${WEEKEND}`, "final=true"] };
    expect(await importFiles("charts", [text], options)).toMatchObject({
      unmatched: [{ line: 3, name: "Paper Mons", likely: { id: moons } }],
      charts: [
        { rows: [{ doubt: null }, { doubt: null }, { line: 4, doubt: expect.stringContaining("ranks below") }] },
      ],
      held: [{ missing: [{ id: moons }] }],
    });
    const matches = [{ name: "Paper Mons", titleId: moons }];
    expect(await importFiles("charts", [text.replace("150000000", "15000000")], { ...options, matches })).toMatchObject(
      {
        unmatched: [],
        settled: [{ topPoints: 100 }],
      },
    );
    expect(await contentsOf(world)).toEqual(before);
  });
});

describe("a column that the file lacks changes nothing", () => {
  const EPISODES =
    "show,id,season,number,name,airDate,airTime,timeZone\nWard,a,1,1,Intake,2027-02-01,21:00,America/New_York\nWard,b,1,2,Rounds,2027-02-08,21:00,America/New_York";
  const ROUNDS = {
    id: 2,
    season: 1,
    number: 2,
    name: "Rounds",
    airDate: "2027-02-08",
    airsAt: "2027-02-09T02:00:00.000Z",
  };

  test.each([
    ["show,id,season,name\nWard,b,1,Night Rounds", { name: "Night Rounds" }],
    ["show,id,name\nWard,b,Night Rounds", { name: "Night Rounds" }],
    ["show,season,name,runtime\nWard,1,Rounds,44", { runtime: 44 }],
    ["show,season,airDate,runtime\nWard,1,2027-02-08,44", { runtime: 44 }],
    ["show,season,number,airDate\nWard,1,2,2027-03-22", { airDate: "2027-03-22", airsAt: "2027-03-23T01:00:00.000Z" }],
    ["show,season,number,airTime\nWard,1,2,15:00", { airsAt: "2027-02-08T20:00:00.000Z" }],
  ])("in an episode: %j", async (correction, changes) => {
    await world.import("episodes", EPISODES);
    expect(await world.import("episodes", correction)).toMatchObject({ created: 0, changed: 1, warnings: [] });
    expect(await season()).toMatchObject([{ name: "Intake" }, { ...ROUNDS, ...changes }]);
  });

  test("in scores", async () => {
    await world.import("ratings", "title,criticB,criticBName\nAsh,91,The Wire");
    await world.import("ratings", "title,audience\nAsh,7.5");
    expect((await guest.get("/titles/1")).ratings).toMatchObject({ criticB: 91, audience: 7.5 });
  });

  test("cast and crew in two files both stay, and the reports are true", async () => {
    await world.import("credits", "title,person,character\nAsh,Ann,Captain\nAsh,Bo,Diver");
    expect(await world.import("credits", "title,person,job\nAsh,Cy,Director")).toMatchObject({
      created: 1,
      removed: 0,
    });
    expect(await world.import("credits", "title,person\nAsh,Ann\nAsh,Di")).toMatchObject({
      created: 1,
      changed: 0,
      unchanged: 1,
      removed: 1,
    });
    const { credits } = await guest.get("/titles/1");
    expect(credits.map(({ person, role }) => `${person.name} ${role}`)).toEqual([
      "Ann Captain",
      "Di null",
      "Cy Director",
    ]);
  });
});

describe("matching", () => {
  const ofDecember = (grosses) => chart(grosses, { weekend: "2026-12-18" });

  test("a season of an unknown show is refused", async () => {
    const episodes = [
      {
        id: 5,
        show_id: 77,
        season_number: 1,
        episode_number: 1,
        name: "First Light",
        still_path: null,
        air_date: "2025-03-09",
      },
    ];
    expect(
      await refusal("episodes", {
        _id: "5256c89f",
        air_date: "2025-03-09",
        id: 3624,
        name: "Season 1",
        season_number: 1,
        episodes,
      }),
    ).toMatch(/77.*Import the show first/);
  });

  test("a show is met without its article, or with its year", async () => {
    await world.import("titles", "kind,name,year\ntv,The Night Ward,2024");
    const { warnings } = await world.import("episodes", "show,season,number\nNight Ward,1,1");
    expect(warnings).toEqual(['line 2: "Night Ward" was taken for #1 The Night Ward']);
    await world.import("titles", "kind,name,year\ntv,The Night Ward,1998");
    await world.import("episodes", "show,season,number\nThe Night Ward (2024),1,2");
    expect(await season()).toHaveLength(2);
    expect(await refusal("episodes", "show,season,number\nNight Ward,1,3")).toMatch(/could be #1 or #2/);
  });

  test("names that differ by an article stay apart where the file or the years say so", async () => {
    await world.import("titles", "name,year\nSuicide Squad,2016");
    await world.import("titles", "name,year\nThe Suicide Squad,2021");
    await world.import("episodes", "show,season,number\nBatman,1,1\nThe Batman,1,1");
    await world.import("episodes", "show,season,number\nThe Batman,1,2");
    expect(await titles()).toEqual(["Suicide Squad 2016", "The Suicide Squad 2021", "Batman null", "The Batman null"]);
    expect(await season(4)).toHaveLength(2);
  });

  test("2 is II, and does not rename it", async () => {
    await world.import("titles", "name,releaseDate,wide\nGlass Harbor II,2026-12-18,yes");
    await world.import("charts", ofDecember({ "Glass Harbor 2": 9000 }));
    await world.import("titles", "name,runtime\nGlass Harbor 2,100");
    expect(await titles()).toEqual(["Glass Harbor II 2026"]);
  });

  test.each(["Undertow (Re-release)", "Undertow 2026 Re-release", "Undertow: 40th Anniversary", "Undertow (1986)"])(
    "%s is the old film, in a chart and in a calendar",
    async (name) => {
      await world.import("titles", "name,releaseDate\nUndertow,1986-06-06");
      await world.import("charts", ofDecember({ [name]: 9000 }));
      await world.import("titles", [{ name, releaseDate: "2026-12-18", wide: true }]);
      expect(await world.import("titles", [{ name, releaseDate: "2026-12-18", wide: true }])).toMatchObject({
        unchanged: 1,
      });
      expect(await titles()).toEqual(["Undertow 1986"]);
    },
  );

  test("an old name alone is a remake, unless the total carries on from the old run", async () => {
    await world.import(
      "charts",
      "weekend,name,gross,total\n1986-06-06,Undertow,900,5000000\n1986-06-06,Ash,800,4000000",
      "set=final=true",
    );
    const { unmatched } = await world.import(
      "charts",
      "weekend,name,gross,total\n2026-12-18,Undertow,9000,5009000\n2026-12-18,Ash,8000,8000",
    );
    expect(await titles()).toEqual(["Undertow 1986", "Ash 1986", "Ash 2026"]);
    expect(unmatched).toMatchObject([{ name: "Ash", likely: { year: 1986 } }]);
  });

  test("sources meet on an outside id, and either's key finds the title afterwards", async () => {
    await world.import("titles", "id,kind,name,imdbId\n1,tv,La Casa de Papel,tt0000007");
    await world.import("titles", "id,kind,name,imdbId,tmdbId\nx,tv,Money Heist,tt0000007,77");
    await world.import("titles", "kind,name,tmdbId\nmovie,Memento,77");
    await world.import("titles", "kind,name,tmdbId\nmovie,Memento,78");
    await world.import("episodes", "showId,show,id,season,number\n1,La Casa de Papel,9,1,1");
    await world.import("episodes", "showId,show,id,season,number,name\nx,Money Heist,tmdb:4,1,1,Pilot");
    expect(await titles()).toEqual(["La Casa de Papel null", "Memento null", "Memento null"]);
    expect(await season()).toMatchObject([{ id: 1, name: "Pilot" }]);
  });

  test("a year is derived and follows its source, until one is stated", async () => {
    await world.import("titles", "id,name,releaseDate\n1,Dated,2027-12-24\n2,Stated,2027-12-24");
    await world.import("charts", "weekend,name,gross,weeks\n2027-01-01,Opener,9,1\n2027-01-01,Holdover,8,5");
    await world.import("episodes", "show,season,number,airDate\nWard,1,1,2019-03-05\nOld Soap,40,1,2026-03-05");
    await world.import("titles", "id,name,year\n2,Stated,2025");
    await world.import("titles", "id,name,releaseDate\n1,Dated,2028-01-07\n2,Stated,2028-01-07");
    expect(await titles()).toEqual([
      "Dated 2028",
      "Stated 2025",
      "Opener 2027",
      "Holdover 2026",
      "Ward 2019",
      "Old Soap null",
    ]);
  });
});

test("link merges two shows, keeping marks and follows, and both feeds go on working", async () => {
  const STRAY = "show,id,season,number,name,runtime\nNite Ward,x,1,1,Intake,44\nNite Ward,y,1,2,Rounds,45";
  await world.import("episodes", "show,id,season,number,name\nThe Night Ward,a,1,1,Intake");
  await world.import("episodes", STRAY);
  const ann = await world.signIn("Ann");
  const watchedAt = "2026-12-01T20:00:00.000Z";
  await ann.put("/watchlist-items", { records: [followRecord(2)] });
  await ann.put("/watched-episodes", { records: ["2", "3"].map((id) => ({ id, showId: 2, watchedAt, ...STAMP })) });
  await admin.post("/admin/link", { stray: "Nite Ward", into: "The Night Ward" });

  const live = async (path) =>
    (await ann.get(path)).records.filter(({ deleted }) => !deleted).sort((a, b) => a.id.localeCompare(b.id));
  expect(await season()).toMatchObject([{ id: 1, runtime: 44 }, { id: 3 }]);
  expect(await live("/watchlist-items")).toMatchObject([{ title: { id: 1 } }]);
  expect(await live("/watched-episodes")).toMatchObject(["1", "3"].map((id) => ({ id, showId: 1, watchedAt })));
  expect(await world.import("episodes", STRAY)).toMatchObject({ created: 0, newTitles: [] });
});

describe("a hand edit", () => {
  test("of a title lasts until the feed changes that value", async () => {
    const FEED = "name,releaseDate,runtime\nIrn Tide,2026-03-06,90";
    await world.import("titles", FEED);
    const edit = { name: "Iron Tide", releaseDate: "2029-03-02", runtime: 128 };
    await saveTitleByHand(ctx, { id: 1 }, edit);
    expect(await world.import("titles", FEED)).toMatchObject({ unchanged: 1 });
    await world.import("titles", FEED.replace("90", "130"));
    expect(await guest.get("/titles/1")).toMatchObject({ ...edit, runtime: 130, year: 2029 });
    await world.import("titles", FEED);
    expect(await guest.get("/titles/1")).toMatchObject({ ...edit, runtime: 90 });
  });

  test("of episodes lasts too, even under --replace", async () => {
    const FEED = "show,season,number,airDate\nWard,1,1,2027-02-01";
    await world.import("episodes", FEED);
    const airsAt = new Date("2027-02-01T20:00:00Z");
    await saveEpisodesByHand(ctx, 1, [
      { id: 1, season: 1, number: 2, airsAt },
      { season: 1, number: 3, name: "Extra" },
    ]);
    expect(await world.import("episodes", FEED, "replace=true")).toMatchObject({ unchanged: 1, removed: 0 });
    await world.import("episodes", FEED.replace("02-01", "02-08"));
    expect(await season()).toMatchObject([
      { id: 1, number: 2, airDate: "2027-02-08", airsAt: null },
      { name: "Extra" },
    ]);
    await expect(saveEpisodesByHand(ctx, 1, [{ season: 1, number: 3 }])).rejects.toThrow(/two episodes numbered 3/);
    await removeEpisodes(ctx, 1, [2]);
    expect(await season()).toHaveLength(1);
  });
});

test("streaming alerts: none for a region's first offers, and none again for an offer that was briefly gone", async () => {
  await world.import("titles", "name\nAsh\nBirch");
  const ann = await world.signIn("Ann");
  await ann.patch("/me", { region: "US", services: ["Nightowl"] });
  await ann.put("/watchlist-items", { records: [followRecord(1), followRecord(2)] });
  const offer = (title) =>
    world.import("availability", [{ title, region: "US", service: "Nightowl", url: "https://watch.invalid/" }]);
  const clear = (title) => world.import("availability", `title,region,service\n${title},US,`);
  const alerts = async () => (await world.query("select from notifications where kind = 'streaming'")).length;

  await offer("Ash");
  expect(await alerts()).toBe(0);
  await offer("Birch");
  expect(await alerts()).toBe(1);
  for (const title of ["Ash", "Birch"]) await clear(title);
  world.at("2027-01-09T12:00:00Z");
  for (const title of ["Ash", "Birch"]) await offer(title);
  expect(await alerts()).toBe(1);
  await clear("Birch");
  world.at("2027-06-01T12:00:00Z");
  await offer("Birch");
  expect(await alerts()).toBe(2);
});
