export const WEEKEND = "2027-01-08";
export const MONDAY_AFTER = "2027-01-11T20:00:00Z";

export function chart(grosses, { weekend = WEEKEND, final = true } = {}) {
  return Object.entries(grosses).map(([name, weekendGross]) => ({ weekendStart: weekend, name, weekendGross, final }));
}

/** Two openers, and one holdover from the weekend before. */
export async function seedSlate(world) {
  await world.import("titles", [
    { name: "Iron Tide", releaseDate: WEEKEND, theaters: 3900, genres: ["Action"] },
    { name: "Paper Moons", releaseDate: "2027-01-06", wide: true },
  ]);
  await world.import("charts", chart({ Nightjar: 31_000_000 }, { weekend: "2027-01-01" }));
  return {
    tide: await world.idOf("Iron Tide"),
    moons: await world.idOf("Paper Moons"),
    nightjar: await world.idOf("Nightjar"),
  };
}

export function picks(pickNo1, guesses = {}) {
  return {
    pickNo1,
    openings: Object.entries(guesses).map(([titleId, grossUsd]) => ({ titleId: Number(titleId), grossUsd })),
  };
}

export const tableOf = ({ entries }) =>
  entries.map(({ rank, displayName, points }) => `${rank} ${displayName} ${points}`);

/** Season 1 has aired. Season 2 airs on Sundays at 21:00 in New York, and its third episode is next. */
export async function seedShow(world) {
  await world.import("titles", [
    {
      id: "thaw",
      kind: "tv",
      name: "The Long Thaw",
      status: "Running",
      network: "Meridian",
      timeZone: "America/New_York",
    },
  ]);
  const episodes = [
    [1, 1, "First Light", "2025-03-02"],
    [1, 2, "The Core Sample", "2025-03-09"],
    [1, 3, "Whiteout", "2025-03-16"],
    [2, 1, "Breakup", "2026-12-27"],
    [2, 2, "Floe", "2027-01-03"],
    [2, 3, "Meltwater", "2027-01-10"],
    [2, 4, "Open Sea", "2027-01-17"],
  ].map(([season, number, name, airDate]) => ({
    showId: "thaw",
    show: "The Long Thaw",
    id: name,
    season,
    number,
    name,
    airDate,
    airTime: "21:00",
    runtime: 50,
    overview: `<p>All about <b>${name}</b>.</p>`,
  }));
  await world.import("episodes", episodes);
  return { id: await world.idOf("The Long Thaw"), episodes };
}

export function followRecord(id, changes = {}) {
  const title = { id, kind: "tv", name: "A show", posterPath: null, year: null };
  const stamp = "2027-01-01T00:00:00.000Z";
  return { id: `watch-later:${id}`, listId: "watch-later", title, addedAt: stamp, updatedAt: stamp, ...changes };
}

/** Only "Secret Film" has a poster, so it is every day's puzzle. */
export function seedPuzzle(world) {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="400" height="600"><rect width="400" height="600" fill="#fff"/><rect width="200" height="600"/></svg>';
  return world.import("titles", [
    { name: "Secret Film", poster: `data:image/svg+xml;base64,${btoa(svg)}` },
    ...[1, 2, 3, 4, 5, 6].map((at) => ({ name: `Wrong ${at}` })),
  ]);
}

export const STAMP = { updatedAt: "2027-01-01T00:00:00Z" };
export const film = (id, name) => ({ id, kind: "movie", name, posterPath: null, year: null });

export const CINEMAS = "name,lat,lng\nFar Screen,48.90,2.35\nNear Screen,48.86,2.35";
