import { Shared, type Routes } from "@/server/base/http/route";
import { calendarPath, calendarText, renewCalendar, revokeCalendar } from "./calendar";
import { guideUpdates } from "./guides";
import { airingSoon, episodePage, followedSchedule, nextRollover, seasonEpisodes, showOutline } from "./service";

export const tvRoutes = {
  "GET /tv/airing": async (ctx, { query }) => {
    const now = ctx.now();
    const shows = await airingSoon(ctx, { now, timeZone: query.tz });
    const episodes = shows.flatMap(({ nearby }) => nearby);
    return new Shared({ shows }, { until: nextRollover(now, episodes) });
  },
  "POST /tv/guides": (ctx, { body }) => guideUpdates(ctx, body.shows),
  "GET /tv/schedule": async (ctx, { caller }) => ({ shows: await followedSchedule(ctx, caller.id) }),
  "GET /tv/{id}/seasons": async (ctx, { params, query }) => {
    const now = ctx.now();
    const show = await showOutline(ctx, params.id, query.tz, now);
    return new Shared(show, { until: nextRollover(now, show.nearby) });
  },
  "GET /tv/{id}/seasons/{number}": async (ctx, { params }) =>
    new Shared({ episodes: await seasonEpisodes(ctx, params.id, params.number) }),
  "GET /episodes/{id}": async (ctx, { params }) => new Shared(await episodePage(ctx, params.id)),
  "GET /calendar": (ctx, { caller }) => calendarPath(ctx, caller.id),
  "POST /calendar": (ctx, { caller }) => renewCalendar(ctx, caller.id),
  "DELETE /calendar": (ctx, { caller }) => revokeCalendar(ctx, caller.id),
  "GET /calendar/{secret}/shows.ics": async (ctx, { params }) => ({
    body: await calendarText(ctx, params.secret),
    cacheControl: "private, no-cache",
  }),
} satisfies Partial<Routes>;
