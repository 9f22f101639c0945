import type { Answer, Received } from "@/shared/contracts";
import { signal, type Context } from "@/server/base/context";
import { found, Refusal } from "@/server/base/errors";
import { newLinkKey } from "../accounts/link-keys";
import type { Account } from "../accounts/service";
import * as queries from "./email-queries";

type Standing = Answer<"GET /notifications/email">;

const canEmail = (ctx: Context, account: Account): boolean => Boolean(ctx.settings.SMTP_URL && account.email);

export async function emailChoiceOf(ctx: Context, account: Account): Promise<Standing> {
  const stored = await queries.findChoice(ctx.db, account.id);
  return { available: canEmail(ctx, account), enabled: stored?.choice.enabled ?? false, asked: Boolean(stored) };
}

export async function chooseEmail(
  ctx: Context,
  account: Account,
  { enabled, appUrl }: Received<"PUT /notifications/email">["body"],
): Promise<Standing> {
  if (enabled && !canEmail(ctx, account))
    throw new Refusal("invalid", "This server sends no email, or this account has no email address.");
  const { origin } = new URL(appUrl);
  await queries.saveChoice(ctx.db, { userId: account.id, enabled, appUrl: origin, unsubscribeKey: newLinkKey() });
  return emailChoiceOf(ctx, account);
}

export async function unsubscribe(ctx: Context, key: string): Promise<void> {
  const { userId } = found(await queries.unsubscribe(ctx.db, key), "subscription");
  signal(ctx, [userId], "notifications");
}
