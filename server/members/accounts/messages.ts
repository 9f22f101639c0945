import fs from "node:fs/promises";
import path from "node:path";
import type { Context } from "@/server/base/context";
import { Refusal } from "@/server/base/errors";
import type { Settings } from "@/server/base/settings";

const TIMEOUT_MS = 10_000;

export function outboxFile(settings: Settings): string {
  return path.join(settings.DATA_DIR, "outbox.jsonl");
}

/** Sends through the gateway if there is one, and otherwise to the terminal and the outbox. */
async function deliver(
  { settings, log }: Context,
  to: string,
  text: string,
  gateway: (() => Promise<unknown>) | null,
): Promise<void> {
  if (!gateway) {
    if (settings.LOG_LEVEL !== "silent") console.log(`Message to ${to}: ${text}`);
    return fs.appendFile(outboxFile(settings), `${JSON.stringify({ to, text })}\n`, { mode: 0o600 });
  }
  await gateway().catch((error: Error) => {
    log.error({ cause: error.message }, "a message was not sent");
    throw new Refusal("unavailable", "The code could not be sent. Try again shortly.");
  });
}

export function sendMail(ctx: Context, to: string, subject: string, text: string): Promise<void> {
  const { SMTP_URL: url, MAIL_FROM: from } = ctx.settings;
  const send = async (): Promise<unknown> =>
    (await import("nodemailer"))
      .createTransport({ url, connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS })
      .sendMail({ from, to, subject, text });
  return deliver(ctx, to, text, url ? send : null);
}

export function sendText(ctx: Context, to: string, text: string): Promise<void> {
  const url = ctx.settings.SMS_WEBHOOK_URL;
  return deliver(
    ctx,
    to,
    text,
    url ? async () => (await import("axios")).default.post(url, { to, text }, { timeout: TIMEOUT_MS }) : null,
  );
}
