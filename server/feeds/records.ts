import type { ImportOptions, ImportReport } from "@/shared/contracts/imports";
import type { Context } from "@/server/base/context";
import { chooseColumns, knownHeadings, readChoices, type Field, type Fields } from "./formats/columns";
import { date, needsOrder, orderOfColumn, stamp, type DateOrder } from "./formats/dates";
import { describePlace, Problems, type Place } from "./formats/problems";
import { eachRow } from "./progress";
import { each, mapOnDemand, type Column, type FeedFile, type OnDemand, type Row } from "./formats/rows";
import { readTable } from "./formats/table";
import { BadValue } from "./formats/values";

type ValueOf<F> = F extends Field<infer T> ? T : never;

/** `undefined` is a column that the file lacks, which leaves a stored value alone. `null` is a blank, which clears it. */
export type FeedRecord<F extends Fields> = { place: Place } & {
  [K in keyof F]: F[K]["required"] extends true ? ValueOf<F[K]> : ValueOf<F[K]> | null | undefined;
};

type Fault = { column: string | null; cause: string };
export type Reading<F extends Fields> = { row: Row; record: FeedRecord<F>; faults: Fault[] };

/** A file's rows, each read when it is asked for. */
export type Feed<F extends Fields> = {
  length: number;
  /** With `only`, the record holds just those fields. */
  at(index: number, only?: Set<keyof F>): Reading<F>;
  childless: Reading<F>[];
};

/** The whole cell must be the label: "Total Recall" is a film. */
export const SUMMARY_LABEL =
  /^((grand|weekend|overall) )?(totals?|sum|reporting|all films|all movies)( gross)?\W*((of |top )?\d+( films| movies| titles)?\W*)?$/i;

const [KNOWN_DATES, KNOWN_VALUES] = [40_000, 100];

function firstValue(columns: Column[], row: Row): unknown {
  let blank: unknown;
  for (const column of columns) {
    const value = column.valueIn(row);
    if (value !== undefined && value !== null && value !== "") return value;
    if (blank === undefined) blank = value;
  }
  return blank;
}

function cellReader(
  field: Field,
  columns: Column[],
  rows: OnDemand<Row>,
  options: ImportOptions,
): (value: unknown) => unknown {
  const isDate = field.read === date || field.read === stamp;
  let order: DateOrder | null | undefined = options.dateOrder;
  // A column repeats its shows, zones and dates, which are slower to read than to look up.
  const known = new Map<unknown, unknown>();
  return (value) => {
    if (known.has(value)) return known.get(value);
    if (isDate && order === undefined && needsOrder(value))
      order = orderOfColumn(each(mapOnDemand(rows, (row) => firstValue(columns, row))));
    const read = field.read(value, order ?? null);
    if (known.size >= (isDate ? KNOWN_DATES : KNOWN_VALUES)) known.clear();
    known.set(value, read);
    return read;
  };
}

/** A row's faults are kept beside it, so that an importer can first set aside rows that are not data. */
export function openFeed<F extends Fields>(file: FeedFile, fields: F, options: ImportOptions): Feed<F> {
  const choices = readChoices(fields, options);
  const table = readTable(file, options, knownHeadings(fields, choices));
  const readers = [...chooseColumns(file.name, table, fields, choices)].map(([name, columns]) => {
    const field = fields[name] as Field;
    return { name, columns, field, read: cellReader(field, columns, table.rows, options) };
  });

  // Records of one shape are several times smaller and faster.
  const blank = Object.fromEntries(["place", ...readers.map(({ name }) => name)].map((name) => [name, undefined]));
  const readRow = (row: Row, only?: Set<keyof F>): Reading<F> => {
    const record: Record<string, unknown> = { ...blank, place: { file: row.file, line: row.line, unit: row.unit } };
    const faults: Fault[] = row.fault ? [{ column: null, cause: row.fault }] : [];
    for (const { name, columns, field, read } of row.fault ? [] : readers) {
      if (only && !only.has(name)) continue;
      const value = firstValue(columns, row);
      const column = columns[0]?.name ?? null;
      try {
        record[name] = value === undefined ? undefined : read(value);
        if (field.required && (record[name] ?? null) === null)
          faults.push({ column, cause: `${name} is required, and this row has none.` });
      } catch (error) {
        if (!(error instanceof BadValue)) throw error;
        faults.push({
          column,
          cause: `${typeof value === "object" ? "The value" : `"${String(value).slice(0, 60)}"`} ${error.message}.`,
        });
      }
    }
    return { row, record: record as FeedRecord<F>, faults };
  };
  return {
    length: table.rows.length,
    at: (index, only) => readRow(table.rows.at(index), only),
    childless: table.childless.map((row) => readRow(row)),
  };
}

export function recordOf<F extends Fields>({ row, record, faults }: Reading<F>, problems: Problems): FeedRecord<F> {
  for (const { column, cause } of faults) problems.add(row, column, cause);
  return record;
}

/** A feed that sums nothing, so that a closing "Total" row can only be a spreadsheet's. */
export function openList<F extends Fields>(
  file: FeedFile,
  fields: F,
  options: ImportOptions,
  report: ImportReport,
): Feed<F> {
  const feed = openFeed(file, fields, options);
  report.rows += feed.length;
  const last = feed.length > 1 ? feed.at(feed.length - 1).row : null;
  if (!Array.isArray(last?.cells) || !SUMMARY_LABEL.test(String(last.cells[0]).trim())) return feed;
  report.skipped.push(`${describePlace(last)}: it is a total`);
  return { ...feed, length: feed.length - 1 };
}

export async function readRecords<F extends Fields>(ctx: Context, feed: Feed<F>): Promise<FeedRecord<F>[]> {
  const problems = new Problems();
  const records: FeedRecord<F>[] = [];
  await eachRow(ctx, feed.length, (at) => records.push(recordOf(feed.at(at), problems)));
  problems.refuseIfAny();
  return records;
}

/** The stored values with the given ones laid over them, or null if that changes nothing. */
export function overlay<T extends object>(stored: T, given: { [K in keyof T]?: T[K] | undefined }): T | null {
  let changed: T | null = null;
  for (const key in given) {
    const [value, before] = [given[key], stored[key]];
    if (value === undefined || value === before) continue;
    if (value && before && typeof value === "object" && JSON.stringify(value) === JSON.stringify(before)) continue;
    (changed ??= { ...stored })[key] = value as T[typeof key];
  }
  return changed;
}
