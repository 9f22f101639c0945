import { z } from "zod";
import { market } from "./catalog";
import { id, idParam, instant, usd, weekend, type EndpointTable } from "./common";
import { settlementReport } from "./settlement";

const MAX_USD = 1e12;

const params = z.object({ market, weekend });
const rowParams = params.extend({ titleId: idParam });
const figures = z.object({
  weekendGross: usd,
  totalGross: usd.nullable(),
  theaters: z.int().nullable(),
  weekNo: z.int().nullable(),
  changePct: z.number().nullable(),
});
const rowChanges = z.object({
  titleId: id.describe("To give the row to another film"),
  weekendGross: usd.max(MAX_USD),
  totalGross: usd.max(MAX_USD).nullable(),
  theaters: z.int().min(1).max(1_000_000).nullable(),
  weekNo: z.int().min(1).max(10_000).nullable(),
  changePct: z.number().min(-100).nullable(),
});
const row = figures.extend({ rank: z.int(), titleId: id, name: z.string(), posterPath: z.string().nullable() });
const version = z.object({ final: z.boolean(), publishedAt: instant.nullable() });
const publishedChart = z.object({
  chart: version.extend({ rows: z.array(row) }).nullable(),
  previous: version.extend({ rowCount: z.int(), topGross: usd }).nullable(),
  players: z.int().describe("How many players it scores"),
});

export type PublishedChart = z.infer<typeof publishedChart>;
export type PublishedRow = z.infer<typeof row>;
export type RowChanges = Partial<z.infer<typeof rowChanges>>;
export type ChartKey = z.infer<typeof params>;

export const chartEditEndpoints = {
  "GET /admin/charts/{market}/{weekend}": {
    summary: "A weekend's chart and its previous version",
    access: "admin",
    params,
    response: publishedChart,
  },
  "PATCH /admin/charts/{market}/{weekend}": {
    summary: "Mark a chart as final, or as estimates",
    access: "admin",
    params,
    body: z.object({ final: z.boolean() }),
    response: settlementReport,
  },
  "DELETE /admin/charts/{market}/{weekend}": {
    summary: "Delete a chart, and take back its points",
    access: "admin",
    params,
    response: settlementReport,
  },
  "POST /admin/charts/{market}/{weekend}/move": {
    summary: "Move a chart to another weekend",
    access: "admin",
    params,
    body: z.object({
      to: weekend,
      restore: z.boolean().default(false).describe("Give the weekend that it leaves its previous version back"),
    }),
    response: settlementReport,
  },
  "POST /admin/charts/{market}/{weekend}/revert": {
    summary: "Put back the previous version, or a deleted chart",
    access: "admin",
    params,
    response: settlementReport,
  },
  "PUT /admin/charts/{market}/{weekend}/rows/{titleId}": {
    summary: "Change the given figures of a film's row, or add the row",
    access: "admin",
    params: rowParams,
    body: rowChanges.partial(),
    response: settlementReport,
  },
  "DELETE /admin/charts/{market}/{weekend}/rows/{titleId}": {
    summary: "Remove a film's row",
    access: "admin",
    params: rowParams,
    response: settlementReport,
  },
} as const satisfies EndpointTable;
