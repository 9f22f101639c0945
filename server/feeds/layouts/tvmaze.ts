import type { Layout } from "./layout";

const EPISODE = ["airstamp", "airdate", "season", "number"];
const SHOW_MARK = "externals.thetvdb";

/** An episode's show may be around it, or inside it under either of two keys. */
function episodesWithShowAt(show: string, rows: string[]): Layout {
  return {
    kind: "episodes",
    rows,
    has: [...EPISODE, show + SHOW_MARK],
    map: {
      show: `${show}name`,
      showId: `${show}id`,
      showImdbId: `${show}externals.imdb`,
      showTvdbId: `${show}externals.thetvdb`,
      timeZone: [`${show}network.country.timezone`, `${show}webChannel.country.timezone`],
    },
  };
}

export const TVMAZE: Layout[] = [
  {
    kind: "titles",
    rows: ["", "show", "_embedded.show"],
    has: ["id", "name", SHOW_MARK],
    map: {
      network: ["network.name", "webChannel.name"],
      runtime: ["runtime", "averageRuntime"],
      cast: ["cast.person.name", "_embedded.cast.person.name"],
      imdbId: "externals.imdb",
      tvdbId: "externals.thetvdb",
    },
    set: { kind: "tv" },
  },
  episodesWithShowAt("/", ["seasons.episodes", "_embedded.episodes", "episodes"]),
  episodesWithShowAt("_embedded.show.", [""]),
  episodesWithShowAt("show.", [""]),
  {
    kind: "episodes",
    rows: [""],
    has: [...EPISODE, "_links.show.href"],
    map: { show: "_links.show.name", showId: "_links.show.href" },
    rewrite: { showId: [/^.*\//, ""] },
  },
  {
    kind: "credits",
    rows: ["cast|crew", "_embedded.cast|crew", ""],
    has: ["person.id", "person.name", "person.url"],
    map: {
      person: "person.name",
      personId: "person.id",
      photo: "person.image.original",
      role: "character.name",
      job: "type",
    },
    set: { kind: "tv" },
  },
];
