import { z } from "zod";
import { date, instant, titleRef, usd } from "./common";

const ratings = z.object({
  criticA: z.string().nullable(),
  criticB: z.int().nullable().describe("A percentage"),
  criticC: z.int().nullable().describe("Out of 100"),
  criticAName: z.string().nullable(),
  criticBName: z.string().nullable(),
  criticCName: z.string().nullable(),
  audience: z.number().nullable().describe("Out of 10"),
  fetchedAt: instant,
});
const offer = z.object({
  service: z.string(),
  type: z.enum(["stream", "rent", "buy"]),
  url: z.string(),
  appUrl: z.string().nullable(),
});
const video = z.object({ name: z.string(), type: z.enum(["trailer", "behindTheScenes"]), path: z.string() });
const credit = z.object({ person: titleRef, department: z.enum(["cast", "crew"]), role: z.string().nullable() });
const release = z.object({ country: z.string(), date, type: z.enum(["cinema", "digital", "tv"]) });

export const titleDetails = z.object({
  ratings: ratings.nullable(),
  credits: z.array(credit),
  videos: z.array(video),
  awards: z.array(
    z.object({ award: z.string(), category: z.string().nullable(), year: z.int().nullable(), won: z.boolean() }),
  ),
  releases: z.array(release),
  offers: z.array(offer).describe("In the region asked for"),
  related: z.array(titleRef).describe("Similar titles or, for a person, those that they are known for"),
  inCinemas: z.boolean(),
});
export const revenue = z.object({
  openingUsd: usd.nullable(),
  openingTheaters: z.int().nullable(),
  charted: z.boolean().describe("Whether it is on any US chart"),
  domesticUsd: usd.nullable(),
  internationalUsd: usd.nullable(),
});

export type TitleDetails = z.infer<typeof titleDetails>;
export type Revenue = z.infer<typeof revenue>;
export type Offer = z.infer<typeof offer>;
export type Video = z.infer<typeof video>;
export type Credit = z.infer<typeof credit>;
export type CountryRelease = z.infer<typeof release>;
