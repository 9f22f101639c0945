import { and, eq } from "drizzle-orm";
import { users } from "@/server/base/db/schema/accounts";
import { hiddenPlayers } from "@/server/base/db/schema/community";
import type { Database } from "@/server/base/db/store";

type Hidden = { id: number; publicId: string; displayName: string };

export function hiddenBy(db: Database, userId: number): Promise<Hidden[]> {
  return db
    .select({ id: users.id, publicId: users.publicId, displayName: users.displayName })
    .from(hiddenPlayers)
    .innerJoin(users, eq(users.id, hiddenPlayers.hiddenId))
    .where(eq(hiddenPlayers.userId, userId))
    .orderBy(users.id);
}

export async function hide(db: Database, userId: number, hiddenId: number): Promise<void> {
  await db.insert(hiddenPlayers).values({ userId, hiddenId }).onConflictDoNothing();
}

export async function show(db: Database, userId: number, hiddenId: number): Promise<void> {
  await db.delete(hiddenPlayers).where(and(eq(hiddenPlayers.userId, userId), eq(hiddenPlayers.hiddenId, hiddenId)));
}
