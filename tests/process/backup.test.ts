import fs from "node:fs";
import path from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { rollDemo } from "@/server/office/demo/roll";
import { endpoints } from "@/shared/contracts";
import { requestLine } from "@/shared/request-line";
import { boxoffice } from "../support/cli";
import { clientFor } from "../support/client";
import { followRecord, picks } from "../support/fixtures";
import { onPostgres } from "../support/scratch";
import { scratch } from "../support/stores";
import { startWorld } from "../support/world";

// The embedded store is the source in both runs, so the run on PostgreSQL is a move between engines.
const source = await startWorld({ postgres: false });
afterAll(() => source.stop());
await rollDemo(source.ctx);
const { token, user } = await source.premium("Player0", "sample.invalid");
const player = clientFor(source.url, token);
const show = await source.idOf("The Long Thaw");
const { openers } = await player.get("/predictions/current");
await player.put("/predictions/2027-01-08", picks(openers[0].id, { [openers[0].id]: 40_000_000 }));
await player.put("/watchlist-items", {
  records: [
    followRecord(show, {
      updatedAt: "2027-01-05T12:00:00.000Z",
      title: { id: show, kind: "tv", name: 'Ω "\\ \u2028 😀' },
    }),
  ],
});
const calendar = (await player.post("/calendar")).path.slice(4);

const { nextEpisode } = await player.get(`/tv/${show}/seasons`);
const idFor = (call) =>
  /leagues/.test(call) ? 1 : /episodes/.test(call) ? nextEpisode.id : /tv/.test(call) ? show : openers[0].id;
const { code } = await player.get("/leagues/1");
const PARAMS = { weekend: "2026-12-18", number: 1, date: "2027-01-05", userId: user.id, code };
const NOT_ASKED_ALIKE = /\/(admin|changes|openings|unsubscribe)/;
/** These tell a device that the store was restored. */
const SIGNS_OF_A_RESTORE = { cursor: null, reset: null, restoredAt: null };
const READS = [
  ...Object.keys(endpoints)
    .filter((call) => call.startsWith("GET") && endpoints[call].response && !NOT_ASKED_ALIKE.test(call))
    .map((call) => `${requestLine(call, { ...PARAMS, id: idFor(call) }).url}?q=the&mood=funny&city=Berlin`),
  "/predictions/2027-01-08",
  "/leaderboard?period=2026-Q4&around=me",
  "/openings?q=the&before=2026-12-18",
  calendar,
  openers[0].posterPath.slice(4),
];

async function answersOf({ url, admin }) {
  const answers = { status: await admin.get("/admin/status") };
  for (const read of READS) {
    const { status, body: answer } = await clientFor(url, token).request("GET", read);
    expect(status, read).toBeLessThan(500);
    answers[read] = answer.records ? { ...answer, ...SIGNS_OF_A_RESTORE } : answer;
  }
  return answers;
}

const expected = await answersOf(source);
const file = path.join(source.env.DATA_DIR, "whole.backup");
const backedUp = await boxoffice(source.env, "backup", file);

async function emptyWorld() {
  const world = await startWorld();
  onTestFinished(() => world.stop());
  return world;
}

function rewritten(name, change) {
  const copy = path.join(source.env.DATA_DIR, name);
  fs.writeFileSync(copy, change(fs.readFileSync(file)));
  return copy;
}

const withText = (change) => (bytes) => gzipSync(change(gunzipSync(bytes).toString()));

test("a backup taken while serving is private, and never replaces a file", async () => {
  expect(backedUp).toMatchObject({ code: 0, stdout: expect.stringContaining("Backed up") });
  expect(fs.statSync(file).mode & 0o077).toBe(0);
  expect(await boxoffice(source.env, "backup", file)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining("exists already"),
  });
});

test(`restored into a running server${onPostgres ? " on PostgreSQL" : ""}, it gives the same answers and goes on`, async () => {
  const target = await emptyWorld();
  expect(await target.guest.refusal("GET", "/charts")).toBe("404 not_found");
  expect((await target.guest.get("/search?q=the&mood=funny&city=Berlin")).results).toEqual([]);
  expect(await boxoffice(target.env, "restore", file)).toMatchObject({ code: 0, stderr: "" });
  await expect.poll(() => answersOf(target)).toEqual(expected);
  const shape =
    "select indexdef as one from pg_indexes where schemaname = 'public' union all select conname from pg_constraint where contype = 'f' order by 1";
  expect(new Set((await target.query(shape)).map(({ one }) => one))).toEqual(
    new Set((await source.query(shape)).map(({ one }) => one)),
  );

  const newcomer = await target.signIn("Newcomer");
  expect((await newcomer.post("/leagues", { name: "Second" })).id).toBe(2);
  expect(await boxoffice(target.env, "restore", file)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining("not empty"),
  });
});

test("with no server, a store is restored and backed up again row for row", async () => {
  const env = await scratch();
  const again = path.join(env.DATA_DIR, "again.backup");
  await boxoffice(env, "restore", file);
  await boxoffice(env, "backup", again);
  const rowsIn = (name) =>
    gunzipSync(fs.readFileSync(name))
      .toString()
      .trim()
      .split("\n")
      .slice(1)
      .map((line) => JSON.parse(line))
      // A restore is noted there.
      .filter(({ table }) => table !== "sync_counters")
      .flatMap(({ table, rows }) => rows.map((row) => table + JSON.stringify(row)))
      .sort()
      .join("\n");
  expect(rowsIn(again) === rowsIn(file)).toBe(true);
});

test("a backup that is cut off, damaged, foreign or too new restores nothing", async () => {
  const target = await emptyWorld();
  for (const [change, cause] of [
    [(bytes) => bytes.subarray(0, bytes.length - 9), "cut off"],
    [(bytes) => bytes.fill(7, 200_000, 200_040), "damaged"],
    [() => "name,year\n", "not a boxoffice backup"],
    [() => "", "not a boxoffice backup"],
    [withText((text) => text.replace('"migrations":', '"migrations":99')), "Upgrade first"],
  ]) {
    expect(await boxoffice(target.env, "restore", rewritten("bad", change))).toMatchObject({
      code: 1,
      stderr: expect.stringContaining(cause),
    });
    expect(await target.query("select id from users")).toEqual([]);
  }
});
