import { daysBetween, localDate } from "./calendar";
import { airState, groupByDay, type Drop, type Numbered, type ShowStatus, type Viewer } from "./episodes";

const SCHEDULE_SECTIONS = ["justAired", "today", "thisWeek", "later", "tba"] as const;
export type ScheduleSection = (typeof SCHEDULE_SECTIONS)[number];

const WEEK_DAYS = 7;

type Scheduled = { status: ShowStatus | null; nearby: Numbered[] };
export type ScheduleItem<S extends Scheduled> = {
  section: ScheduleSection;
  entry: S;
  drop: Drop<S["nearby"][number]> | null;
};

function isOver(status: ShowStatus | null): boolean {
  return status === "ended" || status === "cancelled";
}

function byAiring<S extends Scheduled>(a: ScheduleItem<S>, b: ScheduleItem<S>): number {
  const order = ({ section, drop }: ScheduleItem<S>): string =>
    `${SCHEDULE_SECTIONS.indexOf(section)} ${drop?.date} ${drop?.first.airsAt ?? ""}`;
  return order(a) < order(b) ? -1 : order(a) > order(b) ? 1 : 0;
}

/** Shows by the viewer's day: each one's latest drop if it is recent, every drop of the coming week, and one after it. */
export function scheduleOf<S extends Scheduled>(shows: S[], viewer: Viewer): ScheduleItem<S>[] {
  const today = localDate(viewer.now, viewer.timeZone);
  return shows
    .flatMap((entry): ScheduleItem<S>[] => {
      const drops = (aired: boolean): Drop<S["nearby"][number]>[] =>
        groupByDay(
          entry.nearby.filter((episode) => (airState(episode, viewer) === "aired") === aired),
          viewer.timeZone,
        );
      const recent = drops(true)
        .slice(-1)
        .filter((drop) => daysBetween(drop.date, today) < WEEK_DAYS);
      const coming = drops(false);
      const soon = coming.filter((drop) => daysBetween(today, drop.date) < WEEK_DAYS);
      return [
        ...recent.map((drop) => ({ section: "justAired" as const, entry, drop })),
        ...soon.map((drop) => ({
          section: drop.date === today ? ("today" as const) : ("thisWeek" as const),
          entry,
          drop,
        })),
        ...coming.slice(soon.length, soon.length + 1).map((drop) => ({ section: "later" as const, entry, drop })),
        ...(coming.length || isOver(entry.status) ? [] : [{ section: "tba" as const, entry, drop: null }]),
      ];
    })
    .sort(byAiring);
}

/** Each show that has a next episode, soonest first. */
export function nextToAir<S extends Scheduled>(shows: S[], viewer: Viewer): { entry: S; next: S["nearby"][number] }[] {
  const seen = new Set<S>();
  return scheduleOf(shows, viewer).flatMap(({ section, entry, drop }) =>
    drop && section !== "justAired" && !seen.has(entry) && seen.add(entry) ? [{ entry, next: drop.first }] : [],
  );
}
