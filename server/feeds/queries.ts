import { feedImports } from "../db/schema/catalog";
import type { Database } from "../db/store";

type FeedImport = typeof feedImports.$inferSelect;

export async function recordImport(db: Database, done: FeedImport): Promise<void> {
  await db.insert(feedImports).values(done).onConflictDoUpdate({ target: feedImports.kind, set: done });
}

export function lastImports(db: Database): Promise<FeedImport[]> {
  return db.select().from(feedImports);
}
