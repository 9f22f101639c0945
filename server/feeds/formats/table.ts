import { isUtf8 } from "node:buffer";
import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";
import type { ImportOptions } from "@/shared/contracts/imports";
import { Refusal } from "@/server/base/errors";
import { csvTable } from "./csv";
import { jsonTable } from "./json";
import { fileProblem } from "./problems";
import type { FeedFile, Table } from "./rows";

const BYTE_ORDER_MARK = Buffer.from("\ufeff");
/** No Western word has four accented letters in a row, or a capital Ã or Â before a sign. */
const NOT_WESTERN = /[À-ÿ]{4}|[ÂÃ][\x80-\xbf]/g;

/** Rows are cut from these bytes as they are needed. A byte order mark overrules the encoding. */
function utf8Of({ bytes }: FeedFile, encoding: string | undefined): Buffer {
  if (encoding && !normalizeEncoding(encoding))
    throw new Refusal("invalid", `--encoding: "${encoding}" is not a known encoding.`);
  if (encoding) return Buffer.from(legacyHookDecode(bytes, encoding));
  return isUtf8(bytes)
    ? bytes.subarray(BYTE_ORDER_MARK.equals(bytes.subarray(0, 3)) ? 3 : 0)
    : Buffer.from(legacyHookDecode(bytes, "windows-1252").replace(NOT_WESTERN, "\ufffd"));
}

export function readTable(file: FeedFile, options: ImportOptions, isKnownColumn: (heading: string) => boolean): Table {
  const utf8 = utf8Of(file, options.encoding);
  const garbled = Math.max(utf8.indexOf(0), utf8.indexOf("\ufffd"));
  if (garbled >= 0) {
    const line = utf8.toString("latin1", 0, garbled).split("\n").length;
    throw fileProblem(
      file.name,
      `line ${line} is not readable text. Save the file as CSV in UTF-8, or name its encoding, as in --encoding windows-1251.`,
    );
  }
  const table = /^\s*[[{]/.test(utf8.toString("utf8", 0, 1024))
    ? jsonTable(file.name, utf8, options.rows)
    : csvTable(file.name, utf8, isKnownColumn);
  if (table.rows.length + table.childless.length === 0) throw fileProblem(file.name, "it has no rows.");
  return table;
}
