import type { Prediction, Round, Score } from "@/shared/contracts/predictions";
import { openingPoints, pickPoints, totalPoints, type Outcome, type Picks } from "@/shared/rules/points";
import { MIN_CROWD } from "@/shared/rules/statistics";
import { isLocked } from "@/shared/rules/weekends";
import type { ClosedRound, StoredPrediction } from "./queries";
import type { Crowd } from "@/server/base/db/round-facts";

export function titlesNamed({ pickNo1, openings }: Picks): number[] {
  return [pickNo1, ...openings.map((guess) => guess.titleId)];
}

export function scoreOf(picks: Picks, outcome: Outcome): Score {
  return {
    pickPoints: pickPoints(picks.pickNo1, outcome),
    points: totalPoints(picks, outcome),
    openings: picks.openings.map((guess) => ({
      ...guess,
      actualUsd: outcome.grosses[guess.titleId] ?? null,
      points: openingPoints(guess, outcome),
    })),
  };
}

/** Points are worked out from the stored outcome when read, by the same rules that filled the tables. */
export function predictionView(stored: StoredPrediction, round: ClosedRound | undefined, now: Date): Prediction {
  const score = round?.outcome ? scoreOf(stored, round.outcome) : null;
  const saved = { pickNo1: stored.pickNo1, submittedAt: stored.submittedAt.toISOString() };
  if (score && round?.final) return { state: "scored", ...saved, ...score, provisional: null };
  return {
    state: round || isLocked(stored.lockAt, now) ? "locked" : "draft",
    ...saved,
    pickPoints: null,
    points: null,
    openings: stored.openings.map((guess) => ({ ...guess, actualUsd: null, points: null })),
    provisional: score,
  };
}

export function crowdView(crowd: Crowd | null | undefined): Round["crowd"] {
  if (!crowd || crowd.players < MIN_CROWD) return null;
  return {
    players: crowd.players,
    picks: Object.entries(crowd.picks)
      .map(([id, players]) => ({ titleId: Number(id), share: players / crowd.players }))
      .sort((a, b) => b.share - a.share),
    medians: Object.entries(crowd.guesses)
      .filter(([, guesses]) => guesses.players >= MIN_CROWD)
      .map(([id, guesses]) => ({ titleId: Number(id), grossUsd: guesses.medianUsd })),
  };
}

export function correctionsOf(
  { firstOutcome, outcome }: ClosedRound,
  titleIds: number[],
): NonNullable<Round["result"]>["corrections"] {
  if (!firstOutcome || !outcome) return [];
  return titleIds
    .map((titleId) => ({
      titleId,
      earlierUsd: firstOutcome.grosses[titleId] ?? null,
      actualUsd: outcome.grosses[titleId] ?? null,
    }))
    .filter(({ earlierUsd, actualUsd }) => earlierUsd !== actualUsd);
}
