import { and, desc, eq, getTableColumns, gt, inArray, lt, ne, or, sql, type SQL } from "drizzle-orm";
import { historyImports, historyTitles } from "@/server/base/db/schema/histories";
import { isAnyOf, writeMany } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";

export type StoredImport = typeof historyImports.$inferSelect;
export type StoredTitle = typeof historyTitles.$inferSelect;
export type AwaitedTitle = Pick<StoredTitle, "sought" | "titleId" | "state">;
export type Tally = { importId: number; state: StoredTitle["state"]; titles: number; waiting: number; bytes: number };

const { importId, position, state, sought, titleId } = historyTitles;

/** A row that is ready may already be known to lack some episodes. */
const WAITS = or(eq(state, "waiting"), gt(historyTitles.lacking, 0));

export function importsOf(db: Database, userId: number): Promise<StoredImport[]> {
  return db.select().from(historyImports).where(eq(historyImports.userId, userId)).orderBy(desc(historyImports.id));
}

export async function findImport(db: Database, userId: number, id: number): Promise<StoredImport | undefined> {
  const [found] = await db
    .select()
    .from(historyImports)
    .where(and(eq(historyImports.userId, userId), eq(historyImports.id, id)));
  return found;
}

/** One account's imports take turns, so that two never add the same entry. */
export async function lockImportsOf(db: Database, userId: number): Promise<void> {
  await db
    .select({ id: historyImports.id })
    .from(historyImports)
    .where(eq(historyImports.userId, userId))
    .orderBy(historyImports.id)
    .for("no key update");
}

export async function createImport(db: Database, values: typeof historyImports.$inferInsert): Promise<StoredImport> {
  const [created] = await db.insert(historyImports).values(values).returning();
  return created as StoredImport;
}

export async function updateImport(db: Database, id: number, changes: Partial<StoredImport>): Promise<void> {
  await db.update(historyImports).set(changes).where(eq(historyImports.id, id));
}

export async function deleteImports(db: Database, ids: number[]): Promise<void> {
  await db.delete(historyImports).where(isAnyOf(historyImports.id, ids));
}

export async function deletePreviewsBefore(db: Database, moment: Date): Promise<void> {
  await db
    .delete(historyImports)
    .where(and(inArray(historyImports.state, ["reading", "preview"]), lt(historyImports.createdAt, moment)));
}

export async function markStale(db: Database): Promise<void> {
  const waits = sql`exists (select from history_titles where import_id = history_imports.id and history_titles.state in ('waiting', 'unsure'))`;
  await db
    .update(historyImports)
    .set({ isStale: true })
    .where(and(eq(historyImports.isStale, false), waits));
}

export function unfinishedImports(db: Database): Promise<Pick<StoredImport, "id" | "userId" | "isStale">[]> {
  const { id, userId, isStale } = historyImports;
  return db
    .select({ id, userId, isStale })
    .from(historyImports)
    .where(or(inArray(historyImports.state, ["adding", "undoing"]), and(isStale, eq(historyImports.state, "done"))))
    .orderBy(id);
}

export function saveTitles(db: Database, rows: StoredTitle[]): Promise<void> {
  return writeMany(db, historyTitles, rows, ["importId", "position"]);
}

export async function deleteTitles(db: Database, id: number, rows: StoredTitle[]): Promise<void> {
  const positions = rows.map((row) => row.position);
  await db.delete(historyTitles).where(and(eq(importId, id), isAnyOf(position, positions)));
}

/** The first rows that fit, for as long as their sizes stay under a sum. */
function firstBySize(db: Database, id: number, fits: SQL, size: SQL, most: number): Promise<StoredTitle[]> {
  const first = sql`
    select position from (
      select position, sum(size) over (order by position) - size as before
      from (select position, greatest(1, ${size}) as size from history_titles where import_id = ${id} and ${fits} order by position limit ${most}) sized
    ) summed where before < ${most}`;
  return db
    .select()
    .from(historyTitles)
    .where(and(eq(importId, id), sql`${position} = any(array(${first}))`))
    .orderBy(position);
}

export function nextToAdd(db: Database, id: number, deeds: number): Promise<StoredTitle[]> {
  return firstBySize(db, id, sql`state = 'ready'`, sql`jsonb_array_length(deeds)`, deeds);
}

export function nextToUndo(db: Database, id: number, records: number): Promise<StoredTitle[]> {
  return firstBySize(db, id, sql`true`, sql`jsonb_array_length(jsonb_path_query_array(added, '$.*[*]'))`, records);
}

export function unsureTitles(db: Database, id: number, limit: number): Promise<StoredTitle[]> {
  return db
    .select()
    .from(historyTitles)
    .where(and(eq(importId, id), eq(state, "unsure")))
    .orderBy(position)
    .limit(limit);
}

export function waitingTitles(
  db: Database,
  id: number,
  limit: number,
): Promise<(AwaitedTitle & Pick<StoredTitle, "key" | "lacking">)[]> {
  const { key, lacking } = historyTitles;
  return db
    .select({ key, sought, titleId, state, lacking })
    .from(historyTitles)
    .where(and(eq(importId, id), WAITS))
    .orderBy(position)
    .limit(limit);
}

export function unsureWithKey(db: Database, id: number, key: string): Promise<StoredTitle[]> {
  return db
    .select()
    .from(historyTitles)
    .where(and(eq(importId, id), eq(state, "unsure"), eq(historyTitles.key, key)));
}

/** Titles with these names that the account's imports are still waiting for. */
export function awaitedBy(db: Database, userId: number, foldedNames: string[]): Promise<AwaitedTitle[]> {
  return db
    .select({ sought, titleId, state })
    .from(historyTitles)
    .innerJoin(historyImports, eq(historyImports.id, importId))
    .where(
      and(
        eq(historyImports.userId, userId),
        ne(historyImports.state, "preview"),
        eq(state, "waiting"),
        isAnyOf(historyTitles.foldedName, foldedNames),
      ),
    );
}

export function tallies(db: Database, ids: number[]): Promise<Tally[]> {
  const titles = sql<number>`count(distinct ${historyTitles.key})::int`;
  const waiting = sql<number>`(count(distinct ${historyTitles.key}) filter (where ${WAITS}))::int`;
  const bytes = sql<number>`sum(pg_column_size(${historyTitles.deeds}) + pg_column_size(${sought}))::float8`;
  return db
    .select({ importId, state, titles, waiting, bytes })
    .from(historyTitles)
    .where(isAnyOf(importId, ids))
    .groupBy(importId, state);
}

/** Changes whenever the catalogue gains something that a row could be waiting for: a title, or its show's episodes. */
const NOW_SEEN = sql<string>`
  case when history_titles.title_id is null then (
    select md5(coalesce(string_agg(concat_ws(' ', id, kind, year, imdb_id, tvdb_id, tmdb_id, merged_into), ',' order by id), ''))
    from titles
    where titles.folded_name = history_titles.folded_name or feed_key = sought ->> 'imdbId'
      or imdb_id = sought ->> 'imdbId' or tvdb_id = sought ->> 'tvdbId' or tmdb_id = sought ->> 'tmdbId'
  ) else (
    select concat_ws(' ', count(*), max(updated_at)) from episodes
    where show_id = (select coalesce(merged_into, id) from titles where id = history_titles.title_id)
  ) end`;

/** A page of the rows that wait for a title, an episode or an answer. */
export function openTitles(
  db: Database,
  id: number,
  after: number,
  limit: number,
): Promise<(StoredTitle & { nowSeen: string })[]> {
  return db
    .select({ ...getTableColumns(historyTitles), nowSeen: NOW_SEEN })
    .from(historyTitles)
    .where(and(eq(importId, id), gt(position, after), inArray(state, ["waiting", "unsure"])))
    .orderBy(position)
    .limit(limit);
}
