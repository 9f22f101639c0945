import type { TitleRef } from "../contracts/common";
import type { PackedEpisode, PackedGuide, Season } from "../contracts/guide";
import type { Episode, EpisodePage } from "../contracts/tv";
import { unique } from "../lists";
import { addDays, utcDate } from "./calendar";
import { airedEverywhereBefore, isSpecial, SPECIALS } from "./episodes";
import { fromRuns } from "./id-runs";

export const MAX_GUIDES_PER_CALL = 5000;

/** The coming week of every zone ends within this many days of today in UTC. */
const WEEK_EVERYWHERE_DAYS = 8;
/** Dates past that week that count as nearby. The second may hold the rest of the first one's day in another zone. */
export const NEARBY_LATER_DATES = 2;

/** What a device knows of a show: every episode's id and place, and the details of all or some. */
export type Guide = Pick<PackedGuide, "over" | "runtime" | "seasons"> & {
  episodes: ReadonlyMap<number, Episode>;
  /** In viewing order. */
  regularIds: number[];
  specialIds: number[];
  comingIds: ReadonlySet<number>;
  undatedIds: ReadonlySet<number>;
};

export function packEpisode(episode: Omit<Episode, "stillPath">, usualZone: string | null): PackedEpisode {
  const { id, season, number, name, airDate, airsAt, timeZone, runtime } = episode;
  return [id, season, number, name, airDate, airsAt, timeZone === usualZone ? null : timeZone, runtime];
}

function unpackEpisode(packed: PackedEpisode, usualZone: string | null): Episode {
  const [id, season, number, name, airDate, airsAt, timeZone, runtime] = packed;
  return { id, season, number, name, airDate, airsAt, timeZone: timeZone ?? usualZone, runtime, stillPath: null };
}

export function viewingOrder(seasons: Season[], kind: "regular" | "specials"): number[] {
  return seasons
    .filter(({ number }) => (number === SPECIALS) === (kind === "specials"))
    .flatMap(({ episodeIds }) => fromRuns(episodeIds));
}

const unpacked = new WeakMap<PackedGuide, Guide>();

export function unpackGuide(packed: PackedGuide): Guide {
  const { over, runtime, seasons, timeZone } = packed;
  const guide = unpacked.get(packed) ?? {
    over,
    runtime,
    seasons,
    episodes: new Map(packed.episodes.map((episode) => [episode[0], unpackEpisode(episode, timeZone)])),
    regularIds: viewingOrder(seasons, "regular"),
    specialIds: viewingOrder(seasons, "specials"),
    comingIds: new Set(fromRuns(packed.comingIds)),
    undatedIds: new Set(fromRuns(packed.undatedIds)),
  };
  unpacked.set(packed, guide);
  return guide;
}

export function seasonHolding({ seasons }: Guide, episodeId: number): Season | undefined {
  return seasons.find(({ episodeIds }) => episodeIds.some(([first, last]) => first <= episodeId && episodeId <= last));
}

/** Previous and next cross seasons, but never between specials and the rest. */
export function episodePageIn(guide: Guide, show: TitleRef, id: number): EpisodePage | undefined {
  const episode = guide.episodes.get(id);
  if (!episode) return undefined;
  const order = isSpecial(episode) ? guide.specialIds : guide.regularIds;
  const beside = (step: number): Episode | null => guide.episodes.get(order[order.indexOf(id) + step] ?? 0) ?? null;
  return { show, episode: { ...episode, overview: null }, previous: beside(-1), next: beside(1) };
}

/** The origin's dates that can be today or in the coming week for some viewer. */
export function nearbyDates(now: Date): { from: string; through: string } {
  return { from: airedEverywhereBefore(now), through: addDays(utcDate(now), WEEK_EVERYWHERE_DAYS) };
}

/** The few regular episodes that decide a show's last episode, next episode and schedule, however long it has run. */
export function nearbyIn(guide: Guide, now: Date): Episode[] {
  const { from, through } = nearbyDates(now);
  const regular = [...guide.episodes.values()].filter((episode) => !isSpecial(episode));
  const dates = regular.map(({ airDate }) => airDate ?? "");
  const first = dates.reduce((latest, date) => (date < from && date > latest ? date : latest), "") || from;
  const later = unique(dates.filter((date) => date > through)).sort();
  const last = later.slice(0, NEARBY_LATER_DATES).at(-1) ?? through;
  return regular.filter(({ airDate }) => airDate !== null && first <= airDate && airDate <= last);
}

export function specialsLast(seasons: Season[]): Season[] {
  return [...seasons].sort((a, b) => Number(a.number === SPECIALS) - Number(b.number === SPECIALS));
}

/** `count` seasons in a row, with the selected one and the next among them. */
export function seasonsAround(ordered: Season[], selected: Season, count: 2 | 3): Season[] {
  const end = Math.min(ordered.indexOf(selected) + 2, ordered.length);
  const from = Math.max(0, end - count);
  return ordered.slice(from, from + count);
}
