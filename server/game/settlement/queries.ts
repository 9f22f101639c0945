import { eq } from "drizzle-orm";
import { confirmedGrosses } from "@/server/base/db/schema/game";
import type { Database } from "@/server/base/db/store";

type Confirmed = typeof confirmedGrosses.$inferSelect;

export function confirmedIn(db: Database, weekend: string): Promise<Confirmed[]> {
  return db.select().from(confirmedGrosses).where(eq(confirmedGrosses.weekendStart, weekend));
}

export async function saveConfirmed(db: Database, confirmed: Confirmed): Promise<void> {
  await db.insert(confirmedGrosses).values(confirmed).onConflictDoNothing();
}
