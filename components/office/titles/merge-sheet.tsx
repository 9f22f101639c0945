import { useState, type ReactElement } from "react";
import { tellOutcome } from "@/hooks/use-office";
import { officeText as t } from "@/hooks/use-office-text";
import { api } from "@/lib/api/client";
import type { TitleRef } from "@/shared/contracts/common";
import { TitleSearch } from "../../titles/title-search";
import { Sheet } from "../../ui/sheet";
import { SheetForm } from "../form";

export function MergeSheet({ kept, onClose }: { kept: TitleRef; onClose(): void }): ReactElement {
  const [stray, setStray] = useState<TitleRef | null>(null);
  const merge = async ({ id }: TitleRef): Promise<void> =>
    tellOutcome(t("titles.merged"), await api("POST /admin/link", { body: { stray: `#${id}`, into: `#${kept.id}` } }));
  return (
    <Sheet title={t("titles.mergeInto", { name: kept.name })} onClose={onClose}>
      {stray ? (
        <SheetForm
          danger
          text={t("titles.mergeText", { stray: stray.name, kept: kept.name })}
          confirm={t("titles.mergeConfirm")}
          onSubmit={() => merge(stray)}
          onDone={onClose}
        />
      ) : (
        <TitleSearch hint={t("titles.findDuplicate")} kinds={[kept.kind]} onChoose={setStray} />
      )}
    </Sheet>
  );
}
