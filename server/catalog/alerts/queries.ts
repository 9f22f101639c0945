import { and, eq, gte } from "drizzle-orm";
import { lapsedOffers, offers } from "@/server/base/db/schema/details";
import { isAnyOf, writeMany } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";

export type LapsedOffer = typeof lapsedOffers.$inferSelect;

export async function hasHadOffers(db: Database, region: string): Promise<boolean> {
  for (const table of [offers, lapsedOffers])
    if ((await db.select({ region: table.region }).from(table).where(eq(table.region, region)).limit(1)).length)
      return true;
  return false;
}

export function lapsedSince(db: Database, regions: string[], titleIds: number[], day: string): Promise<LapsedOffer[]> {
  const { region, titleId, lapsedOn } = lapsedOffers;
  return db
    .select()
    .from(lapsedOffers)
    .where(and(isAnyOf(region, regions), isAnyOf(titleId, titleIds), gte(lapsedOn, day)));
}

export function saveLapsed(db: Database, rows: LapsedOffer[]): Promise<void> {
  return writeMany(db, lapsedOffers, rows, ["region", "titleId", "service", "type"]);
}
