import { titleKey } from "@/shared/rules/title-names";
import { regionsWithoutOffers } from "@/server/catalog/alerts/streaming";
import { listImporter } from "./lists";

const CRITICS = ["criticA", "criticB", "criticC"] as const;

const credits = listImporter({
  kind: "credits",
  part: "department",
  identity: ["personId", "department"],
  defaults: { role: null },
  personIn: ({ personId, person, personImdbId, personTmdbId, photo }) => ({
    wanted: { id: personId, name: person, imdbId: personImdbId, tmdbId: personTmdbId },
    picture: photo,
  }),
  rowOf: ({ department, role, job }, { personId }) => ({
    personId,
    department: department ?? (job && !role ? "crew" : "cast"),
    role: role ?? (job === undefined ? role : job),
  }),
});

const ratings = listImporter({
  kind: "ratings",
  single: true,
  identity: [],
  defaults: {
    criticA: null,
    criticB: null,
    criticC: null,
    criticAName: null,
    criticBName: null,
    criticCName: null,
    audience: null,
  },
  rowOf(record, { refuse, now }) {
    const { criticA, criticB, criticC, criticAName, criticBName, criticCName, audience } = record;
    const unnamed = CRITICS.find((critic) => (record[critic] ?? null) !== null && !record[`${critic}Name`]);
    if (unnamed) return refuse(unnamed, `its aggregator has no name. Add --set "${unnamed}Name=NAME".`);
    return { criticA, criticB, criticC, criticAName, criticBName, criticCName, audience, fetchedAt: now };
  },
});

const videos = listImporter({
  kind: "videos",
  identity: ["name"],
  defaults: { type: "trailer" },
  rowOf: ({ name, type, url }) => ({ name, type: type ?? undefined, source: url }),
});

const awards = listImporter({
  kind: "awards",
  identity: ["award", "category"],
  defaults: { category: null, year: null, won: false },
  rowOf: ({ award, category, year, won }) => ({ award, category, year, won: won === null ? false : won }),
});

const releases = listImporter({
  kind: "releases",
  part: "country",
  identity: ["country", "type"],
  defaults: {},
  rowOf({ country, date, type }, { refuse }) {
    if (date === undefined) return refuse("date", "it has no date. Write TBA if there is none.");
    return date ? { country, date, type: type ?? "cinema" } : null;
  },
});

const availability = listImporter({
  kind: "availability",
  part: "region",
  identity: ["region", "service", "type"],
  defaults: { appUrl: null },
  rowOf({ region, service, type, url, appUrl }, { refuse }) {
    if (service === null && !url) return null;
    if (!service || !url) return refuse(service ? "url" : "service", "an offer needs a service and a url.");
    return { region, service, type: type ?? "stream", url, appUrl };
  },
  async consequences({ ctx }, before, after) {
    return {
      offers: {
        before,
        after,
        newRegions: await regionsWithoutOffers(
          ctx,
          after.map(({ region }) => region),
        ),
      },
    };
  },
});

const trending = listImporter({
  kind: "trending",
  part: "region",
  single: true,
  identity: ["titleId"],
  defaults: {},
  order: ({ rank }) => rank ?? Number.MAX_SAFE_INTEGER,
  rowOf: ({ region }) => ({ region }),
});

const translations = listImporter({
  kind: "translations",
  part: "language",
  single: true,
  identity: ["language"],
  defaults: { name: null, foldedName: null, overview: null },
  rowOf: ({ language, name, overview }) => ({ language, name, foldedName: name && titleKey(name), overview }),
});

export const LIST_IMPORTERS = { credits, ratings, videos, awards, releases, availability, trending, translations };
