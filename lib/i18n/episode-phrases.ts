import type { WatchedEpisode } from "@/shared/contracts/sync";
import { episodeCode, type Voice } from "@/shared/episode-wording";
import { daysBetween, HOUR_MS, localDate, MINUTE_MS } from "@/shared/rules/calendar";
import {
  airState,
  isYearSeason,
  SPECIALS,
  viewerDate,
  type Airing,
  type Numbered,
  type ShowStatus,
  type Viewer,
} from "@/shared/rules/episodes";
import { seasonHolding, type Guide } from "@/shared/rules/guide";
import { dotted } from "./phrases";

/** A date this near needs no year. */
const OBVIOUS_YEAR_DAYS = 150;

export function seasonName(number: number, { t, format }: Voice): string {
  if (number === SPECIALS) return t("tv.specials");
  return isYearSeason(number) ? format.plain(number) : t("tv.season", { number });
}

/** An episode's code, or only its season where the guide does not list it. */
export function placeInShow(guide: Guide, episodeId: number, voice: Voice): string | undefined {
  const episode = guide.episodes.get(episodeId);
  if (episode) return episodeCode(episode, voice);
  const season = seasonHolding(guide, episodeId);
  return season && seasonName(season.number, voice);
}

/** From this many hours on, the minutes are noise. */
const MANY_HOURS = 24;

export function duration(totalMinutes: number, { t }: Voice): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t("time.runtime", { minutes });
  if (minutes === 0 || hours >= MANY_HOURS) return t("tv.hours", { hours: Math.round(totalMinutes / 60) });
  return t("tv.hoursAndMinutes", { hours, minutes });
}

/** The name, or the number where there is none or it would spoil. */
export function episodeName(
  { name, number }: { name: string | null; number: number | null },
  hidden: boolean,
  { t }: Voice,
): string {
  return (!hidden && name) || (number === null ? t("tv.special") : t("tv.episode", { number }));
}

function needsYear(date: string, today: string): boolean {
  return Math.abs(daysBetween(today, date)) >= OBVIOUS_YEAR_DAYS;
}

/** The viewer's day. */
export function airsOn(episode: Airing, { now, timeZone }: Viewer, { t, format }: Voice): string {
  const date = viewerDate(episode, timeZone);
  if (!date) return t("tv.dateTba");
  const today = localDate(now, timeZone);
  return date === today ? t("tv.today") : format.date(date, needsYear(date, today) ? "medium" : "day");
}

/** The viewer's day and, only if the episode has one, time. */
export function airsWhen(episode: Airing, viewer: Viewer, voice: Voice): string {
  return dotted(airsOn(episode, viewer, voice), episode.airsAt && voice.format.time(episode.airsAt, viewer.timeZone));
}

export function watchedWhen({ watchedAt }: WatchedEpisode, { now, timeZone }: Viewer, { t, format }: Voice): string {
  if (!watchedAt) return t("tv.watchedUndated");
  const date = localDate(new Date(watchedAt), timeZone);
  return t("tv.watchedOn", { date: format.date(date, needsYear(date, localDate(now, timeZone)) ? "medium" : "short") });
}

/** "Season 3 starts Fri, Jan 15", or the episode with its day and time. */
export function comingNext(next: Numbered, viewer: Viewer, voice: Voice): string {
  const startsLater = next.number === 1 && airState(next, viewer) === "upcoming";
  if (startsLater) return voice.t("tv.seasonStarts", { number: next.season, when: airsOn(next, viewer, voice) });
  return dotted(episodeCode(next, voice), airsWhen(next, viewer, voice));
}

/** Why a show has no next episode. */
export function noNextEpisode(status: ShowStatus | null, { t }: Voice): string {
  if (status === "ended") return t("tv.hasEnded");
  return t(status === "cancelled" ? "tv.wasCancelled" : "tv.dateTba");
}

/** As `airsWhen`, with the origin's time beside it where that differs. */
export function airsWhenInFull(
  episode: Airing & { timeZone: string | null },
  viewer: Viewer,
  voice: Voice,
  originCity: string,
): string {
  const { airsAt, timeZone: origin } = episode;
  const when = airsWhen(episode, viewer, voice);
  if (!airsAt || !origin) return when;
  const wallClock = (zone: string): string =>
    `${voice.format.date(localDate(new Date(airsAt), zone), "weekday")} ${voice.format.time(airsAt, zone)}`;
  return wallClock(origin) === wallClock(viewer.timeZone)
    ? when
    : voice.t("tv.withOrigin", { when, origin: wallClock(origin), zone: originCity });
}

/** How far off an unaired episode is, in the viewer's days. */
export function daysAway(episode: Airing, { now, timeZone }: Viewer, { t }: Voice): string {
  const date = viewerDate(episode, timeZone);
  if (!date) return t("tv.tba");
  const count = daysBetween(localDate(now, timeZone), date);
  return count <= 0 ? t("tv.today") : count === 1 ? t("tv.tomorrow") : t("tv.inDays", { count });
}

/** As `daysAway`, but in hours or minutes on the day itself. */
export function timeAway(episode: Airing, viewer: Viewer, voice: Voice): string {
  if (!episode.airsAt || airState(episode, viewer) !== "today") return daysAway(episode, viewer, voice);
  const wait = Date.parse(episode.airsAt) - +viewer.now;
  const minutes = wait < HOUR_MS ? Math.ceil(wait / MINUTE_MS) : 60 * Math.round(wait / HOUR_MS);
  return voice.t("tv.inTime", { time: duration(minutes, voice) });
}
