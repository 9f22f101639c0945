import fs from "node:fs";
import { endpoints } from "@/shared/contracts";

export const historyFiles = (...names) =>
  Object.fromEntries(names.map((name) => [name, fs.readFileSync(`tests/files/histories/${name}`)]));
export const LETTERBOXD = historyFiles("letterboxd/ratings.csv", "letterboxd/diary.csv", "letterboxd/watchlist.csv");

/** The titles that the sample histories name, each show with five episodes. */
export async function seedHistoryTitles(world) {
  const films = { Barbie: 2023, Tár: 2022, "The Menu": 2022, Nope: 2022, Oppenheimer: 2023, Soul: 2020, Dune: 2021 };
  const shows = [
    ["The Powerpuff Girls", 2016, 307_473],
    ["The Powerpuff Girls", 1998, 76_200],
    ["Derry Girls", 2018, 338_903],
    ["Gilmore Girls", 2000, 76_568],
    ["Bomb Girls", 2012, 254_378],
  ].map(([name, year, tvdbId]) => ({ kind: "tv", id: tvdbId, name, year, tvdbId }));
  await world.import("titles", [...Object.entries(films).map(([name, year]) => ({ name, year })), ...shows]);
  await world.import(
    "episodes",
    shows.flatMap(({ id, name, year }) =>
      [1, 2, 3, 4, 5].map((number) => ({
        showId: id,
        show: name,
        season: 1,
        number,
        airDate: `${year}-01-0${number}`,
      })),
    ),
  );
}

/** Gives the preview, or the error. */
export async function uploadHistory(world, player, files, query = "") {
  const body = new FormData();
  for (const [name, content] of Object.entries(files)) body.append("file", new Blob([content]), name);
  const headers = { authorization: `Bearer ${player.token}` };
  const answer = await (await fetch(`${world.url}/api/imports?${query}`, { method: "POST", headers, body })).json();
  return answer.error ?? endpoints["POST /imports"].response.parse(answer);
}

export async function importHistory(world, player, files, query) {
  let view = await uploadHistory(world, player, files, query);
  if (view.code) throw new Error(view.message);
  do view = await player.post(`/imports/${view.id}/add`);
  while (view.state === "adding");
  return view;
}

export const liveRecords = async (player, collection) =>
  (await player.get(`/${collection}`)).records.filter(({ deleted }) => !deleted);

/** An account's diary, lists and marks, in words. */
export async function holdingsOf(world, player) {
  const episodes = await world.query(
    "select episodes.id::text, concat(titles.name, ' ', year, ' S', season, ' E', number) as text from episodes join titles on titles.id = show_id",
  );
  const inWords = async (collection, words) =>
    (await liveRecords(player, collection)).map((record) => words(record).filter(Boolean).join(" ")).sort();
  return {
    diary: await inWords("diary", (one) => [
      one.title.name,
      one.watchedOn,
      one.rating,
      one.rewatch && "again",
      one.note,
    ]),
    listed: await inWords("watchlist-items", ({ title, stopped }) => [title.name, title.year, stopped && "stopped"]),
    marks: await inWords("watched-episodes", ({ id }) => [episodes.find((episode) => episode.id === id).text]),
  };
}

const FROM_LETTERBOXD = {
  diary: ["Barbie 2023-07-21 4.5", "Barbie 2023-12-31 4 again", "The Menu 2022-12-01 3.5", "Tár 2023-02-10"],
  listed: ["Nope 2022"],
  waiting: ["Seven Samurai", "Untitled Lighthouse Project"],
};

/** What each sample gives a viewer in New York. */
export const SAMPLE_HISTORIES = Object.entries({
  letterboxd: { files: LETTERBOXD, ...FROM_LETTERBOXD },
  "imdb-ratings.csv": {
    diary: ["Derry Girls 2019-04-14 5", "Oppenheimer 2023-07-22 4.5", "Soul 2021-01-03 3.5"],
    remarks: ["episodeRating Derry Girls: Episode #1.1"],
  },
  "trakt-history.json": {
    diary: ["Dune 2021-10-22"],
    listed: ["The Powerpuff Girls 1998"],
    marks: ["The Powerpuff Girls 1998 S1 E1", "The Powerpuff Girls 1998 S1 E2"],
    waiting: ["Severance"],
  },
  "trakt-watched-shows.json": {
    listed: ["Bomb Girls 2012", "Gilmore Girls 2000"],
    marks: [1, 2, 3].map((number) => `Gilmore Girls 2000 S1 E${number}`),
    remarks: ["noEpisodes Bomb Girls"],
  },
  "tvtime-records-v2.csv": {
    listed: ["Derry Girls 2018", "The Powerpuff Girls 2016 stopped"],
    marks: ["Derry Girls 2018 S1 E1", "Derry Girls 2018 S1 E2", "The Powerpuff Girls 2016 S1 E1"],
  },
}).map(([name, { files = historyFiles(name), ...result }]) => [
  name,
  files,
  { diary: [], listed: [], marks: [], waiting: [], remarks: [], ...result },
]);

export async function resultOf(world, player, files) {
  const { waiting, remarks } = await importHistory(world, player, files);
  return {
    ...(await holdingsOf(world, player)),
    waiting: waiting.map(({ name }) => name),
    remarks: remarks.map(({ reason, examples }) => `${reason} ${examples}`),
  };
}
