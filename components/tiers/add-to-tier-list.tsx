import { useState, type ReactElement } from "react";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { addToTierList } from "@/lib/sync/lists";
import { useSynced } from "@/lib/sync/engine";
import type { TitleRef } from "@/shared/contracts/common";
import { Button } from "../ui/button";
import { CardList } from "../ui/card";
import { Row } from "../ui/row";
import { Sheet } from "../ui/sheet";
import { NewTierListSheet } from "./new-tier-list";

export function AddToTierListSheet({ title, onClose }: { title: TitleRef; onClose(): void }): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const lists = [...useSynced((synced) => synced.tierlists).values()].filter(({ kind }) => kind === title.kind);
  const [hadNone] = useState(lists.length === 0);
  const [creating, setCreating] = useState(false);
  function open(id: string): void {
    onClose();
    go.push("TierList", { id });
  }
  if (hadNone) return <NewTierListSheet first={title} onCreated={open} onClose={onClose} />;
  return (
    <Sheet title={t("tiers.addTo")} onClose={onClose}>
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
      <Button kind="secondary" label={t("tiers.new")} onPress={() => setCreating(true)} />
      {/* Within this sheet, since iOS cannot show one while another is closing. */}
      {creating && <NewTierListSheet first={title} onCreated={open} onClose={() => setCreating(false)} />}
    </Sheet>
  );
}
