import { useState, type ReactElement } from "react";
import { OncePulled, SyncProblems } from "@/components/sync/sync-state";
import { ShowsMenu } from "@/components/tv/shows-menu";
import { groupOfAll, GroupsScreen, scheduleGroups, upNextGroups, type Group } from "@/components/tv/show-groups";
import { IconButton } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Rail } from "@/components/ui/rail";
import { Header } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { EmptyState, Notice, RetryRow, SignInPrompt, Waiting } from "@/components/ui/states";
import { useOnline, useUser } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale, type Locale } from "@/hooks/use-locale";
import { useMyShows, useUpNext } from "@/hooks/use-my-shows";
import { useViewer } from "@/hooks/use-time";
import { useZoneCity } from "@/hooks/use-zone-city";
import { useGuides } from "@/lib/device/guides";
import { duration } from "@/lib/i18n/episode-phrases";
import { dotted } from "@/lib/i18n/phrases";
import type { MyShow } from "@/shared/rules/my-shows";
import { FOLLOW_STATES, type FollowState } from "@/shared/rules/progress";

const TABS = ["next", "schedule", "all"] as const;
const TAB_LABELS = { next: "shows.next", schedule: "schedule.title", all: "shows.all" } as const;
const NONE: MyShow[] = [];

type Tab = (typeof TABS)[number];

function leftToWatch(upNext: MyShow[], locale: Locale): string {
  const count = upNext.reduce((sum, { leftIds }) => sum + leftIds.length, 0);
  const minutes = upNext.reduce((sum, { minutesLeft }) => sum + minutesLeft, 0);
  const episodes = locale.t("tv.episodes", { count });
  return dotted(locale.t("shows.toWatch", { episodes }), minutes && duration(minutes, locale));
}

function MyShows({ firstTab }: { firstTab: Tab }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const go = useGo();
  const user = useUser();
  const online = useOnline();
  const viewer = useViewer();
  const zone = useZoneCity(viewer.timeZone);
  const allSaved = useGuides((guides) => guides.allSaved);
  const [tab, setTab] = useState(firstTab);
  const [only, setOnly] = useState<FollowState>();
  const [showsMenu, setShowsMenu] = useState(false);
  const { shows: loaded, query } = useMyShows();
  const shows = loaded ?? NONE;
  const { upNext, hold } = useUpNext(shows, tab);

  function show(nextTab: Tab, state?: FollowState): void {
    setTab(nextTab);
    setOnly(state);
  }

  function groupsOfTab(): Group[] {
    if (tab === "schedule") return scheduleGroups(shows, viewer, locale);
    if (tab === "all") return [groupOfAll(shows, only, locale)];
    return upNextGroups(shows, { upNext, hold, open: (state) => show("all", state) }, viewer, locale);
  }
  const groups = groupsOfTab();

  function inPlaceOfRows(): ReactElement | null {
    const find = { label: t("schedule.find"), onPress: () => go.push("Search") };
    if (!loaded) return <Waiting query={query} />;
    if (!shows.length) return <EmptyState icon="tv" title={t("shows.empty")} text={t("shows.about")} action={find} />;
    if (groups[0]?.rows.length) return null;
    if (tab !== "schedule")
      return <Notice icon="tv" text={t(tab === "all" ? "shows.noneHere" : "shows.nothingNext")} />;
    return <EmptyState icon="calendar" title={t("schedule.empty")} text={t("schedule.about")} action={find} />;
  }

  const subtitle = tab === "schedule" ? t("schedule.zone", { zone }) : leftToWatch(upNext, locale);
  return (
    <GroupsScreen
      groups={groups}
      view={tab}
      above={
        <>
          <Header
            back
            title={t("shows.title")}
            subtitle={shows.length ? subtitle : undefined}
            actions={
              user && <IconButton icon="more" label={t("title.moreActions")} onPress={() => setShowsMenu(true)} />
            }
          />
          <Segmented
            options={TABS.map((value) => ({ value, label: t(TAB_LABELS[value]) }))}
            value={tab}
            onChange={show}
          />
          {tab === "all" && shows.length > 0 && (
            <Rail items={[...FOLLOW_STATES]} keyOf={(state) => state}>
              {(state) => (
                <Chip
                  label={t(`shows.state.${state}`)}
                  selected={state === only}
                  onPress={() => setOnly(state === only ? undefined : state)}
                />
              )}
            </Rail>
          )}
          {query.error && online && <RetryRow query={query} />}
          {user ? (
            <OncePulled of="watchlist-items">
              <>{inPlaceOfRows()}</>
            </OncePulled>
          ) : (
            <SignInPrompt icon="tv" text={t("shows.about")} />
          )}
          {showsMenu && <ShowsMenu onClose={() => setShowsMenu(false)} />}
        </>
      }
      below={
        <>
          <SyncProblems />
          {!allSaved && <Notice icon="offline" text={t("shows.notAllKept")} />}
        </>
      }
    />
  );
}

export function MyShowsScreen(): ReactElement {
  return <MyShows firstTab="next" />;
}

export function ScheduleScreen(): ReactElement {
  return <MyShows firstTab="schedule" />;
}
