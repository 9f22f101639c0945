import { useState, type ReactElement, type ReactNode } from "react";
import { useLocale, type Locale } from "@/hooks/use-locale";
import { titleIn } from "@/hooks/use-rounds";
import { dotted } from "@/lib/i18n/phrases";
import type { Prediction, Round } from "@/shared/contracts/predictions";
import { GUESS_POINTS, signedError } from "@/shared/rules/points";
import { Card, CardList } from "../ui/card";
import { Poster } from "../ui/picture";
import { Row } from "../ui/row";
import { Sheet } from "../ui/sheet";
import { Text } from "../ui/text";
import { GuessPlot } from "./guess-plot";

type ScoredGuess = Prediction["openings"][number];
type LineProps = {
  round: Round;
  titleId: number;
  heading: string;
  points: number | null;
  children: ReactNode;
  below?: ReactNode;
  onPress?(): void;
};

/** Why a title's figure is missing or has changed. */
function remarkOn(round: Round, titleId: number, { t, format }: Locale): string | undefined {
  const reason = round.voids.find((one) => one.titleId === titleId)?.reason;
  if (reason) return t(`result.void.${reason}`);
  const { earlierUsd, actualUsd } = round.result?.corrections.find((one) => one.titleId === titleId) ?? {};
  return earlierUsd && actualUsd
    ? t("result.corrected", { from: format.usd(earlierUsd), to: format.usd(actualUsd) })
    : undefined;
}

function Line({ round, titleId, heading, points, children, below, onPress }: LineProps): ReactElement {
  const locale = useLocale();
  const title = titleIn(round, titleId);
  const remark = remarkOn(round, titleId, locale);
  const score = points !== null && (
    <Text variant="title" tone={points ? "accent" : "quiet"} figures testID="line-points">
      {locale.format.number(points)}
    </Text>
  );
  return (
    <Card onPress={onPress} className={below || remark ? "gap-1 pt-1" : "py-1"}>
      <Row title={heading} start={title && <Poster title={title} width={36} />} end={score}>
        {children}
      </Row>
      {below}
      {remark && (
        <Text variant="caption" tone="accent">
          {remark}
        </Text>
      )}
    </Card>
  );
}

export function PickLine({
  round,
  pickNo1,
  points,
}: {
  round: Round;
  pickNo1: number;
  points: number | null;
}): ReactElement {
  const { t, format } = useLocale();
  const share = round.crowd?.picks.find(({ titleId }) => titleId === pickNo1)?.share;
  const winners = round.result?.winners.map((id) => titleIn(round, id)?.name).join(" · ");
  const stage = round.result?.final ? "final" : "provisional";
  const verdict =
    points === null
      ? null
      : points
        ? t(`result.pickRight.${stage}`)
        : t(`result.pickWrong.${stage}`, { film: winners });
  return (
    <Line
      round={round}
      titleId={pickNo1}
      heading={t("result.pick", { film: titleIn(round, pickNo1)?.name })}
      points={points}
    >
      <Text variant="caption" tone={points ? "up" : "quiet"}>
        {dotted(verdict, share !== undefined && t("play.pickedBy", { share: format.percent(share) }))}
      </Text>
    </Line>
  );
}

function Arithmetic({
  name,
  guess,
  actual,
  points,
  onClose,
}: {
  name: string;
  guess: number;
  actual: number;
  points: number;
  onClose(): void;
}): ReactElement {
  const { t, format } = useLocale();
  const miss = Math.abs(signedError(guess, actual));
  const steps = [
    [t("arithmetic.guess"), format.usd(guess)],
    [t("arithmetic.actual"), format.usd(actual)],
    [t("arithmetic.miss"), format.usd(Math.abs(guess - actual))],
    [t("arithmetic.share"), format.percent(miss, 2)],
    [t("arithmetic.sum", { most: GUESS_POINTS, miss: Math.round(miss * 10_000) / 100 }), format.number(points)],
  ] as const;
  return (
    <Sheet title={name} onClose={onClose}>
      <CardList>
        {steps.map(([label, value]) => (
          <Row
            key={label}
            title={label}
            end={
              <Text variant="strong" figures>
                {value}
              </Text>
            }
          />
        ))}
      </CardList>
      <Text variant="caption" tone="quiet">
        {t("arithmetic.rule", { most: GUESS_POINTS })}
      </Text>
    </Sheet>
  );
}

export function GuessLine({
  round,
  guess: { titleId, grossUsd, actualUsd, points },
}: {
  round: Round;
  guess: ScoredGuess;
}): ReactElement {
  const { t, format } = useLocale();
  const [explains, setExplains] = useState(false);
  const name = titleIn(round, titleId)?.name ?? "";
  const crowd = round.crowd?.medians.find((median) => median.titleId === titleId)?.grossUsd;
  const line = { round, titleId, heading: name, points };
  if (!actualUsd) {
    const facts = dotted(
      t("result.you", { amount: format.usdShort(grossUsd) }),
      crowd !== undefined && t("result.crowd", { amount: format.usdShort(crowd) }),
      round.result?.final === false && t("result.noEstimate"),
    );
    return (
      <Line {...line}>
        <Text variant="caption" tone="quiet">
          {facts}
        </Text>
      </Line>
    );
  }
  const error = signedError(grossUsd, actualUsd);
  const miss = t(error === 0 ? "result.exact" : error > 0 ? "result.over" : "result.under", {
    share: format.percent(Math.abs(error), 1),
  });
  return (
    <>
      <Line
        {...line}
        onPress={() => setExplains(true)}
        below={<GuessPlot guess={grossUsd} actual={actualUsd} crowd={crowd} final={round.result?.final ?? false} />}
      >
        <Text variant="caption" tone="quiet">
          {dotted(miss, t("result.how"))}
        </Text>
      </Line>
      {explains && (
        <Arithmetic
          name={name}
          guess={grossUsd}
          actual={actualUsd}
          points={points ?? 0}
          onClose={() => setExplains(false)}
        />
      )}
    </>
  );
}
