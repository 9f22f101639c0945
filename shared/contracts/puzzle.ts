import { z } from "zod";
import { date, idParam, titleRef, type EndpointTable } from "./common";

export const puzzleResult = z.enum(["playing", "won", "lost"]);

const puzzle = z.object({
  date,
  result: puzzleResult,
  guesses: z.array(titleRef),
  blur: z.int(),
  imagePath: z.string(),
  answer: titleRef.nullable().describe("Null until the game has ended"),
});

export type Puzzle = z.infer<typeof puzzle>;

export const puzzleEndpoints = {
  "GET /puzzle/{date}": {
    summary: "A UTC date's poster puzzle, as it stands after the given guesses",
    access: "public",
    params: z.object({ date }),
    query: z.object({ guesses: z.union([z.array(idParam).max(20), idParam.transform((one) => [one])]).default([]) }),
    response: puzzle,
  },
  "GET /puzzle/{date}/images/{key}": {
    summary: "The poster at one step of blur. Each step has a key of its own",
    access: "public",
    params: z.object({ date, key: z.string().max(64) }),
    produces: "image/webp",
  },
} as const satisfies EndpointTable;
