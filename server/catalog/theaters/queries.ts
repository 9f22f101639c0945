import { and, between, eq, sql } from "drizzle-orm";
import type { Point } from "@/shared/contracts/browsing";
import { theaters } from "@/server/base/db/schema/details";
import { isAnyOf, writeMany } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";

export type TheaterRow = typeof theaters.$inferSelect;

/** Those within so many degrees of arc of the centre, north to south and east to west. */
export function around(db: Database, { lat, lng }: Point, degrees: number): Promise<TheaterRow[]> {
  const eastWest = Math.min(180, degrees / Math.cos((Math.min(90, Math.abs(lat) + degrees) * Math.PI) / 180));
  // By cosines, which do not mind the date line.
  const isBeside = sql`cosd(${theaters.lng} - ${lng}) >= cosd(${eastWest})`;
  return db
    .select()
    .from(theaters)
    .where(and(between(theaters.lat, lat - degrees, lat + degrees), isBeside));
}

export async function firstInCity(db: Database, foldedCity: string): Promise<TheaterRow | undefined> {
  return (await db.select().from(theaters).where(eq(theaters.foldedCity, foldedCity)).orderBy(theaters.id).limit(1))[0];
}

export function findByIds(db: Database, ids: string[]): Promise<TheaterRow[]> {
  return db.select().from(theaters).where(isAnyOf(theaters.id, ids));
}

export function save(db: Database, rows: TheaterRow[]): Promise<void> {
  return writeMany(db, theaters, rows, ["id"]);
}
