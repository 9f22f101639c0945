import fs from "node:fs";
import path from "node:path";
import { setTimeout } from "node:timers/promises";
import { expect, onTestFinished, test } from "vitest";
import { boxoffice, launch, serve } from "../support/cli";
import { chart } from "../support/fixtures";
import { onPostgres } from "../support/scratch";
import { addPlayers, query, scratch } from "../support/stores";

const PLAYERS = 120_000;
const WEEKEND = "2025-03-14";

test.skipIf(onPostgres)("a kill during the first start leaves a store that opens", async () => {
  const env = await scratch();
  const starting = launch(env, "serve");
  await expect
    .poll(() => fs.existsSync(path.join(env.DATA_DIR, "store.new", "base")), { timeout: 60_000, interval: 5 })
    .toBe(true);
  await starting.stop("SIGKILL");
  expect((await boxoffice(env, "status")).code).toBe(0);
});

test("a settlement killed half-way leaves no partial table, and the API answers meanwhile", async () => {
  const env = await scratch();
  await boxoffice(env, "import", "titles", "docs/samples/titles.csv");
  await addPlayers(env, PLAYERS, WEEKEND);
  const totals = (server) =>
    Promise.all(
      [WEEKEND, "2025-Q1"].map(async (period) => (await server.guest.get(`/leaderboard?period=${period}`)).total),
    );
  const built = "select count(*)::int as entries from board_entries join boards on boards.id = board_id where not live";

  // The kill must land among the batches, so it comes later each time until one does.
  for (let delayMs = 100, entries = 0; entries === 0; delayMs += 100) {
    const server = await serve(env);
    onTestFinished(() => server.stop());
    server.import("charts", chart({ "Iron Tide": 5e7 }, { weekend: WEEKEND })).catch(() => undefined);
    await expect
      .poll(async () => (await server.guest.get(`/predictions/${WEEKEND}`)).crowd, { timeout: 60_000, interval: 10 })
      .not.toBeNull();
    await setTimeout(delayMs);
    expect(await totals(server)).toEqual([0, 0]);
    await server.stop("SIGKILL");
    [{ entries }] = await query(env, built);
    expect(entries).toBeLessThan(2 * PLAYERS);
  }
  expect(
    await query(
      env,
      "select id from boards where live union all select 0 from closed_rounds where outcome is not null",
    ),
  ).toEqual([]);

  const server = await serve(env);
  onTestFinished(() => server.stop());
  await server.admin.post("/admin/settle");
  expect(await totals(server)).toEqual([PLAYERS, PLAYERS]);
  await server.stop();
  expect(await query(env, built)).toEqual([{ entries: 0 }]);
  expect(await query(env, "select count(*)::int as told from notifications")).toEqual([{ told: PLAYERS }]);
});
