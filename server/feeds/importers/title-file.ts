import type { ImportOptions, ImportReport } from "@/shared/contracts/imports";
import { dayInCaption } from "../formats/calendar";
import { date } from "../formats/dates";
import type { FeedRecord, Fields, Shape } from "../formats/fields";
import { isName } from "../formats/judging";
import { visitEach } from "../formats/pace";
import { describePlace } from "../formats/problems";
import { each, type FeedFile } from "../formats/rows";
import * as read from "../formats/values";
import { openRecords, type Feed, type Reading } from "../records";
import { firstValue } from "../source";

export const THEATER_COUNT = {
  read: read.nonZero(read.count),
  describes: true,
  aliases:
    "theatres thtrs theatercount theatrecount theatercountchange numberoftheaters numberofcinemas cinemas sites screens locations locs",
} as const;

const FIELDS = {
  name: {
    read: read.text,
    required: true,
    aliases: "title movie film movietitle moviename filmtitle show showname release?",
    fits: isName,
  },
  id: { read: read.key, aliases: "key titleid movieid filmid showid movieurl" },
  imdbId: { read: read.imdbId, describes: true, aliases: "imdb? imdburl? const?" },
  tvdbId: { read: read.numericId, describes: true, aliases: "thetvdbid tvdb? thetvdb?" },
  tmdbId: { read: read.numericId, describes: true },
  kind: { read: read.titleKind, inherits: true, aliases: "mediatype titletype?" },
  year: { read: read.year, describes: true, aliases: "releaseyear" },
  releaseDate: {
    read: date,
    describes: true,
    inherits: true,
    aliases: "usreleasedate usrelease release? released? opens opening? openingdate premiered firstairdate date",
  },
  theaters: THEATER_COUNT,
  wide: {
    read: read.isWide,
    describes: true,
    inherits: true,
    aliases: "widerelease iswide scale? releasetype? release?",
  },
  status: { read: read.text, describes: true },
  network: { read: read.text, describes: true, aliases: "networkname channel" },
  timeZone: { read: read.timeZone, aliases: "tz zone countrytimezone" },
  overview: { read: read.prose, describes: true, aliases: "summary description synopsis plot extract" },
  runtime: { read: read.minutes, describes: true, aliases: "runtimeminutes runningtime minutes length duration" },
  genres: { read: read.list, describes: true, aliases: "genre genresname" },
  cast: { read: read.list, describes: true, aliases: "actors stars starring castname castpersonname" },
  poster: { read: read.image, describes: true, aliases: "posterurl image imageurl imageoriginal thumbnail" },
  backdrop: { read: read.image, describes: true, aliases: "backdropurl" },
  language: { read: read.text, describes: true, aliases: "originallanguage" },
  budget: { read: read.nonZero(read.money), describes: true, aliases: "productionbudget budgetusd" },
  certificate: { read: read.text, describes: true, aliases: "certification mpaa mparating mpaarating rated agerating" },
  series: { read: read.text, describes: true, aliases: "franchise collection" },
  votes: { read: read.votes, describes: true, aliases: "votecount numvotes" },
} satisfies Fields;

export type TitleRecord = FeedRecord<typeof FIELDS>;
type TitleFeed = Feed<typeof FIELDS>;

/** A calendar writes how a film opens after its name: "Paper Moons (Wide)", or "Nightjar (Limited, re-release)". */
const RELEASE_PATTERN = /\s\((wide|expands wide|limited|expands|imax|special engagement)(?:, ([^()]+))?\)\s*$/i;

function takeReleasePattern(record: TitleRecord): void {
  const [written, pattern = "", remark] = RELEASE_PATTERN.exec(record.name ?? "") ?? [];
  if (!written) return;
  record.name = record.name.slice(0, -written.length) + (remark ? ` (${remark})` : "");
  record.wide ??= /wide/i.test(pattern);
}

export const TITLES: Shape<typeof FIELDS> = {
  kind: "titles",
  fields: FIELDS,
  headedBy: { field: "releaseDate", dayIn: dayInCaption, calendarMark: RELEASE_PATTERN },
  finish: takeReleasePattern,
};

/** A calendar lists a film once for each way that it opens. Its wide opening counts, or else its first. */
async function withOneOpeningEach(feed: TitleFeed, report: ImportReport): Promise<TitleFeed> {
  const hasPattern = ({ row }: Reading<typeof FIELDS>): boolean => {
    const name = firstValue(feed.columnsOf.get("name") ?? [], row);
    return typeof name === "string" && RELEASE_PATTERN.test(name);
  };
  if (![...each(feed, 20)].some(hasPattern)) return feed;
  const openings = new Map<string, { at: number; wide: boolean }>();
  await visitEach(each(feed), (reading, at) => {
    const { name, wide } = reading.record;
    const earlier = openings.get(name);
    if (hasPattern(reading) && (!earlier || (wide && !earlier.wide))) openings.set(name, { at, wide: Boolean(wide) });
  });
  const kept: number[] = [];
  await visitEach(each(feed), (reading, at) => {
    const { name, place } = reading.record;
    if (!name || !hasPattern(reading) || openings.get(name)?.at === at) kept.push(at);
    else report.skipped.push(`${describePlace(place)}: "${name}" has its main opening in another row`);
  });
  return { ...feed, length: kept.length, at: (index, only) => feed.at(kept[index] as number, only) };
}

export async function openTitles(file: FeedFile, options: ImportOptions, report: ImportReport): Promise<TitleFeed> {
  return withOneOpeningEach(await openRecords(file, TITLES, options, report), report);
}
