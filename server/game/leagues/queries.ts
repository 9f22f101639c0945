import { and, eq, isNull, notExists, sql } from "drizzle-orm";
import { users } from "@/server/base/db/schema/accounts";
import { leagueMembers, leagues } from "@/server/base/db/schema/game";
import type { Database } from "@/server/base/db/store";

type LeagueRow = typeof leagues.$inferSelect;
export type Member = { id: number; publicId: string; displayName: string };

/** A banned member keeps their place, but is neither counted nor shown until the ban is lifted. */
const members = sql`from ${leagueMembers} others where others.league_id = leagues.id
  and (select banned_at from ${users} where users.id = others.user_id) is null`;
const memberCount = sql<number>`(select count(*)::int ${members})`;

export function leaguesOf(
  db: Database,
  userId: number,
): Promise<(LeagueRow & { memberCount: number; ownerId: number })[]> {
  return db
    .select({
      id: leagues.id,
      name: leagues.name,
      code: leagues.code,
      season: leagues.season,
      memberCount,
      ownerId: sql<number>`(select user_id ${members} order by seniority limit 1)`,
    })
    .from(leagueMembers)
    .innerJoin(leagues, eq(leagues.id, leagueMembers.leagueId))
    .where(eq(leagueMembers.userId, userId))
    .orderBy(leagueMembers.seniority);
}

/** The owner comes first. */
export function membersOf(db: Database, leagueId: number): Promise<Member[]> {
  // Looked up one by one. As a plain join, the planner may walk through every user to reach a new one.
  const member = db
    .select({ publicId: users.publicId, displayName: users.displayName })
    .from(users)
    .where(and(eq(users.id, leagueMembers.userId), isNull(users.bannedAt)))
    .limit(1)
    .as("member");
  return db
    .select({ id: leagueMembers.userId, publicId: member.publicId, displayName: member.displayName })
    .from(leagueMembers)
    .crossJoinLateral(member)
    .where(eq(leagueMembers.leagueId, leagueId))
    .orderBy(leagueMembers.seniority);
}

export async function findByCode(
  db: Database,
  code: string,
): Promise<{ name: string; memberCount: number } | undefined> {
  return (await db.select({ name: leagues.name, memberCount }).from(leagues).where(eq(leagues.code, code)))[0];
}

export async function lockByCode(db: Database, code: string): Promise<LeagueRow | undefined> {
  return (await db.select().from(leagues).where(eq(leagues.code, code)).for("update"))[0];
}

export async function insertLeague(db: Database, name: string, code: string): Promise<LeagueRow> {
  return (await db.insert(leagues).values({ name, code }).returning())[0] as LeagueRow;
}

export async function updateLeague(db: Database, id: number, changes: Partial<LeagueRow>): Promise<void> {
  await db.update(leagues).set(changes).where(eq(leagues.id, id));
}

export async function addMember(db: Database, leagueId: number, userId: number): Promise<void> {
  await db.insert(leagueMembers).values({ leagueId, userId }).onConflictDoNothing();
}

export async function removeMember(db: Database, leagueId: number, userId: number): Promise<void> {
  await db.delete(leagueMembers).where(and(eq(leagueMembers.leagueId, leagueId), eq(leagueMembers.userId, userId)));
}

export async function deleteIfEmpty(db: Database, id: number): Promise<void> {
  await db
    .delete(leagues)
    .where(and(eq(leagues.id, id), notExists(db.select().from(leagueMembers).where(eq(leagueMembers.leagueId, id)))));
}
