import { eq, sql } from "drizzle-orm";
import { charts } from "@/server/base/db/schema/catalog";
import { practiceDays } from "@/server/base/db/schema/forecast";
import { rowsOf } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";

/** Final US charts that follow another chart, which gives their holdovers. Newest first. */
export async function playableWeekends(db: Database): Promise<string[]> {
  const rows = await rowsOf<{ weekend: string }>(
    db,
    sql`select played.weekend_start::text as weekend from ${charts} played
      join ${charts} earlier on earlier.market = played.market and earlier.weekend_start = played.weekend_start - 7
      where played.market = 'US' and played.final order by played.weekend_start desc`,
  );
  return rows.map(({ weekend }) => weekend);
}

export async function dealtOn(db: Database, date: string): Promise<string | undefined> {
  const [day] = await db.select().from(practiceDays).where(eq(practiceDays.date, date));
  return day?.weekendStart;
}

export async function deal(db: Database, date: string, weekendStart: string): Promise<void> {
  await db
    .insert(practiceDays)
    .values({ date, weekendStart })
    .onConflictDoUpdate({ target: practiceDays.date, set: { weekendStart } });
}
