import { z } from "zod";
import { MOODS } from "../rules/moods";
import { line, region, titleRef, type EndpointTable } from "./common";

const titles = z.array(titleRef);
const inRegion = z.object({ region: region.default("US") });
const point = z.object({ lat: z.number(), lng: z.number() });
const place = z.object({ name: z.string(), state: z.string().nullable(), country: z.string().nullable() });
const theater = point.extend({
  id: z.string(),
  name: z.string(),
  address: z.string().nullable(),
  distanceKm: z.number(),
});
const degrees = (most: number): z.ZodType<number | undefined> =>
  z.string().min(1).transform(Number).pipe(z.number().min(-most).max(most)).optional();

export type Place = z.infer<typeof place>;
export type Point = z.infer<typeof point>;
export type Theater = z.infer<typeof theater>;

export const browsingEndpoints = {
  "GET /lists": {
    summary: "The film lists",
    access: "public",
    response: z.object({ nowPlaying: titles, popular: titles, topRated: titles, upcoming: titles }),
  },
  "GET /trending": {
    summary: "Trending films and shows. For an account, any region but its home needs Premium",
    access: "optional",
    query: z.object({ region: region.optional() }),
    response: z.object({ region: z.string(), titles }),
  },
  "GET /recommendations": {
    summary: "Titles for the caller, from their ratings and lists (Premium)",
    access: "user",
    response: z.object({ titles }),
  },
  "GET /services": {
    summary: "A region's streaming services",
    access: "public",
    query: inRegion,
    response: z.object({ services: z.array(z.string()) }),
  },
  "GET /tonight": {
    summary: "Up to ten picks for a mood, on the given services, or on any if none is given",
    access: "public",
    query: inRegion.extend({
      mood: z.enum(MOODS).default("funny"),
      minutes: z.coerce.number().int().min(1).max(1000).optional(),
      services: z.union([line(60).transform((one) => [one]), z.array(line(60)).max(100)]).default([]),
    }),
    response: z.object({
      picks: z.array(titleRef.extend({ runtime: z.int().nullable(), services: z.array(z.string()) })),
    }),
  },
  "GET /theaters": {
    summary: "Cinemas near a point or a city, nearest first. Coordinates are neither stored nor logged",
    access: "public",
    query: z.object({ lat: degrees(90), lng: degrees(180), city: line(100).optional() }),
    response: z.object({
      centre: point,
      city: place.nullable(),
      namesakes: z.array(place).describe("Other places of that name. Ask for one as `name, state, country`"),
      theaters: z.array(theater),
    }),
  },
} as const satisfies EndpointTable;
