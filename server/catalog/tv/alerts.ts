import { groupBy } from "@/shared/lists";
import { addDays, HOUR_MS, utcDate } from "@/shared/rules/calendar";
import { airState, groupByDay, isSpecial, type Drop } from "@/shared/rules/episodes";
import { morningOf } from "@/shared/rules/zones";
import type { Context } from "@/server/base/context";
import { notify, notifyOnce } from "@/server/members/notifications/service";
import { digest } from "@/server/base/secrets";
import { followers, followerZones } from "@/server/members/sync/service";
import { titleOf, type TitleRow } from "../titles/service";
import * as queries from "./queries";

type Timed = Omit<queries.ListedEpisode, "airsAt"> & { airsAt: string | null };
export type Move = { before: queries.EpisodeRow; after: queries.EpisodeRow };

/** After an outage, older airings are no longer news. */
const NEWS_MS = 6 * HOUR_MS;

const timed = (row: queries.ListedEpisode): Timed => ({ ...row, airsAt: row.airsAt?.toISOString() ?? null });

function isNews({ date, episodes }: Drop<Timed>, timeZone: string, now: Date): boolean {
  return episodes.some(({ airsAt, createdAt }) => {
    const moment = airsAt ? Date.parse(airsAt) : morningOf(date, timeZone);
    // An episode that was imported after it aired is history.
    return moment <= +now && +now < moment + NEWS_MS && +createdAt <= moment;
  });
}

export async function sendAiringAlerts(ctx: Context): Promise<void> {
  const now = ctx.now();
  const recent = await queries.regularEpisodesBetween(ctx.db, addDays(utcDate(now), -2), addDays(utcDate(now), 2));
  for (const [showId, episodes] of groupBy(recent.map(timed), (episode) => episode.showId)) {
    for (const zone of await followerZones(ctx, showId)) {
      for (const drop of groupByDay(episodes, zone).filter((one) => isNews(one, zone, now))) {
        const { season, number, airsAt } = drop.first;
        const details = {
          showId,
          show: (await titleOf(ctx, showId)).name,
          season,
          number,
          count: drop.episodes.length,
          timed: airsAt !== null,
        };
        await notifyOnce(
          ctx,
          `aired ${showId} ${drop.date}`,
          zone,
          { kind: "episodeAired", details },
          followers(showId, zone),
        );
      }
    }
  }
}

/** One message for all of a show's coming episodes whose date an import moved. */
export async function announceMoves(ctx: Context, show: TitleRow, moves: Move[]): Promise<void> {
  const viewer = { now: ctx.now(), timeZone: show.timeZone ?? "UTC" };
  const moved = moves
    .filter(({ before, after }) => before.airDate && before.airDate !== after.airDate && !isSpecial(after))
    .filter(
      ({ before, after }) =>
        airState(timed(before), viewer) !== "aired" || ["today", "upcoming"].includes(airState(timed(after), viewer)),
    )
    .map(({ after }) => timed(after))
    .sort((a, b) => a.season - b.season || (a.number ?? 0) - (b.number ?? 0));
  if (!moved[0]) return;
  const { season, number, airDate, airsAt } = moved[0];
  const details = { showId: show.id, show: show.name, season, number, airDate, airsAt, count: moved.length };
  const event = `moved ${show.id} ${digest(JSON.stringify([viewer.now, details]))}`;
  await notify(ctx, event, { kind: "episodeMoved", details }, followers(show.id));
}
