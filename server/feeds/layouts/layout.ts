import type { FeedKind } from "@/shared/contracts/imports";

/**
 * A file's layout that is known by its columns, so that it needs no options. It is a format only.
 * A column is named as in `--map`, and `/id` is the `id` of the outermost value.
 */
export type Layout = {
  kind: FeedKind;
  /** Where its rows may lie in JSON, as in `--rows`. The first path whose rows have the columns counts. */
  rows?: string[];
  /** The columns that it is known by. `a|b` asks for either. */
  has: string[];
  /** Fields that their common names would not find, or find wrongly. An empty list means that none holds it. */
  map: Record<string, string | string[]>;
  set?: Record<string, string>;
  /** Rewrites a field's text. */
  rewrite?: Record<string, [from: RegExp, to: string]>;
  /** The layout's words for a field's values. A row with any other is skipped. */
  words?: Record<string, Record<string, string>>;
  /** A row that lacks this field is skipped. */
  skipWithout?: string;
  /** A quotation mark is a character like any other. */
  isUnquoted?: true;
};
