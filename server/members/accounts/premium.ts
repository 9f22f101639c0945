import type { User } from "@/shared/contracts/accounts";
import { isPremium } from "@/shared/rules/premium";
import type { Context } from "@/server/base/context";
import { found, Refusal } from "@/server/base/errors";
import * as queries from "./queries";
import { toUser, type Account } from "./service";

/** The server's one Premium gate. */
export function requirePremium(ctx: Context, account: Account | null): void {
  if (!isPremium(account?.premiumUntil, ctx.now())) throw new Refusal("premium_required", "This needs Premium.");
}

export async function grantPremium(ctx: Context, address: string, premiumUntil: Date): Promise<User> {
  const { id } = found(await queries.findByAddress(ctx.db, address), `account: ${address}`);
  return toUser(found(await queries.updateAccount(ctx.db, id, { premiumUntil }), "account"));
}
