import type { Layout } from "./layout";

const ONE_OR_A_PAGE = ["", "results"];

/** Its ids are kept apart from a feed's own keys, since its show 77 is not another source's. */
const TITLE = {
  id: [],
  tmdbId: "id",
  imdbId: ["imdb_id", "external_ids.imdb_id"],
  tvdbId: "external_ids.tvdb_id",
  name: ["title", "name"],
  releaseDate: ["release_date", "first_air_date"],
  overview: ["overview", "biography"],
  poster: ["poster_path", "profile_path"],
  backdrop: "backdrop_path",
  runtime: ["runtime", "episode_run_time"],
  network: "networks.name",
  cast: "credits.cast.name",
  series: "belongs_to_collection.name",
  votes: "vote_count",
};
const OF_OUTERMOST_TITLE = { title: ["/title", "/name"], titleId: [], titleTmdbId: "/id" };

function titles(has: string[], kind?: string): Layout {
  return { kind: "titles", rows: ONE_OR_A_PAGE, has: ["id", ...has], map: TITLE, set: kind ? { kind } : {} };
}

export const TMDB: Layout[] = [
  titles(["media_type", "poster_path|profile_path"]),
  titles(["title", "release_date", "poster_path|vote_average"], "movie"),
  titles(["name", "first_air_date", "poster_path|vote_average"], "tv"),
  titles(["name", "known_for_department"], "person"),
  {
    kind: "episodes",
    rows: ["episodes", ""],
    has: ["season_number", "air_date", "episode_number", "still_path|../season_number"],
    map: { show: [], showId: [], showTmdbId: "show_id", airDate: "air_date", still: "still_path" },
    rewrite: { id: [/^/, "tmdb:"] },
  },
  {
    kind: "credits",
    rows: ["cast|crew", "credits.cast|crew"],
    has: ["id", "name", "profile_path"],
    map: { ...OF_OUTERMOST_TITLE, personTmdbId: "id", department: "$key", photo: "profile_path" },
  },
  {
    kind: "releases",
    rows: ["results.release_dates", "release_dates.results.release_dates"],
    has: ["release_date", "type", "../iso_3166_1"],
    map: { ...OF_OUTERMOST_TITLE, country: "../iso_3166_1" },
    // 1 is a premiere, and 5 a disc.
    words: { type: { 2: "cinema", 3: "cinema", 4: "digital", 6: "tv" } },
  },
  {
    kind: "availability",
    rows: ["results.*.flatrate|free|ads|rent|buy", "watch/providers.results.*.flatrate|free|ads|rent|buy"],
    has: ["provider_name", "$key", "../link"],
    map: { ...OF_OUTERMOST_TITLE, region: "../$key", service: "provider_name", type: "$key", url: "../link" },
  },
  {
    kind: "ratings",
    rows: ONE_OR_A_PAGE,
    has: ["id", "vote_average", "poster_path"],
    map: { title: ["title", "name"], titleTmdbId: "id", titleImdbId: "imdb_id", audience: "vote_average" },
    // A title that nobody has rated has an average of 0.
    rewrite: { audience: [/^0$/, ""] },
  },
  {
    kind: "trending",
    rows: ["results"],
    has: ["id", "poster_path"],
    map: { title: ["title", "name"], titleId: [], titleTmdbId: "id" },
  },
];
