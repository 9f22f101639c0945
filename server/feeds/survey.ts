import { Calendar } from "./formats/calendar";
import { orderOfColumn } from "./formats/dates";
import type { GridRow } from "./formats/grid";
import { Offsets } from "./formats/offsets";
import { visitEach } from "./formats/pace";
import { describePlace, quoted } from "./formats/problems";
import { each, mapOnDemand, type Column, type OnDemand, type Row, type Section } from "./formats/rows";
import { filledCells, hasSummaryLabel, isFiller, isGridRow, isNote } from "./formats/sifting";
import { isFigure } from "./formats/words";
import { isDateField, rowReader, type Surroundings } from "./row-reader";
import { firstValue, type Source } from "./source";

const MOST_LISTED = 100;
const CUT_OFF = "the file ends within this row, so it may be cut off. If it is whole, end it with a line break.";

type Survey = Surroundings & {
  /** The rows that are data. */
  rows: OnDemand<Row>;
  skipped: string[];
  /** How many of the skipped rows were data, but of a kind that we do not keep. */
  foreignCount: number;
  /** Required fields that nothing gives. */
  missing: string[];
};

/** Walks a table from top to bottom, and keeps what it has learnt from the rows above. */
class Surveyor {
  readonly surroundings: Surroundings = { orders: new Map(), dates: new Map() };
  readonly kept = new Offsets();
  readonly skipped: string[] = [];
  skipCount = 0;
  foreignCount = 0;
  /** The place in `kept` of a last row that stops short. */
  cutOffAt = -1;

  private readonly calendar: Calendar | undefined;
  private readonly dateColumns: [string, Column[]][];
  private readonly omitted: Set<number>;
  private readonly readAlone: ReturnType<typeof rowReader>;
  private section: Section | undefined;
  private keptInSection = 0;
  private isApart = false;
  private expectsLoneCells = true;
  private hasGaps = false;
  private hasShortRows = false;

  constructor(private readonly source: Source) {
    const { shape, chosen, options } = source;
    this.calendar = shape.headedBy && new Calendar(shape.headedBy.dayIn, chosen.has(shape.headedBy.field));
    this.dateColumns = [...chosen].filter(([name]) => shape.fields[name] && isDateField(shape.fields[name]));
    this.omitted = new Set(options.omit);
    this.readAlone = rowReader(source, { orders: new Map(), dates: new Map() });
  }

  visit(row: Row, at: number): void {
    if (isGridRow(row) && !this.isData(row)) return;
    if (isGridRow(row)) this.noteDate(row);
    if (this.omitted.has(row.place.line)) return;
    const foreign = this.foreignCause(row);
    if (foreign) {
      this.foreignCount += 1;
      return this.skip(row, foreign);
    }
    for (const [name, columns] of this.dateColumns) {
      const order = this.surroundings.orders.get(name) ?? orderOfColumn([firstValue(columns, row)]);
      if (order) this.surroundings.orders.set(name, order);
    }
    if (isGridRow(row)) this.noteStanding(row);
    this.kept.push(at);
  }

  private skip(row: Row, cause: string): void {
    this.skipCount += 1;
    if (this.skipCount <= MOST_LISTED) this.skipped.push(`${describePlace(row.place)}: ${cause}`);
  }

  private textOf(field: string, row: Row): string {
    const value = firstValue(this.source.chosen.get(field) ?? [], row) ?? "";
    return typeof value === "object" ? "" : String(value).replaceAll("\u00a0", " ").trim();
  }

  /** Why a row of a known layout is none of ours, as a video game is. */
  private foreignCause(row: Row): string | undefined {
    const { layout, chosen } = this.source;
    if (!layout || row.fault) return undefined;
    for (const [field, words] of Object.entries(layout.words ?? {})) {
      const word = this.textOf(field, row);
      if (word && !Object.hasOwn(words, word)) return `its ${field} is ${quoted(word)}, which is not imported`;
    }
    const needed = layout.skipWithout;
    if (needed && chosen.has(needed) && /^(\\N)?$/.test(this.textOf(needed, row))) return `it has no ${needed}`;
  }

  private completeness(row: Row): "none" | "some" | "all" {
    const { record, faults } = this.readAlone(row);
    if (!faults.length) return "all";
    const isGiven = ([name, { required }]: [string, { required?: true }]): boolean =>
      Boolean(required && this.source.chosen.has(name) && record[name]);
    return Object.entries(this.source.shape.fields).some(isGiven) ? "some" : "none";
  }

  /** A row's only cell, or its date where no other column that we read has a value. */
  private loneCell(row: GridRow, filled: string[]): string | undefined {
    const { table, chosen, shape } = this.source;
    if (filled.length === 1) return table.columns.length > 1 ? filled[0] : undefined;
    const dated = shape.headedBy?.field ?? "";
    for (const field of chosen.keys()) if (field !== dated && this.textOf(field, row)) return undefined;
    return this.textOf(dated, row);
  }

  private isData(row: GridRow): boolean {
    if (row.section && row.section !== this.section) {
      this.section = row.section;
      this.calendar?.enter(row.section);
      this.keptInSection = 0;
      this.isApart = false;
    }
    if (row.fault || this.source.edits.has(row.place.line)) return true;
    const filled = filledCells(row);
    if (isFiller(row, filled)) {
      // In a table that has blank rows throughout, one more parts nothing from it.
      this.isApart ||= !filled.length && this.keptInSection > 0 && !this.hasGaps;
      this.expectsLoneCells &&= !this.isApart;
      return false;
    }
    const [first = ""] = filled;
    const heading = this.loneCell(row, filled);
    if (heading && this.calendar?.readHeading(heading.replace(/\s+/g, " "))) {
      if (this.completeness(row) === "all") this.skip(row, `${quoted(heading)} is a heading`);
      this.expectsLoneCells = true;
      return false;
    }
    // What is left of a row that was cut off is no note.
    if (row.isUnended && !this.isApart && isFigure(first)) return true;
    const { isApart, expectsLoneCells } = this;
    if (!isNote(row, filled, { isApart, expectsLoneCells, completeness: () => this.completeness(row) })) {
      this.expectsLoneCells = filled.length === 1;
      return true;
    }
    this.skip(row, `${quoted(filled.join(", "))} is a note`);
    return false;
  }

  private noteDate(row: GridRow): void {
    const { field = "", calendarMark } = this.source.shape.headedBy ?? {};
    const date = this.calendar?.complete(this.textOf(field, row), () =>
      row.cells.some((cell) => calendarMark?.test(cell)),
    );
    if (date) this.surroundings.dates.set(row.place.line, date);
  }

  private noteStanding(row: GridRow): void {
    const isShort = row.cells.length < this.source.table.columns.length;
    // A paste may lose the empty cells at its end, so there only a figure is doubted.
    const mayBeCut =
      row.isUnended && (row.delimiter !== "\t" || /\d,?$/.test(row.cells.at(-1) ?? "")) && this.kept.length > 0;
    const isSummary = hasSummaryLabel(row);
    if (isShort && mayBeCut && !this.hasShortRows && !isSummary) this.cutOffAt = this.kept.length;
    this.hasShortRows ||= isShort;
    this.hasGaps ||= this.isApart && this.keptInSection === 1;
    this.isApart = isSummary;
    this.keptInSection += 1;
  }
}

function missingFields({ shape, chosen, set }: Source, { dates }: Surroundings): string[] {
  const isGiven = (name: string): boolean =>
    chosen.has(name) || set.has(name) || (name === shape.headedBy?.field && dates.size > 0);
  return Object.entries(shape.fields)
    .filter(([, { required, requiredWithout }]) => required || (requiredWithout && !requiredWithout.some(isGiven)))
    .map(([name]) => name)
    .filter((name) => !isGiven(name));
}

/** Sets aside the rows that are not data, and learns what the others need from their surroundings. */
export async function surveyRows(source: Source): Promise<Survey> {
  const { table } = source;
  const surveyor = new Surveyor(source);
  await visitEach(each(table.rows), (row, at) => surveyor.visit(row, at));
  const { surroundings, kept, skipped, skipCount, foreignCount, cutOffAt } = surveyor;
  if (skipCount > MOST_LISTED) skipped.push(`and ${skipCount - MOST_LISTED} more rows of that file`);
  const rows = mapOnDemand(kept, (at, index) =>
    index === cutOffAt ? { ...table.rows.at(at), fault: CUT_OFF } : table.rows.at(at),
  );
  return { ...surroundings, rows, skipped, foreignCount, missing: missingFields(source, surroundings) };
}
