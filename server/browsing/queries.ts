import { and, desc, eq, getTableColumns, gt, isNotNull, isNull, lte, sql } from "drizzle-orm";
import { chartRows, titles } from "../db/schema/catalog";
import { offers, ratings } from "../db/schema/details";
import { isAnyOf } from "../db/sql";
import type { Database } from "../db/store";
import type { TitleRow } from "../titles/service";

type Wish = { genres: string[]; minutes: number | undefined; region: string; services: string[]; today: string };

const isFilm = and(eq(titles.kind, "movie"), isNull(titles.mergedInto));

export function upcoming(db: Database, today: string, limit: number): Promise<TitleRow[]> {
  return db
    .select()
    .from(titles)
    .where(and(isFilm, gt(titles.releaseDate, today)))
    .orderBy(titles.releaseDate, titles.id)
    .limit(limit);
}

export function topRated(db: Database, limit: number): Promise<TitleRow[]> {
  return db
    .select(getTableColumns(titles))
    .from(ratings)
    .innerJoin(titles, eq(titles.id, ratings.titleId))
    .where(and(isFilm, isNotNull(ratings.audience)))
    .orderBy(desc(ratings.audience), sql`${ratings.criticC} desc nulls last`, titles.id)
    .limit(limit);
}

export function topGrossing(db: Database, after: string, limit: number): Promise<TitleRow[]> {
  return db
    .select(getTableColumns(titles))
    .from(chartRows)
    .innerJoin(titles, eq(titles.id, chartRows.titleId))
    .where(and(eq(chartRows.market, "US"), gt(chartRows.weekendStart, after)))
    .groupBy(titles.id)
    .orderBy(sql`sum(${chartRows.weekendGross}) desc`)
    .limit(limit);
}

export async function servicesIn(db: Database, region: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ name: offers.service })
    .from(offers)
    .where(and(eq(offers.region, region), eq(offers.type, "stream")))
    .orderBy(offers.service);
  return rows.map(({ name }) => name);
}

export function bestFitting(
  db: Database,
  { genres, minutes, region, services, today }: Wish,
  limit: number,
): Promise<(TitleRow & { services: string[] })[]> {
  const streams = and(
    eq(offers.titleId, titles.id),
    eq(offers.region, region),
    eq(offers.type, "stream"),
    services.length ? isAnyOf(offers.service, services) : undefined,
  );
  return db
    .select({
      ...getTableColumns(titles),
      services: sql<
        string[]
      >`(select coalesce(json_agg(distinct ${offers.service}), '[]') from ${offers} where ${streams})`,
    })
    .from(titles)
    .leftJoin(ratings, eq(ratings.titleId, titles.id))
    .where(
      and(
        isNull(titles.mergedInto),
        sql`exists (select from unnest(${titles.genres}) genre where lower(genre) = any(${sql.param(genres)}::text[]))`,
        sql`coalesce(${titles.releaseDate} <= ${today}, true)`,
        minutes ? lte(titles.runtime, minutes) : undefined,
        services.length ? sql`exists (select from ${offers} where ${streams})` : undefined,
      ),
    )
    .orderBy(sql`${ratings.audience} desc nulls last`, desc(titles.id))
    .limit(limit);
}
