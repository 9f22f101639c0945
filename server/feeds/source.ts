import type { ImportOptions } from "@/shared/contracts/imports";
import { readChoices, type Choices } from "./formats/choices";
import { chooseColumns, valuesIn, type Meanings } from "./formats/columns";
import type { Shape } from "./formats/fields";
import { knownHeadings } from "./formats/headings";
import { each, type Column, type FeedFile, type Row, type Table } from "./formats/rows";
import { filledCells, hasSummaryLabel, isFiller, isGridRow } from "./formats/sifting";
import { readTable } from "./formats/table";
import { declaredColumns, layoutHeadings, layoutHints, recogniseLayout } from "./layouts";
import type { Layout } from "./layouts/layout";

/** How many rows a column is judged by. */
const SAMPLE_ROWS = 200;

/** A file's table, and what each of its columns means. */
export type Source = Meanings &
  Pick<Choices, "set" | "edits"> & {
    shape: Shape;
    options: ImportOptions;
    table: Table;
    layout: Layout | undefined;
    unused: Column[];
  };

function sampleOf(table: Table): Row[] {
  return [...each(table.rows, SAMPLE_ROWS)].filter((row) => {
    if (!isGridRow(row)) return true;
    const filled = filledCells(row);
    return (filled.length > 1 || table.columns.length === 1) && !isFiller(row, filled) && !hasSummaryLabel(row);
  });
}

export function firstValue(columns: Column[], row: Row): unknown {
  let blank: unknown;
  for (const column of columns) {
    const value = column.valueIn(row);
    if (value !== undefined && value !== null && value !== "") return value;
    if (blank === undefined) blank = value;
  }
  return blank;
}

export async function openSource(
  file: FeedFile,
  shape: Shape,
  options: ImportOptions,
  onUnpacked?: (bytes: number) => void,
): Promise<Source> {
  const choices = readChoices(shape.fields, options);
  const isKnown = knownHeadings(shape.fields, [...[...choices.map.values()].flat(), ...layoutHeadings(shape.kind)]);
  const table = await readTable(file, options, { ...layoutHints(shape.kind), isKnown, onUnpacked });
  const { columns } = table;
  const layout = recogniseLayout(shape.kind, columns);
  for (const [field, value] of Object.entries(layout?.set ?? {}))
    if (!choices.set.has(field) && !choices.map.has(field)) choices.set.set(field, value);

  const sample = sampleOf(table);
  const { chosen, doubts, unclear, passedOver } = chooseColumns(
    { columns, sample },
    shape.fields,
    choices,
    declaredColumns(layout, columns),
  );
  const used = new Set([...chosen.values()].flat());
  const isPadding = (column: Column): boolean =>
    column.name === "$key" || (column.shortName === "" && !valuesIn(column, sample).length);
  const unused = columns.filter((column) => !column.inherited && !used.has(column) && !isPadding(column));
  return {
    shape,
    options,
    table,
    layout,
    chosen,
    doubts,
    unclear,
    passedOver,
    unused,
    set: choices.set,
    edits: choices.edits,
  };
}
