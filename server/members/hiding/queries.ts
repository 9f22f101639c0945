import { and, eq, sql } from "drizzle-orm";
import { users } from "@/server/base/db/schema/accounts";
import { hiddenPlayers } from "@/server/base/db/schema/community";
import { writtenOnce } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";

type Hidden = { id: number; publicId: string; displayName: string };

const hiddenByUser = writtenOnce((db) =>
  db
    .select({ id: users.id, publicId: users.publicId, displayName: users.displayName })
    .from(hiddenPlayers)
    .innerJoin(users, eq(users.id, hiddenPlayers.hiddenId))
    .where(eq(hiddenPlayers.userId, sql.placeholder("userId")))
    .orderBy(users.id),
);

export function hiddenBy(db: Database, userId: number): Promise<Hidden[]> {
  return hiddenByUser(db).execute({ userId });
}

export async function hide(db: Database, userId: number, hiddenId: number): Promise<void> {
  await db.insert(hiddenPlayers).values({ userId, hiddenId }).onConflictDoNothing();
}

export async function show(db: Database, userId: number, hiddenId: number): Promise<void> {
  await db.delete(hiddenPlayers).where(and(eq(hiddenPlayers.userId, userId), eq(hiddenPlayers.hiddenId, hiddenId)));
}
