import { eq, sql } from "drizzle-orm";
import { users } from "@/server/base/db/schema/accounts";
import { organiserLinks } from "@/server/base/db/schema/community";
import type { Database } from "@/server/base/db/store";
import type { Audience } from "../notifications/service";

export const ORGANISERS: Audience = { users: sql`select id as user_id from ${users} where organiser` };

export async function hasOrganiser(db: Database): Promise<boolean> {
  return (await db.$count(users, sql`${users.organiser}`)) > 0;
}

export async function saveLink(db: Database, keyHash: string): Promise<void> {
  await db.insert(organiserLinks).values({ keyHash });
}

export async function hasLink(db: Database, keyHash: string): Promise<boolean> {
  return (await db.$count(organiserLinks, eq(organiserLinks.keyHash, keyHash))) > 0;
}

/** Returns the links that there were. Of two transactions that race, only one gets any. */
export async function deleteLinks(db: Database): Promise<string[]> {
  return (await db.delete(organiserLinks).returning()).map(({ keyHash }) => keyHash);
}
