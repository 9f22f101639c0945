import { useState, type ReactElement } from "react";
import { useLocale } from "@/hooks/use-locale";
import { refOf } from "@/lib/sync/lists";
import { newId } from "@/lib/device/new-id";
import { editRecords } from "@/lib/sync/engine";
import type { TitleKind, TitleRef } from "@/shared/contracts/common";
import { emptyTiers } from "@/shared/rules/tiers";
import { ListNameSheet } from "../diary/list-name-sheet";
import { Segmented } from "../ui/segmented";

const KINDS = ["movie", "tv", "person"] as const;

/** With a first item, the list is of that item's kind. */
export function NewTierListSheet({
  first,
  onCreated,
  onClose,
}: {
  first?: TitleRef;
  onCreated(id: string): void;
  onClose(): void;
}): ReactElement {
  const { t } = useLocale();
  const [kind, setKind] = useState<TitleKind>(first?.kind ?? "movie");
  function create(name: string): void {
    const id = newId();
    editRecords("tierlists", [
      { id, name, kind, tiers: { ...emptyTiers(), unranked: first ? [refOf(first)] : [] }, version: 1, deleted: false },
    ]);
    onCreated(id);
  }
  return (
    <ListNameSheet title={t("tiers.new")} onName={create} onClose={onClose}>
      {!first && (
        <Segmented
          value={kind}
          onChange={setKind}
          options={KINDS.map((value) => ({ value, label: t(`title.kind.${value}`) }))}
        />
      )}
    </ListNameSheet>
  );
}
