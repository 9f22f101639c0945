import { and, count, countDistinct, desc, eq, sql } from "drizzle-orm";
import type { TitleRequest } from "@/shared/contracts/requests";
import { titles } from "@/server/base/db/schema/catalog";
import { titleRequests } from "@/server/base/db/schema/office";
import { isAnyOf, rowsOf, writeMany } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";
import type { Audience } from "@/server/members/notifications/service";

export type StoredRequest = typeof titleRequests.$inferSelect;
export type Arrival = { key: string; titleId: number; name: string };

export function findOwn(db: Database, userId: number): Promise<Pick<StoredRequest, "key" | "byHand">[]> {
  const { key, byHand } = titleRequests;
  return db.select({ key, byHand }).from(titleRequests).where(eq(titleRequests.userId, userId));
}

export function save(db: Database, requests: StoredRequest[]): Promise<void> {
  return writeMany(db, titleRequests, requests, ["userId", "key"]);
}

export function mostWanted(db: Database, limit: number): Promise<TitleRequest[]> {
  const { key, name, kind, year, askedAt, byHand } = titleRequests;
  return db
    .select({
      key,
      name: sql<string>`mode() within group (order by ${name})`,
      kind: sql<TitleRequest["kind"]>`max(${kind})`,
      year,
      askers: count(),
    })
    .from(titleRequests)
    .groupBy(key, year)
    .orderBy(desc(count()), sql`bool_or(${byHand}) desc`, sql`min(${askedAt})`, key)
    .limit(limit);
}

export async function countTitles(db: Database): Promise<number> {
  const [row] = await db.select({ total: countDistinct(titleRequests.key) }).from(titleRequests);
  return row?.total ?? 0;
}

/**
 * Sources disagree by a year on when a film came out, and what looked like a year may be the end of the name. Among
 * namesakes, the one stored last is the new one. Ordering by `-id` keeps the planner on the index of names.
 */
export function findArrivals(db: Database, limit: number): Promise<Arrival[]> {
  return rowsOf(
    db,
    sql`select asked.key, title.id as "titleId", title.name
      from (select key, folded_name, max(kind) as kind, year from ${titleRequests} group by key, folded_name, year) asked
      cross join lateral (
        select id, name from ${titles}
        where folded_name in (asked.folded_name, asked.folded_name || asked.year)
          and (folded_name <> asked.folded_name or coalesce(abs(year - asked.year) <= 1, true))
          and merged_into is null and kind = coalesce(asked.kind, kind)
        order by -id limit 1
      ) title
      limit ${limit}`,
  );
}

export function askersByHand(key: string): Audience {
  return { users: sql`select user_id from ${titleRequests} where key = ${key} and by_hand` };
}

/** Returns the name that was asked for, if anyone had asked. */
export async function deleteByKey(db: Database, key: string): Promise<string | undefined> {
  const [first] = await db
    .delete(titleRequests)
    .where(eq(titleRequests.key, key))
    .returning({ name: titleRequests.name });
  return first?.name;
}

export async function deleteImported(db: Database, userId: number, keys: string[]): Promise<void> {
  const { key, byHand } = titleRequests;
  await db.delete(titleRequests).where(and(eq(titleRequests.userId, userId), eq(byHand, false), isAnyOf(key, keys)));
}
