import { spansIn } from "./date-spans";
import { lacksYear, MONTH_NAME, MONTHS } from "./dates";
import type { Section } from "./rows";

const MONTH_HEADING = new RegExp(String.raw`^${MONTH_NAME},? (\d{4})$|^(\d{4})-(\d\d)$`, "i");
const ANY_MONTH = new RegExp(MONTH_NAME, "i");
const DATE_WORDS = new RegExp(String.raw`${MONTH_NAME}|\b\w+day\b|\d+(st|nd|rd|th)?|\W`, "gi");
const DAY_ALONE = /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]? )?(\d\d?)(?:st|nd|rd|th)?$/i;
const YEAR = /\b(?:19|20)\d\d\b/g;

type Month = { year: number; month: number | null };

const monthNumber = (text: string): number => MONTHS.indexOf(ANY_MONTH.exec(text)?.[1]?.toLowerCase() ?? "") + 1;

function monthHeading(text: string): Month | null {
  const [heading, , namedYear, year = namedYear, month] = MONTH_HEADING.exec(text) ?? [];
  return heading ? { year: Number(year), month: month ? Number(month) : monthNumber(text) } : null;
}

/** A line that is a date and nothing else, such as "Friday, March 14, 2025". */
export function dayInCaption(lines: string[]): string | undefined {
  const line = lines.at(-1) ?? "";
  return line.length > 40 || line.replace(DATE_WORDS, "") ? undefined : spansIn(line, null)[0]?.start;
}

/**
 * Follows a table down its rows, as a reader of a calendar does: a heading gives the year or the day to the rows
 * under it, and there a blank date repeats the one above.
 */
export class Calendar {
  private month: Month | null = null;
  private day: string | undefined;
  private repeatsDates = false;

  constructor(
    private readonly dayIn: (lines: string[]) => string | undefined,
    private readonly hasDateColumn: boolean,
  ) {}

  enter({ caption }: Section): void {
    const years = new Set(caption.join(" ").match(YEAR));
    const captionYear = years.size === 1 ? { year: Number([...years][0]), month: null } : null;
    this.month = caption.map(monthHeading).findLast(Boolean) ?? captionYear;
    this.day = this.hasDateColumn ? undefined : this.dayIn(caption);
    this.repeatsDates = this.day !== undefined;
  }

  /** Takes in a row's only cell, and returns whether it was a heading. */
  readHeading(written: string): boolean {
    const text = this.withYearOfMonth(written);
    const month = monthHeading(text);
    const day = month || !/\d{4}/.test(text) ? undefined : this.dayIn([text]);
    if (!month && !day) return false;
    this.month = month ?? this.month;
    this.day = day;
    this.repeatsDates = true;
    return true;
  }

  /** The date that a row's cell stands for, where it needs the rows above to be read. */
  complete(cell: string, isCalendarRow: () => boolean): string | undefined {
    if (!cell) return this.day && (this.repeatsDates || isCalendarRow()) ? this.day : undefined;
    this.day = cell;
    const dayAlone = this.month?.month && DAY_ALONE.exec(cell)?.[1];
    if (dayAlone) return this.complete(`${MONTHS[(this.month?.month ?? 1) - 1]} ${dayAlone}`, isCalendarRow);
    if (!this.month || !lacksYear(cell)) return undefined;
    // "January 2" under "December 2025" is in 2026.
    const turnOfYear = this.month.month === null ? 0 : Math.trunc((this.month.month - monthNumber(cell)) / 10);
    this.day = `${cell} ${this.month.year + turnOfYear}`;
    this.repeatsDates = true;
    return this.day;
  }

  /** After "March 2025", the headings "March 14" and "April" need no year. */
  private withYearOfMonth(text: string): string {
    if (!this.month?.month || text.length > 40 || text.replace(DATE_WORDS, "") || /\d{4}/.test(text)) return text;
    const { year, month } = this.month;
    if (lacksYear(text)) return monthNumber(text) === month ? `${text}, ${year}` : text;
    return monthNumber(text) === (month % 12) + 1 ? `${text} ${month === 12 ? year + 1 : year}` : text;
  }
}
