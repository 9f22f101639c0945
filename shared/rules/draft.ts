import { unique } from "../lists";
import { amountAsTyped, parseAmount } from "./amounts";
import type { Guess, Picks } from "./points";
import { MAX_GUESSES } from "./slate";

/** The form, or only what the player changed in it. Amounts are the text that they typed, by title id. */
export type Draft = { pickNo1: number | null; amounts: Record<number, string> };
export type DraftFault = "pick" | "amount" | "tooMany";
export type Slate = {
  openers: { id: number }[];
  holdovers: { id: number }[];
  guessable: number[];
  voids: { titleId: number }[];
};

export const NO_EDITS: Draft = { pickNo1: null, amounts: {} };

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

/** Edits change only what was touched, so those made without seeing the saved prediction erase none of it. */
export function draftOf(saved: Picks | null, edits: Draft = NO_EDITS): Draft {
  const amounts = saved?.openings.map((guess) => [guess.titleId, amountAsTyped(guess.grossUsd)] as const) ?? [];
  return {
    pickNo1: edits.pickNo1 ?? saved?.pickNo1 ?? null,
    amounts: { ...Object.fromEntries(amounts), ...edits.amounts },
  };
}

export function withoutFilm({ pickNo1, amounts }: Draft, titleId: number): Draft {
  const { [titleId]: _dropped, ...others } = amounts;
  return { pickNo1: pickNo1 === titleId ? null : pickNo1, amounts: others };
}

/** `dropped` are the films that the draft names and that the round no longer offers. */
export type DraftReview = { pickNo1: number | null; guessCount: number; differs: boolean; dropped: number[] } & (
  { fault: DraftFault; picks: null } | { fault: null; picks: Picks }
);

/** What the form would send, or why it cannot. */
export function reviewDraft(draft: Draft, slate: Slate, saved: Picks | null): DraftReview {
  const { pickable, guessable } = choicesIn(slate, saved);
  const pickNo1 = pickable.find((id) => id === draft.pickNo1) ?? null;
  const isTyped = (id: number): boolean => Boolean(draft.amounts[id]?.trim());
  const typed = guessable
    .filter(isTyped)
    .map((id) => ({ titleId: id, grossUsd: parseAmount(draft.amounts[id] ?? "").usd }));
  const openings = typed.filter((guess): guess is Guess => guess.grossUsd !== null);
  const savedAmount = (id: number): number | undefined =>
    saved?.openings.find((guess) => guess.titleId === id)?.grossUsd;
  const differs =
    draft.pickNo1 !== (saved?.pickNo1 ?? null) ||
    guessable.some((id) => typed.find((guess) => guess.titleId === id)?.grossUsd !== savedAmount(id));
  const droppedPick = draft.pickNo1 !== null && pickNo1 === null ? [draft.pickNo1] : [];
  const droppedGuesses = Object.keys(draft.amounts)
    .map(Number)
    .filter((id) => isTyped(id) && !guessable.includes(id));

  const summary = { pickNo1, guessCount: typed.length, differs, dropped: unique([...droppedPick, ...droppedGuesses]) };
  if (pickNo1 === null) return { ...summary, fault: "pick", picks: null };
  if (openings.length < typed.length) return { ...summary, fault: "amount", picks: null };
  if (openings.length > MAX_GUESSES) return { ...summary, fault: "tooMany", picks: null };
  return { ...summary, fault: null, picks: { pickNo1, openings } };
}
