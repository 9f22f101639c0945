import type { Layout } from "./layout";

const FILM_TYPES = ["movie", "short", "tvMovie", "tvShort", "tvSpecial", "video"];

const DATA_SETS: Layout[] = [
  {
    kind: "titles",
    has: ["tconst", "titleType", "primaryTitle"],
    map: { imdbId: "tconst", kind: "titleType", name: "primaryTitle", year: "startYear", runtime: "runtimeMinutes" },
    words: {
      kind: { ...Object.fromEntries(FILM_TYPES.map((type) => [type, "movie"])), tvSeries: "tv", tvMiniSeries: "tv" },
    },
  },
  {
    kind: "titles",
    has: ["nconst", "primaryName"],
    map: { imdbId: "nconst", name: "primaryName" },
    set: { kind: "person" },
    skipWithout: "name",
  },
  {
    kind: "episodes",
    has: ["tconst", "parentTconst", "seasonNumber"],
    map: { id: "tconst", showImdbId: "parentTconst" },
    rewrite: { id: [/^/, "imdb:"] },
    skipWithout: "season",
  },
  {
    kind: "credits",
    has: ["tconst", "nconst", "category"],
    map: { titleImdbId: "tconst", personImdbId: "nconst", department: "category", role: "characters", job: "category" },
    rewrite: {
      department: [/^(?!actor$|actress$|self$).*/, "crew"],
      role: [/^\["|"\]$|"/g, ""],
      job: [/^(actor|actress|self)$/, ""],
    },
  },
  { kind: "ratings", has: ["tconst", "averageRating"], map: { titleImdbId: "tconst", audience: "averageRating" } },
];

export const IMDB = DATA_SETS.map((layout): Layout => ({ ...layout, isUnquoted: true }));
