import { groupBy } from "@/shared/lists";
import { SPECIALS } from "@/shared/rules/episodes";
import { toRuns } from "@/shared/rules/id-runs";
import type { Context } from "@/server/base/context";
import { listedAmong } from "@/server/members/sync/service";
import { refreshTitles } from "../titles/saving";
import { titlesById } from "../titles/service";
import { announceChanges } from "./alerts";
import * as queries from "./queries";

export type EpisodeRow = queries.EpisodeRow;
export type NewEpisode = Omit<EpisodeRow, "id">;
type SeasonKey = { showId: number; number: number };

export type EpisodeChanges = {
  showIds: number[];
  added: NewEpisode[];
  changed: EpisodeRow[];
  removedIds: number[];
  /** Seasons that are listed even with no episode. */
  announced: SeasonKey[];
};

export function blankEpisode(showId: number, now: Date): NewEpisode {
  const unknown = {
    feedKey: null,
    number: null,
    name: null,
    airDate: null,
    airsAt: null,
    timeZone: null,
    runtime: null,
  };
  return {
    showId,
    season: SPECIALS,
    ...unknown,
    overview: null,
    still: null,
    feedValues: null,
    createdAt: now,
    updatedAt: now,
  };
}

export async function storedEpisodes(ctx: Context, showIds: number[]): Promise<Map<number, EpisodeRow[]>> {
  return groupBy(showIds.length ? await queries.episodesOfShows(ctx.db, showIds) : [], (row) => row.showId);
}

export async function storedSeasons(
  ctx: Context,
  showIds: number[],
): Promise<Map<number, (SeasonKey & { episodeCount: number })[]>> {
  return groupBy(showIds.length ? await queries.seasonsOf(ctx.db, showIds) : [], (row) => row.showId);
}

export async function emptySeasons(ctx: Context, showIds: number[]): Promise<SeasonKey[]> {
  return (await queries.seasonsOf(ctx.db, showIds)).filter((season) => season.episodeCount === 0);
}

/** Writes the changes and brings the shows' seasons and years into step, telling no one. */
export async function writeEpisodes(
  ctx: Context,
  { showIds, added, changed, removedIds, announced }: EpisodeChanges,
): Promise<void> {
  await queries.writeEpisodes(ctx.db, added, changed, removedIds);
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
  await refreshTitles(ctx, showIds);
}

/** `writeEpisodes`, and a message to the followers of each show whose dates moved. */
export async function saveEpisodes(ctx: Context, changes: EpisodeChanges): Promise<void> {
  const followed = await titlesById(ctx, await listedAmong(ctx, changes.showIds));
  const before = await storedEpisodes(ctx, [...followed.keys()]);
  await writeEpisodes(ctx, changes);
  if (followed.size) await announceChanges(ctx, [...followed.values()], before);
}
