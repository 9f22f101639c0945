import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useGo } from "@/hooks/use-go";
import { useLocale, type Locale } from "@/hooks/use-locale";
import { dotted } from "@/lib/i18n/phrases";
import type { Entry } from "@/shared/contracts/predictions";
import { signedError } from "@/shared/rules/points";
import { Card } from "../ui/card";
import { Poster } from "../ui/picture";
import { Press } from "../ui/press";
import { Row } from "../ui/row";
import { Text } from "../ui/text";
import { Arithmetic } from "./arithmetic";
import { GuessPlot, type PlottedGuess } from "./guess-plot";
import type { Scoresheet } from "./scoresheet";

type LineProps = {
  sheet: Scoresheet;
  titleId: number;
  heading: string;
  points: number | null;
  children: ReactNode;
  below?: ReactNode;
  onPress?(): void;
};

function nameIn({ titles }: Scoresheet, titleId: number): string {
  return titles.find(({ id }) => id === titleId)?.name ?? "";
}

/** Why a title's figure is missing or has changed. */
function remarkOn({ voids, result }: Scoresheet, titleId: number, { t, format }: Locale): string | undefined {
  const reason = voids.find((one) => one.titleId === titleId)?.reason;
  if (reason) return t(`result.void.${reason}`);
  const { earlierUsd, actualUsd } = result?.corrections.find((one) => one.titleId === titleId) ?? {};
  return earlierUsd && actualUsd
    ? t("result.corrected", { from: format.usd(earlierUsd), to: format.usd(actualUsd) })
    : undefined;
}

function Line({ sheet, titleId, heading, points, children, below, onPress }: LineProps): ReactElement {
  const locale = useLocale();
  const go = useGo();
  const title = sheet.titles.find(({ id }) => id === titleId);
  const remark = remarkOn(sheet, titleId, locale);
  const score = points !== null && (
    <Text variant="title" tone={points ? "accent" : "quiet"} figures testID="line-points">
      {locale.format.number(points)}
    </Text>
  );
  return (
    <Card className={below || remark ? "gap-1 pt-1.5" : "py-1.5"}>
      <View className="flex-row items-center">
        {title && (
          <Press aria-label={title.name} onPress={() => go.push("Title", { id: titleId })}>
            <Poster title={title} width={32} />
          </Press>
        )}
        <View className="flex-1">
          <Row title={heading} end={score} onPress={onPress}>
            {children}
          </Row>
        </View>
      </View>
      {below}
      {remark && (
        <Text variant="caption" tone="accent">
          {remark}
        </Text>
      )}
    </Card>
  );
}

function PickLine({ sheet }: { sheet: Scoresheet }): ReactElement {
  const { t, format } = useLocale();
  const { crowd, result, house } = sheet;
  const { pickNo1, pickPoints: points } = sheet.entry;
  // The share is always that of the film which the verdict names.
  const named = points === 0 && result ? result.winners : [pickNo1];
  const share = crowd?.picks.reduce((sum, pick) => sum + (named.includes(pick.titleId) ? pick.share : 0), 0);
  const stage = result?.final ? "final" : "provisional";
  const film = dotted(...named.map((id) => nameIn(sheet, id)));
  const verdict = points !== null && t(points ? `result.pickRight.${stage}` : `result.pickWrong.${stage}`, { film });
  return (
    <Line sheet={sheet} titleId={pickNo1} heading={t("result.pick", { film: nameIn(sheet, pickNo1) })} points={points}>
      <Text variant="caption" tone={points ? "up" : "quiet"}>
        {dotted(verdict, share !== undefined && t("play.pickedBy", { share: format.percent(share) }))}
      </Text>
      {house && (
        <Text variant="caption" tone="note">
          {t("result.housePick", { film: nameIn(sheet, house.pickNo1) })}
        </Text>
      )}
    </Line>
  );
}

function GuessLine({ sheet, guess }: { sheet: Scoresheet; guess: Entry["openings"][number] }): ReactElement {
  const { t, format } = useLocale();
  const [explains, setExplains] = useState(false);
  const { titleId, grossUsd, actualUsd, points } = guess;
  const name = nameIn(sheet, titleId);
  const guesses = [
    { whose: "you", usd: grossUsd },
    { whose: "house", usd: sheet.house?.openings.find((one) => one.titleId === titleId)?.grossUsd },
    { whose: "crowd", usd: sheet.crowd?.medians.find((one) => one.titleId === titleId)?.grossUsd },
  ].filter((one): one is PlottedGuess => one.usd !== undefined);
  const line = { sheet, titleId, heading: name, points };
  if (!actualUsd) {
    const amounts = guesses.map(({ whose, usd }) => t(`result.${whose}`, { amount: format.usdShort(usd) }));
    return (
      <Line {...line}>
        <Text variant="caption" tone="quiet">
          {dotted(...amounts, sheet.result?.final === false && t("result.noEstimate"))}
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
        below={<GuessPlot guesses={guesses} actual={actualUsd} final={sheet.result?.final ?? false} />}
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

/** The rest of the house's points, so that its total can be checked. */
function HouseOnly({ sheet }: { sheet: Scoresheet }): ReactElement | null {
  const { t, format } = useLocale();
  const guessed = sheet.entry.openings.map(({ titleId }) => titleId);
  const others = sheet.house?.openings.filter(({ titleId }) => !guessed.includes(titleId)) ?? [];
  if (others.length === 0) return null;
  return (
    <Card className="gap-1">
      <Text variant="label" tone="note">
        {t("result.houseAlso")}
      </Text>
      {others.map(({ titleId, grossUsd, actualUsd, points }) => (
        <Text key={titleId} variant="caption" tone="quiet">
          {dotted(
            nameIn(sheet, titleId),
            format.usdShort(grossUsd),
            actualUsd &&
              t(sheet.result?.final ? "result.actual" : "result.estimate", { amount: format.usdShort(actualUsd) }),
            points !== null && t("play.pickWorth", { points }),
          )}
        </Text>
      ))}
    </Card>
  );
}

/** The pick and each guess, beside the house's and the crowd's. */
export function ResultLines({ sheet }: { sheet: Scoresheet }): ReactElement {
  return (
    <>
      <PickLine sheet={sheet} />
      {sheet.entry.openings.map((guess) => (
        <GuessLine key={guess.titleId} sheet={sheet} guess={guess} />
      ))}
      <HouseOnly sheet={sheet} />
    </>
  );
}
