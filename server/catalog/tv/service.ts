import type { Season } from "@/shared/contracts/guide";
import type { Episode, EpisodePage, ScheduledShow, Show } from "@/shared/contracts/tv";
import { groupBy } from "@/shared/lists";
import { addDays, localDate } from "@/shared/rules/calendar";
import { outlookOf, showStatus, SPECIALS, type Viewer } from "@/shared/rules/episodes";
import { NEARBY_LATER_DATES, nearbyDates, viewingOrder } from "@/shared/rules/guide";
import { fromRuns, toRuns } from "@/shared/rules/id-runs";
import { nextToAir } from "@/shared/rules/schedule";
import type { Context } from "@/server/base/context";
import { found } from "@/server/base/errors";
import { imagePath } from "../images/service";
import { followedShowIds } from "@/server/members/sync/service";
import { titleOf, titlesById, toRef, type TitleRow } from "../titles/service";
import * as queries from "./queries";

/** Coming episodes sent along for a device to roll over through while offline. */
export const AHEAD_ON_PAGE = 8;
const AHEAD_IN_SCHEDULE = 5;
const AIRING_SHOWS = 40;
/** Every zone's midnight falls on a quarter hour. */
const QUARTER_HOUR_MS = 15 * 60_000;

export function toSeason({ showId: _showId, ...season }: queries.SeasonRow): Season {
  return season;
}

export function toEpisode(row: queries.ListedEpisode, show: TitleRow): Episode {
  const { id, season, number, name, airDate, runtime } = row;
  const timeZone = row.timeZone ?? show.timeZone;
  return {
    id,
    season,
    number,
    name,
    airDate,
    airsAt: row.airsAt?.toISOString() ?? null,
    timeZone,
    runtime,
    stillPath: imagePath(row.still),
  };
}

async function showOf(ctx: Context, id: number): Promise<TitleRow> {
  const title = await titleOf(ctx, id);
  return found(title.kind === "tv" ? title : null, "show");
}

/** The first moment at which an answer about these episodes could differ for any viewer. */
export function nextRollover(now: Date, episodes: Episode[] = []): Date {
  const airings = episodes.map(({ airsAt }) => Date.parse(airsAt ?? "")).filter((time) => time > +now);
  return new Date(Math.min((Math.floor(+now / QUARTER_HOUR_MS) + 1) * QUARTER_HOUR_MS, ...airings));
}

export async function showOutline(ctx: Context, id: number, timeZone: string, now: Date): Promise<Show> {
  const dates = nearbyDates(now);
  const [show, seasons, rows, pending] = await Promise.all([
    showOf(ctx, id),
    queries.seasonsOf(ctx.db, [id]),
    queries.nearbyEpisodes(ctx.db, [id], dates, AHEAD_ON_PAGE),
    queries.pendingEpisodes(ctx.db, id, dates.from),
  ]);
  const nearby = rows.map((row) => toEpisode(row, show));
  const { next, nextCount, last } = outlookOf(nearby, { now, timeZone });
  return {
    status: showStatus(show.status),
    nextEpisode: next,
    nextCount,
    lastEpisode: last,
    seasons: seasons.map(toSeason),
    nearby,
    pendingIds: toRuns(pending.map((episode) => episode.id)),
  };
}

async function episodesInOrder(ctx: Context, show: TitleRow, ids: number[]): Promise<Map<number, Episode>> {
  const rows = new Map((await queries.listEpisodes(ctx.db, ids)).map((row) => [row.id, row]));
  return new Map(ids.flatMap((id) => rows.get(id) ?? []).map((row) => [row.id, toEpisode(row, show)]));
}

export async function seasonEpisodes(ctx: Context, showId: number, number: number): Promise<Episode[]> {
  const show = await showOf(ctx, showId);
  const season = found(
    (await queries.seasonsOf(ctx.db, [show.id])).find((one) => one.number === number),
    "season",
  );
  return [...(await episodesInOrder(ctx, show, fromRuns(season.episodeIds))).values()];
}

export async function episodePage(ctx: Context, id: number): Promise<EpisodePage> {
  const row = found(await queries.findEpisode(ctx.db, id), "episode");
  const show = await showOf(ctx, row.showId);
  // Previous and next cross seasons, but never between specials and the rest.
  const order = viewingOrder(
    await queries.seasonsOf(ctx.db, [show.id]),
    row.season === SPECIALS ? "specials" : "regular",
  );
  const [previousId = 0, nextId = 0] = [order[order.indexOf(id) - 1], order[order.indexOf(id) + 1]];
  const neighbours = await episodesInOrder(ctx, show, [previousId, nextId]);
  return {
    show: toRef(show),
    episode: { ...toEpisode(row, show), overview: row.overview },
    previous: neighbours.get(previousId) ?? null,
    next: neighbours.get(nextId) ?? null,
  };
}

async function scheduleOf(
  ctx: Context,
  showIds: number[],
  dates: { from: string; through: string },
  ahead: number,
): Promise<ScheduledShow[]> {
  const [shows, rows] = await Promise.all([
    titlesById(ctx, showIds),
    queries.nearbyEpisodes(ctx.db, showIds, dates, ahead),
  ]);
  const byShow = groupBy(rows, (row) => row.showId);
  return [...shows.values()]
    .sort((a, b) => a.id - b.id)
    .map((show) => ({
      show: toRef(show),
      status: showStatus(show.status),
      nearby: byShow.get(show.id)?.map((row) => toEpisode(row, show)) ?? [],
    }));
}

export async function followedSchedule(ctx: Context, userId: number): Promise<ScheduledShow[]> {
  return scheduleOf(ctx, await followedShowIds(ctx, userId), nearbyDates(ctx.now()), AHEAD_IN_SCHEDULE);
}

export async function airingSoon(ctx: Context, viewer: Viewer): Promise<ScheduledShow[]> {
  const today = localDate(viewer.now, viewer.timeZone);
  const ids = await queries.showsAiringNext(ctx.db, viewer.now, today, AIRING_SHOWS);
  const dates = { ...nearbyDates(viewer.now), through: addDays(today, 1) };
  const shows = await scheduleOf(ctx, ids, dates, NEARBY_LATER_DATES);
  return nextToAir(shows, viewer)
    .slice(0, AIRING_SHOWS)
    .map(({ entry }) => entry);
}
