import { inTransaction, type Context } from "@/server/base/context";
import { Refusal } from "@/server/base/errors";
import { digest } from "@/server/base/secrets";
import { newLinkKey } from "../accounts/link-keys";
import { updateAccount, type Account } from "../accounts/service";
import * as queries from "./queries";

/** The audience of a message to every organiser. */
export const ORGANISERS = queries.ORGANISERS;

/** While there is no organiser, the path of a link that makes its first signed-in visitor one. */
export async function newOrganiserPath(ctx: Context): Promise<string | null> {
  if (await queries.hasOrganiser(ctx.db)) return null;
  const key = newLinkKey();
  await queries.saveLink(ctx.db, digest(key));
  return `/organise/${key}`;
}

export function isOrganiserKey(ctx: Context, key: string): Promise<boolean> {
  return queries.hasLink(ctx.db, digest(key));
}

export function claimOrganiser(ctx: Context, account: Account, key: string): Promise<Account> {
  return inTransaction(ctx, async (inner) => {
    const links = await queries.deleteLinks(inner.db);
    // Refusing rolls the deletion back, so a wrong key spoils no link.
    if (!links.includes(digest(key)) || (await queries.hasOrganiser(inner.db)))
      throw new Refusal("forbidden", "This link is wrong or has been used.");
    return updateAccount(inner, account, { organiser: true });
  });
}

export function setOrganiser(ctx: Context, account: Account, organiser: boolean): Promise<Account> {
  return inTransaction(ctx, async (inner) => {
    if (organiser && account.bannedAt) throw new Refusal("invalid", "That account is banned. Lift the ban first.");
    if (organiser) await queries.deleteLinks(inner.db);
    return updateAccount(inner, account, { organiser });
  });
}
