import { and, eq } from "drizzle-orm";
import type { FeedKind } from "@/shared/contracts/imports";
import { feedLayouts } from "@/server/base/db/schema/office";
import type { Database } from "@/server/base/db/store";

export async function findMap(db: Database, kind: FeedKind, layout: string): Promise<string[]> {
  const [stored] = await db
    .select()
    .from(feedLayouts)
    .where(and(eq(feedLayouts.kind, kind), eq(feedLayouts.layout, layout)));
  return stored?.map ?? [];
}

export async function saveMap(db: Database, kind: FeedKind, layout: string, map: string[]): Promise<void> {
  await db
    .insert(feedLayouts)
    .values({ kind, layout, map })
    .onConflictDoUpdate({ target: [feedLayouts.kind, feedLayouts.layout], set: { map } });
}
