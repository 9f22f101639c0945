import { useState, type ReactElement } from "react";
import { useLocale } from "@/hooks/use-locale";
import { createTierList } from "@/lib/sync/lists";
import type { TitleKind } from "@/shared/contracts/common";
import { ListNameSheet } from "../diary/list-name-sheet";
import { Segmented } from "../ui/segmented";

const KINDS = ["movie", "tv", "person"] as const;

export function NewTierListSheet({
  onCreated,
  onClose,
}: {
  onCreated(id: string): void;
  onClose(): void;
}): ReactElement {
  const { t } = useLocale();
  const [kind, setKind] = useState<TitleKind>("movie");
  return (
    <ListNameSheet title={t("tiers.new")} onName={(name) => onCreated(createTierList(name, kind))} onClose={onClose}>
      <Segmented
        value={kind}
        onChange={setKind}
        options={KINDS.map((value) => ({ value, label: t(`title.kind.${value}`) }))}
      />
    </ListNameSheet>
  );
}
