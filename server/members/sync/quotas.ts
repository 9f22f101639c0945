import type { Collection } from "@/shared/contracts/sync";
import type { Synced } from "@/shared/rules/merge";
import { Refusal } from "@/server/base/errors";
import type { StoredRecord, Usage } from "./queries";

const MB = 1_000_000;

/** For one account. An entry every day for 20 years, each with the longest note in any script, is 7,305 records and 46 MB. */
const QUOTAS: Record<Collection, { records: number; bytes: number }> = {
  diary: { records: 50_000, bytes: 80 * MB },
  watchlists: { records: 1000, bytes: MB },
  "watchlist-items": { records: 25_000, bytes: 16 * MB },
  "watched-episodes": { records: 250_000, bytes: 32 * MB },
  tierlists: { records: 1000, bytes: 16 * MB },
  streak: { records: 25_000, bytes: 4 * MB },
  conflicts: { records: 5000, bytes: 8 * MB },
};

/** Without its stamps, so that deleting a record never makes it larger. */
export function sizeOf({ updatedAt, editedAt, version, ...content }: Synced): number {
  return Buffer.byteLength(JSON.stringify(content));
}

function usageOf(rows: StoredRecord[]): Usage {
  const live = rows.filter((row) => !row.deletedAt);
  const bytesOf = (some: StoredRecord[]): number => some.reduce((sum, row) => sum + row.bytes, 0);
  return { records: live.length, bytes: bytesOf(live), bytesWithDeleted: bytesOf(rows) };
}

export function growthOf(replaced: StoredRecord[], written: StoredRecord[]): Usage {
  const before = usageOf(replaced);
  const after = usageOf(written);
  return {
    records: after.records - before.records,
    bytes: after.bytes - before.bytes,
    bytesWithDeleted: after.bytesWithDeleted - before.bytesWithDeleted,
  };
}

/** Refuses only growth, so an account that is over a quota already keeps its records and can delete some. */
export function checkQuota(collection: Collection, usage: Usage, growth: Usage): void {
  const { records, bytes } = QUOTAS[collection];
  const exceeds = (measure: keyof Usage, most: number): boolean => growth[measure] > 0 && usage[measure] > most;
  if (exceeds("records", records) || exceeds("bytes", bytes))
    throw new Refusal("too_large", `An account's /${collection} holds up to ${records} records and ${bytes / MB} MB.`);
  if (exceeds("bytesWithDeleted", 2 * bytes))
    throw new Refusal(
      "too_large",
      `An account's /${collection} holds up to ${(2 * bytes) / MB} MB, counting what was deleted in the last 30 days.`,
    );
}
