import type { ReactElement } from "react";
import { View } from "react-native";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { useIsSpoiler, useIsWatched, useMarking } from "@/hooks/use-marks";
import { useViewer } from "@/hooks/use-time";
import { airsWhen, comingNext, noNextEpisode, timeAway } from "@/lib/i18n/episode-phrases";
import { dotted } from "@/lib/i18n/phrases";
import { episodeCode } from "@/shared/episode-wording";
import { canBeMarked, outlookOf } from "@/shared/rules/episodes";
import { NO_GUIDE, type MyShow } from "@/shared/rules/my-shows";
import type { ScheduleItem } from "@/shared/rules/schedule";
import { Badge } from "../ui/chip";
import { Poster } from "../ui/picture";
import { Row } from "../ui/row";
import { Text } from "../ui/text";
import { Tick } from "./tick";

const POSTER_WIDTH = 36;

function ShowRow({ entry: { show }, ...row }: { entry: MyShow; detail: string; end?: ReactElement }): ReactElement {
  const go = useGo();
  return (
    <Row
      title={show.name}
      start={<Poster title={show} width={POSTER_WIDTH} />}
      onPress={() => go.push("Title", { id: show.id })}
      {...row}
    />
  );
}

/** A show with nothing left to watch, and when it returns. */
export function CaughtUpRow({ entry }: { entry: MyShow }): ReactElement {
  const locale = useLocale();
  const viewer = useViewer();
  const { next } = outlookOf(entry.nearby, viewer);
  if (!next) return <ShowRow entry={entry} detail={noNextEpisode(entry.status, locale)} />;
  const badge = <Badge label={timeAway(next, viewer, locale)} />;
  return <ShowRow entry={entry} detail={comingNext(next, viewer, locale)} end={badge} />;
}

/** Any followed show, with its state and how much of it is watched. */
export function FollowedRow({ entry }: { entry: MyShow }): ReactElement {
  const { t } = useLocale();
  const isWatched = useIsWatched();
  const { state, guide, airedIds } = entry;
  if (guide === NO_GUIDE) return <ShowRow entry={entry} detail={t("shows.noList")} />;
  const progress = t("tv.progress", { watched: [...airedIds].filter(isWatched).length, total: airedIds.size });
  return <ShowRow entry={entry} detail={dotted(t(`shows.state.${state}`), airedIds.size && progress)} />;
}

/** The episodes that a show airs at one time. Once they are out, one tick marks them all. */
export function ScheduleRow({ item: { entry, drop } }: { item: ScheduleItem<MyShow> }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const viewer = useViewer();
  const go = useGo();
  const isWatched = useIsWatched();
  const setMarks = useMarking();
  const hidden = useIsSpoiler(drop?.first.id ?? 0);
  if (!drop) return <ShowRow entry={entry} detail={t(entry.guide === NO_GUIDE ? "shows.noList" : "tv.dateTba")} />;

  const { show } = entry;
  const { first, episodes } = drop;
  const episodeIds = episodes.map(({ id }) => id);
  const code = episodeCode(first, locale);
  const several = episodes.length > 1 && t("tv.episodes", { count: episodes.length });
  const isOut = canBeMarked(first, viewer);
  const watched = episodeIds.every(isWatched);
  return (
    <View className="flex-row items-center gap-2" testID="schedule-row">
      <View className="flex-1">
        <Row
          title={show.name}
          start={<Poster title={show} width={POSTER_WIDTH} />}
          end={isOut ? <View /> : <Badge label={timeAway(first, viewer, locale)} />}
          onPress={() => go.push("Episode", { id: first.id })}
        >
          <Text variant="caption" numberOfLines={1}>
            {dotted(code, several || (!hidden && first.name))}
          </Text>
          <Text variant="caption" tone="quiet">
            {airsWhen(first, viewer, locale)}
          </Text>
        </Row>
      </View>
      {isOut && (
        <Tick
          what={dotted(show.name, code, several)}
          watched={watched}
          onPress={() => setMarks({ showId: show.id, episodeIds, watched: !watched })}
        />
      )}
    </View>
  );
}
