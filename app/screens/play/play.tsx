import type { ReactElement } from "react";
import { PredictionForm } from "@/components/predictions/prediction-form";
import { ResultCard } from "@/components/predictions/result-card";
import { Button, IconButton } from "@/components/ui/button";
import { Header, Screen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { Loaded } from "@/components/ui/states";
import { useLocale } from "@/hooks/use-locale";
import { useCurrentWeekend, useRound } from "@/hooks/use-rounds";
import { useHasPassed } from "@/hooks/use-time";
import type { ScreenProps } from "@/lib/navigation";
import { addWeeks, lastLock } from "@/shared/rules/weekends";

export function PlayScreen({ route, navigation }: ScreenProps<"Play">): ReactElement {
  const { t, format } = useLocale();
  const current = useCurrentWeekend();
  const next = addWeeks(current, 1);
  const weekend = route.params?.weekend === next ? next : current;
  const round = useRound(weekend);
  const locked = useHasPassed(round.data?.lockAt ?? lastLock(weekend).toISOString());
  const show = (chosen: string): void => navigation.setParams({ weekend: chosen });

  return (
    <Screen>
      <Header
        title={t("play.title")}
        subtitle={t("play.weekendOf", { dates: format.weekend(weekend) })}
        actions={
          <>
            <IconButton icon="history" label={t("history.title")} onPress={() => navigation.push("History")} />
            <IconButton icon="table" label={t("leaderboard.title")} onPress={() => navigation.push("Leaderboard")} />
          </>
        }
      />
      <Segmented
        value={weekend}
        onChange={show}
        options={[
          { value: current, label: t("play.thisWeekend") },
          { value: next, label: t("play.nextWeekend") },
        ]}
      />
      {weekend === current && <ResultCard weekend={locked ? current : addWeeks(current, -1)} />}
      <Loaded query={round} rows={5}>
        {(data) => <PredictionForm key={weekend} round={data} />}
      </Loaded>
      {locked && weekend === current && <Button label={t("play.predictNext")} onPress={() => show(next)} />}
    </Screen>
  );
}
