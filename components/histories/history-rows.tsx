import type { ReactElement } from "react";
import { useGo } from "@/hooks/use-go";
import { useExport } from "@/hooks/use-histories";
import { useLocale } from "@/hooks/use-locale";
import { CardList } from "../ui/card";
import { Icon } from "../ui/icon";
import { Row } from "../ui/row";

/** Profile's ways in and out for a user's data. */
export function HistoryRows(): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const exporting = useExport();
  return (
    <CardList>
      <Row title={t("imports.title")} detail={t("imports.from")} onPress={() => go.push("Imports")} />
      <Row
        title={t("imports.export")}
        detail={t(exporting.isPending ? "imports.exporting" : "imports.exportText")}
        end={<Icon name="download" tone="quiet" size={18} />}
        onPress={() => exporting.mutate()}
      />
    </CardList>
  );
}
