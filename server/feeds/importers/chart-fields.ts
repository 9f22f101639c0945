import type { ImportOptions, ImportReport } from "@/shared/contracts/imports";
import { date } from "../formats/dates";
import type { FeedRecord, Fields, Shape } from "../formats/fields";
import { isChangeInGross, isGross, isRank, isWeekOfRun } from "../formats/judging";
import type { FeedFile, Row } from "../formats/rows";
import { isGridRow } from "../formats/sifting";
import * as read from "../formats/values";
import { weekend, weekendInCaption } from "../formats/weekends";
import { openFeed, type Feed, type Reading } from "../records";
import { THEATER_COUNT } from "./title-file";

const total = { read: read.nonZero(read.money), describes: true } as const;
const count = { read: read.nonZero(read.count), describes: true } as const;

const FIELDS = {
  weekendStart: {
    read: weekend,
    required: true,
    inherits: true,
    aliases: "weekend? weekendof weekenddate friday? datefrom startdate date dates",
  },
  weekendEnd: { read: date, inherits: true, aliases: "dateto enddate?" },
  name: { read: read.text, required: true, aliases: "title movie film movietitle moviename filmtitle release" },
  weekendGross: {
    read: read.money,
    required: true,
    fits: isGross,
    aliases:
      "weekendusd weekendboxoffice 3daygross 3day weekendtotal weekendactual weekendestimate weekend? gross grossusd weekendrevenue revenue estimatedgross",
  },
  market: { read: read.market, inherits: true, aliases: "territory" },
  final: { read: read.isFinal, inherits: true, aliases: "isfinal actuals? status?" },
  estimate: {
    read: read.isEstimate,
    inherits: true,
    aliases: "estimate? estimates? estimated? isestimate isestimates isestimated",
  },
  id: { read: read.key, aliases: "key titleid movieid filmid movieurl" },
  rank: { ...count, fits: isRank, aliases: "position pos tw thisweek? #? no? column1?" },
  totalGross: {
    ...total,
    // "Gross" is the total where another column has the weekend's.
    aliases:
      "total totalusd totalgrosstodate totaltodate cumulative cumulativegross cumulativetotal cume todate grosstodate totalboxoffice gross?",
  },
  theaters: THEATER_COUNT,
  weekNo: {
    ...count,
    fits: isWeekOfRun,
    aliases: "weeksinrelease weeksonrelease weekendsinrelease weeksreleased weeks wks weekends week? wk? weeknumber?",
  },
  days: { ...count, aliases: "daysinrelease" },
  changePct: {
    read: read.change,
    describes: true,
    fits: isChangeInGross,
    aliases:
      "pctchange percentchange changepercent pctlw pctlastweek pctchg pctchangeonlastweek pctchangelw grosschange? change? chg? +/-?",
  },
  domesticTotal: { ...total, aliases: "domestic domesticgross" },
  intlTotal: { ...total, aliases: "international internationaltotal internationalgross intl overseas foreign" },
} satisfies Fields;

export const CHARTS: Shape<typeof FIELDS> = {
  kind: "charts",
  fields: FIELDS,
  headedBy: { field: "weekendStart", dayIn: weekendInCaption },
};

/** `maybeCut` marks a polled file that stops in this gross: it still reads, with a tenth of the amount. */
export type ChartRecord = FeedRecord<typeof FIELDS> & { maybeCut?: true };
export type ChartReading = Reading<typeof FIELDS> & { record: ChartRecord };
export type ChartFeed = Omit<Feed<typeof FIELDS>, "at"> & { at(index: number): ChartReading };

export async function openCharts(file: FeedFile, options: ImportOptions, report: ImportReport): Promise<ChartFeed> {
  const feed = await openFeed(file, CHARTS, options, report);
  const grossAt = feed.columnsOf.get("weekendGross")?.[0]?.index;
  const stopsInGross = (row: Row): boolean =>
    isGridRow(row) && Boolean(row.isUnended) && row.cells.length - 1 === grossAt;
  return {
    ...feed,
    at(index) {
      const reading: ChartReading = feed.at(index);
      if (file.isPolled && stopsInGross(reading.row)) reading.record.maybeCut = true;
      return reading;
    },
  };
}
