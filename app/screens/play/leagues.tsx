import { useState, type ReactElement } from "react";
import { Avatar } from "@/components/leaderboards/entry-row";
import { Invitation } from "@/components/leaderboards/invitation";
import { Button } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Header, Screen } from "@/components/ui/screen";
import { PromptSheet } from "@/components/ui/sheet";
import { EmptyState, Loaded, SignInPrompt } from "@/components/ui/states";
import { useRead, useUser } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { api } from "@/lib/api/client";
import type { ScreenProps } from "@/lib/device/navigation";
import { refresh } from "@/lib/api/queries";
import type { League } from "@/shared/contracts/leaderboards";
import { MAX_LEAGUE_NAME_LENGTH } from "@/shared/rules/players";

export function LeaguesScreen({ route, navigation }: ScreenProps<"Leagues">): ReactElement {
  const { t } = useLocale();
  const user = useUser();
  const query = useRead("GET /leagues", {}, { enabled: user !== null });
  const [asking, setAsking] = useState<"create" | "join" | null>(null);
  const invite = route.params?.code;

  const close = (): void => setAsking(null);

  function enter({ id }: League): void {
    close();
    navigation.setParams({ code: undefined });
    void refresh("GET /leagues");
    navigation.push("League", { id });
  }

  if (!user) {
    return (
      <Screen>
        <Header back title={t("leagues.title")} />
        {invite ? (
          <Invitation code={invite} onJoined={enter} />
        ) : (
          <SignInPrompt icon="league" text={t("leagues.about")} />
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <Header back title={t("leagues.title")} />
      {invite ? <Invitation code={invite} onJoined={enter} /> : null}
      <Loaded query={query} rows={2}>
        {({ leagues }) =>
          leagues.length ? (
            <CardList>
              {leagues.map(({ id, name, memberCount }) => (
                <Row
                  key={id}
                  title={name}
                  detail={t("leaderboard.players", { count: memberCount })}
                  start={<Avatar name={name} />}
                  onPress={() => navigation.push("League", { id })}
                />
              ))}
            </CardList>
          ) : (
            !invite && <EmptyState icon="league" title={t("leagues.empty")} text={t("leagues.about")} />
          )
        }
      </Loaded>
      <Button kind={invite ? "secondary" : "primary"} label={t("leagues.start")} onPress={() => setAsking("create")} />
      <Button kind="secondary" label={t("leagues.joinWithCode")} onPress={() => setAsking("join")} />
      {asking === "create" && (
        <PromptSheet
          title={t("leagues.start")}
          field={{ label: t("leagues.name"), maxLength: MAX_LEAGUE_NAME_LENGTH, autoCapitalize: "words" }}
          confirm={t("leagues.create")}
          messages={{ too_large: t("leagues.full") }}
          onSubmit={(name) => api("POST /leagues", { body: { name } }).then(enter)}
          onClose={close}
        />
      )}
      {asking === "join" && (
        <PromptSheet
          title={t("leagues.joinWithCode")}
          field={{ label: t("leagues.code"), maxLength: 300, autoCapitalize: "characters" }}
          confirm={t("leagues.join")}
          messages={{ not_found: t("leagues.badCode"), too_large: t("leagues.full") }}
          onSubmit={(code) => api("POST /leagues/join", { body: { code } }).then(enter)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
