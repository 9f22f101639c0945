import { addDays, daysBetween, isCalendarDate, localDate, weekdayOf, yearOf } from "./calendar";

const FRIDAY = 5;

/** A weekend is named by its Friday. */
export function isWeekend(text: string): boolean {
  return isCalendarDate(text) && weekdayOf(text) === FRIDAY;
}

/** The Friday of the Monday-to-Sunday week that holds the date. */
export function weekendOf(date: string): string {
  return addDays(date, FRIDAY - weekdayOf(date));
}

export function addWeeks(weekend: string, weeks: number): string {
  return addDays(weekend, 7 * weeks);
}

export function weeksBetween(from: string, to: string): number {
  return daysBetween(from, to) / 7;
}

export function weekAround(weekend: string): { monday: string; sunday: string } {
  return { monday: addDays(weekend, -4), sunday: addDays(weekend, 2) };
}

export function currentWeekend(now: Date, timeZone: string): string {
  return weekendOf(localDate(now, timeZone));
}

/** The current round and the next take predictions, each until it locks. */
export function hasOpened(weekend: string, now: Date, timeZone: string): boolean {
  return weekend <= addWeeks(currentWeekend(now, timeZone), 1);
}

/** The moment by which every zone has locked. */
export function lastLock(weekend: string): Date {
  return new Date(`${weekend}T12:00:00Z`);
}

export function isLocked(lockAt: Date, now: Date): boolean {
  return now.getTime() >= lockAt.getTime();
}

/** The period of the table that covers a league's own first to last weekend. */
export const LEAGUE_SEASON = "league";

export function isSeason(text: string): boolean {
  return /^[1-9]\d{3}-Q[1-4]$/.test(text);
}

export function seasonOf(weekend: string): string {
  return `${yearOf(weekend)}-Q${Math.ceil(Number(weekend.slice(5, 7)) / 3)}`;
}

export function weekendsOfSeason(season: string): string[] {
  const firstMonth = String(Number(season.slice(6)) * 3 - 2).padStart(2, "0");
  const first = weekendOf(`${yearOf(season)}-${firstMonth}-01`);
  return Array.from({ length: 15 }, (_, week) => addWeeks(first, week)).filter((day) => seasonOf(day) === season);
}
