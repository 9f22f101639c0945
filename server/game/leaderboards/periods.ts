import { isWeekend, seasonOf } from "@/shared/rules/weekends";

/** Names the board that holds a season's totals as they stood after one of its weekends. */
export function totalsAfter(weekend: string): string {
  return `${seasonOf(weekend)}/${weekend}`;
}

/** The boards of the weekends that count in a season, oldest first. */
export function settledWeeks<T extends { period: string; provisional: boolean }>(boards: Iterable<T>): T[] {
  return [...boards]
    .filter(({ period, provisional }) => isWeekend(period) && !provisional)
    .sort((a, b) => a.period.localeCompare(b.period));
}
