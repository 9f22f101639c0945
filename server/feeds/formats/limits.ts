import { Refusal } from "@/server/base/errors";

export const MAX_FEED_BYTES = 256 * 1024 * 1024;
const MAX_ROWS = 2_000_000;

export function pastLimit(file: string | null, limit: string): Refusal {
  return new Refusal("too_large", `Nothing was imported. ${file ?? "The file"} is over the limit of ${limit}.`);
}

export function limitRows(file: string | null, rows: number): void {
  if (rows > MAX_ROWS) throw pastLimit(file, `${MAX_ROWS.toLocaleString("en")} rows`);
}
