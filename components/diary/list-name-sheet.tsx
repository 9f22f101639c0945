import type { ReactElement, ReactNode } from "react";
import { useLocale } from "@/hooks/use-locale";
import { MAX_LIST_NAME_LENGTH, storable } from "@/shared/rules/diary";
import { PromptSheet } from "../ui/sheet";

type Props = { title: string; initial?: string; onName(name: string): void; onClose(): void; children?: ReactNode };

export function ListNameSheet({ onName, ...sheet }: Props): ReactElement {
  const { t } = useLocale();
  return (
    <PromptSheet
      field={{ label: t("lists.name"), maxLength: MAX_LIST_NAME_LENGTH, autoCapitalize: "sentences" }}
      confirm={t("common.save")}
      onSubmit={async (name) => onName(storable(name).replace(/\s+/g, " "))}
      {...sheet}
    />
  );
}
