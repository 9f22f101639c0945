import type { ImportOptions, ImportReport } from "@/shared/contracts/imports";
import { DAY_MS, daysBetween, MINUTE_MS, utcDate } from "@/shared/rules/calendar";
import { instantOfWallTime, zoneNamed } from "@/shared/rules/zones";
import type { EpisodeRow } from "@/server/catalog/tv/storing";
import type { Fields, Shape } from "../formats/fields";
import { date, stamp, timeOfDay } from "../formats/dates";
import { openRecords, type Feed, type FeedRecord } from "../records";
import type { FeedFile } from "../formats/rows";
import * as read from "../formats/values";

function showName(value: unknown): string | null {
  const name = read.text(value);
  if (name && /^(season \d+|specials)$/i.test(name))
    throw new read.BadValue('names a season, not a show. Add --set "show=NAME"');
  return name;
}

const FIELDS = {
  show: {
    read: showName,
    requiredWithout: ["showId", "showImdbId", "showTvdbId", "showTmdbId"],
    inherits: true,
    fromRoot: "name",
    aliases: "showname showtitle seriesname seriestitle series?",
    // In Britain a season is called a series.
    fits: ({ isVague, values }) => !isVague || values.some((value) => !/^\d$|^1\d$/.test(value)),
  },
  season: {
    read: read.seasonNumber,
    requiredWithout: ["id"],
    inherits: true,
    aliases: "seasonnumber seasonno seasonnum series?",
    looksLike: read.isEpisodeCode,
  },
  showId: { read: read.key, inherits: true, fromRoot: "id", aliases: "showkey seriesid" },
  showImdbId: { read: read.imdbId, describes: true },
  showTvdbId: { read: read.numericId, describes: true },
  showTmdbId: { read: read.numericId, describes: true },
  id: { read: read.key, aliases: "key episodeid" },
  number: {
    read: read.episodeNumber,
    aliases: "noinseason numberinseason episodenuminseason episodenumber episodeno episodenum episode? ep no #",
    looksLike: read.isEpisodeCode,
  },
  name: {
    read: read.text,
    describes: true,
    aliases: "episodename episodetitle title episode?",
    fits: ({ isVague, values }) => !isVague || values.some((value) => /\p{L}{2}/u.test(value)),
  },
  airDate: {
    read: date,
    describes: true,
    aliases: "episodedate originalairdate originalreleasedate firstaired aired releasedate date",
  },
  airTime: { read: timeOfDay, describes: true, aliases: "time" },
  timeZone: { read: read.timeZone, inherits: true, aliases: "tz zone networkcountrytimezone countrytimezone" },
  airsAt: { read: stamp, describes: true, aliases: "airstamp airdatetime timestamp" },
  runtime: { read: read.minutes, describes: true, aliases: "episodelength minutes length duration" },
  overview: { read: read.prose, describes: true, aliases: "summary description synopsis plot" },
  still: { read: read.image, describes: true, aliases: "stillurl image imageurl imageoriginal thumbnail" },
} satisfies Fields;

export const EPISODES: Shape<typeof FIELDS> = { kind: "episodes", fields: FIELDS };

export type EpisodeRecord = FeedRecord<typeof FIELDS>;
export type EpisodeFeed = Feed<typeof FIELDS>;

export function openEpisodes(file: FeedFile, options: ImportOptions, report: ImportReport): Promise<EpisodeFeed> {
  return openRecords(file, EPISODES, options, report);
}

/** A row with only a show and a season announces that season. */
export function isBare({ id, number, name, airDate, airsAt }: EpisodeRecord): boolean {
  return (id ?? number ?? name ?? airDate ?? airsAt ?? null) === null;
}

type Airing = Partial<Pick<EpisodeRow, "airDate" | "airsAt">>;

type Listing = Pick<EpisodeRecord, "airDate" | "airTime" | "airsAt">;

/** With an instant, the date is the origin's, whatever day the listing gave. */
function listedAiring({ airDate, airTime, airsAt }: Listing, zone: string | null): Airing | "needs a zone" {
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

/** The same time on the origin's clock, on another day. */
function movedTo(day: string, { airDate, airsAt }: Airing, zone: string | null): Airing {
  if (!airsAt || !airDate) return { airDate: day, airsAt: null };
  if (day === airDate) return { airDate, airsAt };
  const offset = zone ? zoneNamed(zone).offset(+airsAt) * MINUTE_MS : 0;
  const wall = +airsAt + offset + daysBetween(airDate, day) * DAY_MS;
  return { airDate: day, airsAt: new Date(zone ? instantOfWallTime(wall, zone) : wall) };
}

/** When a row airs, or "needs a zone". A date or a time that the file has no column for stays as it is stored. */
export function airingOf(listing: Listing, zone: string | null, stored: Airing = {}): Airing | "needs a zone" {
  const { airDate, airTime, airsAt } = listing;
  if (airsAt || airDate === null) return listedAiring(listing, zone);
  if (airTime !== undefined) return listedAiring({ airDate: airDate ?? stored.airDate, airTime, airsAt }, zone);
  if (airsAt === null) return listedAiring(listing, zone);
  return airDate ? movedTo(airDate, stored, zone) : {};
}
