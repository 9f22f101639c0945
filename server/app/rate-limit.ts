import type { IncomingMessage } from "node:http";
import { ipKeyGenerator, MemoryStore, type Options } from "express-rate-limit";
import proxyAddress from "proxy-addr";
import { MINUTE_MS } from "@/shared/rules/calendar";
import type { Settings } from "@/server/base/settings";

/** Calls that send mail or take a guessable code get this share of the limit. */
const GUARDED_SHARE = 1 / 40;
const GUARDED = /^\/api\/+(auth\/(?!methods)|leagues\/join)/i;

export type RateLimit = { allows(request: IncomingMessage): Promise<boolean>; stop(): void };

/** Counts API requests by address, ahead of both Express and the kept replies. Null when the limit is off. */
export function createRateLimit({ RATE_LIMIT_PER_MINUTE: limit, TRUST_PROXY }: Settings): RateLimit | null {
  if (limit === 0) return null;
  const counts = new MemoryStore();
  counts.init({ windowMs: MINUTE_MS } as Options);
  const trusted = proxyAddress.compile(TRUST_PROXY);
  const guardedLimit = Math.max(10, limit * GUARDED_SHARE);

  return {
    async allows(request) {
      const address = ipKeyGenerator(proxyAddress(request, trusted) ?? "");
      if ((await counts.increment(address)).totalHits > limit) return false;
      return (
        !GUARDED.test(request.url ?? "") || (await counts.increment(`guarded ${address}`)).totalHits <= guardedLimit
      );
    },
    stop: () => counts.shutdown(),
  };
}
