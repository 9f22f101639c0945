import type { ReactElement } from "react";
import { Header, Screen } from "@/components/ui/screen";
import { officeText as t } from "@/hooks/use-office-text";

export function OfficeScreen(): ReactElement {
  return (
    <Screen>
      <Header back title={t("shell.title")} />
    </Screen>
  );
}
