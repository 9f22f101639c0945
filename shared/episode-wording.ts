import type { TFunction } from "i18next";
import type { Format } from "./format";
import type { AiredNews, DateNews } from "./rules/episode-news";
import { isSpecial, isYearSeason, viewerDate, type Numbered } from "./rules/episodes";

/** How episodes are named and announced, alike by the server and by the app. */

export type Voice = { t: TFunction; format: Format };

export function episodeCode(episode: Pick<Numbered, "season" | "number">, { t }: Pick<Voice, "t">): string {
  if (isSpecial(episode)) return t("tv.special");
  const { season, number } = episode;
  return t(isYearSeason(season) ? "tv.yearCode" : "tv.code", { season, number });
}

/** The app path that a message opens. */
export function newsLink(showId: number, { episodeId, season }: AiredNews | DateNews): string {
  return episodeId ? `/episode/${episodeId}` : `/title/${showId}?season=${season}`;
}

export function airedText(news: AiredNews, timeZone: string, { t, format }: Voice): string {
  const { count, timed, follows } = news;
  const code = episodeCode(news, { t });
  const what = count > 1 ? t("notice.drop", { code, episodes: t("tv.episodes", { count }) }) : code;
  if (!follows) return t(timed ? "notice.outNow" : "notice.outToday", { what });
  const time = format.time(follows.airsAt, timeZone);
  if (follows.count === 1) return t("notice.outThenAnother", { what, time });
  return t("notice.outThenMore", { what, time, more: follows.count });
}

export function dateText(news: DateNews, timeZone: string, { t, format }: Voice): string {
  const what = episodeCode(news, { t });
  const date = viewerDate(news, timeZone);
  const day = date && format.date(date, "day");
  const when = day && news.airsAt ? t("notice.dayAtTime", { day, time: format.time(news.airsAt, timeZone) }) : day;
  if (when && news.premiere) return t("tv.seasonStarts", { number: news.season, when });
  const move = when ? t("notice.episodeMoved", { what, when }) : t("notice.episodePostponed", { what });
  return news.count > 1 ? t("notice.laterMovedToo", { move, count: news.count - 1 }) : move;
}
