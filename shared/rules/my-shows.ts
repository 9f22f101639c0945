import type { WatchedEpisode } from "../contracts/sync";
import type { ScheduledShow } from "../contracts/tv";
import type { Viewer } from "./episodes";
import { nearbyIn, type Guide } from "./guide";
import { airedAmong, followState, progressOf, type FollowState, type Progress } from "./progress";
import { nextToAir } from "./schedule";

type Follow = Omit<ScheduledShow, "nearby"> & { guide: Guide; stopped: boolean };
type ShowToday = Follow & ScheduledShow & { airedIds: ReadonlySet<number> };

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
  };
}

export function withProgress(show: ShowToday, marks: ReadonlyMap<string, WatchedEpisode>): MyShow {
  const progress = progressOf(show.guide, show.airedIds, (id) => marks.has(String(id)));
  const mark = marks.get(String(progress.furthestId));
  const next = show.guide.episodes.get(progress.leftIds[0] ?? 0);
  const moments = [mark?.watchedAt ?? mark?.updatedAt, next?.airsAt ?? next?.airDate];
  const activeAt = Math.max(...moments.map((moment) => (moment ? Date.parse(moment) : 0)));
  return { ...show, ...progress, state: followState(progress, show.stopped), activeAt };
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
