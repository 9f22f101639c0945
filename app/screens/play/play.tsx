import type { ReactElement } from "react";
import { PredictionForm } from "@/components/predictions/prediction-form";
import { ResultCard } from "@/components/predictions/result-card";
import { DailyPoster } from "@/components/puzzle/daily-poster";
import { Button, IconButton } from "@/components/ui/button";
import { ChipGroup } from "@/components/ui/chip-group";
import { Header, Screen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { Loaded } from "@/components/ui/states";
import { useLocale } from "@/hooks/use-locale";
import { useCurrentWeekend, useRound } from "@/hooks/use-rounds";
import { useHasPassed } from "@/hooks/use-time";
import type { ScreenProps } from "@/lib/device/navigation";
import { addWeeks, lastLock } from "@/shared/rules/weekends";

function Predictions({
  current,
  weekend,
  show,
}: {
  current: string;
  weekend: string;
  show(weekend: string): void;
}): ReactElement {
  const { t } = useLocale();
  const next = addWeeks(current, 1);
  const round = useRound(weekend);
  const locked = useHasPassed(round.data?.lockAt ?? lastLock(weekend).toISOString());
  return (
    <>
      <ChipGroup
        values={[current, next]}
        labelOf={(one) => t(one === current ? "play.thisWeekend" : "play.nextWeekend")}
        isSelected={(one) => one === weekend}
        onPress={show}
      />
      {weekend === current && <ResultCard weekend={locked ? current : addWeeks(current, -1)} />}
      <Loaded query={round} rows={5}>
        {(data) => <PredictionForm key={weekend} round={data} />}
      </Loaded>
      {locked && weekend === current && <Button label={t("play.predictNext")} onPress={() => show(next)} />}
    </>
  );
}

export function PlayScreen({ route: { params }, navigation }: ScreenProps<"Play">): ReactElement {
  const { t, format } = useLocale();
  const current = useCurrentWeekend();
  const weekend = params?.weekend === addWeeks(current, 1) ? params.weekend : current;
  const game = params?.game === "poster" ? "poster" : "predictions";
  return (
    <Screen>
      <Header
        title={t("play.title")}
        subtitle={game === "poster" ? t("puzzle.about") : t("play.weekendOf", { dates: format.weekend(weekend) })}
        actions={
          <>
            <IconButton icon="history" label={t("history.title")} onPress={() => navigation.push("History")} />
            <IconButton icon="table" label={t("leaderboard.title")} onPress={() => navigation.push("Leaderboard")} />
          </>
        }
      />
      <Segmented
        value={game}
        onChange={(chosen) => navigation.setParams({ game: chosen })}
        options={[
          { value: "poster", label: t("puzzle.title") },
          { value: "predictions", label: t("play.predictions") },
        ]}
      />
      {game === "poster" ? (
        <DailyPoster />
      ) : (
        <Predictions current={current} weekend={weekend} show={(chosen) => navigation.setParams({ weekend: chosen })} />
      )}
    </Screen>
  );
}
