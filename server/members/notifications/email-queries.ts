import { eq, gt, lte, or, sql } from "drizzle-orm";
import { emailChoices, notifications, users, type Account } from "@/server/base/db/schema/accounts";
import type { Database } from "@/server/base/db/store";
import type { Stored } from "./queries";

export type EmailChoice = typeof emailChoices.$inferSelect;

export async function findChoice(
  db: Database,
  userId: number,
): Promise<{ choice: EmailChoice; reader: Account } | undefined> {
  const [found] = await db
    .select({ choice: emailChoices, reader: users })
    .from(emailChoices)
    .innerJoin(users, eq(users.id, emailChoices.userId))
    .where(eq(emailChoices.userId, userId));
  return found;
}

/** The first key stays, so that the link in an old email goes on working. */
export async function saveChoice(db: Database, choice: EmailChoice): Promise<void> {
  const { enabled, appUrl } = choice;
  await db
    .insert(emailChoices)
    .values(choice)
    .onConflictDoUpdate({ target: emailChoices.userId, set: { enabled, appUrl } });
}

export async function unsubscribe(db: Database, key: string): Promise<EmailChoice | undefined> {
  return (
    await db.update(emailChoices).set({ enabled: false }).where(eq(emailChoices.unsubscribeKey, key)).returning()
  )[0];
}

/**
 * Takes the message that has waited longest. No other server sees it as due before `until`.
 * A time beyond `horizon` was set before the clock stepped back, and counts as due.
 */
export async function claimDue(db: Database, now: Date, until: Date, horizon: Date): Promise<Stored | undefined> {
  const due = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(or(lte(notifications.emailDueAt, now), gt(notifications.emailDueAt, horizon)))
    .orderBy(notifications.emailDueAt)
    .limit(1)
    .for("update", { skipLocked: true });
  const [claimed] = await db
    .update(notifications)
    .set({ emailDueAt: until, emailTries: sql`${notifications.emailTries} + 1` })
    .where(eq(notifications.id, sql`(${due})`))
    .returning();
  return claimed;
}

export async function setDue(db: Database, id: number, emailDueAt: Date | null): Promise<void> {
  await db.update(notifications).set({ emailDueAt }).where(eq(notifications.id, id));
}
