import { z } from "zod";
import { date, id, idParam, region, titleRef, usd, weekend, type EndpointTable } from "./common";
import { revenue, titleDetails } from "./details";
import { guide } from "./guide";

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
  guide: guide.nullable(),
  ...revenue.shape,
  ...titleDetails.shape,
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

const run = chartRow
  .pick({ titleId: true, name: true, posterPath: true })
  .extend({ weeks: z.array(chartRow.pick({ weekendGross: true, changePct: true }).extend({ weekendStart: date })) });
const inMarket = z.object({ market: market.default("US") });

export type Run = z.infer<typeof run>;
export type Market = z.infer<typeof market>;
export type Title = z.infer<typeof title>;
export type ChartRow = z.infer<typeof chartRow>;
export type ChartWeek = z.infer<typeof chartWeek>;

export const catalogEndpoints = {
  "GET /search": {
    summary: "Titles by the words of their names, in any order. A year narrows it, and a typo is forgiven",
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
    query: z.object({ region: region.default("US") }),
    response: title,
  },
  "GET /titles/{id}/videos/{position}": {
    summary: "A video, whole or by Range",
    access: "public",
    params: z.object({ id: idParam, position: z.coerce.number().int().min(0) }),
    produces: "video/*",
  },
  "GET /charts/weekends": {
    summary: "The weekends that have a chart, newest first",
    access: "public",
    query: inMarket,
    response: z.object({ weekends: z.array(z.object({ weekendStart: date, free: z.boolean() })) }),
  },
  "GET /charts/analytics": {
    summary: "The latest chart's run curves and weekly changes (Premium)",
    access: "optional",
    query: inMarket,
    response: z.object({ weekendStart: date, titles: z.array(run) }),
  },
  "GET /charts": {
    summary: "A weekend's chart; the latest without `weekend`. All but the last four need Premium",
    access: "optional",
    query: inMarket.extend({ weekend: weekend.optional() }),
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
