import type { ReactElement } from "react";
import { useUser } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { useRoundForm } from "@/hooks/use-prediction-form";
import { useSavePrediction } from "@/hooks/use-save-prediction";
import type { Round } from "@/shared/contracts/predictions";
import { Text } from "../ui/text";
import { STATUS_TONES } from "./lock-card";
import { SubmitBar } from "./submit-bar";

export function RoundSubmit({ round }: { round: Round }): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const user = useUser();
  const form = useRoundForm(round);
  const { review, status } = form;
  const { save, sending, failure: code } = useSavePrediction(round.weekendStart, form);
  // The form itself says that a sign-in has expired.
  const failure =
    code && code !== "unauthenticated" ? t(code === "invalid" ? "play.slateChanged" : `errors.${code}`) : null;

  return (
    <SubmitBar
      review={review}
      label={t(user ? "play.submit" : "play.signInToSubmit")}
      busy={sending}
      done={status === "saved"}
      failure={failure}
      onSubmit={user ? save : () => go.navigate("SignIn")}
    >
      <Text
        role="status"
        variant="label"
        tone={status ? STATUS_TONES[status] : "quiet"}
        maxFontSizeMultiplier={1.4}
        className="w-[28%]"
      >
        {t(`play.status.${status ?? "none"}`)}
      </Text>
    </SubmitBar>
  );
}
