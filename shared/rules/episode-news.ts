import { groupBy } from "../lists";
import { HOUR_MS } from "./calendar";
import { airState, byNumber, isSpecial, type Airing, type Numbered, type Viewer } from "./episodes";
import { morningOf } from "./zones";

/** An episode that follows another this closely is named in that one's message. */
const SAME_SITTING_MS = 3 * HOUR_MS;

type Listed = Numbered & { id: number };

/** Episodes go by number and never by name, which could be a spoiler. Messages from 0.1.0 have no `episodeId`. */
type Named = { episodeId?: number; season: number; number: number | null; count: number };
export type AiredNews = Named & { timed: boolean; follows?: { count: number; airsAt: string } };
export type DateNews = Named & Airing & { premiere?: boolean };

/** Episodes that share one message, due `at` that time. `event` names it on the server and on every device. */
type Sitting = { event: string; at: number; episodes: [Listed, ...Listed[]] };

function named({ id, season, number }: Listed, count: number): Named {
  return { episodeId: id, season, number, count };
}

/** An episode is news at its instant, or on the reader's morning if it has a date alone. */
export function newsTime({ airDate, airsAt }: Airing, timeZone: string): number | null {
  if (airsAt) return Date.parse(airsAt);
  return airDate ? morningOf(airDate, timeZone) : null;
}

/** One show's regular episodes as the messages that announce them, soonest first. */
export function sittingsOf(episodes: Listed[], timeZone: string): Sitting[] {
  const due = episodes
    .flatMap((episode) => {
      const at = newsTime(episode, timeZone);
      return at === null || isSpecial(episode) ? [] : [{ at, episode }];
    })
    .sort((a, b) => a.at - b.at || byNumber(a.episode, b.episode));
  const sittings: Sitting[] = [];
  for (const { at, episode } of due) {
    // "Out now" and "Out today" never share a message.
    const open = sittings.findLast(({ episodes: [first] }) => !first.airsAt === !episode.airsAt);
    if (open && at - open.at <= SAME_SITTING_MS) open.episodes.push(episode);
    else sittings.push({ event: `aired episode ${episode.id} ${episode.airDate}`, at, episodes: [episode] });
  }
  return sittings;
}

/** What is true of a sitting at `now`, which may be later than it was due. */
export function airedNews({ episodes }: Sitting, now: number): AiredNews {
  const later = episodes.flatMap(({ airsAt }) => (airsAt && Date.parse(airsAt) > now ? [airsAt] : []));
  return {
    ...named(episodes[0], episodes.length - later.length),
    timed: episodes[0].airsAt !== null,
    ...(later[0] && { follows: { count: later.length, airsAt: later[0] } }),
  };
}

function isAhead(episode: Airing, viewer: Viewer): boolean {
  return ["today", "upcoming"].includes(airState(episode, viewer));
}

/** A date that only gains or loses its time has not moved. */
function hasMoved(before: Airing, after: Airing): boolean {
  if (before.airsAt && after.airsAt) return Date.parse(before.airsAt) !== Date.parse(after.airsAt);
  return before.airDate !== null && before.airDate !== after.airDate;
}

function dated(episode: Listed, count: number): DateNews {
  return { ...named(episode, count), airDate: episode.airDate, airsAt: episode.airsAt };
}

/** A season opens with episode 0 or 1. A file of one week's listings may begin in the middle of one. */
function isDatedOpener(episode: Numbered): boolean {
  return episode.number !== null && episode.number <= 1 && episode.airDate !== null;
}

/** What a change to one show's episodes tells its followers: each season that got its date, and all moves as one. */
export function dateNews(before: Listed[], after: Listed[], viewer: Viewer): DateNews[] {
  const earlier = new Map(before.map((episode) => [episode.id, episode]));
  const regular = after.filter((episode) => !isSpecial(episode)).sort(byNumber);

  const announced = new Set(before.filter(isDatedOpener).map(({ season }) => season));
  const premieres = [...groupBy(regular, ({ season }) => season)].flatMap(([season, episodes]) => {
    const opener = episodes.find(isDatedOpener);
    if (!opener || announced.has(season) || earlier.get(opener.id)?.airDate) return [];
    const hasBegun = episodes.some((episode) => airState(episode, viewer) === "aired");
    return hasBegun ? [] : [{ ...dated(opener, 1), premiere: true }];
  });

  const moved = regular.filter((episode) => {
    const was = earlier.get(episode.id);
    // A change from one past date to another only corrects history.
    return was && hasMoved(was, episode) && (isAhead(was, viewer) || isAhead(episode, viewer));
  });
  return moved[0] ? [...premieres, dated(moved[0], moved.length)] : premieres;
}
