import { desc, eq, lt, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Change } from "@/shared/contracts/change-log";
import { users } from "@/server/base/db/schema/accounts";
import { officeChanges } from "@/server/base/db/schema/office";
import type { Database } from "@/server/base/db/store";

const organisers = alias(users, "organisers");
const players = alias(users, "players");

export async function insert(
  db: Database,
  change: typeof officeChanges.$inferInsert,
  playerPublicId?: string,
): Promise<void> {
  const playerId = playerPublicId ? sql`(select id from ${users} where public_id = ${playerPublicId})` : null;
  await db.insert(officeChanges).values({ ...change, playerId });
}

export async function latest(db: Database, before: number | undefined, limit: number): Promise<Change[]> {
  const { id, madeAt, byCommand, action, details } = officeChanges;
  const rows = await db
    .select({ id, madeAt, byCommand, action, details, organiser: organisers.displayName, player: players.displayName })
    .from(officeChanges)
    .leftJoin(organisers, eq(organisers.id, officeChanges.organiserId))
    .leftJoin(players, eq(players.id, officeChanges.playerId))
    .where(before ? lt(id, before) : undefined)
    .orderBy(desc(id))
    .limit(limit);
  return rows.map((row) => ({ ...row, madeAt: row.madeAt.toISOString() }));
}
