import { useMemo, useState, type ReactElement } from "react";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { createList, inOrder } from "@/lib/sync/lists";
import { changeRecord, useSynced } from "@/lib/sync/engine";
import { groupBy } from "@/shared/lists";
import { WATCH_LATER } from "@/shared/rules/merge";
import { Button } from "../ui/button";
import { CardList } from "../ui/card";
import { Row } from "../ui/row";
import { ListNameSheet } from "./list-name-sheet";
import { ReorderButtons } from "./reorder-buttons";

export function Watchlists(): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const lists = inOrder(useSynced((synced) => synced.watchlists).values());
  const items = useSynced((synced) => synced["watchlist-items"]);
  const byList = useMemo(() => groupBy(items.values(), ({ listId }) => listId), [items]);
  const isPulled = useSynced(({ unloaded }) => !unloaded.includes("watchlist-items"));
  const [mode, setMode] = useState<"creating" | "reordering" | null>(null);
  const reordering = mode === "reordering";
  const about = (id: string): { detail: string | null; onPress(): void } => ({
    detail: isPulled ? t("lists.titles", { count: byList.get(id)?.length ?? 0 }) : null,
    onPress: () => go.push("Watchlist", { id }),
  });
  return (
    <>
      <CardList>
        <Row title={t("diary.watchLater")} {...about(WATCH_LATER)} />
        {lists.map((list, index) =>
          reordering ? (
            <Row
              key={list.id}
              title={list.name}
              end={
                <ReorderButtons
                  name={list.name}
                  among={lists}
                  index={index}
                  onMove={(position) => changeRecord("watchlists", list, { position })}
                />
              }
            />
          ) : (
            <Row key={list.id} title={list.name} {...about(list.id)} />
          ),
        )}
      </CardList>
      <Button label={t("lists.new")} onPress={() => setMode("creating")} />
      {lists.length > 1 && (
        <Button
          kind="plain"
          label={t(reordering ? "common.done" : "lists.reorder")}
          onPress={() => setMode(reordering ? null : "reordering")}
        />
      )}
      {mode === "creating" && (
        <ListNameSheet title={t("lists.new")} onName={createList} onClose={() => setMode(null)} />
      )}
    </>
  );
}
