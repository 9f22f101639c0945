import type { FlashListRef } from "@shopify/flash-list";
import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo, useRef, useState, type ReactElement } from "react";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { useIsWatched } from "@/hooks/use-marks";
import { useSeason } from "@/hooks/use-shows";
import { useLiveSync, useWatchLater } from "@/hooks/use-synced";
import { useViewer } from "@/hooks/use-time";
import { ApiError } from "@/lib/api/http";
import { placeInShow } from "@/lib/i18n/episode-phrases";
import type { Title } from "@/shared/contracts/catalog";
import type { Episode } from "@/shared/contracts/tv";
import { plainDigits } from "@/shared/rules/digits";
import { outlookOf } from "@/shared/rules/episodes";
import { specialsLast, nearbyIn, seasonHolding, type Guide } from "@/shared/rules/guide";
import { airedAmong, progressOf } from "@/shared/rules/progress";
import { SyncProblems } from "../sync/sync-state";
import { TitleAbout } from "../titles/title-about";
import { TitleHero, type KnownTitle } from "../titles/title-hero";
import { Card } from "../ui/card";
import { Row } from "../ui/row";
import { CardListScreen } from "../ui/screen";
import { Segmented } from "../ui/segmented";
import { Notice, Waiting } from "../ui/states";
import { EpisodeRow } from "./episode-row";
import { NextEpisodeCard } from "./next-episode-card";
import { SeasonBar } from "./season-bar";
import { SeasonChips } from "./season-chips";

const TABS = ["episodes", "about"] as const;

type Props = { title: KnownTitle; guide: Guide; details: UseQueryResult<Title>; chosenSeason: number | undefined };

export function ShowPage({ title, guide, details, chosenSeason }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const go = useGo();
  const viewer = useViewer();
  const list = useRef<FlashListRef<Episode>>(null);
  const [tab, setTab] = useState<(typeof TABS)[number]>("episodes");
  useLiveSync("watchlist-items", "watched-episodes");

  const outlook = useMemo(() => outlookOf(nearbyIn(guide, viewer.now), viewer), [guide, viewer]);
  const airedIds = useMemo(
    () => new Set([guide.regularIds, guide.specialIds].flatMap((ids) => airedAmong(guide, ids, viewer))),
    [guide, viewer],
  );
  const { furthestId, leftIds } = progressOf(guide, airedIds, useIsWatched());
  const upNextId = furthestId === null ? undefined : leftIds[0];
  const upNextSeason = upNextId === undefined ? undefined : seasonHolding(guide, upNextId);
  const isToBegin = Boolean(useWatchLater(title).item) && furthestId === null;

  // The season that matters now is settled once, so that marking episodes never moves the page.
  const [opening] = useState(upNextSeason?.number ?? (outlook.next ?? (isToBegin ? null : outlook.last))?.season);
  const seasons = new Map(guide.seasons.map((one) => [one.number as number | undefined, one]));
  const season = seasons.get(chosenSeason) ?? seasons.get(opening) ?? specialsLast(guide.seasons)[0];
  const { episodes, query } = useSeason(title.id, guide, season);
  const choose = (number: number): void => go.setParams({ season: number });

  async function jump(typed: string): Promise<void> {
    const index = episodes?.findIndex(({ number }) => number === Number(plainDigits(typed))) ?? -1;
    if (index < 0) throw new ApiError("not_found");
    await list.current?.scrollToIndex({ index, viewPosition: 0.3 });
  }

  const about = details.data ? <TitleAbout title={details.data} /> : <Waiting query={details} />;
  const aboveEpisodes = (
    <>
      {season && <SeasonChips seasons={guide.seasons} selected={season} onSelect={choose} />}
      {season?.episodeCount ? (
        <SeasonBar showId={title.id} season={season} airedIds={airedIds} onJump={jump} />
      ) : (
        <Notice icon="tv" text={t("tv.noEpisodes")} />
      )}
      {!episodes && <Waiting query={query} />}
    </>
  );

  return (
    <CardListScreen
      listRef={list}
      data={tab === "episodes" ? episodes : undefined}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => (
        <EpisodeRow
          showId={title.id}
          episode={item}
          aired={airedIds.has(item.id)}
          // An undated episode beyond a dated one that is still to come is marked on its own page.
          offersTick={airedIds.has(item.id) || (item.airDate === null && !outlook.next)}
          isUpNext={item.id === upNextId}
        />
      )}
      above={
        <>
          <TitleHero title={title} />
          <NextEpisodeCard outlook={outlook} status={title.status ?? null} />
          <Segmented
            options={TABS.map((value) => ({ value, label: t(`tv.tab.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          {tab === "about" ? about : aboveEpisodes}
        </>
      }
      // What a tick can bring up goes under the list, where it moves nothing.
      below={
        <>
          {tab === "episodes" && upNextId && upNextSeason && upNextSeason !== season && (
            <Card className="py-0" testID="up-next">
              <Row
                title={t("shows.next")}
                detail={placeInShow(guide, upNextId, locale)}
                onPress={() => choose(upNextSeason.number)}
              />
            </Card>
          )}
          <SyncProblems />
        </>
      }
    />
  );
}
