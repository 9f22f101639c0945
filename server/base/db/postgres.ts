import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Client, Pool, type ClientConfig, type PoolClient } from "pg";
import type { Logger } from "pino";
import type { ContentCache, Topic } from "../content-cache";
import { Refusal } from "../errors";
import { MIGRATIONS_DIR } from "@/server/paths";
import { createTurns, type LockName, type Store } from "./store";

const CHANNEL = "content_changed";
const POOL_SIZE = 16;
const RECONNECT_MS = 500;
const CONNECT_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_MS = 10_000;

const connectingTo = (url: string): ClientConfig => ({
  connectionString: url,
  connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  keepAlive: true,
  keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
});

/** Clears the cache when another server changes content. Returns the way to stop. */
async function listen(url: string, self: string, cache: ContentCache): Promise<() => Promise<void>> {
  let client: Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    client = new Client(connectingTo(url));
    client.on("notification", ({ payload = "" }) => {
      const [sender, topic] = payload.split(" ");
      if (sender !== self) cache.clear(topic as Topic);
    });
    client.on("error", () => cache.setListening(false));
    client.once("end", () => {
      cache.setListening(false);
      if (!stopped) retry = setTimeout(() => connect().catch(() => undefined), RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    cache.setListening(true);
  }

  await connect();
  return () => {
    stopped = true;
    clearTimeout(retry);
    return client.end();
  };
}

export async function openPostgres(url: string, cache: ContentCache, log: Logger): Promise<Store> {
  // Compiling a plan costs more than any of our batches takes to run.
  const pool = new Pool({ ...connectingTo(url), max: POOL_SIZE, options: "-c jit=off" });
  const onLost = (error: Error): void => log.warn({ cause: error.message }, "database connection lost");
  pool.on("error", onLost).on("connect", (client) => client.on("error", onLost));
  const db = drizzle(pool, { casing: "snake_case" });
  // Drizzle's own never gives a connection back if `begin` fails, so each restart of the database would shrink the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    return drizzle(client, { casing: "snake_case" })
      .transaction(work, config)
      .finally(() => client.release());
  };
  const takeTurn = createTurns();
  const self = randomUUID();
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
  const stopListening = await listen(url, self, cache);

  return {
    db,
    batches: { size: 10_000, atOnce: 3 },
    exclusively,
    confirmHeld: async (name) => void (await holders.get(name)?.query("select")),
    isReachable: () =>
      pool.query("select").then(
        () => true,
        () => false,
      ),
    announceChange: async (transaction, topic) =>
      void (await transaction.execute(sql`select pg_notify(${CHANNEL}, ${`${self} ${topic}`})`)),
    maintain: () => Promise.resolve(),
    close: async () => void (await Promise.all([stopListening(), pool.end()])),
  };
}
