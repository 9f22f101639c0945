import { localDate } from "./calendar";
import { isOutBy, type Viewer } from "./episodes";
import type { Guide } from "./guide";

export const FOLLOW_STATES = ["watching", "caughtUp", "notStarted", "stopped"] as const;
export type FollowState = (typeof FOLLOW_STATES)[number];

export type Progress = {
  /** The furthest regular episode that is marked. */
  furthestId: number | null;
  /** The aired episodes after it. The first is up next. */
  leftIds: number[];
  minutesLeft: number;
};

/**
 * Those of `ids`, which are in viewing order, that are there to watch.
 * One with no date is among them where a later one is, or the show is over.
 */
export function airedAmong(guide: Guide, ids: number[], { now, timeZone }: Viewer): number[] {
  const today = localDate(now, timeZone);
  const releases = ids.map((id) => {
    const episode = guide.episodes.get(id);
    if (episode ? episode.airDate === null : guide.undatedIds.has(id)) return "undated";
    const isOut = episode ? isOutBy(episode, now, today) : !guide.comingIds.has(id);
    return isOut ? "out" : "coming";
  });
  const lastOut = releases.lastIndexOf("out");
  return ids.filter((_, at) => releases[at] === "out" || (releases[at] === "undated" && (guide.over || at < lastOut)));
}

/** Skipped episodes and specials are never offered. */
export function progressOf(guide: Guide, airedIds: ReadonlySet<number>, isWatched: (id: number) => boolean): Progress {
  const furthest = guide.regularIds.findLastIndex(isWatched);
  const leftIds = guide.regularIds.slice(furthest + 1).filter((id) => airedIds.has(id));
  const minutesOf = (id: number): number => guide.episodes.get(id)?.runtime ?? guide.runtime ?? 0;
  return {
    furthestId: guide.regularIds[furthest] ?? null,
    leftIds,
    minutesLeft: leftIds.reduce((sum, id) => sum + minutesOf(id), 0),
  };
}

export function followState({ furthestId, leftIds }: Progress, stopped: boolean): FollowState {
  if (stopped) return "stopped";
  if (furthestId === null) return "notStarted";
  return leftIds.length ? "watching" : "caughtUp";
}
