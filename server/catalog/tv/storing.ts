import { groupBy } from "@/shared/lists";
import { toRuns } from "@/shared/rules/id-runs";
import type { Context } from "@/server/base/context";
import * as queries from "./queries";

export type EpisodeRow = queries.EpisodeRow;
export type NewEpisode = queries.NewEpisode;
type SeasonKey = { showId: number; number: number };
export type EpisodeChanges = { added: NewEpisode[]; changed: EpisodeRow[]; removedIds: number[] };

export async function storedEpisodes(ctx: Context, showIds: number[]): Promise<Map<number, EpisodeRow[]>> {
  return groupBy(await queries.episodesOfShows(ctx.db, showIds), (row) => row.showId);
}

export async function emptySeasons(ctx: Context, showIds: number[]): Promise<SeasonKey[]> {
  return (await queries.seasonsOf(ctx.db, showIds)).filter((season) => season.episodeCount === 0);
}

/** Writes the changes and brings the shows' seasons into step. `announced` seasons are listed even with no episode. */
export async function saveEpisodes(
  ctx: Context,
  showIds: number[],
  changes: EpisodeChanges,
  announced: SeasonKey[],
): Promise<void> {
  await queries.writeEpisodes(ctx.db, changes.added, changes.changed, changes.removedIds);
  const contents = [
    ...announced.map((key) => ({ ...key, year: null, ids: [] })),
    ...(await queries.seasonContents(ctx.db, showIds)),
  ];
  const seasons = new Map(
    contents.map(({ showId, number, year, ids }) => [
      `${showId} ${number}`,
      { showId, number, year, episodeCount: ids.length, episodeIds: toRuns(ids) },
    ]),
  );
  await queries.replaceSeasons(ctx.db, showIds, [...seasons.values()]);
}
