import { i18n } from "@/lib/i18n/translator";
import type { Conflict } from "@/shared/contracts/sync";
import { MAX_LIST_NAME_LENGTH, storable } from "@/shared/rules/diary";
import { WATCH_LATER } from "@/shared/rules/merge";
import { editRecords, useSynced } from "./engine";
import { addToList, createList } from "./lists";

export function discardConflicts(conflicts: Conflict[]): void {
  editRecords(
    "conflicts",
    conflicts.map((conflict) => ({ ...conflict, deleted: true })),
  );
}

function nameOfCopy(name: string): string {
  return storable(storable(i18n.t("sync.copyOf", { name })).slice(0, MAX_LIST_NAME_LENGTH));
}

/** Makes each a record of its own. A title whose list is gone goes into a list of that name. */
export function keepCopies(conflicts: Conflict[]): void {
  const { watchlists } = useSynced.getState();
  const listIds = new Map([...watchlists.values()].map(({ id, name }) => [name, id]));

  function listNamed(name: string): string {
    const id = listIds.get(name) ?? createList(name);
    listIds.set(name, id);
    return id;
  }

  // A copy takes its conflict's id, so keeping it twice, or on two devices, makes one.
  for (const { id, reason, lost } of conflicts) {
    if (lost.collection === "diary") editRecords("diary", [{ ...lost.record, id }]);
    if (lost.collection === "watched-episodes") editRecords("watched-episodes", [lost.record]);
    if (lost.collection === "watchlists") listNamed(lost.record.name);
    if (lost.collection === "tierlists") {
      const name = reason === "deleted" ? lost.record.name : nameOfCopy(lost.record.name);
      editRecords("tierlists", [{ ...lost.record, id, name }]);
    }
    if (lost.collection === "watchlist-items") {
      const { listId, title } = lost.record;
      if (watchlists.has(listId)) addToList(listId, title);
      else addToList(lost.listName ? listNamed(lost.listName) : WATCH_LATER, title);
    }
  }
  discardConflicts(conflicts);
}
