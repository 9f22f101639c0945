import { weeksBetween } from "./weekends";

const FREE_WEEKENDS = 4;

export function isPremium(premiumUntil: string | Date | null | undefined, now: Date): boolean {
  return Boolean(premiumUntil && new Date(premiumUntil) > now);
}

/** The latest chart and the three weekends before it are free to all. */
export function isFreeWeekend(weekend: string, latest: string): boolean {
  return weeksBetween(weekend, latest) < FREE_WEEKENDS;
}
