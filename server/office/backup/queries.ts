import { sql, type SQL } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { rowsOf } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";
import { MIGRATIONS_DIR } from "@/server/paths";

const BATCH_CHARACTERS = 1_000_000;
const MOST_ROWS = 5000;
const NAMES_A_TABLE = /(?:create table(?: if not exists)?|rename to) "?(\w+)/gi;

function listOf(names: string[]): SQL {
  return sql.join(
    names.map((name) => sql.identifier(name)),
    sql`, `,
  );
}

/** The statements of each migration, oldest first. */
export function migrations(): string[][] {
  return readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).map((migration) => migration.sql);
}

/** The tables that our migrations made. The database may hold another program's too. */
export async function ourTables(db: Database): Promise<string[]> {
  const made = [...migrations().flat().join().matchAll(NAMES_A_TABLE)].map(([, name]) => name);
  const present = await rowsOf<{ name: string }>(
    db,
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  return present.map(({ name }) => name).filter((name) => made.includes(name));
}

/** Every column but those that the database computes. */
async function storedColumns(db: Database, table: string): Promise<string[]> {
  const columns = await rowsOf<{ name: string }>(
    db,
    sql`select attname as name from pg_attribute
      where attrelid = quote_ident(${table})::regclass and attnum > 0 and not attisdropped and attgenerated = ''`,
  );
  return columns.map(({ name }) => name);
}

export async function runAll(db: Database, statements: string[]): Promise<void> {
  for (const statement of statements) await db.execute(sql.raw(statement));
}

/** A table's rows as JSON. Batches are sized by the one before, since a row may be a number or a picture. */
export async function* batchesOf(db: Database, table: string): AsyncGenerator<string[]> {
  await db.execute(
    sql`declare dump no scroll cursor for select to_json(one)::text as json from ${sql.identifier(table)} one`,
  );
  for (let count = 8; ;) {
    const rows = (await rowsOf<{ json: string }>(db, sql.raw(`fetch ${count} from dump`))).map(({ json }) => json);
    if (!rows.length) break;
    yield rows;
    const characters = rows.reduce((sum, row) => sum + row.length, 0);
    count = Math.min(MOST_ROWS, 4 * count, Math.ceil((rows.length * BATCH_CHARACTERS) / characters));
  }
  await db.execute(sql`close dump`);
}

export async function sequences(db: Database): Promise<Record<string, number>> {
  const rows = await rowsOf<{ name: string; value: number }>(
    db,
    sql`select sequencename as name, last_value::float8 as value from pg_sequences where schemaname = 'public' and last_value is not null`,
  );
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

export async function setSequences(db: Database, values: Record<string, number>): Promise<void> {
  for (const [name, value] of Object.entries(values))
    await db.execute(sql`select setval(to_regclass(quote_ident(${name})), ${value})`);
}

/** Holds every table until the transaction ends, and names the first that has rows. */
export async function lockAndFindFilled(db: Database, ignored: string[]): Promise<string | undefined> {
  const tables = await ourTables(db);
  await db.execute(sql`lock table ${listOf(tables)}`);
  for (const table of tables.filter((name) => !ignored.includes(name)))
    if ((await rowsOf(db, sql`select 1 from ${sql.identifier(table)} limit 1`)).length) return table;
}

export async function dropTables(db: Database): Promise<void> {
  await db.execute(sql`drop table ${listOf(await ourTables(db))}`);
}

/** Lets a table's rows arrive before those that they refer to, and faster. Returns the statements that undo it. */
export async function suspendKeysAndIndexes(db: Database, table: string): Promise<string[]> {
  const found = await rowsOf<{ off: string; on: string }>(
    db,
    sql`
      select format('drop index %s', indexrelid::regclass) as off, pg_get_indexdef(indexrelid) as on
      from pg_index where indrelid = quote_ident(${table})::regclass and not indisunique
      union all
      select format('alter table %s drop constraint %I', conrelid::regclass, conname),
        format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
      from pg_constraint where conrelid = quote_ident(${table})::regclass and contype = 'f'`,
  );
  await runAll(
    db,
    found.map(({ off }) => off),
  );
  return found.map(({ on }) => on);
}

/** Returns how many rows the JSON array held. */
export async function insertRows(db: Database, table: string, rows: string): Promise<number> {
  const name = sql.identifier(table);
  const columns = listOf(await storedColumns(db, table));
  const [written] = await rowsOf<{ count: number }>(
    db,
    sql`with written as (
        insert into ${name} (${columns}) overriding system value
        select ${columns} from json_populate_recordset(null::${name}, ${rows}::text::json) returning 1)
      select count(*)::int from written`,
  );
  return written?.count ?? 0;
}

export async function analyze(db: Database): Promise<void> {
  await db.execute(sql`analyze ${listOf(await ourTables(db))}`);
}
