import Papa from "papaparse";
import { limitRows } from "./limits";
import type { Row, Table } from "./rows";

const DELIMITERS = [",", ";", "\t", "|"];
/** How far down a header may lie, under titles and notes. */
const HEADER_SEARCH_ROWS = 20;

const HEADER_SEARCH_BYTES = 100_000;
const CHUNK_BYTES = 256 * 1024;

const withLineFeeds = (text: string): string => text.replace(/\r\n?/g, "\n");
const isBlank = (cell: string): boolean => cell.trim() === "";

/** The separator and row that give the most headings we know, and among equals the most headings. */
function findHeader(
  text: string,
  isKnown: (heading: string) => boolean,
): { delimiter: string; index: number; headings: string[] } {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, newline: "\n", preview: HEADER_SEARCH_ROWS }).data.map(
      (headings, index) => ({
        delimiter,
        index,
        headings: headings.map((heading) => heading.trim()),
        known: headings.filter(isKnown).length,
        filled: headings.filter((heading) => !isBlank(heading)).length,
      }),
    ),
  );
  candidates.sort((a, b) => b.known - a.known || (a.known ? a.index - b.index : 0) || b.filled - a.filled);
  return candidates[0] ?? { delimiter: ",", index: 0, headings: [] };
}

type RawRow = { cells: string[]; misquoted: boolean; start: number; end: number };

/** Every row with its place in the bytes, decoding a chunk at a time. */
function* rawRows(utf8: Buffer, delimiter: string, newline: "\n" | "\r"): Generator<RawRow> {
  for (let start = 0, size = CHUNK_BYTES; start < utf8.length;) {
    const [text, isLast] = [utf8.toString("utf8", start, start + size), start + size >= utf8.length];
    const rows: RawRow[] = [];
    let cursor = 0;
    const step = ({ data: [cells = []], errors, meta }: Papa.ParseStepResult<string[][]>): void => {
      const end = start + Buffer.byteLength(text.slice(cursor, meta.cursor));
      if (end > start) rows.push({ cells, misquoted: errors.length > 0, start, end });
      [start, cursor] = [end, meta.cursor];
    };
    // The chunk's unfinished last row is left for the next.
    new Papa.Parser({ delimiter, newline, step }).parse(text, 0, !isLast);
    yield* rows;
    if (isLast) return;
    size = rows.length ? CHUNK_BYTES : 2 * size;
  }
}

export function csvTable(file: string | null, utf8: Buffer, isKnown: (heading: string) => boolean): Table {
  const opening = utf8.toString("utf8", 0, HEADER_SEARCH_BYTES);
  const { delimiter, index: headerIndex, headings } = findHeader(withLineFeeds(opening), isKnown);
  const newline = /\r[^\n]/.test(opening) && !/^[^\r]*\r?\n/.test(opening) ? "\r" : "\n";
  const width = headings.findLastIndex(Boolean) + 1;
  const [starts, ends, lines]: [number[], number[], number[]] = [[], [], []];
  const faults = new Map<number, string>();
  let [index, nextLine, allFull] = [0, 1, true];

  function faultOf({ cells, misquoted, end }: RawRow): string | undefined {
    if (misquoted) return "a quotation mark is unclosed or misplaced.";
    if (!cells.slice(width).every(isBlank))
      return `it has more cells than the header. Put quotes around values that hold "${delimiter}".`;
    if (cells.length < width && allFull && lines.length && utf8.toString("latin1", end - 1, end) !== newline)
      return "the file ends within this row, so it may be cut off. If it is whole, end it with a line break.";
  }

  for (const row of rawRows(utf8, delimiter, newline)) {
    const [{ cells }, line] = [row, nextLine];
    nextLine += cells.reduce((count, cell) => count + (cell.includes(newline) ? cell.split(newline).length - 1 : 0), 1);
    limitRows(file, index - headerIndex);
    const repeatsHeader = headings.every((heading, at) => heading === cells[at]?.trim());
    if (index++ <= headerIndex || cells.every(isBlank) || repeatsHeader || cells[0]?.trim() === "```") continue;
    const fault = faultOf(row);
    if (fault) faults.set(line, fault);
    allFull &&= cells.length >= width;
    starts.push(row.start);
    ends.push(row.end);
    lines.push(line);
  }

  const parser = new Papa.Parser({ delimiter, newline: "\n" });
  const rowAt = (at: number): Row => {
    const [line = 0, text] = [lines[at], withLineFeeds(utf8.toString("utf8", starts[at], ends[at]))];
    const [cells] = (parser.parse(text, 0, false) as Papa.ParseResult<string[]>).data;
    return { file, line, unit: "line", cells, parents: [], fault: faults.get(line) };
  };
  const columns = headings.map((name, at) => ({
    name,
    inherited: false,
    valueIn: (row: Row) => (row.cells as string[])[at] ?? "",
  }));
  return { columns, rows: { length: lines.length, at: rowAt }, childless: [] };
}
