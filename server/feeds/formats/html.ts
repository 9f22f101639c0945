import { CellBudget, type Grid, type GridRow } from "./grid";
import { limit } from "./limits";
import { walkMarkup, type Attributes, type TagListener } from "./markup";
import { fileProblem } from "./problems";
import { listed } from "./rows";

/** What may stand above a table, outermost first. Each one ends those after it. */
const OUTLINE = ["title", "h1", "h2", "h3", "h4", "h5", "h6", "p"];
const UNSHOWN = new Set(["script", "style", "template", "select", "svg"]);
const BREAKS = new Set(["br", "hr", "div", "p", "li"]);

type Cell = { text: string; across: number; down: number };
type OpenTable = {
  caption: string[];
  rows: GridRow[];
  row?: string[];
  cell?: Cell;
  /** Cells that reach down into later rows, by column. */
  hanging: Map<number, { text: string; lastRow: number }>;
};

const tidy = (text: string): string => text.replace(/\s+/g, " ").trim();
const spanOf = (attribute = ""): number => Math.max(1, Number.parseInt(attribute, 10) || 1);

/** Also a sort key that the page hides, and a footnote's mark. */
function isUnshown(tag: string, attributes: Attributes): boolean {
  if (tag === "sup") return /reference/.test(attributes.class ?? "");
  if (tag === "span") return "hidden" in attributes || /display: ?none/.test(attributes.style ?? "");
  return UNSHOWN.has(tag);
}

class PageReader implements TagListener {
  readonly grids: Grid[] = [];
  readonly tables: OpenTable[] = [];
  private readonly budget: CellBudget;
  private readonly outline: string[] = [];
  private heading: string | null = null;
  private unshownDepth = 0;
  private line = 0;

  constructor(private readonly file: string | null) {
    this.budget = new CellBudget(file);
  }

  open(tag: string, attributes: Attributes): void {
    if (this.unshownDepth || isUnshown(tag, attributes)) this.unshownDepth += 1;
    if (this.unshownDepth) return;
    const table = this.tables.at(-1);
    if (BREAKS.has(tag)) this.text(" ");
    if (tag === "caption" || (OUTLINE.includes(tag) && !(tag === "p" && table))) this.heading = "";
    if (tag === "table") this.tables.push({ caption: this.outline.filter(Boolean), rows: [], hanging: new Map() });
    if (!table) return;
    if (tag === "tr") this.endRow(table);
    if (tag === "td" || tag === "th") {
      this.endCell(table);
      table.cell = { text: "", across: spanOf(attributes.colspan), down: spanOf(attributes.rowspan) };
    }
  }

  text(text: string): void {
    if (this.unshownDepth) return;
    const cell = this.tables.at(-1)?.cell;
    if (cell) cell.text += text;
    if (this.heading !== null) this.heading += text;
    limit("rowBytes", this.file, cell?.text.length ?? this.heading?.length ?? 0);
  }

  close(tag: string): void {
    if (this.unshownDepth) {
      this.unshownDepth -= 1;
      return;
    }
    const table = this.tables.at(-1);
    if (tag === "caption" || OUTLINE.includes(tag)) this.endHeading(tag, table);
    if (!table) return;
    if (tag === "td" || tag === "th") this.endCell(table);
    if (tag === "tr" || tag === "table") this.endRow(table);
    if (tag === "table") {
      this.tables.pop();
      this.grids.push({ caption: table.caption, rows: listed(table.rows) });
      limit("parts", this.file, this.grids.length);
    }
  }

  private endHeading(tag: string, table: OpenTable | undefined): void {
    if (this.heading === null) return;
    if (tag === "caption") table?.caption.push(tidy(this.heading));
    else {
      this.outline.length = OUTLINE.indexOf(tag);
      this.outline.push(tidy(this.heading));
    }
    this.heading = null;
  }

  private fillHanging(table: OpenTable, row: string[]): void {
    let above = table.hanging.get(row.length);
    while (above && above.lastRow >= table.rows.length) {
      this.budget.put(row, row.length, above.text);
      above = table.hanging.get(row.length);
    }
  }

  private endCell(table: OpenTable): void {
    if (!table.cell) return;
    const { across, down } = table.cell;
    const text = tidy(table.cell.text);
    table.cell = undefined;
    table.row ??= [];
    this.fillHanging(table, table.row);
    const column = table.row.length;
    if (down > 1) table.hanging.set(column, { text, lastRow: table.rows.length + down - 1 });
    this.budget.put(table.row, column, text);
    if (across > 1) this.budget.put(table.row, column + across - 1, "");
  }

  private endRow(table: OpenTable): void {
    this.endCell(table);
    if (!table.row) return;
    this.fillHanging(table, table.row);
    this.budget.addRow();
    this.line += 1;
    table.rows.push({ place: { file: this.file, line: this.line, unit: "row" }, cells: table.row, parents: [] });
    table.row = undefined;
  }
}

/** The tables of a saved page, as their readers see them. */
export async function htmlGrids(file: string | null, utf8: Buffer): Promise<Grid[]> {
  const page = new PageReader(file);
  await walkMarkup(file, "html", [utf8], page);
  if (page.tables.length) throw fileProblem(file, "it ends within a table, so it may be cut off.");
  return page.grids;
}
