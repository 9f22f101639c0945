import type { User } from "@/shared/contracts/accounts";
import { isPremium } from "@/shared/rules/premium";
import type { Context } from "@/server/base/context";
import { Refusal } from "@/server/base/errors";
import { gameSettings } from "../game-settings/service";
import { accountAt, toUser, updateAccount, type Account } from "./service";

/** The server's one Premium gate. */
export async function checkPremium(ctx: Context, account: Account | null): Promise<void> {
  if (!(await hasPremium(ctx, account))) throw new Refusal("premium_required", "This needs Premium.");
}

export async function hasPremium(ctx: Context, account: Account | null): Promise<boolean> {
  return isPremium(account?.premiumUntil, ctx.now()) || (await gameSettings(ctx)).premiumForAll;
}

export async function grantPremium(ctx: Context, address: string, premiumUntil: Date): Promise<User> {
  return toUser(await updateAccount(ctx, await accountAt(ctx, address), { premiumUntil }));
}
