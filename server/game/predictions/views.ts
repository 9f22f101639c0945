import type { Entry, Prediction, Round, Score } from "@/shared/contracts/predictions";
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
export function entryView(picks: Picks, outcome: Outcome | null | undefined): Entry {
  if (outcome) return { pickNo1: picks.pickNo1, ...scoreOf(picks, outcome) };
  const openings = picks.openings.map((guess) => ({ ...guess, actualUsd: null, points: null }));
  return { pickNo1: picks.pickNo1, pickPoints: null, points: null, openings };
}

export function predictionView(stored: StoredPrediction, round: ClosedRound | undefined, now: Date): Prediction {
  const submittedAt = stored.submittedAt.toISOString();
  if (round?.final) return { state: "scored", submittedAt, ...entryView(stored, round.outcome), provisional: null };
  return {
    state: round || isLocked(stored.lockAt, now) ? "locked" : "draft",
    submittedAt,
    ...entryView(stored, null),
    provisional: round?.outcome ? scoreOf(stored, round.outcome) : null,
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
