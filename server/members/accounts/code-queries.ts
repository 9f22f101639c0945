import { and, eq, gt, isNotNull, lt, notBetween, sql } from "drizzle-orm";
import { MINUTE_MS } from "@/shared/rules/calendar";
import { signInCodes } from "@/server/base/db/schema/accounts";
import { isAnyOf } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";

type SignInCode = typeof signInCodes.$inferSelect;
type Secret = Pick<SignInCode, "salt" | "codeHash" | "tries" | "expiresAt">;

/** Counts one more code for the address, unless it has had `most` since `windowStart`. */
export async function countCode(
  db: Database,
  address: string,
  now: Date,
  windowStart: Date,
  most: number,
): Promise<boolean> {
  // A count that began well in the future began before the clock was set back.
  const fresh = notBetween(signInCodes.countedSince, windowStart, new Date(+now + 5 * MINUTE_MS));
  const counted = await db
    .insert(signInCodes)
    .values({ address, salt: "", tries: 0, expiresAt: now, countedSince: now, sent: 1 })
    .onConflictDoUpdate({
      target: signInCodes.address,
      set: {
        sent: sql`case when ${fresh} then 1 else ${signInCodes.sent} + 1 end`,
        countedSince: sql`case when ${fresh} then excluded.counted_since else ${signInCodes.countedSince} end`,
      },
      setWhere: sql`${fresh} or ${signInCodes.sent} < ${most}`,
    })
    .returning({ address: signInCodes.address });
  return counted.length > 0;
}

export async function uncountCode(db: Database, address: string): Promise<void> {
  await db
    .update(signInCodes)
    .set({ sent: sql`greatest(${signInCodes.sent} - 1, 0)` })
    .where(eq(signInCodes.address, address));
}

export async function saveCode(db: Database, address: string, now: Date, secret: Secret): Promise<void> {
  await db
    .insert(signInCodes)
    .values({ address, ...secret, countedSince: now, sent: 1 })
    .onConflictDoUpdate({ target: signInCodes.address, set: secret });
}

/** Counts the try before it is judged, so parallel guesses cannot exceed the limit. */
export async function spendTry(
  db: Database,
  address: string,
  now: Date,
  most: number,
): Promise<SignInCode | undefined> {
  const { tries, expiresAt, codeHash } = signInCodes;
  const [code] = await db
    .update(signInCodes)
    .set({ tries: sql`${tries} + 1` })
    .where(and(eq(signInCodes.address, address), lt(tries, most), gt(expiresAt, now), isNotNull(codeHash)))
    .returning();
  return code;
}

export async function consumeCode(db: Database, address: string, codeHash: string): Promise<boolean> {
  const consumed = await db
    .update(signInCodes)
    .set({ codeHash: null })
    .where(and(eq(signInCodes.address, address), eq(signInCodes.codeHash, codeHash)))
    .returning({ address: signInCodes.address });
  return consumed.length > 0;
}

export async function addressesWithCodes(db: Database, addresses: string[]): Promise<Set<string>> {
  const { address } = signInCodes;
  const found = await db.select({ address }).from(signInCodes).where(isAnyOf(address, addresses));
  return new Set(found.map((code) => code.address));
}
