import type { TitleRef } from "@/shared/contracts/common";
import type { Records, TierList, Watchlist, WatchlistItem } from "@/shared/contracts/sync";
import { watchlistItemId } from "@/shared/rules/merge";
import { placeItem, tierOf } from "@/shared/rules/tiers";
import { editRecords, useSynced } from "./engine";
import { showToast } from "@/lib/device/toast";
import { i18n } from "@/lib/i18n/translator";

/** Only what a synced record keeps of a title, whatever page it came from. */
export function refOf({ id, kind, name, posterPath, year }: TitleRef): TitleRef {
  return { id, kind, name, posterPath, year };
}

export function inOrder<T extends { id: string; position: number }>(records: Iterable<T>): T[] {
  return [...records].sort((a, b) => a.position - b.position || a.id.localeCompare(b.id));
}

export function itemsOf(listId: string, all = useSynced.getState()["watchlist-items"]): WatchlistItem[] {
  return inOrder([...all.values()].filter((item) => item.listId === listId));
}

/** New items go first. */
export function addToList(listId: string, title: TitleRef): void {
  const id = watchlistItemId(listId, title.id);
  if (useSynced.getState()["watchlist-items"].has(id)) return;
  const position = (itemsOf(listId)[0]?.position ?? 0) - 1;
  editRecords("watchlist-items", [
    {
      id,
      listId,
      title: refOf(title),
      position,
      addedAt: new Date().toISOString(),
      muted: false,
      stopped: false,
      deleted: false,
    },
  ]);
}

export function deleteList(list: Watchlist): void {
  editRecords(
    "watchlist-items",
    itemsOf(list.id).map((item) => ({ ...item, deleted: true })),
  );
  editRecords("watchlists", [{ ...list, deleted: true }]);
}

export function reviseTierList(list: TierList, changes: Partial<TierList>): void {
  editRecords("tierlists", [{ ...list, ...changes, version: list.version + 1 }]);
}

export function deleteWithUndo<C extends "diary" | "watchlist-items">(collection: C, record: Records[C]): void {
  editRecords(collection, [{ ...record, deleted: true }]);
  showToast({
    text: i18n.t("diary.removed", { name: record.title.name }),
    action: { label: i18n.t("common.undo"), run: () => editRecords(collection, [record]) },
  });
}

/** Into the tray, unless it is ranked already. */
export function addToTierList(list: TierList, title: TitleRef): void {
  if (tierOf(list.tiers, title.id)) return;
  const tiers = placeItem(list.tiers, refOf(title), "unranked");
  if (tiers === list.tiers) showToast({ text: i18n.t("errors.too_large") });
  else reviseTierList(list, { tiers });
}
