import { and, eq, isNull, ne, sql } from "drizzle-orm";
import { users } from "@/server/base/db/schema/accounts";
import type { Database } from "@/server/base/db/store";

/** Until the transaction ends, nobody else takes a name. */
export async function lockNames(db: Database): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('player names'))`);
}

export async function isTaken(db: Database, nameKey: string, exceptBy = 0): Promise<boolean> {
  return (await db.$count(users, and(eq(users.nameKey, nameKey), ne(users.id, exceptBy)))) > 0;
}

export function withoutKeys(db: Database, limit: number): Promise<{ id: number; displayName: string }[]> {
  return db
    .select({ id: users.id, displayName: users.displayName })
    .from(users)
    .where(isNull(users.nameKey))
    .limit(limit);
}

export async function saveKeys(db: Database, keys: { id: number; key: string }[]): Promise<void> {
  await db.execute(sql`
    update ${users} set name_key = given.key
    from json_to_recordset(${JSON.stringify(keys)}::text::json) as given(id int, key text)
    where ${users.id} = given.id and ${users.nameKey} is null`);
}
