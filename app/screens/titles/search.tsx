import { useState, type ReactElement } from "react";
import { TitleRow } from "@/components/titles/title-row";
import { CardList } from "@/components/ui/card";
import { Input } from "@/components/ui/field";
import { Header, Screen } from "@/components/ui/screen";
import { EmptyState, Loaded } from "@/components/ui/states";
import { useRead } from "@/hooks/use-api";
import { useDebounced } from "@/hooks/use-debounced";
import { useLocale } from "@/hooks/use-locale";

const DEBOUNCE_MS = 300;

export function SearchScreen(): ReactElement {
  const { t } = useLocale();
  const [typed, setTyped] = useState("");
  const q = useDebounced(typed.trim(), DEBOUNCE_MS);
  const query = useRead("GET /search", { query: { q } }, { enabled: q !== "", saved: false, keepPrevious: true });
  return (
    <Screen>
      <Header back title={t("search.title")} />
      <Input
        autoFocus
        label={t("search.hint")}
        placeholder={t("search.hint")}
        inputMode="search"
        enterKeyHint="search"
        maxLength={200}
        value={typed}
        onChangeText={setTyped}
      />
      {q ? (
        <Loaded query={query}>
          {({ results }) =>
            results.length ? (
              <CardList>
                {results.map((title) => (
                  <TitleRow key={title.id} title={title} />
                ))}
              </CardList>
            ) : (
              <EmptyState icon="search" title={t("search.none")} text={t("search.noneText")} />
            )
          }
        </Loaded>
      ) : (
        <EmptyState icon="search" title={t("search.start")} text={t("search.startText")} />
      )}
    </Screen>
  );
}
