import { groupBy } from "@/shared/lists";
import { titleKey } from "@/shared/rules/title-names";
import { addWeeks } from "@/shared/rules/weekends";
import { chartDigest, chartsOf, type StoredRow } from "@/server/catalog/charts/service";
import { limitGroup, type GroupLimit } from "../batches";
import { pastLimit } from "../formats/limits";
import { fileProblem } from "../formats/problems";
import { Input } from "../input";
import { matchFilms } from "../matching/chart-matching";
import { TitleIndex } from "../matching/title-index";
import { advance } from "../progress";
import type { WholeChart } from "../storing/changes";
import { overlay } from "../storing/overlay";
import { openCharts, type ChartRecord } from "./chart-fields";
import { listCharts } from "./chart-file";
import { reportOnChart } from "./chart-review";
import { revisedRows } from "./chart-rows";
import { ChartWindow } from "./chart-window";
import type { Import, Importer } from "./importer";
import { withoutRepeats } from "./repeats";

const CHART_LIMIT: GroupLimit = { rows: 2000, what: "for one chart" };
/** A film may come back in any later week, so all that an import names stay in memory. */
const MAX_FILMS = 100_000;
const MOST_REMOVED = 1 / 4;
/** Storing a chart takes a dozen statements however short it is, which is about the work of this many rows. */
const CHART_OVERHEAD = 50;

type ChartKey = Omit<WholeChart, "rows">;
type Version = ChartKey & { records: ChartRecord[] };
type Work = Import & { index: TitleIndex; window: ChartWindow };

const nameOf = ({ market, weekendStart }: ChartKey): string => `${market} ${weekendStart}`;
const fileOf = ({ records }: Version): string | null => records[0]?.place.file ?? null;

function refuseIfShrunken({ options }: Import, version: Version, removed: number, of: number): void {
  if (options.replace || removed <= MOST_REMOVED * of) return;
  throw fileProblem(
    fileOf(version),
    `it would remove ${removed} of the ${of} rows of the chart ${nameOf(version)}, so it may be cut off. Use --merge to change only its own rows, or --replace to remove the others.`,
  );
}

/** One chart out of the files that hold it. Files with different films are its pages; otherwise the later one counts. */
function combined(job: Import, versions: Version[]): Version {
  const skip = (version: Version, cause: string): void =>
    void job.report.skipped.push(`${fileOf(version) ?? "The file"}, ${nameOf(version)}: ${cause}`);
  const final = versions.some((version) => version.final);
  for (const estimates of versions.filter((version) => version.final !== final))
    skip(estimates, "estimates never replace a final chart");
  return versions
    .filter((version) => version.final === final)
    .reduce((earlier, later) => {
      const names = new Set(later.records.map(({ name }) => titleKey(name)));
      const others = earlier.records.filter(({ name }) => !names.has(titleKey(name)));
      if (job.options.merge || others.length === earlier.records.length)
        return { ...later, records: [...others, ...later.records] };
      refuseIfShrunken(job, later, others.length, earlier.records.length);
      skip(earlier, "a later file has the same chart");
      return later;
    });
}

/** A merge corrects the stored chart at its own stage, unless the file says that it is at another. */
function claimsToBeFinal({ options }: Import, { final, records }: Version, stored: WholeChart | undefined): boolean {
  const statesStage = records.some((record) => (record.final ?? record.estimate ?? null) !== null);
  return options.merge && stored && !statesStage && !final ? stored.final : final;
}

/** A row that gives way to another film with the same gross was only misnamed. */
function countLost(removed: StoredRow[], added: StoredRow[]): number {
  const grosses = new Set(added.map((row) => row.weekendGross));
  return removed.filter((row) => !grosses.delete(row.weekendGross)).length;
}

function rowsMissingFrom(others: StoredRow[], rows: StoredRow[]): StoredRow[] {
  const films = new Set(others.map((row) => row.titleId));
  return rows.filter((row) => !films.has(row.titleId));
}

function countChanges(
  { report }: Import,
  chart: WholeChart,
  givenIds: Set<number>,
  stored: WholeChart | undefined,
): void {
  const oldRows = new Map(stored?.rows.map((row) => [row.titleId, row]));
  for (const row of chart.rows.filter(({ titleId }) => givenIds.has(titleId))) {
    const old = oldRows.get(row.titleId);
    report[!old ? "created" : stored?.final !== chart.final || overlay(old, row) ? "changed" : "unchanged"] += 1;
  }
}

async function planChart(work: Work, version: Version): Promise<void> {
  const { ctx, report, plan, index, window } = work;
  const { market, weekendStart, records } = version;
  const merge = Boolean(work.options.merge);
  await window.moveTo(ctx, weekendStart);
  const [heading] = await chartsOf(ctx, market, [weekendStart]);
  const stored = heading && { ...heading, rows: window.rowsOf(market, weekendStart) };
  if (merge && !stored) throw fileProblem(fileOf(version), `there is no chart ${nameOf(version)} to merge into.`);
  const claimsFinal = claimsToBeFinal(work, version, stored);
  if (stored?.final && !claimsFinal) {
    report.skipped.push(`${fileOf(version) ?? "The file"}, ${nameOf(version)}: estimates never replace a final chart`);
    return;
  }

  await index.loadFor(
    records.filter((record) => !index.identified("movie", record)).map((wanted) => ({ kinds: ["movie"], wanted })),
  );
  await index.include(ctx, stored?.rows.map((row) => row.titleId) ?? []);
  const films = await matchFilms(work, index, version, window.allRows());
  const givenIds = new Set(films.values());
  const keepsEstimates = merge && !stored?.final && stored?.rows.some(({ titleId }) => !givenIds.has(titleId));
  if (claimsFinal && keepsEstimates)
    report.warnings.push(`${weekendStart}: its other rows are estimates, so the chart is not final yet`);
  const key = { market, weekendStart, final: claimsFinal && !keepsEstimates };
  const weekBefore = window.rowsOf(market, addWeeks(weekendStart, -1));
  const playedBefore = new Set(weekBefore.map((row) => row.titleId));
  const chart = { ...key, rows: revisedRows({ chart: key, films, stored, playedBefore, merge }) };
  const removed = rowsMissingFrom(chart.rows, stored?.rows ?? []);
  if (stored?.final === chart.final)
    refuseIfShrunken(work, version, countLost(removed, rowsMissingFrom(stored.rows, chart.rows)), stored.rows.length);

  countChanges(work, chart, givenIds, stored);
  report.removed += removed.length;
  await reportOnChart(work, index, { chart, films, stored, weekBefore, removed });
  window.put(chart);
  const titles = index.takeChanged();
  if (heading?.digest === chartDigest(chart.final, chart.rows)) return plan.add({ titles }, titles.length);
  await plan.add({ titles, chart }, titles.length + chart.rows.length + CHART_OVERHEAD);
  if (market === "US")
    plan.noteForRounds([weekendStart], {
      titles: [...givenIds].filter((id) => plan.isNewTitle(id)).map((id) => index.get(id)),
      chart,
    });
}

export const importCharts: Importer = async (job, files) => {
  const input = await Input.open(job, files, openCharts);
  const listed: (ChartKey & { rows: number[] })[] = [];
  for (const { feed, firstRow } of input.files)
    for (const chart of await listCharts(job.ctx, feed, job.report)) {
      limitGroup(chart.rows.length, CHART_LIMIT);
      listed.push({ ...chart, rows: chart.rows.map((row) => firstRow + row) });
    }
  // Oldest first, so that each chart's names are matched against the weeks before it.
  listed.sort((a, b) => a.weekendStart.localeCompare(b.weekendStart));

  const work = { ...job, index: new TitleIndex(job), window: new ChartWindow() };
  let done = 0;
  for (const listings of groupBy(listed, nameOf).values()) {
    await advance(job, "checking", done / input.length);
    const versions = listings.map(({ rows, ...key }) => ({
      ...key,
      records: withoutRepeats(
        rows.map((row) => input.peek(row).record),
        ({ id }) => (id ? `id "${id}"` : null),
        job.report,
      ),
    }));
    const version = combined(job, versions);
    limitGroup(version.records.length, CHART_LIMIT);
    await planChart(work, version);
    if (work.index.size > MAX_FILMS) throw pastLimit("The import", `${MAX_FILMS.toLocaleString("en")} different films`);
    done += listings.reduce((count, { rows }) => count + rows.length, 0);
  }
};
