import type { ICalEventData } from "ical-generator";
import { DateTime } from "luxon";
import { episodeCode } from "@/shared/episode-wording";
import { addDays, MINUTE_MS, utcDate } from "@/shared/rules/calendar";
import { joinFacts } from "@/shared/rules/languages";
import type { Context } from "@/server/base/context";
import type { Edition, Editions } from "@/server/base/db/schema/tv";
import { found } from "@/server/base/errors";
import { translatorFor } from "@/server/base/i18n";
import { digest, newSecret } from "@/server/base/secrets";
import type { Account } from "@/server/members/accounts/service";
import { followedShowIds } from "@/server/members/sync/service";
import { titlesById, type TitleRow } from "../titles/service";
import * as calendars from "./calendar-queries";
import { datedEpisodesFrom, type ListedEpisode } from "./queries";

const DAYS_BACK = 30;
const USUAL_RUNTIME_MINUTES = 30;
const REFRESH_SECONDS = 6 * 60 * 60;

/** RFC 5545 wants at least one component in a calendar. This one adds nothing to the reader's days. */
const UTC_COMPONENT = [
  "BEGIN:VTIMEZONE",
  "TZID:Etc/UTC",
  "BEGIN:STANDARD",
  "DTSTART:19700101T000000",
  "TZOFFSETFROM:+0000",
  "TZOFFSETTO:+0000",
  "END:STANDARD",
  "END:VTIMEZONE",
].join("\n");

export async function calendarPath(ctx: Context, userId: number): Promise<{ path: string | null }> {
  const secret = await calendars.findSecret(ctx.db, userId);
  return { path: secret ? `/api/calendar/${secret}/shows.ics` : null };
}

export async function renewCalendar(ctx: Context, userId: number): Promise<{ path: string | null }> {
  await calendars.saveSecret(ctx.db, userId, newSecret());
  return calendarPath(ctx, userId);
}

export function revokeCalendar(ctx: Context, userId: number): Promise<void> {
  return calendars.deleteCalendar(ctx.db, userId);
}

/** A calendar app takes a changed event only with a higher sequence, also where the episode itself is as it was. */
async function currentEditions(ctx: Context, owner: Account, shows: TitleRow[], stored: Editions): Promise<Editions> {
  const revised = shows.flatMap(({ id, name, runtime }): [number, Edition][] => {
    const wording = digest(JSON.stringify([owner.language, owner.hideSpoilers, name, runtime]));
    const last = stored[id];
    return last?.wording === wording ? [] : [[id, { wording, number: (last?.number ?? 0) + 1, since: +ctx.now() }]];
  });
  const editions = { ...stored, ...Object.fromEntries(revised) };
  if (revised.length) await calendars.saveEditions(ctx.db, owner.id, editions);
  return editions;
}

function eventOf(episode: ListedEpisode, show: TitleRow, owner: Account, edition: Edition): ICalEventData {
  const code = episodeCode(episode, { t: translatorFor(owner.language) });
  const minutes = episode.runtime ?? show.runtime ?? USUAL_RUNTIME_MINUTES;
  // A date alone goes in as a wall date, which the server's own zone cannot shift.
  const day = (date: string): DateTime => DateTime.fromISO(date, { zone: "utc" });
  const date = episode.airDate ?? "";
  return {
    id: `episode-${episode.id}@boxoffice`,
    stamp: new Date(Math.max(+episode.updatedAt, edition.since)),
    sequence: Math.ceil((+episode.updatedAt - +episode.createdAt) / 1000) + edition.number,
    summary: joinFacts([show.name, code, !owner.hideSpoilers && episode.name], owner.language),
    ...(episode.airsAt
      ? { start: episode.airsAt, end: new Date(+episode.airsAt + minutes * MINUTE_MS) }
      : { allDay: true, start: day(date), end: day(addDays(date, 1)) }),
  };
}

export async function calendarText(ctx: Context, secret: string): Promise<string> {
  const { owner, editions: stored } = found(await calendars.findCalendar(ctx.db, secret), "calendar");
  const shows = await titlesById(ctx, await followedShowIds(ctx, owner.id));
  const editions = await currentEditions(ctx, owner, [...shows.values()], stored ?? {});
  const episodes = await datedEpisodesFrom(ctx.db, [...shows.keys()], addDays(utcDate(ctx.now()), -DAYS_BACK));
  const { ICalCalendar } = await import("ical-generator");
  const calendar = new ICalCalendar({
    name: translatorFor(owner.language)("calendar.name"),
    ttl: REFRESH_SECONDS,
    prodId: { company: "boxoffice", product: "shows" },
  });
  for (const episode of episodes) {
    const show = found(shows.get(episode.showId), "show");
    calendar.createEvent(eventOf(episode, show, owner, found(editions[show.id], "show")));
  }
  if (episodes.length === 0) calendar.timezone({ name: "Etc/UTC", generator: () => UTC_COMPONENT });
  // RFC 5545 ends every line, the last too.
  return `${calendar.toString()}\r\n`;
}
