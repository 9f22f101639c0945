import { titlesIn } from "@/hooks/use-rounds";
import type { TitleRef } from "@/shared/contracts/common";
import type { PracticeResult } from "@/shared/contracts/practice";
import type { Entry, Round } from "@/shared/contracts/predictions";

/** All that a result shows, of a weekend's round or of a practice round. */
export type Scoresheet = Pick<Round, "weekendStart" | "house" | "crowd" | "voids" | "result"> & {
  entry: Entry;
  titles: TitleRef[];
};

export function scoresheetOfRound(round: Round): Scoresheet | null {
  const { prediction } = round;
  return prediction && { ...round, entry: { ...prediction, ...prediction.provisional }, titles: titlesIn(round) };
}

export function scoresheetOfPractice({ player, winners, ...practice }: PracticeResult): Scoresheet {
  const result = { final: true, winners, corrections: [], week: null, season: null };
  return { ...practice, entry: player, crowd: null, voids: [], result };
}
