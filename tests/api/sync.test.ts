import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { Replica } from "@/lib/sync/replica";
import { shardedStorage } from "@/lib/sync/sharded-storage";
import { Shelf } from "@/lib/sync/shelf";
import { emptyTiers } from "@/shared/rules/tiers";
import { worldForEachTest } from "../support/each-test";

const world = await worldForEachTest();
const URL = "/watched-episodes";
const [HOUR, DAY] = [3_600_000, 86_400_000];
const mark = (id, updatedAt, changes) => ({ id: String(id), showId: 1, updatedAt, deleted: false, ...changes });

async function pass(ms) {
  world.at(new Date(+world.ctx.now() + ms).toISOString());
  if (ms > DAY) await world.runJob("purge");
}

/** The app's own replica, on storage that outlives a restart and a network that can lose a reply. */
async function deviceOf(player, skewMs = 0, url = URL) {
  const disk = new Map();
  const storage = shardedStorage({
    multiGet: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => disk.set(key, value)),
  });
  const device = {
    disk,
    pushes: [],
    losesReply: false,
    async restart() {
      const remote = {
        pull: (since) => player.get(`${url}?since=${since}`),
        async push(records) {
          device.pushes.push(records);
          const answer = await player.put(url, { records });
          if (device.losesReply) throw new Error("lost");
          return answer;
        },
      };
      device.replica = new Replica(
        await Shelf.open(storage, "test", () => undefined),
        remote,
        () => new Date(+world.ctx.now() + skewMs),
        randomUUID,
      );
    },
    edit: (id, changes) => device.replica.edit([{ id: String(id), showId: 1, deleted: false, ...changes }]),
    async sync(losesReply = false) {
      device.losesReply = losesReply;
      await device.replica.sync().catch((error) => expect(error.message).toBe("lost"));
    },
    view: () => Object.fromEntries(device.replica.records().map(({ id, showId }) => [id, showId])),
  };
  await device.restart();
  return device;
}

test("PUT upserts, the later stamp wins, and accounts are apart", async () => {
  const [ann, bob] = [await world.signIn("Ann"), await world.signIn("Bob")];
  await ann.put(URL, { records: [mark(1, "2027-01-02T00:00:00Z"), mark(2, "2027-01-02T00:00:00Z")] });
  const { cursor } = await ann.get(URL);
  await bob.put(URL, { records: [mark(1, "2027-01-04T00:00:00Z", { deleted: true, userId: ann.user.id })] });
  const answer = await ann.put(URL, {
    records: [mark(1, "2027-01-01T00:00:00Z", { deleted: true }), mark(2, "2027-01-03T00:00:00Z", { deleted: true })],
  });
  expect(answer.records.map(({ deleted }) => deleted).sort()).toEqual([false, true]);
  expect((await ann.get(`${URL}?since=${cursor}`)).records).toMatchObject([{ id: "2", deleted: true }]);
  expect((await bob.get(URL)).records).toHaveLength(1);
});

test("a stamp from 2099 counts as now, and resending it changes nothing", async () => {
  const ann = await world.signIn("Ann");
  const future = { records: [mark(1, "2099-01-01T00:00:00.000Z")] };
  expect((await ann.put(URL, future)).records[0].updatedAt).toBe("2027-01-05T12:00:00.000Z");
  await pass(HOUR);
  await ann.put(URL, { records: [mark(1, "2027-01-05T12:30:00Z", { deleted: true })] });
  expect((await ann.put(URL, future)).records[0].deleted).toBe(true);
});

test("two tabs on one storage keep each other's unsent edits and pulled records", async () => {
  const ann = await world.signIn("Ann");
  const device = await deviceOf(ann);
  const firstTab = device.replica;
  await device.restart();
  const marks = (from) => Array.from({ length: 100 }, (_, at) => mark(from + at, "2027-01-02T00:00:00Z"));
  await ann.put(URL, { records: marks(100) });
  await device.sync();
  await device.replica.edit(marks(200));
  await firstTab.edit(marks(300));
  await device.restart();
  expect([device.replica.records().length, device.replica.unsent().length]).toEqual([300, 200]);
});

test("edits made at once all reach the device's storage, and so does one whose first write failed", async () => {
  const device = await deviceOf(await world.signIn("Ann"));
  vi.spyOn(device.disk, "set").mockImplementationOnce(() => {
    throw new Error("The disk is full.");
  });
  await expect(device.replica.edit([mark(1000)])).rejects.toThrow("full");
  await Promise.all(Array.from({ length: 200 }, (_, at) => device.replica.edit([mark(at % 100, "", { showId: at })])));
  await device.restart();
  expect(
    device.replica
      .unsent()
      .map(({ showId }) => showId)
      .sort((a, b) => a - b),
  ).toEqual([1, ...Array.from({ length: 100 }, (_, at) => 100 + at)]);
});

test("a slow clock loses nothing, and one edit sends one record", async () => {
  const ann = await world.signIn("Ann");
  const [right, slow] = [await deviceOf(ann), await deviceOf(ann, -400 * DAY)];
  await right.replica.edit(Array.from({ length: 2500 }, (_, at) => mark(at + 1)));
  await right.sync();
  await slow.sync();
  await slow.edit(7, { deleted: true });
  await slow.sync();
  await right.sync();
  expect([slow.pushes, right.replica.records().length]).toMatchObject([[[{ id: "7" }]], 2499]);
});

test("after 31 days away, deleted records stay deleted, and unsent edits survive or are offered as copies", async () => {
  const ann = await world.signIn("Ann");
  const [home, away] = [await deviceOf(ann), await deviceOf(ann)];
  for (const id of [1, 2, 3]) await away.edit(id);
  await away.sync();
  await home.sync();
  await pass(HOUR);
  for (const id of [1, 2]) await home.edit(id, { deleted: true });
  await home.sync();
  await pass(31 * DAY);
  for (const id of [2, 3, 4]) await away.edit(id, { showId: 9 });
  await away.restart();
  await away.sync();
  expect([away.view(), away.replica.orphans()]).toMatchObject([{ 3: 9, 4: 9 }, [{ id: "2" }]]);
  expect(Object.keys(away.view())).toEqual(["3", "4"]);
  await away.replica.edit(away.replica.orphans());
  await away.sync();
  await home.sync();
  expect(home.view()).toEqual({ 2: 9, 3: 9, 4: 9 });
});

const title = { id: 1, kind: "movie", name: "Iron Tide", posterPath: null, year: 2027 };
const stamped = { id: randomUUID(), updatedAt: "2027-01-02T00:00:00.000Z", deleted: false };
const tierList = { ...stamped, name: "Best", kind: "movie", tiers: emptyTiers(), version: 1 };
const entry = { ...stamped, title, watchedOn: "2027-01-01", rating: 4.5, note: "Good", rewatch: false };

test.each([
  ["/diary", entry],
  ["/watchlists", { ...stamped, name: "Noir", position: 1 }],
  ["/tierlists", tierList],
  ["/watchlist-items", { ...stamped, id: "watch-later:1", listId: "watch-later", title, addedAt: stamped.updatedAt }],
  ["/streak", { ...stamped, id: "2027-01-01", guesses: [1], result: "won" }],
])("one account can neither read nor overwrite another's %s", async (url, record) => {
  const [ann, bob] = [await world.premium("Ann"), await world.premium("Bob")];
  await ann.put(url, { records: [record] });
  expect((await bob.get(url)).records).toEqual([]);
  await bob.put(url, {
    records: [{ ...record, userId: ann.user.id, updatedAt: "2027-01-03T00:00:00.000Z", version: 9, deleted: true }],
  });
  expect((await ann.get(url)).records).toMatchObject([record]);
});

test.each([{ rating: 0 }, { rating: 4.25 }, { note: "x".repeat(2001) }, { note: "\0" }, { watchedOn: "2027-02-30" }])(
  "the diary refuses a bad entry (%#)",
  async (bad) =>
    expect(await (await world.signIn("Ann")).refusal("PUT", "/diary", { records: [{ ...entry, ...bad }] })).toBe(
      "422 invalid",
    ),
);

test("a tier list's higher version wins, the loser keeps a copy, and lapsed Premium only reads", async () => {
  const ann = await world.premium("Ann");
  const [busy, late] = [await deviceOf(ann, 0, "/tierlists"), await deviceOf(ann, 0, "/tierlists")];
  await busy.replica.edit([{ ...tierList, name: "Twice edited", version: 3 }]);
  await busy.sync(true);
  await busy.sync();
  await pass(HOUR);
  await late.replica.edit([{ ...tierList, name: "Once edited", version: 2 }]);
  await late.sync();
  expect([late.replica.records(), late.replica.orphans(), busy.replica.orphans()]).toMatchObject([
    [{ name: "Twice edited" }],
    [{ name: "Once edited" }],
    [],
  ]);
  await late.replica.edit(late.replica.orphans());
  await late.sync();

  await world.admin.post("/admin/premium", { address: ann.user.email, until: "2020-01-01" });
  expect((await ann.get("/tierlists")).records).toHaveLength(2);
  expect(await ann.refusal("PUT", "/tierlists", { records: [{ ...tierList, version: 9, deleted: true }] })).toBe(
    "403 premium_required",
  );
});

test("10,000 entries with the longest notes reach a new device within Android's 2 MB to a row", async () => {
  const ann = await world.signIn("Ann");
  const [old, fresh] = [await deviceOf(ann, 0, "/diary"), await deviceOf(ann, 0, "/diary")];
  await old.replica.edit(
    Array.from({ length: 10_000 }, () => ({ ...entry, id: randomUUID(), note: "語".repeat(2000) })),
  );
  await old.sync();
  await fresh.sync();
  expect(fresh.replica.records()).toHaveLength(10_000);
  expect(Math.max(...[...fresh.disk.values()].map((row) => Buffer.byteLength(row)))).toBeLessThan(2e6);
});

const device = fc.nat(2);
const step = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant("edit"),
      device,
      id: fc.integer({ min: 1, max: 3 }),
      deleted: fc.boolean(),
    }),
  },
  { weight: 5, arbitrary: fc.record({ type: fc.constant("sync"), device, losesReply: fc.boolean() }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant("restart"), device }) },
  { weight: 1, arbitrary: fc.constant({ type: "month" }) },
);
const skew = fc.constantFrom(0, -3 * HOUR, 3 * HOUR, -400 * DAY, 72 * 365 * DAY);

test("three devices with skewed clocks, lost replies and months away agree, lose no winning edit and revive nothing", async () => {
  let run = 0;
  const property = fc.asyncProperty(
    fc.tuple(skew, skew, skew),
    fc.array(step, { minLength: 15, maxLength: 30 }),
    async (skews, steps) => {
      const player = await world.signIn(`Run${(run += 1)}`);
      const devices = await Promise.all(skews.map((skewMs) => deviceOf(player, skewMs)));
      // The oracle follows the rules from outside. Each edit carries a serial number in showId, by which it is known.
      const winners = new Map();
      const waiting = devices.map(() => new Map());
      let serial = 0;

      async function sync(at, losesReply) {
        await devices[at].sync(losesReply);
        const now = +world.ctx.now();
        const sent = new Set(
          devices[at].pushes
            .splice(0)
            .flat()
            .map(({ showId }) => showId),
        );
        const offered = new Set(devices[at].replica.orphans().map(({ showId }) => showId));
        for (const edit of waiting[at].values()) {
          const winner = winners.get(edit.id);
          const wasPurged = winner?.purged;
          const wins = !winner || wasPurged || Date.parse(edit.updatedAt) > winner.stamp;
          // An edit that would win must be sent, unless its record was deleted long ago: then it is offered, or was a deletion too.
          if (wins && !sent.has(edit.showId))
            expect(
              edit.everPurged && (edit.deleted || offered.has(edit.showId)),
              "a winning edit was dropped",
            ).toBeTruthy();
          if (sent.has(edit.showId) && wasPurged)
            expect(edit.editsLiveCopy && !edit.deleted, "a deleted record came back").toBeFalsy();
          if (wins && sent.has(edit.showId))
            winners.set(edit.id, { ...edit, stamp: Math.min(Date.parse(edit.updatedAt), now), storedAt: now });
        }
        waiting[at].clear();
      }

      for (const { type, device: at, id, deleted, losesReply } of steps) {
        // Tokens lapse after 90 idle days, which is not what this test is about.
        if (type === "month") await player.get("/me");
        await pass(type === "month" ? 31 * DAY : HOUR);
        if (type === "month") for (const winner of winners.values()) winner.purged = winner.deleted;
        if (type === "restart") await devices[at].restart();
        if (type === "sync") await sync(at, losesReply);
        if (type === "edit") {
          const earlier = waiting[at].get(String(id));
          const editsLiveCopy = earlier ? earlier.editsLiveCopy : id in devices[at].view();
          await devices[at].edit(id, { showId: (serial += 1), deleted });
          waiting[at].set(String(id), {
            ...devices[at].replica.unsent().find((one) => one.id === String(id)),
            editsLiveCopy,
          });
        }
        for (const edit of waiting.flatMap((edits) => [...edits.values()]))
          edit.everPurged ||= winners.get(edit.id)?.purged;
      }
      for (const at of [0, 1, 2, 0, 1]) await pass(HOUR).then(() => sync(at));

      const expected = Object.fromEntries(
        [...winners.values()].filter(({ deleted }) => !deleted).map(({ id, showId }) => [id, showId]),
      );
      for (const one of devices) expect([one.view(), one.replica.unsent()]).toEqual([expected, []]);
    },
  );
  await fc.assert(
    property.beforeEach(() => world.at("2027-01-05T12:00:00Z")),
    { numRuns: 60 },
  );
});
