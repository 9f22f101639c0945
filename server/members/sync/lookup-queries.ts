import { and, eq, isNull, sql, type SQL } from "drizzle-orm";
import type { Collection } from "@/shared/contracts/sync";
import { syncRecords } from "@/server/base/db/schema/sync";
import { intArray, isAnyOf } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";

export type DiaryDay = { titleId: number; watchedOn: string };

function isLive(userId: number, collection: Collection): SQL | undefined {
  return and(eq(syncRecords.userId, userId), eq(syncRecords.collection, collection), isNull(syncRecords.deletedAt));
}

export function findLive(
  db: Database,
  userId: number,
  collection: Collection,
  ids: string[],
): Promise<{ id: string }[]> {
  return db
    .select({ id: syncRecords.id })
    .from(syncRecords)
    .where(and(isLive(userId, collection), isAnyOf(syncRecords.id, ids)));
}

export function findDiaryDays(db: Database, userId: number, titleIds: number[]): Promise<DiaryDay[]> {
  const titleId = sql<number>`(${syncRecords.record} #>> '{title,id}')::int`;
  return db
    .select({ titleId, watchedOn: sql<string>`${syncRecords.record} ->> 'watchedOn'` })
    .from(syncRecords)
    .where(and(isLive(userId, "diary"), sql`${titleId} = any(${intArray(titleIds)})`));
}
