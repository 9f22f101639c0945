import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { PredictionForm, type FormRound } from "@/components/predictions/prediction-form";
import { ResultLines } from "@/components/predictions/result-lines";
import { ScoreSummary, ShareResultSheet } from "@/components/predictions/score-summary";
import { scoresheetOfPractice } from "@/components/predictions/scoresheet";
import { SubmitBar } from "@/components/predictions/submit-bar";
import { Button, IconButton } from "@/components/ui/button";
import { Header, Screen } from "@/components/ui/screen";
import { EmptyState, Waiting } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useAction, useRead } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { usePracticeForm } from "@/hooks/use-prediction-form";
import { usePremium } from "@/hooks/use-premium";
import { useCurrentWeekend, useRound } from "@/hooks/use-rounds";
import { api } from "@/lib/api/client";
import { failureCode } from "@/lib/api/http";
import type { ScreenProps } from "@/lib/device/navigation";
import type { PracticeResult, PracticeRound } from "@/shared/contracts/practice";
import type { Picks } from "@/shared/rules/points";
import { addWeeks } from "@/shared/rules/weekends";

function asFormRound(round: PracticeRound): FormRound {
  const guessable = round.openers.map(({ id }) => id);
  return { ...round, guessable, slateIn: true, otherTitles: [], voids: [], crowd: null, prediction: null };
}

function PracticeHeader({ round, actions }: { round: PracticeRound; actions: ReactElement }): ReactElement {
  const { t, format } = useLocale();
  return (
    <Header
      back
      title={t(round.daily ? "practice.today" : "practice.title")}
      subtitle={t("play.weekendOf", { dates: format.weekend(round.weekendStart, true) })}
      actions={actions}
    />
  );
}

function useChooseWeekend(): () => void {
  const go = useGo();
  const { gate } = usePremium();
  return () => gate(() => go.navigate("PracticeWeekends"));
}

function Scored({ round, result }: { round: PracticeRound; result: PracticeResult }): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const choose = useChooseWeekend();
  const current = useCurrentWeekend();
  const isLocked = useRound(current).data?.open === false;
  const [sharing, setSharing] = useState(false);
  const sheet = scoresheetOfPractice(result);
  const params = { game: "predictions", weekend: isLocked ? addWeeks(current, 1) : current } as const;
  return (
    <Screen
      footer={
        <Button
          label={t(isLocked ? "play.predictNext" : "practice.predict")}
          onPress={() => go.navigate("PlayTab", { screen: "Play", params, pop: true })}
        />
      }
    >
      <PracticeHeader
        round={round}
        actions={<IconButton icon="share" label={t("result.share")} onPress={() => setSharing(true)} />}
      />
      <ScoreSummary sheet={sheet} />
      <ResultLines sheet={sheet} />
      <Text variant="caption" tone="quiet" align="center">
        {t("practice.note")}
      </Text>
      <Button kind="plain" label={t("practice.choose")} onPress={choose} />
      {sharing && <ShareResultSheet heading={t("practice.title")} sheet={sheet} onClose={() => setSharing(false)} />}
    </Screen>
  );
}

function Playing({ dealt }: { dealt: PracticeRound }): ReactElement {
  const { t } = useLocale();
  const choose = useChooseWeekend();
  // A round begun before midnight is not swapped for the next day's.
  const [round] = useState(dealt);
  const form = usePracticeForm(asFormRound(round));
  const scoring = useAction(
    (picks: Picks) => api("POST /practice/{weekend}", { params: { weekend: round.weekendStart }, body: picks }),
    { showsOwnError: true },
  );
  if (scoring.data) return <Scored round={round} result={scoring.data} />;
  return (
    <Screen
      footer={
        <SubmitBar
          review={form.review}
          label={t("play.submit")}
          busy={scoring.isPending}
          failure={scoring.error && t(`errors.${failureCode(scoring.error)}`)}
          onSubmit={scoring.mutate}
        />
      }
    >
      <View className="gap-2">
        <PracticeHeader
          round={round}
          actions={<IconButton icon="calendar" label={t("practice.choose")} onPress={choose} />}
        />
        <Text variant="caption" tone="quiet">
          {t("practice.about")}
        </Text>
        <PredictionForm round={asFormRound(round)} form={form} outlook={round.outlook} />
      </View>
    </Screen>
  );
}

export function PracticeScreen({ route }: ScreenProps<"Practice">): ReactElement {
  const { t } = useLocale();
  const weekend = route.params?.weekend;
  const query = useRead("GET /practice", { query: { weekend } }, { saved: false });
  if (query.data) return <Playing key={weekend} dealt={query.data} />;
  return (
    <Screen>
      <Header back title={t("practice.title")} />
      <Waiting
        query={query}
        rows={4}
        missing={<EmptyState icon="practice" title={t("practice.none")} text={t("practice.noneText")} />}
      />
    </Screen>
  );
}
