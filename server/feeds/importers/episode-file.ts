import type { ImportOptions, ImportReport } from "@/shared/contracts/imports";
import { daysBetween, MINUTE_MS, utcDate } from "@/shared/rules/calendar";
import { instantOfWallTime, zoneNamed } from "@/shared/rules/zones";
import type { Context } from "@/server/base/context";
import type { EpisodeRow } from "@/server/catalog/tv/storing";
import type { Fields } from "../formats/columns";
import { date, stamp, timeOfDay } from "../formats/dates";
import { Problems } from "../formats/problems";
import { eachRow } from "../progress";
import { openList, recordOf, type Feed, type FeedRecord } from "../records";
import type { FeedFile } from "../formats/rows";
import * as read from "../formats/values";

const FIELDS = {
  show: {
    read: read.text,
    required: true,
    inherits: true,
    fromRoot: "name",
    aliases: "showname showtitle series seriesname seriestitle",
  },
  season: { read: read.seasonNumber, required: true, inherits: true, aliases: "seasonnumber seasonno" },
  showId: { read: read.key, inherits: true, fromRoot: "id", aliases: "showkey seriesid" },
  id: { read: read.key, aliases: "key episodeid" },
  number: { read: read.episodeNumber, aliases: "episodenumber episodeno episode ep no" },
  name: { read: read.text, aliases: "episodename episodetitle title" },
  airDate: { read: date, aliases: "episodedate originalairdate firstaired aired date" },
  airTime: { read: timeOfDay, aliases: "time" },
  timeZone: { read: read.timeZone, inherits: true, aliases: "tz zone networkcountrytimezone countrytimezone" },
  airsAt: { read: stamp, aliases: "airstamp airdatetime timestamp" },
  runtime: { read: read.minutes, aliases: "episodelength minutes length duration" },
  overview: { read: read.prose, aliases: "summary description synopsis plot" },
  still: { read: read.image, aliases: "stillurl image imageurl imageoriginal thumbnail" },
} satisfies Fields;

export type EpisodeRecord = FeedRecord<typeof FIELDS>;
type EpisodeFeed = Feed<typeof FIELDS>;

/** Where a show's rows lie, by file. They are read when its turn comes, so that few are in memory at once. */
export type ListedShow = Pick<EpisodeRecord, "place" | "show" | "showId"> & {
  rows: Map<EpisodeFeed, number[]>;
  /** Announced by a nested season with no episodes. */
  seasons: number[];
};

const SHOW_FIELDS = new Set(["show", "showId"] as const);

/** A row with only a show and a season announces that season. */
export function isBare({ id, number, name, airDate, airsAt }: EpisodeRecord): boolean {
  return (id ?? number ?? name ?? airDate ?? airsAt ?? null) === null;
}

export async function listShows(
  ctx: Context,
  files: FeedFile[],
  options: ImportOptions,
  report: ImportReport,
): Promise<ListedShow[]> {
  const shows = new Map<string, ListedShow>();
  const showOf = ({ place, show, showId }: EpisodeRecord): ListedShow => {
    const key = showId ? `id ${showId}` : `name ${show}`;
    if (!shows.has(key)) shows.set(key, { place, show, showId, rows: new Map(), seasons: [] });
    return shows.get(key) as ListedShow;
  };
  const problems = new Problems();
  for (const file of files) {
    const feed = openList(file, FIELDS, options, report);
    await eachRow(ctx, feed.length, (at) => {
      const { rows } = showOf(recordOf(feed.at(at, SHOW_FIELDS), problems));
      if (!rows.get(feed)?.push(at)) rows.set(feed, [at]);
    });
    for (const { record, row } of feed.childless) {
      const season = record.season ?? (row.parents.length > 1 ? (row.parents[0] as { number?: unknown }).number : null);
      if (record.show && typeof season === "number" && Number.isInteger(season) && season >= 0 && season < 1e5)
        showOf(record).seasons.push(season);
    }
  }
  problems.refuseIfAny();
  return [...shows.values()];
}

type Airing = Partial<Pick<EpisodeRow, "airDate" | "airsAt">>;

/** When a row airs, or "needs a zone". With an instant, the date is the origin's, whatever day the listing gave. */
export function airingOf({ airDate, airTime, airsAt }: EpisodeRecord, zone: string | null): Airing | "needs a zone" {
  if (airDate === undefined && airsAt === undefined) return {};
  const stamped = airsAt && "time" in airsAt ? airsAt : null;
  const day = airDate ?? (airsAt && "dateAlone" in airsAt ? airsAt.dateAlone : stamped?.time.toISODate()) ?? null;
  // Beside a blank air time, an instant is a filler that the feed made up.
  if (day === null || airTime === null) return { airDate: day, airsAt: null };
  const wall = stamped ? +stamped.time : airTime === undefined ? null : Date.parse(day) + airTime * MINUTE_MS;
  if (wall === null) return { airDate: day, airsAt: null };
  if (zone) {
    const instant = stamped?.hasOffset ? wall : instantOfWallTime(wall, zone);
    return {
      airDate: utcDate(new Date(instant + zoneNamed(zone).offset(instant) * MINUTE_MS)),
      airsAt: new Date(instant),
    };
  }
  if (!stamped?.hasOffset) return "needs a zone";
  // With no zone to say otherwise, a listed date within a day of the instant is the origin's.
  const written = stamped.time.toISODate();
  return { airDate: Math.abs(daysBetween(day, written)) <= 1 ? day : written, airsAt: new Date(wall) };
}
