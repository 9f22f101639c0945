import type { ImportOptions, ImportReport } from "@/shared/contracts/imports";
import type { Market } from "@/shared/contracts/catalog";
import { groupBy } from "@/shared/lists";
import { isLocked, isWeekend, lastLock, weekendOf } from "@/shared/rules/weekends";
import type { Context } from "@/server/base/context";
import type { Fields } from "../formats/columns";
import { date } from "../formats/dates";
import { describePlace, Problems } from "../formats/problems";
import { eachRow } from "../progress";
import { openFeed, recordOf, SUMMARY_LABEL, type FeedRecord, type Reading } from "../records";
import { withoutRepeats } from "./repeats";
import type { FeedFile } from "../formats/rows";
import * as read from "../formats/values";

const total = read.nonZero(read.money);
const FIELDS = {
  weekendStart: {
    read: date,
    required: true,
    inherits: true,
    aliases: "weekend weekendof weekenddate friday datefrom startdate date",
  },
  name: { read: read.text, required: true, aliases: "title movie film movietitle moviename filmtitle release" },
  weekendGross: {
    read: read.money,
    required: true,
    aliases: "weekendusd weekendboxoffice gross grossusd weekendrevenue revenue",
  },
  market: { read: read.market, inherits: true, aliases: "territory" },
  final: { read: read.isFinal, inherits: true, aliases: "isfinal actuals status" },
  estimate: {
    read: read.isEstimate,
    inherits: true,
    aliases: "estimates estimated isestimate isestimates isestimated",
  },
  id: { read: read.key, aliases: "key titleid movieid filmid movieurl" },
  rank: { read: read.nonZero(read.count), aliases: "position pos tw" },
  totalGross: { read: total, aliases: "total totalusd cumulative cumulativegross cume todate grosstodate" },
  theaters: { read: read.nonZero(read.count), aliases: "theatres thtrs theatercount theatrecount screens locations" },
  weekNo: { read: read.nonZero(read.count), aliases: "weeksinrelease weeks week wk weeknumber" },
  days: { read: read.nonZero(read.count), aliases: "daysinrelease" },
  changePct: { read: read.percent, aliases: "change percentchange pctchange changepercent" },
  domesticTotal: { read: total, aliases: "domestic domesticgross" },
  intlTotal: { read: total, aliases: "international internationaltotal internationalgross intl overseas foreign" },
} satisfies Fields;

export type ChartRecord = FeedRecord<typeof FIELDS>;
export type GivenChart = { market: Market; weekendStart: string; final: boolean; records: ChartRecord[] };

/** Published totals are rounded, and may leave out a late row. */
const SUMMARY_TOLERANCE = 0.98;

const chartKey = ({ market, weekendStart }: ChartRecord): string => `${market ?? "US"} ${weekendStart}`;

function isLabelled({ row, record }: Reading<typeof FIELDS>): boolean {
  const labels = [record.name, Array.isArray(row.cells) ? row.cells[0] : null];
  return (
    (!record.id || SUMMARY_LABEL.test(record.id)) &&
    labels.some((label) => typeof label === "string" && SUMMARY_LABEL.test(label.trim()))
  );
}

function withoutSummaries(readings: Reading<typeof FIELDS>[], report: ImportReport): Reading<typeof FIELDS>[] {
  const labelled = new Set(readings.filter(isLabelled));
  const films = groupBy(
    readings.filter((one) => !labelled.has(one)),
    ({ record }) => chartKey(record),
  );
  return readings.filter((reading, at) => {
    if (!labelled.has(reading)) return true;
    // A summary with no date of its own sums up the chart above it.
    const others =
      films.get(chartKey((reading.record.weekendStart ? reading : (readings[at - 1] ?? reading)).record)) ?? [];
    const sum = others.reduce((gross, { record }) => gross + (record.weekendGross ?? 0), 0);
    if (!others.length || (reading.record.weekendGross ?? Infinity) < sum * SUMMARY_TOLERANCE) return true;
    report.skipped.push(`${describePlace(reading.row)}: "${reading.record.name ?? "Total"}" is a summary, not a film`);
    return false;
  });
}

function finalityOf({ final, estimate }: ChartRecord): boolean {
  return final ?? estimate === false;
}

export async function readCharts(
  ctx: Context,
  file: FeedFile,
  options: ImportOptions,
  report: ImportReport,
): Promise<GivenChart[]> {
  const feed = openFeed(file, FIELDS, options);
  const readings: Reading<typeof FIELDS>[] = [];
  await eachRow(ctx, feed.length, (at) => readings.push(feed.at(at)));
  report.rows += readings.length;
  const problems = new Problems();
  const rows = withoutSummaries(readings, report).map((reading) => recordOf(reading, problems));
  problems.refuseIfAny();
  const groups = groupBy(rows, chartKey);

  const charts = [...groups.values()].map((records) => {
    const { place, weekendStart, market } = records[0];
    if (!isWeekend(weekendStart)) {
      problems.add(
        place,
        "weekendStart",
        `${weekendStart} is not a Friday. That week's Friday is ${weekendOf(weekendStart)}.`,
      );
    } else if (!isLocked(lastLock(weekendStart), ctx.now())) {
      problems.add(
        place,
        "weekendStart",
        `the weekend of ${weekendStart} is open for predictions until ${lastLock(weekendStart).toISOString()}.`,
      );
    }
    const final = records.every(finalityOf);
    if (!final && records.some(finalityOf))
      report.warnings.push(`${weekendStart}: some rows are not final, so the chart is an estimate`);
    return {
      market: market ?? "US",
      weekendStart,
      final,
      records: withoutRepeats(records, ({ id }) => (id ? `id "${id}"` : null), report),
    };
  });
  problems.refuseIfAny();
  return charts;
}
