import fs from "node:fs/promises";
import path from "node:path";
import type { Context } from "../context";
import { Refusal } from "../errors";
import type { Settings } from "../settings";

const SMTP_TIMEOUT_MS = 10_000;

export function outboxFile(settings: Settings): string {
  return path.join(settings.DATA_DIR, "outbox.jsonl");
}

export async function sendMail({ settings, log }: Context, to: string, subject: string, text: string): Promise<void> {
  if (!settings.SMTP_URL) {
    if (settings.LOG_LEVEL !== "silent") console.log(`Mail to ${to}: ${text}`);
    return fs.appendFile(outboxFile(settings), `${JSON.stringify({ to, text })}\n`, { mode: 0o600 });
  }
  const { createTransport } = await import("nodemailer");
  try {
    const transport = createTransport({
      url: settings.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
    });
    await transport.sendMail({ from: settings.MAIL_FROM, to, subject, text });
  } catch (error) {
    log.error({ cause: (error as Error).message }, "mail was not sent");
    throw new Refusal("unavailable", "The email could not be sent. Try again shortly.");
  }
}
