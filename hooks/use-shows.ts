import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { useSynced } from "@/lib/sync/engine";
import type { Episode, ScheduledShow, Show } from "@/shared/contracts/tv";
import { WATCH_LATER, watchlistItemId } from "@/shared/rules/merge";
import { useRead, useUser } from "./use-api";
import { useViewer } from "./use-time";

export function useShow(id: number, enabled = true): UseQueryResult<Show> {
  return useRead("GET /tv/{id}/seasons", { params: { id }, query: { tz: useViewer().timeZone } }, { enabled });
}

export function useSeason(id: number, number: number | undefined): UseQueryResult<{ episodes: Episode[] }> {
  return useRead(
    "GET /tv/{id}/seasons/{number}",
    { params: { id, number: number ?? 0 } },
    { enabled: number !== undefined },
  );
}

/** The server's schedule, less any show that was unfollowed here and has not synced yet. */
export function useFollowedShows(): { query: UseQueryResult<unknown>; shows: ScheduledShow[] } {
  const query = useRead("GET /tv/schedule", {}, { enabled: useUser() !== null });
  const items = useSynced((synced) => synced["watchlist-items"]);
  const all = query.data?.shows;
  const shows = useMemo(
    () => all?.filter(({ show }) => items.has(watchlistItemId(WATCH_LATER, show.id))) ?? [],
    [all, items],
  );
  return { query, shows };
}

export function useIsSpoiler(episodeId: number): boolean {
  const watched = useSynced((synced) => synced["watched-episodes"].has(String(episodeId)));
  return Boolean(useUser()?.hideSpoilers) && !watched;
}
