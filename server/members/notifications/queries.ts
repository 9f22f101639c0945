import { and, desc, eq, lt, lte, not, sql, type SQL } from "drizzle-orm";
import { announcements, notifications, users } from "@/server/base/db/schema/accounts";
import type { Database } from "@/server/base/db/store";

/** A query for `user_id`, written by the domain that knows who is concerned. If `personal`, also for `own` details. */
export type Audience = { users: SQL; personal?: boolean };
export type Stored = typeof notifications.$inferSelect;

export async function insertFor(
  db: Database,
  audience: Audience,
  { event, kind, details, createdAt }: Pick<Stored, "event" | "kind" | "details" | "createdAt">,
): Promise<void> {
  // The row lock keeps an account from being deleted between being chosen and being written to.
  await db.execute(sql`
    insert into ${notifications} (user_id, event, kind, details, created_at)
    select member.id, ${event}, ${kind}, ${JSON.stringify(details)}::text::jsonb ${audience.personal ? sql`|| audience.own` : sql``}, ${createdAt.toISOString()}
    from (${audience.users}) audience join ${users} member on member.id = audience.user_id
    where ${kind} <> all(member.muted_notifications)
    for key share of member
    on conflict do nothing`);
}

export async function claimAnnouncement(db: Database, key: string, createdAt: Date): Promise<boolean> {
  return (await db.insert(announcements).values({ key, createdAt }).onConflictDoNothing().returning()).length > 0;
}

export function latestFor(db: Database, userId: number, limit: number, before?: number): Promise<Stored[]> {
  return db
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, userId), before ? lt(notifications.id, before) : undefined))
    .orderBy(desc(notifications.id))
    .limit(limit);
}

const isUnreadBy = (userId: number): SQL | undefined => and(eq(notifications.userId, userId), not(notifications.read));

export async function countUnread(db: Database, userId: number): Promise<number> {
  return db.$count(notifications, isUnreadBy(userId));
}

export async function markRead(db: Database, userId: number, upTo: number): Promise<void> {
  await db
    .update(notifications)
    .set({ read: true })
    .where(and(isUnreadBy(userId), lte(notifications.id, upTo)));
}

export async function deleteBefore(db: Database, moment: Date): Promise<void> {
  await db.delete(notifications).where(lt(notifications.createdAt, moment));
  await db.delete(announcements).where(lt(announcements.createdAt, moment));
}
