import { Shared, type Routes } from "@/server/base/http/route";
import { practiceWeekends } from "./dealing";
import { practiceRound, scorePractice } from "./service";

export const practiceRoutes = {
  "GET /practice": (ctx, { caller, query }) => practiceRound(ctx, caller, query.weekend),
  "GET /practice/weekends": async (ctx) => new Shared({ weekends: await practiceWeekends(ctx) }),
  "POST /practice/{weekend}": (ctx, { caller, params, body }) => scorePractice(ctx, caller, params.weekend, body),
} satisfies Partial<Routes>;
