import fs from "node:fs";
import { sql } from "drizzle-orm";
import { openContext } from "@/server/base/context";
import { storeFolder } from "@/server/base/db/folder-lock";
import { JOBS } from "@/server/app/jobs";
import { readSettings } from "@/server/base/settings";
import { listen } from "@/server/app/start";
import { usersOf } from "./client";
import { emptyEmbedded } from "./emptying";
import { scratchStore } from "./scratch";

const TUESDAY = "2027-01-05T12:00:00Z";

/** The real server on a real store, with a clock that the test sets and jobs that the test runs. */
export async function startWorld({ env = {}, demo = false, postgres = undefined } = {}) {
  const scratch = await scratchStore(postgres);
  let clock = () => Date.parse(TUESDAY);
  const settings = readSettings({ ...scratch.env, ...env });
  if (process.env.EMPTY_STORE && !settings.DATABASE_URL && !env.DATA_DIR)
    fs.cpSync(process.env.EMPTY_STORE, storeFolder({ settings, demo }), { recursive: true });
  const ctx = await openContext({
    settings,
    demo,
    now: () => new Date(clock()),
  });
  const server = await listen(ctx);
  const query = async (text) => (await ctx.db.execute(sql.raw(text))).rows;

  return {
    ...usersOf(server.url, scratch.env.DATA_DIR),
    ctx,
    env: scratch.env,
    query,
    now: () => clock(),
    at(instant) {
      clock = () => Date.parse(instant);
    },
    /** From this instant the clock runs at its usual pace. */
    runFrom(instant) {
      const offset = Date.parse(instant) - Date.now();
      clock = () => Date.now() + offset;
    },
    runJob: (name) => JOBS.find((job) => job.name === name).run(ctx),
    tables: async () =>
      (await query("select tablename from pg_tables where schemaname = 'public'")).map((row) => row.tablename),
    async reset() {
      if (settings.DATABASE_URL) await query(`truncate ${(await this.tables()).join(", ")} restart identity`);
      else await emptyEmbedded(query);
      ctx.cache.clear();
      this.at(TUESDAY);
    },
    async stop() {
      await server.stop();
      await ctx.store.close();
      await scratch.remove();
    },
  };
}
