import { useState, type ReactElement } from "react";
import { Avatar } from "@/components/leaderboards/entry-row";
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

export function LeaguesScreen({ route, navigation }: ScreenProps<"Leagues">): ReactElement {
  const { t } = useLocale();
  const user = useUser();
  const query = useRead("GET /leagues", {}, { enabled: user !== null });
  const [asking, setAsking] = useState<"create" | "join" | null>(null);
  // An invite link fills the code in, and joining still takes a tap.
  const invite = route.params?.code;

  function close(): void {
    setAsking(null);
    navigation.setParams({ code: undefined });
  }

  function enter({ id }: League): void {
    close();
    void refresh("GET /leagues");
    navigation.push("League", { id });
  }

  if (!user) {
    return (
      <Screen>
        <Header back title={t("leagues.title")} />
        <SignInPrompt icon="league" text={t(invite ? "leagues.invited" : "leagues.about")} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header back title={t("leagues.title")} />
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
            <EmptyState icon="league" title={t("leagues.empty")} text={t("leagues.about")} />
          )
        }
      </Loaded>
      <Button label={t("leagues.start")} onPress={() => setAsking("create")} />
      <Button kind="secondary" label={t("leagues.joinWithCode")} onPress={() => setAsking("join")} />
      {asking === "create" && (
        <PromptSheet
          title={t("leagues.start")}
          field={{ label: t("leagues.name"), maxLength: 40, autoCapitalize: "words" }}
          confirm={t("leagues.create")}
          messages={{ too_large: t("leagues.full") }}
          onSubmit={(name) => api("POST /leagues", { body: { name } }).then(enter)}
          onClose={close}
        />
      )}
      {(asking === "join" || invite) && (
        <PromptSheet
          title={t("leagues.joinWithCode")}
          field={{ label: t("leagues.code"), maxLength: 300, autoCapitalize: "characters" }}
          initial={invite}
          confirm={t("leagues.join")}
          messages={{ not_found: t("leagues.badCode"), too_large: t("leagues.full") }}
          onSubmit={(code) => api("POST /leagues/join", { body: { code } }).then(enter)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
