import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useState } from "react";
import { api } from "@/lib/api/client";
import { setDraft, useDrafts } from "@/lib/device/drafts";
import { failureCode, type FailureCode } from "@/lib/api/http";
import { refresh, setAnswer } from "@/lib/api/queries";
import { accountKey } from "@/lib/device/session";
import { localPush } from "@/services/local-push";
import type { Round } from "@/shared/contracts/predictions";
import { draftOf, reviewDraft, type Draft, type DraftReview } from "@/shared/rules/draft";
import type { Picks } from "@/shared/rules/points";
import { useAction, useUser } from "./use-api";
import { useGo } from "./use-go";
import { roundRequest } from "./use-rounds";
import { useHasPassed } from "./use-time";

export type PredictionForm = {
  draft: Draft;
  review: DraftReview;
  locked: boolean;
  editable: boolean;
  /** There are edits on this device that the server does not hold. */
  unsent: boolean;
  /** Faults are shown once Submit has been tried. */
  tried: boolean;
  sending: boolean;
  failure: FailureCode | null;
  change(changes: Partial<Draft>): void;
  discard(): void;
  submit(): void;
};

export function usePredictionForm(round: Round): PredictionForm {
  const user = useUser();
  const go = useGo();
  const account = accountKey(user);
  const { weekendStart: weekend, prediction } = round;
  const edits = useDrafts(({ drafts }) => drafts[account]?.[weekend]);
  const locked = useHasPassed(round.lockAt) || (prediction !== null && prediction.state !== "draft");
  const [tried, setTried] = useState(false);
  const draft = (!locked && edits) || draftOf(prediction);
  const review = reviewDraft(draft, round, prediction);
  const unsent = edits !== undefined && reviewDraft(edits, round, prediction).differs;

  const saving = useAction(
    async (picks: Picks) => {
      try {
        setAnswer(
          "GET /predictions/{weekend}",
          roundRequest(weekend),
          await api("PUT /predictions/{weekend}", { params: { weekend }, body: picks }),
        );
      } catch (error) {
        // After a timeout the server may hold the prediction all the same; after a refusal the slate or lock has changed.
        await refresh("GET /predictions/{weekend}");
        throw error;
      }
      if (useDrafts.getState().drafts[account]?.[weekend] === edits) setDraft(account, weekend, null);
      void refresh("GET /predictions/history");
      notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
      void localPush.requestPermission();
    },
    { showsOwnError: true },
  );

  return {
    draft,
    review,
    locked,
    editable: round.open && !locked,
    unsent,
    tried,
    sending: saving.isPending,
    failure: saving.error && unsent ? failureCode(saving.error) : null,
    change(changes) {
      saving.reset();
      setDraft(account, weekend, { ...draft, ...changes });
    },
    discard: () => setDraft(account, weekend, null),
    submit() {
      setTried(review.fault !== null);
      if (review.fault) return;
      if (user) saving.mutate(review.picks);
      else go.navigate("SignIn");
    },
  };
}
