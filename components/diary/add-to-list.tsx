import { useState, type ReactElement } from "react";
import { useLocale } from "@/hooks/use-locale";
import { changeRecord, useSynced } from "@/lib/sync/engine";
import { addToList, createList, inOrder } from "@/lib/sync/lists";
import type { TitleRef } from "@/shared/contracts/common";
import { WATCH_LATER, watchlistItemId } from "@/shared/rules/merge";
import { Button } from "../ui/button";
import { CardList } from "../ui/card";
import { SwitchRow } from "../ui/row";
import { ListNameForm } from "./list-name-sheet";

/** A sheet's content: each of the user's lists, with a switch for whether the title is on it. */
export function AddToList({ title, onDone }: { title: TitleRef; onDone(): void }): ReactElement {
  const { t } = useLocale();
  const lists = inOrder(useSynced((synced) => synced.watchlists).values());
  const items = useSynced((synced) => synced["watchlist-items"]);
  const [naming, setNaming] = useState(false);

  function create(name: string): void {
    addToList(createList(name), title);
    setNaming(false);
  }

  if (naming) return <ListNameForm onName={create} />;
  return (
    <>
      <CardList>
        {[{ id: WATCH_LATER, name: t("diary.watchLater") }, ...lists].map(({ id, name }) => {
          const item = items.get(watchlistItemId(id, title.id));
          const toggle = (): void =>
            item ? changeRecord("watchlist-items", item, { deleted: true }) : addToList(id, title);
          return <SwitchRow key={id} title={name} value={item !== undefined} onChange={toggle} />;
        })}
      </CardList>
      <Button kind="secondary" label={t("lists.new")} onPress={() => setNaming(true)} />
      <Button label={t("common.done")} onPress={onDone} />
    </>
  );
}
