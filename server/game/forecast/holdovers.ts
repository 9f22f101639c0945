import { addWeeks } from "@/shared/rules/weekends";
import type { Hold, Opening } from "./queries";
import type { Example, Terms, Tuning } from "./regression";

const HALF_LIFE_DAYS = 1500;
/** Under this gross for each theater, a film starts to lose them. */
const KEEPS_THEATER_USD = 1500;
/** The Fridays of the long weekends: Martin Luther King Day, Presidents' Day, Memorial Day, Labor Day and Thanksgiving. */
const HOLIDAYS = [
  { from: "01-12", to: "01-18" },
  { from: "02-12", to: "02-18" },
  { from: "05-22", to: "05-28" },
  { from: "08-29", to: "09-04" },
  { from: "11-23", to: "11-29" },
];

/** The log of the share of its gross that a film usually keeps from one weekend to the next. */
export const USUAL_HOLD = Math.log(0.55);
export const HOLDOVER_TUNING: Tuning = { stiffness: () => 2, scoringMiss: 0.15 };

type Rival = { theaters: number | null };

function isHoliday(weekend: string): boolean {
  return HOLIDAYS.some(({ from, to }) => from <= weekend.slice(5) && weekend.slice(5) <= to);
}

/** `rivals` are the openers of the weekend after the chart. */
export function holdoverFeatures(
  { chartedOn, grossUsd, earlierUsd, totalUsd, theaters }: Hold,
  rivals: Rival[],
): Terms {
  const weekend = addWeeks(chartedOn, 1);
  const widths = rivals.map((rival) => Math.min(5, (rival.theaters ?? 2500) / 1000));
  const lastHold = earlierUsd ? Math.log(grossUsd / earlierUsd) - USUAL_HOLD : 0;
  return {
    level: 1,
    secondWeek: Number(earlierUsd === null && (totalUsd ?? 0) < 2 * grossUsd),
    lastHold: Math.max(-0.6, Math.min(0.6, lastHold)),
    emptyTheaters: theaters ? Math.min(0, Math.log(grossUsd / theaters / KEEPS_THEATER_USD)) : 0,
    legs: totalUsd ? Math.min(2.5, Math.log(Math.max(1, totalUsd / grossUsd))) - 1 : 0,
    rivals: widths.reduce((sum, width) => sum + width, 0) / 4 - 1.5,
    widestRival: Math.max(0, ...widths) - 3,
    holiday: Number(isHoliday(weekend)),
    afterHoliday: Number(isHoliday(chartedOn)),
    newYear: Number(weekend.slice(5) >= "12-25"),
  };
}

export function holdoverExamples(holds: Hold[], openings: Opening[], ageOf: (weekend: string) => number): Example[] {
  const rivalsAfter = new Map<string, Rival[]>();
  for (const opening of openings) {
    const before = addWeeks(opening.weekendStart, -1);
    rivalsAfter.set(before, [...(rivalsAfter.get(before) ?? []), opening]);
  }
  return holds.flatMap((hold) =>
    hold.nextUsd
      ? {
          features: holdoverFeatures(hold, rivalsAfter.get(hold.chartedOn) ?? []),
          logResult: Math.log(hold.nextUsd / hold.grossUsd) - USUAL_HOLD,
          weight: 0.5 ** (ageOf(hold.chartedOn) / HALF_LIFE_DAYS),
        }
      : [],
  );
}
