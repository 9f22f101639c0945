import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { queryKey } from "@/lib/api/queries";
import type { KeptGuide } from "@/lib/device/guide-shelf";
import { keepMeanwhile, refreshGuides, useGuides } from "@/lib/device/guides";
import { useSynced } from "@/lib/sync/engine";
import { itemsOf, refOf } from "@/lib/sync/lists";
import type { Title } from "@/shared/contracts/catalog";
import type { Season } from "@/shared/contracts/guide";
import type { WatchlistItem } from "@/shared/contracts/sync";
import type { Episode } from "@/shared/contracts/tv";
import { unpackGuide, type Guide } from "@/shared/rules/guide";
import { fromRuns } from "@/shared/rules/id-runs";
import { WATCH_LATER, watchlistItemId } from "@/shared/rules/merge";
import { useRead } from "./use-api";

/** The followed shows. While it is enabled, one request keeps all their episode lists up to date. */
export function useFollows(enabled = true): { follows: WatchlistItem[]; query: UseQueryResult<null> } {
  const items = useSynced((synced) => synced["watchlist-items"]);
  const follows = useMemo(() => itemsOf(WATCH_LATER, items).filter(({ title }) => title.kind === "tv"), [items]);
  const ids = follows.map(({ title }) => title.id).sort((a, b) => a - b);
  const query = useQuery({
    queryKey: [...queryKey("POST /tv/guides", { body: { shows: [] }, query: {} }), ids.join()],
    queryFn: () => refreshGuides(ids),
    enabled: enabled && ids.length > 0,
    // The lists are kept elsewhere, so an answer for an earlier set of shows says nothing about them.
    gcTime: 0,
    meta: { saved: false },
  });
  return { follows, query };
}

/** The fullest list of a show's episodes that the device has: its own if the show is followed, or else the page's. */
export function useGuide(showId: number, title: Title | undefined): { guide?: Guide; kept?: KeptGuide } {
  const followed = useSynced((synced) => synced["watchlist-items"].has(watchlistItemId(WATCH_LATER, showId)));
  const kept = useGuides(({ guides }) => (followed ? guides.get(showId) : undefined));
  useFollows(followed);
  useEffect(() => {
    if (!followed || kept || !title?.guide) return;
    void keepMeanwhile({ show: refOf(title), status: title.status, guide: title.guide });
  }, [followed, kept, title]);
  const packed = kept?.revision ? kept.guide : (title?.guide ?? kept?.guide);
  return { guide: packed && unpackGuide(packed), kept };
}

/** A season's episodes in order. It asks the server only if the guide lacks some. */
export function useSeason(
  showId: number,
  guide: Guide,
  season: Season | undefined,
): { episodes?: Episode[]; query: UseQueryResult<unknown> } {
  const ids = useMemo(() => fromRuns(season?.episodeIds ?? []), [season]);
  const isListed = ids.every((id) => guide.episodes.has(id));
  const query = useRead(
    "GET /tv/{id}/seasons/{number}",
    { params: { id: showId, number: season?.number ?? 0 } },
    { enabled: !isListed },
  );
  const fetched = query.data?.episodes;
  const episodes = useMemo(() => {
    if (!isListed && !fetched) return undefined;
    const byId = new Map(fetched?.map((episode) => [episode.id, episode]));
    return ids.flatMap((id) => guide.episodes.get(id) ?? byId.get(id) ?? []);
  }, [fetched, guide, ids, isListed]);
  return { episodes, query };
}
