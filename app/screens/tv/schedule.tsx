import { useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";
import { CalendarSheet } from "@/components/tv/calendar-sheet";
import { SyncProblems } from "@/components/sync/sync-state";
import { IconButton } from "@/components/ui/button";
import { CardSlice } from "@/components/ui/card";
import { Badge } from "@/components/ui/chip";
import { Poster } from "@/components/ui/picture";
import { Row } from "@/components/ui/row";
import { Header, ListScreen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { EmptyState, Loaded, SignInPrompt } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { useFollowedShows, useIsSpoiler } from "@/hooks/use-shows";
import { useLiveSync } from "@/hooks/use-synced";
import { useViewer } from "@/hooks/use-time";
import { airsWhen, daysAway, episodeCode } from "@/lib/i18n/episode-phrases";
import { dotted, zoneName } from "@/lib/i18n/phrases";
import type { ScheduledShow } from "@/shared/contracts/tv";
import { scheduleOf, type ScheduleItem } from "@/shared/rules/schedule";

function ScheduleRow({
  item: {
    section,
    entry: { show },
    drop,
  },
}: {
  item: ScheduleItem<ScheduledShow>;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const viewer = useViewer();
  const go = useGo();
  const hidden = useIsSpoiler(drop?.first.id ?? 0);
  const count = drop?.episodes.length ?? 0;
  return (
    <Row
      title={show.name}
      start={<Poster title={show} width={38} />}
      end={
        drop && (section === "thisWeek" || section === "later") ? (
          <Badge label={daysAway(drop.first, viewer, locale)} />
        ) : undefined
      }
      onPress={() => go.push("Title", { id: show.id })}
    >
      {drop && (
        <Text variant="caption" numberOfLines={1}>
          {dotted(
            episodeCode(drop.first, locale),
            count > 1 ? t("tv.episodes", { count }) : !hidden && drop.first.name,
          )}
        </Text>
      )}
      <Text variant="caption" tone="quiet">
        {drop ? airsWhen(drop.first, viewer, locale) : t("tv.dateTba")}
      </Text>
    </Row>
  );
}

export function ScheduleScreen(): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const user = useUser();
  const viewer = useViewer();
  const { query, shows } = useFollowedShows();
  const [showsCalendar, setShowsCalendar] = useState(false);
  const items = useMemo(() => scheduleOf(shows, viewer), [shows, viewer]);
  const find = { label: t("schedule.find"), onPress: () => go.push("Search") };
  useLiveSync("watchlist-items");

  return (
    <ListScreen
      data={items}
      keyExtractor={({ section, entry, drop }) => `${section} ${entry.show.id} ${drop?.date}`}
      renderItem={({ item, index }) => {
        const first = items[index - 1]?.section !== item.section;
        return (
          <View>
            {first && (
              <View className="px-4 py-2">
                <SectionHeader title={t(`schedule.${item.section}`)} />
              </View>
            )}
            <CardSlice first={first} last={items[index + 1]?.section !== item.section}>
              <ScheduleRow item={item} />
            </CardSlice>
          </View>
        );
      }}
      above={
        <>
          <Header
            back
            title={t("schedule.title")}
            subtitle={t("schedule.zone", { zone: zoneName(viewer.timeZone) })}
            actions={
              user && <IconButton icon="calendar" label={t("calendar.title")} onPress={() => setShowsCalendar(true)} />
            }
          />
          <SyncProblems />
          {user ? (
            <Loaded query={query}>
              {() =>
                items.length === 0 && (
                  <EmptyState icon="tv" title={t("schedule.empty")} text={t("schedule.about")} action={find} />
                )
              }
            </Loaded>
          ) : (
            <SignInPrompt icon="tv" text={t("schedule.about")} />
          )}
          {showsCalendar && <CalendarSheet onClose={() => setShowsCalendar(false)} />}
        </>
      }
    />
  );
}
