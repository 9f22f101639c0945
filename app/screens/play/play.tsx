import { useEffect, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { LockCard } from "@/components/predictions/lock-card";
import { PlayLinks } from "@/components/predictions/play-links";
import { LatestResult, ResultCard } from "@/components/predictions/result-card";
import { RoundForm } from "@/components/predictions/round-form";
import { RoundSubmit } from "@/components/predictions/round-submit";
import { DailyPoster } from "@/components/puzzle/daily-poster";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Press } from "@/components/ui/press";
import { Screen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useLargeText } from "@/hooks/use-large-text";
import { useLocale } from "@/hooks/use-locale";
import { useCurrentWeekend, useRound } from "@/hooks/use-rounds";
import { useShortScreen } from "@/hooks/use-short-screen";
import { useHasPassed } from "@/hooks/use-time";
import type { ScreenProps } from "@/lib/device/navigation";
import { addWeeks, isWeekend, lastLock } from "@/shared/rules/weekends";

type Weekends = { current: string; weekend: string; show(weekend: string): void };

/** From this weekend to the next, and from any other back to this one. */
function otherThan({ current, weekend }: Weekends): string {
  return weekend === current ? addWeeks(current, 1) : current;
}

function OtherWeekend(weekends: Weekends): ReactElement {
  const { t, format } = useLocale();
  const { current, weekend, show } = weekends;
  const other = otherThan(weekends);
  return (
    <Press
      aria-label={t(other === current ? "play.thisWeekend" : "play.nextWeekend")}
      onPress={() => show(other)}
      className="-me-1.5 -ms-2 flex-row items-center"
    >
      {other < weekend && <Icon name="back" tone="accent" size={14} />}
      <Text variant="label" tone="accent">
        {format.date(other, "short")}
      </Text>
      {other > weekend && <Icon name="forward" tone="accent" size={14} />}
    </Press>
  );
}

function Predictions({ header, ...weekends }: Weekends & { header: ReactNode }): ReactElement {
  const { t } = useLocale();
  const { current, weekend, show } = weekends;
  const isShort = useShortScreen();
  const query = useRound(weekend);
  const round = query.data;
  const locked = useHasPassed(round?.lockAt ?? lastLock(weekend).toISOString()) || round?.open === false;
  const isPlayable = round && (round.prediction || round.openers.length + round.holdovers.length > 0);
  const footer = locked ? (
    <Button
      label={t(weekend === current ? "play.predictNext" : "practice.predict")}
      onPress={() => show(otherThan(weekends))}
    />
  ) : (
    isPlayable && <RoundSubmit key={weekend} round={round} />
  );
  return (
    <Screen footer={footer}>
      <View className={isShort ? "gap-1" : "gap-2"}>
        {header}
        <PlayLinks />
        {weekend === current && <LatestResult />}
        {weekend < current && <ResultCard weekend={weekend} />}
        <Loaded query={query} rows={5}>
          {(loaded) => (
            <>
              <LockCard round={loaded} end={<OtherWeekend {...weekends} />} />
              <RoundForm key={weekend} round={loaded} />
            </>
          )}
        </Loaded>
      </View>
    </Screen>
  );
}

export function PlayScreen({ route: { params }, navigation }: ScreenProps<"Play">): ReactElement {
  const { t } = useLocale();
  const largeText = useLargeText();
  const current = useCurrentWeekend();
  const asked = params?.weekend;
  const weekend = asked && isWeekend(asked) && asked <= addWeeks(current, 1) ? asked : current;
  const game = params?.game === "poster" ? "poster" : "predictions";

  // The current round is left unnamed, so that the screen moves on with the week.
  useEffect(
    () => navigation.addListener("blur", () => asked === current && navigation.setParams({ weekend: undefined })),
    [asked, current, navigation],
  );

  const header = (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-1 pt-2">
      <Text role="heading" variant="display">
        {t("play.title")}
      </Text>
      <View className={largeText ? "w-full" : "min-w-60 max-w-sm flex-1"}>
        <Segmented
          value={game}
          onChange={(chosen) => navigation.setParams({ game: chosen })}
          options={[
            { value: "poster", label: t("puzzle.title") },
            { value: "predictions", label: t("play.predictions") },
          ]}
        />
      </View>
    </View>
  );
  if (game === "poster") {
    return (
      <Screen>
        {header}
        <Text tone="quiet">{t("puzzle.about")}</Text>
        <DailyPoster />
      </Screen>
    );
  }
  return (
    <Predictions
      header={header}
      current={current}
      weekend={weekend}
      show={(chosen) => navigation.setParams({ weekend: chosen === current ? undefined : chosen })}
    />
  );
}
