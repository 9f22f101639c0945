import { z } from "zod";
import { date, id, idParam, titleRef, usd, weekend, type EndpointTable } from "./common";

export const market = z
  .string()
  .toUpperCase()
  .pipe(z.enum(["US", "WW"]));
export const showStatus = z.enum(["running", "ended", "cancelled", "planned"]).nullable();

const title = titleRef.extend({
  backdropPath: z.string().nullable(),
  overview: z.string().nullable(),
  releaseDate: date.nullable(),
  theaters: z.int().nullable(),
  runtime: z.int().nullable(),
  genres: z.array(z.string()),
  cast: z.array(z.string()),
  language: z.string().nullable(),
  network: z.string().nullable(),
  status: showStatus,
  openingUsd: usd.nullable(),
  domesticUsd: usd.nullable(),
});

const chartRow = z.object({
  rank: z.int(),
  titleId: id,
  name: z.string(),
  posterPath: z.string().nullable(),
  weekendGross: usd,
  totalGross: usd.nullable(),
  domesticTotal: usd.nullable(),
  intlTotal: usd.nullable(),
  weekNo: z.int().nullable(),
  changePct: z.number().nullable(),
  theaters: z.int().nullable(),
});
const chartWeek = z.object({ market: market.out, weekendStart: date, final: z.boolean(), rows: z.array(chartRow) });

export type Market = z.infer<typeof market>;
export type Title = z.infer<typeof title>;
export type ChartRow = z.infer<typeof chartRow>;
export type ChartWeek = z.infer<typeof chartWeek>;

export const catalogEndpoints = {
  "GET /search": {
    summary: "Titles by name, ignoring case, accents and punctuation",
    access: "public",
    query: z.object({
      q: z
        .string()
        .max(200)
        .regex(/^\P{Cc}*$/u, "must not hold control characters"),
    }),
    response: z.object({ results: z.array(titleRef) }),
  },
  "GET /titles/{id}": {
    summary: "A title's page",
    access: "public",
    params: z.object({ id: idParam }),
    response: title,
  },
  "GET /charts": {
    summary: "A weekend's chart; the latest without `weekend`",
    access: "public",
    query: z.object({ market: market.default("US"), weekend: weekend.optional() }),
    response: chartWeek,
  },
  "GET /images/{key}": {
    summary: "A poster, backdrop or still, at least `w` pixels wide where the original is",
    access: "public",
    params: z.object({ key: z.string().regex(/^[\w-]{1,64}$/) }),
    query: z.object({ w: z.coerce.number().positive().default(360) }),
    produces: "image/webp",
  },
} as const satisfies EndpointTable;
