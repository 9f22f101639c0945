import { unique } from "../lists";
import { amountAsTyped, parseAmount } from "./amounts";
import type { Guess, Picks } from "./points";
import { MAX_GUESSES } from "./slate";

/** The form as the player has filled it: amounts are the text that they typed, by title id. */
export type Draft = { pickNo1: number | null; amounts: Record<number, string> };
export type DraftFault = "pick" | "amount" | "tooMany";
type Slate = {
  openers: { id: number }[];
  holdovers: { id: number }[];
  guessable: number[];
  voids: { titleId: number }[];
};

/** The films that a player may name: the slate's, and those they saved that a later chart took off it. */
export function choicesIn(slate: Slate, saved: Picks | null): { pickable: number[]; guessable: number[] } {
  const stands = (id: number): boolean => !slate.voids.some(({ titleId }) => titleId === id);
  const onSlate = [...slate.openers, ...slate.holdovers].map(({ id }) => id);
  const savedPick = saved ? [saved.pickNo1] : [];
  const savedGuesses = saved?.openings.map(({ titleId }) => titleId) ?? [];
  return {
    pickable: unique([...onSlate, ...savedPick.filter(stands)]),
    guessable: unique([...slate.guessable, ...savedGuesses.filter(stands)]),
  };
}

export function draftOf(saved: Picks | null): Draft {
  const amounts = saved?.openings.map((guess) => [guess.titleId, amountAsTyped(guess.grossUsd)] as const) ?? [];
  return { pickNo1: saved?.pickNo1 ?? null, amounts: Object.fromEntries(amounts) };
}

export type DraftReview = { pickNo1: number | null; guessCount: number; differs: boolean } & (
  { fault: DraftFault; picks: null } | { fault: null; picks: Picks }
);

/** What the form would send, or why it cannot. Whatever has left the slate is left out, except a saved holdover pick. */
export function reviewDraft(draft: Draft, slate: Slate, saved: Picks | null): DraftReview {
  const keepsSaved = draft.pickNo1 === saved?.pickNo1 && !slate.voids.some(({ titleId }) => titleId === draft.pickNo1);
  const pickNo1 =
    keepsSaved || [...slate.openers, ...slate.holdovers].some(({ id }) => id === draft.pickNo1) ? draft.pickNo1 : null;
  const typed = slate.openers
    .filter(({ id }) => draft.amounts[id]?.trim())
    .map(({ id }) => ({ titleId: id, grossUsd: parseAmount(draft.amounts[id] ?? "").usd }));
  const openings = typed.filter((guess): guess is Guess => guess.grossUsd !== null);
  const savedAmount = (id: number): number | undefined =>
    saved?.openings.find((guess) => guess.titleId === id)?.grossUsd;
  const differs =
    draft.pickNo1 !== (saved?.pickNo1 ?? null) ||
    slate.openers.some(({ id }) => typed.find((guess) => guess.titleId === id)?.grossUsd !== savedAmount(id));

  const summary = { pickNo1, guessCount: typed.length, differs };
  if (pickNo1 === null) return { ...summary, fault: "pick", picks: null };
  if (openings.length < typed.length) return { ...summary, fault: "amount", picks: null };
  if (openings.length > MAX_GUESSES) return { ...summary, fault: "tooMany", picks: null };
  return { ...summary, fault: null, picks: { pickNo1, openings } };
}
