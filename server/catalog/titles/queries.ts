import { and, between, eq, getTableColumns, isNull, max, not, or, sql } from "drizzle-orm";
import { chartRows, searchWords, seasons, titles } from "@/server/base/db/schema/catalog";
import { ratings, translations } from "@/server/base/db/schema/details";
import { intArray, isAnyOf, rowsOf, writeMany, writtenOnce } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";

export type TitleRow = typeof titles.$inferSelect;
export type BriefTitle = Pick<TitleRow, "id" | "kind" | "name" | "poster" | "year">;

export type Identifier = "feedKey" | "imdbId" | "tvdbId" | "tmdbId";
type Translation = typeof translations.$inferSelect;

/** A stored title as search knows it, and what the other tables say of it. */
export type TitleFacts = Pick<TitleRow, "id" | "name" | "standing" | "chartedYear"> & {
  premiereYear: number | null;
  bestWeekendUsd: number | null;
  hasDetails: boolean;
  otherNames: string[];
};

export const NO_VALUES = Object.fromEntries(
  Object.keys(getTableColumns(titles)).map((field) => [field, null]),
) as Record<keyof TitleRow, null>;

const isCurrent = isNull(titles.mergedInto);

const byIds = writtenOnce((db) =>
  db
    .select()
    .from(titles)
    .where(isAnyOf(titles.id, sql.placeholder("ids"))),
);

export function findByIds(db: Database, ids: number[]): Promise<TitleRow[]> {
  return byIds(db).execute({ ids });
}

const briefsByIds = writtenOnce((db) => {
  const { id, kind, name, poster, year } = titles;
  return db
    .select({ id, kind, name, poster, year })
    .from(titles)
    .where(isAnyOf(id, sql.placeholder("ids")));
});

export function findBriefs(db: Database, ids: number[]): Promise<BriefTitle[]> {
  return briefsByIds(db).execute({ ids });
}

export function findByKeysOrNames(db: Database, keys: string[], foldedNames: string[]): Promise<TitleRow[]> {
  return db
    .select()
    .from(titles)
    .where(or(isAnyOf(titles.feedKey, keys), isAnyOf(titles.foldedName, foldedNames)))
    .orderBy(titles.id);
}

export function findByIdentifier(db: Database, source: Identifier, ids: string[]): Promise<TitleRow[]> {
  return db.select().from(titles).where(isAnyOf(titles[source], ids)).orderBy(titles.id);
}

/** With `lacking`, leaves out the titles that have such an identifier, of which a common name may have thousands. */
export function findNamesakes(db: Database, foldedNames: string[], lacking?: Identifier): Promise<TitleRow[]> {
  const mayLack = lacking && or(isNull(titles[lacking]), not(isCurrent));
  return db
    .select()
    .from(titles)
    .where(and(isAnyOf(titles.foldedName, foldedNames), mayLack))
    .orderBy(titles.id);
}

export function filmsReleased(db: Database, from: string, to: string): Promise<TitleRow[]> {
  return db
    .select()
    .from(titles)
    .where(and(eq(titles.kind, "movie"), between(titles.releaseDate, from, to), isCurrent))
    .orderBy(sql`${titles.theaters} desc nulls last`, titles.name);
}

export function factsOf(db: Database, ids: number[]): Promise<TitleFacts[]> {
  return rowsOf(
    db,
    sql`
    select t.id, t.name, t.standing, run.*,
      (select year from ${seasons} where show_id = t.id and number = 1) as "premiereYear",
      coalesce(
        (select true from ${seasons} where show_id = t.id limit 1),
        (select true from ${ratings} where title_id = t.id), false) as "hasDetails",
      to_json(array(
        select name from ${translations} where title_id = t.id and name is not null
        union all select name from ${titles} where merged_into = t.id)) as "otherNames"
    from ${titles} t cross join lateral (
      select max(weekend_gross)::float8 as "bestWeekendUsd",
        extract(year from min(weekend_start - 7 * (least(coalesce(week_no, 1), 5000) - 1)))::int as "chartedYear"
      from ${chartRows} where title_id = t.id
    ) run
    where t.id = any(${intArray(ids)})`,
  );
}

export async function hasUnindexed(db: Database): Promise<boolean> {
  return (
    (await db.select({ id: titles.id }).from(titles).where(isNull(titles.standing)).orderBy(titles.id).limit(1))
      .length > 0
  );
}

export function lockUnindexed(db: Database, limit: number): Promise<TitleRow[]> {
  return db.select().from(titles).where(isNull(titles.standing)).orderBy(titles.id).limit(limit).for("no key update");
}

/** Until then the planner takes a newly filled index to be empty. */
export async function refreshSearchStatistics(db: Database): Promise<void> {
  for (const table of [titles, searchWords]) await db.execute(sql`analyze ${table}`);
}

export function translationsOf(db: Database, ids: number[]): Promise<Translation[]> {
  return db.select().from(translations).where(isAnyOf(translations.titleId, ids));
}

export function saveTranslations(db: Database, rows: Translation[]): Promise<void> {
  return writeMany(db, translations, rows, ["titleId", "language"]);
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
