import pino, { type Logger } from "pino";
import type { Progress } from "@/shared/contracts/imports";
import { ContentCache, type Topic } from "./content-cache";
import { storeFolder } from "./db/folder-lock";
import type { Database, Store } from "./db/store";
import { Refusal } from "./errors";
import type { Settings } from "./settings";

/** What every service works with. `now` is the one clock: nothing else, SQL included, reads the time. */
export type Context = {
  db: Database;
  store: Store;
  now: () => Date;
  /** Absent inside a transaction, whose reads must see its own writes and must not be shared. */
  cache: ContentCache | null;
  settings: Settings;
  demo: boolean;
  log: Logger;
  /** How far the import that this process is running has come. */
  importing: { progress: Progress | null };
};

export type ContextOptions = { settings: Settings; demo?: boolean; now?: () => Date };

export async function openContext(options: ContextOptions): Promise<Context> {
  const { settings, demo = false, now = () => new Date() } = options;
  const log = pino(
    {
      level: settings.LOG_LEVEL,
      formatters: { level: (level) => ({ level }) },
      timestamp: () => `,"time":"${now().toISOString()}"`,
    },
    process.stderr,
  );
  const cache = new ContentCache();
  const store =
    settings.DATABASE_URL && !demo
      ? await (await import("./db/postgres")).openPostgres(settings.DATABASE_URL, cache, log)
      : await (await import("./db/embedded")).openEmbedded(storeFolder(options));
  return { db: store.db, store, now, cache, settings, demo, log, importing: { progress: null } };
}

/** Work gets a context bound to the transaction; using the outer one inside would deadlock the embedded store. */
export function inTransaction<T>(ctx: Context, work: (ctx: Context) => Promise<T>): Promise<T> {
  return ctx.db.transaction((db) => work({ ...ctx, db, cache: null }));
}

/** A transaction that changes public content, and so clears every server's cache. */
export async function changeContent<T>(
  ctx: Context,
  work: (ctx: Context) => Promise<T>,
  topic: Topic = "everything",
): Promise<T> {
  const result = await inTransaction(ctx, async (inner) => {
    await ctx.store.announceChange(inner.db, topic);
    return work(inner);
  });
  ctx.cache?.clear(topic);
  return result;
}

/** `changeContent` for a holder of the `content` lock. If the lock was lost with its connection, nothing is stored. */
export function changeLockedContent<T>(ctx: Context, work: (ctx: Context) => Promise<T>): Promise<T> {
  return changeContent(ctx, async (inner) => {
    const result = await work(inner);
    await ctx.store.confirmHeld("content");
    return result;
  });
}

/** Changes content while no import, settlement or other such change runs anywhere. */
export function changeContentAlone<T>(ctx: Context, work: (ctx: Context) => Promise<T>): Promise<T> {
  return ctx.store.exclusively("content", () => changeLockedContent(ctx, work));
}

export async function requireDatabase(ctx: Context): Promise<void> {
  if (!(await ctx.store.isReachable()))
    throw new Refusal("unavailable", "The database is not answering. Try again shortly.");
}

export function remembered<T>(ctx: Context, key: string, load: () => Promise<T>, topic?: Topic): Promise<T> {
  return ctx.cache ? ctx.cache.remember(key, load, topic) : load();
}
