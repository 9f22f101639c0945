import type { Collection, Records } from "@/shared/contracts/sync";
import { chunks } from "@/shared/lists";
import { MAX_RECORDS_PER_CALL, stampEdit, type Synced } from "@/shared/rules/merge";
import { inTransaction, type Context } from "@/server/base/context";
import * as queries from "./queries";
import { push } from "./service";

/** Names one version of a record. */
export type Written = Pick<Synced, "id" | "updatedAt">;
export type NewRecord<C extends Collection> = Omit<Records[C], "updatedAt" | "deleted"> & { id: string };

/** Writes what `revise` makes of each stored record, in short transactions between which others get their turn. */
async function reviseInSteps<Item extends { id: string }>(
  ctx: Context,
  userId: number,
  collection: Collection,
  items: Item[],
  revise: (item: Item, stored: Synced | undefined) => Omit<Synced, "updatedAt"> | null,
): Promise<Written[]> {
  const written: Written[] = [];
  for (const step of chunks(items, MAX_RECORDS_PER_CALL)) {
    const { records } = await inTransaction(ctx, async (inner) => {
      // Takes the account's turn, so that no device writes between the read and the write.
      await queries.reserveSequence(inner.db, userId, 0);
      const ids = step.map(({ id }) => id);
      const rows = await queries.findRecords(inner.db, userId, collection, ids);
      const stored = new Map(rows.map((row) => [row.id, row.record as Synced]));
      const edits = step.flatMap((item) => {
        const revised = revise(item, stored.get(item.id));
        return revised ? { ...revised, updatedAt: stampEdit(ctx.now(), stored.get(item.id)) } : [];
      });
      return push(inner, userId, collection, edits);
    });
    written.push(...records.map(({ id, updatedAt }) => ({ id, updatedAt })));
  }
  return written;
}

/** Adds the records whose ids the account lacks or has deleted, and returns those. */
export function addRecords<C extends Collection>(
  ctx: Context,
  userId: number,
  collection: C,
  records: NewRecord<C>[],
): Promise<Written[]> {
  return reviseInSteps(ctx, userId, collection, records, (record, stored) =>
    stored && !stored.deleted ? null : { ...record, deleted: false },
  );
}

/** Undoes `addRecords`, except for records that the user has edited since. Returns those deleted. */
export function removeUnedited(
  ctx: Context,
  userId: number,
  collection: Collection,
  added: Written[],
): Promise<Written[]> {
  return reviseInSteps(ctx, userId, collection, added, ({ updatedAt }, stored) =>
    stored?.updatedAt === updatedAt ? { ...stored, deleted: true } : null,
  );
}
