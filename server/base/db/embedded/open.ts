import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { Logger } from "pino";
import { MIGRATIONS_DIR } from "@/server/paths";
import { Refusal } from "../../errors";
import { createTurns } from "../../turns";
import { lockFolder } from "../folder-lock";
import { SNAPSHOT, type Database, type LockName, type Store, type StoreUser } from "../store";
import { openEngine, type Engine } from "./engine";
import { FolderCopy } from "./folder-copy";

/** Recovery leaves each sequence up to 32 ahead of where it was. */
async function copySequences(from: Engine, to: Engine): Promise<void> {
  const { rows } = await from.pool.query<{ statement: string }>(
    `select format('select setval(%L, %s);', format('%I.%I', schemaname, sequencename), last_value) as statement
     from pg_sequences where last_value is not null`,
  );
  await to.pool.query(rows.map(({ statement }) => statement).join(""));
}

/**
 * A long read on the one connection would hold up every request, so it gets an engine of its own on a copy of the
 * files. The store pauses only for the last update, which leaves the copy as a crash at that moment would.
 */
async function readCopy<T>(
  live: Engine,
  copy: FolderCopy,
  log: Logger,
  work: (db: Database) => Promise<T>,
): Promise<T> {
  const reader = openEngine(copy.folder, log);
  try {
    await copy.update();
    const pause = await live.pool.connect();
    await copy.update().finally(() => pause.release());
    await copySequences(live, reader);
    return await reader.db.transaction(work, SNAPSHOT);
  } finally {
    await reader.close();
    await copy.remove();
  }
}

async function maintain({ pool }: Engine): Promise<void> {
  const tables = await pool.query<{ name: string }>(
    // A crash resets these counts, which shows as no vacuum yet.
    "select relid::regclass as name from pg_stat_user_tables where n_mod_since_analyze + n_dead_tup + n_ins_since_vacuum > 0 or vacuum_count = 0",
  );
  for (const { name } of tables.rows) {
    await pool.query(`vacuum ${name}`);
    await pool.query(`analyze ${name}`);
  }
  await pool.query("checkpoint");
}

export async function openEmbedded(folder: string, { changes, log }: StoreUser): Promise<Store> {
  const unlock = lockFolder(folder);
  const copy = new FolderCopy(folder, `${folder}.copy`);
  // A killed backup leaves its copy behind.
  await copy.remove();
  const engine = openEngine(folder, log);
  const { db, pool, isReachable } = engine;
  await pool.query("select").catch((error: Error) => {
    throw new Refusal("unavailable", `Cannot open the store in ${folder}: ${error.message}`);
  });
  await migrate(db, { migrationsFolder: MIGRATIONS_DIR });
  const exclusively = createTurns<LockName>();

  return {
    db,
    batches: { size: 2000, atOnce: 1 },
    exclusively,
    confirmHeld: () => Promise.resolve(),
    isReachable,
    announceChange: () => Promise.resolve(),
    broadcast: (change) => changes.receive(change),
    inSnapshot: (work) =>
      exclusively("snapshot", async () => {
        if (await copy.fits()) return readCopy(engine, copy, log, work);
        log.warn("the disk has no room for a copy of the store, so requests wait for the backup");
        return db.transaction(work, SNAPSHOT);
      }),
    maintain: () => exclusively("snapshot", () => maintain(engine)),
    async close() {
      await engine.close();
      unlock();
    },
  };
}
