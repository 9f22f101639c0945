import fc from "fast-check";
import { strFromU8, unzipSync } from "fflate";
import Papa from "papaparse";
import { beforeEach, describe, expect, test } from "vitest";
import { worldForEachTest } from "../support/each-test";
import { zipOf } from "../support/feed-files";
import { film, STAMP } from "../support/fixtures";
import {
  historyFiles,
  holdingsOf,
  importHistory,
  LETTERBOXD,
  liveRecords,
  resultOf,
  SAMPLE_HISTORIES,
  seedHistoryTitles,
  uploadHistory,
} from "../support/histories";

const world = await worldForEachTest();
const NOTHING = { diary: [], listed: [], marks: [] };
const DIARY = "Date,Name,Year,Letterboxd URI,Rating,Rewatch,Review,Watched Date\n";
const uuid = (digit) => `00000000-0000-4000-8000-00000000000${digit}`;
let ann;
const preview = (files, query) => uploadHistory(world, ann, files, query);
const bring = (files, query) => importHistory(world, ann, files, query);
const holdings = () => holdingsOf(world, ann);
const requested = async () => (await world.admin.get("/admin/requests")).requests.map(({ name }) => name).sort();
async function undo({ id }) {
  while (!(await ann.post(`/imports/${id}/undo`)).finished);
}

beforeEach(async () => {
  await seedHistoryTitles(world);
  ann = await world.signIn("Ann", "America/New_York");
});

test.each(SAMPLE_HISTORIES)(
  "%s gives its result, alone or zipped, and a second import changes nothing",
  async (_name, files, result) => {
    expect(await resultOf(world, ann, files)).toEqual(result);
    const stored = () => world.query("select * from sync_records order by sequence");
    const before = await stored();
    expect((await bring(files)).counts).toMatchObject({ diary: 0, episodes: 0, follows: 0, listed: 0 });
    expect(await stored()).toEqual(before);
    expect(
      await resultOf(world, await world.signIn("Bob", "America/New_York"), { "export.zip": zipOf(files) }),
    ).toEqual(result);
  },
);

test("a preview adds nothing, says exactly what adding will, and is nobody else's", async () => {
  const view = await preview(Object.assign({}, ...SAMPLE_HISTORIES.map(([, files]) => files)));
  expect(view).toMatchObject({
    state: "preview",
    waitingCount: 3,
    counts: { diary: 8, episodes: 8, follows: 5, listed: 1 },
  });
  const bob = await world.signIn("Bob");
  expect(await bob.refusal("POST", `/imports/${view.id}/add`)).toBe("404 not_found");
  await bob.post(`/imports/${view.id}/undo`);
  await world.import("titles", [{ name: "Anything" }]);
  await world.runJob("histories");
  expect([await holdings(), await requested()]).toEqual([NOTHING, []]);
  await Promise.all([1, 2].map(() => ann.post(`/imports/${view.id}/add`)));
  await world.runJob("histories");
  expect(await ann.get(`/imports/${view.id}`)).toMatchObject({ state: "done", progress: 1, counts: view.counts });
});

test("nothing is overwritten, and an undo leaves what was there before or edited since", async () => {
  const barbie = { id: uuid(1), title: film(await world.idOf("Barbie"), "Barbie"), watchedOn: "2023-07-21", ...STAMP };
  await ann.put("/diary", { records: [{ ...barbie, note: "Mine" }] });
  const view = await bring({ ...LETTERBOXD, ...historyFiles("tvtime-records-v2.csv") });
  expect(view.counts).toMatchObject({ diary: 3, known: 1 });
  const tar = (await liveRecords(ann, "diary")).find(({ title }) => title.name === "Tár");
  world.at("2027-01-06T00:00:00Z");
  await ann.put("/diary", { records: [{ ...tar, rating: 5, updatedAt: "2027-01-06T00:00:00Z" }] });
  await undo(view);
  expect(await holdings()).toEqual({ ...NOTHING, diary: ["Barbie 2023-07-21 Mine", "Tár 2023-02-10 5"] });
  expect([await requested(), (await ann.get("/imports")).imports]).toEqual([[], []]);
  expect((await bring(LETTERBOXD)).counts).toMatchObject({ diary: 2, listed: 1 });
});

test("rows wait as requests, and are added when their title, and then their episode, arrives", async () => {
  const files = { ...LETTERBOXD, ...historyFiles("trakt-history.json") };
  const { id } = await bring(files);
  await undo(await bring(files));
  expect(await requested()).toEqual(["Seven Samurai", "Severance", "Untitled Lighthouse Project"]);
  await world.import("titles", [
    { name: "Seven Samurai", year: 1954 },
    { name: "Trennung", kind: "tv", imdbId: "tt11280740", year: 2022 },
  ]);
  await world.runJob("histories");
  expect((await holdings()).diary).toContain("Seven Samurai 2023-03-04 5");
  expect((await ann.get(`/imports/${id}`)).waiting).toContainEqual({ name: "Severance", year: 2022, episodes: 1 });
  await world.import("episodes", [{ show: "Trennung", season: 1, number: 1 }]);
  await world.runJob("histories");
  expect((await holdings()).marks).toContain("Trennung 2022 S1 E1");
  expect(await requested()).toEqual(["Untitled Lighthouse Project"]);
});

test("namesakes are asked about, before or after adding, and never guessed", async () => {
  const twins = (name) => ["A", "B"].map((actor) => ({ id: name + actor, name, year: 2021, cast: [`Actor ${actor}`] }));
  const names = ["Swan Song", "Pig", "Old"];
  await world.import("titles", names.flatMap(twins));
  const { id, questions } = await preview({
    "diary.csv": DIARY + names.map((name) => `2022-01-01,${name},2021\n`).join(""),
  });
  expect(questions[0]).toMatchObject({ name: "Swan Song", candidates: [{ about: "Actor A" }, { about: "Actor B" }] });
  const answer = (at, titleId = questions[at].candidates[1].id) =>
    ann.post(`/imports/${id}/answer`, { key: questions[at].key, titleId });
  await expect(answer(0, 1)).rejects.toThrow("404");
  expect(await answer(0)).toMatchObject({ state: "preview", counts: { diary: 1 }, unsureCount: 2 });
  await ann.post(`/imports/${id}/add`);
  await answer(1);
  await answer(2, null);
  await world.import("titles", [{ name: "Anything" }]);
  await world.runJob("histories");
  expect(await ann.get(`/imports/${id}`)).toMatchObject({ unsureCount: 0, waiting: [{ name: "Old" }] });
  const logged = (await liveRecords(ann, "diary")).map(({ title }) => title.id);
  expect(logged).toEqual([questions[0].candidates[1].id, questions[1].candidates[1].id]);
});

test("a whole Letterboxd zip brings reviews and lists, but nothing deleted or only liked", async () => {
  const films = (...names) => `Date,Name,Year,Letterboxd URI\n${names.map((name) => `2023-01-01,${name},\n`).join("")}`;
  const zip = zipOf({
    ...LETTERBOXD,
    "reviews.csv": `${DIARY}2023-07-23,Barbie,2023,,4.5,,"So <i>pink</i>, so good",2023-07-21\n`,
    "watched.csv": films("Barbie,2023", "Soul,2020"),
    "likes/films.csv": films("Dune,2021"),
    "deleted/diary.csv": `${DIARY}2023-07-23,Oppenheimer,2023\n`,
    "lists/best.csv":
      'Letterboxd list export v7\nDate,Name,Tags,URL,Description\n2023-01-01,"Best, so far",,,\n\nPosition,Name,Year,URL,Description\n1,Dune,2021,,\n',
    "profile.csv": "Date Joined,Username\n2020-01-01,ann\n",
  });
  const view = await bring({ "export.zip": zip });
  expect(view).toMatchObject({ counts: { diary: 5, listed: 2, others: 1 }, remarks: [{ examples: ["profile.csv"] }] });
  expect((await holdings()).diary).toEqual(
    expect.arrayContaining(["Barbie 2023-07-21 4.5 So pink, so good", "Soul 2023-01-01"]),
  );
  expect(await liveRecords(ann, "watchlists")).toMatchObject([{ name: "Best, so far" }]);
  await undo(view);
  expect(await liveRecords(ann, "watchlists")).toEqual([]);
});

test("a whole Trakt zip rates the viewing, stops a dropped show, and makes up no date", async () => {
  const movie = { title: "Dune", year: 2021, ids: { imdb: "tt1160419", tmdb: 438_631 } };
  const show = { title: "Derry Girls", year: 2018 };
  const [at, unknown] = ["2022-01-01T12:00:00.000Z", "1970-01-01T00:00:00.000Z"];
  const files = {
    "ratings-movies.json": [{ rated_at: at, rating: 9, movie }],
    "watched-movies.json": [{ last_watched_at: at, movie }],
    "hidden-progress-watched.json": [{ hidden_at: at, show }],
    "hidden-calendar.json": [{ hidden_at: at, show: { title: "Bomb Girls" } }],
    "lists-watchlist.json": [{ listed_at: at, movie: { title: "Nope" } }],
    "watched-history-2.json": [
      { watched_at: unknown, show, episode: { season: 1, number: 1 } },
      { watched_at: unknown, movie: { title: "Soul" } },
    ],
  };
  const texts = Object.entries(files).map(([name, items]) => [name, JSON.stringify(items)]);
  const { remarks } = await bring({
    "t.zip": zipOf({ ...Object.fromEntries(texts), ...historyFiles("trakt-history.json") }),
  });
  expect(await holdings()).toMatchObject({
    diary: ["Dune 2021-10-22 4.5"],
    listed: ["Derry Girls 2018 stopped", "Nope 2022", "The Powerpuff Girls 1998"],
  });
  const times = (await liveRecords(ann, "watched-episodes")).map(({ watchedAt }) => watchedAt);
  expect(times).toEqual([null, "2021-05-02T09:28:53.000Z", "2021-05-03T09:00:00.000Z"]);
  expect(remarks).toContainEqual({ reason: "undated", count: 1, examples: ["Soul"] });
});

test("what is unclear is asked, what is no export is refused, and a bad row is named", async () => {
  const ratings = {
    "r.csv": "Const,Your Rating,Date Rated,Title,Title Type\ntt2948372,7,1/3/2021,Soul,Film\ntt2948373,70,,Nope,Film\n",
  };
  expect(await preview(ratings)).toMatchObject({ reason: "date_order" });
  expect((await bring(ratings, "dateOrder=dmy")).remarks).toMatchObject([
    { reason: "unreadable", examples: ["r.csv:3"] },
  ]);
  expect((await holdings()).diary).toEqual(["Soul 2021-03-01 3.5"]);
  expect(await preview({ "copy.csv": LETTERBOXD["letterboxd/watchlist.csv"] })).toMatchObject({ reason: "file_name" });
  for (const content of ["", "a,b\n1,2\n", "[1]", Buffer.from([0xff, 0xd8, 0, 1])])
    expect(await preview({ file: content })).toMatchObject({ reason: "unknown_export" });
  expect(await ann.refusal("POST", "/imports", Buffer.alloc(33 * 2 ** 20))).toBe("413 too_large");
});

test("no damage to a history crashes its import", async () => {
  const files = SAMPLE_HISTORIES.flatMap(([, some]) => Object.entries(some));
  const debris = fc.constantFrom("", "\0", "\\u0000", "\\ud800", "null", "99999999999", "0000", ...'",\n{[-');
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...files),
      fc.nat(3000),
      fc.nat(4),
      debris,
      async ([name, bytes], place, cut, put) => {
        const at = place % bytes.length;
        const view = await preview({
          [name]: Buffer.concat([bytes.subarray(0, at), Buffer.from(put), bytes.subarray(at + cut)]),
        });
        expect(view.code ?? view.state).toMatch(/^(invalid|preview)$/);
        if (view.id) await undo(await ann.post(`/imports/${view.id}/add`));
      },
    ),
    { numRuns: Number(process.env.FUZZ_RUNS ?? 40) },
  );
});

describe("an export", () => {
  const NOTES = ['=HYPERLINK("x")', "-1 for the ending,\nbut “wow” 😀 <b>", "'=quoted"];
  async function exported(player) {
    const response = await fetch(`${world.url}/api/export`, { headers: { authorization: `Bearer ${player.token}` } });
    return Buffer.from(await response.arrayBuffer());
  }
  async function fullAccount() {
    const player = await world.premium();
    await importHistory(world, player, Object.assign({}, ...SAMPLE_HISTORIES.map(([, files]) => files)));
    const title = { ...film(await world.idOf("Nope"), "Nope"), year: 2022 };
    const put = (collection, ...records) =>
      player.put(`/${collection}`, { records: records.map((one) => ({ ...one, ...STAMP })) });
    await put("diary", ...NOTES.map((note, at) => ({ id: uuid(at), title, watchedOn: "2026-01-01", note })));
    await put("watchlists", { id: uuid(4), name: "Twice", position: 2 }, { id: uuid(5), name: "Twice", position: 1 });
    await put("watchlist-items", {
      id: `${uuid(5)}:${title.id}`,
      listId: uuid(5),
      title,
      position: -1.5,
      addedAt: STAMP.updatedAt,
      muted: true,
    });
    await put("tierlists", {
      id: uuid(6),
      name: "Best",
      kind: "movie",
      version: 3,
      tiers: { S: [title], A: [], B: [], C: [], D: [], F: [], unranked: [] },
    });
    await put("streak", { id: "2026-12-31", guesses: [title.id], result: "won" });
    return player;
  }

  test("gives a new account the same records, and its own account nothing more", async () => {
    const player = await fullAccount();
    const zip = { "mine.zip": await exported(player) };
    const heir = await world.premium("Heir");
    await importHistory(world, heir, zip);
    for (const collection of ["diary", "watchlists", "watchlist-items", "watched-episodes", "tierlists", "streak"]) {
      const contentOf = async (owner) =>
        new Set((await liveRecords(owner, collection)).map(({ updatedAt, editedAt, userId, ...content }) => content));
      expect(await contentOf(heir), collection).toEqual(await contentOf(player));
    }
    expect((await importHistory(world, player, zip)).counts).toMatchObject({
      diary: 0,
      episodes: 0,
      listed: 0,
      others: 0,
    });
    expect((await bring(zip)).remarks).toMatchObject([{ reason: "tierList" }]);
    expect(await liveRecords(ann, "tierlists")).toEqual([]);
  });

  test("is read on a server whose titles have other ids", async () => {
    const player = await fullAccount();
    const [zip, before] = [await exported(player), await holdingsOf(world, player)];
    await world.reset();
    await world.import("episodes", [{ show: "First", season: 1, number: 1 }]);
    await seedHistoryTitles(world);
    ann = await world.signIn("Ann");
    await bring({ "mine.zip": zip });
    expect(await holdings()).toEqual(before);
  });

  test("has the diary in Letterboxd's columns, with no note that a spreadsheet would run", async () => {
    const csv = unzipSync(await exported(await fullAccount()))["diary.csv"];
    const rows = Papa.parse(strFromU8(csv), { header: true, skipEmptyLines: true }).data;
    expect(rows).toContainEqual(
      expect.objectContaining({
        Name: "Barbie",
        Year: "2023",
        Rating: "4",
        Rewatch: "Yes",
        "Watched Date": "2023-12-31",
      }),
    );
    expect(rows.slice(-3).map(({ Review }) => Review[0])).toEqual(["'", "'", "'"]);
    expect((await bring({ "diary.csv": csv })).counts.diary).toBe(10);
    expect((await holdings()).diary).toContain(`Nope 2026-01-01 ${NOTES[0]}`);
  });
});
