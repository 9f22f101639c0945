import { useState, type ReactElement } from "react";
import { ResultLines } from "@/components/predictions/result-lines";
import { ScoreSummary, ShareResultSheet } from "@/components/predictions/score-summary";
import { scoresheetOfRound } from "@/components/predictions/scoresheet";
import { Button, IconButton } from "@/components/ui/button";
import { Header, Screen } from "@/components/ui/screen";
import { EmptyState, Loaded, Notice, SignInPrompt } from "@/components/ui/states";
import { useUser } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { titlesIn, useRound } from "@/hooks/use-rounds";
import type { ScreenProps } from "@/lib/device/navigation";
import { dotted } from "@/lib/i18n/phrases";
import type { Round } from "@/shared/contracts/predictions";
import { isWeekend } from "@/shared/rules/weekends";

/** What the points are waiting for, if anything. */
function Stage({ round }: { round: Round }): ReactElement | null {
  const { t } = useLocale();
  const { held, result } = round;
  if (!held)
    return result?.final ? null : (
      <Notice icon="clock" text={t(result ? "result.provisionalNote" : "result.awaitedNote")} />
    );
  const films = titlesIn(round).filter(({ id }) => held.missing.includes(id) || held.doubtful.includes(id));
  const reasons = films.map(({ id, name }) =>
    t(held.missing.includes(id) ? "result.held.missing" : "result.held.doubtful", { film: name }),
  );
  return <Notice icon="attention" tone="accent" text={[t("result.checkingNote"), ...reasons].join(" ")} />;
}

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
  const result = query.data?.result;
  const sheet = query.data && scoresheetOfRound(query.data);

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
          sheet && result && <IconButton icon="share" label={t("result.share")} onPress={() => setSharing(true)} />
        }
      />
      <Loaded query={query}>
        {(round) => (
          <>
            {!user && <SignInPrompt icon="trophy" text={t("history.about")} />}
            {user && !sheet && (
              <EmptyState icon="trophy" title={t("result.notPlayed")} text={t("result.notPlayedText")} />
            )}
            {sheet && (
              <>
                <ScoreSummary sheet={sheet} />
                <Stage round={round} />
                <ResultLines sheet={sheet} />
              </>
            )}
            {result && (
              <Button
                kind="secondary"
                label={t("result.seeTable")}
                onPress={() => navigation.push("Leaderboard", { period: weekend })}
              />
            )}
            {sharing && sheet && (
              <ShareResultSheet heading={user?.displayName} sheet={sheet} onClose={() => setSharing(false)} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
