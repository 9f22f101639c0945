import { and, count, desc, eq, gt, isNull, min, not, or } from "drizzle-orm";
import { users, type Account } from "@/server/base/db/schema/accounts";
import { nameReports } from "@/server/base/db/schema/community";
import { leagues } from "@/server/base/db/schema/game";
import type { Database } from "@/server/base/db/store";

export type Subject = { playerId: number } | { leagueId: number };
type OpenReport = { name: string; leagueId: number | null; account: Account | null; count: number };

export async function saveReport(db: Database, report: typeof nameReports.$inferInsert): Promise<void> {
  await db.insert(nameReports).values(report).onConflictDoNothing();
}

export async function countMadeSince(db: Database, reporterId: number, since: Date): Promise<number> {
  return db.$count(nameReports, and(eq(nameReports.reporterId, reporterId), gt(nameReports.createdAt, since)));
}

/** One row for each reported name that players can still see, the most reported first. */
export function openReports(db: Database): Promise<OpenReport[]> {
  const { name, leagueId } = nameReports;
  return db
    .select({ name, leagueId, account: users, count: count() })
    .from(nameReports)
    .leftJoin(users, and(eq(users.id, nameReports.playerId), isNull(users.bannedAt)))
    .leftJoin(leagues, eq(leagues.id, leagueId))
    .where(and(not(nameReports.dismissed), or(eq(name, users.displayName), eq(name, leagues.name))))
    .groupBy(users.id, leagueId, name)
    .orderBy(desc(count()), min(nameReports.createdAt), name);
}

export async function dismissReports(db: Database, subject: Subject, name: string): Promise<void> {
  const isAbout =
    "playerId" in subject ? eq(nameReports.playerId, subject.playerId) : eq(nameReports.leagueId, subject.leagueId);
  await db
    .update(nameReports)
    .set({ dismissed: true })
    .where(and(isAbout, eq(nameReports.name, name)));
}
