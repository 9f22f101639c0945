import type { WatchedEpisode } from "../contracts/sync";
import type { ScheduledShow } from "../contracts/tv";
import type { Viewer } from "./episodes";
import { nearbyIn, type Guide } from "./guide";
import { airedAmong, followState, progressOf, type FollowState, type Progress } from "./progress";
import { nextToAir } from "./schedule";

type Follow = Omit<ScheduledShow, "nearby"> & { guide: Guide; stopped: boolean };
type ShowToday = Follow & ScheduledShow & { airedIds: ReadonlySet<number>; markIds: string[] };

/** `activeAt` is when the furthest episode was watched, or when the next one came out, whichever is later. */
export type MyShow = ShowToday & Progress & { state: FollowState; activeAt: number };

/** Stands in for a list that the device has yet to fetch. */
export const NO_GUIDE: Guide = {
  over: false,
  runtime: null,
  seasons: [],
  episodes: new Map(),
  regularIds: [],
  specialIds: [],
  comingIds: new Set(),
  undatedIds: new Set(),
};

/** What depends on the time and not on the marks, so that a tick need not work it out again. */
export function showToday(follow: Follow, viewer: Viewer): ShowToday {
  const { guide } = follow;
  return {
    ...follow,
    nearby: nearbyIn(guide, viewer.now),
    airedIds: new Set(airedAmong(guide, guide.regularIds, viewer)),
    markIds: guide.regularIds.map(String),
  };
}

function progressFrom(show: ShowToday, mark: WatchedEpisode | undefined): MyShow {
  const progress = progressOf(show.guide, show.airedIds, (id) => id === Number(mark?.id));
  const next = show.guide.episodes.get(progress.leftIds[0] ?? 0);
  const moments = [mark?.watchedAt ?? mark?.updatedAt, next?.airsAt ?? next?.airDate];
  const activeAt = Math.max(...moments.map((moment) => (moment ? Date.parse(moment) : 0)));
  return { ...show, ...progress, state: followState(progress, show.stopped), activeAt };
}

const lastWorkedOut = new WeakMap<ShowToday, { furthest: WatchedEpisode | undefined; result: MyShow }>();

/** It gives the same object until the furthest mark changes, so that a tick redraws only its own show. */
export function withProgress(show: ShowToday, marks: ReadonlyMap<string, WatchedEpisode>): MyShow {
  const furthest = marks.get(show.markIds.findLast((id) => marks.has(id)) ?? "");
  const last = lastWorkedOut.get(show);
  if (last && last.furthest === furthest) return last.result;
  const result = progressFrom(show, furthest);
  lastWorkedOut.set(show, { furthest, result });
  return result;
}

/** The shows being watched, the most recently active first. Those of `heldIds` lead in that order, caught up or not. */
export function upNextOrder(shows: MyShow[], heldIds: number[] = []): MyShow[] {
  const byId = new Map(shows.filter(({ stopped }) => !stopped).map((one) => [one.show.id, one]));
  const held = new Set(heldIds.flatMap((id) => byId.get(id) ?? []));
  const others = shows.filter((one) => one.state === "watching" && !held.has(one));
  return [...held, ...others.sort((a, b) => b.activeAt - a.activeAt || a.show.id - b.show.id)];
}

/** Caught-up shows: those that return soonest, then those that may yet return, then those that are over. */
export function caughtUpOrder(shows: MyShow[], viewer: Viewer): MyShow[] {
  const caughtUp = shows.filter(({ state }) => state === "caughtUp");
  const returning = new Set(nextToAir(caughtUp, viewer).map(({ entry }) => entry));
  const others = caughtUp.filter((one) => !returning.has(one));
  others.sort((a, b) => Number(a.guide.over) - Number(b.guide.over) || b.activeAt - a.activeAt);
  return [...returning, ...others];
}
