import { and, count, desc, eq, lt, lte, not, sql, type SQL } from "drizzle-orm";
import { batchedByUser } from "@/server/base/db/batching";
import { announcements, emailChoices, notifications, users } from "@/server/base/db/schema/accounts";
import { isAnyOf, rowsOf } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";

/** A query for `user_id`, written by the domain that knows who is concerned. If `personal`, also for `own` details. */
export type Audience = { users: SQL; personal?: boolean };
export type Stored = typeof notifications.$inferSelect;

const EMAILED_KINDS: Stored["kind"][] = ["reminder", "result"];

/** Returns who got the message now. */
export async function insertFor(
  db: Database,
  audience: Audience,
  { event, kind, details, createdAt }: Pick<Stored, "event" | "kind" | "details" | "createdAt">,
): Promise<number[]> {
  const at = sql`${createdAt.toISOString()}::timestamptz`;
  const allDetails = sql`${JSON.stringify(details)}::text::jsonb ${audience.personal ? sql`|| audience.own` : sql``}`;
  const emailDueAt = EMAILED_KINDS.includes(kind)
    ? sql`(select ${at} from ${emailChoices} choice where choice.user_id = member.id and choice.enabled)`
    : sql`null`;
  // The row lock keeps an account from being deleted between being chosen and being written to.
  const written = await rowsOf<{ id: number }>(
    db,
    sql`
    insert into ${notifications} (user_id, event, kind, details, created_at, email_due_at)
    select member.id, ${event}, ${kind}, ${allDetails}, ${at}, ${emailDueAt}
    from (${audience.users}) audience join ${users} member on member.id = audience.user_id
    where ${kind} <> all(member.muted_notifications) and member.banned_at is null
    for key share of member
    on conflict do nothing
    returning user_id as id`,
  );
  return written.map(({ id }) => id);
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

const isUnread = not(notifications.read);

const unreadCounts = batchedByUser((db, userIds) =>
  db
    .select({ userId: notifications.userId, unread: count() })
    .from(notifications)
    .where(and(isAnyOf(notifications.userId, userIds), isUnread))
    .groupBy(notifications.userId),
);

export async function countUnread(db: Database, userId: number): Promise<number> {
  return (await unreadCounts(db, userId))[0]?.unread ?? 0;
}

export async function markRead(db: Database, userId: number, upTo: number): Promise<void> {
  await db
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.userId, userId), isUnread, lte(notifications.id, upTo)));
}

export async function deleteBefore(db: Database, moment: Date): Promise<void> {
  await db.delete(notifications).where(lt(notifications.createdAt, moment));
  await db.delete(announcements).where(lt(announcements.createdAt, moment));
}
