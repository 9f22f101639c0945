import { between, eq } from "drizzle-orm";
import { theaters } from "../db/schema/details";
import { isAnyOf, writeMany } from "../db/sql";
import type { Database } from "../db/store";

export type TheaterRow = typeof theaters.$inferSelect;

export function inLatitudes(db: Database, south: number, north: number): Promise<TheaterRow[]> {
  return db
    .select()
    .from(theaters)
    .where(between(theaters.lat, south, north));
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
