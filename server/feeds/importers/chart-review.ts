import { groupBy } from "@/shared/lists";
import { describeDoubt, doubtsIn, type Doubt } from "@/shared/rules/doubts";
import type { StoredRow } from "@/server/catalog/charts/service";
import { openDoubts } from "@/server/game/settlement/doubts";
import { describePlace } from "../formats/problems";
import type { TitleIndex } from "../matching/title-index";
import type { WholeChart } from "../storing/changes";
import type { ChartRecord } from "./chart-fields";
import type { Import } from "./importer";

const MOST_PREVIEWED = 4;

type Reviewed = {
  chart: WholeChart;
  films: Map<ChartRecord, number>;
  stored: WholeChart | undefined;
  weekBefore: StoredRow[];
  removed: StoredRow[];
};

function odditiesOf({ chart, films, weekBefore }: Reviewed): string[] {
  const sharedRanks = [...groupBy(films.keys(), (record) => record.rank)]
    .filter(([rank, sharing]) => rank && sharing.some((record) => record.weekendGross !== sharing[0].weekendGross))
    .map(
      ([rank, sharing]) =>
        `${chart.weekendStart}: rank ${rank} is given to ${sharing.map(({ name }) => name).join(" and ")}`,
    );
  const totals = new Map(weekBefore.map((row) => [row.titleId, row.totalGross]));
  const fallenTotals = [...films]
    .filter(([{ totalGross }, id]) => totalGross && totalGross < (totals.get(id) ?? 0))
    .map(
      ([{ place, name, totalGross }, id]) =>
        `${describePlace(place)}: the total of ${name} fell from ${totals.get(id)} to ${totalGross}`,
    );
  return [...sharedRanks, ...fallenTotals];
}

async function doubtsOf({ ctx }: Import, { chart, stored }: Reviewed): Promise<Doubt<StoredRow>[]> {
  const estimates = new Map(
    chart.final && !stored?.final ? stored?.rows.map((row) => [row.titleId, row.weekendGross]) : [],
  );
  const rows = chart.rows.map((row) =>
    estimates.has(row.titleId) ? { ...row, estimate: estimates.get(row.titleId) } : row,
  );
  // Only a weekend that has had a chart can have earlier estimates or confirmed grosses.
  return stored && chart.market === "US" ? openDoubts(ctx, chart.weekendStart, rows) : doubtsIn(rows);
}

/** Reports what is odd or doubtful in a chart and, on a dry run, the chart as it would be. */
export async function reportOnChart(job: Import, index: TitleIndex, reviewed: Reviewed): Promise<void> {
  const { report } = job;
  const { market, weekendStart, final, rows } = reviewed.chart;
  const places = new Map([...reviewed.films].map(([record, id]) => [id, record.place]));
  const doubts = await doubtsOf(job, reviewed);
  const reasons = new Map(doubts.map((doubt) => [doubt.row.titleId, describeDoubt(doubt)]));
  for (const { row } of doubts) {
    const place = places.get(row.titleId);
    const gross = `$${row.weekendGross.toLocaleString("en-US")} for ${index.get(row.titleId).name}`;
    report.warnings.push(
      `${place ? describePlace(place) : weekendStart}: ${gross} is doubtful: ${reasons.get(row.titleId)}`,
    );
  }
  report.warnings.push(...odditiesOf(reviewed));

  if (!report.dryRun || report.charts.length >= MOST_PREVIEWED) return;
  report.charts.push({
    market,
    weekendStart,
    final,
    removed: reviewed.removed.map(({ titleId }) => ({ id: titleId, name: index.get(titleId).name })),
    rows: rows
      .toSorted((a, b) => a.rank - b.rank)
      .map(({ titleId, rank, weekendGross, totalGross }) => ({
        titleId,
        rank,
        weekendGross,
        totalGross,
        line: places.get(titleId)?.line ?? null,
        name: index.get(titleId).name,
        doubt: reasons.get(titleId) ?? null,
      })),
  });
}
