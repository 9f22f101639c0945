export const PICK_POINTS = 50;
export const GUESS_POINTS = 50;

export type Guess = { titleId: number; grossUsd: number };
export type Picks = { pickNo1: number; openings: Guess[] };

/** What a chart says of a weekend. A title with no gross here scores nothing. */
export type Outcome = { winners: number[]; grosses: Record<number, number> };

/** round(50 − 100 × |guess − actual| ÷ actual) with halves up, in integers: dividing first misrounds exact halves. */
export function guessPoints(guess: number, actual: number): number {
  if (actual <= 0) return 0;
  return Math.max(0, Math.floor((101 * actual - 200 * Math.abs(guess - actual)) / (2 * actual)));
}

export function outcomeOf(rows: { titleId: number; weekendGross: number }[]): Outcome {
  const top = rows.reduce((most, row) => Math.max(most, row.weekendGross), 0);
  return {
    winners: rows.filter((row) => row.weekendGross === top).map((row) => row.titleId),
    grosses: Object.fromEntries(rows.map((row) => [row.titleId, row.weekendGross])),
  };
}

export function pickPoints(pickNo1: number, outcome: Outcome): number {
  return outcome.winners.includes(pickNo1) ? PICK_POINTS : 0;
}

export function openingPoints(guess: Guess, outcome: Outcome): number {
  return guessPoints(guess.grossUsd, outcome.grosses[guess.titleId] ?? 0);
}

export function totalPoints(picks: Picks, outcome: Outcome): number {
  return picks.openings.reduce((sum, guess) => sum + openingPoints(guess, outcome), pickPoints(picks.pickNo1, outcome));
}

export function possiblePoints(guessCount: number): number {
  return PICK_POINTS + GUESS_POINTS * guessCount;
}

/** Positive when the guess ran high: 0.2 is 20% over. */
export function signedError(guess: number, actual: number): number {
  return (guess - actual) / actual;
}
