import { DAY_MS } from "./calendar";

const GRACE_MS = 3 * DAY_MS;

type SubscriptionStatus = "active" | "grace" | "expired" | "canceled";
type Terms = { periodEnd: Date; canceled: boolean };

/** A cancelled plan lasts to its period's end. One that merely was not renewed gets a few days' grace. */
export function paidUntil({ periodEnd, canceled }: Terms): Date {
  return new Date(+periodEnd + (canceled ? 0 : GRACE_MS));
}

export function subscriptionStatus(terms: Terms, now: Date): SubscriptionStatus {
  if (now >= paidUntil(terms)) return "expired";
  return terms.canceled ? "canceled" : now < terms.periodEnd ? "active" : "grace";
}
