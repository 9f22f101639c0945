import type { CountryRelease, Credit, Offer, Video } from "@/shared/contracts/details";
import type { ImportOptions, ImportReport } from "@/shared/contracts/imports";
import { LANGUAGES, type Language } from "@/shared/rules/languages";
import { isAppLink, isWebLink } from "@/shared/rules/links";
import { countryCode } from "@/server/base/countries";
import type { ListKind } from "@/server/catalog/details/service";
import { date } from "../formats/dates";
import type { FeedRecord, Fields, Shape } from "../formats/fields";
import type { FeedFile } from "../formats/rows";
import * as read from "../formats/values";
import { openRecords, type Feed } from "../records";

/** How every list feed names the title that a row is about. */
const TITLE_FIELDS = {
  title: {
    read: read.text,
    requiredWithout: ["titleId", "titleImdbId", "titleTmdbId"],
    inherits: true,
    fromRoot: "name",
    aliases: "film movie show titlename movietitle filmtitle",
  },
  titleId: { read: read.key, inherits: true, fromRoot: "id", aliases: "movieid filmid showid" },
  titleImdbId: { read: read.imdbId, describes: true },
  titleTmdbId: { read: read.numericId, describes: true },
  titleYear: { read: read.year, aliases: "releaseyear" },
  kind: { read: read.titleKind, inherits: true, aliases: "mediatype" },
} satisfies Fields;

/** "7.8", "7,8/10" or "78%", on a scale that ends at `most`. */
function score(most: number): (value: unknown) => number | null {
  const parse = read.recognised(`a score from 0 to ${most}. Write another scale as 86% or 4/5`, (text) => {
    const [, figure, percent, outOf] = /^(\d+(?:[.,]\d+)?) ?(?:(%)|\/ ?([1-9]\d*))?$/.exec(text) ?? [];
    const scaled = (Number(figure?.replace(",", ".")) * most) / (percent ? 100 : Number(outOf ?? most));
    return scaled <= most && (most > 10 ? Math.round(scaled) : Math.round(scaled * 10) / 10);
  });
  return (value) => parse(read.figureText(value));
}

const country = read.recognised("a country's code or English name", countryCode);
const region = { read: country, required: true, inherits: true, aliases: "country countrycode" } as const;
const aggregator = { read: read.text, inherits: true } as const;
const videoFile = read.recognised(
  "a video file's http, https or data: address",
  (text) => (isWebLink(text) || /^data:video\/\w+;base64,/.test(text)) && text,
);
const webLink = read.recognised("an http or https address", (text) => isWebLink(text) && text);
const appLink = read.recognised("a link to an app, such as service://title/12", (text) => isAppLink(text) && text);
const language = read.recognised<Language>(`one of ${LANGUAGES.join(", ")}`, (text) =>
  LANGUAGES.find((code) => code === text.toLowerCase().split(/[-_]/)[0]),
);
const department = read.oneOf<Credit["department"]>("cast or crew", [
  ["cast", "cast acting actor actress self"],
  ["crew", "crew directing writing production camera editing sound art lighting visualeffects costumemakeup"],
]);
const videoType = read.oneOf<Video["type"]>("trailer or behind the scenes", [
  ["trailer", "trailer teaser"],
  ["behindTheScenes", "behindthescenes featurette makingof bts"],
]);
const releaseType = read.oneOf<CountryRelease["type"]>("cinema, digital or tv", [
  ["cinema", "cinema theatrical"],
  ["digital", "digital streaming"],
  ["tv", "tv"],
]);
const offerType = read.oneOf<Offer["type"]>("stream, rent or buy", [
  ["stream", "stream streaming subscription flatrate free ads"],
  ["rent", "rent rental"],
  ["buy", "buy purchase"],
]);

const LIST_FIELDS = {
  credits: {
    person: { read: read.text, requiredWithout: ["personImdbId"], aliases: "personname name actor" },
    personId: { read: read.key },
    personImdbId: { read: read.imdbId, describes: true },
    personTmdbId: { read: read.numericId, describes: true },
    photo: { read: read.image, describes: true },
    department: { read: department, inherits: true },
    role: { read: read.text, describes: true, aliases: "character charactername" },
    job: { read: read.text, describes: true },
  },
  ratings: {
    criticA: { read: (value: unknown) => read.text(read.figureText(value)), describes: true },
    criticB: { read: score(100), describes: true },
    criticC: { read: score(100), describes: true },
    criticAName: aggregator,
    criticBName: aggregator,
    criticCName: aggregator,
    audience: { read: score(10), describes: true, aliases: "audiencescore userscore" },
  },
  videos: {
    name: { read: read.text, required: true, aliases: "video videoname" },
    type: { read: videoType },
    url: { read: videoFile, required: true, aliases: "link source" },
  },
  awards: {
    award: { read: read.text, required: true, aliases: "ceremony" },
    category: { read: read.text, describes: true },
    year: { read: read.year, describes: true },
    won: { read: read.yesOrNo("won winner", "nominated nominee"), aliases: "winner result" },
  },
  releases: {
    country: { ...region, aliases: "region countrycode" },
    date: { read: date, aliases: "releasedate" },
    type: { read: releaseType },
  },
  availability: {
    region,
    service: { read: read.text, inherits: true, aliases: "provider platform" },
    type: { read: offerType },
    url: { read: webLink, aliases: "link weburl" },
    appUrl: { read: appLink, aliases: "deeplink" },
  },
  trending: { region, rank: { read: read.count, aliases: "position" } },
  translations: {
    language: { read: language, required: true, inherits: true, aliases: "lang locale" },
    name: { read: read.text, aliases: "translatedname localtitle" },
    overview: { read: read.prose, describes: true, aliases: "summary description" },
  },
} satisfies Record<ListKind, Fields>;

type ListFields<K extends ListKind> = { [Kind in ListKind]: typeof TITLE_FIELDS & (typeof LIST_FIELDS)[Kind] }[K];
export type ListRecord<K extends ListKind> = FeedRecord<ListFields<K>>;

export function listShape<K extends ListKind>(kind: K): Shape<ListFields<K>> {
  return { kind, fields: { ...TITLE_FIELDS, ...LIST_FIELDS[kind] } as ListFields<K> };
}

export function openListFeed<K extends ListKind>(
  kind: K,
  file: FeedFile,
  options: ImportOptions,
  report: ImportReport,
): Promise<Feed<ListFields<K>>> {
  return openRecords(file, listShape(kind), options, report);
}
