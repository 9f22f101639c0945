import type { ColumnSample } from "./fields";
import { BadValue, percent } from "./values";

function changesIn(values: string[]): number[] {
  return values.flatMap((value) => {
    try {
      return percent(value) || [];
    } catch (error) {
      if (error instanceof BadValue) return [];
      throw error;
    }
  });
}

/** "Change" heads the change in gross on one site, in theaters on another, and in rank on a third. */
export function isChangeInGross({ isVague, values, follows, has }: ColumnSample): boolean | string {
  const bare = values.filter((value) => !value.includes("%"));
  const saysPercent = bare.length < values.length;
  const numbers = changesIn(bare);
  const falls = numbers.filter((number) => number < 0);
  const mostlySmall = 2 * numbers.filter((number) => Math.abs(number) < 1).length > numbers.length;
  if (mostlySmall && falls.every((fall) => fall > -1)) return "may hold fractions (-0.4) and not percentages (-40%)";
  if (saysPercent || !isVague) return true;
  if (numbers.some((number) => !Number.isInteger(number))) return true;
  if (follows === "theaters" || falls.some((fall) => fall < -100)) return false;
  if (!numbers.length || follows === "weekendGross") return true;
  if (follows === "rank") return false;
  if (!has("theaters") && falls.some((fall) => fall <= -20)) return true;
  return "could be the change in gross, in theaters or in rank";
}

/** "Weekend" may head the date, the weekend's number or its gross. Only grosses are large and differ from row to row. */
export function isGross({ isVague, values }: ColumnSample): boolean {
  const isAmount = (value: string): boolean => /\$|\d\D?\d{3}/.test(value);
  return !isVague || (values.some(isAmount) && 2 * new Set(values).size > values.length);
}

/** "Week" may be the week of the year, which is the same for every film. */
export function isWeekOfRun({ isVague, values }: ColumnSample): boolean {
  const first = values.slice(0, 8);
  return !isVague || first.length < 3 || first[0] === "1" || new Set(first).size > 1;
}

/** A first column with no heading is the rank in one weekend's chart. In a longer file it only counts the rows. */
export function isRank({ heading, values, has }: ColumnSample): boolean {
  return !heading.startsWith("column ") || (!has("weekendStart") && values[0] === "1");
}

/** "Release" may head a film's name or its date. */
export function isName({ isVague, values }: ColumnSample): boolean {
  return !isVague || !values.length || values.some((value) => !/\d{4}|\d[/.]\d/.test(value));
}
