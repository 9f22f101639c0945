import { randomInt } from "node:crypto";
import { inTransaction, type Context } from "@/server/base/context";
import { Refusal } from "@/server/base/errors";
import { translatorFor } from "@/server/base/i18n";
import * as queries from "./name-queries";
import { checkName, nameKey } from "./name-rules";
import type { Account } from "./queries";

const KEYS_A_STEP = 2000;

type Naming = Pick<Account, "displayName" | "nameKey" | "nameChosen">;

/** Accounts from 0.1.0, or from one of its backups, have no key, and SQL cannot fold a name as we do. */
export async function fillNameKeys(ctx: Context): Promise<void> {
  const accounts = await queries.withoutKeys(ctx.db, KEYS_A_STEP);
  if (!accounts.length) return;
  const keys = accounts.map(({ id, displayName }) => ({ id, key: nameKey(displayName) }));
  await inTransaction(ctx, async ({ db }) => {
    await queries.lockNames(db);
    await queries.saveKeys(db, keys);
  });
  return fillNameKeys(ctx);
}

/** "Player 4821", with more digits where four are crowded. Call in the transaction that stores it. */
export async function defaultName(ctx: Context, language: string): Promise<Naming> {
  await queries.lockNames(ctx.db);
  for (let tries = 0; ; tries += 1) {
    const lowest = 1000 * 10 ** Math.floor(tries / 3);
    const displayName = translatorFor(language)("account.defaultName", { number: randomInt(lowest, 10 * lowest) });
    const key = nameKey(displayName);
    if (!(await queries.isTaken(ctx.db, key))) return { displayName, nameKey: key, nameChosen: false };
  }
}

export function givenName(displayName: string): Naming {
  return { displayName, nameKey: nameKey(displayName), nameChosen: true };
}

/** Call in the transaction that stores it. */
export async function newName(ctx: Context, account: Account, displayName: string): Promise<Naming> {
  checkName(displayName);
  await queries.lockNames(ctx.db);
  if (await queries.isTaken(ctx.db, nameKey(displayName), account.id))
    throw new Refusal("invalid", "Another player has that name. Choose another.").because("nameTaken");
  return givenName(displayName);
}
