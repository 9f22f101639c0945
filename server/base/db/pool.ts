import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { Pool, type PoolClient, type PoolConfig, type QueryConfig } from "pg";
import type { Logger } from "pino";
import { createTurns } from "../turns";

export type Connections = { pool: Pool; db: NodePgDatabase; isReachable(): Promise<boolean> };

/** Services read in parallel, also inside a transaction, where the driver warns that it will stop queueing for us. */
function oneAtATime(client: PoolClient): PoolClient {
  const takeTurn = createTurns<PoolClient>();
  const query = (statement: QueryConfig, values?: unknown[]): Promise<unknown> =>
    takeTurn(client, () => client.query(statement, values));
  return { query } as PoolClient;
}

/** Both engines speak PostgreSQL's protocol, so one driver serves them. A lost connection is replaced when next needed. */
export function openPool(config: PoolConfig, log: Logger): Connections {
  const pool = new Pool(config);
  const onLost = (error: Error): void => log.warn({ cause: error.message }, "database connection lost");
  pool.on("error", () => undefined).on("connect", (client) => client.on("error", onLost));
  const db = drizzle(pool, { casing: "snake_case" });
  // Drizzle's own never gives a connection back if `begin` fails, so each restart of the database would shrink the pool.
  db.transaction = async (work, options) => {
    const client = await pool.connect();
    return drizzle({ client: oneAtATime(client), casing: "snake_case" })
      .transaction(work, options)
      .finally(() => client.release());
  };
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
