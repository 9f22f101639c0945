import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { ClientConfig, PoolClient } from "pg";
import { MIGRATIONS_DIR } from "@/server/paths";
import { Refusal } from "../errors";
import { createTurns } from "../turns";
import { joinOtherServers } from "./other-servers";
import { openPool } from "./pool";
import { SNAPSHOT, type LockName, type Store, type StoreUser } from "./store";

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_MS = 10_000;

export async function openPostgres(url: string, user: StoreUser): Promise<Store> {
  const config: ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
  };
  // Compiling a plan costs more than any of our batches takes to run. PgBouncer refuses this as a start-up option.
  const { pool, db, isReachable } = openPool(
    { ...config, max: POOL_SIZE, onConnect: (client) => client.query("set jit = off") },
    user.log,
  );
  const takeTurn = createTurns<LockName>();
  const holders = new Map<LockName, PoolClient>();

  const exclusively: Store["exclusively"] = (name, work) =>
    takeTurn(name, async () => {
      const holder = await pool.connect();
      holders.set(name, holder);
      try {
        await holder.query("select pg_advisory_lock(hashtext($1))", [name]);
        return await work();
      } finally {
        holders.delete(name);
        await holder.query("select pg_advisory_unlock_all()").then(() => holder.release(), holder.release);
      }
    });

  await pool.query("select").catch((error: Error) => {
    throw new Refusal("unavailable", `Cannot reach the database in DATABASE_URL: ${error.message}`);
  });
  await exclusively("upkeep", () => migrate(db, { migrationsFolder: MIGRATIONS_DIR }));
  const otherServers = await joinOtherServers(config, db, user);

  return {
    ...otherServers,
    db,
    batches: { size: 10_000, atOnce: 3 },
    exclusively,
    confirmHeld: async (name) => void (await holders.get(name)?.query("select")),
    isReachable,
    inSnapshot: (work) => db.transaction(work, SNAPSHOT),
    maintain: () => Promise.resolve(),
    async close() {
      await otherServers.close();
      await pool.end();
    },
  };
}
