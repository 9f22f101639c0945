import { z } from "zod";
import { date, id, line, titleRef, usd, weekend, type EndpointTable } from "./common";

const pastOpening = z.object({ title: titleRef, weekendStart: date, grossUsd: usd, theaters: z.int().nullable() });
const comp = pastOpening.extend({
  sameSeries: z.boolean(),
  sharedGenres: z.array(z.string()),
  similarSize: z.boolean().describe("Whether the two would be expected to open alike"),
  similarTheaters: z.boolean(),
  sameTimeOfYear: z.boolean(),
});
const forecast = z.object({
  titleId: id,
  comps: z.array(comp),
  range: z.object({ lowUsd: usd, highUsd: usd }).nullable().describe("Holds about four results in five"),
  houseUsd: usd.nullable().describe("The house's guess; null until every zone has locked"),
});
export const outlook = z.object({ openers: z.array(forecast), holdovers: z.array(forecast) });

export type PastOpening = z.infer<typeof pastOpening>;
export type Comp = z.infer<typeof comp>;
export type Forecast = z.infer<typeof forecast>;
export type Outlook = z.infer<typeof outlook>;

export const forecastEndpoints = {
  "GET /predictions/{weekend}/comps": {
    summary: "Each film's usual range and the house's guess, and the earlier openings most like each opener",
    access: "public",
    params: z.object({ weekend }),
    response: outlook,
  },
  "GET /openings": {
    summary: "The wide openings before a weekend, found by name",
    access: "public",
    query: z.object({ q: line(200), before: weekend }),
    response: z.object({ openings: z.array(pastOpening) }),
  },
} as const satisfies EndpointTable;
