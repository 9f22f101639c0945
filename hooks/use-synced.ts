import { useFocusEffect } from "@react-navigation/native";
import { selectionAsync } from "expo-haptics";
import { useCallback } from "react";
import { addToList } from "@/lib/sync/lists";
import { editRecords, syncNow, useSynced } from "@/lib/sync/engine";
import { showToast } from "@/lib/device/toast";
import { localPush } from "@/services/local-push";
import type { TitleRef } from "@/shared/contracts/common";
import type { Collection, WatchlistItem } from "@/shared/contracts/sync";
import { WATCH_LATER, watchlistItemId } from "@/shared/rules/merge";
import { useUser } from "./use-api";
import { useGo } from "./use-go";
import { useLocale } from "./use-locale";
import { useSignedIn } from "./use-signed-in";

/** For screens that show synced records: pulls on focus. While they are in view, the server's change signal asks for the rest. */
export function useLiveSync(...collections: Collection[]): void {
  const names = collections.join();
  useFocusEffect(useCallback(() => void syncNow(...(names.split(",") as Collection[])), [names]));
}

type WatchLater = { item: WatchlistItem | undefined; toggle(): void; toggleMuted(): void; toggleStopped(): void };

export function useWatchLater(title: TitleRef): WatchLater {
  const signedIn = useSignedIn();
  const id = watchlistItemId(WATCH_LATER, title.id);
  const item = useSynced((synced) => synced["watchlist-items"].get(id));

  return {
    item,
    toggle() {
      if (item) return editRecords("watchlist-items", [{ ...item, deleted: true }]);
      signedIn(() => {
        addToList(WATCH_LATER, title);
        if (title.kind === "tv") void localPush.requestPermission();
      });
    },
    toggleMuted: () => item && editRecords("watchlist-items", [{ ...item, muted: !item.muted }]),
    toggleStopped: () => item && editRecords("watchlist-items", [{ ...item, stopped: !item.stopped }]),
  };
}

export function useIsWatched(): (episodeId: number) => boolean {
  const marks = useSynced((synced) => synced["watched-episodes"]);
  return useCallback((episodeId) => marks.has(String(episodeId)), [marks]);
}

/** Marks or unmarks episodes, and offers to undo exactly those that changed. */
export function useMarkWatched(showId: number): (episodeIds: number[], watched: boolean) => void {
  const user = useUser();
  const go = useGo();
  const { t } = useLocale();
  return (episodeIds, watched) => {
    if (!user) return go.navigate("SignIn");
    const ids = episodeIds.map(String).filter((id) => useSynced.getState()["watched-episodes"].has(id) !== watched);
    const set = (deleted: boolean): void =>
      editRecords(
        "watched-episodes",
        ids.map((id) => ({ id, showId, watchedAt: new Date().toISOString(), deleted })),
      );
    if (ids.length === 0) return;
    set(!watched);
    selectionAsync().catch(() => undefined);
    showToast({
      text: t(watched ? "tv.marked" : "tv.unmarked", { count: ids.length }),
      action: { label: t("common.undo"), run: () => set(watched) },
    });
  };
}
