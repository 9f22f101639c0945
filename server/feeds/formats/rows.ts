import type { UploadedFile } from "@/server/base/http/route";
import type { Place } from "./problems";

export type FeedFile = UploadedFile;
export type Row = Place & { cells: unknown; parents: unknown[]; fault?: string };

export type Column = {
  /** As the file spells it. A parent's value in nested JSON has `../` for each level up. */
  name: string;
  /** The last two keys of a deep path, by which `_embedded.show.name` is known as `show.name`. */
  shortName?: string;
  inherited: boolean;
  /** `undefined` where the row has no such key, which is different from a blank. */
  valueIn(row: Row): unknown;
};

/** Items that are made when asked for, since a million parsed rows take ten times the room of their text. */
export type OnDemand<T> = { length: number; at(index: number): T };

/** Any feed file as rows and columns. `childless` are parents in nested JSON whose list of rows is empty. */
export type Table = { columns: Column[]; rows: OnDemand<Row>; childless: Row[] };

export function* each<T>(items: OnDemand<T>): Generator<T> {
  for (let at = 0; at < items.length; at += 1) yield items.at(at);
}

export function mapOnDemand<T, U>(items: OnDemand<T>, convert: (item: T, index: number) => U): OnDemand<U> {
  return { length: items.length, at: (index) => convert(items.at(index), index) };
}
