// What 0.1.0 stored must open whole. That release made the files in tests/released/0.1.0, with rows in each of its
// tables: its embedded store, its backup, a pg_dump of its PostgreSQL, and the answers that it gave from them.
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { isDeepStrictEqual } from "node:util";
import { brotliDecompressSync, gunzipSync } from "node:zlib";
import { Client } from "pg";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { clientFor } from "../support/client";
import { chart, tableOf, WEEKEND } from "../support/fixtures";
import { onPostgres, scratchStore } from "../support/scratch";
import { startWorld } from "../support/world";

const released = (name) => fs.readFileSync(`tests/released/0.1.0/${name}`);
/** A cursor is opaque, a message may lead somewhere better, and a missing year is now taken from the film's dates. */
const mayDiffer = (field, value) => field === "cursor" || field === "link" || (field === "year" && value === null);
const { at, calendar, poster, unusedCode, players } = JSON.parse(released("answers.json"), (field, value) =>
  mayDiffer(field, value) ? undefined : value,
);
const [, ...batches] = gunzipSync(released("whole.backup"))
  .toString()
  .trim()
  .split("\n")
  .map((line) => JSON.parse(line));

/** Columns that a migration works out afresh from others. */
const RECOMPUTED = ["titles.year", "titles.charted_year", "boards.period"];

/** A JSON object may have gained fields. */
function keeps(now, before) {
  const isObject = before?.constructor === Object;
  return isDeepStrictEqual(now, isObject ? { ...now, ...before } : before);
}

/** The columns in which a row differs from the stored row that is most like it. */
function changedColumns(before, stored) {
  const columns = Object.keys(before);
  return stored
    .map(({ row }) => columns.filter((column) => !keeps(row[column], before[column])))
    .reduce((fewest, differing) => (differing.length < fewest.length ? differing : fewest), columns);
}

async function unpackDatabase({ DATA_DIR, DATABASE_URL }) {
  if (!onPostgres)
    return execFileSync("tar", ["-xf", "-", "-C", DATA_DIR], {
      input: brotliDecompressSync(released("embedded.tar.br")),
    });
  const client = new Client(DATABASE_URL);
  await client.connect();
  await client.query(brotliDecompressSync(released("postgres.sql.br")).toString());
  await client.end();
}

describe.each(["database", "backup"])("0.1.0's %s", (source) => {
  let world, store;
  beforeAll(async () => {
    store = await scratchStore();
    if (source === "database") await unpackDatabase(store.env);
    world = await startWorld({ env: store.env });
    world.at(at);
    if (source === "backup") await world.admin.post("/admin/restore", released("whole.backup"));
  });
  afterAll(async () => {
    await world?.stop();
    await store.remove();
  });

  test("keeps every row of every table", async () => {
    expect(new Set(batches.map(({ table }) => table)).size).toBe(38);
    const changed = new Set();
    for (const { table, rows } of batches) {
      const stored = await world.query(`select to_json(one) as row from ${table} one`);
      for (const row of rows) for (const column of changedColumns(row, stored)) changed.add(`${table}.${column}`);
    }
    expect([...changed].filter((column) => !RECOMPUTED.includes(column))).toEqual([]);
  });

  test("gives each player, still signed in, all that it gave before", async () => {
    for (const { token, answers } of Object.values(players))
      for (const [path, answer] of Object.entries(answers))
        expect.soft(await clientFor(world.url, token).get(path), path).toMatchObject(answer);
    expect(await world.guest.get(calendar)).toContain("Open Sea");
    expect((await world.guest.request("GET", `${poster}?w=100`)).headers.get("content-type")).toBe("image/webp");
  });

  test("plays on: a code sent before signs in, an old result stands, and a saved prediction is scored", async () => {
    await world.guest.post("/auth/verify", unusedCode);
    await world.runJob("settle");
    const path = `/leaderboard?period=${WEEKEND}`;
    expect(tableOf(await world.guest.get(path))).toEqual(tableOf(players.ann.answers[path]));

    world.at("2027-01-18T20:00:00Z");
    await world.import("charts", chart({ "Glass Orchard": 3e7 }, { weekend: "2027-01-15" }));
    expect(tableOf(await world.guest.get("/leaderboard?period=2027-Q1"))).toEqual(["1 Ann 203", "2 Bo 30", "3 Ann 10"]);
  });
});
