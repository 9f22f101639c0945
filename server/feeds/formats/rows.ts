import type { UploadedFile } from "@/server/base/http/route";
import { limitRows } from "./limits";
import { Offsets } from "./offsets";
import { visitEach } from "./pace";
import type { Place } from "./problems";

export type FeedFile = UploadedFile & {
  /** The second and later pages of a feed, whose rows follow this one's. */
  laterPages?: Buffer[];
  /** Nobody has looked at it, so it may have been read while it was still being written. */
  isPolled?: boolean;
};

/** One table of a page, or one sheet of a workbook. */
export type Section = { headings: string[]; caption: string[] };

export type Row = {
  place: Place;
  /** Texts in a table, and an object in JSON. */
  cells: unknown;
  parents: unknown[];
  section?: Section;
  fault?: string;
  /** What parts the cells of a line of text. An unquoted value that holds it shifts the cells after it. */
  delimiter?: string;
  /** The file stops in this row, with no line break. */
  isUnended?: boolean;
};

export type Column = {
  /** As the file spells it, made unique. A parent's value in nested JSON has `../` for each level up. */
  name: string;
  /** What else it is known by: `show.name` for `_embedded.show.name`, or the heading that two columns share. */
  shortName?: string;
  inherited: boolean;
  /** Its place in a table. */
  index?: number;
  /** `undefined` where the row has no such key, which is different from a blank. */
  valueIn(row: Row): unknown;
};

/** Items that are made when asked for, since a million parsed rows take ten times the room of their text. */
export type OnDemand<T> = { length: number; at(index: number): T };

/** Any feed file as rows and columns. */
export type Table = {
  columns: Column[];
  rows: OnDemand<Row>;
  /** Parents in nested JSON whose list of rows is empty. */
  childless: OnDemand<Row>;
  /** Sheets that hold rows under other headings. */
  unread: string[];
};

export function* each<T>(items: OnDemand<T>, most = Infinity): Generator<T> {
  for (let at = 0; at < Math.min(items.length, most); at += 1) yield items.at(at);
}

export function listed<T>(items: T[]): OnDemand<T> {
  return { length: items.length, at: (index) => items[index] as T };
}

export function mapOnDemand<T, U>(items: OnDemand<T>, convert: (item: T, index: number) => U): OnDemand<U> {
  return { length: items.length, at: (index) => convert(items.at(index), index) };
}

/** Lists laid end to end. The one in use is kept, so that reading in order makes each only once. */
export async function joinOnDemand<T>(file: string | null, lists: OnDemand<OnDemand<T>>): Promise<OnDemand<T>> {
  const starts = new Offsets();
  let length = 0;
  await visitEach(each(lists), (list) => {
    starts.push(length);
    length += list.length;
    limitRows(file, length);
  });

  function listHolding(index: number): number {
    let [low, high] = [0, starts.length - 1];
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (starts.at(middle) <= index) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  let current = { start: 0, list: listed<T>([]) };
  return {
    length,
    at(index) {
      if (index < current.start || index >= current.start + current.list.length) {
        const holder = listHolding(index);
        current = { start: starts.at(holder), list: lists.at(holder) };
      }
      return current.list.at(index - current.start);
    },
  };
}
