import type { ImportOptions, ImportReport } from "@/shared/contracts/imports";
import { unique } from "@/shared/lists";
import { listColumns } from "./formats/columns";
import type { FeedRecord, Fields, Shape } from "./formats/fields";
import { limit } from "./formats/limits";
import { describePlace, fileProblem, Problems, type Place } from "./formats/problems";
import { mapOnDemand, type FeedFile, type OnDemand } from "./formats/rows";
import { hasSummaryLabel } from "./formats/sifting";
import { rowReader, type Fault, type RowReading } from "./row-reader";
import { openSource, type Source } from "./source";
import { surveyRows } from "./survey";

export type { FeedRecord } from "./formats/fields";

export type Reading<F extends Fields> = RowReading<F> & { warn(place: Place, fault: Fault): void };

/** A file's rows, each read when it is asked for. */
export type Feed<F extends Fields> = {
  length: number;
  /** The size of its text, once unpacked. */
  bytes: number;
  /** With `only`, the record holds just those fields. */
  at(index: number, only?: Set<keyof F>): Reading<F>;
  childless: OnDemand<Reading<F>>;
  columnsOf: Source["chosen"];
  /** Whether `--set` gives the field. */
  isSet(field: string): boolean;
};

const NO_ROWS = "it has no rows.";
const WARNINGS_PER_COLUMN = 10;

/** The bytes that each running import holds, since many small zips could each unpack to the limit. */
const heldBytes = new WeakMap<ImportReport, number>();

function warner(report: ImportReport): Reading<Fields>["warn"] {
  const warned = new Map<string | null, Set<number>>();
  return (place, { column, cause }) => {
    const lines = warned.get(column) ?? new Set();
    if (lines.size > WARNINGS_PER_COLUMN || lines.has(place.line)) return;
    warned.set(column, lines.add(place.line));
    const outcome = column ? "It was left unknown." : "It was not used.";
    const more = lines.size > WARNINGS_PER_COLUMN ? " Later ones like it are not listed." : "";
    report.warnings.push(`${describePlace(place)}${column ? `, column "${column}"` : ""}: ${cause} ${outcome}${more}`);
  };
}

function describeMissing(field: string, { chosen, passedOver, table }: Source): string {
  const mend = `Name one with --map ${field}=COLUMN, give a value with --set, or say where the rows lie with --rows.`;
  const cause = passedOver.get(field) ?? (chosen.size ? "" : "Is its row of headings missing?");
  const sentences = [`it has no column for ${field}.`, cause, mend, listColumns(table.columns)];
  return sentences.filter(Boolean).join(" ");
}

/** A row's faults are kept beside it, so that an importer can first set aside rows that are not data. */
export async function openFeed<F extends Fields>(
  file: FeedFile,
  shape: Shape<F>,
  options: ImportOptions,
  report: ImportReport,
): Promise<Feed<F>> {
  let unpacked = 0;
  const source = await openSource(file, shape as Shape, options, (bytes) => {
    unpacked += bytes;
    const held = (heldBytes.get(report) ?? 0) + bytes;
    heldBytes.set(report, held);
    limit("unpackedBytes", "This import", held);
  });
  const { table, doubts, unused } = source;
  const hasHeader = source.chosen.size > 0 || table.columns.length === 0;
  if (hasHeader && table.rows.length + table.childless.length === 0) throw fileProblem(file.name, NO_ROWS);
  if (doubts[0]) throw fileProblem(file.name, doubts[0]);
  const survey = await surveyRows(source);
  const [missing] = survey.missing;
  if (missing) throw fileProblem(file.name, describeMissing(missing, source));
  if (survey.rows.length + table.childless.length + survey.foreignCount === 0) throw fileProblem(file.name, NO_ROWS);

  const unread = table.unread.map((name) => `${file.name ?? "The file"}, ${name}: it has other headings`);
  report.skipped.push(...survey.skipped, ...unread);
  report.unusedColumns = unique([...report.unusedColumns, ...unused.map(({ name }) => name)]);
  report.rows += survey.rows.length + survey.foreignCount;
  const readRow = rowReader<F>(source, survey);
  const warn = warner(report);
  const withWarner = ({ row, record, faults }: RowReading<F>): Reading<F> => ({ row, record, faults, warn });
  return {
    length: survey.rows.length,
    bytes: unpacked || file.bytes.length,
    at: (index, only) => withWarner(readRow(survey.rows.at(index), only)),
    childless: mapOnDemand(table.childless, (row) => withWarner(readRow(row))),
    columnsOf: source.chosen,
    isSet: (field) => source.set.has(field),
  };
}

/** It is here that a row's faults reach the refusal or the report. */
export function recordOf<F extends Fields>({ record, faults, warn }: Reading<F>, problems: Problems): FeedRecord<F> {
  for (const fault of faults) {
    if (fault.blocking) problems.add(record.place, fault.column, fault.cause);
    else warn(record.place, fault);
  }
  return record;
}

/** A feed that sums nothing, so that a closing "Total" row can only be a spreadsheet's. */
export async function openRecords<F extends Fields>(
  file: FeedFile,
  shape: Shape<F>,
  options: ImportOptions,
  report: ImportReport,
): Promise<Feed<F>> {
  const feed = await openFeed(file, shape, options, report);
  const last = feed.length > 1 ? feed.at(feed.length - 1).row : null;
  if (!last || !hasSummaryLabel(last)) return feed;
  report.skipped.push(`${describePlace(last.place)}: it is a total`);
  return { ...feed, length: feed.length - 1 };
}
