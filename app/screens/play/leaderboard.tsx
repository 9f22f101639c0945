import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { View } from "react-native";
import { Champions } from "@/components/leaderboards/champions";
import { CopyTable } from "@/components/leaderboards/copy-table";
import { EntryRow, HouseRow } from "@/components/leaderboards/entry-row";
import { PlayerSheet, type Player } from "@/components/leaderboards/player-sheet";
import { TablePicker } from "@/components/leaderboards/table-picker";
import { Button, IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Press } from "@/components/ui/press";
import { Header, CardListScreen } from "@/components/ui/screen";
import { EmptyState, Notice, RetryRow, Waiting } from "@/components/ui/states";
import { useOnline, useRead, useUser } from "@/hooks/use-api";
import { useLeaderboard } from "@/hooks/use-leaderboard";
import { useLocale } from "@/hooks/use-locale";
import { useCurrentWeekend } from "@/hooks/use-rounds";
import type { ScreenProps } from "@/lib/device/navigation";
import { dotted } from "@/lib/i18n/phrases";
import type { LeaderboardEntry } from "@/shared/contracts/leaderboards";
import { withHouse } from "@/shared/rules/tables";
import { isSeason, isWeekend, LEAGUE_SEASON, seasonOf, weekendsOfSeason } from "@/shared/rules/weekends";

type Line = LeaderboardEntry | { points: number };

const keyOf = (line: Line): string => ("userId" in line ? line.userId : "house");

export function LeaderboardScreen({ route, navigation }: ScreenProps<"Leaderboard">): ReactElement {
  const { t } = useLocale();
  const online = useOnline();
  const current = useCurrentWeekend();
  const periods = useRead("GET /leaderboard/periods", {});
  const weekends = periods.data?.weekends;
  const { league, period: asked = "" } = route.params ?? {};
  const user = useUser();
  const leagues = useRead("GET /leagues", {}, { enabled: user !== null }).data?.leagues ?? [];
  const ownLeague = leagues.find(({ id }) => id === league);
  const isPeriod = isSeason(asked) || isWeekend(asked) || (league && asked === LEAGUE_SEASON);
  const period = isPeriod ? asked : weekends && (weekends[0]?.weekendStart ?? current);
  const [aroundMe, setAroundMe] = useState(false);
  const table = useLeaderboard({ period, league, around: aroundMe ? "me" : undefined });
  const first = online ? table.data?.pages[0] : undefined;
  const entries = (first && table.data?.pages.flatMap((page) => page.entries)) ?? [];
  const me = first?.me;
  const settled = weekends?.filter((week) => !week.provisional && seasonOf(week.weekendStart) === period).length ?? 0;
  const lines = withHouse(entries, first?.house, { above: table.hasPreviousPage, below: table.hasNextPage });
  const firstLines =
    first &&
    withHouse(first.entries, first.house, { above: Boolean(first.previousCursor), below: Boolean(first.nextCursor) });
  const isHouseFarOff = entries.length > 0 && firstLines === first?.entries;
  const [opened, setOpened] = useState<Player | null>(null);

  const list = useRef<FlashListRef<Line>>(null);
  const [seeking, setSeeking] = useState(false);
  const myPlace = lines.findIndex((line) => keyOf(line) === me?.userId);
  useEffect(() => {
    if (!seeking || myPlace < 0) return;
    // Rows that have just come are measured in this frame.
    const frame = requestAnimationFrame(() => {
      void list.current?.scrollToIndex({ index: myPlace, viewPosition: 0.5 });
      setSeeking(false);
    });
    return () => cancelAnimationFrame(frame);
  }, [seeking, myPlace]);

  function findMe(): void {
    if (myPlace < 0) setAroundMe(true);
    setSeeking(true);
  }

  function choose(choice: { period?: string; league?: number }): void {
    setAroundMe(false);
    navigation.setParams(choice);
  }

  return (
    <CardListScreen
      listRef={list}
      data={lines}
      keyExtractor={keyOf}
      onEndReached={() => void (table.hasNextPage && !table.isFetching && table.fetchNextPage())}
      renderItem={({ item }) => {
        if (!("userId" in item)) return <HouseRow points={item.points} />;
        const row = <EntryRow entry={item} mine={item.userId === user?.id} />;
        if (!user || item.userId === user.id) return <View testID="entry">{row}</View>;
        return (
          <Press testID="entry" onPress={() => setOpened(item)}>
            {row}
          </Press>
        );
      }}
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
            <TablePicker
              period={period}
              league={league}
              leagues={leagues}
              weeks={weekends?.map(({ weekendStart }) => weekendStart) ?? []}
              onChange={choose}
            />
          )}
          {online && !first && <Waiting query={period ? table : periods} rows={5} />}
          {ownLeague && first && entries.length > 0 && <CopyTable league={ownLeague} shown={first} />}
          {first?.provisional && <Notice icon="clock" tone="accent" text={t("result.provisionalNote")} />}
          <Champions champions={first?.champions ?? []} />
          {first?.house && isHouseFarOff && (
            <Card className="py-0">
              <HouseRow points={first.house.points} />
            </Card>
          )}
          {opened && <PlayerSheet player={opened} league={league} onClose={() => setOpened(null)} />}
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
            onPress={findMe}
            className="py-0"
          >
            <EntryRow entry={me} mine label={t("leaderboard.findMe")} />
          </Card>
        )
      }
    />
  );
}
