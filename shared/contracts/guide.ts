import { z } from "zod";
import { date, id, instant } from "./common";

export const idRuns = z.array(z.tuple([id, id])).describe("Ids in order, as [first, last] runs");
export const season = z.object({
  number: z.int(),
  episodeCount: z.int(),
  year: z.int().nullable(),
  episodeIds: idRuns,
});

const text = z.string().nullable();
const packedEpisode = z
  .tuple([id, z.int(), z.int().nullable(), text, date.nullable(), instant.nullable(), text, z.int().nullable()])
  .describe("[id, season, number, name, airDate, airsAt, timeZone where it is not the guide's, runtime]");

/** A show's episodes, packed small enough to keep on a device. A title's page lists only some of them. */
export const guide = z.object({
  over: z.boolean().describe("The show has ended or was cancelled"),
  timeZone: text.describe("The origin's zone"),
  runtime: z.int().nullable().describe("The usual length of an episode, in minutes"),
  seasons: z.array(season),
  episodes: z.array(packedEpisode),
  comingIds: idRuns.describe("Episodes that are not listed, and are dated in the future"),
  undatedIds: idRuns.describe("Episodes that are not listed, and have no date"),
});

export type Season = z.infer<typeof season>;
export type PackedEpisode = z.infer<typeof packedEpisode>;
export type PackedGuide = z.infer<typeof guide>;
