import { randomInt } from "node:crypto";
import { HOUR_MS, MINUTE_MS } from "@/shared/rules/calendar";
import type { Context } from "@/server/base/context";
import { Refusal } from "@/server/base/errors";
import { digest, newSecret } from "@/server/base/secrets";
import * as queries from "./code-queries";

const LIFETIME_MS = 10 * MINUTE_MS;
const MAX_TRIES = 5;
const MAX_CODES_AN_HOUR = 10;
const UNLIMITED = 2 ** 31 - 1;

const newCode = (): string => String(randomInt(1e6)).padStart(6, "0");

function activate(ctx: Context, address: string, code: string): Promise<void> {
  const now = ctx.now();
  const salt = newSecret();
  const expiresAt = new Date(+now + LIFETIME_MS);
  return queries.saveCode(ctx.db, address, now, { salt, codeHash: digest(salt + code), tries: 0, expiresAt });
}

export async function issueCode(ctx: Context, name: string): Promise<string> {
  const code = newCode();
  await activate(ctx, name, code);
  return code;
}

/** A code works only once it has gone out. So an unsent one can go uncounted, yet gives a guesser no more tries. */
export async function sendCode(ctx: Context, address: string, send: (code: string) => Promise<boolean>): Promise<void> {
  const now = ctx.now();
  const most = ctx.settings.RATE_LIMIT_PER_MINUTE ? MAX_CODES_AN_HOUR : UNLIMITED;
  if (!(await queries.countCode(ctx.db, address, now, new Date(+now - HOUR_MS), most)))
    throw new Refusal("rate_limited", "Too many codes were sent to this address. Try again in an hour.");
  const code = newCode();
  if (await send(code)) return activate(ctx, address, code);
  await queries.uncountCode(ctx.db, address);
  throw new Refusal("unavailable", "The code could not be sent. Check the address, and try again.").because(
    "codeUnsent",
  );
}

export async function redeemCode(ctx: Context, address: string, code: string): Promise<void> {
  const stored = await queries.spendTry(ctx.db, address, ctx.now(), MAX_TRIES);
  if (!stored || !(await queries.consumeCode(ctx.db, address, digest(stored.salt + code)))) {
    throw new Refusal("unauthenticated", "That code is wrong or has expired. Ask for a new one.");
  }
}
