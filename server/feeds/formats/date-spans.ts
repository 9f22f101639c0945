import type { ParsedComponents } from "chrono-node";
import { strict as spelledDates } from "chrono-node/en";
import { isCalendarDate } from "@/shared/rules/calendar";
import { date, type DateOrder } from "./dates";
import { BadValue } from "./values";

/** A day, or a run of days. */
export type Span = { start: string; end: string | null };

const NUMERIC_DATE = /\b(\d{4}[-/.]\d\d?[-/.]\d\d?|\d\d?[/.]\d\d?[/.](\d{4}|\d\d)|\d\d?-\d\d?-\d{4})\b/g;
const WEEKDAY = /\b(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?\b[.,]?/gi;

function dayOf(parts: ParsedComponents): string {
  return (["year", "month", "day"] as const).map((part) => String(parts.get(part)).padStart(2, "0")).join("-");
}

function inIsoForm(text: string, order: DateOrder | null): string | null {
  try {
    return text.replace(NUMERIC_DATE, (written) => ` ${date(written, order)} `);
  } catch (error) {
    if (error instanceof BadValue) return null;
    throw error;
  }
}

/** The dates that a line names with their year, such as "May 23-26, 2025" or "14/03/2025 - 16/03/2025". */
export function spansIn(line: string, order: DateOrder | null): Span[] {
  const text = inIsoForm(line.slice(0, 300), order) ?? "";
  const plain = text
    .replace(WEEKDAY, "")
    .replace(/\s*[–—−]\s*|\s+-\s+/g, " to ")
    .replace(/\s+/g, " ");
  return spelledDates
    .parse(plain)
    .filter(({ start, end }) => start.isCertain("day") && (start.isCertain("year") || end?.isCertain("year")))
    .map(({ start, end }) => ({ start: dayOf(start), end: end ? dayOf(end) : null }))
    .filter(({ start, end }) => isCalendarDate(start) && isCalendarDate(end ?? start));
}
