import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";
import type { Logger } from "pino";
import type { Change, ChangeFeed } from "../change-feed";
import type { ContentCache, Topic } from "../content-cache";

export type Database = PgDatabase<PgQueryResultHKT>;

/** `content` is held by imports, settlement and the back office, so none of them sees another half done. */
export type LockName = "content" | "feeds" | "alerts" | "upkeep" | "snapshot";

export const SNAPSHOT = { isolationLevel: "repeatable read", accessMode: "read only" } as const;

/** The parts of a server that its store keeps informed. */
export type StoreUser = { cache: ContentCache; changes: ChangeFeed; log: Logger };

export type Store = {
  db: Database;
  /** How long work is cut up: rows to a statement, and statements under way at once. */
  batches: { size: number; atOnce: number };
  /** Runs the work while no other holder of the name does, on this server or any other. */
  exclusively<T>(name: LockName, work: () => Promise<T>): Promise<T>;
  /** Fails if this process took that lock and has since lost it. */
  confirmHeld(name: LockName): Promise<void>;
  isReachable(): Promise<boolean>;
  /** Tells the other servers, when the transaction commits, that public content changed. */
  announceChange(transaction: Database, topic: Topic): Promise<void>;
  /** Puts a committed change in every server's feed, this one's included. */
  broadcast(change: Change): void;
  /** Whatever else commits meanwhile, the work reads the store as it was at one moment, and nothing waits for it. */
  inSnapshot<T>(work: (db: Database) => Promise<T>): Promise<T>;
  /** Vacuum, analyze and checkpoint, where the engine does not do so by itself. */
  maintain(): Promise<void>;
  close(): Promise<void>;
};
