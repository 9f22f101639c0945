import { z } from "zod";
import { instant, type EndpointTable } from "./common";

const planId = z.enum(["monthly", "yearly"]);
const plan = z.object({ id: planId, priceUsd: z.number() });
const subscription = z.object({
  plan: planId,
  status: z.enum(["active", "grace", "expired", "canceled"]),
  periodEnd: instant,
});
const current = z.object({ subscription: subscription.nullable() });

export type PlanId = z.infer<typeof planId>;
export type Plan = z.infer<typeof plan>;
export type Subscription = z.infer<typeof subscription>;

export const billingEndpoints = {
  "GET /billing/plans": {
    summary: "The plans on sale; none where local billing is off",
    access: "public",
    response: z.object({ plans: z.array(plan) }),
  },
  "GET /billing/subscription": { summary: "The caller's subscription", access: "user", response: current },
  "POST /billing/subscription": {
    summary: "Buy a plan without paying (demo, or LOCAL_BILLING)",
    access: "user",
    body: z.object({ plan: planId }),
    response: current,
  },
  "DELETE /billing/subscription": { summary: "Cancel at the period's end", access: "user", response: current },
} as const satisfies EndpointTable;
