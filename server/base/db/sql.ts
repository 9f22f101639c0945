import { setImmediate } from "node:timers/promises";
import { getTableColumns, sql, type Placeholder, type SQL, type SQLWrapper } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { chunks } from "@/shared/lists";
import type { Database } from "./store";

const ROWS_PER_STATEMENT = 5000;

/** Rows of a raw statement. The engines disagree on raw `bigint`, so cast those to `int` or `float8`. */
export async function rowsOf<Row>(db: Database, statement: SQL): Promise<Row[]> {
  return ((await db.execute(statement)) as { rows: Row[] }).rows;
}

/** One parameter however long the list, where `inArray` would run out of them. */
export function isAnyOf(column: PgColumn, values: (string | number)[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(values)}::${sql.raw(column.getSQLType())}[])`;
}

/** Whether two lists share a word, in any letter case. A migration defines `lower_each`, so that it can be indexed. */
export function sharesWord(column: PgColumn, words: string[]): SQL {
  return sql`lower_each(${column}) && lower_each(${sql.param(words)}::text[])`;
}

export function intArray(values: number[]): SQLWrapper {
  return sql`${`{${values.join(",")}}`}::int[]`;
}

/** The embedded store runs on the event loop, so long work lets requests in between its batches. */
export function letOthersRun(): Promise<void> {
  return setImmediate();
}

/** Builds a statement once for each connection or transaction that asks for it. */
export function preparedOnce<T extends object>(build: (db: Database) => T): (db: Database) => T {
  const built = new WeakMap<Database, T>();
  return (db) => {
    if (!built.has(db)) built.set(db, build(db));
    return built.get(db) as T;
  };
}

type Statement<Result> = { execute(values: Record<string, unknown>): Promise<Result> };
export type Preparable<Result> = { prepare(name: string): Statement<Result> };

/**
 * For a frequent query, since Drizzle takes longer to write a short one than the database takes to run it. It has no
 * name, so it is planned each time: a kept plan would go on scanning a table that an import or a settlement has filled.
 */
export function writtenOnce<Result>(write: (db: Database) => Preparable<Result>): (db: Database) => Statement<Result> {
  return preparedOnce((db) => write(db).prepare(""));
}

const quoted = (field: string): string => `"${toSnakeCase(field)}"`;

/** Inserts rows that all have the same fields, as one JSON parameter a batch. With `key`, existing rows are updated. */
export async function writeMany<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: Table["$inferInsert"][],
  key?: (keyof Table["$inferInsert"] & string)[],
): Promise<void> {
  const fields = Object.entries(getTableColumns(table)).filter(([field]) => rows[0] && field in rows[0]);
  const names = fields.map(([field]) => quoted(field));
  const shape = fields.map(([field, column]) => `"${field}" ${column.getSQLType()}`).join(", ");
  const update = key
    ? `on conflict (${key.map(quoted).join(", ")}) do update set ${names.map((name) => `${name} = excluded.${name}`).join(", ")}`
    : "";
  for (const batch of chunks(rows, ROWS_PER_STATEMENT)) {
    await db.execute(sql`
      insert into ${table} (${sql.raw(names.join(", "))})
      select * from json_to_recordset(${JSON.stringify(batch)}::text::json) as given(${sql.raw(shape)}) ${sql.raw(update)}`);
    await letOthersRun();
  }
}
