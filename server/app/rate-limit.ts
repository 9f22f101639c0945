import type { IncomingMessage } from "node:http";
import { ipKeyGenerator } from "express-rate-limit";
import { LRUCache } from "lru-cache";
import proxyAddress from "proxy-addr";
import type { Call } from "@/shared/contracts";
import { MINUTE_MS } from "@/shared/rules/calendar";
import type { Context } from "@/server/base/context";
import { Refusal } from "@/server/base/errors";
import { createTurns } from "@/server/base/turns";
import { tokenOf, type Callers } from "./callers";
import { MinuteCounts } from "./minute-counts";

/** Multiples of RATE_LIMIT_PER_MINUTE. Each is counted apart, so that no kind of traffic uses up another's allowance. */
const SHARES = { calls: 1, picks: 1, signIns: 1, images: 10, codesSent: 1 / 6, wrongCodes: 1 / 50 };
const SMALLEST_PART = 10;
const KNOWN_TOKENS = 100_000;

const SENDS_A_CODE: Call[] = ["POST /auth/email/code", "POST /auth/phone/code"];
const TAKES_A_CODE: Call[] = ["POST /auth/verify", "POST /leagues/join", "GET /invites/{code}"];

export const TOO_MANY = new Refusal("rate_limited", "Too many requests. Try again in a minute.");

type Allowance = keyof typeof SHARES;

function allowanceFor({ method, url = "" }: IncomingMessage): Allowance {
  if (method === "PUT" && url.startsWith("/api/predictions/")) return "picks";
  if (url.startsWith("/api/auth/")) return "signIns";
  // An image is fetched without a token, so a whole household's count against its address.
  return url.startsWith("/api/images/") ? "images" : "calls";
}

/** Counts a signed-in caller's requests against the account, and any others against the address. */
export class RateLimit {
  private readonly perMinute: number;
  private readonly counts: MinuteCounts;
  private readonly isProxy: ReturnType<typeof proxyAddress.compile>;
  private readonly tokens = new LRUCache<string, { account: string; checkedAt: number }>({ max: KNOWN_TOKENS });
  private readonly takeTurn = createTurns<string>();

  constructor(
    { settings, now }: Context,
    private readonly callers: Callers,
  ) {
    this.perMinute = settings.RATE_LIMIT_PER_MINUTE;
    this.counts = new MinuteCounts(now);
    this.isProxy = proxyAddress.compile(settings.TRUST_PROXY);
  }

  async allows(request: IncomingMessage): Promise<boolean> {
    if (!this.perMinute) return true;
    const account = request.headers.authorization ? await this.accountOf(request) : null;
    return this.spend(allowanceFor(request), account ?? this.addressOf(request));
  }

  /** Runs a call within the address's limits on codes, if it sends or takes one. */
  async guardCodes<T>(request: IncomingMessage, call: Call, work: () => Promise<T>): Promise<T> {
    if (!this.perMinute) return work();
    if (TAKES_A_CODE.includes(call)) return this.tryCode(this.addressOf(request), work);
    if (SENDS_A_CODE.includes(call) && !this.spend("codesSent", this.addressOf(request))) throw TOO_MANY;
    return work();
  }

  /** Only wrong codes count. Tries take turns, or a burst would all be judged before the first was counted. */
  private tryCode<T>(address: string, work: () => Promise<T>): Promise<T> {
    return this.takeTurn(address, async () => {
      if (this.isSpent("wrongCodes", address)) throw TOO_MANY;
      return work().catch((error: unknown) => {
        if (error instanceof Refusal) this.spend("wrongCodes", address);
        throw error;
      });
    });
  }

  /** Null for a token that is no good. Past the address's limit on those, only tokens that we know are looked up. */
  private async accountOf(request: IncomingMessage): Promise<string | null> {
    const token = tokenOf(request);
    const known = this.tokens.get(token);
    if (known && performance.now() - known.checkedAt < MINUTE_MS) return known.account;
    const sender = `bad tokens from ${this.addressOf(request)}`;
    if (!known && this.isSpent("calls", sender)) return null;
    try {
      const account = this.callers.isOperator(request)
        ? "operator"
        : `account ${(await this.callers.accountOf(request)).id}`;
      this.tokens.set(token, { account, checkedAt: performance.now() });
      return account;
    } catch (error) {
      // An outage of the database says nothing about the token.
      if (!(error instanceof Refusal)) return known?.account ?? null;
      this.tokens.delete(token);
      this.spend("calls", sender);
      return null;
    }
  }

  private addressOf(request: IncomingMessage): string {
    return ipKeyGenerator(proxyAddress(request, this.isProxy) ?? "");
  }

  private limitOf(allowance: Allowance): number {
    const share = SHARES[allowance];
    return Math.max(share < 1 ? SMALLEST_PART : 0, Math.round(this.perMinute * share));
  }

  /** Whether this one was still within the allowance. */
  private spend(allowance: Allowance, who: string): boolean {
    return this.counts.add(`${allowance} ${who}`) <= this.limitOf(allowance);
  }

  private isSpent(allowance: Allowance, who: string): boolean {
    return this.counts.of(`${allowance} ${who}`) >= this.limitOf(allowance);
  }
}
