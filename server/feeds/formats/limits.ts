import { Refusal } from "@/server/base/errors";

const MEGABYTE = 1024 * 1024;

export const MAX_FEED_BYTES = 256 * MEGABYTE;

const LIMITS = {
  bytes: { most: MAX_FEED_BYTES, said: "256 MB" },
  unpackedBytes: { most: MAX_FEED_BYTES, said: "256 MB once unpacked" },
  recodedBytes: { most: 64 * MEGABYTE, said: "64 MB for text that is not UTF-8" },
  /** A row may hold a picture as a `data:` address. */
  rowBytes: { most: 16 * MEGABYTE, said: "16 MB in one row" },
  rows: { most: 2_000_000, said: "2,000,000 rows" },
  /** As many as a spreadsheet has. */
  columns: { most: 16_384, said: "16,384 columns" },
  cells: { most: 2_000_000, said: "2,000,000 cells in a workbook or page" },
  parts: { most: 10_000, said: "10,000 tables or zipped files" },
  openTags: { most: 2000, said: "2,000 nested tags" },
};

export function pastLimit(file: string | null, said: string): Refusal {
  return new Refusal("too_large", `Nothing was imported. ${file ?? "The file"} is over the limit of ${said}.`);
}

export function limit(what: keyof typeof LIMITS, file: string | null, amount: number): void {
  if (amount > LIMITS[what].most) throw pastLimit(file, LIMITS[what].said);
}

export function limitRows(file: string | null, rows: number): void {
  limit("rows", file, rows);
}
