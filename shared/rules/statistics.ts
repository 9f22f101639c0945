import { signedError } from "./points";

/** Fewer players than this would give one another's picks away. */
export const MIN_CROWD = 5;

/** A median miss within this share of the actual is not a habit. */
const EVEN_MARGIN = 0.02;

export function median(values: ArrayLike<number>): number | null {
  const sorted = Float64Array.from(values).sort();
  const low = sorted[Math.floor((sorted.length - 1) / 2)];
  const high = sorted[Math.floor(sorted.length / 2)];
  return low === undefined || high === undefined ? null : (low + high) / 2;
}

type ScoredRound = { pickPoints: number | null; openings: { grossUsd: number; actualUsd: number | null }[] };
type Accuracy = { hitRate: number | null; medianError: number | null; lean: "high" | "low" | "even" | null };

export function accuracyOf(rounds: ScoredRound[]): Accuracy {
  const errors = rounds.flatMap((round) =>
    round.openings.flatMap(({ grossUsd, actualUsd }) => (actualUsd ? [signedError(grossUsd, actualUsd)] : [])),
  );
  const bias = median(errors);
  return {
    hitRate: rounds.length ? rounds.filter((round) => round.pickPoints).length / rounds.length : null,
    medianError: median(errors.map(Math.abs)),
    lean: bias === null ? null : Math.abs(bias) <= EVEN_MARGIN ? "even" : bias > 0 ? "high" : "low",
  };
}
