import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { addToList } from "@/lib/sync/lists";
import { editRecords, syncNow, useSynced } from "@/lib/sync/engine";
import { localPush } from "@/services/local-push";
import type { TitleRef } from "@/shared/contracts/common";
import type { Collection, WatchlistItem } from "@/shared/contracts/sync";
import { WATCH_LATER, watchlistItemId } from "@/shared/rules/merge";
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
