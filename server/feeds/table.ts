import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";
import type { ImportOptions } from "@/shared/contracts/admin";
import { Refusal } from "../errors";
import { csvTable } from "./csv";
import { jsonTable } from "./json";
import { fileProblem, type Place } from "./problems";

const MAX_ROWS = 2_000_000;

export type FeedFile = { name: string | null; bytes: ArrayBuffer | Uint8Array };
export type Row = Place & { cells: unknown; parents: unknown[]; fault?: string };

export type Column = {
  /** As the file spells it. A parent's value in nested JSON has `../` for each level up. */
  name: string;
  /** The last two keys of a deep path, by which `_embedded.show.name` is known as `show.name`. */
  shortName?: string;
  inherited: boolean;
  /** `undefined` where the row has no such key, which is different from a blank. */
  valueIn(row: Row): unknown;
};

/** Any feed file as rows and columns. `childless` are parents in nested JSON whose list of rows is empty. */
export type Table = { columns: Column[]; rows: Row[]; childless: Row[] };

export function readTable(file: FeedFile, options: ImportOptions, isKnownColumn: (heading: string) => boolean): Table {
  const encoding = normalizeEncoding(options.encoding);
  if (!encoding) throw new Refusal("invalid", `--encoding: "${options.encoding}" is not a known encoding.`);
  const text = legacyHookDecode(file.bytes, encoding);
  const garbled = text.search(/[\ufffd\0]/);
  if (garbled >= 0) {
    const line = text.slice(0, garbled).split("\n").length;
    throw fileProblem(
      file.name,
      `line ${line} is not ${encoding} text. Save it as UTF-8, or name its encoding, as in --encoding windows-1252.`,
    );
  }
  const table = /^\s*[[{]/.test(text)
    ? jsonTable(file.name, text, options.rows)
    : csvTable(file.name, text, isKnownColumn);
  if (table.rows.length > MAX_ROWS)
    throw new Refusal("too_large", `A file may hold at most ${MAX_ROWS.toLocaleString("en")} rows.`);
  if (table.rows.length + table.childless.length === 0) throw fileProblem(file.name, "it has no rows.");
  return table;
}
