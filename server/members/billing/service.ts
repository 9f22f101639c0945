import { DateTime } from "luxon";
import type { Plan, PlanId, Subscription } from "@/shared/contracts/billing";
import { paidUntil, subscriptionStatus } from "@/shared/rules/subscription";
import { updateAccount, type Account } from "../accounts/service";
import { inTransaction, type Context } from "@/server/base/context";
import { found, Refusal } from "@/server/base/errors";
import { gameSettings } from "../game-settings/service";
import * as queries from "./queries";

const PLANS: Plan[] = [
  { id: "monthly", priceUsd: 2.99 },
  { id: "yearly", priceUsd: 24.99 },
];

/** Local billing takes no money, so a real server sells nothing unless its operator says so. */
export async function plansOnSale(ctx: Context): Promise<Plan[]> {
  if ((await gameSettings(ctx)).premiumForAll) return [];
  return ctx.demo || ctx.settings.LOCAL_BILLING ? PLANS : [];
}

export async function subscriptionOf(ctx: Context, account: Account): Promise<Subscription | null> {
  const stored = await queries.findSubscription(ctx.db, account.id);
  return stored
    ? { plan: stored.plan, status: subscriptionStatus(stored, ctx.now()), periodEnd: stored.periodEnd.toISOString() }
    : null;
}

type Revise = (stored: queries.StoredSubscription | undefined) => queries.StoredSubscription;

function reviseSubscription(ctx: Context, account: Account, revise: Revise): Promise<Subscription | null> {
  return inTransaction(ctx, async (inner) => {
    const before = await queries.findSubscription(inner.db, account.id);
    const after = revise(before);
    await queries.saveSubscription(inner.db, after);
    // Time that the operator granted is never shortened.
    const granted = before && Number(account.premiumUntil) === +paidUntil(before) ? 0 : Number(account.premiumUntil);
    await updateAccount(inner, account, { premiumUntil: new Date(Math.max(granted, +paidUntil(after))) });
    return subscriptionOf(inner, account);
  });
}

export async function purchase(ctx: Context, account: Account, plan: PlanId): Promise<Subscription | null> {
  if (!(await plansOnSale(ctx)).length) throw new Refusal("forbidden", "This server does not sell Premium.");
  return reviseSubscription(ctx, account, (stored) => {
    // Sent twice, a purchase is still one.
    if (stored?.plan === plan && subscriptionStatus(stored, ctx.now()) === "active") return stored;
    const start = DateTime.fromMillis(Math.max(+ctx.now(), Number(stored?.periodEnd ?? 0)), { zone: "utc" });
    return {
      userId: account.id,
      plan,
      canceled: false,
      periodEnd: start.plus({ months: plan === "yearly" ? 12 : 1 }).toJSDate(),
    };
  });
}

export function cancel(ctx: Context, account: Account): Promise<Subscription | null> {
  return reviseSubscription(ctx, account, (stored) => ({ ...found(stored, "subscription"), canceled: true }));
}
