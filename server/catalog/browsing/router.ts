import { checkPremium } from "@/server/members/accounts/premium";
import { Shared, sharedForToday, type Routes } from "@/server/base/http/route";
import { recommendationsFor } from "./recommendations";
import { filmLists, picksForTonight, servicesIn, trendingFor } from "./service";

export const browsingRoutes = {
  "GET /lists": (ctx) => sharedForToday(ctx, () => filmLists(ctx)),
  "GET /trending": async (ctx, { caller, query }) =>
    new Shared(await trendingFor(ctx, caller, query.region), { personal: true }),
  "GET /recommendations": async (ctx, { caller }) => {
    await checkPremium(ctx, caller);
    return { titles: await recommendationsFor(ctx, caller.id) };
  },
  "GET /services": async (ctx, { query }) => new Shared({ services: await servicesIn(ctx, query.region) }),
  "GET /tonight": (ctx, { query }) => sharedForToday(ctx, () => picksForTonight(ctx, query)),
} satisfies Partial<Routes>;
