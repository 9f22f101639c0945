import type { ReactElement } from "react";
import { TitleSearch } from "@/components/titles/title-search";
import { Header, Screen } from "@/components/ui/screen";
import { EmptyState } from "@/components/ui/states";
import { useLocale } from "@/hooks/use-locale";

export function SearchScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Screen>
      <Header back title={t("search.title")} />
      <TitleSearch
        canAsk
        hint={t("search.hint")}
        idle={<EmptyState icon="search" title={t("search.start")} text={t("search.startText")} />}
      />
    </Screen>
  );
}
