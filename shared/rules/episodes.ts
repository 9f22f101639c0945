import { addDays, localDate, utcDate } from "./calendar";

export type Airing = { airDate: string | null; airsAt: string | null };
export type Numbered = Airing & { season: number; number: number | null };
export type Viewer = { now: Date; timeZone: string };
type AirState = "aired" | "today" | "upcoming" | "tba";
export type ShowStatus = "running" | "ended" | "cancelled" | "planned";

export const SPECIALS = 0;

export function isSpecial(episode: Pick<Numbered, "season" | "number">): boolean {
  return episode.season === SPECIALS || episode.number === null;
}

const FIRST_YEAR = 1900;

/** Daily shows number their seasons by year. */
export function isYearSeason(season: number): boolean {
  return season >= FIRST_YEAR;
}

export function byNumber(a: Numbered, b: Numbered): number {
  return a.season - b.season || (a.number ?? 0) - (b.number ?? 0);
}

/** The day that the viewer sees. An instant wins over the listed date; a date alone never shifts. */
export function viewerDate(episode: Airing, timeZone: string): string | null {
  return episode.airsAt ? localDate(new Date(episode.airsAt), timeZone) : episode.airDate;
}

export function airState(episode: Airing, { now, timeZone }: Viewer): AirState {
  if (episode.airsAt && Date.parse(episode.airsAt) <= now.getTime()) return "aired";
  const date = viewerDate(episode, timeZone);
  if (date === null) return "tba";
  const today = localDate(now, timeZone);
  return date < today ? "aired" : date === today ? "today" : "upcoming";
}

/** An episode is there to watch from its instant, or from the start of its date. `today` is the viewer's. */
export function isOutBy({ airDate, airsAt }: Airing, now: Date, today: string): boolean {
  return airsAt ? Date.parse(airsAt) <= +now : airDate !== null && airDate <= today;
}

/** Nothing says that an episode with no date has not aired, so it can be marked too. */
export function canBeMarked(episode: Airing, { now, timeZone }: Viewer): boolean {
  return viewerDate(episode, timeZone) === null || isOutBy(episode, now, localDate(now, timeZone));
}

/** An episode dated before this day has aired in every zone. */
export function airedEverywhereBefore(now: Date): string {
  return addDays(utcDate(now), -2);
}

export type Drop<T> = { date: string; first: T; episodes: T[] };

/** Dated episodes by the viewer's day, earliest first, and within a day by season and number. */
export function groupByDay<T extends Numbered>(episodes: T[], timeZone: string): Drop<T>[] {
  const days = new Map<string, Drop<T>>();
  for (const episode of [...episodes].sort(byNumber)) {
    const date = viewerDate(episode, timeZone);
    if (date === null) continue;
    const drop = days.get(date) ?? { date, first: episode, episodes: [] };
    drop.episodes.push(episode);
    days.set(date, drop);
  }
  return [...days.values()].sort((a, b) => a.date.localeCompare(b.date));
}

export type Outlook<T> = { next: T | null; nextCount: number; last: T | null };

/** The next regular episode, how many arrive on its day, and the last one aired. */
export function outlookOf<T extends Numbered>(episodes: T[], viewer: Viewer): Outlook<T> {
  const regular = episodes.filter((episode) => !isSpecial(episode));
  const aired = new Set(regular.filter((episode) => airState(episode, viewer) === "aired"));
  const [coming] = groupByDay(
    regular.filter((episode) => !aired.has(episode)),
    viewer.timeZone,
  );
  return {
    next: coming?.first ?? null,
    nextCount: coming?.episodes.length ?? 0,
    last:
      groupByDay([...aired], viewer.timeZone)
        .at(-1)
        ?.episodes.at(-1) ?? null,
  };
}

export function isOver(status: ShowStatus | null): boolean {
  return status === "ended" || status === "cancelled";
}

/** A feed's word for a show's state, or null when it settles nothing, as "To Be Determined" does. */
export function showStatus(text: string | null): ShowStatus | null {
  if (!text) return null;
  if (/cancel/i.test(text)) return "cancelled";
  if (/\b(ended|finished|completed?|concluded)\b/i.test(text)) return "ended";
  if (/running|returning|continuing|airing|ongoing|renewed/i.test(text)) return "running";
  return /planned|development|production|upcoming|pilot/i.test(text) ? "planned" : null;
}
