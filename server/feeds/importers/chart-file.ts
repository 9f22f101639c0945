import type { Market } from "@/shared/contracts/catalog";
import type { ImportReport } from "@/shared/contracts/imports";
import { addDays } from "@/shared/rules/calendar";
import { canBeFinal } from "@/shared/rules/checklist";
import { isLocked, isWeekend, lastLock, weekendOf } from "@/shared/rules/weekends";
import type { Context } from "@/server/base/context";
import { describePlace, Problems, quoted } from "../formats/problems";
import type { Section } from "../formats/rows";
import { hasSummaryLabel, SUMMARY_LABEL } from "../formats/sifting";
import { coversOtherDays, lineOfOtherDays, weekendInCaption } from "../formats/weekends";
import { eachRow } from "../progress";
import { recordOf } from "../records";
import type { ChartFeed, ChartReading, ChartRecord } from "./chart-fields";

/** `rows` are its films' places in the feed. */
type ListedChart = { market: Market; weekendStart: string; final: boolean; rows: number[] };

type Tally = {
  rows: number[];
  gross: number;
  finalRows: number;
  /** The first row from each sheet or table. */
  openers: number[];
  section?: Section;
};

/** Published totals are rounded, and may leave out a late row. */
const SUMMARY_TOLERANCE = 0.98;

const chartKey = ({ market, weekendStart }: ChartRecord): string => `${market ?? "US"} ${weekendStart}`;
const isFinal = ({ final, estimate }: ChartRecord): boolean => final ?? estimate === false;

export function mayBeSummary({ row, record }: Pick<ChartReading, "row" | "record">): boolean {
  if (record.id && !SUMMARY_LABEL.test(record.id)) return false;
  // A spreadsheet's sum often has no label at all.
  if (record.name === null && record.weekendGross && !record.rank) return true;
  return SUMMARY_LABEL.test(record.name ?? "") || hasSummaryLabel(row);
}

/** Why a chart of this weekend cannot be taken at this moment, if it cannot. */
function untimelyCause(weekendStart: string, final: boolean, now: Date): string | null {
  if (!isWeekend(weekendStart))
    return `${weekendStart} is not a Friday. That week's Friday is ${weekendOf(weekendStart)}.`;
  if (!isLocked(lastLock(weekendStart), now))
    return `the weekend of ${weekendStart} is open for predictions until ${lastLock(weekendStart).toISOString()}.`;
  if (final && !canBeFinal(weekendStart, now))
    return `the chart of ${weekendStart} cannot be final until Sunday has ended in New York. Send it as estimates.`;
  return null;
}

/** What a table says, above its rows or beside them, against their being this weekend's. */
function contradiction(feed: ChartFeed, { row, record }: ChartReading): string | null {
  const { weekendStart, weekendEnd } = record;
  if (weekendEnd && weekendEnd !== addDays(weekendStart, 2))
    return `it ${coversOtherDays(`${weekendStart} to ${weekendEnd}`)}.`;
  const caption = row.section?.caption ?? [];
  const heading = feed.columnsOf.get("weekendGross")?.[0]?.name ?? "";
  const line = /\b(3|three)[- ]day|fri\w*-sun/i.test(heading)
    ? null
    : lineOfOtherDays([...caption, heading], weekendStart);
  if (line) return `${quoted(line)} says that it ${coversOtherDays("other days")}.`;
  // A column headed only "Date" may hold the day that each film opened.
  const isDoubted = feed.isSet("weekendStart") || /^date$/i.test(feed.columnsOf.get("weekendStart")?.[0]?.name ?? "");
  const named = isDoubted && weekendInCaption(caption)?.slice(0, weekendStart.length);
  return named && named !== weekendStart ? `its title names the weekend of ${named}, not ${weekendStart}.` : null;
}

/** A long chart may run over several tables. Two that start with the same film are two versions of it. */
function checkSections(feed: ChartFeed, { openers }: Tally, problems: Problems): void {
  const names = new Set<string>();
  for (const at of openers) {
    const reading = feed.at(at);
    const { place, name } = reading.record;
    const cause = contradiction(feed, reading);
    if (cause) problems.add(place, "weekendStart", cause);
    if (names.has(name))
      problems.add(place, null, "an earlier sheet or table has this chart too. Choose one with --rows.");
    names.add(name);
  }
}

function chartOf(ctx: Context, feed: ChartFeed, tally: Tally, report: ImportReport, problems: Problems): ListedChart {
  const { rows, finalRows } = tally;
  const { place, weekendStart, market } = feed.at(rows[0] as number).record;
  const final = finalRows === rows.length;
  if (finalRows && !final)
    report.warnings.push(`${weekendStart}: some rows are not final, so the chart is an estimate`);
  const cause = untimelyCause(weekendStart, final, ctx.now());
  if (cause) problems.add(place, "weekendStart", cause);
  else checkSections(feed, tally, problems);
  return { market: market ?? "US", weekendStart, final, rows };
}

/** Checks every row, leaves out the summaries, and groups the rest by market and weekend. */
export async function listCharts(ctx: Context, feed: ChartFeed, report: ImportReport): Promise<ListedChart[]> {
  const problems = new Problems();
  const tallies = new Map<string, Tally>();
  function addFilm(reading: ChartReading, at: number): void {
    const { record } = reading;
    recordOf(reading, problems);
    const tally = tallies.get(chartKey(record)) ?? { rows: [], gross: 0, finalRows: 0, openers: [] };
    tallies.set(chartKey(record), tally);
    if (!tally.rows.length || tally.section !== reading.row.section) tally.openers.push(at);
    tally.section = reading.row.section;
    tally.rows.push(at);
    tally.gross += record.weekendGross ?? 0;
    tally.finalRows += Number(isFinal(record));
  }

  const summaries: { at: number; key: string }[] = [];
  let key = "";
  await eachRow(ctx, feed.length, (at) => {
    const reading = feed.at(at);
    // A summary with no date of its own sums up the chart above it.
    if (reading.record.weekendStart) key = chartKey(reading.record);
    if (mayBeSummary(reading)) summaries.push({ at, key });
    else addFilm(reading, at);
  });
  for (const summary of summaries) {
    const reading = feed.at(summary.at);
    const { place, name, weekendGross } = reading.record;
    const films = tallies.get(summary.key);
    if (!films || (weekendGross ?? Infinity) < films.gross * SUMMARY_TOLERANCE) addFilm(reading, summary.at);
    else report.skipped.push(`${describePlace(place)}: "${name ?? "Total"}" is a summary, not a film`);
  }
  problems.refuseIfAny();
  const charts = [...tallies.values()].map((tally) => chartOf(ctx, feed, tally, report, problems));
  problems.refuseIfAny();
  return charts;
}
