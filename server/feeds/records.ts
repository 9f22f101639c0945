import type { ImportOptions, ImportReport } from "@/shared/contracts/admin";
import { chooseColumns, knownHeadings, readChoices, type Field, type Fields } from "./columns";
import { date, orderOfColumn, stamp } from "./dates";
import { describePlace, Problems, type Place } from "./problems";
import { readTable, type Column, type FeedFile, type Row } from "./table";
import { BadValue } from "./values";

type ValueOf<F> = F extends Field<infer T> ? T : never;

/** `undefined` is a column that the file lacks, which leaves a stored value alone. `null` is a blank, which clears it. */
export type FeedRecord<F extends Fields> = { place: Place } & {
  [K in keyof F]: F[K]["required"] extends true ? ValueOf<F[K]> : ValueOf<F[K]> | null | undefined;
};

export type Fault = { column: string | null; cause: string };
export type Reading<F extends Fields> = { row: Row; record: FeedRecord<F>; faults: Fault[] };
export type FeedReading<F extends Fields> = { readings: Reading<F>[]; childless: Reading<F>[] };

/** The whole cell must be the label: "Total Recall" is a film. */
export const SUMMARY_LABEL =
  /^((grand|weekend|overall) )?(totals?|sum|reporting|all films|all movies)( gross)?\W*((of |top )?\d+( films| movies| titles)?\W*)?$/i;

function firstValue(columns: Column[], row: Row): unknown {
  let blank: unknown;
  for (const column of columns) {
    const value = column.valueIn(row);
    if (value !== undefined && value !== null && value !== "") return value;
    if (blank === undefined) blank = value;
  }
  return blank;
}

function cellReader(field: Field, columns: Column[], rows: Row[], options: ImportOptions): (value: unknown) => unknown {
  if (field.read !== date && field.read !== stamp) return (value) => field.read(value, null);
  const order = options.dateOrder ?? orderOfColumn(rows.map((row) => firstValue(columns, row)));
  // A column repeats its dates, and spelled ones are slow to read.
  const known = new Map<unknown, unknown>();
  return (value) => known.get(value) ?? known.set(value, field.read(value, order)).get(value);
}

/** Reads every row, and keeps its faults beside it so that an importer can first set aside rows that are not data. */
export function readFeed<F extends Fields>(file: FeedFile, fields: F, options: ImportOptions): FeedReading<F> {
  const choices = readChoices(fields, options);
  const table = readTable(file, options, knownHeadings(fields, choices));
  const readers = [...chooseColumns(file.name, table, fields, choices)].map(([name, columns]) => {
    const field = fields[name] as Field;
    return { name, columns, field, read: cellReader(field, columns, table.rows, options) };
  });

  const readRow = (row: Row): Reading<F> => {
    const record: Record<string, unknown> = { place: { file: row.file, line: row.line, unit: row.unit } };
    const faults: Fault[] = row.fault ? [{ column: null, cause: row.fault }] : [];
    for (const { name, columns, field, read } of row.fault ? [] : readers) {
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
  return { readings: table.rows.map(readRow), childless: table.childless.map(readRow) };
}

export function recordsOrRefuse<F extends Fields>(readings: Reading<F>[]): FeedRecord<F>[] {
  const problems = new Problems();
  for (const { row, faults } of readings) for (const { column, cause } of faults) problems.add(row, column, cause);
  problems.refuseIfAny();
  return readings.map(({ record }) => record);
}

/** The records of a feed that sums nothing, so that a closing "Total" row can only be a spreadsheet's. */
export function readRecords<F extends Fields>(
  file: FeedFile,
  fields: F,
  options: ImportOptions,
  report: ImportReport,
): { records: FeedRecord<F>[]; childless: Reading<F>[] } {
  const { readings, childless } = readFeed(file, fields, options);
  report.rows += readings.length;
  const last = readings.at(-1)?.row;
  const hasFooter =
    readings.length > 1 && Array.isArray(last?.cells) && SUMMARY_LABEL.test(String(last.cells[0]).trim());
  if (hasFooter) report.skipped.push(`${describePlace(last)}: it is a total`);
  return { records: recordsOrRefuse(hasFooter ? readings.slice(0, -1) : readings), childless };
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
