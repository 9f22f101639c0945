import type { Collection, Records } from "@/shared/contracts/sync";
import { chunks } from "@/shared/lists";
import { MAX_RECORDS_PER_CALL, withChanges, type Synced } from "@/shared/rules/merge";
import { inTransaction, signal, type Context } from "@/server/base/context";
import { push } from "./pushing";
import * as queries from "./queries";

/** Names one version of a record. */
type Written = Pick<Synced, "id" | "updatedAt">;
export type NewRecord<C extends Collection> = Omit<Records[C], "updatedAt" | "deleted"> & { id: string };
/** `change` gives the fields to set, all of them where nothing is stored, or null to leave the record alone. */
export type Revision<T> = { id: string; change(stored: T | undefined): object | null };

/** Edits an account's records as a device would, in short transactions between which others get their turn. */
export async function revise<C extends Collection>(
  ctx: Context,
  userId: number,
  collection: C,
  revisions: Revision<Records[C]>[],
  options?: { forUser: boolean },
): Promise<Written[]> {
  const written: Written[] = [];
  for (const step of chunks(revisions, MAX_RECORDS_PER_CALL)) {
    const { records } = await inTransaction(ctx, async (inner) => {
      // Takes the account's turn, so that no device writes between the read and the write.
      await queries.reserveSequence(inner.db, userId, 0);
      const ids = step.map(({ id }) => id);
      const rows = await queries.findRecords(inner.db, userId, collection, ids);
      const byId = new Map(rows.map((row) => [row.id, row.record as Records[C]]));
      const now = inner.now();
      const edits = step.flatMap(({ id, change }) => {
        const stored = byId.get(id);
        const changes = change(stored);
        if (!changes) return [];
        if (stored) return { ...withChanges<Synced>(stored, changes, now), basedOn: stored.updatedAt };
        return { ...changes, id, updatedAt: now.toISOString() } as Synced;
      });
      return push(inner, userId, collection, edits, options);
    });
    written.push(...records.map(({ id, updatedAt }) => ({ id, updatedAt })));
  }
  if (written.length) signal(ctx, [userId], collection);
  return written;
}

export function adding<T extends { id: string }>(record: T): Revision<Synced> {
  return { id: record.id, change: (stored) => (stored && !stored.deleted ? null : { ...record, deleted: false }) };
}

/** Adds the records whose ids the account lacks or has deleted, and returns those. */
export function addRecords<C extends Collection>(
  ctx: Context,
  userId: number,
  collection: C,
  records: NewRecord<C>[],
): Promise<Written[]> {
  return revise(ctx, userId, collection, records.map(adding));
}

/** Undoes `addRecords`, except for records that the user has edited since. Returns those deleted. */
export function removeUnedited(
  ctx: Context,
  userId: number,
  collection: Collection,
  added: Written[],
): Promise<Written[]> {
  const revisions = added.map(({ id, updatedAt }): Revision<Synced> => ({
    id,
    change: (stored) => (stored?.updatedAt === updatedAt ? { deleted: true } : null),
  }));
  return revise(ctx, userId, collection, revisions);
}
