import { currentWeekend } from "@/shared/rules/weekends";
import type { Routes } from "@/server/base/http/route";
import { leagueEntries, leaguePicks, weeksBeside } from "./in-leagues";
import { historyOf } from "./looking-back";
import { roundFor } from "./rounds";
import { submitPrediction } from "./submitting";

export const predictionRoutes = {
  "GET /predictions/current": (ctx, { caller, query }) =>
    roundFor(ctx, currentWeekend(ctx.now(), caller?.timeZone ?? query.tz), caller, query.tz),
  "GET /predictions/history": async (ctx, { caller }) => ({ rounds: await historyOf(ctx, caller) }),
  "GET /predictions/{weekend}": (ctx, { caller, params, query }) => roundFor(ctx, params.weekend, caller, query.tz),
  "PUT /predictions/{weekend}": (ctx, { caller, params, body, arrivedAt }) =>
    submitPrediction(ctx, caller, params.weekend, body, arrivedAt),
  "GET /leagues/{id}/entries/{weekend}": (ctx, { caller, params }) =>
    leagueEntries(ctx, caller, params.id, params.weekend),
  "GET /leagues/{id}/picks/{weekend}": (ctx, { caller, params }) => leaguePicks(ctx, caller, params.id, params.weekend),
  "GET /leagues/{id}/members/{userId}/weeks": (ctx, { caller, params }) =>
    weeksBeside(ctx, caller, params.id, params.userId),
} satisfies Partial<Routes>;
