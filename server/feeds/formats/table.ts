import type { ImportOptions } from "@/shared/contracts/imports";
import { csvGrid, type CsvHints } from "./csv";
import type { Grid } from "./grid";
import { chosenGrid, gridTable } from "./grid-table";
import { jsonTable, type RowFinder } from "./json";
import { fileProblem } from "./problems";
import type { FeedFile, Table } from "./rows";
import { utf8Of } from "./text";
import { bytesOf, gunzipped, isGzip, isZip, zipEntries } from "./zip";

export type TableHints = CsvHints & {
  findRows?: RowFinder;
  /** Told the size of each text that will be held, and may refuse it. */
  onUnpacked?(bytes: number): void;
};
type Options = Pick<ImportOptions, "rows" | "encoding">;

/** The sheets of a workbook, or the bytes of any other file. */
async function unpack(file: string | null, packed: Buffer): Promise<Grid[] | Buffer> {
  const bytes = isGzip(packed) ? await gunzipped(file, packed) : packed;
  if (!isZip(bytes)) return bytes;
  const entries = await zipEntries(file, bytes);
  const { isWorkbook, xlsxGrids } = await import("./xlsx");
  if (isWorkbook(entries)) return xlsxGrids(file, entries);
  const [only, another] = entries;
  if (only && !another) return bytesOf(only);
  throw fileProblem(
    file,
    "it is neither an XLSX workbook nor a zip of one file. Unpack it, or save it as XLSX or CSV.",
  );
}

/** What a file holds decides how it is read, since a paste or an upload has no name. JSON is returned as it is. */
async function contentOf(
  file: string | null,
  packed: Buffer,
  { rows, encoding }: Options,
  hints: TableHints,
): Promise<Grid[] | Buffer> {
  const choose = (grids: Grid[]): Grid[] => (rows ? [chosenGrid(file, grids, rows)] : grids);
  const content = await unpack(file, packed);
  if (Array.isArray(content)) return choose(content);
  hints.onUnpacked?.(content.length);
  const utf8 = utf8Of(file, content, encoding);
  const opening = utf8.toString("utf8", 0, 1024).trimStart();
  if (/\0|^%PDF/.test(opening)) throw fileProblem(file, "it is not text. Save it as XLSX, or as CSV in UTF-8.");
  if (/^(\{|\[(?![\p{Lu}]))/u.test(opening)) return utf8;
  if (/^\/[/*].*\s*[[{]/.test(opening)) throw fileProblem(file, "JSON cannot hold a comment. Remove line 1.");
  if (!/^<[!?a-z]/i.test(opening)) return [await csvGrid(file, utf8, hints)];
  const { htmlGrids } = await import("./html");
  return choose(await htmlGrids(file, utf8));
}

export async function readTable(file: FeedFile, options: Options, hints: TableHints): Promise<Table> {
  const grids: Grid[] = [];
  const json: Buffer[] = [];
  for (const page of [file.bytes, ...(file.laterPages ?? [])]) {
    const content = await contentOf(file.name, page, options, hints);
    if (Array.isArray(content)) grids.push(...content);
    else json.push(content);
  }
  if (json.length && json.length <= (file.laterPages?.length ?? 0))
    throw fileProblem(file.name, "some of its pages are JSON, and some are not.");
  if (!json.length) return gridTable(file.name, grids, hints.isKnown);
  return jsonTable(file.name, json, (columnsAt) => options.rows ?? hints.findRows?.(columnsAt));
}
