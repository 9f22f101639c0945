import type { Collection, Pulled, Records } from "@/shared/contracts/sync";
import { MAX_RECORDS_PER_CALL } from "@/shared/rules/merge";
import type { Context } from "@/server/base/context";
import type { Account } from "../accounts/service";
import * as queries from "./queries";

const UNUSED = { sequence: 0, purgedThrough: 0, restoredAt: null, purgedBeforeRestore: 0 };

/** Call when a backup has been restored, so that each device learns that the server may lack what it holds. */
export function noteRestore(ctx: Context): Promise<void> {
  return queries.noteRestore(ctx.db, ctx.now());
}

/**
 * A cursor is `sequence.purgedThrough`, and after a restore `.restoredAt` too. The later parts say what the device's
 * listing already reflects, so the later pages of a full listing are not mistaken for a stale cursor.
 */
export async function pull<C extends Collection>(
  ctx: Context,
  account: Account,
  collection: C,
  cursor = "",
): Promise<Pulled<Records[C]>> {
  const [seen = 0, purgesSeen = 0, restoreSeen] = cursor.split(".").map(Number);
  const counter = (await queries.findCounter(ctx.db, account.id)) ?? UNUSED;
  const { sequence, purgedThrough } = counter;
  let { restoredAt, purgedBeforeRestore } = counter;
  const missedRestore = restoredAt !== null && cursor !== "" && restoredAt.getTime() > (restoreSeen ?? 0);
  // A cursor that this store never issued: someone has put back a copy of the database by other means.
  const isAhead = !missedRestore && (seen > sequence || (restoreSeen ?? 0) > Number(restoredAt));
  if (isAhead) {
    restoredAt = ctx.now();
    purgedBeforeRestore = purgedThrough;
    await queries.noteRestore(ctx.db, restoredAt, account.id);
  }

  const missedPurge = (through: number): boolean => cursor !== "" && through > Math.max(seen, purgesSeen);
  // A device that was a month behind the backup holds nothing newer, only records that were since deleted.
  const restored = (missedRestore || isAhead) && !missedPurge(purgedBeforeRestore);
  const reset = !restored && missedPurge(purgedThrough);
  const from = reset || restored ? 0 : seen;
  const changed =
    from < sequence ? await queries.changedAfter(ctx.db, account.id, collection, from, MAX_RECORDS_PER_CALL + 1) : [];
  const page = changed.slice(0, MAX_RECORDS_PER_CALL);
  const more = changed.length > page.length;
  const last = page.at(-1)?.sequence ?? 0;
  const reached = more ? last : Math.max(last, sequence);
  return {
    records: page.map((row) => row.record as Records[C]),
    cursor: `${reached}.${purgedThrough}${restoredAt ? `.${restoredAt.getTime()}` : ""}`,
    more,
    reset,
    restoredAt: restored && restoredAt ? restoredAt.toISOString() : null,
    userId: account.publicId,
    serverTime: ctx.now().toISOString(),
  };
}
