import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { EntryRow } from "@/components/leaderboards/entry-row";
import { TablePicker } from "@/components/leaderboards/table-picker";
import { Button, IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Header, CardListScreen } from "@/components/ui/screen";
import { EmptyState, Notice, RetryRow, Waiting } from "@/components/ui/states";
import { useOnline, useRead } from "@/hooks/use-api";
import { useLeaderboard } from "@/hooks/use-leaderboard";
import { useLocale } from "@/hooks/use-locale";
import { useCurrentWeekend } from "@/hooks/use-rounds";
import type { ScreenProps } from "@/lib/device/navigation";
import { dotted } from "@/lib/i18n/phrases";
import { isSeason, isWeekend, seasonOf, weekendsOfSeason } from "@/shared/rules/weekends";

export function LeaderboardScreen({ route, navigation }: ScreenProps<"Leaderboard">): ReactElement {
  const { t } = useLocale();
  const online = useOnline();
  const current = useCurrentWeekend();
  const periods = useRead("GET /leaderboard/periods", {});
  const weekends = periods.data?.weekends;
  const { league, period: asked = "" } = route.params ?? {};
  const period = isSeason(asked) || isWeekend(asked) ? asked : weekends && (weekends[0]?.weekendStart ?? current);
  const [aroundMe, setAroundMe] = useState(false);
  const table = useLeaderboard({ period, league, around: aroundMe ? "me" : undefined });
  const first = online ? table.data?.pages[0] : undefined;
  const entries = (first && table.data?.pages.flatMap((page) => page.entries)) ?? [];
  const me = first?.me;
  const settled = weekends?.filter((week) => !week.provisional && seasonOf(week.weekendStart) === period).length ?? 0;

  function choose(choice: { period?: string; league?: number }): void {
    setAroundMe(false);
    navigation.setParams(choice);
  }

  return (
    <CardListScreen
      key={String(aroundMe)}
      data={entries}
      keyExtractor={({ userId }) => userId}
      onEndReached={() => void (table.hasNextPage && !table.isFetching && table.fetchNextPage())}
      renderItem={({ item }) => (
        <View testID="entry">
          <EntryRow entry={item} mine={item.userId === me?.userId} />
        </View>
      )}
      above={
        <>
          <Header
            back
            title={t("leaderboard.title")}
            subtitle={dotted(
              first && t("leaderboard.players", { count: first.total }),
              period &&
                isSeason(period) &&
                t("leaderboard.weekendsPlayed", { settled, total: weekendsOfSeason(period).length }),
            )}
            actions={
              league ? (
                <IconButton
                  icon="league"
                  label={t("leagues.open")}
                  onPress={() => navigation.push("League", { id: league })}
                />
              ) : (
                <IconButton icon="invite" label={t("leagues.title")} onPress={() => navigation.push("Leagues")} />
              )
            }
          />
          {!online && (
            <EmptyState icon="offline" title={t("leaderboard.offline")} text={t("leaderboard.offlineText")} />
          )}
          {online && period && (
            <TablePicker period={period} league={league} weekends={weekends ?? []} onChange={choose} />
          )}
          {online && !first && <Waiting query={period ? table : periods} rows={5} />}
          {first?.provisional && <Notice icon="clock" tone="accent" text={t("result.provisionalNote")} />}
          {first?.total === 0 && (
            <EmptyState icon="table" title={t("leaderboard.empty")} text={t("leaderboard.emptyText")} />
          )}
          {first && aroundMe && (
            <View className="-my-2 flex-row justify-between">
              <Button kind="plain" label={t("leaderboard.toTop")} onPress={() => setAroundMe(false)} />
              {table.hasPreviousPage && (
                <Button
                  kind="plain"
                  label={t("leaderboard.showAbove")}
                  busy={table.isFetchingPreviousPage}
                  onPress={() => void table.fetchPreviousPage()}
                />
              )}
            </View>
          )}
        </>
      }
      below={first && table.error && <RetryRow query={table} />}
      footer={
        me && (
          <Card
            highlighted
            testID="my-entry"
            accessibilityHint={t("leaderboard.findMeHint")}
            onPress={() => setAroundMe(true)}
            className="py-0"
          >
            <EntryRow entry={me} mine label={t(aroundMe ? "leaderboard.you" : "leaderboard.findMe")} />
          </Card>
        )
      }
    />
  );
}
