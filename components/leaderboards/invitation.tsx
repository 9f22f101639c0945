import type { ReactElement } from "react";
import { useAction, useRead, useUser } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { api } from "@/lib/api/client";
import { failureCode } from "@/lib/api/http";
import type { League } from "@/shared/contracts/leaderboards";
import { OpenInApp } from "../profile/open-in-app";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { ErrorText, Failure } from "../ui/field";
import { Loaded, Notice } from "../ui/states";
import { Text } from "../ui/text";

/** What an invite link opens. It names the league, and joining still takes a tap. */
export function Invitation({ code, onJoined }: { code: string; onJoined(league: League): void }): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const user = useUser();
  const query = useRead("GET /invites/{code}", { params: { code } }, { saved: false });
  const joining = useAction(() => api("POST /leagues/join", { body: { code } }).then(onJoined), {
    showsOwnError: true,
  });
  const isFull = joining.error && failureCode(joining.error) === "too_large";
  return (
    <Loaded query={query} rows={2} missing={<Notice icon="alert" tone="down" text={t("leagues.badCode")} />}>
      {({ name, memberCount }) => (
        <Card highlighted className="gap-3" testID="invitation">
          <Text variant="heading">{t("leagues.invitedTo", { name })}</Text>
          <Text variant="label" tone="accent" className="-mt-2">
            {t("leaderboard.players", { count: memberCount })}
          </Text>
          <Text tone="quiet">{t("leagues.about")}</Text>
          {isFull ? <ErrorText>{t("leagues.full")}</ErrorText> : <Failure error={joining.error} />}
          <Button
            label={t(user ? "leagues.join" : "leagues.signInToJoin")}
            busy={joining.isPending}
            onPress={() => (user ? joining.mutate() : go.navigate("SignIn"))}
          />
          <OpenInApp path={`/play/join/${code}`} />
        </Card>
      )}
    </Loaded>
  );
}
