import { z } from "zod";
import { date, id, titleRef, weekend, type EndpointTable } from "./common";
import { outlook } from "./forecast";
import { holdover, opener, picks, score } from "./predictions";

const round = z.object({
  weekendStart: date,
  daily: z.boolean().describe("Whether this is the weekend that everyone is dealt today"),
  openers: z.array(opener),
  holdovers: z.array(holdover),
  outlook,
});
const entry = score.extend({ pickNo1: id });
const result = z.object({
  weekendStart: date,
  winners: z.array(id),
  titles: z.array(titleRef),
  player: entry,
  house: entry,
});

export type PracticeRound = z.infer<typeof round>;
export type PracticeResult = z.infer<typeof result>;

export const practiceEndpoints = {
  "GET /practice": {
    summary: "Today's practice round. Any other weekend needs Premium",
    access: "optional",
    query: z.object({ weekend: weekend.optional() }),
    response: round,
  },
  "GET /practice/weekends": {
    summary: "The weekends that can be practised, newest first",
    access: "public",
    response: z.object({ weekends: z.array(date) }),
  },
  "POST /practice/{weekend}": {
    summary: "Score a practice prediction against the house. Nothing is stored",
    access: "optional",
    params: z.object({ weekend }),
    readOnly: true,
    body: picks,
    response: result,
  },
} as const satisfies EndpointTable;
