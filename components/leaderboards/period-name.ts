import type { Locale } from "@/hooks/use-locale";
import type { LeagueSeason } from "@/shared/contracts/leaderboards";
import { yearOf } from "@/shared/rules/calendar";
import { isSeason, isWeekend, weekAround } from "@/shared/rules/weekends";

export function seasonSpan({ first, last }: LeagueSeason, { t, format }: Locale): string {
  return t("leagues.span", { from: format.date(first, "medium"), to: format.date(weekAround(last).sunday, "medium") });
}

/** What a table covers: a weekend, a quarter, or the league's own season. */
export function periodName(period: string, season: LeagueSeason | null | undefined, locale: Locale): string {
  const { t, format } = locale;
  if (isWeekend(period)) return format.weekend(period, true);
  if (isSeason(period)) return t("leaderboard.seasonName", { number: Number(period.slice(-1)), year: yearOf(period) });
  return season ? seasonSpan(season, locale) : t("leagues.season");
}
