// Two million rows do not fit in memory as records. Only their numbers are kept, and the rows are read again a batch at
// a time, with those that bear on each other in the same batch.
import { crc32 } from "node:zlib";
import { letOthersRun } from "@/server/base/db/sql";
import { pastLimit } from "./formats/limits";
import type { Import } from "./importers/importer";
import { advance, ROWS_PER_STEP } from "./progress";

const BUCKETS = 64;
/** A hash, less its bucket, and a row number fit in one double. */
const ROW_RANGE = 2 ** 26;

/** Rows' keys, as hashes. */
export class RowKeys {
  readonly buckets = Array.from({ length: BUCKETS }, (): number[] => []);

  add(row: number, key: string): void {
    const hash = crc32(key);
    this.buckets[hash % BUCKETS]?.push(Math.floor(hash / BUCKETS) * ROW_RANGE + row);
  }
}

/** For each row, the number of its group. Rows that share a key are in one group, and so, rarely, are others. */
export async function groupsByKeys(count: number, keys: RowKeys[]): Promise<Int32Array> {
  const leaders = new Int32Array(count).map((_, row) => row);
  const leaderOf = (row: number): number => {
    let at = row;
    while (leaders[at] !== at) {
      leaders[at] = leaders[leaders[at] as number] as number;
      at = leaders[at] as number;
    }
    return at;
  };
  for (const bucket of keys.flatMap(({ buckets }) => buckets)) {
    if (bucket.length > ROWS_PER_STEP) await letOthersRun();
    let previous = -1;
    for (const entry of Float64Array.from(bucket.splice(0)).sort()) {
      const sharesKey = Math.floor(entry / ROW_RANGE) === Math.floor(previous / ROW_RANGE);
      if (sharesKey) leaders[leaderOf(entry % ROW_RANGE)] = leaderOf(previous % ROW_RANGE);
      previous = entry;
    }
  }
  return leaders.map((_, row) => leaderOf(row));
}

/** A group is stored in one step, which everyone else may have to wait for. `what` names it in the refusal. */
export type GroupLimit = { rows: number; what: string };

export function limitGroup(size: number, { rows, what }: GroupLimit): void {
  if (size > rows) throw pastLimit("The import", `${rows.toLocaleString("en")} rows ${what}`);
}

/** Row numbers in batches of whole groups, in the order of each group's first row. A negative group is left out. */
export async function* inBatches(
  job: Import,
  groups: Int32Array,
  size: number,
  limit: GroupLimit,
  { isLastPass = true } = {},
): AsyncGenerator<number[]> {
  const groupCount = groups.reduce((most, group) => Math.max(most, group + 1), 0);
  const firstOf = new Int32Array(groupCount).fill(-1);
  const sizeOf = new Int32Array(groupCount);
  const nextOf = new Int32Array(groups.length);
  for (let row = groups.length - 1; row >= 0; row -= 1) {
    const group = groups[row] as number;
    if (group < 0) continue;
    nextOf[row] = firstOf[group] as number;
    firstOf[group] = row;
    sizeOf[group] = (sizeOf[group] as number) + 1;
    limitGroup(sizeOf[group], limit);
  }

  let batch: number[] = [];
  let done = 0;
  for (const [first, group] of groups.entries()) {
    if (firstOf[group] !== first) continue;
    for (let row = first; row >= 0; row = nextOf[row] as number) batch.push(row);
    if (batch.length < size) continue;
    yield batch;
    done += batch.length;
    batch = [];
    await advance(job, "checking", isLastPass ? done / groups.length : 0);
  }
  if (batch.length) yield batch;
}
