import { afterEach, expect, test, vi } from "vitest";
import { noteRestore } from "@/server/members/sync/service";
import { placeItem } from "@/shared/rules/tiers";
import { worldForEachTest } from "../support/each-test";
import { film } from "../support/fixtures";
import { phonesOf, startPhone } from "../support/phone";
import { diaryEntry, mark, tierList, times, watchlist } from "../support/records";

const world = await worldForEachTest({ env: { RATE_LIMIT_PER_MINUTE: "0" } });
const [TIDE, MOONS, NIGHTJAR] = [film(1, "Iron Tide"), film(2, "Paper Moons"), film(3, "Nightjar")];

afterEach(() => vi.useRealTimers());

/** Sets the server's clock and the phones'. */
function at(instant) {
  world.at(instant);
  vi.setSystemTime(instant);
}

/** Two phones of one Premium account, which both hold the given records. */
async function twoPhones(held = {}) {
  at("2027-01-05T12:00:00Z");
  const ann = await world.premium("Ann");
  for (const [collection, records] of Object.entries(held)) await ann.put(`/${collection}`, { records });
  return [...(await phonesOf(world, "Ann", 2)), ann];
}

const notes = (phone) =>
  phone
    .all("diary")
    .map(({ note }) => note)
    .sort();
const setAside = (phone) => phone.all("conflicts").map(({ reason, lost }) => [reason, lost.record.note]);

async function keepCopies(phone) {
  phone.app.keepCopies(phone.all("conflicts"));
  await phone.sync();
}

test("a reorder made offline neither renames nor revives a list", async () => {
  const [noir, old] = [watchlist("Noir", 1), watchlist("Old", 2)];
  const [a, b] = await twoPhones({ watchlists: [noir, old] });
  b.line = "offline";
  await a.change("watchlists", noir.id, { name: "Crime" });
  await a.change("watchlists", old.id, { deleted: true });
  at("2027-01-05T13:00:00Z");
  await b.change("watchlists", noir.id, { position: 3 });
  await b.change("watchlists", old.id, { position: 0 });
  await b.reconnect();
  await a.sync();
  for (const phone of [a, b])
    expect([phone.all("watchlists"), setAside(phone)]).toMatchObject([[{ name: "Crime", position: 3 }], []]);
});

test("an open form changes only what was touched, and says so where that meets another's edit", async () => {
  const entry = diaryEntry();
  const [a, b] = await twoPhones({ diary: [entry] });
  const [opened] = a.all("diary");
  async function saveForm(changes) {
    await a.sync();
    a.app.changeRecord("diary", opened, changes);
    await a.sync();
  }
  await b.change("diary", entry.id, { note: "From B" });
  at("2027-01-05T13:00:00Z");
  await saveForm({ rating: 2 });
  expect([a.all("diary"), setAside(a)]).toMatchObject([[{ note: "From B", rating: 2 }], []]);

  await saveForm({ note: "From A" });
  expect([notes(a), setAside(a)]).toEqual([["From A"], [["overwritten", "From B"]]]);
  a.app.discardConflicts(a.all("conflicts"));

  await b.sync();
  await b.change("diary", entry.id, { deleted: true });
  at("2027-01-05T14:00:00Z");
  await saveForm({ rating: 1 });
  expect([notes(a), setAside(a)]).toEqual([[], [["deleted", "Good"]]]);
});

test.each([
  ["unsent", "2027-01-05T12:30:00Z", "From A", "From B"],
  ["synced", "2027-01-05T13:30:00Z", "From B", "From A"],
])("a note that loses, though %s, is offered on every device and kept once", async (_, editedOnB, winner, loser) => {
  const entry = diaryEntry();
  const [a, b] = await twoPhones({ diary: [entry] });
  b.line = "offline";
  at(editedOnB);
  await b.change("diary", entry.id, { note: "From B" });
  at("2027-01-05T13:00:00Z");
  await a.change("diary", entry.id, { note: "From A" });
  // A later change to another field does not decide the note.
  at("2027-01-05T14:00:00Z");
  await a.change("diary", entry.id, { rating: 1 });
  await b.reconnect();
  await a.sync();
  for (const phone of [a, b]) expect([notes(phone), setAside(phone)]).toEqual([[winner], [["overwritten", loser]]]);
  for (const phone of [a, b]) await keepCopies(phone);
  expect([notes(b), setAside(b)]).toEqual([["From A", "From B"], []]);
});

test("three drags offline beat two added films, which are offered as a copy", async () => {
  const list = tierList([TIDE]);
  const [a, b] = await twoPhones({ tierlists: [list] });
  b.line = "offline";
  for (const tier of ["C", "B", "S"])
    await b.change("tierlists", list.id, { tiers: placeItem(list.tiers, TIDE, tier) });
  at("2027-01-05T13:00:00Z");
  for (const title of [MOONS, NIGHTJAR]) {
    a.app.addToTierList(a.all("tierlists")[0], title);
    await a.sync();
  }
  await b.reconnect();
  await a.sync();
  await keepCopies(a);
  expect(a.all("tierlists")).toMatchObject([
    { name: "Best", tiers: { S: [TIDE], unranked: [] } },
    { name: "Best (copy)", tiers: { unranked: [TIDE, MOONS, NIGHTJAR] } },
  ]);
});

test.each(["adding", "deleting"])(
  "a title added to a deleted list is offered back, with the %s phone offline",
  async (who) => {
    const noir = watchlist("Noir");
    const [deleting, adding] = await twoPhones({ watchlists: [noir] });
    deleting.app.addToList(noir.id, TIDE);
    for (const phone of [deleting, adding]) await phone.sync();
    const away = { adding, deleting }[who];
    away.line = "offline";
    adding.app.addToList(noir.id, MOONS);
    deleting.app.deleteList(deleting.all("watchlists")[0]);
    for (const phone of [deleting, adding]) await phone.sync();
    await away.reconnect();
    expect(away.all("conflicts")).toMatchObject([{ lost: { listName: "Noir", record: { title: MOONS } } }]);
    expect(away.all("watchlist-items")).toEqual([]);
    await keepCopies(away);
    const [copy] = away.all("watchlists");
    expect([copy.name, away.all("watchlist-items")]).toMatchObject(["Noir", [{ listId: copy.id, title: MOONS }]]);
  },
);

test("a guess made before the pull arrives does not undo a win", async () => {
  const [a, b, ann] = await twoPhones();
  await a.add("streak", { id: "2027-01-05", guesses: [1], result: "won", deleted: false });
  at("2027-01-05T13:00:00Z");
  await b.add("streak", { id: "2027-01-05", guesses: [2], result: "playing", deleted: false });
  for (const plays of [b.all("streak"), (await ann.get("/streak")).records])
    expect(plays).toMatchObject([{ guesses: [1], result: "won" }]);
});

test("following or ticking again on a phone that has not pulled keeps the mute and the date", async () => {
  const [a, b] = await twoPhones();
  const watchedAt = "2020-05-05T20:00:00.000Z";
  a.app.addToList("watch-later", TIDE);
  await a.add("watched-episodes", mark(1, { watchedAt }));
  await a.change("watchlist-items", "watch-later:1", { muted: true });
  at("2027-01-05T13:00:00Z");
  b.app.addToList("watch-later", TIDE);
  await b.add("watched-episodes", mark(1, { watchedAt: "2027-01-05T13:00:00.000Z" }));
  expect([b.all("watchlist-items"), b.all("watched-episodes")]).toMatchObject([[{ muted: true }], [{ watchedAt }]]);
});

test("a refused record is set aside with its reason, blocks no other, and can be mended", async () => {
  const [a, , ann] = await twoPhones();
  const bad = watchlist("\u202a");
  const stored = async () => (await ann.get("/watchlists")).records.map(({ name }) => name);
  await a.add("watchlists", watchlist("One"), bad, watchlist("Two"));
  await a.restart();
  expect(await stored()).toEqual(["One", "Two"]);
  expect(a.state()).toMatchObject({ failed: false, unsent: 1, refused: [{ code: "invalid", record: { id: bad.id } }] });
  await a.change("watchlists", bad.id, { name: "Three" });
  expect([await stored(), a.state().refused]).toEqual([["One", "Two", "Three"], []]);
});

test("a tier edit after Premium lapsed can be discarded, or sent once Premium is back", async () => {
  const lists = times(2, () => tierList());
  const [a, , ann] = await twoPhones({ tierlists: lists });
  await world.admin.post("/admin/premium", { address: ann.user.email, until: "2020-01-01" });
  for (const { id } of lists) await a.change("tierlists", id, { name: "Renamed" });
  expect(a.state().refused.map(({ code }) => code)).toEqual(["premium_required", "premium_required"]);
  a.app.discardRefused("tierlists", a.state().refused.slice(0, 1));
  await world.admin.post("/admin/premium", { address: ann.user.email, until: "2100-01-01" });
  a.app.retryRefused("tierlists");
  await a.sync();
  for (const held of [a.all("tierlists"), (await ann.get("/tierlists")).records])
    expect(held.map(({ name }) => name).sort()).toEqual(["Best", "Renamed"]);
});

/** Copies the synced tables, and returns the way to put the copies back. */
async function snapshot() {
  const tables = ["sync_records", "sync_counters", "sync_usage", "clamped_edits"];
  const copies = [];
  for (const table of tables)
    copies.push((await world.query(`select json_agg(t)::text as rows from ${table} t`))[0].rows);
  return async () => {
    for (const [index, table] of tables.entries()) {
      await world.query(`delete from ${table}`);
      await world.query(
        `insert into ${table} select * from json_populate_recordset(null::${table}, $$${copies[index] ?? "[]"}$$)`,
      );
    }
  };
}

test.each([
  ["`restore`", () => noteRestore(world.ctx)],
  ["a copy of the database", () => undefined],
])("after going back through %s, phones send what the server lacks and delete nothing", async (_, afterwards) => {
  const [edited, deleted] = [diaryEntry({ note: "Old" }), diaryEntry({ note: "Deleted" })];
  const [a, behind] = await twoPhones({ diary: [edited, deleted] });
  const goBack = await snapshot();
  await a.change("diary", edited.id, { note: "Edited" });
  await a.change("diary", deleted.id, { deleted: true });
  await a.add("diary", diaryEntry({ note: "New" }));
  a.line = "offline";
  await a.change("diary", edited.id, { rating: 1 });
  at("2027-01-06T12:00:00Z");
  await goBack();
  await afterwards();
  await behind.sync();
  await a.reconnect();
  await behind.sync();
  const [fresh] = await phonesOf(world, "Ann", 1);
  for (const phone of [a, behind, fresh]) {
    expect([notes(phone), setAside(phone), phone.state().unsent]).toEqual([["Edited", "New"], [], 0]);
    expect(phone.state().diary.get(edited.id).rating).toBe(1);
  }
});

test("a note rewritten after a restore does not silently replace the one that the backup lacked", async () => {
  const entry = diaryEntry();
  const [a] = await twoPhones({ diary: [entry] });
  const goBack = await snapshot();
  await a.change("diary", entry.id, { note: "Before", rating: 1 });
  await goBack();
  await noteRestore(world.ctx);
  at("2027-01-06T12:00:00Z");
  const [fresh] = await phonesOf(world, "Ann", 1);
  // The server's sequence passes the first phone's cursor again.
  await fresh.add("watched-episodes", ...times(20, mark));
  await fresh.change("diary", entry.id, { note: "After" });
  await a.sync();
  expect([a.all("diary"), setAside(a)]).toMatchObject([[{ note: "After", rating: 1 }], [["overwritten", "Before"]]]);
});

test("after 31 days away, deleted records stay deleted, and unsent edits survive or are offered as copies", async () => {
  const entries = times(3, () => diaryEntry());
  const [home, away] = await twoPhones({ diary: entries });
  away.line = "offline";
  for (const { id } of entries.slice(0, 2)) await home.change("diary", id, { deleted: true });
  at("2027-02-06T12:00:00Z");
  await world.runJob("purge");
  await away.change("diary", entries[1].id, { note: "Of a deleted one" });
  await away.change("diary", entries[2].id, { note: "Edited" });
  await away.add("diary", diaryEntry({ note: "New" }));
  await away.restart();
  await away.reconnect();
  expect([notes(away), setAside(away)]).toEqual([["Edited", "New"], [["deleted", "Of a deleted one"]]]);
  await keepCopies(away);
  await home.sync();
  expect(notes(home)).toEqual(["Edited", "New", "Of a deleted one"]);
});

test("an edit that lands between another phone's pull and its push is kept", async () => {
  const entry = diaryEntry();
  const [a, b] = await twoPhones({ diary: [entry] });
  a.beforeRequest = async ({ data }) => data && (await b.change("diary", entry.id, { note: "From B" }));
  await a.change("diary", entry.id, { rating: 1 });
  await b.sync();
  expect(b.all("diary")).toMatchObject([{ note: "From B", rating: 1 }]);
});

test("after a lost reply, changing a note back is sent, and is no conflict", async () => {
  const entry = diaryEntry();
  const [a, b] = await twoPhones({ diary: [entry] });
  a.line = "losing replies";
  a.beforeRequest = () => a.requests.at(-1).data && Promise.reject(new Error("The line is down."));
  await a.change("diary", entry.id, { note: "Bad" });
  await a.change("diary", entry.id, { note: "Good" });
  await b.sync();
  expect(notes(b)).toEqual(["Bad"]);
  a.beforeRequest = undefined;
  await a.reconnect();
  await b.sync();
  expect([notes(b), setAside(b)]).toEqual([["Good"], []]);
});

test("a slow clock loses nothing, and one edit sends one record", async () => {
  const [right, slow] = await twoPhones();
  await right.add("watched-episodes", ...times(2500, mark));
  await slow.sync();
  vi.setSystemTime("2025-01-01");
  await slow.change("watched-episodes", "7", { deleted: true });
  await right.sync();
  expect(slow.requests.flatMap(({ data }) => data?.records ?? [])).toMatchObject([{ id: "7" }]);
  expect(right.all("watched-episodes")).toHaveLength(2499);
});

test("edits made at once all reach the phone's storage, and so does one whose first write failed", async () => {
  const phone = await startPhone(world, { line: "offline" });
  await phone.signIn("Ann");
  vi.spyOn(phone.disk, "set").mockImplementationOnce(() => {
    throw new Error("The disk is full.");
  });
  await phone.add("watched-episodes", mark(1000));
  expect(phone.state().failed).toBe(true);
  times(200, (at) => phone.app.editRecords("watched-episodes", [mark((at % 100) + 1, { showId: at })]));
  await phone.sync();
  await phone.restart();
  const held = phone.all("watched-episodes").map(({ showId }) => showId);
  expect(held.sort((a, b) => a - b)).toEqual([1, ...times(100, (at) => 100 + at)]);
});

test("a language and services chosen offline reach the account, beside another phone's", async () => {
  const [a, , ann] = await twoPhones();
  a.line = "offline";
  a.app.chooseLanguage("de");
  a.app.editProfile({ services: { Streamly: true } });
  a.app.editProfile({ services: { Nimbus: true } });
  await a.restart();
  await ann.patch("/me", { services: ["Orbit"] });
  expect(a.app.appLanguage()).toBe("de");
  a.line = "online";
  await a.app.rereadProfile();
  expect(await ann.get("/me")).toMatchObject({ language: "de", services: ["Orbit", "Streamly", "Nimbus"] });
});

test("a guest's choices join the account without overwriting, and none of an account's outlives it", async () => {
  const ann = await world.signIn("Ann");
  await ann.patch("/me", { language: "ja", region: "JP", services: ["Orbit"] });
  const phone = await startPhone(world);
  const { app } = phone;
  app.chooseLanguage("fr");
  app.useGuestPreferences.setState({ region: "FR", services: ["Nimbus"] });
  app.setDraft(ann.user.id, "2027-01-08", { pickNo1: null, amounts: { 1: "40m" } });
  app.setDraft("guest", "2027-01-08", { pickNo1: 2, amounts: { 1: "9m", 2: "8m" } });
  await phone.signIn("Ann");
  await app.rereadProfile();
  expect(await ann.get("/me")).toMatchObject({ language: "ja", region: "JP", services: ["Orbit", "Nimbus"] });
  expect(app.useDrafts.getState().drafts).toEqual({
    [ann.user.id]: { "2027-01-08": { pickNo1: 2, amounts: { 1: "40m", 2: "8m" } } },
  });
  expect(app.appLanguage()).toBe("ja");

  app.useTrendingRegion.setState({ region: "KR" });
  await phone.add("diary", diaryEntry());
  await app.deleteAccount();
  expect([app.appLanguage(), app.useTrendingRegion.getState().region]).toEqual(["en", null]);
  expect(JSON.stringify([...phone.disk, ...phone.keychain])).not.toMatch(new RegExp(`${ann.user.id}|Nimbus|Good|ann@`));
});
