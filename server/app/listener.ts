import type { RequestListener } from "node:http";
import cors from "cors";
import type { Context } from "@/server/base/context";
import { Reply } from "@/server/base/http/reply";
import { createApi } from "./api";
import { watchArrival } from "./arrival";
import { Callers } from "./callers";
import { RateLimit, TOO_MANY } from "./rate-limit";
import { keptReply } from "./shared-replies";
import { createTurnstile } from "./turnstile";
import { createWebApp } from "./web-app";

const API_PATH = /^\/api([/?]|$)/;
const TOO_MANY_REPLY = Reply.refusal(TOO_MANY);

/** CORS, then the rate limit, then a kept reply if there is one. Express is slower than all three, so it comes last. */
export function createListener(ctx: Context, adminTokens: string[]): RequestListener {
  const callers = new Callers(ctx, adminTokens);
  const rateLimit = new RateLimit(ctx, callers);
  const api = createApi(ctx, callers, rateLimit);
  const inTurn = createTurnstile();
  const webApp = createWebApp(ctx, rateLimit);
  const allowOrigins = ctx.settings.CORS_ORIGINS.length ? cors({ origin: ctx.settings.CORS_ORIGINS }) : null;

  const answer: RequestListener = async (request, response) => {
    if (request.method !== "GET") watchArrival(ctx, request);
    if (!(await rateLimit.allows(request))) return TOO_MANY_REPLY.send(request, response.setHeader("retry-after", 60));
    const kept = keptReply(ctx, request);
    if (kept) return kept.send(request, response);
    inTurn(() => api(request, response));
  };

  return (request, response) => {
    if (!API_PATH.test(request.url ?? "")) webApp(request, response);
    else if (allowOrigins) allowOrigins(request, response, () => answer(request, response));
    else answer(request, response);
  };
}
