import { and, eq, isNotNull, lt, max, or, sql } from "drizzle-orm";
import type { Provider } from "@/shared/contracts/accounts";
import { batched } from "@/server/base/db/batching";
import { identities, sessions, signInCodes, users, type Account } from "@/server/base/db/schema/accounts";
import { preparedOnce } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";

export type { Account };
type NewAccount = typeof users.$inferInsert;

export async function findOrCreateAccount(db: Database, account: NewAccount): Promise<Account> {
  const [stored] = await db
    .insert(users)
    .values(account)
    .onConflictDoUpdate(
      account.phone
        ? { target: users.phone, set: { phone: account.phone } }
        : { target: users.email, set: { email: account.email } },
    )
    .returning();
  return stored as Account;
}

export async function updateAccount(
  db: Database,
  id: number,
  changes: Partial<NewAccount>,
): Promise<Account | undefined> {
  return (
    await db
      .update(users)
      .set({ ...changes, id })
      .where(eq(users.id, id))
      .returning()
  )[0];
}

export async function deleteAccount(db: Database, { id, email, phone }: Account): Promise<void> {
  await db.delete(users).where(eq(users.id, id));
  for (const address of [email, phone])
    if (address) await db.delete(signInCodes).where(eq(signInCodes.address, address));
}

export async function zonesInUse(db: Database): Promise<string[]> {
  return (await db.selectDistinct({ zone: users.timeZone }).from(users)).map((row) => row.zone);
}

export async function insertSession(db: Database, session: typeof sessions.$inferInsert): Promise<void> {
  await db.insert(sessions).values(session);
}

const sessionsByHash = preparedOnce((db) =>
  db
    .select({ account: users, tokenHash: sessions.tokenHash, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder("hashes")}::text[])`)
    .prepare("sessions_by_hash"),
);

export const findSession = batched(async (db, hashes: string[]) => {
  const found = await sessionsByHash(db).execute({ hashes });
  return hashes.map((hash) => found.find(({ tokenHash }) => tokenHash === hash));
});

export async function updateSession(
  db: Database,
  tokenHash: string,
  changes: Partial<typeof sessions.$inferInsert>,
): Promise<void> {
  await db.update(sessions).set(changes).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteSession(db: Database, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteSessionsOf(db: Database, userId: number): Promise<void> {
  await db.delete(sessions).where(eq(sessions.userId, userId));
}

export async function deleteExpired(db: Database, idleSince: Date, codesBefore: Date): Promise<void> {
  await db.delete(sessions).where(lt(sessions.lastUsedAt, idleSince));
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, codesBefore));
}

export async function highestUserId(db: Database): Promise<number> {
  return (await db.select({ id: max(users.id) }).from(users))[0]?.id ?? 0;
}

export async function findByAddress(db: Database, address: string): Promise<Account | undefined> {
  return (
    await db
      .select()
      .from(users)
      .where(or(eq(users.email, address), eq(users.phone, address)))
  )[0];
}

export async function findByPublicId(db: Database, publicId: string): Promise<Account | undefined> {
  return (await db.select().from(users).where(eq(users.publicId, publicId)))[0];
}

/** All less the banned, since indexes give both counts without reading the accounts. */
export async function countPlayers(db: Database): Promise<number> {
  const players = sql<number>`(count(*) - ${db.$count(users, isNotNull(users.bannedAt))})::int`;
  return (await db.select({ players }).from(users))[0]?.players ?? 0;
}

export async function findByIdentity(db: Database, provider: Provider, subject: string): Promise<Account | undefined> {
  const isSame = and(eq(identities.provider, provider), eq(identities.subject, subject));
  return (await db.select().from(identities).innerJoin(users, eq(users.id, identities.userId)).where(isSame))[0]?.users;
}

export async function saveIdentity(db: Database, identity: typeof identities.$inferSelect): Promise<void> {
  await db.insert(identities).values(identity).onConflictDoNothing();
}

export async function providersOf(db: Database, userId: number): Promise<Provider[]> {
  const found = await db
    .selectDistinct({ provider: identities.provider })
    .from(identities)
    .where(eq(identities.userId, userId));
  return found.map(({ provider }) => provider);
}
