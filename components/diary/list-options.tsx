import { useState, type ReactElement } from "react";
import { useLocale } from "@/hooks/use-locale";
import { Button } from "../ui/button";
import { ConfirmSheet } from "../ui/sheet";
import { ListNameSheet } from "./list-name-sheet";

/** Rename and delete, for a watchlist or a tier list. */
export function ListOptions({
  name,
  onName,
  onDelete,
}: {
  name: string;
  onName(name: string): void;
  onDelete(): void;
}): ReactElement {
  const { t } = useLocale();
  const [asking, setAsking] = useState<"rename" | "delete" | null>(null);
  const onClose = (): void => setAsking(null);
  return (
    <>
      <Button kind="secondary" label={t("lists.rename")} onPress={() => setAsking("rename")} />
      <Button kind="danger" label={t("lists.delete")} onPress={() => setAsking("delete")} />
      {asking === "rename" && (
        <ListNameSheet title={t("lists.rename")} initial={name} onName={onName} onClose={onClose} />
      )}
      {asking === "delete" && (
        <ConfirmSheet
          title={t("lists.delete")}
          text={t("lists.deleteText", { name })}
          confirm={t("common.delete")}
          onConfirm={async () => onDelete()}
          onClose={onClose}
        />
      )}
    </>
  );
}
