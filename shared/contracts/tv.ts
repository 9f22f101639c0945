import { z } from "zod";
import { MAX_GUIDES_PER_CALL } from "../rules/guide";
import { showStatus } from "./catalog";
import { contentLanguage, date, id, idParam, instant, timeZone, titleRef, type EndpointTable } from "./common";
import { guide, idRuns, season } from "./guide";

const episode = z.object({
  id,
  season: z.int(),
  number: z.int().nullable(),
  name: z.string().nullable(),
  airDate: date.nullable(),
  airsAt: instant.nullable(),
  timeZone: z.string().nullable().describe("The origin's zone"),
  runtime: z.int().nullable(),
  stillPath: z.string().nullable(),
});
const episodePage = z.object({
  show: titleRef,
  episode: episode.extend({ overview: z.string().nullable() }),
  previous: episode.nullable(),
  next: episode.nullable(),
});

const nearby = z
  .array(episode)
  .describe("The latest aired and the coming episodes, so a client can roll over by itself");

const show = z.object({
  status: showStatus,
  nextEpisode: episode.nullable(),
  nextCount: z.int().describe("How many episodes arrive on the next episode's day"),
  lastEpisode: episode.nullable(),
  seasons: z.array(season),
  nearby,
  pendingIds: idRuns.describe("Episodes that are undated or have not aired in every zone"),
});
const scheduledShow = z.object({ show: titleRef, status: showStatus, nearby });
const revision = z.string().max(64);
const guideUpdate = z.object({
  show: titleRef,
  status: showStatus,
  revision,
  guide: guide.nullable().describe("Every episode, or null if the caller holds this revision"),
});
const calendar = z.object({ path: z.string().nullable() });

export type Episode = z.infer<typeof episode>;
export type EpisodePage = z.infer<typeof episodePage>;
export type GuideUpdate = z.infer<typeof guideUpdate>;
export type Show = z.infer<typeof show>;
export type ScheduledShow = z.infer<typeof scheduledShow>;

const params = z.object({ id: idParam });
const inZone = z.object({ tz: timeZone.default("UTC") });
const schedule = z.object({ shows: z.array(scheduledShow) });

export const tvEndpoints = {
  "GET /tv/airing": {
    summary: "The shows that air soonest for a viewer in `tz`",
    access: "public",
    query: inZone,
    response: schedule,
  },
  "GET /tv/schedule": { summary: "Recent and coming episodes of followed shows", access: "user", response: schedule },
  "POST /tv/guides": {
    summary: "The episode lists of many shows, for a device to keep",
    readOnly: true,
    access: "user",
    body: z.object({ shows: z.array(z.object({ id, revision: revision.optional() })).max(MAX_GUIDES_PER_CALL) }),
    query: contentLanguage,
    response: z.object({
      shows: z.array(guideUpdate),
      more: z.boolean().describe("The answer was full: ask again for the shows that it lacks"),
    }),
  },
  "GET /tv/{id}/seasons": {
    summary: "A show's seasons, and its next and last episode for a viewer in `tz`",
    access: "public",
    params,
    query: inZone,
    response: show,
  },
  "GET /tv/{id}/seasons/{number}": {
    summary: "A season's episodes in order; specials are season 0",
    access: "public",
    params: params.extend({ number: z.coerce.number().int().min(0).max(99_999) }),
    response: z.object({ episodes: z.array(episode) }),
  },
  "GET /episodes/{id}": { summary: "An episode and its neighbours", access: "public", params, response: episodePage },
  "GET /calendar": { summary: "The caller's calendar address, if any", access: "user", response: calendar },
  "POST /calendar": { summary: "Make a calendar address, revoking the last", access: "user", response: calendar },
  "DELETE /calendar": { summary: "Revoke the calendar address", access: "user" },
  "GET /calendar/{secret}/shows.ics": {
    summary: "Followed shows as a calendar",
    access: "public",
    params: z.object({ secret: z.string().regex(/^[\w-]{1,64}$/) }),
    produces: "text/calendar",
  },
} as const satisfies EndpointTable;
