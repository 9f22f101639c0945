import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { useGo } from "@/hooks/use-go";
import { useLargeText } from "@/hooks/use-large-text";
import { useLocale } from "@/hooks/use-locale";
import { useIsSpoiler } from "@/hooks/use-shows";
import { useIsWatched, useMarkWatched } from "@/hooks/use-synced";
import { useViewer } from "@/hooks/use-time";
import { airsWhen, daysAway, episodeName } from "@/lib/i18n/episode-phrases";
import { dotted } from "@/lib/i18n/phrases";
import type { Episode } from "@/shared/contracts/tv";
import { airState } from "@/shared/rules/episodes";
import { Badge } from "../ui/chip";
import { Icon } from "../ui/icon";
import { Picture } from "../ui/picture";
import { Press } from "../ui/press";
import { Text } from "../ui/text";

const STILL_WIDTH = 56;

type Props = { showId: number; episode: Episode; isNext?: boolean; withStill?: boolean; kicker?: string };

export const EpisodeRow = memo(function EpisodeRow({
  showId,
  episode,
  isNext,
  withStill,
  kicker,
}: Props): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const viewer = useViewer();
  const go = useGo();
  const largeText = useLargeText();
  const watched = useIsWatched()(episode.id);
  const hidden = useIsSpoiler(episode.id);
  const mark = useMarkWatched(showId);
  const state = airState(episode, viewer);
  const name = episodeName(episode, hidden, locale);
  return (
    <View className="flex-row items-center gap-2">
      <Press
        onPress={() => go.push("Episode", { id: episode.id })}
        className="min-h-16 flex-1 flex-row items-center gap-2.5 py-2"
      >
        {!kicker && episode.number !== null && (
          <Text variant="strong" tone="quiet" align="center" figures className="min-w-5">
            {format.plain(episode.number)}
          </Text>
        )}
        {withStill && !largeText && (
          <View className="h-9 overflow-hidden rounded-thumb bg-raised" style={{ width: STILL_WIDTH }}>
            <Picture path={hidden ? null : episode.stillPath} width={STILL_WIDTH / 2} />
          </View>
        )}
        <View className="flex-1">
          {kicker && (
            <Text variant="label" tone="note">
              {kicker}
            </Text>
          )}
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" tone="quiet">
            {dotted(
              airsWhen(episode, viewer, locale),
              episode.runtime && t("time.runtime", { minutes: episode.runtime }),
            )}
          </Text>
        </View>
      </Press>
      {state === "aired" || watched ? (
        <Press
          role="checkbox"
          aria-checked={watched}
          aria-label={t("tv.watchedLabel", { episode: name })}
          onPress={() => mark([episode.id], !watched)}
          className="-me-2 items-center justify-center"
        >
          <Icon name={watched ? "watched" : "unwatched"} tone={watched ? "up" : "quiet"} size={24} />
        </Press>
      ) : (
        <Badge
          tone={isNext || state === "today" ? "accent" : "text"}
          label={isNext && state !== "today" ? t("tv.next") : daysAway(episode, viewer, locale)}
        />
      )}
    </View>
  );
});
