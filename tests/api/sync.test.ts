import { expect, test } from "vitest";
import { addRecords, removeUnedited } from "@/server/members/sync/bulk";
import { followsOf, moveWatchedMarks, replaceTitleInLists } from "@/server/members/sync/service";
import { worldForEachTest } from "../support/each-test";
import { film, followRecord, seedShow } from "../support/fixtures";
import { diaryEntry, mark, tierList, times, watchlist } from "../support/records";

const world = await worldForEachTest();
const URL = "/watched-episodes";
const LATER = { updatedAt: "2027-01-03T00:00:00.000Z" };
const play = (id, result, changes) => ({ id, guesses: [1], result, updatedAt: "2027-01-02T00:00:00.000Z", ...changes });
const rowIdOf = async ({ user }) => (await world.query(`select id from users where public_id = '${user.id}'`))[0].id;

test("PUT upserts, and the later stamp wins", async () => {
  const ann = await world.signIn("Ann");
  await ann.put(URL, { records: [mark(1), mark(2)] });
  const { cursor } = await ann.get(URL);
  const answer = await ann.put(URL, {
    records: [mark(1, { updatedAt: "2027-01-01T00:00:00Z", deleted: true }), mark(2, { ...LATER, deleted: true })],
  });
  expect(answer.records.map(({ deleted }) => deleted).sort()).toEqual([false, true]);
  expect((await ann.get(`${URL}?since=${cursor}`)).records).toEqual([mark(2, { ...LATER, deleted: true })]);
});

test("an edit that names its base is stored only over that version", async () => {
  const ann = await world.signIn("Ann");
  const list = watchlist("Noir");
  await ann.put("/watchlists", { records: [list] });
  const rename = (basedOn) => ann.put("/watchlists", { records: [{ ...list, ...LATER, name: "Crime", basedOn }] });
  expect(await rename(null)).toEqual({ records: [list], stale: [list.id] });
  expect(await rename(list.updatedAt)).toEqual({ records: [{ ...list, ...LATER, name: "Crime" }] });
});

test("a client that knows neither `stopped` nor `watchedAt` leaves them as they are", async () => {
  const ann = await world.signIn("Ann");
  const watchedAt = "2020-05-05T20:00:00.000Z";
  await ann.put(URL, { records: [mark(1, { watchedAt })] });
  await ann.put("/watchlist-items", { records: [followRecord(1, { stopped: true })] });
  const marks = await ann.put(URL, { records: times(2, (id) => mark(id, { ...LATER, watchedAt: undefined })) });
  const items = await ann.put("/watchlist-items", { records: [followRecord(1, { ...LATER, muted: true })] });
  expect(marks.records.map((one) => one.watchedAt)).toEqual([watchedAt, null]);
  expect(items.records).toMatchObject([{ muted: true, stopped: true }]);
});

test("a stamp from 2099 counts as now, and resending it changes nothing", async () => {
  const ann = await world.signIn("Ann");
  const future = { records: [mark(1, { updatedAt: "2099-01-01T00:00:00.000Z" })] };
  expect((await ann.put(URL, future)).records[0].updatedAt).toBe("2027-01-05T12:00:00.000Z");
  world.at("2027-01-05T13:00:00Z");
  await ann.put(URL, { records: [mark(1, { updatedAt: "2027-01-05T12:30:00Z", deleted: true })] });
  expect((await ann.put(URL, future)).records[0].deleted).toBe(true);
});

const lostNote = { reason: "overwritten", lost: { collection: "diary", record: diaryEntry() } };

test.each([
  ["/diary", diaryEntry()],
  ["/watchlists", watchlist("Noir")],
  ["/tierlists", tierList()],
  ["/watchlist-items", followRecord(1)],
  [URL, mark(1)],
  ["/streak", play("2027-01-01", "playing")],
  ["/conflicts", { ...lostNote, id: diaryEntry().id, updatedAt: "2027-01-02T00:00:00.000Z" }],
])("one account can neither read nor overwrite another's %s", async (url, record) => {
  const [ann, bob] = [await world.premium("Ann"), await world.premium("Bob")];
  await ann.put(url, { records: [record] });
  expect((await bob.get(url)).records).toEqual([]);
  await bob.put(url, { records: [{ ...record, ...LATER, userId: ann.user.id, version: 9, deleted: true }] });
  expect((await ann.get(url)).records).toMatchObject([record]);
});

test.each([
  { rating: 0 },
  { rating: 4.25 },
  { note: "x".repeat(2001) },
  { note: "\0" },
  { watchedOn: "2027-02-30" },
  { watchedOn: "0026-01-01" },
])("the diary refuses a bad entry (%#)", async (bad) => {
  const ann = await world.signIn("Ann");
  expect(await ann.refusal("PUT", "/diary", { records: [diaryEntry(bad)] })).toBe("422 invalid");
});

test("a tier list's higher version wins, and lapsed Premium only reads", async () => {
  const ann = await world.premium("Ann");
  const list = tierList([], { version: 3 });
  await ann.put("/tierlists", { records: [list] });
  await ann.put("/tierlists", { records: [{ ...list, ...LATER, name: "Later", version: 2 }] });
  await world.admin.post("/admin/premium", { address: ann.user.email, until: "2020-01-01" });
  expect((await ann.get("/tierlists")).records).toEqual([list]);
  expect(await ann.refusal("PUT", "/tierlists", { records: [{ ...list, version: 9 }] })).toBe("403 premium_required");
});

test("a finished game is never replaced, and tomorrow's cannot be won", async () => {
  const ann = await world.signIn("Ann");
  const put = async (record) => (await ann.put("/streak", { records: [record] })).records[0].result;
  expect(await put(play("2027-01-05", "playing", LATER))).toBe("playing");
  expect(await put(play("2027-01-05", "won"))).toBe("won");
  expect(await put(play("2027-01-05", "lost", { updatedAt: "2027-01-05T00:00:00Z" }))).toBe("won");
  expect(await ann.refusal("PUT", "/streak", { records: [play("2027-01-06", "won")] })).toBe("422 invalid");
});

test("past a quota a batch is refused whole, what is stored can still be changed, and deleting makes room", async () => {
  const ann = await world.signIn("Ann");
  const lists = times(1000, (at) => watchlist(`List ${at}`));
  const renamed = { ...lists[0], ...LATER, name: "A longer name" };
  await ann.put("/watchlists", { records: lists });
  expect(await ann.refusal("PUT", "/watchlists", { records: [renamed, watchlist("One more")] })).toBe("413 too_large");
  expect((await ann.get("/watchlists")).records).toEqual(lists);
  await ann.put("/watchlists", { records: [renamed, { ...lists[1], ...LATER, deleted: true }] });
  await ann.put("/watchlists", { records: [watchlist("One more")] });
});

test("an account far over its quota keeps its notes and can delete them, and the purge frees their room", async () => {
  const ann = await world.signIn("Ann");
  const entry = diaryEntry({ note: "x".repeat(2000) });
  await ann.put("/diary", { records: [entry] });
  await world.query("update sync_usage set bytes = bytes + 190e6, bytes_with_deleted = bytes_with_deleted + 190e6");
  expect(await ann.refusal("PUT", "/diary", { records: [diaryEntry()] })).toBe("413 too_large");
  expect(await ann.refusal("PUT", "/diary", { records: [diaryEntry({ deleted: true })] })).toBe("413 too_large");
  await ann.put("/diary", { records: [{ ...entry, ...LATER, deleted: true }] });
  world.at("2027-02-06T12:00:00Z");
  await world.runJob("purge");
  expect(await world.query("select records, bytes::int, bytes_with_deleted::int as held from sync_usage")).toEqual([
    { records: 0, bytes: 190e6, held: 190e6 },
  ]);
});

test("follows of titles that do not exist never reach the schedule's work", async () => {
  const ann = await world.signIn("Ann");
  const show = await seedShow(world);
  const records = [followRecord(show.id, { stopped: true }), ...times(999, (at) => followRecord(1e6 + at))];
  await ann.put("/watchlist-items", { records });
  expect(await followsOf(world.ctx, await rowIdOf(ann))).toEqual([{ showId: show.id, stopped: true }]);
});

test("a bulk write overwrites nothing, and its undo spares what was edited since", async () => {
  const ann = await world.signIn("Ann");
  const userId = await rowIdOf(ann);
  await ann.put(URL, { records: [mark(1, { showId: 7 })] });
  const added = await addRecords(world.ctx, userId, "watched-episodes", times(3, mark));
  world.at("2027-01-06T00:00:00Z");
  await ann.put(URL, { records: [mark(2, { showId: 8, updatedAt: "2027-01-06T00:00:00Z" })] });
  await removeUnedited(world.ctx, userId, "watched-episodes", added);
  const { records } = await ann.get(URL);
  expect(records.map(({ showId, deleted }) => !deleted && showId)).toEqual([7, 8, false]);
});

test("linking a stray title moves its entries, tier places, list items and marks", async () => {
  const ann = await world.premium("Ann");
  const [stray, right] = [film(1, "Iron Tyde"), film(2, "Iron Tide")];
  const watchedAt = "2020-05-05T20:00:00.000Z";
  await ann.put("/diary", { records: [diaryEntry({ title: stray })] });
  await ann.put("/tierlists", { records: [tierList([stray, film(3, "Nightjar")])] });
  await ann.put("/watchlist-items", { records: [followRecord(1), followRecord(2, { stopped: true })] });
  await ann.put(URL, { records: [mark(10, { watchedAt }), mark(11)] });
  await replaceTitleInLists(world.ctx, 1, right);
  await moveWatchedMarks(world.ctx, 1, 2, new Map([[10, 20]]));
  const live = async (url) => (await ann.get(url)).records.filter(({ deleted }) => !deleted);
  expect(await live("/diary")).toMatchObject([{ title: right }]);
  expect(await live("/tierlists")).toMatchObject([{ tiers: { unranked: [right, { id: 3 }] } }]);
  expect(await live("/watchlist-items")).toMatchObject([{ id: "watch-later:2", stopped: true }]);
  expect((await live(URL)).sort((a, b) => a.id - b.id)).toMatchObject([
    { id: "11", showId: 2 },
    { id: "20", showId: 2, watchedAt },
  ]);
});
