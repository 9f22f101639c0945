import { useState, type ReactElement } from "react";
import { GuessLine, PickLine } from "@/components/predictions/result-lines";
import { ScoreSummary, ShareResultSheet } from "@/components/predictions/score-summary";
import { Button, IconButton } from "@/components/ui/button";
import { Header, Screen } from "@/components/ui/screen";
import { EmptyState, Loaded, Notice, SignInPrompt } from "@/components/ui/states";
import { useUser } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { useRound } from "@/hooks/use-rounds";
import type { ScreenProps } from "@/lib/device/navigation";
import { dotted } from "@/lib/i18n/phrases";
import { isWeekend } from "@/shared/rules/weekends";

export function ResultScreen({
  route: {
    params: { weekend },
  },
  navigation,
}: ScreenProps<"Result">): ReactElement {
  const { t, format } = useLocale();
  const user = useUser();
  const query = useRound(weekend);
  const [sharing, setSharing] = useState(false);
  const { prediction, result } = query.data ?? {};
  const score = prediction?.provisional ?? prediction;
  const points = score?.points ?? null;

  return (
    <Screen>
      <Header
        back
        title={t("result.title")}
        subtitle={dotted(
          isWeekend(weekend) && format.weekend(weekend),
          result && t(result.final ? "charts.final" : "result.provisional"),
        )}
        actions={
          points !== null && <IconButton icon="share" label={t("result.share")} onPress={() => setSharing(true)} />
        }
      />
      <Loaded query={query}>
        {(round) => (
          <>
            {!user && <SignInPrompt icon="trophy" text={t("history.about")} />}
            {user && !prediction && (
              <EmptyState icon="trophy" title={t("result.notPlayed")} text={t("result.notPlayedText")} />
            )}
            {points !== null && <ScoreSummary round={round} points={points} />}
            {prediction && !result?.final && (
              <Notice icon="clock" text={t(result ? "result.provisionalNote" : "result.awaitedNote")} />
            )}
            {prediction && score && <PickLine round={round} pickNo1={prediction.pickNo1} points={score.pickPoints} />}
            {score?.openings.map((guess) => (
              <GuessLine key={guess.titleId} round={round} guess={guess} />
            ))}
            {result && (
              <Button
                kind="secondary"
                label={t("result.seeTable")}
                onPress={() => navigation.push("Leaderboard", { period: weekend })}
              />
            )}
            {sharing && points !== null && (
              <ShareResultSheet round={round} points={points} onClose={() => setSharing(false)} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
