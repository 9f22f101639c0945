import type { Context } from "@/server/base/context";
import type { Account } from "@/server/members/accounts/service";
import type { Due } from "@/server/members/notifications/upcoming";
import { recordsOf } from "@/server/members/sync/service";
import { groupBy } from "@/shared/lists";
import { addDays, utcDate } from "@/shared/rules/calendar";
import { airedNews, sittingsOf } from "@/shared/rules/episode-news";
import { WATCH_LATER } from "@/shared/rules/merge";
import { titlesById } from "../titles/service";
import { timed } from "./alerts";
import { episodesBetween } from "./upcoming-queries";

const DAYS_AHEAD = 14;

export async function dueAirings(ctx: Context, { id, timeZone }: Account): Promise<Due[]> {
  const today = utcDate(ctx.now());
  const listed = await recordsOf(ctx, id, "watchlist-items");
  const heard = listed.filter(({ listId, muted, stopped }) => listId === WATCH_LATER && !muted && !stopped);
  const showIds = heard.map(({ title }) => title.id);
  // From two days back, since an episode that has aired may already have announced the next.
  const rows = await episodesBetween(ctx.db, showIds, addDays(today, -2), addDays(today, DAYS_AHEAD));
  const byShow = groupBy(rows, ({ showId }) => showId);
  const shows = await titlesById(ctx, [...byShow.keys()]);
  return [...shows.values()].flatMap((show) => {
    const episodes = byShow.get(show.id)?.map(timed);
    return sittingsOf(episodes ?? [], timeZone).map((sitting): Due => {
      const details = { showId: show.id, show: show.name, ...airedNews(sitting, sitting.at) };
      return { event: sitting.event, at: sitting.at, notice: { kind: "episodeAired", details } };
    });
  });
}
