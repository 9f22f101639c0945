import { eq, sql, type SQL } from "drizzle-orm";
import { chartRows, charts, titles } from "@/server/base/db/schema/catalog";
import { houseRounds, type HouseRound } from "@/server/base/db/schema/forecast";
import { rowsOf } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";
import { HOLDOVER_COUNT, WIDE_THEATERS } from "@/shared/rules/slate";

type Showing = { grossUsd: number; theaters: number | null };

/** What is known of a film before its first wide weekend. */
export type Debut = Pick<typeof titles.$inferSelect, "name" | "series" | "runtime" | "budget" | "certificate"> & {
  titleId: number;
  weekendStart: string;
  theaters: number | null;
  genres: string[];
  /** The weekend before, where it played in a few theaters first. */
  limitedRun: Showing | null;
};
export type Opening = Debut & { grossUsd: number };

/** A film in a chart's top ten, and what it made the weekend after. */
export type Hold = Showing & {
  titleId: number;
  chartedOn: string;
  totalUsd: number | null;
  earlierUsd: number | null;
  nextUsd: number | null;
};

/** The latest years that have a US chart before the weekend, newest first. */
export async function chartedYears(db: Database, before: string, most: number): Promise<number[]> {
  const rows = await rowsOf<{ year: number }>(
    db,
    sql`select distinct extract(year from weekend_start)::int as year from ${charts}
      where market = 'US' and weekend_start < ${before} order by year desc limit ${most}`,
  );
  return rows.map(({ year }) => year);
}

const playsWide = (row: string): SQL =>
  sql.raw(`coalesce(${row}.theaters >= ${WIDE_THEATERS},
    (t.wide or t.theaters >= ${WIDE_THEATERS}) and t.release_date <= ${row}.weekend_start + 2)`);

/** First wide weekends, leaving out films that were already playing wide when the charts begin. */
function openingsWhere(db: Database, condition: SQL): Promise<Opening[]> {
  return rowsOf(
    db,
    sql`
    select r.title_id as "titleId", r.weekend_start::text as "weekendStart", r.weekend_gross::float8 as "grossUsd",
      coalesce(r.theaters, t.theaters) as theaters, coalesce(to_json(t.genres), '[]') as genres,
      t.name, t.series, t.runtime, t.budget::float8, t.certificate, limited.showing as "limitedRun"
    from ${chartRows} r join ${charts} c using (market, weekend_start) join ${titles} t on t.id = r.title_id
    left join lateral (
      select json_build_object('grossUsd', weekend_gross, 'theaters', theaters) as showing from ${chartRows}
      where market = 'US' and weekend_start = r.weekend_start - 7 and title_id = r.title_id limit 1
    ) limited on true
    where r.market = 'US' and c.final and ${condition} and ${playsWide("r")}
      and r.weekend_start = (select min(run.weekend_start) from ${chartRows} run
        where run.title_id = r.title_id and run.market = 'US' and ${playsWide("run")})
      and (coalesce(r.week_no = 1, r.change_pct is null and t.release_date is null)
        or t.release_date between r.weekend_start - 4 and r.weekend_start + 2 or limited.showing is not null)
    order by r.weekend_start, t.name, r.title_id`,
  );
}

export function openingsBetween(db: Database, from: string, to: string): Promise<Opening[]> {
  return openingsWhere(db, sql`r.weekend_start between ${from} and ${to}`);
}

export function openingsOf(db: Database, titleIds: number[]): Promise<Opening[]> {
  return openingsWhere(db, sql`r.title_id = any(${sql.param(titleIds)}::int[])`);
}

/** Films in the series, or whose folded name starts with the stem. */
export async function likelyRelatives(db: Database, series: string | null, stem: string): Promise<number[]> {
  const rows = await rowsOf<{ id: number }>(
    db,
    sql`select id from ${titles} where kind = 'movie' and (series = ${series} or folded_name like ${`${stem}%`} escape '')`,
  );
  return rows.map(({ id }) => id);
}

export function holdsBetween(db: Database, from: string, to: string): Promise<Hold[]> {
  const grossAfter = (days: number): SQL => sql`(select weekend_gross::float8 from ${chartRows}
    where market = 'US' and weekend_start = r.weekend_start + ${days}::int and title_id = r.title_id)`;
  return rowsOf(
    db,
    sql`
    select title_id as "titleId", weekend_start::text as "chartedOn", weekend_gross::float8 as "grossUsd", theaters,
      total_gross::float8 as "totalUsd", ${grossAfter(-7)} as "earlierUsd", ${grossAfter(7)} as "nextUsd"
    from (
      select *, rank() over (partition by weekend_start order by weekend_gross desc) as place from ${chartRows}
      where market = 'US' and weekend_start between ${from} and ${to} and weekend_gross > 0
    ) r
    where place <= ${HOLDOVER_COUNT} order by weekend_start, place, title_id`,
  );
}

export async function findFrozen(db: Database, weekend: string): Promise<HouseRound | undefined> {
  const [row] = await db.select().from(houseRounds).where(eq(houseRounds.weekendStart, weekend));
  return row?.forecasts;
}

export async function freeze(db: Database, weekendStart: string, forecasts: HouseRound): Promise<void> {
  await db.insert(houseRounds).values({ weekendStart, forecasts }).onConflictDoNothing();
}
