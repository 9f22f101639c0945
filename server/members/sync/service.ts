import type { TitleRef } from "@/shared/contracts/common";
import type { Collection, Pulled, Records } from "@/shared/contracts/sync";
import { DAY_MS } from "@/shared/rules/calendar";
import {
  isFromFuture,
  MAX_RECORDS_PER_CALL,
  mergeEdit,
  stampEdit,
  TOMBSTONE_DAYS,
  watchlistItemId,
  type Synced,
} from "@/shared/rules/merge";
import { inTransaction, type Context } from "@/server/base/context";
import { digest } from "@/server/base/secrets";
import * as queries from "./queries";

const CLAMPED_EDIT_DAYS = 400;

export { followers, listers, subscribers } from "./queries";

/**
 * A cursor is `sequence.purgedThrough`. Its second half says which purges the device's listing already reflects,
 * so the later pages of a full listing are not mistaken for a stale cursor.
 */
export async function pull<C extends Collection>(
  ctx: Context,
  userId: number,
  collection: C,
  cursor = "",
): Promise<Pulled<Records[C]>> {
  const [seen = 0, purgesSeen = 0] = cursor.split(".").map(Number);
  const { sequence, purgedThrough } = (await queries.findCounter(ctx.db, userId)) ?? { sequence: 0, purgedThrough: 0 };
  const reset = cursor !== "" && (purgedThrough > Math.max(seen, purgesSeen) || seen > sequence);
  const from = reset ? 0 : seen;
  const changed =
    from < sequence ? await queries.changedAfter(ctx.db, userId, collection, from, MAX_RECORDS_PER_CALL + 1) : [];
  const page = changed.slice(0, MAX_RECORDS_PER_CALL);
  const more = changed.length > page.length;
  const last = page.at(-1)?.sequence ?? 0;
  return {
    records: page.map((row) => row.record as Records[C]),
    cursor: `${more ? last : Math.max(last, sequence)}.${purgedThrough}`,
    more,
    reset,
  };
}

export function push<T extends Synced>(
  ctx: Context,
  userId: number,
  collection: Collection,
  edits: T[],
): Promise<{ records: T[] }> {
  return inTransaction(ctx, async ({ db, now }) => {
    let sequence = (await queries.reserveSequence(db, userId, edits.length)) - edits.length;
    const rows = new Map(
      (
        await queries.findRecords(
          db,
          userId,
          collection,
          edits.map(({ id }) => id),
        )
      ).map((row) => [row.id, row]),
    );
    const changed = new Map<string, queries.StoredRecord>();
    // Clamping a resent edit afresh would let it beat whatever came in between.
    const byDigest = new Map(edits.map((edit) => [digest(JSON.stringify(edit)), edit]));
    const resent = await queries.knownEdits(db, userId, [...byDigest.keys()]);
    const clamped: string[] = [];
    const time = now();

    for (const [fingerprint, edit] of byDigest) {
      const record = resent.has(fingerprint)
        ? null
        : mergeEdit(rows.get(edit.id)?.record as Synced | undefined, edit, time);
      if (!record) continue;
      if (isFromFuture(edit, time)) clamped.push(fingerprint);
      const row = {
        userId,
        collection,
        id: edit.id,
        sequence: (sequence += 1),
        record,
        deletedAt: record.deleted ? time : null,
      };
      rows.set(edit.id, row);
      changed.set(edit.id, row);
    }
    await queries.saveRecords(db, [...changed.values()]);
    await queries.saveClampedEdits(
      db,
      clamped.map((one) => ({ userId, digest: one, createdAt: time })),
    );
    return { records: [...rows.values()].map((row) => row.record as T) };
  });
}

export function recordsOf<C extends Collection>(ctx: Context, userId: number, collection: C): Promise<Records[C][]> {
  return queries.liveRecords(ctx.db, userId, collection) as Promise<Records[C][]>;
}

/** Every followed show, stopped ones too. */
export function followsOf(ctx: Context, userId: number): Promise<queries.Follow[]> {
  return queries.follows(ctx.db, userId);
}

/** The followed shows that are not stopped. */
export async function followedShowIds(ctx: Context, userId: number): Promise<number[]> {
  return (await followsOf(ctx, userId)).filter(({ stopped }) => !stopped).map(({ showId }) => showId);
}

/** After `link`: each list names the right film. The new item keeps the old stamp, so a user's later edit to it stands. */
export async function replaceTitleInLists(ctx: Context, strayId: number, into: TitleRef): Promise<void> {
  for (const { userId, record } of await queries.itemsNaming(ctx.db, strayId)) {
    await push(ctx, userId, "watchlist-items", [
      { ...record, deleted: true, updatedAt: stampEdit(ctx.now(), record) },
      { ...record, id: watchlistItemId(record.listId, into.id), title: into },
    ]);
  }
}

export function followerZones(ctx: Context, showId: number): Promise<string[]> {
  return queries.followerZones(ctx.db, showId);
}

export async function purgeTombstones(ctx: Context): Promise<void> {
  await queries.forgetClampedEdits(ctx.db, new Date(+ctx.now() - CLAMPED_EDIT_DAYS * DAY_MS));
  await queries.purgeTombstones(ctx.db, new Date(+ctx.now() - TOMBSTONE_DAYS * DAY_MS));
}

export function placesOfListers(ctx: Context, titleId: number): Promise<queries.Place[]> {
  return queries.placesOfListers(ctx.db, titleId);
}

/** Those of the titles that anyone has on a list. */
export function listedAmong(ctx: Context, titleIds: number[]): Promise<number[]> {
  return queries.listedAmong(ctx.db, titleIds);
}
