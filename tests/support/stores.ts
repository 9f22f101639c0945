import { sql } from "drizzle-orm";
import { onTestFinished } from "vitest";
import { openContext } from "@/server/base/context";
import { readSettings } from "@/server/base/settings";
import { serve } from "./cli";
import { scratchStore } from "./scratch";

/** Settings for an empty store that lasts as long as the test. */
export async function scratch(postgres?) {
  const { env, remove } = await scratchStore(postgres);
  onTestFinished(remove);
  return env;
}

export async function serveForTest(env) {
  const server = await serve(env);
  onTestFinished(() => server.stop("SIGKILL"));
  return server;
}

/** Runs statements on a store that no server holds, and returns the last one's rows. */
export async function query(env, ...statements) {
  const ctx = await openContext({ settings: readSettings(env) });
  let result;
  for (const statement of statements) result = await ctx.db.execute(sql.raw(statement));
  await ctx.store.close();
  return result.rows;
}

/** Players who each picked title 1 for a past weekend, and guessed $50M for it. */
export function addPlayers(env, count, weekend) {
  return query(
    env,
    `insert into users (display_name, time_zone, language, created_at) select 'P' || n, 'UTC', 'en', '2025-01-01' from generate_series(1, ${count}) n`,
    `insert into predictions select '${weekend}', id, 1, '[{"titleId":1,"grossUsd":50000000}]', '${weekend}', 'UTC', '2025-01-01' from users`,
    "analyze",
  );
}
