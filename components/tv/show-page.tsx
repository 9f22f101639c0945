import type { FlashListRef } from "@shopify/flash-list";
import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo, useRef, useState, type ReactElement } from "react";
import { useLocale } from "@/hooks/use-locale";
import { useSeason } from "@/hooks/use-shows";
import { useIsWatched, useLiveSync } from "@/hooks/use-synced";
import { useViewer } from "@/hooks/use-time";
import { episodeCode } from "@/lib/i18n/episode-phrases";
import { ApiError } from "@/lib/api/http";
import { dotted } from "@/lib/i18n/phrases";
import type { Title } from "@/shared/contracts/catalog";
import type { Episode, Show } from "@/shared/contracts/tv";
import { plainDigits } from "@/shared/rules/digits";
import { outlookOf, SPECIALS } from "@/shared/rules/episodes";
import { airedEpisodes, upNext, type EpisodePlace } from "@/shared/rules/progress";
import { TitleAbout } from "../titles/title-about";
import { TitleHero } from "../titles/title-hero";
import { Card } from "../ui/card";
import { CardListScreen } from "../ui/screen";
import { PromptSheet } from "../ui/sheet";
import { Notice, Waiting } from "../ui/states";
import { EpisodeRow } from "./episode-row";
import { NextEpisodeCard } from "./next-episode-card";
import { SeasonBar } from "./season-bar";
import { SyncProblems } from "../sync/sync-state";

/** A season longer than this offers a jump to an episode. */
const LONG_SEASON = 24;

function UpNextCard({ showId, place }: { showId: number; place: EpisodePlace }): ReactElement | undefined {
  const locale = useLocale();
  const episode = useSeason(showId, place.season).data?.episodes.find(({ id }) => id === place.id);
  return (
    episode && (
      <Card className="py-0.5" testID="up-next">
        <EpisodeRow
          showId={showId}
          episode={episode}
          kicker={dotted(locale.t("tv.upNext"), episodeCode(episode, locale))}
        />
      </Card>
    )
  );
}

export function ShowPage({ title, query }: { title: Title; query: UseQueryResult<Show> }): ReactElement {
  const { t } = useLocale();
  const viewer = useViewer();
  const isWatched = useIsWatched();
  const list = useRef<FlashListRef<Episode>>(null);
  const [chosen, setChosen] = useState<number>();
  const [jumping, setJumping] = useState(false);
  useLiveSync("watchlist-items", "watched-episodes");

  const show = query.data;
  const aired = useMemo(() => (show ? airedEpisodes(show, viewer) : []), [show, viewer]);
  const forYou = useMemo(
    () => (aired.some(({ id }) => isWatched(id)) ? upNext(aired, isWatched) : null),
    [aired, isWatched],
  );
  const { next, last } = outlookOf(show?.nearby ?? [], viewer);
  // The season that matters now is settled once, so that marking episodes never moves the page.
  const opening =
    forYou?.season ?? next?.season ?? last?.season ?? show?.seasons.find(({ number }) => number !== SPECIALS)?.number;
  if (chosen === undefined && opening !== undefined) setChosen(opening);
  const season = show?.seasons.find(({ number }) => number === (chosen ?? opening)) ?? show?.seasons.at(-1);
  const listing = useSeason(title.id, season?.number);
  const episodes = listing.data?.episodes ?? [];
  const withStills = episodes.some((episode) => episode.stillPath);

  async function jump(typed: string): Promise<void> {
    const index = episodes.findIndex(({ number }) => number === Number(plainDigits(typed)));
    if (index < 0) throw new ApiError("not_found");
    await list.current?.scrollToIndex({ index, viewPosition: 0.3 });
  }

  return (
    <>
      <CardListScreen
        listRef={list}
        data={episodes}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => (
          <EpisodeRow showId={title.id} episode={item} isNext={item.id === next?.id} withStill={withStills} />
        )}
        above={
          <>
            <TitleHero title={title} />
            {show ? <NextEpisodeCard show={show} /> : <Waiting query={query} />}
            {forYou && <UpNextCard showId={title.id} place={forYou} />}
            <SyncProblems />
            {show && season && (
              <SeasonBar
                showId={title.id}
                seasons={show.seasons}
                selected={season}
                airedIds={aired.filter((episode) => episode.season === season.number).map(({ id }) => id)}
                onSelect={setChosen}
                onJump={episodes.length > LONG_SEASON ? () => setJumping(true) : undefined}
              />
            )}
            {season && !listing.data && <Waiting query={listing} />}
            {show && !season?.episodeCount && <Notice icon="tv" text={t("tv.noEpisodes")} />}
          </>
        }
        below={<TitleAbout title={title} />}
      />
      {jumping && (
        <PromptSheet
          title={t("tv.jump")}
          field={{ label: t("tv.episodeNumber"), inputMode: "numeric", maxLength: 5 }}
          confirm={t("tv.go")}
          messages={{ not_found: t("tv.noSuchEpisode") }}
          onSubmit={jump}
          onClose={() => setJumping(false)}
        />
      )}
    </>
  );
}
