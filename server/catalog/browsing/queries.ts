import { and, desc, eq, getTableColumns, gt, isNotNull, isNull, lte, notExists, sql, type SQL } from "drizzle-orm";
import { chartRows, titles } from "@/server/base/db/schema/catalog";
import { offers, ratings } from "@/server/base/db/schema/details";
import { isAnyOf, rowsOf, sharesWord } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";
import type { TitleRow } from "../titles/service";
import { yearOf } from "@/shared/rules/calendar";

type Streaming = { region: string; services: string[] };
type Wish = { genres: string[]; minutes?: number; streaming?: Streaming; today: string };

export type Fitting = Pick<TitleRow, "id" | "kind" | "name" | "poster" | "year" | "runtime" | "genres">;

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

/** Hops along the index from one service to the next, where `distinct` would read every offer. */
export async function servicesIn(db: Database, region: string): Promise<string[]> {
  const streaming = sql`select min(service) from ${offers} where region = ${region} and type = 'stream'`;
  const rows = await rowsOf<{ name: string }>(
    db,
    sql`
      with recursive found(name) as (${streaming} union all select (${streaming} and service > name) from found where name is not null)
      select name from found where name is not null`,
  );
  return rows.map(({ name }) => name);
}

function streamsAs({ region, services }: Streaming): SQL | undefined {
  return and(
    eq(offers.region, region),
    eq(offers.type, "stream"),
    services.length ? isAnyOf(offers.service, services) : undefined,
  );
}

export function streamingOffers(
  db: Database,
  wish: Streaming,
  titleIds: number[],
): Promise<{ titleId: number; service: string }[]> {
  return db
    .selectDistinct({ titleId: offers.titleId, service: offers.service })
    .from(offers)
    .where(and(streamsAs(wish), isAnyOf(offers.titleId, titleIds)))
    .orderBy(offers.service);
}

/** The best rated and then the unrated. Each part is read in an index's order, so it stops at the limit. */
export async function bestFitting(db: Database, wish: Wish, limit: number): Promise<Fitting[]> {
  const { id, kind, name, poster, year, runtime, genres } = titles;
  const columns = { id, kind, name, poster, year, runtime, genres };
  const fits = and(
    isNull(titles.mergedInto),
    sharesWord(genres, wish.genres),
    sql`coalesce(${titles.releaseDate} <= ${wish.today}, ${year} <= ${yearOf(wish.today)}, true)`,
    wish.minutes ? lte(runtime, wish.minutes) : undefined,
    wish.streaming && sql`${id} in (select ${offers.titleId} from ${offers} where ${streamsAs(wish.streaming)})`,
  );
  const isRated = and(eq(ratings.titleId, id), isNotNull(ratings.audience));
  const rated = await db
    .select(columns)
    .from(titles)
    .innerJoin(ratings, isRated)
    .where(fits)
    .orderBy(desc(ratings.audience), desc(ratings.titleId))
    .limit(limit);
  if (rated.length === limit) return rated;
  const unrated = and(fits, notExists(db.select().from(ratings).where(isRated)));
  return [
    ...rated,
    ...(await db
      .select(columns)
      .from(titles)
      .where(unrated)
      .orderBy(desc(id))
      .limit(limit - rated.length)),
  ];
}
