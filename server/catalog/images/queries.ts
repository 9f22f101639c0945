import { and, eq } from "drizzle-orm";
import { images, imageSizes } from "@/server/base/db/schema/catalog";
import { imageFailures } from "@/server/base/db/schema/office";
import { isAnyOf, writeMany } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";

export function saveSources(db: Database, sources: (typeof images.$inferInsert)[]): Promise<void> {
  return writeMany(db, images, sources, ["key"]);
}

export async function findSource(db: Database, key: string): Promise<string | undefined> {
  return (await db.select().from(images).where(eq(images.key, key)))[0]?.source;
}

export async function findSize(db: Database, key: string, width: number): Promise<Uint8Array | undefined> {
  return (
    await db
      .select()
      .from(imageSizes)
      .where(and(eq(imageSizes.key, key), eq(imageSizes.width, width)))
  )[0]?.webp;
}

export async function saveSize(db: Database, size: typeof imageSizes.$inferInsert): Promise<void> {
  await db.insert(imageSizes).values(size).onConflictDoNothing();
}

type Failure = typeof imageFailures.$inferSelect;

export function findFailures(db: Database, keys: string[]): Promise<Failure[]> {
  return db.select().from(imageFailures).where(isAnyOf(imageFailures.key, keys));
}

export async function saveFailure(db: Database, failure: Failure): Promise<void> {
  await db.insert(imageFailures).values(failure).onConflictDoUpdate({ target: imageFailures.key, set: failure });
}

export async function deleteFailure(db: Database, key: string): Promise<void> {
  await db.delete(imageFailures).where(eq(imageFailures.key, key));
}
