import { eq } from "drizzle-orm";
import { subscriptions } from "@/server/base/db/schema/accounts";
import type { Database } from "@/server/base/db/store";

export type StoredSubscription = typeof subscriptions.$inferSelect;

export async function findSubscription(db: Database, userId: number): Promise<StoredSubscription | undefined> {
  return (await db.select().from(subscriptions).where(eq(subscriptions.userId, userId)))[0];
}

export async function saveSubscription(db: Database, subscription: StoredSubscription): Promise<void> {
  await db
    .insert(subscriptions)
    .values(subscription)
    .onConflictDoUpdate({ target: subscriptions.userId, set: subscription });
}
