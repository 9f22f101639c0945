import type { ReactElement } from "react";
import { CardList } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Header, Screen } from "@/components/ui/screen";
import { EmptyState, Loaded, SignInPrompt } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useRead, useUser } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { useViewer } from "@/hooks/use-time";
import { airsWhen } from "@/lib/i18n/episode-phrases";
import { openPath } from "@/lib/device/navigation";

const ICONS = {
  reminder: "clock",
  result: "trophy",
  correction: "trophy",
  void: "alert",
  episodeAired: "tv",
  episodeMoved: "calendar",
  arrived: "search",
  overdue: "alert",
  release: "film",
  streaming: "play",
  milestone: "chart",
} as const;

export function InboxScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const viewer = useViewer();
  const user = useUser();
  const inbox = useRead("GET /notifications", {}, { enabled: user !== null });
  return (
    <Screen>
      <Header back title={t("inbox.title")} />
      {user ? (
        <Loaded query={inbox}>
          {({ messages }) =>
            messages.length ? (
              <CardList>
                {messages.map(({ id, kind, title, body, link, createdAt }) => (
                  <Row
                    key={id}
                    title={title}
                    start={<Icon name={ICONS[kind]} tone="accent" />}
                    onPress={() => openPath(link)}
                  >
                    <Text variant="caption">{body}</Text>
                    <Text variant="caption" tone="quiet">
                      {airsWhen({ airDate: null, airsAt: createdAt }, viewer, locale)}
                    </Text>
                  </Row>
                ))}
              </CardList>
            ) : (
              <EmptyState icon="bell" title={t("inbox.empty")} text={t("inbox.about")} />
            )
          }
        </Loaded>
      ) : (
        <SignInPrompt icon="bell" text={t("inbox.about")} />
      )}
    </Screen>
  );
}
