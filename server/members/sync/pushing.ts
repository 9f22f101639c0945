import type { Collection, Pushed, Sending } from "@/shared/contracts/sync";
import { byField, isFromFuture, LATER_FIELDS, mergeEdit, valueOf, type Synced } from "@/shared/rules/merge";
import { inTransaction, type Context } from "@/server/base/context";
import { digest } from "@/server/base/secrets";
import * as queries from "./queries";
import { checkQuota, growthOf, sizeOf } from "./quotas";

const MAX_CLAMPED_EDITS = 20_000;

/** A client that does not know a field leaves it as it is. */
function withLaterFields(collection: Collection, edit: Synced, stored: Synced | undefined): Synced {
  const defaults = LATER_FIELDS[collection] ?? {};
  const source = stored && !stored.deleted ? stored : defaults;
  return { ...byField(Object.keys(defaults), (field) => valueOf(source, field)), ...edit };
}

/** The record to store, or null. An edit that names its base is taken only while that is the stored version. */
function judge(collection: Collection, sent: Sending<Synced>, stored: Synced | undefined, now: Date): Synced | null {
  const { basedOn, ...edit } = sent;
  if (basedOn === undefined) delete edit.editedAt;
  else if (stored && stored.updatedAt !== basedOn) return null;
  return mergeEdit(stored, withLaterFields(collection, edit, stored), now);
}

/** `forUser` is false for the server's own corrections, which no quota may stop. */
export function push<T extends Synced>(
  ctx: Context,
  userId: number,
  collection: Collection,
  edits: Sending<T>[],
  { forUser = true } = {},
): Promise<Pushed<T>> {
  return inTransaction(ctx, async (inner) => {
    const { db } = inner;
    const now = inner.now();
    let sequence = (await queries.reserveSequence(db, userId, edits.length)) - edits.length;
    const ids = edits.map(({ id }) => id);
    const before = await queries.findRecords(db, userId, collection, ids);
    const records = new Map(before.map((row) => [row.id, row.record as Synced]));
    // Clamping a resent edit afresh would let it beat whatever came in between.
    const byDigest = new Map(edits.map((edit) => [digest(JSON.stringify(edit)), edit]));
    const resent = await queries.knownEdits(db, userId, [...byDigest.keys()]);
    const written = new Map<string, queries.StoredRecord>();
    const clamped: queries.ClampedEdit[] = [];

    for (const [fingerprint, edit] of byDigest) {
      const { id, deleted } = edit;
      const record = resent.has(fingerprint) ? null : judge(collection, edit, records.get(id), now);
      if (!record) continue;
      if (isFromFuture(edit, now)) clamped.push({ userId, digest: fingerprint, createdAt: now });
      sequence += 1;
      records.set(id, record);
      const deletedAt = deleted ? now : null;
      written.set(id, { userId, collection, id, sequence, record, bytes: sizeOf(record), deletedAt });
    }

    if (written.size) {
      const replaced = before.filter(({ id }) => written.has(id));
      const growth = growthOf(replaced, [...written.values()]);
      const usage = await queries.addUsage(db, userId, collection, growth);
      if (forUser) checkQuota(collection, usage, growth);
      await queries.saveRecords(db, [...written.values()]);
      if (clamped.length) await queries.saveClampedEdits(db, userId, clamped, MAX_CLAMPED_EDITS);
    }
    const stale = edits.filter(({ id }) => !written.has(id)).map(({ id }) => id);
    return { records: [...records.values()] as T[], ...(stale.length > 0 && { stale }) };
  });
}
