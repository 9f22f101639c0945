import type { HistorySource } from "@/shared/contracts/histories";
import { Refusal } from "@/server/base/errors";
import { csvGrid } from "@/server/feeds/formats/csv";
import { date, orderOfColumn, UnorderedDate, utcInstant, type DateOrder } from "@/server/feeds/formats/dates";
import { findHeader } from "@/server/feeds/formats/header";
import { visitEach } from "@/server/feeds/formats/pace";
import { each } from "@/server/feeds/formats/rows";
import * as read from "@/server/feeds/formats/values";
import { foldWord, isFilled } from "@/server/feeds/formats/words";
import type { History } from "../history";

const HEADER_SEARCH_ROWS = 12;

const isYes = read.yesOrNo();

/** One row, whose cells are asked for by their folded headings. Of several, the first with a value counts. */
export class Cells {
  constructor(
    private readonly cells: string[],
    private readonly columns: Map<string, number>,
    private readonly order: DateOrder | null,
  ) {}

  raw(...headings: string[]): string {
    return headings.map((heading) => this.cells[this.columns.get(heading) ?? -1]?.trim()).find(Boolean) ?? "";
  }

  /** Without the mark by which an export keeps a spreadsheet from taking text for a formula. */
  words(...headings: string[]): string {
    return this.raw(...headings).replace(/^'(?=[-=+@])/, "");
  }

  name(...headings: string[]): string {
    const name = read.text(this.words(...headings));
    if (!name) throw new read.BadValue("has no name");
    return name;
  }

  date(...headings: string[]): string | null {
    return date(this.raw(...headings), this.order);
  }

  instant(...headings: string[]): string | null {
    return utcInstant(this.raw(...headings), this.order);
  }

  isYes(heading: string): boolean | null {
    return isYes(this.raw(heading));
  }

  /** In half stars up to 5, from a scale that ends at `most`. */
  rating(heading: string, most: number): number | null {
    const figure = read.figureText(this.raw(heading));
    const rating = Number(figure?.replace(",", ".") ?? 0);
    if (!(rating >= 0 && rating <= most)) throw new read.BadValue("is not a rating");
    return Math.round((10 * rating) / most) / 2 || null;
  }
}

/** `above` holds the rows over the header. */
export type SheetFile = { name: string; above: string[][]; has(heading: string): boolean };

export type SheetLayout = {
  source: HistorySource;
  /** The folded headings that it is known by. */
  has: string[];
  /** Gives what reads each row, or null if the file holds nothing of ours after all. */
  open(history: History, file: SheetFile): ((row: Cells) => void) | null;
};

/** Reads a CSV file by the first layout that it has the headings of, and returns whether there was one. */
export async function readSheet(
  history: History,
  layouts: SheetLayout[],
  { name, utf8, dateOrder }: { name: string; utf8: Buffer; dateOrder?: DateOrder },
): Promise<boolean> {
  const known = new Set(layouts.flatMap(({ has }) => has));
  const isKnown = (heading: string): boolean => known.has(foldWord(heading));
  const { rows } = await csvGrid(name, utf8, { isKnown });
  const opening = [...each(rows, HEADER_SEARCH_ROWS)].map(({ cells }) => cells);
  const { headings, first, last } = findHeader(opening, isKnown);
  const columns = new Map(headings.map((heading, at) => [foldWord(heading), at]));
  const has = (heading: string): boolean => columns.has(heading);
  const layout = layouts.find((one) => one.has.every(has));
  const readRow = layout?.open(history, { name, above: opening.slice(0, first), has });
  if (!layout || !readRow) return false;
  history.sources.add(layout.source);

  const dateColumns = [...columns].flatMap(([heading, at]) => (/date|created|modified/.test(heading) ? at : []));
  let order = dateOrder ?? null;
  await visitEach(each(rows), ({ cells }) => (order ??= orderOfColumn(dateColumns.map((at) => cells[at]))));
  await visitEach(each(rows), ({ cells, place, fault }, at) => {
    if (at <= last || !cells.some(isFilled)) return;
    try {
      if (fault || cells.slice(headings.length).some(isFilled)) throw new read.BadValue("has shifted cells");
      readRow(new Cells(cells, columns, order));
    } catch (error) {
      if (!(error instanceof read.BadValue)) throw error;
      if (error instanceof UnorderedDate)
        throw new Refusal("invalid", "Its dates could be day first or month first. Give dateOrder.").because(
          "date_order",
        );
      history.remark("unreadable", `${name}:${place.line}`);
    }
  });
  return true;
}
