import type { Voice } from "@/shared/episode-wording";
import { daysBetween, localDate } from "@/shared/rules/calendar";
import { viewerDate, type Airing, type Viewer } from "@/shared/rules/episodes";
import { dotted, zoneName } from "./phrases";

/** A date this near needs no year. */
const OBVIOUS_YEAR_DAYS = 150;

export { episodeCode } from "@/shared/episode-wording";

/** The name, or the number where there is none or it would spoil. */
export function episodeName(
  { name, number }: { name: string | null; number: number | null },
  hidden: boolean,
  { t }: Voice,
): string {
  return (!hidden && name) || (number === null ? t("tv.special") : t("tv.episode", { number }));
}

/** The viewer's day and, only if the episode has one, time. */
export function airsWhen(episode: Airing, { now, timeZone }: Viewer, { t, format }: Voice): string {
  const date = viewerDate(episode, timeZone);
  if (!date) return t("tv.dateTba");
  const today = localDate(now, timeZone);
  const day =
    date === today
      ? t("tv.today")
      : format.date(date, Math.abs(daysBetween(today, date)) < OBVIOUS_YEAR_DAYS ? "day" : "medium");
  return dotted(day, episode.airsAt && format.time(episode.airsAt, timeZone));
}

/** As `airsWhen`, with the origin's time beside it where that differs. */
export function airsWhenInFull(episode: Airing & { timeZone: string | null }, viewer: Viewer, voice: Voice): string {
  const { airsAt, timeZone: origin } = episode;
  const when = airsWhen(episode, viewer, voice);
  if (!airsAt || !origin) return when;
  const wallClock = (zone: string): string =>
    `${voice.format.date(localDate(new Date(airsAt), zone), "weekday")} ${voice.format.time(airsAt, zone)}`;
  return wallClock(origin) === wallClock(viewer.timeZone)
    ? when
    : voice.t("tv.withOrigin", { when, origin: wallClock(origin), zone: zoneName(origin) });
}

/** How far off an unaired episode is, in the viewer's days. */
export function daysAway(episode: Airing, { now, timeZone }: Viewer, { t }: Voice): string {
  const date = viewerDate(episode, timeZone);
  if (!date) return t("tv.tba");
  const count = daysBetween(localDate(now, timeZone), date);
  return count <= 0 ? t("tv.today") : count === 1 ? t("tv.tomorrow") : t("tv.inDays", { count });
}
