import Papa from "papaparse";
import type { Row, Table } from "./table";

const DELIMITERS = [",", ";", "\t", "|"];
/** How far down a header may lie, under titles and notes. */
const HEADER_SEARCH_ROWS = 20;

const isBlank = (cell: string): boolean => cell.trim() === "";

/** The separator and row that give the most headings we know, and among equals the most headings. */
function findHeader(
  text: string,
  isKnown: (heading: string) => boolean,
): { delimiter: string; index: number; headings: string[] } {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text.slice(0, 100_000), { delimiter, preview: HEADER_SEARCH_ROWS }).data.map(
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

export function csvTable(file: string | null, raw: string, isKnown: (heading: string) => boolean): Table {
  const text = raw.replace(/\r\n?/g, "\n");
  const { delimiter, index: headerIndex, headings } = findHeader(text, isKnown);
  const rows: Row[] = [];
  let [index, nextLine] = [0, 1];

  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    step({ data: cells, errors }) {
      const line = nextLine;
      nextLine += cells.reduce((lines, cell) => lines + (cell.includes("\n") ? cell.split("\n").length - 1 : 0), 1);
      const repeatsHeader = headings.every((heading, at) => heading === cells[at]?.trim());
      if (index++ <= headerIndex || cells.every(isBlank) || repeatsHeader || cells[0] === "```") return;
      const overflows = !cells.slice(headings.findLastIndex(Boolean) + 1).every(isBlank);
      const fault = errors[0]
        ? "a quotation mark is unclosed or misplaced."
        : overflows
          ? `it has more cells than the header. Put quotes around values that hold "${delimiter}".`
          : undefined;
      rows.push({ file, line, unit: "line", cells, parents: [], fault });
    },
  });

  const columns = headings.map((name, at) => ({
    name,
    inherited: false,
    valueIn: (row: Row) => (row.cells as string[])[at] ?? "",
  }));
  return { columns, rows, childless: [] };
}
