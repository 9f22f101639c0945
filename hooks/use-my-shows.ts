import { useFocusEffect } from "@react-navigation/native";
import { replaceEqualDeep, type UseQueryResult } from "@tanstack/react-query";
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from "react";
import { useGuides } from "@/lib/device/guides";
import { useSynced } from "@/lib/sync/engine";
import { unpackGuide } from "@/shared/rules/guide";
import { NO_GUIDE, showToday, upNextOrder, withProgress, type MyShow } from "@/shared/rules/my-shows";
import { useOnline } from "./use-api";
import { useFollows } from "./use-shows";
import { useLiveSync } from "./use-synced";
import { useViewer } from "./use-time";

/** Every followed show and how far the viewer is, worked out on the device. Null until there is a list to show. */
export function useMyShows(): { shows: MyShow[] | null; query: UseQueryResult<unknown> } {
  const { follows, query } = useFollows();
  const guides = useGuides((state) => state.guides);
  const marks = useSynced((synced) => synced["watched-episodes"]);
  const awaitsMarks = useSynced(({ unloaded, failed }) => unloaded.includes("watched-episodes") && !failed);
  const online = useOnline();
  const viewer = useViewer();
  useLiveSync("watchlist-items", "watched-episodes");

  const today = useMemo(
    () =>
      follows.map(({ title, stopped }) => {
        const { show = title, status = null, guide } = guides.get(title.id) ?? {};
        return showToday({ show, status, stopped, guide: guide ? unpackGuide(guide) : NO_GUIDE }, viewer);
      }),
    [follows, guides, viewer],
  );
  const shows = useMemo(() => today.map((show) => withProgress(show, marks)), [today, marks]);
  const awaitsLists = guides.size === 0 && !query.isFetched;
  const isWaiting = follows.length > 0 && (awaitsLists || (awaitsMarks && online));
  return { shows: isWaiting ? null : shows, query };
}

/**
 * The shows being watched. After `hold`, each keeps its place, even when it is caught up, so that nothing moves under
 * a finger. That ends when the screen is left, or `view` changes.
 */
export function useUpNext(shows: MyShow[], view?: string): { upNext: MyShow[]; hold(): void } {
  const [heldIds, setHeldIds] = useState<number[]>();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a change of view must run the clean-up
  useFocusEffect(useCallback(() => () => setHeldIds(undefined), [view]));
  const upNext = useMemo(() => upNextOrder(shows, heldIds), [shows, heldIds]);
  const shown = useRef(upNext);
  useLayoutEffect(() => {
    shown.current = upNext;
  });
  const hold = useCallback(() => {
    const ids = shown.current.map(({ show }) => show.id);
    setHeldIds((before) => replaceEqualDeep(before, ids));
  }, []);
  return { upNext, hold };
}
