import { useState, type ReactElement } from "react";
import { useRead } from "@/hooks/use-api";
import { useDebounced } from "@/hooks/use-debounced";
import { useLocale } from "@/hooks/use-locale";
import type { TitleKind, TitleRef } from "@/shared/contracts/common";
import { CardList } from "../ui/card";
import { Input } from "../ui/field";
import { Sheet } from "../ui/sheet";
import { EmptyState, Loaded } from "../ui/states";
import { TitleRow } from "./title-row";

const DEBOUNCE_MS = 300;

type Props = {
  hint: string;
  kinds?: TitleKind[];
  onChoose?(title: TitleRef): void;
  idle?: ReactElement;
  withPosters?: boolean;
};

export function TitleSearch({ hint, kinds, onChoose, idle, withPosters }: Props): ReactElement {
  const { t } = useLocale();
  const [typed, setTyped] = useState("");
  const q = useDebounced(typed.trim(), DEBOUNCE_MS);
  const query = useRead("GET /search", { query: { q } }, { enabled: q !== "", saved: false, keepPrevious: true });
  return (
    <>
      <Input
        autoFocus
        label={hint}
        placeholder={hint}
        inputMode="search"
        enterKeyHint="search"
        maxLength={200}
        value={typed}
        onChangeText={setTyped}
      />
      {q ? (
        <Loaded query={query}>
          {({ results }) => {
            const titles = results.filter(({ kind }) => kinds?.includes(kind) ?? true);
            return titles.length ? (
              <CardList>
                {titles.map((title) => (
                  <TitleRow
                    key={title.id}
                    title={title}
                    withPoster={withPosters}
                    onPress={onChoose && (() => onChoose(title))}
                  />
                ))}
              </CardList>
            ) : (
              <EmptyState icon="search" title={t("search.none")} text={t("search.noneText")} />
            );
          }}
        </Loaded>
      ) : (
        idle
      )}
    </>
  );
}

export function ChooseTitleSheet({
  title,
  onChoose,
  onClose,
  ...search
}: Omit<Props, "hint"> & { title: string; onClose(): void }): ReactElement {
  function choose(chosen: TitleRef): void {
    onClose();
    onChoose?.(chosen);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <TitleSearch hint={useLocale().t("search.byName")} onChoose={choose} {...search} />
    </Sheet>
  );
}
