import { DateTime } from "luxon";
import { addDays, MINUTE_MS, utcDate } from "@/shared/rules/calendar";
import { isSpecial } from "@/shared/rules/episodes";
import type { Context } from "@/server/base/context";
import { found } from "@/server/base/errors";
import { translatorFor } from "@/server/base/i18n";
import { newSecret } from "@/server/base/secrets";
import { followedShowIds } from "@/server/members/sync/service";
import { titlesById } from "../titles/service";
import * as queries from "./queries";

const DAYS_BACK = 30;
const USUAL_RUNTIME_MINUTES = 30;
const REFRESH_SECONDS = 6 * 60 * 60;

export async function calendarPath(ctx: Context, userId: number): Promise<{ path: string | null }> {
  const secret = await queries.findCalendarSecret(ctx.db, userId);
  return { path: secret ? `/api/calendar/${secret}/shows.ics` : null };
}

export async function renewCalendar(ctx: Context, userId: number): Promise<{ path: string | null }> {
  await queries.saveCalendar(ctx.db, userId, newSecret());
  return calendarPath(ctx, userId);
}

export function revokeCalendar(ctx: Context, userId: number): Promise<void> {
  return queries.deleteCalendar(ctx.db, userId);
}

export async function calendarText(ctx: Context, secret: string): Promise<string> {
  const owner = found(await queries.findCalendarOwner(ctx.db, secret), "calendar");
  const t = translatorFor(owner.language);
  const shows = await titlesById(ctx, await followedShowIds(ctx, owner.id));
  const episodes = await queries.datedEpisodesFrom(ctx.db, [...shows.keys()], addDays(utcDate(ctx.now()), -DAYS_BACK));
  const { ICalCalendar } = await import("ical-generator");
  const calendar = new ICalCalendar({
    name: t("calendar.name"),
    ttl: REFRESH_SECONDS,
    prodId: { company: "boxoffice", product: "shows" },
  });

  for (const episode of episodes) {
    const show = found(shows.get(episode.showId), "show");
    const code = isSpecial(episode)
      ? t("tv.special")
      : t("tv.code", { season: episode.season, number: episode.number ?? 0 });
    const minutes = episode.runtime ?? show.runtime ?? USUAL_RUNTIME_MINUTES;
    // A date alone goes in as a wall date, which the server's own zone cannot shift.
    const day = (date: string): DateTime => DateTime.fromISO(date, { zone: "utc" });
    const date = episode.airDate ?? "";
    calendar.createEvent({
      id: `episode-${episode.id}@boxoffice`,
      stamp: episode.updatedAt,
      sequence: Math.ceil((+episode.updatedAt - +episode.createdAt) / MINUTE_MS),
      summary: [show.name, code, !owner.hideSpoilers && episode.name].filter(Boolean).join(" · "),
      ...(episode.airsAt
        ? { start: episode.airsAt, end: new Date(+episode.airsAt + minutes * MINUTE_MS) }
        : { allDay: true, start: day(date), end: day(addDays(date, 1)) }),
    });
  }
  // RFC 5545 ends every line, the last too.
  return `${calendar.toString()}\r\n`;
}
