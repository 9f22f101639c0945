import { z } from "zod";
import { date, id, idParam, line, timeZone, titleRef, usd, type EndpointTable } from "./common";

const MOST_EPISODES = 1000;

const day = date.regex(/^[12]/, "must be a year from 1000 to 2999");
const minutes = z.int().min(1).max(100_000);
const ordinal = z.int().min(0).max(99_999);
const prose = z
  .string()
  .trim()
  .max(10_000)
  .regex(/^(?:[^\p{Cc}\p{Cs}]|[\n\r\t])*$/u, "must not hold control characters");

const titleValues = z.object({
  name: line(500),
  year: z.int().min(1800).max(2999).nullable(),
  releaseDate: day.nullable(),
  wide: z.boolean().nullable(),
  theaters: z.int().min(1).max(1_000_000).nullable(),
  overview: prose.nullable(),
  runtime: minutes.nullable(),
  genres: z.array(line(100)).max(50).nullable(),
  budget: usd.max(1e12).nullable(),
  certificate: line(50).nullable(),
  series: line(500).nullable(),
  status: line(50).nullable(),
  network: line(200).nullable(),
  timeZone: timeZone.nullable(),
});

const [text, whole] = [z.string().nullable(), z.int().nullable()];
/** Looser than what may be typed, since feeds stored these. */
const editableTitle = titleRef.extend({
  releaseDate: text,
  wide: z.boolean().nullable(),
  theaters: whole,
  overview: text,
  runtime: whole,
  genres: z.array(z.string()).nullable(),
  budget: whole,
  certificate: text,
  series: text,
  status: text,
  network: text,
  timeZone: text,
});

const episodeChanges = z
  .object({
    id: id.describe("Absent for a new episode"),
    season: ordinal,
    number: ordinal.nullable(),
    name: line(500).nullable(),
    airDate: day.nullable(),
    airTime: z.iso.time({ precision: -1 }).nullable().describe("On the clocks of `timeZone`"),
    timeZone: timeZone.nullable(),
    runtime: minutes.nullable(),
    overview: prose.nullable(),
  })
  .partial();
const editableEpisode = z.object({
  id,
  season: z.int(),
  number: whole,
  name: text,
  airDate: text,
  airTime: text,
  timeZone: text,
  runtime: whole,
  overview: text,
});

export type TitleChanges = Partial<z.infer<typeof titleValues>>;
export type EditableTitle = z.infer<typeof editableTitle>;
export type EpisodeChanges = z.infer<typeof episodeChanges>;
export type EditableEpisode = z.infer<typeof editableEpisode>;

const params = z.object({ id: idParam });

export const titleEditEndpoints = {
  "GET /admin/releases": {
    summary: "The films of this week and the next seven, soonest first",
    access: "admin",
    response: z.object({ films: z.array(titleRef.extend({ releaseDate: date, opener: z.boolean() })) }),
  },
  "POST /admin/titles": {
    summary: "Add a film or show by hand",
    access: "admin",
    body: titleValues.partial().extend({
      kind: z.enum(["movie", "tv"]),
      name: titleValues.shape.name,
      request: line(100).optional().describe("The key of the request that it answers"),
    }),
    response: editableTitle,
  },
  "GET /admin/titles/{id}": { summary: "A title's stored values", access: "admin", params, response: editableTitle },
  "PATCH /admin/titles/{id}": {
    summary: "Change the given values. They survive a feed that repeats the old ones",
    access: "admin",
    params,
    body: titleValues.partial(),
    response: editableTitle,
  },
  "POST /admin/titles/{id}/poster": {
    summary: "Upload a poster of up to 20 MB",
    access: "admin",
    params,
    accepts: ["image/jpeg", "image/png", "image/webp", "multipart/form-data"],
    response: editableTitle,
  },
  "GET /admin/titles/{id}/seasons/{season}": {
    summary: "A season's episodes, with their times as at the origin",
    access: "admin",
    params: params.extend({ season: z.coerce.number().pipe(ordinal) }),
    response: z.object({ show: editableTitle, episodes: z.array(editableEpisode) }),
  },
  "PUT /admin/titles/{id}/episodes": {
    summary: "Add episodes, or change the given values of stored ones",
    access: "admin",
    params,
    body: z.object({ episodes: z.array(episodeChanges).min(1).max(MOST_EPISODES) }),
  },
  "POST /admin/titles/{id}/episodes/remove": {
    summary: "Remove episodes",
    access: "admin",
    params,
    body: z.object({ ids: z.array(id).min(1).max(MOST_EPISODES) }),
  },
} as const satisfies EndpointTable;
