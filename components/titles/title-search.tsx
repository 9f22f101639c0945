import { useMemo, useState, type ReactElement } from "react";
import { useOnline, useRead } from "@/hooks/use-api";
import { useDebounced } from "@/hooks/use-debounced";
import { useLocale } from "@/hooks/use-locale";
import { savedTitles, searchAmong } from "@/lib/sync/saved-titles";
import type { TitleKind, TitleRef } from "@/shared/contracts/common";
import { CardList } from "../ui/card";
import { Input } from "../ui/field";
import { Sheet } from "../ui/sheet";
import { EmptyState, Loaded, Notice } from "../ui/states";
import { AskForTitle } from "./ask-for-title";
import { TitleRow } from "./title-row";

const DEBOUNCE_MS = 300;

type Listing = { kinds?: TitleKind[]; onChoose?(title: TitleRef): void; withPosters?: boolean };
/** `canAsk` offers to ask the organiser for a title that is not found. */
type Props = Listing & { hint: string; idle?: ReactElement; canAsk?: boolean; autoFocus?: boolean };

const ofKinds = (titles: TitleRef[], kinds: TitleKind[] | undefined): TitleRef[] =>
  titles.filter(({ kind }) => kinds?.includes(kind) ?? true);

function Results({ titles, onChoose, withPosters }: Listing & { titles: TitleRef[] }): ReactElement {
  const { t } = useLocale();
  if (titles.length === 0) return <EmptyState icon="search" title={t("search.none")} text={t("search.noneText")} />;
  return (
    <CardList>
      {titles.map((title) => (
        <TitleRow key={title.id} title={title} withPoster={withPosters} onPress={onChoose && (() => onChoose(title))} />
      ))}
    </CardList>
  );
}

function SavedResults({ q, kinds, ...listing }: Listing & { q: string }): ReactElement {
  const { t } = useLocale();
  const saved = useMemo(() => [...savedTitles().values()], []);
  const titles = useMemo(() => searchAmong(ofKinds(saved, kinds), q), [saved, kinds, q]);
  return (
    <>
      <Notice icon="offline" text={t("search.savedOnly")} />
      <Results titles={titles} {...listing} />
    </>
  );
}

function ServerResults({ q, kinds, canAsk, ...listing }: Omit<Props, "hint"> & { q: string }): ReactElement {
  const query = useRead("GET /search", { query: { q } }, { saved: false, keepPrevious: true });
  return (
    <Loaded query={query}>
      {({ results }) => (
        <>
          <Results titles={ofKinds(results, kinds)} {...listing} />
          {canAsk && results.length === 0 && !query.isPlaceholderData && <AskForTitle key={q} name={q} />}
        </>
      )}
    </Loaded>
  );
}

export function TitleSearch({ hint, idle, autoFocus = true, ...listing }: Props): ReactElement {
  const [typed, setTyped] = useState("");
  const q = useDebounced(typed.trim(), DEBOUNCE_MS);
  const Found = useOnline() ? ServerResults : SavedResults;
  return (
    <>
      <Input
        autoFocus={autoFocus}
        label={hint}
        placeholder={hint}
        inputMode="search"
        enterKeyHint="search"
        maxLength={200}
        value={typed}
        onChangeText={setTyped}
      />
      {q ? <Found q={q} {...listing} /> : idle}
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
    <Sheet tall title={title} onClose={onClose}>
      <TitleSearch hint={useLocale().t("search.byName")} onChoose={choose} {...search} />
    </Sheet>
  );
}
