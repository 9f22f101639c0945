import { and, between, desc, eq, getTableColumns, isNull, sql, type SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Language } from "@/shared/rules/languages";
import { titles } from "@/server/base/db/schema/catalog";
import {
  awards,
  credits,
  offers,
  ratings,
  releases,
  translations,
  trending,
  videos,
} from "@/server/base/db/schema/details";
import { isAnyOf, sharesWord, writeMany, writtenOnce } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";
import type { TitleRow } from "../titles/service";

const TABLES = { awards, availability: offers, credits, ratings, releases, translations, trending, videos };
/** Similar titles are chosen among this many, so a common genre costs no more in a large catalogue. */
const SIMILAR_POOL = 300;

export type ListKind = keyof typeof TABLES;
export type ListRow<K extends ListKind> = (typeof TABLES)[K]["$inferSelect"];

/** A trending list belongs to a region, and every other to a title. */
const ownerColumn = (kind: ListKind): PgColumn => (kind === "trending" ? trending.region : TABLES[kind].titleId);

export function listsOf<K extends ListKind>(db: Database, kind: K, owners: (number | string)[]): Promise<ListRow<K>[]> {
  return db
    .select()
    .from(TABLES[kind] as PgTable)
    .where(isAnyOf(ownerColumn(kind), owners))
    .orderBy(TABLES[kind].position) as Promise<unknown> as Promise<ListRow<K>[]>;
}

type AsJson<Row> = { [Field in keyof Row]: Row[Field] extends Date ? string : Row[Field] };
type PageLists = { [K in Exclude<ListKind, "translations" | "trending">]: AsJson<ListRow<K>>[] };

function listAsJson<K extends keyof PageLists>(kind: K): SQL<PageLists[K]> {
  const { titleId, position } = TABLES[kind];
  const columns = Object.entries(getTableColumns(TABLES[kind] as PgTable));
  const fields = columns.map(([field, column]) => sql`${sql.raw(`'${field}'`)}, ${column}`);
  return sql`(select coalesce(json_agg(json_build_object(${sql.join(fields, sql`, `)}) order by ${position}), '[]')
    from ${TABLES[kind]} where ${titleId} = ${sql.placeholder("titleId")})`;
}

const pageLists = writtenOnce((db) =>
  db
    .select({
      ratings: listAsJson("ratings"),
      credits: listAsJson("credits"),
      videos: listAsJson("videos"),
      awards: listAsJson("awards"),
      releases: listAsJson("releases"),
      availability: listAsJson("availability"),
    })
    .from(sql`(select) one_row`),
);

/** All the lists on a title's page, in one statement. */
export async function pageListsOf(db: Database, titleId: number): Promise<PageLists> {
  return (await pageLists(db).execute({ titleId }))[0] as PageLists;
}

export async function replaceLists<K extends ListKind>(
  db: Database,
  kind: K,
  owners: (number | string)[],
  rows: ListRow<K>[],
): Promise<void> {
  await db.delete(TABLES[kind] as PgTable).where(isAnyOf(ownerColumn(kind), owners));
  await writeMany(db, TABLES[kind] as PgTable, rows);
}

/** The film keeps any list that it has already. Each region's trending list is one list, so its rows all move. */
export async function moveLists(db: Database, strayId: number, intoId: number): Promise<void> {
  for (const table of Object.values(TABLES)) {
    const lacksOne = table === trending ? sql`true` : sql`not exists (select from ${table} where title_id = ${intoId})`;
    await db.execute(sql`update ${table} set title_id = ${intoId} where title_id = ${strayId} and ${lacksOne}`);
  }
  await db.update(credits).set({ personId: intoId }).where(eq(credits.personId, strayId));
}

export function translationsInto(
  db: Database,
  language: Language,
  titleIds: number[],
): Promise<ListRow<"translations">[]> {
  return db
    .select()
    .from(translations)
    .where(and(eq(translations.language, language), isAnyOf(translations.titleId, titleIds)));
}

export async function knownFor(db: Database, personId: number, limit: number): Promise<number[]> {
  const rows = await db
    .select({ id: titles.id })
    .from(titles)
    .leftJoin(ratings, eq(ratings.titleId, titles.id))
    .where(sql`${titles.id} in (select title_id from ${credits} where person_id = ${personId})`)
    .orderBy(sql`${ratings.audience} desc nulls last`, desc(titles.id))
    .limit(limit);
  return rows.map(({ id }) => id);
}

export function sharingGenres(
  db: Database,
  kind: TitleRow["kind"],
  genres: string[],
): Promise<Pick<TitleRow, "id" | "year" | "genres">[]> {
  const alike = and(
    eq(titles.kind, kind),
    sharesWord(titles.genres, genres),

    isNull(titles.mergedInto),
  );
  return db
    .select({ id: titles.id, year: titles.year, genres: titles.genres })
    .from(titles)
    .where(alike)
    .orderBy(desc(titles.id))
    .limit(SIMILAR_POOL);
}

export async function cinemaReleases(db: Database, from: string, to: string): Promise<number[]> {
  const rows = await db
    .selectDistinct({ id: releases.titleId })
    .from(releases)
    .where(and(eq(releases.type, "cinema"), between(releases.date, from, to)));
  return rows.map(({ id }) => id);
}
