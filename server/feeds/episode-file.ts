import { DateTime } from "luxon";
import type { ImportOptions, ImportReport } from "@/shared/contracts/admin";
import { DAY_MS, MINUTE_MS } from "@/shared/rules/calendar";
import { zoneNamed } from "@/shared/rules/zones";
import type { EpisodeRow } from "../tv/storing";
import type { Fields } from "./columns";
import { date, stamp, timeOfDay } from "./dates";
import { readRecords, type FeedRecord } from "./records";
import type { FeedFile } from "./table";
import * as read from "./values";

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
export type AnnouncedSeason = Pick<EpisodeRecord, "place" | "show" | "showId" | "season">;

function isBare({ id, number, name, airDate, airsAt }: EpisodeRecord): boolean {
  return [id, number, name, airDate, airsAt].every((value) => value === null || value === undefined);
}

/** A row with only a show and a season announces that season, as does a nested season with no episodes. */
export function readEpisodes(
  file: FeedFile,
  options: ImportOptions,
  report: ImportReport,
): { episodes: EpisodeRecord[]; seasons: AnnouncedSeason[] } {
  const { records, childless } = readRecords(file, FIELDS, options, report);
  const nested = childless.flatMap(({ record, row }) => {
    const season = record.season ?? (row.parents.length > 1 ? (row.parents[0] as { number?: unknown }).number : null);
    return record.show && typeof season === "number" && Number.isInteger(season) && season >= 0 && season < 1e5
      ? [{ ...record, season }]
      : [];
  });
  return { episodes: records.filter((record) => !isBare(record)), seasons: [...records.filter(isBare), ...nested] };
}

type Airing = Partial<Pick<EpisodeRow, "airDate" | "airsAt">>;

/** When a row airs, or "needs a zone". With an instant, the date is the origin's, whatever day the listing gave. */
export function airingOf({ airDate, airTime, airsAt }: EpisodeRecord, zone: string | null): Airing | "needs a zone" {
  if (airDate === undefined && airsAt === undefined) return {};
  const stamped = airsAt && "time" in airsAt ? airsAt : null;
  const day = airDate ?? (airsAt && "dateAlone" in airsAt ? airsAt.dateAlone : stamped?.time.toISODate()) ?? null;
  // Beside a blank air time, an instant is a filler that the feed made up.
  if (day === null || airTime === null) return { airDate: day, airsAt: null };
  const wall =
    stamped?.time ??
    (airTime === undefined ? null : DateTime.fromMillis(Date.parse(day) + airTime * MINUTE_MS, { zone: "utc" }));
  if (!wall) return { airDate: day, airsAt: null };
  if (!zone && !stamped?.hasOffset) return "needs a zone";
  const local = zone ? wall.setZone(zoneNamed(zone), { keepLocalTime: !stamped?.hasOffset }) : wall;
  const instant = local.toJSDate();
  // With no zone to say otherwise, a listed date within a day of the instant is the origin's.
  const keepsListed = !zone && Math.abs(Date.parse(day) - Date.parse(local.toISODate() ?? "")) <= DAY_MS;
  return { airDate: keepsListed ? day : local.toISODate(), airsAt: instant };
}
