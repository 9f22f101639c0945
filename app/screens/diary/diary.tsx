import type { ReactElement } from "react";
import { TitleRow } from "@/components/titles/title-row";
import { SyncProblems, SyncState } from "@/components/tv/sync-state";
import { IconButton } from "@/components/ui/button";
import { CardSlice } from "@/components/ui/card";
import { Header, ListScreen } from "@/components/ui/screen";
import { EmptyState, SignInPrompt } from "@/components/ui/states";
import { useUser } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { useLiveSync } from "@/hooks/use-synced";
import { useSynced } from "@/lib/sync/engine";

export function DiaryScreen(): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const user = useUser();
  const items = [...useSynced((synced) => synced["watchlist-items"]).values()].sort((a, b) =>
    b.addedAt.localeCompare(a.addedAt),
  );
  const search = { label: t("search.title"), onPress: () => go.push("Search") };
  useLiveSync();
  return (
    <ListScreen
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === items.length - 1}>
          <TitleRow title={item.title} />
        </CardSlice>
      )}
      above={
        <>
          <Header
            title={t("diary.title")}
            subtitle={t("diary.watchLater")}
            actions={
              <>
                <IconButton icon="calendar" label={t("schedule.title")} onPress={() => go.push("Schedule")} />
                <IconButton icon="search" {...search} />
              </>
            }
          />
          {user ? <SyncState /> : <SignInPrompt icon="diary" text={t("diary.about")} />}
          <SyncProblems />
          {user && items.length === 0 && (
            <EmptyState icon="diary" title={t("diary.empty")} text={t("diary.about")} action={search} />
          )}
        </>
      }
    />
  );
}
