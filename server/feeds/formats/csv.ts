import Papa from "papaparse";
import type { Grid, GridRow } from "./grid";
import { byLikelihood, findHeader, HEADER_SEARCH_ROWS, type KnownHeading } from "./header";
import { limit, limitRows } from "./limits";
import { Offsets } from "./offsets";
import { visitEach } from "./pace";

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_BYTES = 100_000;
const CHUNK_BYTES = 64 * 1024;

/** With `fastMode`, a quotation mark is a character like any other. */
type Dialect = { delimiter: string; newline: "\n" | "\r"; fastMode?: true };
type RawRow = { width: number; misquoted: boolean; lineCount: number; end: number };
type RowIndex = { ends: Offsets; lines: Offsets; misquoted: Set<number> };

export type CsvHints = { isKnown: KnownHeading; isUnquoted?(headings: string[]): boolean };

const withLineFeeds = (text: string): string => text.replace(/\r\n?/g, "\n");

function dialectOf(utf8: Buffer, { isKnown, isUnquoted }: CsvHints): Dialect {
  const opening = utf8.toString("utf8", 0, HEADER_SEARCH_BYTES);
  const text = withLineFeeds(opening);
  const headers = DELIMITERS.filter((delimiter) => text.includes(delimiter)).map((delimiter) => {
    const rows = Papa.parse<string[]>(text, { delimiter, newline: "\n", preview: HEADER_SEARCH_ROWS }).data;
    return { delimiter, ...findHeader(rows, isKnown) };
  });
  const { delimiter = ",", headings = [] } = headers.sort(byLikelihood)[0] ?? {};
  return {
    delimiter: headings.length > 1 ? delimiter : ",",
    newline: /\r[^\n]/.test(opening) && !/^[^\r]*\r?\n/.test(opening) ? "\r" : "\n",
    fastMode: (delimiter === "\t" && !text.startsWith(`"${headings[0]}"`) && isUnquoted?.(headings)) || undefined,
  };
}

function cellsOf(parser: Papa.Parser, text: string): string[] {
  return (parser.parse(text, 0, false) as Papa.ParseResult<string[]>).data[0] ?? [];
}

/** Every row with its end in the bytes, decoding a chunk at a time. */
function* rawRows(file: string | null, utf8: Buffer, dialect: Dialect): Generator<RawRow> {
  let start = 0;
  let size = CHUNK_BYTES;
  while (start < utf8.length) {
    const text = utf8.toString("utf8", start, start + size);
    const isLast = start + size >= utf8.length;
    const rows: RawRow[] = [];
    let cursor = 0;
    const step = ({ data: [cells = []], errors, meta }: Papa.ParseStepResult<string[][]>): void => {
      const written = text.slice(cursor, meta.cursor);
      if (!written) return;
      cursor = meta.cursor;
      start += Buffer.byteLength(written);
      const lineCount = written.slice(0, -1).split(dialect.newline).length;
      rows.push({ width: cells.length, misquoted: errors.length > 0, lineCount, end: start });
    };
    // The chunk's unfinished last row is left for the next.
    new Papa.Parser({ ...dialect, step }).parse(text, 0, !isLast);
    yield* rows;
    if (isLast) return;
    if (!rows.length) {
      limit("rowBytes", file, size + 1);
      limit("columns", file, cellsOf(new Papa.Parser(dialect), text).length);
    }
    size = rows.length ? CHUNK_BYTES : 4 * size;
  }
}

async function indexRows(file: string | null, utf8: Buffer, dialect: Dialect): Promise<RowIndex> {
  const index: RowIndex = { ends: new Offsets(), lines: new Offsets(), misquoted: new Set() };
  let line = 1;
  await visitEach(rawRows(file, utf8, dialect), (row, at) => {
    limit("columns", file, row.width);
    limitRows(file, at - HEADER_SEARCH_ROWS);
    if (row.misquoted) index.misquoted.add(at);
    index.ends.push(row.end);
    index.lines.push(line);
    line += row.lineCount;
  });
  return index;
}

/** Text whose cells are parted by commas, semicolons, tabs or bars. */
export async function csvGrid(
  file: string | null,
  utf8: Buffer,
  hints: CsvHints,
  dialect = dialectOf(utf8, hints),
): Promise<Grid> {
  const { delimiter, newline } = dialect;
  const { ends, lines, misquoted } = await indexRows(file, utf8, dialect);
  // A spreadsheet's quoting is sound. Text copied from a page has none, so its marks belong to the names.
  if (delimiter === "\t" && misquoted.size) return csvGrid(file, utf8, hints, { ...dialect, fastMode: true });

  const parser = new Papa.Parser({ ...dialect, newline: "\n" });
  const spacedQuote = new RegExp(`(^|[${delimiter}]) *("(?:[^"]|"")*")(?= *(?:[${delimiter}]|$))`, "gm");
  const endsInLineBreak = utf8.toString("latin1", utf8.length - 1) === newline;
  const rowAt = (at: number): GridRow => {
    const text = withLineFeeds(utf8.toString("utf8", ends.at(at - 1), ends.at(at)));
    const hasSpacedQuote = !dialect.fastMode && text.length < CHUNK_BYTES && text.includes(`${delimiter} "`);
    return {
      place: { file, line: lines.at(at), unit: "line" },
      cells: cellsOf(parser, hasSpacedQuote ? text.replace(spacedQuote, "$1$2") : text),
      parents: [],
      section: undefined,
      fault: misquoted.has(at) ? "a quotation mark is unclosed or misplaced." : undefined,
      delimiter,
      isUnended: at === ends.length - 1 && !endsInLineBreak,
    };
  };
  return { caption: [], rows: { length: ends.length, at: rowAt } };
}
