import { knownZone } from "./known-zone";

/** Calendar dates are `YYYY-MM-DD` text, so they sort as text and no time zone can shift them. */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function utcDate(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && utcDate(new Date(text)) === text;
}

export function addDays(date: string, days: number): string {
  return utcDate(new Date(Date.parse(date) + days * DAY_MS));
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function yearOf(date: string): number {
  return Number(date.slice(0, 4));
}

/** Monday is 1 and Sunday is 7. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

const dayFormats = new Map<string, Intl.DateTimeFormat>();

function dayFormat(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const format =
    dayFormats.get(key) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone: knownZone(timeZone),
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
    });
  dayFormats.set(key, format);
  return format;
}

/** The date on the wall in a zone. Reads the formatted text because `formatToParts` is unreliable on iOS. */
export function localDate(instant: Date, timeZone: string): string {
  const [month, day, year] = dayFormat(timeZone).format(instant).split("/");
  return `${year}-${month}-${day}`;
}

/** Asking Intl is slow, and every request that names a zone asks. Only real zones are kept, so junk cannot fill it. */
const realZones = new Set<string>();

/** IANA names only: a bare offset such as -23:00 could lock after every real zone has. */
export function isTimeZone(name: string): boolean {
  try {
    const key = name.toLowerCase();
    const isReal =
      /^[a-z]/i.test(name) && (realZones.has(key) || Boolean(new Intl.DateTimeFormat("en-US", { timeZone: name })));
    if (isReal) realZones.add(key);
    return isReal;
  } catch {
    return false;
  }
}
