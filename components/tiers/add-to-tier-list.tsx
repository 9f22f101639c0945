import { useState, type ReactElement } from "react";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { useSynced } from "@/lib/sync/engine";
import { addToTierList, createTierList } from "@/lib/sync/lists";
import type { TitleRef } from "@/shared/contracts/common";
import { ListNameForm } from "../diary/list-name-sheet";
import { Button } from "../ui/button";
import { CardList } from "../ui/card";
import { Row } from "../ui/row";

/** A sheet's content. Naming a new list swaps it, since iOS can freeze when two sheets close together. */
export function AddToTierList({ title, onDone }: { title: TitleRef; onDone(): void }): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const lists = [...useSynced((synced) => synced.tierlists).values()].filter(({ kind }) => kind === title.kind);
  const [naming, setNaming] = useState(lists.length === 0);

  function open(id: string): void {
    onDone();
    go.push("TierList", { id });
  }

  if (naming) return <ListNameForm onName={(name) => open(createTierList(name, title.kind, [title]))} />;
  return (
    <>
      <CardList>
        {lists.map((list) => (
          <Row
            key={list.id}
            title={list.name}
            onPress={() => {
              addToTierList(list, title);
              open(list.id);
            }}
          />
        ))}
      </CardList>
      <Button kind="secondary" label={t("tiers.new")} onPress={() => setNaming(true)} />
    </>
  );
}
