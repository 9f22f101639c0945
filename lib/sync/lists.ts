import type { TitleKind, TitleRef } from "@/shared/contracts/common";
import type { Collection, DiaryEntry, Records, TierList, Watchlist, WatchlistItem } from "@/shared/contracts/sync";
import { watchlistItemId } from "@/shared/rules/merge";
import { emptyTiers, placeItem, tierOf } from "@/shared/rules/tiers";
import { changeRecord, editRecords, undelete, useSynced } from "./engine";
import { newId } from "@/lib/device/new-id";
import { showToast } from "@/lib/device/toast";
import { i18n } from "@/lib/i18n/translator";

/** Only what a synced record keeps of a title, whatever page it came from. */
export function refOf({ id, kind, name, posterPath, year }: TitleRef): TitleRef {
  return { id, kind, name, posterPath, year };
}

/** What to call a record in a message about it. */
export function nameOfRecord(record: Records[Collection]): string {
  if ("name" in record) return record.name || "…";
  if ("title" in record) return record.title.name;
  return i18n.t("showId" in record ? "sync.marks" : "sync.games");
}

export function inOrder<T extends { id: string; position: number }>(records: Iterable<T>): T[] {
  return [...records].sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));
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

/** New lists go last. Returns its id. */
export function createList(name: string): string {
  const id = newId();
  const position = (inOrder(useSynced.getState().watchlists.values()).at(-1)?.position ?? 0) + 1;
  editRecords("watchlists", [{ id, name, position, deleted: false }]);
  return id;
}

export function deleteList(list: Watchlist): void {
  editRecords(
    "watchlist-items",
    itemsOf(list.id).map((item) => ({ ...item, deleted: true })),
  );
  changeRecord("watchlists", list, { deleted: true });
}

export function deleteWithUndo(collection: "diary" | "watchlist-items", record: DiaryEntry | WatchlistItem): void {
  changeRecord(collection, record, { deleted: true });
  showToast({
    text: i18n.t("diary.removed", { name: record.title.name }),
    action: { label: i18n.t("common.undo"), run: () => undelete(collection, record.id) },
  });
}

/** Returns its id. */
export function createTierList(name: string, kind: TitleKind, first: TitleRef[] = []): string {
  const id = newId();
  const tiers = { ...emptyTiers<TitleRef>(), unranked: first.map(refOf) };
  editRecords("tierlists", [{ id, name, kind, tiers, version: 1, deleted: false }]);
  return id;
}

/** Into the tray, unless it is ranked already. */
export function addToTierList(list: TierList, title: TitleRef): void {
  if (tierOf(list.tiers, title.id)) return;
  const tiers = placeItem(list.tiers, refOf(title), "unranked");
  if (tiers === list.tiers) showToast({ text: i18n.t("errors.too_large") });
  else changeRecord("tierlists", list, { tiers });
}
