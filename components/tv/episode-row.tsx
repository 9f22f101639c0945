import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { useGo } from "@/hooks/use-go";
import { useLargeText } from "@/hooks/use-large-text";
import { useLocale } from "@/hooks/use-locale";
import { useIsSpoiler, useMark, useMarking } from "@/hooks/use-marks";
import { useViewer } from "@/hooks/use-time";
import { airsOn, airsWhen, daysAway, duration, episodeName, watchedWhen } from "@/lib/i18n/episode-phrases";
import { dotted } from "@/lib/i18n/phrases";
import type { Episode } from "@/shared/contracts/tv";
import { Badge } from "../ui/chip";
import { Press } from "../ui/press";
import { Text } from "../ui/text";
import { Tick } from "./tick";

type Props = { showId: number; episode: Episode; aired: boolean; offersTick: boolean; isUpNext: boolean };

/** Its height is the same marked or not, so that a tick moves nothing. */
export const EpisodeRow = memo(function EpisodeRow(props: Props): ReactElement {
  const { showId, episode, aired, offersTick, isUpNext } = props;
  const locale = useLocale();
  const { t, format } = locale;
  const viewer = useViewer();
  const go = useGo();
  const largeText = useLargeText();
  const mark = useMark(episode.id);
  const setMarks = useMarking();
  const name = episodeName(episode, useIsSpoiler(episode.id), locale);
  const day = mark ? watchedWhen(mark, viewer, locale) : episode.airDate && airsOn(episode, viewer, locale);
  const length = !largeText && episode.runtime && duration(episode.runtime, locale);
  return (
    <View className="flex-row items-center gap-2">
      <Press
        onPress={() => go.push("Episode", { id: episode.id })}
        className="min-h-14 flex-1 flex-row items-center gap-2.5 py-2"
      >
        {episode.number !== null && (
          <Text variant="strong" tone="quiet" align="center" figures className="min-w-5">
            {format.plain(episode.number)}
          </Text>
        )}
        <View className="flex-1">
          <View className="flex-row items-center gap-1.5">
            <Text variant="strong" numberOfLines={1} className="shrink">
              {name}
            </Text>
            {isUpNext && (
              <Text variant="label" tone="accent" maxFontSizeMultiplier={1.6} className="shrink-0" testID="up-next">
                {t("shows.next")}
              </Text>
            )}
          </View>
          <Text variant="caption" tone="quiet" numberOfLines={largeText && !offersTick ? 2 : 1}>
            {mark || aired ? dotted(day, length) || t("tv.aired") : airsWhen(episode, viewer, locale)}
          </Text>
        </View>
      </Press>
      {offersTick || mark ? (
        <Tick
          what={name}
          watched={Boolean(mark)}
          onPress={() => setMarks({ showId, episodeIds: [episode.id], watched: !mark })}
        />
      ) : (
        !largeText && <Badge label={daysAway(episode, viewer, locale)} />
      )}
    </View>
  );
});
