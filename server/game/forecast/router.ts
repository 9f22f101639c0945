import { Shared, type Routes } from "@/server/base/http/route";
import { isLocked, lastLock } from "@/shared/rules/weekends";
import { findOpenings, outlookOf } from "./service";

export const forecastRoutes = {
  async "GET /predictions/{weekend}/comps"(ctx, { params: { weekend } }) {
    const until = isLocked(lastLock(weekend), ctx.now()) ? undefined : lastLock(weekend);
    return new Shared(await outlookOf(ctx, weekend), { until });
  },
  "GET /openings": async (ctx, { query }) => ({ openings: await findOpenings(ctx, query.q, query.before) }),
} satisfies Partial<Routes>;
