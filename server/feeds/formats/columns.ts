import type { Choices } from "./choices";
import type { Field, Fields } from "./fields";
import { aliasesOf, columnNamed, spellingsOfColumn } from "./headings";
import { quoted } from "./problems";
import type { Column, Row } from "./rows";
import { BadValue } from "./values";
import { isFilled } from "./words";

export type Meanings = {
  /** For each field, the columns to read it from: the first with a value wins. */
  chosen: Map<string, Column[]>;
  /** What refuses the file. */
  doubts: string[];
  /** The fields whose doubt is whether a column holds them. */
  unclear: string[];
  /** For a field, why a column that has one of its names was not taken. */
  passedOver: Map<string, string>;
};

export function valuesIn(column: Column, sample: Row[]): string[] {
  return sample
    .map((row) => column.valueIn(row) ?? "")
    .map((value) => (typeof value === "object" ? JSON.stringify(value) : String(value).trim()))
    .filter(isFilled);
}

export function listColumns(columns: Column[]): string {
  const names = columns.slice(0, 40).map(({ name }) => name.slice(0, 60));
  return `Its columns are: ${names.join(", ")}.`;
}

function whyUnreadable(field: Field, value: string): string | null {
  try {
    field.read(value, null);
    return null;
  } catch (error) {
    if (error instanceof BadValue) return error.isUnclear ? null : `${quoted(value)} ${error.message}`;
    throw error;
  }
}

const holdsForMost = (values: string[], test: (value: string) => boolean): boolean =>
  2 * values.filter(test).length >= values.length;

/** Gives each field its columns in the order declared. No column is taken twice unasked. */
class ColumnChooser {
  readonly chosen = new Map<string, Column[]>();
  readonly doubts: string[] = [];
  readonly unclear: string[] = [];
  readonly passedOver = new Map<string, string>();
  private readonly owners = new Map<Column, string>();
  private readonly spellings: Map<Column, string[]>;

  constructor(
    private readonly columns: Column[],
    private readonly sample: Row[],
  ) {
    this.spellings = new Map(columns.map((column) => [column, spellingsOfColumn(column)]));
  }

  take(name: string, columns: Column[]): void {
    if (columns.length) this.chosen.set(name, columns);
    for (const column of columns) this.owners.set(column, name);
  }

  mapped(name: string, wanted: string[]): Column[] {
    const found = wanted.flatMap((one) => columnNamed(this.columns, one) ?? []);
    if (wanted.length && !found.length)
      this.doubts.push(`--map ${name}: it has no column "${wanted.join('" or "')}". ${listColumns(this.columns)}`);
    return found;
  }

  /** The free columns that go by one of the field's names, best first. */
  private *candidates(name: string, field: Field): Generator<{ matches: Column[]; isVague: boolean }> {
    const free = this.columns.filter((column) => !this.owners.has(column));
    for (const inherited of field.inherits ? [false, true] : [false]) {
      for (const { word, isVague } of aliasesOf(name, field)) {
        const matches = free.filter((one) => one.inherited === inherited && this.spellings.get(one)?.includes(word));
        if (matches.length) yield { matches, isVague };
      }
    }
    const root = free.findLast((column) => column.inherited && column.name.replaceAll("../", "") === field.fromRoot);
    if (root) yield { matches: [root], isVague: false };
  }

  obvious(name: string, field: Field): Column[] {
    for (const { matches, isVague } of this.candidates(name, field)) {
      const fitting = matches.filter((column) => this.fits(name, field, column, isVague));
      const [first, second] = fitting;
      if (first?.index !== undefined && first.shortName === second?.shortName)
        this.doubts.push(`two columns are headed ${quoted(first.shortName)}. Rename or remove one.`);
      if (first) return fitting;
    }
    const { looksLike } = field;
    const isLike = (values: string[]): boolean =>
      Boolean(looksLike && values.length && holdsForMost(values, looksLike));
    return looksLike ? this.columns.filter((column) => isLike(valuesIn(column, this.sample))).slice(0, 1) : [];
  }

  private fits(name: string, field: Field, column: Column, isVague: boolean): boolean {
    if (!isVague && !field.fits) return true;
    const values = valuesIn(column, this.sample);
    const causes = isVague ? values.flatMap((value) => whyUnreadable(field, value) ?? []) : [];
    if (2 * causes.length > values.length) {
      this.passedOver.set(name, `Under ${quoted(column.name)}, ${causes[0]}.`);
      return false;
    }
    const before = this.columns[this.columns.indexOf(column) - 1];
    const follows = before && this.owners.get(before);
    const has = (other: string): boolean => this.chosen.has(other);
    const verdict = field.fits?.({ heading: column.name, isVague, values, follows, has }) ?? true;
    if (typeof verdict === "boolean") return verdict;
    this.unclear.push(name);
    this.doubts.push(
      `the column ${quoted(column.name)} ${verdict}. Use it with --map "${name}=${column.name}", or leave it out with --map ${name}=`,
    );
    return false;
  }
}

/** What the operator said comes first, then what a known layout declares, and then headings and their values. */
export function chooseColumns(
  { columns, sample }: { columns: Column[]; sample: Row[] },
  fields: Fields,
  { map, set }: Choices,
  declared: Map<string, Column[]>,
): Meanings {
  const chooser = new ColumnChooser(columns, sample);
  for (const [name, wanted] of map) if (!set.has(name)) chooser.take(name, chooser.mapped(name, wanted));
  const unsaid = Object.entries(fields).filter(([name]) => !map.has(name) && !set.has(name));
  for (const [name] of unsaid) chooser.take(name, declared.get(name) ?? []);
  const open = unsaid.filter(([name]) => !declared.has(name));
  for (const [name, field] of open) chooser.take(name, chooser.obvious(name, field));
  return chooser;
}
