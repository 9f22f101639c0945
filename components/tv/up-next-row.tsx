import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { useGo } from "@/hooks/use-go";
import { useLargeText } from "@/hooks/use-large-text";
import { useLocale } from "@/hooks/use-locale";
import { useIsSpoiler, useMarking } from "@/hooks/use-marks";
import { useViewer } from "@/hooks/use-time";
import { duration, placeInShow } from "@/lib/i18n/episode-phrases";
import { dotted } from "@/lib/i18n/phrases";
import type { MyShow } from "@/shared/rules/my-shows";
import { isNew } from "@/shared/rules/schedule";
import { Bar } from "../ui/figures";
import { Poster } from "../ui/picture";
import { Press } from "../ui/press";
import { Text } from "../ui/text";
import { TickButton } from "./tick";

type Props = { entry: MyShow; onTick(): void };

/** A show's next unwatched episode. Its tick moves on to the one after, in place. */
export const UpNextRow = memo(function UpNextRow({ entry, onTick }: Props): ReactElement {
  const { show, guide, airedIds, leftIds, minutesLeft } = entry;
  const locale = useLocale();
  const { t } = locale;
  const go = useGo();
  const viewer = useViewer();
  const largeText = useLargeText();
  const setMarks = useMarking();
  const [nextId = 0] = leftIds;
  const done = leftIds.length === 0;
  const next = guide.episodes.get(nextId);
  const hidden = useIsSpoiler(nextId);
  const place = placeInShow(guide, nextId, locale);
  const what = dotted(show.name, place);

  function tick(): void {
    onTick();
    setMarks({ showId: show.id, episodeIds: [nextId], watched: true, what });
  }

  return (
    <View className="flex-row items-center gap-3" testID="up-next-row">
      <Press onPress={() => go.push("Title", { id: show.id })} className="flex-1 flex-row items-center gap-3 py-2.5">
        {!largeText && <Poster title={show} width={46} />}
        <View className="flex-1">
          <Text variant="strong" numberOfLines={largeText ? 3 : 1}>
            {show.name}
          </Text>
          <View className="flex-row gap-1.5">
            <Text variant="caption" tone={done ? "up" : "text"} numberOfLines={1} className="shrink">
              {done ? t("shows.state.caughtUp") : dotted(place, !hidden && next?.name)}
            </Text>
            {next && isNew(next, viewer) && (
              <Text variant="caption" tone="note" className="shrink-0">
                {t("tv.new")}
              </Text>
            )}
          </View>
          <View className="mt-1 flex-row items-center gap-2.5">
            {!largeText && (
              <View className="w-1/3">
                <Bar share={done ? 1 : 1 - leftIds.length / airedIds.size} />
              </View>
            )}
            <Text variant="caption" tone="quiet" numberOfLines={1} className="shrink">
              {dotted(t("shows.left", { left: leftIds.length }), minutesLeft && duration(minutesLeft, locale))}
            </Text>
          </View>
        </View>
      </Press>
      <TickButton
        done={done}
        label={done ? dotted(show.name, t("shows.state.caughtUp")) : t("shows.tick", { episode: what })}
        onPress={done ? undefined : tick}
      />
    </View>
  );
});
