import { eq } from "drizzle-orm";
import { users, type Account } from "@/server/base/db/schema/accounts";
import { calendars, type Editions } from "@/server/base/db/schema/tv";
import type { Database } from "@/server/base/db/store";

export async function findSecret(db: Database, userId: number): Promise<string | undefined> {
  return (await db.select().from(calendars).where(eq(calendars.userId, userId)))[0]?.secret;
}

export async function findCalendar(
  db: Database,
  secret: string,
): Promise<{ owner: Account; editions: Editions | null } | undefined> {
  const [calendar] = await db
    .select({ owner: users, editions: calendars.editions })
    .from(calendars)
    .innerJoin(users, eq(users.id, calendars.userId))
    .where(eq(calendars.secret, secret));
  return calendar;
}

export async function saveSecret(db: Database, userId: number, secret: string): Promise<void> {
  await db
    .insert(calendars)
    .values({ userId, secret })
    .onConflictDoUpdate({ target: calendars.userId, set: { secret } });
}

export async function saveEditions(db: Database, userId: number, editions: Editions): Promise<void> {
  await db.update(calendars).set({ editions }).where(eq(calendars.userId, userId));
}

export async function deleteCalendar(db: Database, userId: number): Promise<void> {
  await db.delete(calendars).where(eq(calendars.userId, userId));
}
