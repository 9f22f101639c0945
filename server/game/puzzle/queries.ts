import { and, eq, isNotNull, isNull, sql } from "drizzle-orm";
import { chartRows, titles } from "@/server/base/db/schema/catalog";
import { puzzles } from "@/server/base/db/schema/game";
import type { Database } from "@/server/base/db/store";

export type StoredPuzzle = typeof puzzles.$inferSelect;

/** Puzzles are drawn from this many of the best-known films. */
const POOL = 1000;

export async function findPuzzle(db: Database, date: string): Promise<StoredPuzzle | undefined> {
  return (await db.select().from(puzzles).where(eq(puzzles.date, date)))[0];
}

/** Released films with posters, at random, and those that were puzzles longest ago first. */
export function candidates(
  db: Database,
  date: string,
  limit: number,
): Promise<{ id: number; poster: string | null }[]> {
  const known = db
    .select({ id: titles.id, poster: titles.poster })
    .from(titles)
    .where(
      and(
        eq(titles.kind, "movie"),
        isNotNull(titles.poster),
        isNull(titles.mergedInto),
        sql`coalesce(${titles.releaseDate} < ${date}, true)`,
      ),
    )
    .orderBy(sql`(select max(weekend_gross) from ${chartRows} where title_id = titles.id) desc nulls last`)
    .limit(POOL)
    .as("known");
  return db
    .select()
    .from(known)
    .orderBy(sql`(select max(date) from ${puzzles} where title_id = known.id) nulls first, random()`)
    .limit(limit);
}

export async function savePuzzle(db: Database, puzzle: StoredPuzzle): Promise<void> {
  await db.insert(puzzles).values(puzzle).onConflictDoNothing();
}
