import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import type { Locale } from "@/hooks/use-locale";
import { groupBy } from "@/shared/lists";
import type { Viewer } from "@/shared/rules/episodes";
import { caughtUpOrder, type MyShow } from "@/shared/rules/my-shows";
import type { FollowState } from "@/shared/rules/progress";
import { scheduleOf } from "@/shared/rules/schedule";
import { CardSlice } from "../ui/card";
import { Icon } from "../ui/icon";
import { Press } from "../ui/press";
import { ListScreen } from "../ui/screen";
import { SectionHeader } from "../ui/section-header";
import { Text } from "../ui/text";
import { CaughtUpRow, FollowedRow, ScheduleRow } from "./show-rows";
import { UpNextRow } from "./up-next-row";

/** Years of finished shows would otherwise bury the groups below them. */
const CAUGHT_UP_SHOWN = 8;

/** Rows that make one card. Each has a key that no other row on the screen has. */
export type Group = { heading?: { title: string; note?: string }; rows: ReactElement[] };

function GroupLink({ label, count, onPress }: { label: string; count: string; onPress(): void }): ReactElement {
  return (
    <Press onPress={onPress} className="flex-row items-center gap-3 py-2">
      <Text variant="strong" className="flex-1">
        {label}
      </Text>
      <Text tone="quiet" figures>
        {count}
      </Text>
      <Icon name="forward" size={18} />
    </Press>
  );
}

type UpNext = { upNext: MyShow[]; hold(): void; open(state: FollowState): void };

export function upNextGroups(shows: MyShow[], { upNext, hold, open }: UpNext, viewer: Viewer, locale: Locale): Group[] {
  const { t, format } = locale;
  const listed = new Set(upNext);
  const others = shows.filter((entry) => !listed.has(entry));
  const caughtUp = caughtUpOrder(others, viewer);

  function linkTo(state: FollowState, label: string = t(`shows.state.${state}`)): ReactElement[] {
    const { length } = others.filter((entry) => entry.state === state);
    const link = <GroupLink key={state} label={label} count={format.number(length)} onPress={() => open(state)} />;
    return length ? [link] : [];
  }

  return [
    { rows: upNext.map((entry) => <UpNextRow key={entry.show.id} entry={entry} onTick={hold} />) },
    {
      heading: { title: t("shows.state.caughtUp"), note: format.number(caughtUp.length) },
      rows: [
        ...caughtUp.slice(0, CAUGHT_UP_SHOWN).map((entry) => <CaughtUpRow key={entry.show.id} entry={entry} />),
        ...(caughtUp.length > CAUGHT_UP_SHOWN ? linkTo("caughtUp", t("shows.all")) : []),
      ],
    },
    { rows: linkTo("notStarted") },
    { rows: linkTo("stopped") },
  ];
}

export function scheduleGroups(shows: MyShow[], viewer: Viewer, { t }: Locale): Group[] {
  const active = shows.filter(({ stopped }) => !stopped);
  return [...groupBy(scheduleOf(active, viewer), ({ section }) => section)].map(([section, items]) => ({
    heading: { title: t(`schedule.${section}`) },
    rows: items.map((item) => <ScheduleRow key={`${item.entry.show.id} ${item.drop?.first.id}`} item={item} />),
  }));
}

export function groupOfAll(shows: MyShow[], only: FollowState | undefined, { language }: Locale): Group {
  const names = new Intl.Collator(language);
  const chosen = shows.filter(({ state }) => !only || state === only);
  chosen.sort((a, b) => names.compare(a.show.name, b.show.name));
  return { rows: chosen.map((entry) => <FollowedRow key={entry.show.id} entry={entry} />) };
}

type Line = { row: ReactElement; heading: Group["heading"]; first: boolean; last: boolean };
type ScreenProps = { groups: Group[]; view: string; above: ReactNode; below: ReactNode };

/** Cards of rows as one long list, which returns to its top when `view` changes. */
export function GroupsScreen({ groups, view, ...around }: ScreenProps): ReactElement {
  const list = useRef<FlashListRef<Line>>(null);
  useEffect(() => list.current?.scrollToTop(), [view]);
  const lines = groups.flatMap(({ heading, rows }) =>
    rows.map((row, at) => ({ row, heading, first: at === 0, last: at === rows.length - 1 })),
  );
  return (
    <ListScreen
      listRef={list}
      data={lines}
      keyExtractor={({ row }) => String(row.key)}
      renderItem={({ item: { row, heading, first, last }, index }) => (
        <View className={first && index > 0 ? "gap-2 pt-3" : "gap-2"}>
          {first && heading && (
            <View className="px-4">
              <SectionHeader {...heading} />
            </View>
          )}
          <CardSlice first={first} last={last}>
            {row}
          </CardSlice>
        </View>
      )}
      {...around}
    />
  );
}
