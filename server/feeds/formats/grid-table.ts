import { unique } from "@/shared/lists";
import type { Grid, GridRow } from "./grid";
import { findHeader, HEADER_SEARCH_ROWS, type Header, type KnownHeading } from "./header";
import { visitEach } from "./pace";
import { fileProblem, quoted } from "./problems";
import { each, joinOnDemand, listed, type Column, type OnDemand, type Row, type Table } from "./rows";
import { foldWord, isFilled } from "./words";

type Headed = { grid: Grid; header: Header; above: string[]; key: string };

function headed(grid: Grid, isKnown: KnownHeading): Headed {
  const opening = [...each(grid.rows, HEADER_SEARCH_ROWS)].map(({ cells }) => cells);
  const header = findHeader(opening, isKnown);
  const above = opening.slice(0, header.first).map((cells) => unique(cells.filter(isFilled)).join(", "));
  const key = header.headings.flatMap((heading, at) => (isKnown(heading) ? `${at} ${foldWord(heading)}` : [])).join();
  return { grid, header, above: above.filter(Boolean), key };
}

function bodyOf({ grid, header, above }: Headed): OnDemand<Row> {
  const section = { headings: header.headings, caption: [...grid.caption, ...above] };
  return {
    length: Math.max(0, grid.rows.length - header.last - 1),
    at: (at) => Object.assign(grid.rows.at(header.last + 1 + at), { section }),
  };
}

function columnsOf(headings: string[]): Column[] {
  const seen = new Set<string>();
  return headings.slice(0, headings.findLastIndex(Boolean) + 1).map((heading, index) => {
    const position = `column ${index + 1}`;
    const name = !heading ? position : seen.has(heading) ? `${heading} (${position})` : heading;
    seen.add(heading);
    const valueIn = (row: Row): string => (row as GridRow).cells[index] ?? "";
    return { name, shortName: heading, inherited: false, index, valueIn };
  });
}

/** The sheet or table that `--rows` names, by its name or its number. */
export function chosenGrid(file: string | null, grids: Grid[], wanted: string): Grid {
  const grid = grids.find(({ name }) => name && foldWord(name) === foldWord(wanted)) ?? grids[Number(wanted) - 1];
  if (grid) return grid;
  const choices = grids.map(({ name }, at) => (name ? quoted(name) : at + 1)).slice(0, 40);
  throw fileProblem(file, `--rows: it has no sheet or table "${wanted}". It has ${choices.join(", ")}.`);
}

/** The grid with the most headings that we know, and every other that has the same, as one table. */
export async function gridTable(file: string | null, grids: Grid[], isKnown: KnownHeading): Promise<Table> {
  const all: Headed[] = [];
  await visitEach(grids, (grid) => all.push(headed(grid, isKnown)));
  const [best] = all.toSorted((a, b) => b.header.known - a.header.known || b.grid.rows.length - a.grid.rows.length);
  if (!best) throw fileProblem(file, "it has no table, and so no columns.");
  return {
    columns: columnsOf(best.header.headings),
    rows: await joinOnDemand(file, listed(all.filter(({ key }) => key === best.key).map(bodyOf))),
    childless: listed([]),
    unread: all.flatMap(({ grid, header, key }, at) => {
      if (key === best.key || !header.known) return [];
      return grid.name ? `sheet ${quoted(grid.name)}` : `table ${at + 1}`;
    }),
  };
}
