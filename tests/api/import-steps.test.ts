import { expect, onTestFinished, test } from "vitest";
import { importOptions } from "@/shared/contracts/imports";
import { saveTitleByHand } from "@/server/feeds/hand-edits";
import { importFeed } from "@/server/feeds/service";
import { catchUpCatalogue } from "@/server/office/imports/service";
import { contentsOf } from "../support/contents";
import { worldForEachTest } from "../support/each-test";
import { picks, seedSlate, WEEKEND } from "../support/fixtures";

const world = await worldForEachTest();
const [SHOWS, EACH] = [10, 500];
const lines = (count, lineAt) => Array.from({ length: count }, (_, at) => lineAt(at)).join("\n");
// By date, as a schedule is, so that no show's rows lie together.
const EPISODES = `show,season,number\n${lines(SHOWS * EACH, (at) => `Show ${at % SHOWS},1,${Math.floor(at / SHOWS)}`)}`;
const post = (kind, content) => world.admin.request("POST", `/admin/import/${kind}`, content);
const showSizes = async () =>
  (await world.query("select count(*)::int from episodes group by show_id")).map(({ count }) => count);

/** Makes the store fail at the last show's episodes, with that class of error. Returns the way to mend it. */
async function breakStore(code) {
  await world.query(
    `create function fail() returns trigger language plpgsql as $$ begin raise exception 'broken' using errcode = '${code}'; end $$`,
  );
  await world.query(
    `create trigger fail before insert on episodes for each row when (new.show_id = ${SHOWS}) execute function fail()`,
  );
  const mend = async () => void (await world.query("drop function if exists fail cascade"));
  onTestFinished(mend);
  return mend;
}

test("picks are answered between an import's steps, and no show is seen half stored", async () => {
  const { tide } = await seedSlate(world);
  const ann = await world.signIn("Ann");
  let isOver = false;
  const importing = world.import("episodes", EPISODES).finally(() => (isOver = true));
  const showsSeen = new Set();
  while (!isOver) {
    await ann.put(`/predictions/${WEEKEND}`, picks(tide));
    const sizes = await showSizes();
    expect(sizes.filter((size) => size !== EACH)).toEqual([]);
    showsSeen.add(sizes.length);
  }
  expect(await importing).toMatchObject({ created: SHOWS * EACH });
  expect([...showsSeen].filter((count) => count > 0 && count < SHOWS)).not.toEqual([]);
});

test.each([
  ["episodes", `${EPISODES}\nLast Show,many,1`],
  ["titles", `id,name\n${lines(3500, (at) => `${at},Film ${at}`)}\nx,One\nx,Other`],
  ["credits", `title,person,role\n${lines(2500, (at) => `Film ${at},Person ${at},Lead`)}\nLast,,Lead`],
  ["ratings", `title,audience,criticB\n${lines(2500, (at) => `Film ${at},7,`)}\nLast,7,90`],
  ["theaters", `id,name,lat,lng\n${lines(3500, (at) => `${at},Screen,1,1`)}\nx,One,1,1\nx,Other,2,2`],
])("%s that are refused near their end leave nothing in any table", async (kind, content) => {
  const before = await contentsOf(world);
  expect((await post(kind, content)).status).toBe(422);
  expect(await contentsOf(world)).toEqual(before);
});

test.each([
  ["by the job", () => catchUpCatalogue(world.ctx)],
  ["before a hand edit", () => saveTitleByHand(world.ctx, { kind: "movie" }, { name: "By Hand" })],
  ["before the next import", () => world.import("titles", "name\nNext")],
])("an import that stops while storing is finished %s", async (_when, carryOn) => {
  const mend = await breakStore("P0001");
  expect((await post("episodes", EPISODES)).status).toBeGreaterThanOrEqual(500);
  expect((await showSizes()).length).toBeLessThan(SHOWS);
  await mend();
  await carryOn();
  expect(await showSizes()).toEqual(Array(SHOWS).fill(EACH));
  expect(await world.query("select from import_steps")).toEqual([]);
});

test("the steps of an import that stopped while it was being checked are forgotten", async () => {
  const before = await contentsOf(world);
  await world.query("insert into import_steps values (1, false, 'never read')");
  await catchUpCatalogue(world.ctx);
  expect(await contentsOf(world)).toEqual(before);
});

test("a step that can never be stored is reported, and blocks no later import", async () => {
  await breakStore("22003");
  expect((await post("episodes", EPISODES)).body.error.message).toMatch(/Only part of the import was stored/);
  expect(await world.import("titles", "name\nNext")).toMatchObject({ created: 1 });
});

test("rows far apart in a large file still meet", async () => {
  const content = `name,year\nTwin,2001\n${lines(2500, (at) => `Film ${at},2000`)}\nTwin,2001\nTwin,2002`;
  expect(await world.import("titles", content)).toMatchObject({
    created: 2502,
    skipped: ["line 2503: repeats line 2"],
  });
  expect(await world.import("titles", content)).toMatchObject({ created: 0, changed: 0, unchanged: 2502 });
});

test.each([
  ["episodes", `show,season,number\n${lines(20_001, (at) => `Soap,1,${at}`)}`, /20,000 rows for one show/],
  ["charts", `weekend,name,gross\n${lines(2001, (at) => `2026-12-18,Film ${at},5`)}`, /2,000 rows for one chart/],
])("%s too many to store in one step are refused", async (kind, content, cause) => {
  expect((await post(kind, content)).body.error).toMatchObject({
    code: "too_large",
    message: expect.stringMatching(cause),
  });
});

test("progress counts the rows of all files, and never goes back within a stage", async () => {
  const seen = [];
  const importing = {
    get progress() {
      return seen.at(-1);
    },
    set progress(progress) {
      seen.push(progress);
    },
  };
  const files = [0, 1, 2].map((file) => ({
    name: `${file}.csv`,
    bytes: Buffer.from(`name\n${lines(800, (at) => `Film ${file}x${at}`)}`),
  }));
  await importFeed({ ...world.ctx, importing }, "titles", files, importOptions.parse({}));
  expect(seen.slice(-2)).toEqual([{ stage: "storing", done: 2400, total: 2400 }, null]);
  for (const stage of ["reading", "checking", "storing"]) {
    const steps = seen.filter((one) => one?.stage === stage && one.done);
    expect(new Set(steps.map(({ total }) => total))).toEqual(new Set([2400]));
    expect(steps).toEqual(steps.toSorted((a, b) => a.done - b.done));
  }
});

test.each([
  ["titles", (ids) => `id,name\n${ids.map((id) => `${id},Home`).join("\n")}`],
  ["ratings", (ids) => `titleId,title,audience\n${ids.map((id) => `${id},Home,7`).join("\n")}`],
])("of namesakes with keys in %s, only one takes a stored title that has none", async (kind, fileOf) => {
  await world.import("titles", "name\nHome");
  await world.import(kind, fileOf(Array.from({ length: 1200 }, (_, at) => `k${at}`)));
  expect(await world.query("select count(*)::int as titles, count(feed_key)::int as keys from titles")).toEqual([
    { titles: 1200, keys: 1200 },
  ]);
});
