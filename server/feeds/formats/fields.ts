import type { FeedKind } from "@/shared/contracts/imports";
import type { DateOrder } from "./dates";
import type { Place } from "./problems";

/** What a column is judged by. */
export type ColumnSample = {
  heading: string;
  /** Whether the heading is one that other columns go by too. */
  isVague: boolean;
  /** Its first values, blanks aside. */
  values: string[];
  /** The field that the column before it was taken for. */
  follows: string | undefined;
  /** Whether a field declared earlier has a column. */
  has(field: string): boolean;
};

export type Field<T = unknown> = {
  read(value: unknown, order: DateOrder | null): T | null;
  /** Common names besides the field's own, best first. One that ends in `?` counts only if the column's values read. */
  aliases?: string;
  required?: true;
  /** It is required of a row that has none of these fields. */
  requiredWithout?: string[];
  /** It only describes, so a bad value is left unknown and reported. */
  describes?: true;
  /** Whether a parent's column may stand in unasked. A parent's id or name is never the row's. */
  inherits?: true;
  /** The key in the outermost parent that stands for this field, as a show's `name` does for its episodes. */
  fromRoot?: string;
  /** Whether a column with one of its names really holds it. Text says what else the column could be. */
  fits?(column: ColumnSample): boolean | string;
  /** Finds the field by its values, under any heading. */
  looksLike?(value: string): boolean;
};
export type Fields = Record<string, Field>;

type ValueOf<F> = F extends Field<infer T> ? T : never;

/** `undefined` is a column that the file lacks, which leaves a stored value alone. `null` is a blank, which clears it. */
export type FeedRecord<F extends Fields> = { place: Place } & {
  -readonly [K in keyof F]: F[K]["required"] extends true ? ValueOf<F[K]> : ValueOf<F[K]> | null | undefined;
};

/** How the files of one kind are read. */
export type Shape<F extends Fields = Fields> = {
  kind: FeedKind;
  fields: F;
  /** The date that a title row or a heading may give to the rows under it. */
  headedBy?: {
    field: string;
    dayIn(lines: string[]): string | undefined;
    /** A cell like this shows that the table is a calendar, where a blank date repeats the one above. */
    calendarMark?: RegExp;
  };
  /** Moves what one cell says about another field. */
  finish?(record: FeedRecord<F>): void;
};
