import { and, between, desc, eq, isNull, like, max, or, sql, type SQL } from "drizzle-orm";
import { titles } from "@/server/base/db/schema/catalog";
import { translations } from "@/server/base/db/schema/details";
import { isAnyOf, writeMany } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";

/** Matches are ranked among this many, so a common word costs no more in a large catalogue. */
const SEARCH_POOL = 200;

export type TitleRow = typeof titles.$inferSelect;

export type OutsideId = "imdbId" | "tvdbId" | "tmdbId";

const isCurrent = isNull(titles.mergedInto);

export function findByIds(db: Database, ids: number[]): Promise<TitleRow[]> {
  return db.select().from(titles).where(isAnyOf(titles.id, ids));
}

export function findByKeysOrNames(db: Database, keys: string[], foldedNames: string[]): Promise<TitleRow[]> {
  return db
    .select()
    .from(titles)
    .where(or(isAnyOf(titles.feedKey, keys), isAnyOf(titles.foldedName, foldedNames)))
    .orderBy(titles.id);
}

export function findByOutsideIds(db: Database, source: OutsideId, ids: string[]): Promise<TitleRow[]> {
  return db.select().from(titles).where(isAnyOf(titles[source], ids)).orderBy(titles.id);
}

export function filmsReleased(db: Database, from: string, to: string): Promise<TitleRow[]> {
  return db
    .select()
    .from(titles)
    .where(and(eq(titles.kind, "movie"), between(titles.releaseDate, from, to), isCurrent))
    .orderBy(sql`${titles.theaters} desc nulls last`, titles.name);
}

/** The folded text holds only letters and digits, or else has its wildcards escaped. */
export function search(db: Database, folded: string, anywhere: boolean, limit: number): Promise<TitleRow[]> {
  const text = folded.replace(/[\\%_]/g, "\\$&");
  const pool = (pattern: string, order: SQL): SQL =>
    sql`(select ${titles.id} from ${titles} where ${like(titles.foldedName, pattern)} and ${isCurrent} ${order} limit ${SEARCH_POOL})`;
  const starts = pool(`${text}%`, sql`order by ${titles.foldedName} using ~<~`);
  const inOtherLanguages = sql`(select title_id from ${translations} where folded_name like ${`%${text}%`} limit ${SEARCH_POOL})`;
  return db
    .select()
    .from(titles)
    .where(
      sql`${titles.id} in (${anywhere ? sql`${starts} union ${pool(`%${text}%`, sql``)} union ${inOtherLanguages}` : starts})`,
    )
    .orderBy(
      desc(eq(titles.foldedName, folded)),
      desc(like(titles.foldedName, `${text}%`)),
      sql`coalesce(${titles.year}, ${titles.chartedYear}) desc nulls last`,
      titles.name,
    )
    .limit(limit);
}

export async function highestId(db: Database): Promise<number> {
  return (await db.select({ id: max(titles.id) }).from(titles))[0]?.id ?? 0;
}

export function save(db: Database, rows: TitleRow[]): Promise<void> {
  return writeMany(db, titles, rows, ["id"]);
}

export async function markMerged(db: Database, strayId: number, intoId: number): Promise<void> {
  await db
    .update(titles)
    .set({ mergedInto: intoId })
    .where(or(eq(titles.id, strayId), eq(titles.mergedInto, strayId)));
}
