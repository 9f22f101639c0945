import { strict as spelledDates } from "chrono-node/en";
import { DateTime } from "luxon";
import { isCalendarDate } from "@/shared/rules/calendar";
import { plainDigits } from "@/shared/rules/digits";
import { BadValue, figureText, UnclearValue } from "./values";

export type DateOrder = "dmy" | "mdy";

/** A date such as 03/04/2026. */
export class UnorderedDate extends UnclearValue {}

const TIME_AFTER = String.raw`(?:[T ,]+\d{1,2}:\d\d.*)?$`;
const YEAR_FIRST = new RegExp(String.raw`^(\d{4})(?:[-/.](\d{1,2})[-/.](\d{1,2})|(\d\d)(\d\d))${TIME_AFTER}`);
const YEAR_LAST = new RegExp(String.raw`^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d\d)${TIME_AFTER}`);
/** Television begins around 1950, so two-digit years run from there to 2049. */
const CENTURY_PIVOT = 50;

export const MONTHS = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"];
export const MONTH_NAME = String.raw`\b(${MONTHS.join("|")})(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?\b\.?`;
const DAY_AND_MONTH = new RegExp(String.raw`${MONTH_NAME} \d\d?(?!\d)|\b\d\d?(?:st|nd|rd|th)?[ -]${MONTH_NAME}`, "i");
const ANY_YEAR = /\d{4}|\d[ -][a-z]+[ -]\d\d$|, ?'?\d\d$/i;

/** Whether a cell is a date such as "March 14". */
export function lacksYear(written: string): boolean {
  return !ANY_YEAR.test(written) && DAY_AND_MONTH.test(written);
}

/** The order that a column's own values prove, or null if none does. */
export function orderOfColumn(values: Iterable<unknown>): DateOrder | null {
  for (const value of values) {
    const [, first = "0", second = "0"] =
      (typeof value === "string" && YEAR_LAST.exec(plainDigits(value).trim())) || [];
    if (Number(first) > 12) return "dmy";
    if (Number(second) > 12) return "mdy";
  }
  return null;
}

function partsOf(written: string, order: DateOrder | null): (string | number | null | undefined)[] {
  const yearFirst = YEAR_FIRST.exec(written);
  if (yearFirst) return yearFirst.slice(1).filter(Boolean);

  const [, first, second, year] = YEAR_LAST.exec(written) ?? [];
  if (year) {
    if (!order && Number(first) !== Number(second)) {
      throw new UnorderedDate(
        "could be day first or month first, and no date in the column settles it. Add --date-order dmy or --date-order mdy",
      );
    }
    const fullYear = year.length === 4 ? year : Number(year) + (Number(year) < CENTURY_PIVOT ? 2000 : 1900);
    return order === "dmy" ? [fullYear, second, first] : [fullYear, first, second];
  }

  const [spelled] = written.length > 80 ? [] : spelledDates.parse(written);
  const isWhole = spelled && !/\d/.test(written.replace(spelled.text, ""));
  return (["year", "month", "day"] as const).map((part) =>
    isWhole && spelled.start.isCertain(part) ? spelled.start.get(part) : null,
  );
}

export function date(value: unknown, order: DateOrder | null): string | null {
  const written = figureText(value);
  if (written === null) return null;
  if (lacksYear(written)) throw new UnclearValue('has no year. Add it, or put a line such as "March 2025" above it');
  if (/^[2-5]\d{4}$/.test(written))
    throw new UnclearValue(
      "looks like a spreadsheet's number for a date. Format the column as dates, and save it again",
    );
  const iso = partsOf(written, order)
    .map((part) => String(part).padStart(2, "0"))
    .join("-");
  if (!isCalendarDate(iso) || iso < "1850" || iso > "2200") {
    throw new BadValue(
      `is not a whole date${order ? ` (this column is read as ${order})` : ""}. Write it as YYYY-MM-DD`,
    );
  }
  return iso;
}

/** Minutes after the listed day's midnight. Japanese listings run past 24:00. */
export function timeOfDay(value: unknown): number | null {
  const written = figureText(value);
  if (written === null) return null;
  const [, hour, minute, half] = /^(\d{1,2})(?:[:.h](\d\d))?(?::\d\d)? ?(?:([ap])\.?m\.?)?$/i.exec(written) ?? [];
  if (!hour || !(minute || half) || Number(hour) > (half ? 12 : 29) || Number(minute) > 59)
    throw new BadValue("is not a time, such as 21:00 or 9 pm");
  return (half ? (Number(hour) % 12) + (half.toLowerCase() === "p" ? 12 : 0) : Number(hour)) * 60 + Number(minute ?? 0);
}

/** A date and time with the offset that it was written in, if any. Without one, its wall time is held as UTC. */
type Stamp = { time: DateTime<true>; hasOffset: boolean } | { dateAlone: string };

export function stamp(value: unknown, order: DateOrder | null): Stamp | null {
  const written = figureText(value);
  if (written === null) return null;
  const [, day, clock, offset] =
    /^(.+?)[T ,]+(\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]m)?)(?:\.\d+)? ?(Z|UTC|GMT|[+-]\d\d(?::?\d\d)?)?$/i.exec(written) ??
    [];
  if (!day && /\d:\d/.test(written)) throw new BadValue("is not an ISO 8601 time, such as 2027-01-08T21:00-05:00");
  const dateAlone = date(day ?? written, order) ?? "";
  if (!clock) return { dateAlone };
  const time = DateTime.fromISO(`${dateAlone}T00:00${offset?.match(/^[+-]/) ? offset : "Z"}`, { setZone: true }).plus({
    minutes: timeOfDay(clock) ?? 0,
  });
  if (!time.isValid) throw new BadValue("is not a time");
  return { time, hasOffset: Boolean(offset) };
}

/** A time with no offset is in UTC. A date alone stands for its noon, which is that date almost everywhere. */
export function utcInstant(value: unknown, order: DateOrder | null): string | null {
  const stamped = stamp(value, order);
  if (!stamped) return null;
  if ("dateAlone" in stamped) return `${stamped.dateAlone}T12:00:00.000Z`;
  const seconds = Number(/\d:\d\d:(\d\d)/.exec(String(value))?.[1] ?? 0);
  return stamped.time.plus({ seconds }).toJSDate().toISOString();
}
