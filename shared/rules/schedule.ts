import { groupBy } from "../lists";
import { daysBetween, localDate } from "./calendar";
import {
  airState,
  groupByDay,
  isOver,
  outlookOf,
  viewerDate,
  type Drop,
  type Numbered,
  type ShowStatus,
  type Viewer,
} from "./episodes";

const SCHEDULE_SECTIONS = ["justAired", "today", "thisWeek", "later", "tba"] as const;
export type ScheduleSection = (typeof SCHEDULE_SECTIONS)[number];

const WEEK_DAYS = 7;

type Scheduled = { status: ShowStatus | null; nearby: Numbered[] };
export type ScheduleItem<S extends Scheduled> = {
  section: ScheduleSection;
  entry: S;
  drop: Drop<S["nearby"][number]> | null;
};

/** Sorts as text. Within a day, what has a time comes before what has none. */
function momentOf(date: string | null, { airsAt }: Numbered): string {
  return `${date} ${airsAt ?? "any time"}`;
}

function sortedBy<T>(items: T[], keyOf: (item: T) => string): T[] {
  return items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}

/** A day's episodes, as one drop for each time. */
function byTime<T extends Numbered>({ date, episodes }: Drop<T>): Drop<T>[] {
  const times = groupBy(episodes, ({ airsAt }) => airsAt);
  return [...times.values()].map((together) => ({ date, first: together[0], episodes: together }));
}

function itemsOf<S extends Scheduled>(entry: S, viewer: Viewer, today: string): ScheduleItem<S>[] {
  type Day = Drop<S["nearby"][number]>;
  const byAired = groupBy(entry.nearby, (episode) => airState(episode, viewer) === "aired");
  const recent = groupByDay(byAired.get(true) ?? [], viewer.timeZone)
    .slice(-1)
    .filter((day) => daysBetween(day.date, today) < WEEK_DAYS);
  const coming = groupByDay(byAired.get(false) ?? [], viewer.timeZone);
  const soon = coming.filter((day) => daysBetween(today, day.date) < WEEK_DAYS);
  const under = (section: ScheduleSection, day: Day): ScheduleItem<S>[] =>
    byTime(day).map((drop) => ({ section, entry, drop }));
  return [
    ...recent.flatMap((day) => under("justAired", day)),
    ...soon.flatMap((day) => under(day.date === today ? "today" : "thisWeek", day)),
    ...coming.slice(soon.length, soon.length + 1).flatMap((day) => under("later", day)),
    ...(coming.length || isOver(entry.status) ? [] : [{ section: "tba" as const, entry, drop: null }]),
  ];
}

/** Shows by the viewer's day: each one's latest day if it is recent, every day of the coming week, and one after it. */
export function scheduleOf<S extends Scheduled>(shows: S[], viewer: Viewer): ScheduleItem<S>[] {
  const today = localDate(viewer.now, viewer.timeZone);
  return sortedBy(
    shows.flatMap((entry) => itemsOf(entry, viewer, today)),
    ({ section, drop }) => `${SCHEDULE_SECTIONS.indexOf(section)} ${drop && momentOf(drop.date, drop.first)}`,
  );
}

/** Each show that has a next episode, soonest first. */
export function nextToAir<S extends Scheduled>(shows: S[], viewer: Viewer): { entry: S; next: S["nearby"][number] }[] {
  const coming = shows.flatMap((entry) => {
    const { next } = outlookOf(entry.nearby, viewer);
    return next ? [{ entry, next }] : [];
  });
  return sortedBy(coming, ({ next }) => momentOf(viewerDate(next, viewer.timeZone), next));
}

/** Whether an episode came out within the last week. */
export function isNew(episode: Numbered, { now, timeZone }: Viewer): boolean {
  const date = viewerDate(episode, timeZone);
  return date !== null && daysBetween(date, localDate(now, timeZone)) < WEEK_DAYS;
}
