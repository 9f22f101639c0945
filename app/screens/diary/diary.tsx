import { useMemo, useState, type ReactElement } from "react";
import { DiaryRow } from "@/components/diary/entry-row";
import { Watchlists } from "@/components/diary/watchlists";
import { TierLists } from "@/components/tiers/tier-lists";
import { ChooseTitleSheet } from "@/components/titles/title-search";
import { ExpiredNotice } from "@/components/sync/expired-notice";
import { OncePulled, SyncProblems, SyncState } from "@/components/sync/sync-state";
import { IconButton } from "@/components/ui/button";
import { Header, CardListScreen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { EmptyState, SignInPrompt } from "@/components/ui/states";
import { useUser } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { useLiveSync } from "@/hooks/use-synced";
import { useSynced } from "@/lib/sync/engine";
import type { DiaryEntry } from "@/shared/contracts/sync";

const PARTS = ["watched", "lists", "tiers"] as const;

const newestFirst = (a: DiaryEntry, b: DiaryEntry): number =>
  a.watchedOn + a.updatedAt < b.watchedOn + b.updatedAt ? 1 : -1;

export function DiaryScreen(): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const user = useUser();
  const diary = useSynced((synced) => synced.diary);
  const isPulled = useSynced(({ unloaded }) => !unloaded.includes("diary"));
  const [part, setPart] = useState<(typeof PARTS)[number]>("watched");
  const [logging, setLogging] = useState(false);
  const entries = useMemo(() => (part === "watched" ? [...diary.values()].sort(newestFirst) : []), [diary, part]);
  const log = { label: t("diary.log"), onPress: () => setLogging(true) };
  useLiveSync(
    ...({ watched: ["diary"], lists: ["watchlists", "watchlist-items"], tiers: ["tierlists"] } as const)[part],
  );

  return (
    <CardListScreen
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <DiaryRow entry={item} />}
      above={
        <>
          <Header
            title={t("diary.title")}
            subtitle={isPulled ? t("diary.entries", { count: diary.size }) : undefined}
            actions={
              user && (
                <>
                  <IconButton icon="calendar" label={t("schedule.title")} onPress={() => go.push("Schedule")} />
                  <IconButton icon="add" {...log} />
                </>
              )
            }
          />
          <ExpiredNotice />
          {user ? (
            <>
              <Segmented
                value={part}
                onChange={setPart}
                options={PARTS.map((value) => ({ value, label: t(`diary.part.${value}`) }))}
              />
              <SyncState />
              <SyncProblems />
              {part === "watched" && diary.size === 0 && (
                <OncePulled of="diary">
                  <EmptyState icon="diary" title={t("diary.empty")} text={t("diary.about")} action={log} />
                </OncePulled>
              )}
              {part === "lists" && <Watchlists />}
              {part === "tiers" && <TierLists />}
            </>
          ) : (
            <SignInPrompt icon="diary" text={t("diary.about")} />
          )}
          {logging && (
            <ChooseTitleSheet
              title={log.label}
              kinds={["movie", "tv"]}
              onChoose={({ id }) => go.push("DiaryEntry", { titleId: id })}
              onClose={() => setLogging(false)}
            />
          )}
        </>
      }
    />
  );
}
