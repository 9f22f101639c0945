import type { TFunction } from "i18next";
import { isRightToLeft, joinFacts } from "@/shared/rules/languages";
import { i18n } from "./translator";

/** Facts on one line, with a mark between those that are there. */
export function dotted(...facts: (string | false | 0 | null | undefined)[]): string {
  // In a mirrored layout each fact keeps its own direction, and the line reads from the right.
  const wrap = (fact: unknown): string => (isRightToLeft(i18n.language) ? `\u200f\u2068${fact}\u2069` : String(fact));
  return joinFacts(facts.filter(Boolean).map(wrap), i18n.language);
}

/** "America/New_York" is "New York". */
export function zoneName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

export function countdown(t: TFunction, totalSeconds: number): string {
  const [days, hours, minutes] = [totalSeconds / 86_400, (totalSeconds / 3600) % 24, (totalSeconds / 60) % 60].map(
    Math.floor,
  );
  const parts = { days, hours, minutes, seconds: totalSeconds % 60 };
  return t(days ? "time.days" : hours ? "time.hours" : "time.minutes", parts);
}
