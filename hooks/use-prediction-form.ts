import { useState } from "react";
import { setDraft, useDrafts } from "@/lib/device/drafts";
import { useOwner } from "@/lib/device/session";
import type { Round } from "@/shared/contracts/predictions";
import {
  draftOf,
  NO_EDITS,
  reviewDraft,
  withoutFilm,
  type Draft,
  type DraftReview,
  type Slate,
} from "@/shared/rules/draft";
import type { Picks } from "@/shared/rules/points";
import { useSavedPrediction } from "./use-rounds";
import { useHasPassed } from "./use-time";

export type PredictionForm = {
  draft: Draft;
  review: DraftReview;
  editable: boolean;
  pick(titleId: number): void;
  type(titleId: number, text: string): void;
};

export type RoundForm = PredictionForm & {
  locked: boolean;
  /** There are edits on this device that the server does not hold. */
  unsent: boolean;
  /** The films of the saved prediction that can no longer score. */
  voided: number[];
  /** "saved" only while the server holds what the form shows, and all of it counts. */
  status: "unsent" | "void" | "saved" | null;
  edits: Draft | undefined;
  /** Forgets the unsent edits, or only those about one film. */
  discard(titleId?: number): void;
};

function formOver(slate: Slate, saved: Picks | null, edits: Draft, setEdits: (edits: Draft) => void): PredictionForm {
  const draft = draftOf(saved, edits);
  return {
    draft,
    review: reviewDraft(draft, slate, saved),
    editable: true,
    pick: (pickNo1) => setEdits({ ...edits, pickNo1 }),
    type: (titleId, text) => setEdits({ ...edits, amounts: { ...edits.amounts, [titleId]: text } }),
  };
}

/** A form that is kept nowhere. */
export function usePracticeForm(slate: Slate): PredictionForm {
  const [edits, setEdits] = useState(NO_EDITS);
  return formOver(slate, null, edits, setEdits);
}

/** The saved prediction under this device's unsent edits. Every caller sees the same form. */
export function useRoundForm(round: Round): RoundForm {
  const owner = useOwner();
  const weekend = round.weekendStart;
  const prediction = useSavedPrediction(round);
  const edits = useDrafts(({ drafts }) => drafts[owner]?.[weekend]);
  const locked = useHasPassed(round.lockAt) || (prediction !== null && prediction.state !== "draft");
  const setEdits = (changed: Draft | null): void => setDraft(owner, weekend, changed);
  const unsent = reviewDraft(draftOf(prediction, edits), round, prediction).differs;
  const voided = reviewDraft(draftOf(prediction), round, prediction).dropped;
  return {
    ...formOver(round, prediction, (!locked && edits) || NO_EDITS, setEdits),
    editable: round.open && !locked,
    locked,
    unsent,
    voided,
    status: unsent && !locked ? "unsent" : voided.length ? "void" : prediction && "saved",
    edits,
    discard: (titleId) => setEdits(titleId && edits ? withoutFilm(edits, titleId) : null),
  };
}
