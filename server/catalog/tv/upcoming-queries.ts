import { and, between } from "drizzle-orm";
import { episodes } from "@/server/base/db/schema/catalog";
import { isAnyOf } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";

export function episodesBetween(
  db: Database,
  showIds: number[],
  from: string,
  to: string,
): Promise<(typeof episodes.$inferSelect)[]> {
  return db
    .select()
    .from(episodes)
    .where(and(isAnyOf(episodes.showId, showIds), between(episodes.airDate, from, to)));
}
