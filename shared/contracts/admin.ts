import { z } from "zod";
import { user } from "./accounts";
import { date, id, instant, line, weekend, type EndpointTable } from "./common";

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

const flag = z.stringbool().default(false);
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

const named = z.object({ id, name: z.string() });
const held = z.object({ weekendStart: date, missing: z.array(named) });
const settlementReport = z.object({
  dryRun: z.boolean(),
  settled: z.array(
    z.object({
      weekendStart: date,
      stage: z.enum(["provisional", "final", "corrected"]),
      players: z.int(),
      topPoints: z.int(),
      winners: z.array(named),
    }),
  ),
  held: z.array(held),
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

const polledFeed = z.object({
  name: z.string(),
  checkedAt: instant,
  importedAt: instant.nullable(),
  nextAt: instant.nullable(),
  failures: z.int().describe("In a row"),
  error: z.string().nullable(),
});

const status = z.object({
  overdue: z.boolean(),
  feeds: z.array(z.object({ kind: feedKind, importedAt: instant.nullable() })),
  polled: z.array(polledFeed),
  latestChart: z.object({ weekendStart: date, final: z.boolean() }).nullable(),
  unsettled: z.array(
    held.extend({ reason: z.enum(["open", "no_chart", "estimates_only", "held", "due"]), overdue: z.boolean() }),
  ),
});

export type FeedKind = z.infer<typeof feedKind>;
export type ImportOptions = z.infer<typeof importOptions>;
export type ImportReport = z.infer<typeof importReport>;
export type PolledFeed = z.infer<typeof polledFeed>;
export type Progress = z.infer<typeof progress>;
export type NamedTitle = z.infer<typeof named>;
export type SettlementReport = z.infer<typeof settlementReport>;
export type Status = z.infer<typeof status>;

const titleName = line(500).describe("A film's id, feed key or name");

export const adminEndpoints = {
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
  "POST /admin/settle": {
    summary: "Settle what is due",
    access: "admin",
    query: z.object({ weekend: weekend.optional(), dryRun: flag }),
    response: settlementReport,
  },
  "GET /admin/status": { summary: "Feed freshness and unsettled weekends", access: "admin", response: status },
  "POST /admin/poll": {
    summary: "Fetch every feed in FEEDS now",
    access: "admin",
    response: z.object({ polled: z.array(polledFeed) }),
  },
  "GET /admin/backup": {
    summary: "The whole store, as it is at one moment",
    access: "admin",
    produces: "application/gzip",
  },
  "POST /admin/restore": {
    summary: "Load a backup into an empty store",
    access: "admin",
    uploads: "application/gzip",
    response: z.object({ createdAt: instant, rows: z.int() }),
  },
  "POST /admin/link": {
    summary: "Merge a chart's stray film into the right one",
    access: "admin",
    body: z.object({ stray: titleName, into: titleName }),
    response: settlementReport,
  },
  "POST /admin/premium": {
    summary: "Set when an account's Premium ends",
    access: "admin",
    body: z.object({
      address: line(254).toLowerCase().describe("An email address, or a phone number as +447400123456"),
      until: z.union([date, instant], "must be a date or an ISO 8601 instant"),
    }),
    response: user,
  },
  "POST /admin/void": {
    summary: "Void an opener for a weekend",
    access: "admin",
    body: z.object({ weekend, title: titleName }),
    response: settlementReport,
  },
} as const satisfies EndpointTable;
