const UNKNOWN_YEAR = 1950;
/** A title that is ten times as well known ranks with one that is 20 years newer. */
const [NOTCHES_PER_TENFOLD, YEARS_PER_NOTCH] = [4, 5];
const MOST_NOTCHES = 24;

type Signs = {
  year: number | null;
  bestWeekendUsd: number | null;
  budget: number | null;
  votes: number | null;
  /** It has a wide release, scores or episodes, so the operator has taken trouble over it. */
  isTended: boolean;
};

/** Its last four digits are the year itself. */
function standingAt(year: number | null, notches: number): number {
  return ((year ?? UNKNOWN_YEAR) + YEARS_PER_NOTCH * notches) * 10_000 + (year ?? 0);
}

/** How high a title ranks in search: its year, moved on by how well known it is. */
export function standingOf({ year, bestWeekendUsd, budget, votes, isTended }: Signs): number {
  const tenfoldsAbove = (floor: number, figure: number | null): number => (figure ? Math.log10(figure / floor) : 0);
  const tenfolds = Math.max(
    tenfoldsAbove(1e3, bestWeekendUsd),
    tenfoldsAbove(1e5, budget),
    tenfoldsAbove(10, votes),
    isTended ? 2 : 0,
  );
  return standingAt(year, Math.min(MOST_NOTCHES, Math.round(NOTCHES_PER_TENFOLD * tenfolds)));
}

/** Every standing that a title of that year can have, so that the index leads straight to them. */
export function standingsOfYear(year: number): number[] {
  return Array.from({ length: MOST_NOTCHES + 1 }, (_, notches) => standingAt(year, notches));
}
