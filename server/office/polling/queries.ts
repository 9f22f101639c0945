import { not, sql } from "drizzle-orm";
import { feedPolls } from "@/server/base/db/schema/polls";
import { isAnyOf } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";

export type Poll = typeof feedPolls.$inferSelect;

export function allPolls(db: Database): Promise<Poll[]> {
  return db.select().from(feedPolls).orderBy(feedPolls.name);
}

export async function savePoll(db: Database, poll: typeof feedPolls.$inferInsert): Promise<void> {
  await db.insert(feedPolls).values(poll).onConflictDoUpdate({ target: feedPolls.name, set: poll });
}

export async function forgetPollsBut(db: Database, names: string[]): Promise<void> {
  await db.delete(feedPolls).where(not(isAnyOf(feedPolls.name, names)));
}

export async function forgetPollsDueBefore(db: Database, moment: Date): Promise<void> {
  await db
    .delete(feedPolls)
    .where(sql`coalesce(${feedPolls.nextAt}, ${feedPolls.checkedAt}) < ${moment.toISOString()}`);
}
