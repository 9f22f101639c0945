import { and, eq, sql } from "drizzle-orm";
import type { Report } from "@/shared/contracts/players";
import { users } from "@/server/base/db/schema/accounts";
import { nameReports } from "@/server/base/db/schema/community";
import { leagues } from "@/server/base/db/schema/game";
import { rowsOf } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";

export type Subject = { playerId: number; name: string } | { leagueId: number; name: string };

export async function saveReport(db: Database, report: typeof nameReports.$inferInsert): Promise<void> {
  await db.insert(nameReports).values(report).onConflictDoNothing();
}

/** One row for each reported name that players can still see, the most reported first. */
export function openReports(db: Database): Promise<Report[]> {
  return rowsOf<Report>(
    db,
    sql`
      select player.public_id as "playerId", report.league_id as "leagueId", report.name, count(*)::int as count
      from ${nameReports} report
      left join ${users} player on player.id = report.player_id and player.banned_at is null
      left join ${leagues} league on league.id = report.league_id
      where not report.dismissed and report.name = coalesce(player.display_name, league.name)
      group by 1, 2, 3
      order by count(*) desc, min(report.created_at), report.name`,
  );
}

export async function dismissReports(db: Database, subject: Subject): Promise<void> {
  const isAbout =
    "playerId" in subject ? eq(nameReports.playerId, subject.playerId) : eq(nameReports.leagueId, subject.leagueId);
  await db
    .update(nameReports)
    .set({ dismissed: true })
    .where(and(isAbout, eq(nameReports.name, subject.name)));
}
