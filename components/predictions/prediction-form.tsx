import type { ReactElement } from "react";
import { useLocale } from "@/hooks/use-locale";
import type { PredictionForm as Form } from "@/hooks/use-prediction-form";
import { titlesIn } from "@/hooks/use-rounds";
import type { Outlook } from "@/shared/contracts/forecast";
import type { Round } from "@/shared/contracts/predictions";
import { choicesIn } from "@/shared/rules/draft";
import { GUESS_POINTS, PICK_POINTS } from "@/shared/rules/points";
import { MAX_GUESSES } from "@/shared/rules/slate";
import { SectionHeader } from "../ui/section-header";
import { Notice } from "../ui/states";
import { GuessCard } from "./guess-card";
import { PickRail } from "./pick-rail";

/** What a weekend's round and a practice round have in common. */
export type FormRound = Pick<
  Round,
  "weekendStart" | "openers" | "holdovers" | "otherTitles" | "guessable" | "slateIn" | "voids" | "crowd" | "prediction"
>;
type Props = { round: FormRound; form: Form; outlook: Outlook | undefined; onOpenFilm?(id: number): void };

/** The #1 pick and the guesses. */
export function PredictionForm({ round, form, outlook, onOpenFilm }: Props): ReactElement {
  const { t } = useLocale();
  const { pickable, guessable } = choicesIn(round, round.prediction);
  const contenders = titlesIn(round).filter(
    ({ id }) => pickable.includes(id) || (!form.editable && id === form.draft.pickNo1),
  );
  const toGuess = titlesIn(round).filter(({ id }) => guessable.includes(id));
  const forecasts = outlook ? [...outlook.openers, ...outlook.holdovers] : [];
  const worth =
    toGuess.length > MAX_GUESSES
      ? t("play.guessesWorth", { used: form.review.guessCount, max: MAX_GUESSES, points: GUESS_POINTS })
      : t("play.eachWorth", { points: GUESS_POINTS });

  return (
    <>
      <SectionHeader title={t("play.whoWins")} note={t("play.pickWorth", { points: PICK_POINTS })} />
      <PickRail films={contenders} crowd={round.crowd} form={form} />
      <SectionHeader
        title={t(toGuess.length > round.openers.length ? "play.grosses" : "play.openings")}
        note={toGuess.length ? worth : undefined}
      />
      {!round.slateIn && <Notice icon="film" text={t("play.slateAwaitedNote")} />}
      {round.slateIn && toGuess.length === 0 && <Notice icon="film" text={t("play.noOpeners")} />}
      {toGuess.map((film) => (
        <GuessCard
          key={film.id}
          film={film}
          weekend={round.weekendStart}
          form={form}
          forecast={forecasts.find(({ titleId }) => titleId === film.id)}
          crowdUsd={round.crowd?.medians.find(({ titleId }) => titleId === film.id)?.grossUsd}
          onOpen={onOpenFilm && (() => onOpenFilm(film.id))}
        />
      ))}
    </>
  );
}
