import { groupBy } from "@/shared/lists";
import { addDays, HOUR_MS, utcDate } from "@/shared/rules/calendar";
import { airedNews, dateNews, newsTime, sittingsOf } from "@/shared/rules/episode-news";
import type { Context } from "@/server/base/context";
import { letOthersRun } from "@/server/base/db/sql";
import { digest } from "@/server/base/secrets";
import { notify, notifyOnce } from "@/server/members/notifications/service";
import { followers, followerZones, listedAmong } from "@/server/members/sync/service";
import { titlesById, type TitleRow } from "../titles/service";
import * as queries from "./queries";

type Timed = Omit<queries.ListedEpisode, "airsAt"> & { airsAt: string | null };

/** After an outage, older airings are no longer news. */
const NEWS_MS = 6 * HOUR_MS;

export const timed = (row: queries.ListedEpisode): Timed => ({ ...row, airsAt: row.airsAt?.toISOString() ?? null });

function isFresh(moment: number, now: Date): boolean {
  return moment <= +now && +now < moment + NEWS_MS;
}

async function announceAirings(ctx: Context, show: TitleRow, episodes: Timed[], now: Date): Promise<void> {
  for (const zone of await followerZones(ctx, show.id)) {
    // An episode that was imported after it aired is history.
    const awaited = episodes.filter((episode) => +episode.createdAt <= (newsTime(episode, zone) ?? 0));
    for (const sitting of sittingsOf(awaited, zone).filter(({ at }) => isFresh(at, now))) {
      const details = { showId: show.id, show: show.name, ...airedNews(sitting, +now) };
      await notifyOnce(ctx, sitting.event, zone, { kind: "episodeAired", details }, followers(show.id, zone));
    }
  }
}

export async function sendAiringAlerts(ctx: Context): Promise<void> {
  const now = ctx.now();
  const recent = await queries.regularEpisodesBetween(ctx.db, addDays(utcDate(now), -2), addDays(utcDate(now), 1));
  const maybeDue = recent.filter(({ airsAt }) => !airsAt || isFresh(+airsAt, now)).map(({ showId }) => showId);
  const shows = await titlesById(ctx, await listedAmong(ctx, maybeDue));
  const byShow = groupBy(recent, ({ showId }) => showId);
  for (const show of shows.values()) {
    await announceAirings(ctx, show, byShow.get(show.id)?.map(timed) ?? [], now);
    await letOthersRun();
  }
}

/** Tells followers of the dates that a write has set or moved. `before` holds each show's episodes as they were. */
export async function announceChanges(
  ctx: Context,
  shows: TitleRow[],
  before: Map<number, queries.ListedEpisode[]>,
): Promise<void> {
  const ids = shows.map(({ id }) => id);
  const followedIds = await listedAmong(ctx, ids);
  if (followedIds.length === 0) return;
  const after = groupBy(await queries.episodesOfShows(ctx.db, followedIds), ({ showId }) => showId);
  for (const show of shows.filter(({ id }) => after.has(id))) {
    const viewer = { now: ctx.now(), timeZone: show.timeZone ?? "UTC" };
    const episodesIn = (all: typeof before): Timed[] => all.get(show.id)?.map(timed) ?? [];
    for (const news of dateNews(episodesIn(before), episodesIn(after), viewer)) {
      const details = { showId: show.id, show: show.name, ...news };
      const event = `moved ${show.id} ${digest(JSON.stringify([viewer.now, details]))}`;
      await notify(ctx, event, { kind: "episodeMoved", details }, followers(show.id));
    }
  }
}
