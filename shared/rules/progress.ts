import { airState, SPECIALS, type Airing, type Viewer } from "./episodes";
import { fromRuns, type IdRuns } from "./id-runs";

type ShowOutline = {
  seasons: { number: number; episodeIds: IdRuns }[];
  /** Episodes that were undated, or not yet aired everywhere, when the outline was made. */
  pendingIds: IdRuns;
  nearby: (Airing & { id: number })[];
};
export type EpisodePlace = { id: number; season: number };

/** Every episode that has aired for the viewer, in viewing order. */
export function airedEpisodes(show: ShowOutline, viewer: Viewer): EpisodePlace[] {
  const pending = new Set(fromRuns(show.pendingIds));
  for (const episode of show.nearby) if (airState(episode, viewer) === "aired") pending.delete(episode.id);
  return show.seasons.flatMap((season) =>
    fromRuns(season.episodeIds)
      .filter((id) => !pending.has(id))
      .map((id) => ({ id, season: season.number })),
  );
}

/** The aired episode after the furthest one watched. Skipped episodes and specials are not offered. */
export function upNext(aired: EpisodePlace[], isWatched: (id: number) => boolean): EpisodePlace | null {
  const regular = aired.filter((episode) => episode.season !== SPECIALS);
  const furthest = regular.findLastIndex((episode) => isWatched(episode.id));
  return regular[furthest + 1] ?? null;
}

/** The aired regular episodes up to and including one. */
export function airedThrough(aired: EpisodePlace[], id: number): number[] {
  const regular = aired.filter((episode) => episode.season !== SPECIALS).map((episode) => episode.id);
  return regular.slice(0, regular.indexOf(id) + 1);
}
