import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

import type { Topic } from "../content-cache";

export type Database = PgDatabase<PgQueryResultHKT>;

/** `content` is held by imports, settlement and the back office, so none of them sees another half done. */
export type LockName = "content" | "feeds" | "alerts" | "upkeep";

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
  /** Vacuum, analyze and checkpoint, where the engine does not do so by itself. */
  maintain(): Promise<void>;
  close(): Promise<void>;
};

/** Takes turns within this process. */
export function createTurns(): Store["exclusively"] {
  const tails = new Map<LockName, Promise<unknown>>();
  return (name, work) => {
    const turn = (tails.get(name) ?? Promise.resolve()).then(work);
    tails.set(
      name,
      turn.catch(() => undefined),
    );
    return turn;
  };
}
