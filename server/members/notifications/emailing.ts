import { MINUTE_MS } from "@/shared/rules/calendar";
import { lockTime } from "@/shared/rules/lock";
import { isLocked } from "@/shared/rules/weekends";
import type { Context } from "@/server/base/context";
import { translatorFor } from "@/server/base/i18n";
import { digest } from "@/server/base/secrets";
import { sendMail, type Mail } from "../accounts/messages";
import type { Account } from "../accounts/service";
import { gameSettings } from "../game-settings/service";
import * as queries from "./email-queries";
import type { Stored } from "./queries";
import { wordingOf, type Notice } from "./wording";

const AT_ONCE = 3;
/** Long, since giving up on a mail server that has in fact taken the message would send it twice. */
const TIMEOUT_MS = 2 * MINUTE_MS;
/** If a server dies while it sends, another takes the message up after this. */
const CLAIM_MS = 10 * MINUTE_MS;
/** The waits between tries double from one minute up to this, so the last try comes after about a day. */
const LONGEST_WAIT_MS = 32 * MINUTE_MS;
const MAX_TRIES = 50;

type Due = Stored & Notice;
/** Only the game knows. */
type HasPredicted = (ctx: Context, player: Account, weekend: string) => Promise<boolean>;

async function mailFor(
  ctx: Context,
  message: Due,
  reader: Account,
  to: string,
  choice: queries.EmailChoice,
): Promise<Mail> {
  const t = translatorFor(reader.language);
  const { origin, hostname } = new URL(ctx.settings.PUBLIC_URL ?? choice.appUrl);
  const { title, body, link } = wordingOf(message, reader);
  const game = (await gameSettings(ctx)).name ?? t("common.appName");
  const footer = `${t("email.why", { game })}\n${origin}/unsubscribe/${choice.unsubscribeKey}`;
  return {
    to,
    subject: `${game}: ${title}`,
    text: `${body}\n${origin}${link}\n\n${footer}\n`,
    // The same at every try, so that a mailbox can tell a repeat.
    messageId: `<${digest(`${reader.publicId} ${message.event}`)}@${hostname}>`,
    headers: {
      "List-Unsubscribe": `<${origin}/api/unsubscribe/${choice.unsubscribeKey}>`,
      "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
      "Auto-Submitted": "auto-generated",
    },
  };
}

/** A reminder that had to wait is no longer true after the lock, or once the player has predicted. */
async function isOutdated(ctx: Context, message: Due, reader: Account, hasPredicted: HasPredicted): Promise<boolean> {
  if (message.kind !== "reminder") return false;
  const { weekend } = message.details;
  return isLocked(lockTime(weekend, reader.timeZone), ctx.now()) || hasPredicted(ctx, reader, weekend);
}

/** Resolves to false if the message is still wanted and the mail server did not take it. */
async function dealWith(ctx: Context, message: Due, hasPredicted: HasPredicted): Promise<boolean> {
  const { choice, reader } = (await queries.findChoice(ctx.db, message.userId)) ?? {};
  if (!choice?.enabled || !reader?.email || reader.bannedAt) return true;
  if (await isOutdated(ctx, message, reader, hasPredicted)) return true;
  return sendMail(ctx, await mailFor(ctx, message, reader, reader.email, choice), TIMEOUT_MS);
}

async function sendUntilNoneIsDue(ctx: Context, hasPredicted: HasPredicted): Promise<void> {
  const after = (ms: number): Date => new Date(+ctx.now() + ms);
  for (;;) {
    const message = (await queries.claimDue(ctx.db, ctx.now(), after(CLAIM_MS), after(LONGEST_WAIT_MS + CLAIM_MS))) as
      Due | undefined;
    if (!message) return;
    const isOver = (await dealWith(ctx, message, hasPredicted)) || message.emailTries >= MAX_TRIES;
    const waitMs = Math.min(MINUTE_MS * 2 ** (message.emailTries - 1), LONGEST_WAIT_MS);
    await queries.setDue(ctx.db, message.id, isOver ? null : after(waitMs));
  }
}

/** A job of its own that holds no lock, so a slow mail server delays nothing else. Any number of servers may run it. */
export async function sendDueEmails(ctx: Context, hasPredicted: HasPredicted): Promise<void> {
  if (!ctx.settings.SMTP_URL) return;
  await Promise.all(Array.from({ length: AT_ONCE }, () => sendUntilNoneIsDue(ctx, hasPredicted)));
}
