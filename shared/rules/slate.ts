import { weekdayOf } from "./calendar";
import { weekendOf, weeksBetween } from "./weekends";

export const WIDE_THEATERS = 600;
export const HOLDOVER_COUNT = 10;
export const MAX_GUESSES = 5;
const HOLDOVER_WEEKS = 3;

export type Release = { releaseDate: string | null; wide: boolean | null; theaters: number | null };

/** The weekend on whose slate a film opens, or null when it has no wide release. */
export function openingWeekend({ releaseDate, wide, theaters }: Release): string | null {
  return releaseDate && (wide || (theaters ?? 0) >= WIDE_THEATERS) ? weekendOf(releaseDate) : null;
}

export function isMidweek(releaseDate: string): boolean {
  return weekdayOf(releaseDate) < 5;
}

/** The films of an older chart are no longer playing. */
export function givesHoldovers(chartWeekend: string, weekend: string): boolean {
  return weeksBetween(chartWeekend, weekend) <= HOLDOVER_WEEKS;
}

/** The films whose gross may be guessed. With holdover guesses, the top holdovers fill the places that openers leave. */
export function guessableIds(
  { openers, holdovers }: Record<"openers" | "holdovers", { id: number }[]>,
  holdoverGuesses: boolean,
): number[] {
  const places = holdoverGuesses ? Math.max(0, MAX_GUESSES - openers.length) : 0;
  return [...openers, ...holdovers.slice(0, places)].map(({ id }) => id);
}

/** Why a film with this release cannot play the part that it had in a weekend, or null if it can. */
export function voidReasonOf(release: Release, weekend: string, asHoldover: boolean): "moved" | "limited" | null {
  const released = release.releaseDate && weekendOf(release.releaseDate);
  const isOnTime = released && (asHoldover ? released <= weekend : released === weekend);
  if (!isOnTime) return "moved";
  return openingWeekend(release) ? null : "limited";
}
