import { useState, type ReactElement } from "react";
import { ListOptions } from "@/components/diary/list-options";
import { ReorderButtons } from "@/components/diary/reorder-buttons";
import { OncePulled, SyncProblems } from "@/components/sync/sync-state";
import { TitleRow } from "@/components/titles/title-row";
import { ChooseTitleSheet } from "@/components/titles/title-search";
import { Button, IconButton } from "@/components/ui/button";
import { Row } from "@/components/ui/row";
import { Header, CardListScreen } from "@/components/ui/screen";
import { EmptyState } from "@/components/ui/states";
import { MissingScreen } from "@/components/ui/waiting-screen";
import { useUser } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { useLiveSync } from "@/hooks/use-synced";
import { addToList, deleteList, deleteWithUndo, itemsOf } from "@/lib/sync/lists";
import type { ScreenProps } from "@/lib/device/navigation";
import { changeRecord, useSynced } from "@/lib/sync/engine";
import { WATCH_LATER } from "@/shared/rules/merge";

export function WatchlistScreen({
  route: {
    params: { id },
  },
  navigation,
}: ScreenProps<"Watchlist">): ReactElement {
  const { t } = useLocale();
  const user = useUser();
  const list = useSynced((synced) => synced.watchlists.get(id));
  const items = itemsOf(
    id,
    useSynced((synced) => synced["watchlist-items"]),
  );
  const [mode, setMode] = useState<"adding" | "editing" | null>(null);
  const add = { label: t("lists.add"), onPress: () => setMode("adding") };
  const editing = mode === "editing";
  useLiveSync("watchlists", "watchlist-items");
  if (!user || (!list && id !== WATCH_LATER)) return <MissingScreen />;

  return (
    <CardListScreen
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) =>
        editing ? (
          <Row
            title={item.title.name}
            end={
              <ReorderButtons
                name={item.title.name}
                among={items}
                index={index}
                onMove={(position) => changeRecord("watchlist-items", item, { position })}
                onRemove={() => deleteWithUndo("watchlist-items", item)}
              />
            }
          />
        ) : (
          <TitleRow title={item.title} />
        )
      }
      above={
        <>
          <Header
            back
            title={list?.name ?? t("diary.watchLater")}
            subtitle={t("lists.titles", { count: items.length })}
            actions={<IconButton icon="add" {...add} />}
          />
          <SyncProblems about={["watchlists", "watchlist-items"]} />
          {items.length ? (
            <Button
              kind="plain"
              className="-my-2 self-end"
              label={t(editing ? "common.done" : "common.edit")}
              onPress={() => setMode(editing ? null : "editing")}
            />
          ) : (
            <OncePulled of="watchlist-items">
              <EmptyState icon="diary" title={t("lists.empty")} text={t("lists.emptyText")} action={add} />
            </OncePulled>
          )}
          {mode === "adding" && (
            <ChooseTitleSheet
              title={add.label}
              kinds={["movie", "tv"]}
              onChoose={(title) => addToList(id, title)}
              onClose={() => setMode(null)}
            />
          )}
        </>
      }
      below={
        list && (
          <ListOptions
            name={list.name}
            onName={(name) => changeRecord("watchlists", list, { name })}
            onDelete={() => {
              deleteList(list);
              navigation.goBack();
            }}
          />
        )
      }
    />
  );
}
