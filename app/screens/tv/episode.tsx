import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { SyncProblems } from "@/components/sync/sync-state";
import { DateWatched } from "@/components/tv/date-watched";
import { Button, IconButton } from "@/components/ui/button";
import { Card, CardList } from "@/components/ui/card";
import { Badge } from "@/components/ui/chip";
import { Picture, placeholderColor, Poster } from "@/components/ui/picture";
import { Row } from "@/components/ui/row";
import { Header, Screen } from "@/components/ui/screen";
import { Notice } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { MissingScreen, WaitingScreen } from "@/components/ui/waiting-screen";
import { useAction } from "@/hooks/use-api";
import { useEpisode } from "@/hooks/use-episode";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { useIsSpoiler, useIsWatched, useMark, useMarking } from "@/hooks/use-marks";
import { useOneTap } from "@/hooks/use-one-tap";
import { useGuide } from "@/hooks/use-shows";
import { useLiveSync } from "@/hooks/use-synced";
import { useViewer } from "@/hooks/use-time";
import { useTitle } from "@/hooks/use-title";
import { useZoneCity } from "@/hooks/use-zone-city";
import { airsWhenInFull, daysAway, duration, episodeName } from "@/lib/i18n/episode-phrases";
import type { ScreenProps } from "@/lib/device/navigation";
import { dotted } from "@/lib/i18n/phrases";
import { SERVER_URL } from "@/lib/api/server-url";
import { shareText } from "@/lib/device/share";
import { showToast } from "@/lib/device/toast";
import type { Episode, EpisodePage } from "@/shared/contracts/tv";
import { episodeCode } from "@/shared/episode-wording";
import { airState, canBeMarked } from "@/shared/rules/episodes";
import { seasonHolding } from "@/shared/rules/guide";
import { airedAmong } from "@/shared/rules/progress";

function Neighbour({ label, episode }: { label: string; episode: Episode }): ReactElement {
  const locale = useLocale();
  const go = useGo();
  const detail = dotted(episodeCode(episode, locale), !useIsSpoiler(episode.id) && episode.name);
  return <Row title={label} detail={detail} onPress={() => go.setParams({ id: episode.id })} />;
}

/** `confirmed` says that the server has just answered with this episode. */
function Page({ page, confirmed }: { page: EpisodePage; confirmed: boolean }): ReactElement {
  const { show, episode, previous, next } = page;
  const locale = useLocale();
  const { t } = locale;
  const go = useGo();
  const viewer = useViewer();
  const originCity = useZoneCity(episode.timeZone ?? viewer.timeZone);
  const isWatched = useIsWatched();
  const mark = useMark(episode.id);
  const setMarks = useMarking();
  const toggle = useOneTap(() => setMarks({ showId: show.id, episodeIds: [episode.id], watched: !mark }));
  const { guide } = useGuide(show.id, useTitle(show.id).data);
  const [revealed, setRevealed] = useState(false);
  const hidden = useIsSpoiler(episode.id) && !revealed;
  const airedIds = guide ? airedAmong(guide, guide.regularIds, viewer) : [];
  const upToHere = airedIds.slice(0, airedIds.indexOf(episode.id) + 1);
  const aired = episode.airDate ? airState(episode, viewer) === "aired" : upToHere.length > 0;
  const sharing = useAction(async () => {
    if ((await shareText(`${SERVER_URL}/episode/${episode.id}`)) === "copied") showToast({ text: t("common.copied") });
  });

  // A saved copy may be of an episode that the show no longer has.
  if (!confirmed && guide && !seasonHolding(guide, episode.id)) return <MissingScreen />;
  return (
    <Screen>
      <Header
        back
        title={episodeName(episode, hidden, locale)}
        subtitle={dotted(show.name, episodeCode(episode, locale))}
        actions={<IconButton icon="share" label={t("tv.shareEpisode")} onPress={() => sharing.mutate()} />}
      />
      {episode.stillPath && !hidden && (
        <View
          aria-hidden
          className="aspect-video justify-center overflow-hidden rounded-card"
          style={{ backgroundColor: placeholderColor(show.id) }}
        >
          <Text variant="display" align="center" className="text-white">
            {episodeCode(episode, locale)}
          </Text>
          <Picture path={episode.stillPath} width={544} />
        </View>
      )}
      <Card className="py-0.5">
        <Row
          title={aired && !episode.airDate ? t("tv.dateUnknown") : airsWhenInFull(episode, viewer, locale, originCity)}
          detail={episode.runtime ? duration(episode.runtime, locale) : null}
          end={
            <Badge
              label={aired ? t("tv.aired") : daysAway(episode, viewer, locale)}
              tone={aired ? "quiet" : "accent"}
            />
          }
        />
      </Card>
      {hidden && (
        <Notice
          icon="lock"
          text={t("tv.spoilersHidden")}
          action={{ label: t("tv.reveal"), onPress: () => setRevealed(true) }}
        />
      )}
      {episode.overview && !hidden && <Text>{episode.overview}</Text>}
      {(mark || canBeMarked(episode, viewer)) && (
        <Button
          kind={mark ? "secondary" : "primary"}
          label={t(mark ? "tv.markUnwatched" : "tv.markWatched")}
          onPress={toggle.onPress}
        />
      )}
      {upToHere.some((id) => id !== episode.id && !isWatched(id)) && (
        <Button
          kind="secondary"
          label={t("tv.markUpToHere")}
          onPress={() => setMarks({ showId: show.id, episodeIds: upToHere, watched: true })}
        />
      )}
      {mark && <DateWatched mark={mark} />}
      <SyncProblems />
      <CardList>
        {previous && <Neighbour label={t("tv.previousEpisode")} episode={previous} />}
        {next && <Neighbour label={t("tv.nextEpisode")} episode={next} />}
        <Row
          title={show.name}
          detail={t("tv.allEpisodes")}
          start={<Poster title={show} width={32} />}
          onPress={() => go.popTo("Title", { id: show.id, season: episode.season })}
        />
      </CardList>
    </Screen>
  );
}

export function EpisodeScreen({
  route: {
    params: { id },
  },
}: ScreenProps<"Episode">): ReactElement {
  const { page, query } = useEpisode(id);
  useLiveSync("watched-episodes");
  if (!page) return <WaitingScreen query={query} />;
  return <Page key={id} page={page} confirmed={query.isSuccess && query.isFetchedAfterMount} />;
}
