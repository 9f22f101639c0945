import { and, between, desc, eq, getTableColumns, lt, sql, type SQL } from "drizzle-orm";
import type { Market } from "@/shared/contracts/catalog";
import { chartRows, charts, previousCharts, titles, type ChartRowValues } from "@/server/base/db/schema/catalog";
import { isAnyOf, writeMany, writtenOnce } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";

export type Chart = typeof charts.$inferSelect;
export type StoredRow = ChartRowValues;
export type PreviousChart = typeof previousCharts.$inferSelect;
type Appearance = Pick<StoredRow, "weekendStart" | "weekendGross" | "weekNo" | "changePct">;
export type RowInRun = StoredRow & {
  name: string;
  poster: string | null;
  releaseDate: string | null;
  previous: Appearance | null;
  numbered: Appearance | null;
  first: Appearance;
};

const rowsOfChart = (chart: Pick<Chart, "market" | "weekendStart">): SQL | undefined =>
  and(eq(chartRows.market, chart.market), eq(chartRows.weekendStart, chart.weekendStart));

export function findCharts(db: Database, market: Market, weekends: string[]): Promise<Chart[]> {
  return db
    .select()
    .from(charts)
    .where(and(eq(charts.market, market), isAnyOf(charts.weekendStart, weekends)));
}

export async function latestChart(db: Database, market: Market, before?: string): Promise<Chart | undefined> {
  const [chart] = await db
    .select()
    .from(charts)
    .where(and(eq(charts.market, market), before ? lt(charts.weekendStart, before) : undefined))
    .orderBy(desc(charts.weekendStart))
    .limit(1);
  return chart;
}

function appearance<T>(condition: string, order: "asc" | "desc"): SQL<T> {
  return sql<T>`(
    select json_build_object('weekendStart', run.weekend_start, 'weekendGross', run.weekend_gross, 'weekNo', run.week_no, 'changePct', run.change_pct)
    from ${chartRows} run where run.title_id = chart_rows.title_id and run.market = chart_rows.market and ${sql.raw(condition)}
    order by run.weekend_start ${sql.raw(order)} limit 1)`;
}

/** A chart's rows, each with the points of its run from which a missing week number and change are derived. */
export function rowsInRun(db: Database, chart: Chart): Promise<RowInRun[]> {
  return db
    .select({
      ...getTableColumns(chartRows),
      name: titles.name,
      poster: titles.poster,
      releaseDate: titles.releaseDate,
      previous: appearance<Appearance | null>("run.weekend_start = chart_rows.weekend_start - 7", "desc"),
      numbered: appearance<Appearance | null>(
        "run.weekend_start <= chart_rows.weekend_start and run.week_no is not null",
        "desc",
      ),
      first: appearance<Appearance>("true", "asc"),
    })
    .from(chartRows)
    .innerJoin(titles, eq(titles.id, chartRows.titleId))
    .where(rowsOfChart(chart))
    .orderBy(desc(chartRows.weekendGross), chartRows.rank, titles.name);
}

export function rowsBetween(db: Database, from: string, to: string): Promise<StoredRow[]> {
  const inRange = and(isAnyOf(chartRows.market, ["US", "WW"]), between(chartRows.weekendStart, from, to));
  return db.select().from(chartRows).where(inRange).orderBy(chartRows.weekendStart);
}

const runOfTitle = writtenOnce((db) =>
  db
    .select({ ...getTableColumns(chartRows), final: charts.final })
    .from(chartRows)
    .innerJoin(charts, and(eq(charts.market, chartRows.market), eq(charts.weekendStart, chartRows.weekendStart)))
    .where(eq(chartRows.titleId, sql.placeholder("titleId")))
    .orderBy(chartRows.weekendStart),
);

export function runOf(db: Database, titleId: number): Promise<(StoredRow & { final: boolean })[]> {
  return runOfTitle(db).execute({ titleId });
}

export async function replaceChart(db: Database, chart: Chart, rows: StoredRow[]): Promise<void> {
  await db
    .insert(charts)
    .values(chart)
    .onConflictDoUpdate({ target: [charts.market, charts.weekendStart], set: chart });
  await db.delete(chartRows).where(rowsOfChart(chart));
  await writeMany(
    db,
    chartRows,
    rows.map((row) => ({ ...row, maybeCut: row.maybeCut ?? false })),
  );
}

export async function deleteChart(db: Database, chart: Chart): Promise<void> {
  await db.delete(chartRows).where(rowsOfChart(chart));
  await db.delete(charts).where(and(eq(charts.market, chart.market), eq(charts.weekendStart, chart.weekendStart)));
}

export async function savePrevious(db: Database, chart: PreviousChart): Promise<void> {
  await db
    .insert(previousCharts)
    .values(chart)
    .onConflictDoUpdate({ target: [previousCharts.market, previousCharts.weekendStart], set: chart });
}

export async function findPrevious(db: Database, market: Market, weekend: string): Promise<PreviousChart | undefined> {
  const [chart] = await db
    .select()
    .from(previousCharts)
    .where(and(eq(previousCharts.market, market), eq(previousCharts.weekendStart, weekend)));
  return chart;
}

export async function weekendsOf(db: Database, market: Market): Promise<string[]> {
  return (await db.select().from(charts).where(eq(charts.market, market)).orderBy(desc(charts.weekendStart))).map(
    (chart) => chart.weekendStart,
  );
}
