import { choicesIn, type Slate } from "@/shared/rules/draft";
import type { Picks } from "@/shared/rules/points";

/** Names the first film that the slate does not offer to a player who has saved `earlier`. */
export function offSlate(slate: Slate, picks: Picks, earlier: Picks | null): string | null {
  const { pickable, guessable } = choicesIn(slate, earlier);
  if (!pickable.includes(picks.pickNo1))
    return `pickNo1: title ${picks.pickNo1} is neither an opener nor a holdover of this weekend.`;
  const stranger = picks.openings.find(({ titleId }) => !guessable.includes(titleId));
  return stranger ? `openings: title ${stranger.titleId} is not one of the films to guess this weekend.` : null;
}
