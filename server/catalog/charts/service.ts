import type { ChartRow, ChartWeek, Market } from "@/shared/contracts/catalog";
import type { Revenue } from "@/shared/contracts/details";
import { openingWeekend, type Release } from "@/shared/rules/slate";
import { weekendOf, weeksBetween } from "@/shared/rules/weekends";
import type { Context } from "@/server/base/context";
import { found, Refusal } from "@/server/base/errors";
import { imagePath } from "../images/service";
import { digest } from "@/server/base/secrets";
import { unique } from "@/shared/lists";
import { refreshTitles } from "../titles/saving";
import { titlesById } from "../titles/service";
import * as queries from "./queries";

export type Chart = queries.Chart;
export type StoredRow = queries.StoredRow;

/** The figures of a row that gives only its weekend gross. */
export const NO_FIGURES = {
  totalGross: null,
  domesticTotal: null,
  intlTotal: null,
  theaters: null,
  weekNo: null,
  changePct: null,
};

// Derived when read, so charts may be imported in any order.
function weekNumber({ weekendStart, numbered, first, releaseDate }: queries.RowInRun): number | null {
  if (numbered?.weekNo) return numbered.weekNo + weeksBetween(numbered.weekendStart, weekendStart);
  const released = releaseDate && weekendOf(releaseDate);
  if (released && released <= first.weekendStart) return 1 + weeksBetween(released, weekendStart);
  // A first row that states a change was playing before our charts begin.
  return first.changePct === null ? 1 + weeksBetween(first.weekendStart, weekendStart) : null;
}

export function changeBetween(previousGross: number | undefined, gross: number): number | null {
  return previousGross ? Math.round((gross / previousGross - 1) * 1000) / 10 : null;
}

function toChartRow(row: queries.RowInRun): ChartRow {
  const { rank, titleId, name, weekendGross, domesticTotal, intlTotal, theaters, previous } = row;

  return {
    rank,
    titleId,
    name,
    posterPath: imagePath(row.poster),
    weekendGross,
    totalGross: row.totalGross ?? (domesticTotal !== null && intlTotal !== null ? domesticTotal + intlTotal : null),
    domesticTotal,
    intlTotal,
    weekNo: weekNumber(row),
    changePct: row.changePct ?? changeBetween(previous?.weekendGross, weekendGross),
    theaters,
  };
}

export async function rowsOfChart(ctx: Context, chart: Chart): Promise<ChartRow[]> {
  return (await queries.rowsInRun(ctx.db, chart)).map(toChartRow);
}

export function chartsOf(ctx: Context, market: Market, weekends: string[]): Promise<Chart[]> {
  return queries.findCharts(ctx.db, market, weekends);
}

export function latestChart(ctx: Context, market: Market, before?: string): Promise<Chart | undefined> {
  return queries.latestChart(ctx.db, market, before);
}

export async function chartWeek(ctx: Context, market: Market, weekend?: string): Promise<ChartWeek> {
  const chart = found(weekend ? (await chartsOf(ctx, market, [weekend]))[0] : await latestChart(ctx, market), "chart");
  return { market, weekendStart: chart.weekendStart, final: chart.final, rows: await rowsOfChart(ctx, chart) };
}

export function chartRowsBetween(ctx: Context, from: string, to: string): Promise<StoredRow[]> {
  return queries.rowsBetween(ctx.db, from, to);
}

export async function chartRowsOf(ctx: Context, market: Market, weekend: string): Promise<StoredRow[]> {
  return (await chartRowsBetween(ctx, weekend, weekend)).filter((row) => row.market === market);
}

export async function grossesOf(
  ctx: Context,
  film: Release & { id: number },
): Promise<Revenue & { lastCharted: string | null }> {
  const all = await queries.runOf(ctx.db, film.id);
  const home = all.filter((row) => row.market === "US");
  const opening = home.find((row) => row.weekNo === 1) ?? home.find((row) => row.weekendStart === openingWeekend(film));
  const domestic = (row: StoredRow): number | null =>
    (row.market === "US" ? row.totalGross : null) ?? row.domesticTotal;
  const abroad = (row: StoredRow): number | null => {
    const atHome = row.domesticTotal ?? home.find((one) => one.weekendStart === row.weekendStart)?.totalGross;
    return (
      row.intlTotal ??
      (row.market === "WW" && row.totalGross && atHome && row.totalGross > atHome ? row.totalGross - atHome : null)
    );
  };
  return {
    openingUsd: opening?.final ? opening.weekendGross : null,
    openingTheaters: opening?.theaters ?? null,
    charted: home.length > 0,
    domesticUsd: all.map(domestic).findLast(Boolean) ?? null,
    internationalUsd: all.map(abroad).findLast(Boolean) ?? null,
    lastCharted: home.at(-1)?.weekendStart ?? null,
  };
}

export function chartDigest(final: boolean, rows: StoredRow[]): string {
  const content = rows
    .toSorted((a, b) => a.titleId - b.titleId)
    .map((r) => [
      r.titleId,
      r.rank,
      r.weekendGross,
      r.totalGross,
      r.domesticTotal,
      r.intlTotal,
      r.theaters,
      r.weekNo,
      r.changePct,
      ...(r.maybeCut ? ["maybe cut"] : []),
    ]);
  return digest(JSON.stringify([final, content]));
}

/** Returns whether anything differed from the stored chart. */
export async function saveChart(
  ctx: Context,
  chart: Pick<Chart, "market" | "weekendStart" | "final">,
  rows: StoredRow[],
): Promise<boolean> {
  const fingerprint = chartDigest(chart.final, rows);
  const [stored] = await chartsOf(ctx, chart.market, [chart.weekendStart]);
  if (stored?.digest === fingerprint) return false;
  const before = stored ? await keepAsPrevious(ctx, stored) : [];
  await queries.replaceChart(ctx.db, { ...chart, digest: fingerprint, publishedAt: ctx.now() }, rows);
  await refreshTitles(ctx, filmsOn([...before, ...rows]));
  return true;
}

const filmsOn = (rows: StoredRow[]): number[] => unique(rows.map((row) => row.titleId));

async function keepAsPrevious(ctx: Context, { market, weekendStart, final, publishedAt }: Chart): Promise<StoredRow[]> {
  const rows = await chartRowsOf(ctx, market, weekendStart);
  await queries.savePrevious(ctx.db, { market, weekendStart, final, publishedAt, rows });
  return rows;
}

export function previousVersionOf(
  ctx: Context,
  market: Market,
  weekend: string,
): Promise<queries.PreviousChart | undefined> {
  return queries.findPrevious(ctx.db, market, weekend);
}

export async function deleteChart(ctx: Context, market: Market, weekend: string): Promise<void> {
  const chart = found((await chartsOf(ctx, market, [weekend]))[0], "chart");
  const rows = await keepAsPrevious(ctx, chart);
  await queries.deleteChart(ctx.db, chart);
  await refreshTitles(ctx, filmsOn(rows));
}

/** Swaps a chart with its previous version, or brings a deleted one back. */
export async function revertChart(ctx: Context, market: Market, weekendStart: string): Promise<void> {
  const { final, rows } = found(await previousVersionOf(ctx, market, weekendStart), "earlier version of that chart");
  const films = await titlesById(
    ctx,
    rows.map((row) => row.titleId),
  );
  const linked = rows.map((row) => ({ ...row, titleId: films.get(row.titleId)?.mergedInto ?? row.titleId }));
  if (filmsOn(linked).length < rows.length)
    throw new Refusal("invalid", "Two films of the earlier version have since been merged, so it cannot be put back.");
  await saveChart(ctx, { market, weekendStart, final }, linked);
}

export async function moveChartRows(ctx: Context, strayId: number, intoId: number): Promise<void> {
  for (const { market, weekendStart, final } of await queries.runOf(ctx.db, strayId)) {
    const rows = await chartRowsOf(ctx, market, weekendStart);
    if (rows.some((row) => row.titleId === intoId)) {
      throw new Refusal(
        "invalid",
        `Both films are on the ${market} chart of ${weekendStart}, so they are different films.`,
      );
    }
    const moved = rows.map((row) => (row.titleId === strayId ? { ...row, titleId: intoId } : row));
    await saveChart(ctx, { market, weekendStart, final }, moved);
  }
}

export async function finalTotalBefore(
  ctx: Context,
  titleId: number,
  market: Market,
  weekend: string,
): Promise<number> {
  const earlier = (await queries.runOf(ctx.db, titleId)).filter(
    (row) => row.final && row.market === market && row.weekendStart < weekend,
  );
  return Math.max(0, ...earlier.map((row) => row.totalGross ?? 0));
}
