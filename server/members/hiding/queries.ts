import { and, eq } from "drizzle-orm";
import { batchedByUser } from "@/server/base/db/batching";
import { users } from "@/server/base/db/schema/accounts";
import { hiddenPlayers } from "@/server/base/db/schema/community";
import { isAnyOf } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";

export const hiddenBy = batchedByUser((db, userIds) =>
  db
    .select({ userId: hiddenPlayers.userId, id: users.id, publicId: users.publicId, displayName: users.displayName })
    .from(hiddenPlayers)
    .innerJoin(users, eq(users.id, hiddenPlayers.hiddenId))
    .where(isAnyOf(hiddenPlayers.userId, userIds))
    .orderBy(users.id),
);

export async function hide(db: Database, userId: number, hiddenId: number): Promise<void> {
  await db.insert(hiddenPlayers).values({ userId, hiddenId }).onConflictDoNothing();
}

export async function show(db: Database, userId: number, hiddenId: number): Promise<void> {
  await db.delete(hiddenPlayers).where(and(eq(hiddenPlayers.userId, userId), eq(hiddenPlayers.hiddenId, hiddenId)));
}
