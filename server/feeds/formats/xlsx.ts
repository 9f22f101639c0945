import path from "node:path";
import { getFormatFromId } from "numfmt";
import { CellBudget, type Grid, type GridRow } from "./grid";
import { limit } from "./limits";
import { walkMarkup, type Attributes, type TagListener } from "./markup";
import { quoted } from "./problems";
import { listed, mapOnDemand } from "./rows";
import { plainNumber, writerFor, type NumberWriter } from "./xlsx-cells";
import type { ZipEntry } from "./zip";

const WORKBOOK = "xl/workbook.xml";

type Walk = (part: string, listener: TagListener) => Promise<void>;
type Workbook = { walk: Walk; strings: string[]; writers: NumberWriter[]; budget: CellBudget };

export const isWorkbook = (entries: ZipEntry[]): boolean => entries.some(({ name }) => name === WORKBOOK);

/** Gathers the text of each `holder` tag, leaving out formulas and pronunciation guides. */
function textOfEach(holder: string, take: (text: string, attributes: Attributes) => void): Required<TagListener> {
  let attributes: Attributes = {};
  let text = "";
  let inValue = false;
  let inGuide = false;
  return {
    open(tag, given) {
      if (tag === holder) [attributes, text] = [given, ""];
      if (tag === "rPh") inGuide = true;
      inValue = (tag === "t" || tag === "v") && !inGuide;
    },
    text(more) {
      if (inValue) text += more;
    },
    close(tag) {
      inValue = false;
      if (tag === "rPh") inGuide = false;
      if (tag === holder) take(text.replace(/_x00[01][\dA-F]_/g, " "), attributes);
    },
  };
}

/** The sheets that are not hidden, by the part of the zip that holds each. */
async function listSheets(walk: Walk): Promise<{ sheets: Map<string, string>; countsFrom1904: boolean }> {
  const parts = new Map<string | undefined, string>();
  await walk("xl/_rels/workbook.xml.rels", {
    open: (_tag, { Id, Target = "" }) => parts.set(Id, path.posix.resolve("/xl", Target).slice(1)),
  });
  const sheets = new Map<string, string>();
  let countsFrom1904 = false;
  await walk(WORKBOOK, {
    open(tag, { date1904 = "", name = "", state = "visible", "r:id": id }) {
      if (tag === "workbookPr") countsFrom1904 ||= /^(1|true)$/.test(date1904);
      if (tag === "sheet" && state === "visible") sheets.set(parts.get(id) ?? "", name);
    },
  });
  return { sheets, countsFrom1904 };
}

async function readStyles(file: string | null, walk: Walk, countsFrom1904: boolean): Promise<NumberWriter[]> {
  const formats = new Map<string, string>();
  const byFormat = new Map<string, NumberWriter>();
  const writers: NumberWriter[] = [];
  let inCellStyles = false;
  await walk("xl/styles.xml", {
    open(tag, { numFmtId = "0", formatCode = "" }) {
      if (tag === "numFmt") formats.set(numFmtId, formatCode.slice(0, 255));
      if (tag.endsWith("Xfs")) inCellStyles = tag === "cellXfs";
      if (tag !== "xf" || !inCellStyles) return;
      const format = formats.get(numFmtId) ?? getFormatFromId(Number(numFmtId));
      const writer = byFormat.get(format) ?? writerFor(format, countsFrom1904);
      byFormat.set(format, writer);
      writers.push(writer);
      limit("cells", file, writers.length);
    },
  });
  return writers;
}

/** "C7" is the third column of row 7. */
function positionOf(reference: string): { column: number; row: number } {
  const [, letters = "A", digits = "1"] = /^([A-Z]{1,4})(\d{1,8})$/.exec(reference) ?? [];
  const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1;
  return { column, row: Number(digits) };
}

function shownText(stored: string, { t: type = "n", s: style = "0" }: Attributes, book: Workbook): string {
  if (type === "s") return book.strings[Number(stored)] ?? "";
  if (type === "b") return stored === "1" ? "true" : "false";
  if (type !== "n" || !Number.isFinite(Number(stored))) return stored;
  return (book.writers[Number(style)] ?? plainNumber)(Number(stored));
}

/** A sheet's cells, by the number of their row. */
async function readSheet(part: string, book: Workbook): Promise<Map<number, string[]>> {
  const rows = new Map<number, string[]>();
  let cells: string[] = [];
  let rowNumber = 0;
  let column = -1;

  function fillMergedDown(range: string): void {
    const [top = positionOf(""), bottom = top] = range.split(":", 2).map(positionOf);
    const text = rows.get(top.row)?.[top.column] ?? "";
    for (let row = top.row + 1; row <= bottom.row && rows.has(row); row += 1)
      book.budget.put(rows.get(row) as string[], top.column, text);
  }

  const cellListener = textOfEach("c", (stored, attributes) => {
    column = attributes.r ? positionOf(attributes.r).column : column + 1;
    if (!stored) return;
    // One blank row stands for any gap.
    if (rows.size && !rows.has(rowNumber) && !rows.has(rowNumber - 1)) rows.set(rowNumber - 1, []);
    rows.set(rowNumber, cells);
    book.budget.put(cells, column, shownText(stored, attributes, book));
  });
  await book.walk(part, {
    ...cellListener,
    open(tag, attributes) {
      cellListener.open(tag, attributes);
      if (tag === "mergeCell") fillMergedDown(attributes.ref ?? "");
      if (tag !== "row") return;
      book.budget.addRow();
      // A copy has none of the spare room that a list gains as it grows.
      if (cells.length) rows.set(rowNumber, cells.slice());
      rowNumber = Math.max(rowNumber + 1, positionOf(`A${attributes.r}`).row);
      cells = [];
      column = -1;
    },
  });
  return rows;
}

/** The sheets of a workbook. Their parts are read as they are unpacked, so that a large one blocks nothing. */
export async function xlsxGrids(file: string | null, entries: ZipEntry[]): Promise<Grid[]> {
  const parts = new Map(entries.map((entry) => [entry.name.toLowerCase(), entry]));
  const walk: Walk = (part, listener) =>
    walkMarkup(file, "xml", parts.get(part.toLowerCase())?.chunks() ?? [], listener);
  const { sheets, countsFrom1904 } = await listSheets(walk);
  limit("parts", file, sheets.size);
  const strings: string[] = [];
  const addString = (text: string): void => {
    strings.push(text);
    limit("cells", file, strings.length);
  };
  await walk("xl/sharedStrings.xml", textOfEach("si", addString));
  const book = { walk, strings, writers: await readStyles(file, walk, countsFrom1904), budget: new CellBudget(file) };

  const grids: Grid[] = [];
  let linesBefore = 0;
  for (const [part, name] of sheets) {
    const sheet = sheets.size > 1 && `sheet ${quoted(name)}`;
    const byNumber = await readSheet(part, book);
    const numbers = [...byNumber.keys()];
    const firstLine = linesBefore;
    const rows = mapOnDemand(listed(numbers), (row): GridRow => {
      const label = sheet ? `${sheet}, row ${row}` : undefined;
      return {
        place: { file, line: firstLine + row, unit: "row", label },
        cells: byNumber.get(row) ?? [],
        parents: [],
      };
    });
    linesBefore += numbers.at(-1) ?? 0;
    grids.push({ name, caption: [name], rows });
  }
  return grids;
}
