import type { Context } from "@/server/base/context";
import { roundFor } from "@/server/game/predictions/rounds";
import type { Account } from "@/server/members/accounts/service";
import { sendDueEmails } from "@/server/members/notifications/emailing";

async function hasPredicted(ctx: Context, player: Account, weekend: string): Promise<boolean> {
  return (await roundFor(ctx, weekend, player, player.timeZone)).prediction !== null;
}

export function sendEmails(ctx: Context): Promise<void> {
  return sendDueEmails(ctx, hasPredicted);
}
