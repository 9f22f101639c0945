import type { Routes } from "@/server/base/http/route";
import { cancel, plansOnSale, purchase, subscriptionOf } from "./service";

export const billingRoutes = {
  "GET /billing/plans": async (ctx) => ({ plans: await plansOnSale(ctx) }),
  "GET /billing/subscription": async (ctx, { caller }) => ({ subscription: await subscriptionOf(ctx, caller) }),
  "POST /billing/subscription": async (ctx, { caller, body }) => ({
    subscription: await purchase(ctx, caller, body.plan),
  }),
  "DELETE /billing/subscription": async (ctx, { caller }) => ({ subscription: await cancel(ctx, caller) }),
} satisfies Partial<Routes>;
