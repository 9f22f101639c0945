import { and, eq, gt, isNull, lt, sql, type Placeholder, type SQL } from "drizzle-orm";
import type { Collection, Records, WatchlistItem } from "@/shared/contracts/sync";
import { WATCH_LATER, watchlistItemId } from "@/shared/rules/merge";
import { batchedByUser } from "@/server/base/db/batching";
import { clampedEdits, syncCounters, syncRecords, syncUsage } from "@/server/base/db/schema/sync";
import { users } from "@/server/base/db/schema/accounts";
import { titles } from "@/server/base/db/schema/catalog";
import { intArray, isAnyOf, rowsOf, writeMany, writtenOnce } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";
import type { Audience } from "../notifications/service";

export type StoredRecord = typeof syncRecords.$inferSelect;
export type ClampedEdit = typeof clampedEdits.$inferSelect;
export type Usage = Omit<typeof syncUsage.$inferSelect, "userId" | "collection">;
export type Owned<T> = { userId: number; record: T };
type Counter = typeof syncCounters.$inferSelect;

const given = sql.placeholder;
const inCollection = (userId: number | Placeholder, collection: Collection | Placeholder): SQL | undefined =>
  and(eq(syncRecords.userId, userId), eq(syncRecords.collection, collection));

const counters = batchedByUser((db, userIds) =>
  db.select().from(syncCounters).where(isAnyOf(syncCounters.userId, userIds)),
);

export async function findCounter(db: Database, userId: number): Promise<Counter | undefined> {
  return (await counters(db, userId))[0];
}

/** Reserves sequence numbers and returns the last. The row stays locked, so a user's writes commit in their order. */
export async function reserveSequence(db: Database, userId: number, count: number): Promise<number> {
  const [counter] = await db
    .insert(syncCounters)
    .values({ userId, sequence: count })
    .onConflictDoUpdate({ target: syncCounters.userId, set: { sequence: sql`${syncCounters.sequence} + ${count}` } })
    .returning();
  return (counter as Counter).sequence;
}

/** For one account, or for all. */
export async function noteRestore(db: Database, restoredAt: Date, userId?: number): Promise<void> {
  await db.execute(sql`
    insert into ${syncCounters} (user_id, restored_at)
    select id, ${restoredAt.toISOString()}::timestamptz from ${users} ${userId ? sql`where id = ${userId}` : sql``}
    on conflict (user_id) do update
    set restored_at = excluded.restored_at, purged_before_restore = ${syncCounters}.purged_through`);
}

/** Returns the new totals. */
export async function addUsage(db: Database, userId: number, collection: Collection, growth: Usage): Promise<Usage> {
  const grown = (measure: keyof Usage): SQL => sql`${syncUsage[measure]} + ${growth[measure]}`;
  const [usage] = await db
    .insert(syncUsage)
    .values({ userId, collection, ...growth })
    .onConflictDoUpdate({
      target: [syncUsage.userId, syncUsage.collection],
      set: { records: grown("records"), bytes: grown("bytes"), bytesWithDeleted: grown("bytesWithDeleted") },
    })
    .returning();
  return usage as Usage;
}

const changedRecords = writtenOnce((db) =>
  db
    .select()
    .from(syncRecords)
    .where(and(inCollection(given("userId"), given("collection")), gt(syncRecords.sequence, given("sequence"))))
    .orderBy(syncRecords.sequence)
    .limit(given("limit")),
);

export function changedAfter(
  db: Database,
  userId: number,
  collection: Collection,
  sequence: number,
  limit: number,
): Promise<StoredRecord[]> {
  return changedRecords(db).execute({ userId, collection, sequence, limit });
}

export function findRecords(
  db: Database,
  userId: number,
  collection: Collection,
  ids: string[],
): Promise<StoredRecord[]> {
  return db
    .select()
    .from(syncRecords)
    .where(and(inCollection(userId, collection), isAnyOf(syncRecords.id, ids)));
}

export async function liveRecords(db: Database, userId: number, collection: Collection): Promise<unknown[]> {
  const rows = await db
    .select({ record: syncRecords.record })
    .from(syncRecords)
    .where(and(inCollection(userId, collection), isNull(syncRecords.deletedAt)));
  return rows.map((row) => row.record);
}

export function saveRecords(db: Database, records: StoredRecord[]): Promise<void> {
  return writeMany(db, syncRecords, records, ["userId", "collection", "id"]);
}

export async function knownEdits(db: Database, userId: number, digests: string[]): Promise<Set<string>> {
  const rows = await db
    .select()
    .from(clampedEdits)
    .where(and(eq(clampedEdits.userId, userId), isAnyOf(clampedEdits.digest, digests)));
  return new Set(rows.map((row) => row.digest));
}

/** Keeps only an account's newest. */
export async function saveClampedEdits(
  db: Database,
  userId: number,
  edits: ClampedEdit[],
  kept: number,
): Promise<void> {
  await writeMany(db, clampedEdits, edits);
  await db.execute(sql`
    delete from ${clampedEdits} where user_id = ${userId} and digest = any(array(
      select digest from ${clampedEdits} where user_id = ${userId} order by created_at desc offset ${kept}))`);
}

export async function forgetClampedEdits(db: Database, before: Date): Promise<void> {
  await db.delete(clampedEdits).where(lt(clampedEdits.createdAt, before));
}

/** One step of the purge, for a transaction of its own. Resolves to whether it found anything. */
export async function purgeTombstones(db: Database, before: Date, limit: number): Promise<boolean> {
  const isDue = sql`deleted_at < ${before.toISOString()}`;
  // Counters first, as in a push, so that the two cannot deadlock.
  const owners = await rowsOf<{ id: number }>(
    db,
    sql`
    select user_id as id from ${syncCounters}
    where user_id in (select user_id from ${syncRecords} where ${isDue} order by deleted_at limit ${limit})
    order by user_id for update`,
  );
  if (owners.length === 0) return false;
  await db.execute(sql`
    with purged as (
      delete from ${syncRecords} where ctid = any(array(
        select ctid from ${syncRecords} where ${isDue} and user_id = any(${intArray(owners.map(({ id }) => id))})
        order by deleted_at limit ${limit}))
      returning user_id, collection, sequence, bytes
    ), freed as (
      update ${syncUsage} used set bytes_with_deleted = bytes_with_deleted - gone.bytes
      from (select user_id, collection, sum(bytes) as bytes from purged group by user_id, collection) gone
      where used.user_id = gone.user_id and used.collection = gone.collection
    )
    update ${syncCounters} counter set purged_through = greatest(purged_through, newest.sequence)
    from (select user_id, max(sequence) as sequence from purged group by user_id) newest where counter.user_id = newest.user_id`);
  return true;
}

const NOT_STOPPED = sql`(item.record->>'stopped')::boolean is not true`;

export type Follow = { showId: number; stopped: boolean };

/** Only shows that the catalogue has, so that a follow of any other id costs its readers nothing. */
export function follows(db: Database, userId: number): Promise<Follow[]> {
  return rowsOf(
    db,
    sql`
    select show.id as "showId", not (${NOT_STOPPED}) as stopped
    from ${syncRecords} item join ${titles} show on show.id = (item.record->'title'->>'id')::int
    where item.user_id = ${userId} and item.collection = 'watchlist-items' and item.deleted_at is null
      and item.record->>'listId' = ${WATCH_LATER} and show.kind = 'tv'`,
  );
}

const listeningTo = (showId: number): SQL => sql`
  from ${syncRecords} item join ${users} follower on follower.id = item.user_id
  where item.collection = 'watchlist-items' and item.id = ${watchlistItemId(WATCH_LATER, showId)}
    and item.deleted_at is null and not (item.record->>'muted')::boolean and ${NOT_STOPPED}`;

export async function followerZones(db: Database, showId: number): Promise<string[]> {
  return (
    await rowsOf<{ zone: string }>(db, sql`select distinct follower.time_zone as zone ${listeningTo(showId)}`)
  ).map((row) => row.zone);
}

/** Those who follow a show and have neither muted nor stopped it. */
export function followers(showId: number, timeZone?: string): Audience {
  return {
    users: sql`select item.user_id ${listeningTo(showId)} ${timeZone ? sql`and follower.time_zone = ${timeZone}` : sql``}`,
  };
}

export type Place = { zone: string; region: string };

const listing = (titleId: number): SQL => sql`
  from ${syncRecords} item join ${users} lister on lister.id = item.user_id
  where item.collection = 'watchlist-items' and split_part(item.id, ':', 2) = ${String(titleId)} and item.deleted_at is null`;

export function placesOfListers(db: Database, titleId: number): Promise<Place[]> {
  return rowsOf(db, sql`select distinct lister.time_zone as zone, lister.region ${listing(titleId)}`);
}

export function itemsNaming(db: Database, titleId: number): Promise<Owned<WatchlistItem>[]> {
  return rowsOf(db, sql`select item.user_id as "userId", item.record ${listing(titleId)} order by item.user_id`);
}

const TITLE_PATHS = { diary: "$.title.id", tierlists: "$.tiers.*[*].id", "watched-episodes": "$.showId" };

export function recordsNaming<C extends keyof typeof TITLE_PATHS>(
  db: Database,
  collection: C,
  titleId: number,
): Promise<Owned<Records[C]>[]> {
  return rowsOf(
    db,
    sql`
    select user_id as "userId", record from ${syncRecords}
    where collection = ${collection} and deleted_at is null
      and record @@ ${`${TITLE_PATHS[collection]} == ${titleId}`}::text::jsonpath
    order by user_id`,
  );
}

/** Those who have a title on any of their lists. */
export function listers(titleId: number, place?: Place): Audience {
  const there = place ? sql`and lister.time_zone = ${place.zone} and lister.region = ${place.region}` : sql``;
  return { users: sql`select distinct item.user_id ${listing(titleId)} and ${NOT_STOPPED} ${there}` };
}

/** Those who have a title in Watch Later, and a service in a region. */
export function subscribers(titleId: number, region: string, service: string): Audience {
  return {
    users: sql`select item.user_id ${listeningTo(titleId)} and follower.region = ${region} and ${service} = any(follower.services)`,
  };
}

export async function listedAmong(db: Database, titleIds: number[]): Promise<number[]> {
  const rows = await rowsOf<{ id: number }>(
    db,
    sql`
    select distinct split_part(id, ':', 2)::int as id from ${syncRecords}
    where collection = 'watchlist-items' and split_part(id, ':', 2) = any(${intArray(titleIds)}::text[])`,
  );
  return rows.map(({ id }) => id);
}
