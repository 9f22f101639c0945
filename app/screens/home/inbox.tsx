import { findFocusedRoute, StackActions, useIsFocused } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { stateAt } from "@/app/navigation/links";
import { Button } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { Badge } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Header, Screen } from "@/components/ui/screen";
import { EmptyState, Loaded, SignInPrompt } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { markRead, useInboxPage } from "@/hooks/use-inbox";
import { useLocale } from "@/hooks/use-locale";
import { useViewer } from "@/hooks/use-time";
import { openPath } from "@/lib/device/navigation";
import { airsWhen } from "@/lib/i18n/episode-phrases";
import type { Message } from "@/shared/contracts/notifications";

const ICONS = {
  reminder: "clock",
  result: "trophy",
  correction: "trophy",
  void: "alert",
  episodeAired: "tv",
  episodeMoved: "calendar",
  release: "film",
  streaming: "play",
  milestone: "chart",
  arrived: "search",
  overdue: "office",
} as const;

function MessageRow({ message: { kind, title, body, link, read, createdAt } }: { message: Message }): ReactElement {
  const locale = useLocale();
  const viewer = useViewer();
  const go = useGo();
  // Opening the inbox reads its messages, but their marks stay for this visit.
  const [isNew] = useState(!read);

  /** Opens the screen over the inbox, so that Back returns here. Only a tab's first screen needs its own tab. */
  function open(): void {
    const state = stateAt(link);
    const screen = state && findFocusedRoute(state);
    const isInThisStack = go.getState().routeNames.some((name) => name === screen?.name);
    if (screen && isInThisStack) go.dispatch(StackActions.push(screen.name, screen.params));
    else openPath(link);
  }

  return (
    <Row
      title={title}
      start={<Icon name={ICONS[kind]} tone="accent" />}
      end={isNew ? <Badge label={locale.t("inbox.new")} tone="accent" /> : undefined}
      onPress={open}
    >
      <Text variant="caption">{body}</Text>
      <Text variant="caption" tone="quiet">
        {airsWhen({ airDate: null, airsAt: createdAt }, viewer, locale)}
      </Text>
    </Row>
  );
}

/** A page of messages and, once asked for, the pages before it. */
function Messages({ before }: { before?: number }): ReactElement {
  const { t } = useLocale();
  const page = useInboxPage(before);
  const [wantsEarlier, setWantsEarlier] = useState(false);
  const inView = useIsFocused();
  const newestUnread = page.data?.messages.find(({ read }) => !read)?.id;
  useEffect(() => {
    if (inView && newestUnread) void markRead(newestUnread);
  }, [inView, newestUnread, page.dataUpdatedAt]);

  return (
    <Loaded query={page}>
      {({ messages, nextCursor }) =>
        messages.length ? (
          <>
            <CardList>
              {messages.map((message) => (
                <MessageRow key={message.id} message={message} />
              ))}
            </CardList>
            {nextCursor && wantsEarlier && <Messages before={nextCursor} />}
            {nextCursor && !wantsEarlier && (
              <Button kind="secondary" label={t("inbox.earlier")} onPress={() => setWantsEarlier(true)} />
            )}
          </>
        ) : (
          <EmptyState icon="bell" title={t("inbox.empty")} text={t("inbox.about")} />
        )
      }
    </Loaded>
  );
}

export function InboxScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Screen>
      <Header back title={t("inbox.title")} />
      {useUser() ? <Messages /> : <SignInPrompt icon="bell" text={t("inbox.about")} />}
    </Screen>
  );
}
