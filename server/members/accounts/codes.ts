import { randomInt } from "node:crypto";
import { HOUR_MS, MINUTE_MS } from "@/shared/rules/calendar";
import type { Context } from "@/server/base/context";
import { Refusal } from "@/server/base/errors";
import { digest, newSecret } from "@/server/base/secrets";
import * as queries from "./queries";

const LIFETIME_MS = 10 * MINUTE_MS;
const MAX_TRIES = 5;
const MAX_CODES_AN_HOUR = 10;
const UNLIMITED = 2 ** 31 - 1;

export async function issueCode(ctx: Context, address: string): Promise<string> {
  const now = ctx.now();
  const code = String(randomInt(1e6)).padStart(6, "0");
  const salt = newSecret();
  const saved = await queries.saveCode(
    ctx.db,
    {
      address,
      salt,
      codeHash: digest(salt + code),
      tries: 0,
      expiresAt: new Date(+now + LIFETIME_MS),
      countedSince: now,
      sent: 1,
    },
    new Date(+now - HOUR_MS),
    ctx.settings.RATE_LIMIT_PER_MINUTE ? MAX_CODES_AN_HOUR : UNLIMITED,
  );
  if (!saved) throw new Refusal("rate_limited", "Too many codes were sent to this address. Try again in an hour.");
  return code;
}

export async function redeemCode(ctx: Context, address: string, code: string): Promise<void> {
  const stored = await queries.spendTry(ctx.db, address, ctx.now(), MAX_TRIES);
  if (!stored || !(await queries.consumeCode(ctx.db, address, digest(stored.salt + code)))) {
    throw new Refusal("unauthenticated", "That code is wrong or has expired. Ask for a new one.");
  }
}
