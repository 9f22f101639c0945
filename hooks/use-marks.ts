import { selectionAsync } from "expo-haptics";
import { useCallback } from "react";
import { useClock } from "@/lib/api/clock";
import { showToast } from "@/lib/device/toast";
import { dotted } from "@/lib/i18n/phrases";
import { i18n } from "@/lib/i18n/translator";
import { editRecords, useSynced } from "@/lib/sync/engine";
import type { WatchedEpisode } from "@/shared/contracts/sync";
import { useUser } from "./use-api";
import { useSignedIn } from "./use-signed-in";

/** `what` names the episodes in the toast, where the screen no longer shows them. */
type Marking = { showId: number; episodeIds: number[]; watched: boolean; what?: string };

export function useMark(episodeId: number): WatchedEpisode | undefined {
  return useSynced((synced) => synced["watched-episodes"].get(String(episodeId)));
}

export function useIsWatched(): (episodeId: number) => boolean {
  const marks = useSynced((synced) => synced["watched-episodes"]);
  return useCallback((episodeId) => marks.has(String(episodeId)), [marks]);
}

export function useIsSpoiler(episodeId: number): boolean {
  const mark = useMark(episodeId);
  return Boolean(useUser()?.hideSpoilers) && !mark;
}

function markWithUndo({ showId, episodeIds, watched, what }: Marking): void {
  const marks = useSynced.getState()["watched-episodes"];
  const watchedAt = new Date(useClock.getState().now).toISOString();
  const changing = episodeIds
    .map(String)
    .filter((id) => marks.has(id) !== watched)
    .map((id) => marks.get(id) ?? { id, showId, watchedAt });
  if (changing.length === 0) return;
  const setWatched = (isWatched: boolean): void => {
    const edits = changing.map((mark) => ({ ...mark, deleted: !isWatched }));
    editRecords("watched-episodes", edits);
  };
  setWatched(watched);
  selectionAsync().catch(() => undefined);
  showToast({
    text: dotted(what, i18n.t(watched ? "tv.marked" : "tv.unmarked", { count: changing.length })),
    action: { label: i18n.t("common.undo"), run: () => setWatched(!watched) },
  });
}

/** Marks or unmarks episodes, and offers to undo exactly those that changed, with their dates. */
export function useMarking(): (marking: Marking) => void {
  const whenSignedIn = useSignedIn();
  return (marking) => whenSignedIn(() => markWithUndo(marking));
}

/** A day is kept as its noon on this device, so that it stays the same day in nearby zones. */
export function setDateWatched(mark: WatchedEpisode, date: string): void {
  const noon = new Date(`${date}T12:00:00`);
  const watchedAt = new Date(Math.min(+noon, useClock.getState().now)).toISOString();
  editRecords("watched-episodes", [{ ...mark, watchedAt }]);
}
