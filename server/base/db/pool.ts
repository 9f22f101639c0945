import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { Pool, type PoolClient, type PoolConfig, type QueryConfig } from "pg";
import type { Logger } from "pino";
import { createTurns } from "../turns";
import type { Database } from "./store";

export type Connections = { pool: Pool; db: NodePgDatabase; isReachable(): Promise<boolean> };

/** Services read in parallel, also inside a transaction, where the driver warns that it will stop queueing for us. */
function oneAtATime(client: PoolClient): PoolClient {
  const takeTurn = createTurns<PoolClient>();
  const query = (statement: QueryConfig, values?: unknown[]): Promise<unknown> =>
    takeTurn(client, () => client.query(statement, values));
  return { query } as PoolClient;
}

/** One for each connection, so that what `preparedOnce` builds for it is used again. */
const databases = new WeakMap<PoolClient, NodePgDatabase>();

async function borrow<T>(pool: Pool, work: (db: NodePgDatabase) => Promise<T>): Promise<T> {
  const client = await pool.connect();
  if (!databases.has(client)) databases.set(client, drizzle({ client: oneAtATime(client), casing: "snake_case" }));
  try {
    return await work(databases.get(client) as NodePgDatabase);
  } finally {
    client.release();
  }
}

/** Begins the work only when it has a connection. A transaction has one already. */
export function onConnection<T>(db: Database, work: (db: Database) => Promise<T>): Promise<T> {
  return "$client" in db && db.$client instanceof Pool ? borrow(db.$client, work) : work(db);
}

/** Both engines speak PostgreSQL's protocol, so one driver serves them. A lost connection is replaced when next needed. */
export function openPool(config: PoolConfig, log: Logger): Connections {
  const pool = new Pool(config);
  const onLost = (error: Error): void => log.warn({ cause: error.message }, "database connection lost");
  pool.on("error", () => undefined).on("connect", (client) => client.on("error", onLost));
  const db = drizzle(pool, { casing: "snake_case" });
  // Drizzle's own never gives a connection back if `begin` fails, so each restart of the database would shrink the pool.
  db.transaction = (work, options) => borrow(pool, (own) => own.transaction(work, options));
  return {
    pool,
    db,
    isReachable: () =>
      pool.query("select").then(
        () => true,
        () => false,
      ),
  };
}
