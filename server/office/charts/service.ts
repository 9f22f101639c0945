import type { ChartKey, PublishedChart, RowChanges } from "@/shared/contracts/chart-edits";
import type { SettlementReport } from "@/shared/contracts/settlement";
import { withChangedRow, withNewRow, withoutRow } from "@/shared/rules/chart-ranks";
import { canBeFinal } from "@/shared/rules/checklist";
import { addWeeks, isLocked, lastLock } from "@/shared/rules/weekends";
import type { Context } from "@/server/base/context";
import { found, Refusal } from "@/server/base/errors";
import * as charts from "@/server/catalog/charts/service";
import { titleOf } from "@/server/catalog/titles/service";
import { entrantsOf } from "@/server/game/predictions/closing";
import { changeThenSettle } from "@/server/game/settlement/releasing";

type Row = charts.StoredRow;

export async function publishedChart(ctx: Context, { market, weekend }: ChartKey): Promise<PublishedChart> {
  const [chart] = await charts.chartsOf(ctx, market, [weekend]);
  const previous = await charts.previousVersionOf(ctx, market, weekend);
  return {
    chart: chart
      ? {
          final: chart.final,
          publishedAt: chart.publishedAt?.toISOString() ?? null,
          rows: await charts.rowsOfChart(ctx, chart),
        }
      : null,
    previous: previous
      ? {
          final: previous.final,
          publishedAt: previous.publishedAt?.toISOString() ?? null,
          rowCount: previous.rows.length,
          topGross: previous.rows.reduce((top, row) => Math.max(top, row.weekendGross), 0),
        }
      : null,
    players: market === "US" ? await entrantsOf(ctx, weekend) : 0,
  };
}

async function storedChart(ctx: Context, { market, weekend }: ChartKey): Promise<{ final: boolean; rows: Row[] }> {
  const [chart] = await charts.chartsOf(ctx, market, [weekend]);
  return { final: found(chart, "chart").final, rows: await charts.chartRowsOf(ctx, market, weekend) };
}

/** Keeps the rules that an import keeps, so that no edit scores a weekend early. */
async function store(ctx: Context, { market, weekend }: ChartKey, final: boolean, rows: Row[]): Promise<void> {
  if (!isLocked(lastLock(weekend), ctx.now()))
    throw new Refusal("invalid", `The weekend of ${weekend} is still open for predictions.`);
  if (final && !canBeFinal(weekend, ctx.now()))
    throw new Refusal("invalid", `The chart of ${weekend} cannot be final until Sunday has ended in New York.`);
  const dated = rows.map((row) => ({ ...row, weekendStart: weekend }));
  await charts.saveChart(ctx, { market, weekendStart: weekend, final }, dated);
}

export function setStage(ctx: Context, key: ChartKey, final: boolean): Promise<SettlementReport> {
  return changeThenSettle(ctx, async (inner) => store(inner, key, final, (await storedChart(inner, key)).rows));
}

export function removeChart(ctx: Context, { market, weekend }: ChartKey): Promise<SettlementReport> {
  return changeThenSettle(ctx, (inner) => charts.deleteChart(inner, market, weekend));
}

export function putBack(ctx: Context, { market, weekend }: ChartKey): Promise<SettlementReport> {
  return changeThenSettle(ctx, (inner) => charts.revertChart(inner, market, weekend));
}

export function moveChart(ctx: Context, from: ChartKey, to: string, restore: boolean): Promise<SettlementReport> {
  const { market, weekend } = from;
  return changeThenSettle(ctx, async (inner) => {
    const { final, rows } = await storedChart(inner, from);
    const [there] = await charts.chartsOf(inner, market, [to]);
    if (to === weekend) throw new Refusal("invalid", "The chart is on that weekend already.");
    if (there?.final)
      throw new Refusal("invalid", `The weekend of ${to} has a final chart. Move or delete that one first.`);
    await store(inner, { market, weekend: to }, final, rows);
    await (restore ? charts.revertChart : charts.deleteChart)(inner, market, weekend);
  });
}

/** The figures that go with a new gross, unless they are given too. */
async function followingFigures(ctx: Context, row: Row, weekendGross: number): Promise<Partial<Row>> {
  if (weekendGross === row.weekendGross) return {};
  const weekBefore = await charts.chartRowsOf(ctx, row.market, addWeeks(row.weekendStart, -1));
  const canBeDerived = weekBefore.some(({ titleId }) => titleId === row.titleId);
  return {
    totalGross: row.totalGross === row.weekendGross ? weekendGross : row.totalGross,
    changePct: canBeDerived ? null : row.changePct,
  };
}

export function saveRow(ctx: Context, key: ChartKey, titleId: number, changes: RowChanges): Promise<SettlementReport> {
  return changeThenSettle(ctx, async (inner) => {
    const { final, rows } = await storedChart(inner, key);
    const before = rows.find((row) => row.titleId === titleId);
    const film = await titleOf(inner, changes.titleId ?? titleId);
    const weekendGross = changes.weekendGross ?? before?.weekendGross;
    if (film.kind !== "movie") throw new Refusal("invalid", `${film.name} is not a film.`);
    if (rows.some((row) => row !== before && row.titleId === film.id))
      throw new Refusal("invalid", `${film.name} has a row on this chart already.`);
    if (weekendGross === undefined) throw new Refusal("invalid", "A new row needs its weekend gross.");

    const given = { ...changes, titleId: film.id, weekendGross };
    const edited = before
      ? withChangedRow(rows, before, { ...before, ...(await followingFigures(inner, before, weekendGross)), ...given })
      : withNewRow(rows, { market: key.market, weekendStart: key.weekend, rank: 0, ...charts.NO_FIGURES, ...given });
    await store(inner, key, final, edited);
  });
}

export function removeRow(ctx: Context, key: ChartKey, titleId: number): Promise<SettlementReport> {
  return changeThenSettle(ctx, async (inner) => {
    const { final, rows } = await storedChart(inner, key);
    const gone = rows.find((row) => row.titleId === titleId);
    const rest = withoutRow(rows, found(gone, "row"));
    if (!rest.length) throw new Refusal("invalid", "That is the only row. Delete the chart instead.");
    await store(inner, key, final, rest);
  });
}
