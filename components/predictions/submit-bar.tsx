import { useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { useOnline } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import type { DraftReview } from "@/shared/rules/draft";
import type { Picks } from "@/shared/rules/points";
import { MAX_GUESSES } from "@/shared/rules/slate";
import { Button } from "../ui/button";
import { ErrorText } from "../ui/field";

type Props = {
  review: DraftReview;
  label: string;
  busy: boolean;
  /** There is nothing new to send. */
  done?: boolean;
  failure: string | null;
  onSubmit(picks: Picks): void;
  /** Shown beside the button. */
  children?: ReactNode;
};

/** A form's foot, which stays in view. Faults are shown once Submit has been tried. */
export function SubmitBar({ review, label, busy, done, failure, onSubmit, children }: Props): ReactElement {
  const { t } = useLocale();
  const online = useOnline();
  const [tried, setTried] = useState(false);
  const { fault, picks } = review;

  function submit(): void {
    // A field shows its own fault once it has lost the focus.
    Keyboard.dismiss();
    setTried(!picks);
    if (picks) onSubmit(picks);
  }

  return (
    <>
      {fault && (tried || fault === "tooMany") && (
        <ErrorText>{t(`play.fault.${fault}`, { max: MAX_GUESSES })}</ErrorText>
      )}
      {failure && online && <ErrorText>{failure}</ErrorText>}
      <View className="flex-row items-center gap-3">
        {children}
        <Button label={label} disabled={!online || done} busy={busy} onPress={submit} className="flex-1" />
      </View>
    </>
  );
}
