import { unique } from "@/shared/lists";
import type { Context } from "@/server/base/context";
import * as queries from "./queries";
import { indexedWords } from "./words";

const UNKNOWN_YEAR = 1950;
/** A title that is one step better known ranks with one this many years newer. */
const YEARS_PER_STEP = 20;

type Signs = {
  year: number | null;
  bestWeekendUsd: number | null;
  budget: number | null;
  votes: number | null;
  /** It has a wide release, scores or episodes, so the operator has taken trouble over it. */
  isTended: boolean;
};

/** How high a title ranks in search: its year, moved on by how well known it is. Each tenfold is a step. */
export function standingOf({ year, bestWeekendUsd, budget, votes, isTended }: Signs): number {
  const stepsAbove = (floor: number, figure: number | null): number => (figure ? Math.log10(figure / floor) : 0);
  const steps = Math.max(
    stepsAbove(1e3, bestWeekendUsd),
    stepsAbove(1e5, budget),
    stepsAbove(10, votes),
    isTended ? 2 : 0,
  );
  return (year ?? UNKNOWN_YEAR) + Math.round(YEARS_PER_STEP * steps);
}

/** `names` is empty for a title that should no longer be found. */
type Indexed = queries.Hit & { year: number | null; names: string[]; standingBefore: number | null };

function entriesOf({ titleId, standing, year, names }: Indexed): queries.Entry[] {
  const beside = new Map<string, string[]>();
  for (const words of names.map(indexedWords))
    for (const word of words)
      beside.set(word, beside.has(word) ? unique([...(beside.get(word) ?? []), ...words]) : words);
  return [...beside].map(([word, words]) => ({ word, standing, titleId, year, words: ` ${words.join(" ")} ` }));
}

export function indexTitles(ctx: Context, titles: Indexed[]): Promise<void> {
  const old = titles.flatMap(({ titleId, standingBefore }) =>
    standingBefore === null ? [] : { titleId, standing: standingBefore },
  );
  return queries.replaceEntries(ctx.db, old, titles.flatMap(entriesOf));
}
