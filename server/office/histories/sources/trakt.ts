import { z } from "zod";
import type { TitleKind } from "@/shared/contracts/common";
import { localDate } from "@/shared/rules/calendar";
import { WATCH_LATER } from "@/shared/rules/merge";
import type { Sought } from "@/server/base/db/schema/histories";
import { utcInstant } from "@/server/feeds/formats/dates";
import { isObject } from "@/server/feeds/formats/json-columns";
import { visitEach } from "@/server/feeds/formats/pace";
import { each, type OnDemand } from "@/server/feeds/formats/rows";
import * as read from "@/server/feeds/formats/values";
import type { History } from "../history";

const whole = z
  .union([z.number(), z.string().min(1)])
  .pipe(z.coerce.number<number | string>().int().min(0).max(99_999));
/** The first moment of 1970 stands for "date unknown". */
const moment = z.unknown().transform((written) => {
  const at = utcInstant(written, null);
  return at && Date.parse(at) ? at : null;
});
const title = z.object({
  title: z.string(),
  year: z.unknown().optional(),
  ids: z.record(z.string(), z.unknown()).default({}),
});

const item = z
  .object({
    movie: title,
    show: title,
    season: z.unknown(),
    episode: z.object({ season: whole, number: whole, title: z.string().nullish() }),
    seasons: z.array(
      z.object({
        number: whole,
        episodes: z.array(z.object({ number: whole, last_watched_at: moment.default(null) })),
      }),
    ),
    watched_at: moment,
    last_watched_at: moment,
    rated_at: moment,
    rating: whole.pipe(z.number().min(1).max(10)),
    listed_at: moment,
    rank: whole,
    hidden_at: moment,
  })
  .partial();
type Item = z.infer<typeof item>;

const KINDS_OF_ITEM = ["watched_at", "last_watched_at", "rated_at", "listed_at", "hidden_at"];

function soughtBy(kind: TitleKind, { title: written, year, ids }: z.infer<typeof title>): Sought {
  const name = read.text(written);
  if (!name) throw new read.BadValue("has no name");
  const outsideIds = {
    imdbId: /^tt\d+$/.exec(String(ids.imdb))?.[0],
    tvdbId: read.numericId(ids.tvdb),
    tmdbId: read.numericId(ids.tmdb),
  };
  return { kind, name, year: read.year(year), ...outsideIds };
}

function readWatchedShow(history: History, show: Sought, { episode, seasons = [], watched_at = null }: Item): void {
  history.follow(show);
  history.expectMarks(show);
  if (episode)
    history.mark(show, {
      season: episode.season,
      number: episode.number,
      name: read.text(episode.title),
      at: watched_at,
    });
  for (const season of seasons)
    for (const { number, last_watched_at } of season.episodes)
      history.mark(show, { season: season.number, number, at: last_watched_at });
}

function readItem(history: History, given: Item, listId: () => string): void {
  const { movie, show, watched_at, last_watched_at, rated_at, rating, listed_at } = given;
  const sought = movie ? soughtBy("movie", movie) : show && soughtBy("tv", show);
  if (!sought) throw new read.BadValue("is about no film or show");
  const dayOf = (at?: string | null): string | null => (at ? localDate(new Date(at), history.timeZone) : null);
  const isOfPart = Boolean(given.episode ?? given.season);

  if (listed_at !== undefined) {
    if (isOfPart) history.remark("otherKind", sought.name);
    else history.list(sought, { listId: listId(), at: listed_at, position: given.rank });
  } else if (rating && watched_at === undefined) {
    if (isOfPart) history.remark("episodeRating", sought.name);
    else history.view(sought, { on: dayOf(rated_at), rating: rating / 2, isVague: true });
  } else if (given.hidden_at !== undefined) {
    if (show && !isOfPart) history.follow(sought, { stopped: true });
  } else if (show) readWatchedShow(history, sought, given);
  else if (watched_at !== undefined) history.view(sought, { on: dayOf(watched_at), rating: null });
  else history.view(sought, { on: dayOf(last_watched_at), rating: null, isVague: true });
}

/** Reads a history, the watched films or shows, ratings, dropped shows, or a list. Returns whether it was one. */
export async function readTrakt(history: History, name: string, items: OnDemand<unknown>): Promise<boolean> {
  const first = [...each(items, 20)].filter(isObject).find((one) => "movie" in one || "show" in one);
  if (!first || !KINDS_OF_ITEM.some((key) => key in first)) return false;
  // A show can also be hidden from the calendar or from recommendations, which stops nothing.
  if ("hidden_at" in first && !/(progress.watched|dropped)(-\d+)?\.json$/i.test(name)) return false;
  history.sources.add("trakt");

  const slug = /lists?-list-\d+-([^/]+?)\.json$/i.exec(name)?.[1];
  const listId = (): string => (slug ? history.openList(slug.replaceAll("-", " ")) : WATCH_LATER);
  await visitEach(each(items), (one, at) => {
    try {
      readItem(history, item.parse(one), listId);
    } catch (error) {
      if (!(error instanceof read.BadValue || error instanceof z.ZodError)) throw error;
      history.remark("unreadable", `${name}:${at + 1}`);
    }
  });
  return true;
}
