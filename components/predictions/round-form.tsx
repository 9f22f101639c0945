import type { ReactElement } from "react";
import { useOnline, useRead } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { useRoundForm, type RoundForm as Form } from "@/hooks/use-prediction-form";
import { titlesIn } from "@/hooks/use-rounds";
import type { Round } from "@/shared/contracts/predictions";
import { EmailOffer } from "../profile/email-choice";
import { AskForName } from "../profile/name-sheet";
import { ExpiredNotice } from "../sync/expired-notice";
import { Button } from "../ui/button";
import { EmptyState, Notice } from "../ui/states";
import { Text } from "../ui/text";
import { PredictionForm } from "./prediction-form";

/** Says why a film that the player named, sent or not, is gone from the form. */
function Dropped({ round, form, id }: { round: Round; form: Form; id: number }): ReactElement {
  const { t } = useLocale();
  const known = titlesIn(round).find((title) => title.id === id);
  const lookedUp = useRead("GET /titles/{id}", { params: { id } }, { enabled: !known }).data;
  const film = (known ?? lookedUp)?.name ?? "…";
  const reason = round.voids.find(({ titleId }) => titleId === id)?.reason;
  return (
    <Notice
      icon="alert"
      tone="accent"
      text={t(reason ? `play.void.${reason}` : "play.leftSlate", { film })}
      action={form.voided.includes(id) ? undefined : { label: t("common.dismiss"), onPress: () => form.discard(id) }}
    />
  );
}

/** A weekend's form, with what its player must know about it. */
export function RoundForm({ round }: { round: Round }): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const online = useOnline();
  const form = useRoundForm(round);
  const outlook = useRead("GET /predictions/{weekend}/comps", { params: { weekend: round.weekendStart } }).data;
  const isEmpty = !round.prediction && round.openers.length + round.holdovers.length === 0;

  return (
    <>
      <ExpiredNotice />
      {form.locked && form.unsent && (
        <Notice
          icon="alert"
          tone="down"
          text={t("play.missedLock")}
          action={{ label: t("common.dismiss"), onPress: () => form.discard() }}
        />
      )}
      {form.review.dropped.map((id) => (
        <Dropped key={id} round={round} form={form} id={id} />
      ))}
      {isEmpty ? (
        <EmptyState
          icon="film"
          title={t(round.slateIn ? "play.noSlate" : "play.slateAwaited")}
          text={t("play.noSlateText")}
        />
      ) : (
        <PredictionForm round={round} form={form} outlook={outlook} onOpenFilm={(id) => go.push("Title", { id })} />
      )}
      {form.editable && (!online || form.status === "saved") && (
        <Text variant="caption" tone="quiet" align="center">
          {t(online ? "play.savedNote" : "play.offline")}
        </Text>
      )}
      {form.status === "unsent" && round.prediction && (
        <Button kind="plain" label={t("play.discard")} onPress={() => form.discard()} />
      )}
      {round.prediction && <EmailOffer />}
      {round.prediction && <AskForName />}
    </>
  );
}
