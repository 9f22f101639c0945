import { date, stamp, type DateOrder } from "./formats/dates";
import type { FeedRecord, Field, Fields } from "./formats/fields";
import { quoted } from "./formats/problems";
import type { Row } from "./formats/rows";
import { isGridRow, widthProblem } from "./formats/sifting";
import { BadValue, image, list } from "./formats/values";
import { weekend } from "./formats/weekends";
import { firstValue, type Source } from "./source";

/** What is wrong in a row. One that is not `blocking` is only reported. */
export type Fault = { field: string | null; column: string | null; cause: string; blocking: boolean };
export type RowReading<F extends Fields> = { row: Row; record: FeedRecord<F>; faults: Fault[] };

/** What a row cannot tell by itself. */
export type Surroundings = {
  /** Each date field's order of day and month, where a value in its column proves one. */
  orders: Map<string, DateOrder>;
  /** The dates that title rows and headings give, by line. */
  dates: Map<number, string>;
};

const [KNOWN_DATES, KNOWN_VALUES] = [40_000, 100];

export const isDateField = ({ read }: Field): boolean => read === date || read === stamp || read === weekend;

/** Turns a cell of a known layout into what the field's reader expects. */
function translator({ layout, options }: Source, name: string, field: Field): (value: unknown) => unknown {
  const rewrite = layout?.rewrite?.[name];
  const words = new Map(Object.entries(layout?.words?.[name] ?? {}));
  const imageBase = field.read === image && options.imageBase?.replace(/\/$/, "");
  return (value) => {
    if (value === null || value === "") return value;
    if (imageBase && typeof value === "string" && value.startsWith("/")) return imageBase + value;
    if (!layout) return value;
    const parts = [value].flat(Infinity).filter((part) => typeof part !== "object");
    if (rewrite && parts.length) return parts.join().replace(...rewrite);
    // A show's first network, or first runtime.
    if (Array.isArray(value)) return field.read === list ? value : (value[0] ?? null);
    return words.get(parts.join().trim()) ?? value;
  };
}

function valueReader(
  source: Source,
  name: string,
  field: Field,
  { orders }: Surroundings,
): (value: unknown) => unknown {
  const translate = translator(source, name, field);
  const order = source.options.dateOrder ?? orders.get(name) ?? null;
  const most = isDateField(field) ? KNOWN_DATES : KNOWN_VALUES;
  // A column repeats its shows, zones and dates, which are slower to read than to look up.
  const known = new Map<unknown, unknown>();
  return (value) => {
    if (known.has(value)) return known.get(value);
    const read = field.read(translate(value), order);
    if (known.size >= most) known.clear();
    known.set(value, read);
    return read;
  };
}

/** Where a field's text comes from, for any row: an edit, `--set`, a heading above the row, or its columns. */
function cellFinder(source: Source, name: string, { dates }: Surroundings): ((row: Row) => unknown) | null {
  const { edits, set, chosen, shape } = source;
  const columns = chosen.get(name) ?? [];
  const given = set.get(name);
  const above = name === shape.headedBy?.field && dates.size ? dates : undefined;
  const isEdited = [...edits.values()].some((cells) => cells.has(name));
  if (!columns.length && given === undefined && !above && !isEdited) return null;
  return (row) =>
    edits.get(row.place.line)?.get(name) ?? given ?? above?.get(row.place.line) ?? firstValue(columns, row);
}

/** With `only`, a record holds just those fields. */
export function rowReader<F extends Fields>(
  source: Source,
  surroundings: Surroundings,
): (row: Row, only?: Set<keyof F>) => RowReading<F> {
  const { shape, table, chosen, set } = source;
  const fields = Object.entries(shape.fields).map(([name, field]) => ({
    name,
    field,
    column: set.has(name) ? `--set ${name}` : (chosen.get(name)?.[0]?.name ?? null),
  }));
  const readers = fields.flatMap((one) => {
    const cellIn = cellFinder(source, one.name, surroundings);
    return cellIn ? { ...one, cellIn, read: valueReader(source, one.name, one.field, surroundings) } : [];
  });
  const required = fields.filter(({ field }) => field.required || field.requiredWithout);
  // Records of one shape are several times smaller and faster.
  const blank = Object.fromEntries(["place", ...readers.map(({ name }) => name)].map((name) => [name, undefined]));

  function readCells(row: Row, record: Record<string, unknown>, only?: Set<keyof F>): Fault[] {
    const faults: Fault[] = [];
    for (const { name, field, column, cellIn, read } of readers) {
      if (only && !only.has(name)) continue;
      const value = cellIn(row);
      try {
        if (value !== undefined) record[name] = read(value);
      } catch (error) {
        if (!(error instanceof BadValue)) throw error;
        const cause = `${typeof value === "object" ? "The value" : quoted(value)} ${error.message}.`;
        faults.push({ field: name, column, cause, blocking: !field.describes || error.isUnclear || set.has(name) });
      }
    }
    const lacks = (name: string): boolean => record[name] === undefined || record[name] === null;
    for (const { name, field, column } of required) {
      if (!lacks(name) || (only && !only.has(name)) || faults.some((fault) => fault.field === name)) continue;
      if (field.requiredWithout?.every(lacks) ?? true)
        faults.push({ field: name, column, cause: `${name} is required, and this row has none.`, blocking: true });
    }
    return faults;
  }

  function faultsOf(row: Row, record: Record<string, unknown>, only?: Set<keyof F>): Fault[] {
    const width = isGridRow(row) ? widthProblem(row, table.columns.length) : null;
    const broken = row.fault ?? (width && !width.isStray ? width.cause : null);
    if (broken) return [{ field: null, column: null, cause: broken, blocking: true }];
    const faults = readCells(row, record, only);
    if (!width) return faults;
    // Beside a cell that does not read, one cell too many suggests that they have all shifted.
    return [
      ...faults,
      { field: null, column: null, cause: width.cause, blocking: width.mayBeShifted && faults.length > 0 },
    ];
  }

  return (row, only) => {
    const record = { ...blank, place: row.place };
    const faults = faultsOf(row, record, only);
    shape.finish?.(record);
    return { row, record: record as FeedRecord<F>, faults };
  };
}
