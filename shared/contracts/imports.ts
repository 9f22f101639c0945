import { z } from "zod";
import { flag, titleName, type EndpointTable } from "./common";
import { settlementReport } from "./settlement";

export const feedKind = z.enum([
  "titles",
  "charts",
  "episodes",
  "credits",
  "ratings",
  "videos",
  "awards",
  "releases",
  "availability",
  "trending",
  "translations",
  "theaters",
]);

const assignments = z
  .union([z.string().transform((one) => [one]), z.array(z.string())])
  .pipe(z.array(z.string().regex(/^[^=]+=/, "must be field=value")))
  .default([]);
export const importOptions = z.object({
  map: assignments.describe("field=column"),
  set: assignments.describe("field=value"),
  rows: z.string().optional().describe("Where the rows lie in nested JSON"),
  dateOrder: z.enum(["dmy", "mdy"]).optional(),
  encoding: z.string().optional(),
  dryRun: flag,
  replace: flag,
});

const importReport = settlementReport.extend({
  kind: feedKind,
  rows: z.int(),
  created: z.int(),
  changed: z.int(),
  unchanged: z.int(),
  removed: z.int(),
  skipped: z.array(z.string()),
  newTitles: z.array(z.string()).describe("Titles made because a row matched none"),
  warnings: z.array(z.string()),
});

const progress = z.object({ stage: z.enum(["reading", "storing"]), done: z.int(), total: z.int() });

export type FeedKind = z.infer<typeof feedKind>;
export type ImportOptions = z.infer<typeof importOptions>;
export type ImportReport = z.infer<typeof importReport>;
export type Progress = z.infer<typeof progress>;

export const importEndpoints = {
  "POST /admin/import/{kind}": {
    summary: "Import a file, or several as one transaction",
    access: "admin",
    params: z.object({ kind: feedKind }),
    query: importOptions,
    accepts: ["text/csv", "application/json", "application/x-ndjson", "multipart/form-data"],
    response: importReport,
  },
  "GET /admin/progress": {
    summary: "How far this server's running import has come",
    access: "admin",
    response: z.object({ progress: progress.nullable() }),
  },
  "POST /admin/link": {
    summary: "Merge a chart's stray film into the right one",
    access: "admin",
    body: z.object({ stray: titleName, into: titleName }),
    response: settlementReport,
  },
} as const satisfies EndpointTable;
