import { unique } from "@/shared/lists";
import { addDays, daysBetween, yearOf } from "@/shared/rules/calendar";
import { isWeekend, weekendOf } from "@/shared/rules/weekends";
import { spansIn, type Span } from "./date-spans";
import { date, lacksYear, MONTH_NAME, type DateOrder } from "./dates";
import { figureText, UnclearValue } from "./values";

const LONGEST_HOLIDAY = 7;
/** The date that follows is when the file was made, and not what it covers. */
const WHEN_MADE = /\b(export|generat|updat|print|creat|download|retriev|publish|posted|saved|as of|report date).*/i;
const OTHER_DAYS = /\b([24-7]|two|four|five|six|seven)[- ]day\b|\bfri(day)? ?(-|–|to|through) ?mon(day)?\b/i;
const ENDING = /^(weekend )?ending (?=.*\d)/i;
const YEAR_ONLY_AT_END = /^(\d\d?\/\d\d?) ?[-–] ?(\d\d?\/\d\d?)\/(\d{2,4})$/;
const LAST_DATE_PART = new RegExp(String.raw`.*(\d(st|nd|rd|th)?|${MONTH_NAME})`, "i");
const OTHER_PERIOD = /\b(daily|weekly|monthly|yearly)\b/i;

const daysOf = ({ start, end }: Span): number => (end ? daysBetween(start, end) : 0);
const isShort = (span: Span): boolean => daysOf(span) >= 0 && daysOf(span) <= LONGEST_HOLIDAY;
const inWords = ({ start, end }: Span): string => (end ? `${start} to ${end}` : start);

export const coversOtherDays = (days: string): string => `covers ${days}, and a chart is for Friday to Sunday`;

/** 07/03/2025 is read in whichever order makes a weekend of it. */
function shortSpansIn(line: string, order: DateOrder | null): Span[] {
  const readings = (order ? [order] : (["dmy", "mdy"] as const)).flatMap((one) => spansIn(line, one).filter(isShort));
  const fromFriday = readings.filter(({ start }) => isWeekend(start));
  return fromFriday.length ? fromFriday : readings;
}

/** A weekend's Friday, from that date or from a run such as "March 14-16, 2025". */
export function weekend(value: unknown, order: DateOrder | null): string | null {
  const written = figureText(value);
  if (written === null) return null;
  if (ENDING.test(written)) return addDays(date(written.replace(ENDING, ""), order) ?? "", -2);
  if (written.length <= "YYYY-MM-DD".length || lacksYear(written)) return date(written, order);
  const whole = written.replace(YEAR_ONLY_AT_END, "$1/$3 - $2/$3");
  const [span] = [...shortSpansIn(whole, order), ...spansIn(whole, order)];
  if (!span?.end) return date(written, order);
  if (daysOf(span) !== 2) throw new UnclearValue(coversOtherDays(inWords(span)));
  return span.start;
}

function weekendsNamedIn(line: string): Span[] {
  return shortSpansIn(line.replace(WHEN_MADE, ""), null).flatMap((span) => {
    if (span.end || isWeekend(span.start)) return span;
    const friday = addDays(span.start, -2);
    return isWeekend(friday) && /weekend|ending/i.test(line) ? { start: friday, end: null } : [];
  });
}

/** The one weekend that the lines above a table name, as text for `weekend` to read. */
export function weekendInCaption(lines: string[]): string | undefined {
  const spans = lines.flatMap(weekendsNamedIn).sort((a, b) => daysOf(b) - daysOf(a));
  const weekends = unique(spans.map(({ start }) => weekendOf(start)));
  return spans[0] && weekends.length === 1 ? inWords(spans[0]) : undefined;
}

/** The line, if any, which says that the figures for this weekend are of other days than Friday to Sunday. */
export function lineOfOtherDays(lines: string[], friday: string): string | undefined {
  const saysWeekend = lines.some((line) => /weekend/i.test(line));
  return lines.find((line) => {
    if (OTHER_DAYS.test(line) || (OTHER_PERIOD.test(line) && !saysWeekend)) return true;
    const dated = lacksYear(line) ? line.slice(0, 300).replace(LAST_DATE_PART, `$&, ${yearOf(friday)}`) : line;
    return weekendsNamedIn(dated).some(
      (span) => span.end && weekendOf(span.start) === friday && (span.start !== friday || daysOf(span) !== 2),
    );
  });
}
