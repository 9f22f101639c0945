import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { api } from "@/lib/api/client";
import { failureCode, type FailureCode } from "@/lib/api/http";
import { refresh, setAnswer } from "@/lib/api/queries";
import { useDrafts } from "@/lib/device/drafts";
import { useOwner } from "@/lib/device/session";
import { localPush } from "@/services/local-push";
import type { Picks } from "@/shared/rules/points";
import { useAction } from "./use-api";
import type { RoundForm } from "./use-prediction-form";
import { roundRequest } from "./use-rounds";

/** `failure` lasts until the form is edited again. */
type Saving = { save(picks: Picks): void; sending: boolean; failure: FailureCode | null };

async function send(weekend: string, picks: Picks): Promise<void> {
  try {
    const round = await api("PUT /predictions/{weekend}", { params: { weekend }, body: picks });
    setAnswer("GET /predictions/{weekend}", roundRequest(weekend), round);
  } catch (error) {
    // After a timeout the server may hold the prediction all the same; after a refusal the slate or lock has changed.
    await refresh("GET /predictions/{weekend}");
    throw error;
  }
  void refresh("GET /predictions/history", "GET /leagues/{id}/entries/{weekend}");
}

export function useSavePrediction(weekend: string, { status, edits, discard }: RoundForm): Saving {
  const owner = useOwner();
  const saving = useAction(
    async (sent: { picks: Picks; edits: typeof edits }) => {
      await send(weekend, sent.picks);
      // What was typed while this was on its way is still unsent.
      if (useDrafts.getState().drafts[owner]?.[weekend] === sent.edits) discard();
      notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
      void localPush.requestPermission();
    },
    { showsOwnError: true },
  );
  const stillFails = saving.error && status !== "saved" && saving.variables?.edits === edits;
  return {
    save: (picks) => saving.mutate({ picks, edits }),
    sending: saving.isPending,
    failure: stillFails ? failureCode(saving.error) : null,
  };
}
