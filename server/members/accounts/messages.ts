import type { Context } from "@/server/base/context";
import { addToOutbox } from "./outbox";

/** Less than the app waits for an answer, so that the user hears the true cause. */
const TIMEOUT_MS = 8000;

export type Mail = { to: string; subject: string; text: string; messageId?: string; headers?: Record<string, string> };
type GatewayError = Error & { code?: string; command?: string; responseCode?: number; status?: number };

/** Failures of the connection itself, whose message cannot hold the address. */
const BEFORE_ANY_ADDRESS = /^(CONN|STARTTLS|AUTH)/;

/** Resolves to whether the gateway took the message. Its own words often repeat the address, so they are not logged. */
async function wasTaken({ log }: Context, sending: Promise<unknown>, deadline: AbortSignal): Promise<boolean> {
  try {
    await sending;
    return true;
  } catch (error) {
    const { code, command = "", responseCode, status = responseCode, message } = error as GatewayError;
    const cause = BEFORE_ANY_ADDRESS.test(command) && !message.includes("@") ? message : undefined;
    log.error({ code: deadline.aborted ? "ETIMEDOUT" : code, command, status, cause }, "a message was not sent");
    return false;
  }
}

export async function sendMail(ctx: Context, mail: Mail, timeoutMs = TIMEOUT_MS): Promise<boolean> {
  const { SMTP_URL: url, MAIL_FROM: from } = ctx.settings;
  if (!url) return addToOutbox(ctx, mail.to, mail.text).then(() => true);
  const { createTransport } = await import("nodemailer");
  const signal = AbortSignal.timeout(timeoutMs);
  return wasTaken(ctx, createTransport(url).sendMail({ ...mail, from, signal }), signal);
}

export async function sendText(ctx: Context, to: string, text: string): Promise<boolean> {
  const url = ctx.settings.SMS_WEBHOOK_URL;
  if (!url) return addToOutbox(ctx, to, text).then(() => true);
  const { default: axios } = await import("axios");
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  return wasTaken(ctx, axios.post(url, { to, text }, { signal }), signal);
}
