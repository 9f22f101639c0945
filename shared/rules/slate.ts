import { weekdayOf } from "./calendar";
import { weekendOf } from "./weekends";

export const WIDE_THEATERS = 600;
export const HOLDOVER_COUNT = 10;
export const MAX_GUESSES = 5;

export type Release = { releaseDate: string | null; wide: boolean | null; theaters: number | null };

/** The weekend on whose slate a film opens, or null when it has no wide release. */
export function openingWeekend({ releaseDate, wide, theaters }: Release): string | null {
  return releaseDate && (wide || (theaters ?? 0) >= WIDE_THEATERS) ? weekendOf(releaseDate) : null;
}

export function isMidweek(releaseDate: string): boolean {
  return weekdayOf(releaseDate) < 5;
}
