import type { ImportOptions, ImportReport } from "@/shared/contracts/imports";
import { groupBy } from "@/shared/lists";
import { addWeeks } from "@/shared/rules/weekends";
import { announceMilestones } from "@/server/catalog/alerts/service";
import { chartRowsOf, chartsOf, saveChart, type StoredRow } from "@/server/catalog/charts/service";
import type { Context } from "@/server/base/context";
import { readCharts, type ChartRecord, type GivenChart } from "./chart-file";
import { matchFilms } from "../matching/chart-matching";
import { describePlace } from "../formats/problems";
import { advance } from "../progress";
import type { FeedFile } from "../formats/rows";
import { TitleIndex } from "../matching/title-index";

function storedRows({ market, weekendStart }: GivenChart, films: Map<ChartRecord, number>): StoredRow[] {
  const rankByGross = new Map<number, number>();
  const grosses = [...films.keys()].map((record) => record.weekendGross).sort((a, b) => b - a);
  for (const [at, gross] of grosses.entries()) if (!rankByGross.has(gross)) rankByGross.set(gross, at + 1);

  return [...films].map(([record, titleId]) => ({
    market,
    weekendStart,
    titleId,
    rank: record.rank ?? rankByGross.get(record.weekendGross) ?? 1,
    weekendGross: record.weekendGross,
    totalGross: record.totalGross ?? null,
    domesticTotal: record.domesticTotal ?? null,
    intlTotal: record.intlTotal ?? null,
    theaters: record.theaters ?? null,
    // A Friday opener has played 3 days by its first Sunday, and a Monday opener 7.
    weekNo: record.weekNo ?? (record.days ? Math.ceil(record.days / 7) : null),
    changePct: record.changePct ?? null,
  }));
}

async function warnOfOddities(
  ctx: Context,
  chart: GivenChart,
  films: Map<ChartRecord, number>,
  report: ImportReport,
): Promise<void> {
  for (const [rank, sharing] of groupBy(chart.records, (record) => record.rank)) {
    const differ = sharing.some((record) => record.weekendGross !== sharing[0].weekendGross);
    if (rank && differ)
      report.warnings.push(
        `${chart.weekendStart}: rank ${rank} is given to ${sharing.map(({ name }) => name).join(" and ")}`,
      );
  }
  const previous = addWeeks(chart.weekendStart, -1);
  const rows = await chartRowsOf(ctx, chart.market, previous);
  const totals = new Map(rows.map((row) => [row.titleId, row.totalGross]));
  for (const [{ place, name, totalGross }, id] of films) {
    if (totalGross && totalGross < (totals.get(id) ?? 0))
      report.warnings.push(
        `${describePlace(place)}: the total of ${name} fell from ${totals.get(id)} to ${totalGross}`,
      );
  }
}

export async function importCharts(
  ctx: Context,
  files: FeedFile[],
  options: ImportOptions,
  report: ImportReport,
): Promise<void> {
  const given: GivenChart[] = [];
  for (const file of files) given.push(...(await readCharts(ctx, file, options, report)));
  const index = await TitleIndex.load(
    ctx,
    given.flatMap((chart) => chart.records),
  );
  // Oldest first, so that each chart's names are matched against the weeks before it.
  given.sort((a, b) => a.weekendStart.localeCompare(b.weekendStart));

  let done = 0;
  for (const versions of groupBy(given, (chart) => `${chart.market} ${chart.weekendStart}`).values()) {
    await advance(ctx, "storing", done, report.rows);
    done += versions[0].records.length;
    const chart = versions.findLast((version) => version.final) ?? versions.at(-1) ?? versions[0];
    const { market, weekendStart, final } = chart;
    const [stored] = await chartsOf(ctx, market, [weekendStart]);
    const isOutdated = stored?.final && !final;
    for (const unused of versions.filter((version) => isOutdated || version !== chart)) {
      const cause =
        !unused.final && (final || isOutdated)
          ? "estimates never replace a final chart"
          : "a later file has the same chart";
      report.skipped.push(`${unused.records[0]?.place.file ?? "The file"}, ${market} ${weekendStart}: ${cause}`);
    }
    if (isOutdated) continue;

    const films = await matchFilms(ctx, index, chart, report);
    await index.save(ctx);
    await warnOfOddities(ctx, chart, films, report);
    const rows = storedRows(chart, films);
    if (stored) report.removed += Math.max(0, (await chartRowsOf(ctx, market, weekendStart)).length - rows.length);
    const differs = await saveChart(ctx, { market, weekendStart, final }, rows);
    if (differs && final) await announceMilestones(ctx, market, weekendStart, rows);
    report[!stored ? "created" : differs ? "changed" : "unchanged"] += films.size;
  }
}
