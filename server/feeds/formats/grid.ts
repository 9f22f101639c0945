import { limit, limitRows } from "./limits";
import type { OnDemand, Row } from "./rows";

export type GridRow = Row & { cells: string[] };

/** Rows of text cells, before their header is known: a CSV file, a sheet, or a table of a page. */
export type Grid = {
  /** A sheet's name. */
  name?: string;
  /** What a page says above the table. */
  caption: string[];
  rows: OnDemand<GridRow>;
};

/** A workbook or a page is held whole, and a few bytes of it can claim a great many cells. */
export class CellBudget {
  private cells = 0;
  private rows = 0;

  constructor(private readonly file: string | null) {}

  addRow(): void {
    this.rows += 1;
    limitRows(this.file, this.rows);
  }

  put(cells: string[], column: number, text: string): void {
    limit("columns", this.file, column + 1);
    this.cells += Math.max(1, column + 1 - cells.length);
    limit("cells", this.file, this.cells);
    while (cells.length < column) cells.push("");
    cells[column] = text;
  }
}
