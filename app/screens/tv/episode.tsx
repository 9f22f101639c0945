import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { SyncProblems } from "@/components/sync/sync-state";
import { Button, IconButton } from "@/components/ui/button";
import { Card, CardList } from "@/components/ui/card";
import { Badge } from "@/components/ui/chip";
import { Picture, Poster } from "@/components/ui/picture";
import { Row } from "@/components/ui/row";
import { Header, Screen } from "@/components/ui/screen";
import { Notice } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { WaitingScreen } from "@/components/ui/waiting-screen";
import { useAction, useRead } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { useIsSpoiler, useShow } from "@/hooks/use-shows";
import { useIsWatched, useLiveSync, useMarkWatched } from "@/hooks/use-synced";
import { useViewer } from "@/hooks/use-time";
import { airsWhenInFull, daysAway, episodeCode, episodeName } from "@/lib/i18n/episode-phrases";
import type { ScreenProps } from "@/lib/device/navigation";
import { dotted } from "@/lib/i18n/phrases";
import { SERVER_URL } from "@/lib/api/server-url";
import { shareText } from "@/lib/device/share";
import { showToast } from "@/lib/device/toast";
import type { Episode, EpisodePage } from "@/shared/contracts/tv";
import { airState } from "@/shared/rules/episodes";
import { airedEpisodes, airedThrough } from "@/shared/rules/progress";

function Neighbour({ label, episode }: { label: string; episode: Episode }): ReactElement {
  const locale = useLocale();
  const go = useGo();
  const detail = dotted(episodeCode(episode, locale), !useIsSpoiler(episode.id) && episode.name);
  return <Row title={label} detail={detail} onPress={() => go.setParams({ id: episode.id })} />;
}

function Page({ page: { show, episode, previous, next } }: { page: EpisodePage }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const go = useGo();
  const viewer = useViewer();
  const isWatched = useIsWatched();
  const mark = useMarkWatched(show.id);
  const outline = useShow(show.id).data;
  const [revealed, setRevealed] = useState(false);
  const hidden = useIsSpoiler(episode.id) && !revealed;
  const watched = isWatched(episode.id);
  const aired = airState(episode, viewer) === "aired";
  const upToHere = outline ? airedThrough(airedEpisodes(outline, viewer), episode.id) : [];
  const sharing = useAction(async () => {
    if ((await shareText(`${SERVER_URL}/episode/${episode.id}`)) === "copied") showToast({ text: t("common.copied") });
  });

  return (
    <Screen>
      <Header
        back
        title={episodeName(episode, hidden, locale)}
        subtitle={dotted(show.name, episodeCode(episode, locale))}
        actions={<IconButton icon="share" label={t("tv.shareEpisode")} onPress={() => sharing.mutate()} />}
      />
      {episode.stillPath && !hidden && (
        <View className="aspect-video overflow-hidden rounded-card bg-raised">
          <Picture path={episode.stillPath} width={544} />
        </View>
      )}
      <Card className="py-0.5">
        <Row
          title={airsWhenInFull(episode, viewer, locale)}
          detail={episode.runtime ? t("time.runtime", { minutes: episode.runtime }) : null}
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
      {(aired || watched) && (
        <Button
          kind={watched ? "secondary" : "primary"}
          label={t(watched ? "tv.markUnwatched" : "tv.markWatched")}
          onPress={() => mark([episode.id], !watched)}
        />
      )}
      {upToHere.some((id) => id !== episode.id && !isWatched(id)) && (
        <Button kind="secondary" label={t("tv.markUpToHere")} onPress={() => mark(upToHere, true)} />
      )}
      <SyncProblems />
      <CardList>
        {previous && <Neighbour label={t("tv.previousEpisode")} episode={previous} />}
        {next && <Neighbour label={t("tv.nextEpisode")} episode={next} />}
        <Row
          title={show.name}
          detail={t("tv.allEpisodes")}
          start={<Poster title={show} width={32} />}
          onPress={() => go.popTo("Title", { id: show.id })}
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
  const query = useRead("GET /episodes/{id}", { params: { id } });
  useLiveSync("watched-episodes");
  return query.data ? <Page key={id} page={query.data} /> : <WaitingScreen query={query} />;
}
