import { useState, type ReactElement } from "react";
import { LeagueMembers } from "@/components/leaderboards/league-members";
import { LeaguePicks } from "@/components/leaderboards/league-picks";
import { LeagueSeason } from "@/components/leaderboards/league-season";
import { Stepper } from "@/components/leaderboards/stepper";
import { AskForName } from "@/components/profile/name-sheet";
import { Button, IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Header, Screen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { EmptyState, Loaded, SignInPrompt } from "@/components/ui/states";
import { useAction, useRead, useUser } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { useCurrentWeekend } from "@/hooks/use-rounds";
import type { ScreenProps } from "@/lib/device/navigation";
import { SERVER_URL } from "@/lib/api/server-url";
import { shareText } from "@/lib/device/share";
import { showToast } from "@/lib/device/toast";
import type { League } from "@/shared/contracts/leaderboards";
import { addWeeks } from "@/shared/rules/weekends";

export function LeagueScreen({
  route: {
    params: { id },
  },
  navigation,
}: ScreenProps<"League">): ReactElement {
  const { t, format } = useLocale();
  const user = useUser();
  const query = useRead("GET /leagues/{id}", { params: { id } }, { enabled: user !== null, saved: false });
  const current = useCurrentWeekend();
  // Not copied into the state, since it is by the device's clock until the server has answered.
  const [weekend = current, setWeekend] = useState<string>();
  const [part, setPart] = useState<"members" | "picks">("members");
  const inviting = useAction(async ({ name, code }: League) => {
    const how = await shareText(t("leagues.invitation", { name, code, link: `${SERVER_URL}/play/join/${code}` }));
    if (how === "copied") showToast({ text: t("leagues.inviteCopied") });
  });

  return (
    <Screen>
      <Header
        back
        title={query.data?.name ?? t("leagues.title")}
        subtitle={query.data && t("leaderboard.players", { count: query.data.memberCount })}
        actions={
          query.data && (
            <IconButton
              icon="table"
              label={t("leaderboard.title")}
              onPress={() => navigation.push("Leaderboard", { league: id })}
            />
          )
        }
      />
      {user ? (
        <Loaded
          query={query}
          missing={<EmptyState icon="league" title={t("leagues.notMember")} text={t("leagues.notMemberText")} />}
        >
          {(league) => (
            <>
              <Card highlighted className="py-0.5" testID="invite">
                <Row
                  title={league.code}
                  detail={t("leagues.code")}
                  end={<Button label={t("leagues.invite")} onPress={() => inviting.mutate(league)} />}
                />
              </Card>
              {league.season && <LeagueSeason id={id} season={league.season} />}
              <AskForName />
              <Segmented
                value={part}
                onChange={setPart}
                options={[
                  { value: "members", label: t("leagues.members") },
                  { value: "picks", label: t("leagues.picks") },
                ]}
              />
              {part === "members" ? (
                <LeagueMembers league={league} myId={user.id} onLeft={() => navigation.popToTop()} />
              ) : (
                <>
                  <Stepper
                    label={format.weekend(weekend, true)}
                    earlier={addWeeks(weekend, -1)}
                    later={weekend < current ? addWeeks(weekend, 1) : undefined}
                    onChange={setWeekend}
                  />
                  <LeaguePicks id={id} weekend={weekend} />
                </>
              )}
            </>
          )}
        </Loaded>
      ) : (
        <SignInPrompt icon="league" text={t("leagues.about")} />
      )}
    </Screen>
  );
}
