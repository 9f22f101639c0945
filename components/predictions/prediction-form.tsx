import type { ReactElement } from "react";
import { useOnline, useRead, useUser } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { usePredictionForm, type PredictionForm as Form } from "@/hooks/use-prediction-form";
import { titleIn } from "@/hooks/use-rounds";
import type { Round } from "@/shared/contracts/predictions";
import { GUESS_POINTS, PICK_POINTS } from "@/shared/rules/points";
import { MAX_GUESSES } from "@/shared/rules/slate";
import { Button } from "../ui/button";
import { ErrorText } from "../ui/field";
import { SectionHeader } from "../ui/section-header";
import { EmptyState, Notice } from "../ui/states";
import { Text } from "../ui/text";
import { GuessCard } from "./guess-card";
import { LockCard } from "./lock-card";
import { PickRail } from "./pick-rail";

function Submit({ round, form }: { round: Round; form: Form }): ReactElement {
  const { t } = useLocale();
  const online = useOnline();
  const user = useUser();
  const { fault } = form.review;
  const isSaved =
    round.prediction !== null &&
    !form.unsent &&
    !round.voids.some(({ titleId }) => form.draft.amounts[titleId] || titleId === form.draft.pickNo1);
  return (
    <>
      {fault && (form.tried || fault === "tooMany") && (
        <ErrorText>{t(`play.fault.${fault}`, { max: MAX_GUESSES })}</ErrorText>
      )}
      {form.failure && online && (
        <ErrorText>{t(form.failure === "invalid" ? "play.slateChanged" : `errors.${form.failure}`)}</ErrorText>
      )}
      <Button
        label={t(user ? "play.submit" : "play.signInToSubmit")}
        disabled={!online || isSaved}
        busy={form.sending}
        onPress={form.submit}
      />
      {(!online || isSaved) && (
        <Text variant="caption" tone="quiet" align="center">
          {t(online ? "play.savedNote" : "play.offline")}
        </Text>
      )}
      {form.unsent && round.prediction && <Button kind="plain" label={t("play.discard")} onPress={form.discard} />}
    </>
  );
}

export function PredictionForm({ round }: { round: Round }): ReactElement {
  const { t } = useLocale();
  const form = usePredictionForm(round);
  const comps = useRead("GET /predictions/{weekend}/comps", { params: { weekend: round.weekendStart } }).data?.openers;
  const { prediction } = round;
  const ownVoids = round.voids.filter(
    ({ titleId }) => titleId === prediction?.pickNo1 || prediction?.openings.some((guess) => guess.titleId === titleId),
  );
  if (!prediction && round.openers.length + round.holdovers.length === 0) {
    return <EmptyState icon="film" title={t("play.noSlate")} text={t("play.noSlateText")} />;
  }

  return (
    <>
      <LockCard round={round} unsent={form.unsent} />
      {form.locked && form.unsent && (
        <Notice
          icon="alert"
          tone="down"
          text={t("play.missedLock")}
          action={{ label: t("common.dismiss"), onPress: form.discard }}
        />
      )}
      {ownVoids.map(({ titleId, reason }) => (
        <Notice
          key={titleId}
          icon="alert"
          tone="accent"
          text={t(`play.void.${reason}`, { film: titleIn(round, titleId)?.name })}
        />
      ))}
      <SectionHeader title={t("play.whoWins")} note={t("play.pickWorth", { points: PICK_POINTS })} />
      <PickRail round={round} form={form} />
      <SectionHeader
        title={t("play.openings")}
        note={
          round.openers.length
            ? t("play.guessesWorth", {
                used: form.review.guessCount,
                max: Math.min(MAX_GUESSES, round.openers.length),
                points: GUESS_POINTS,
              })
            : undefined
        }
      />
      {round.openers.length === 0 && <Notice icon="film" text={t("play.noOpeners")} />}
      {round.openers.map((opener) => (
        <GuessCard
          key={opener.id}
          opener={opener}
          form={form}
          weekend={round.weekendStart}
          forecast={comps?.find(({ titleId }) => titleId === opener.id)}
          crowdUsd={round.crowd?.medians.find(({ titleId }) => titleId === opener.id)?.grossUsd}
        />
      ))}
      {form.editable && <Submit round={round} form={form} />}
    </>
  );
}
