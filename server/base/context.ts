import pino, { type Logger } from "pino";
import type { Area } from "@/shared/areas";
import type { Progress } from "@/shared/contracts/imports";
import { chunks } from "@/shared/lists";
import { ChangeFeed, newChange, type Audience, type Change } from "./change-feed";
import { ContentCache, type Topic } from "./content-cache";
import { storeFolder } from "./db/folder-lock";
import type { Database, Store } from "./db/store";
import { Refusal } from "./errors";
import type { Settings } from "./settings";

/** As many as fit in one of PostgreSQL's notifications. */
const ACCOUNTS_PER_CHANGE = 500;

/** What every service works with. `now` is the one clock: nothing else, SQL included, reads the time. */
export type Context = {
  db: Database;
  store: Store;
  now: () => Date;
  /** Absent inside a transaction, whose reads must see its own writes and must not be shared. */
  cache: ContentCache | null;
  changes: ChangeFeed;
  /** Inside a transaction, the changes to broadcast once it commits. */
  uncommitted?: Change[];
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
  const user = { cache: new ContentCache(), changes: new ChangeFeed(), log };
  const store =
    settings.DATABASE_URL && !demo
      ? await (await import("./db/postgres")).openPostgres(settings.DATABASE_URL, user)
      : await (await import("./db/embedded/open")).openEmbedded(storeFolder(options), user);
  return { ...user, db: store.db, store, now, settings, demo, importing: { progress: null } };
}

/** Tells the open apps of these accounts, on every server, what to read again. In a transaction it waits for the commit. */
export function signal(ctx: Context, audience: Audience, area: Area): void {
  const parts: Iterable<Audience> = audience === "everyone" ? [audience] : chunks(audience, ACCOUNTS_PER_CHANGE);
  for (const part of parts) {
    const change = newChange(area, part);
    if (ctx.uncommitted) ctx.uncommitted.push(change);
    else ctx.store.broadcast(change);
  }
}

/** Work gets a context bound to the transaction; using the outer one inside would deadlock the embedded store. */
export async function inTransaction<T>(ctx: Context, work: (ctx: Context) => Promise<T>): Promise<T> {
  const uncommitted = ctx.uncommitted ?? [];
  const result = await ctx.db.transaction((db) => work({ ...ctx, db, cache: null, uncommitted }));
  if (!ctx.uncommitted) for (const change of uncommitted) ctx.store.broadcast(change);
  return result;
}

/** A transaction that changes public content, and so clears every server's cache and tells every open app. */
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
  signal(ctx, "everyone", topic === "players" ? "players" : "content");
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
