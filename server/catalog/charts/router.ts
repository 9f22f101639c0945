import { checkPremium } from "@/server/members/accounts/premium";
import { Shared, type Routes } from "@/server/base/http/route";
import { analyticsOf, archiveOf, isArchived } from "./archive";
import { runOf } from "./runs";
import { chartWeek } from "./service";

export const chartRoutes = {
  "GET /charts": async (ctx, { caller, query: { market, weekend } }) => {
    const archived = await isArchived(ctx, market, weekend);
    if (archived) await checkPremium(ctx, caller);
    const chart = await chartWeek(ctx, market, weekend);
    return archived ? chart : new Shared(chart);
  },
  "GET /charts/weekends": async (ctx, { query }) => new Shared(await archiveOf(ctx, query.market)),
  "GET /charts/analytics": async (ctx, { caller, query }) => {
    await checkPremium(ctx, caller);
    return analyticsOf(ctx, query.market);
  },
  "GET /titles/{id}/run": async (ctx, { caller, params }) => {
    await checkPremium(ctx, caller);
    return runOf(ctx, params.id);
  },
} satisfies Partial<Routes>;
