import type { Plan, PlanId, Subscription } from "@/shared/contracts/billing";

export type PurchaseResult = "purchased" | "failed" | "cancelled";

/** What the app needs of a store's billing. The backend holds `premiumUntil`, whatever stands behind this. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(plan: PlanId): Promise<PurchaseResult>;
  restore(): Promise<Subscription | null>;
  status(): Promise<Subscription | null>;
  cancel(): Promise<void>;
}
