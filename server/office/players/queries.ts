import { and, desc, inArray, isNotNull, isNull, lt, or, sql, type SQL } from "drizzle-orm";
import { users, type Account } from "@/server/base/db/schema/accounts";
import type { Database } from "@/server/base/db/store";

type Search = { address: string; nameKey: string; banned: boolean };

function matches({ address, nameKey, banned }: Search): SQL | undefined {
  const holdsText = or(
    sql`strpos(${users.nameKey}, ${nameKey}) > 0`,
    sql`strpos(${users.email}, ${address}) > 0`,
    sql`strpos(${users.phone}, ${nameKey}) > 0`,
  );
  return and(nameKey ? holdsText : undefined, banned ? isNotNull(users.bannedAt) : undefined);
}

export function newestPlayers(db: Database, search: Search, limit: number, before?: number): Promise<Account[]> {
  return db
    .select()
    .from(users)
    .where(and(matches(search), before ? lt(users.id, before) : undefined))
    .orderBy(desc(users.id))
    .limit(limit);
}

export async function countPlayers(db: Database, search: Search): Promise<number> {
  return db.$count(users, matches(search));
}

/** The accounts of the most shared mailboxes, oldest first. A banned account has been dealt with. */
export function sharingMailboxes(
  db: Database,
  mailboxes: number,
  accounts: number,
): Promise<{ mailbox: string; account: Account }[]> {
  const isActive = and(isNotNull(users.mailbox), isNull(users.bannedAt));
  const shared = db
    .select({ mailbox: users.mailbox })
    .from(users)
    .where(isActive)
    .groupBy(users.mailbox)
    .having(sql`count(*) > 1`)
    .orderBy(sql`count(*) desc, mailbox`)
    .limit(mailboxes);
  return db
    .select({ mailbox: sql<string>`${users.mailbox}`, account: users })
    .from(users)
    .where(and(isActive, inArray(users.mailbox, shared)))
    .orderBy(users.id)
    .limit(accounts);
}
