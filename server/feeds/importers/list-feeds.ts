import type { CountryRelease, Credit, Offer, Video } from "@/shared/contracts/details";
import { LANGUAGES, type Language } from "@/shared/rules/languages";
import { isAppLink, isWebLink } from "@/shared/rules/links";
import { foldName } from "@/shared/rules/names";
import { announceStreaming } from "@/server/catalog/alerts/service";
import { countryCode } from "@/server/base/countries";
import { date } from "../formats/dates";
import { listImporter } from "./lists";
import * as read from "../formats/values";

/** A reader for text that `convert` must recognise. */
function recognised<T>(
  expected: string,
  convert: (text: string) => T | undefined | false,
): (value: unknown) => T | null {
  return (value) => {
    const text = read.cellText(value);
    const meaning = text === null ? null : convert(text);
    if (meaning === undefined || meaning === false) throw new read.BadValue(`is not ${expected}`);
    return meaning;
  };
}

/** "7.8", "7,8/10" or "78%", on a scale that ends at `most`. */
function score(most: number): (value: unknown) => number | null {
  const parse = recognised(`a score from 0 to ${most}. Write another scale as 86% or 4/5`, (text) => {
    const [, figure, percent, outOf] = /^(\d+(?:[.,]\d+)?) ?(?:(%)|\/ ?([1-9]\d*))?$/.exec(text) ?? [];
    const scaled = (Number(figure?.replace(",", ".")) * most) / (percent ? 100 : Number(outOf ?? most));
    return scaled <= most && (most > 10 ? Math.round(scaled) : Math.round(scaled * 10) / 10);
  });
  return (value) => parse(read.figureText(value));
}

const country = recognised("a country's code or English name", countryCode);
const region = { read: country, required: true, inherits: true, aliases: "country countrycode" } as const;
const name = { read: read.text, inherits: true } as const;

const credits = listImporter({
  kind: "credits",
  fields: {
    person: { read: read.text, required: true, aliases: "personname name actor" },
    personId: { read: read.key },
    department: {
      read: read.oneOf<Credit["department"]>("cast or crew", [
        ["cast", "cast acting actor"],
        ["crew", "crew directing writing production camera editing sound art"],
      ]),
      inherits: true,
    },
    role: { read: read.text, aliases: "character charactername" },
    job: { read: read.text },
  },
  peopleIn: ({ personId, person }) => ({ id: personId, name: person }),
  rowOf: ({ personId, person, department, role, job }, tools) => ({
    personId: tools.personId({ id: personId, name: person }),
    department: department ?? (job && !role ? "crew" : "cast"),
    role: role ?? job ?? null,
  }),
});

const ratings = listImporter({
  kind: "ratings",
  single: true,
  fields: {
    criticA: { read: (value: unknown) => read.text(read.figureText(value)) },
    criticB: { read: score(100) },
    criticC: { read: score(100) },
    criticAName: name,
    criticBName: name,
    criticCName: name,
    audience: { read: score(10), aliases: "audiencescore userscore" },
  },
  rowOf(record, { refuse, now }) {
    const {
      criticA = null,
      criticB = null,
      criticC = null,
      criticAName = null,
      criticBName = null,
      criticCName = null,
      audience = null,
    } = record;
    const unnamed = (["criticA", "criticB", "criticC"] as const).find(
      (critic) => (record[critic] ?? null) !== null && !record[`${critic}Name`],
    );
    if (unnamed) return refuse(unnamed, `its aggregator has no name. Add --set "${unnamed}Name=NAME".`);
    return { criticA, criticB, criticC, criticAName, criticBName, criticCName, audience, fetchedAt: now };
  },
});

const videoFile = recognised(
  "a video file's http, https or data: address",
  (text) => (isWebLink(text) || /^data:video\/\w+;base64,/.test(text)) && text,
);
const webLink = recognised("an http or https address", (text) => isWebLink(text) && text);
const appLink = recognised("a link to an app, such as service://title/12", (text) => isAppLink(text) && text);

const videos = listImporter({
  kind: "videos",
  fields: {
    name: { read: read.text, required: true, aliases: "video videoname" },
    type: {
      read: read.oneOf<Video["type"]>("trailer or behind the scenes", [
        ["trailer", "trailer teaser"],
        ["behindTheScenes", "behindthescenes featurette makingof bts"],
      ]),
    },
    url: {
      read: videoFile,
      required: true,
      aliases: "link source",
    },
  },
  rowOf: (record) => ({ name: record.name, type: record.type ?? "trailer", source: record.url }),
});

const awards = listImporter({
  kind: "awards",
  fields: {
    award: { read: read.text, required: true, aliases: "ceremony" },
    category: { read: read.text },
    year: { read: read.year },
    won: { read: read.yesOrNo("won winner", "nominated nominee"), aliases: "winner result" },
  },
  rowOf: ({ award, category = null, year = null, won }) => ({ award, category, year, won: won ?? false }),
});

const releases = listImporter({
  kind: "releases",
  part: "country",
  fields: {
    country: { ...region, aliases: "region countrycode" },
    date: { read: date, aliases: "releasedate" },
    type: {
      read: read.oneOf<CountryRelease["type"]>("cinema, digital or tv", [
        ["cinema", "cinema theatrical"],
        ["digital", "digital streaming"],
        ["tv", "tv"],
      ]),
    },
  },
  rowOf: (record, { refuse }) =>
    record.date === undefined
      ? refuse("date", "it has no date. Write TBA if there is none.")
      : record.date
        ? { country: record.country, date: record.date, type: record.type ?? "cinema" }
        : null,
});

const availability = listImporter({
  kind: "availability",
  onChange(ctx, before, after) {
    const keyOf = ({ titleId, region: where, service, type }: (typeof after)[number]): string =>
      `${titleId} ${where} ${type} ${service}`;
    const known = new Set(before.map(keyOf));
    return announceStreaming(
      ctx,
      after.filter((offer) => offer.type === "stream" && !known.has(keyOf(offer))),
    );
  },
  part: "region",
  fields: {
    region,
    service: { read: read.text, inherits: true, aliases: "provider platform" },
    type: {
      read: read.oneOf<Offer["type"]>("stream, rent or buy", [
        ["stream", "stream streaming subscription flatrate free"],
        ["rent", "rent rental"],
        ["buy", "buy purchase"],
      ]),
    },
    url: { read: webLink, aliases: "link weburl" },
    appUrl: {
      read: appLink,
      aliases: "deeplink",
    },
  },
  rowOf({ service, type, url, appUrl = null, ...record }, { refuse }) {
    if (service === null && !url) return null;
    return service && url
      ? { region: record.region, service, type: type ?? "stream", url, appUrl }
      : refuse(service ? "url" : "service", "an offer needs a service and a url.");
  },
});

const trending = listImporter({
  kind: "trending",
  part: "region",
  single: true,
  fields: { region, rank: { read: read.count, aliases: "position" } },
  order: ({ rank }) => rank ?? Number.MAX_SAFE_INTEGER,
  rowOf: (record) => ({ region: record.region }),
});

const translations = listImporter({
  kind: "translations",
  part: "language",
  single: true,
  fields: {
    language: {
      read: recognised<Language>(`one of ${LANGUAGES.join(", ")}`, (text) =>
        LANGUAGES.find((code) => code === text.toLowerCase().split(/[-_]/)[0]),
      ),
      required: true,
      inherits: true,
      aliases: "lang locale",
    },
    name: { read: read.text, aliases: "translatedname localtitle" },
    overview: { read: read.prose, aliases: "summary description" },
  },
  rowOf: (record) => ({
    language: record.language,
    name: record.name ?? null,
    foldedName: record.name ? foldName(record.name) : null,
    overview: record.overview ?? null,
  }),
});

export const LIST_IMPORTERS = { credits, ratings, videos, awards, releases, availability, trending, translations };
