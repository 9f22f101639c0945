import { z } from "zod";
import { market } from "./catalog";
import { date, flag, id, titleName, titleRef, usd, type EndpointTable } from "./common";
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

const repeatable = z.union([z.string().transform((one) => [one]), z.array(z.string())]);
const assignments = repeatable.pipe(z.array(z.string().regex(/^[^=]+=/, "must be field=value"))).default([]);
export const importOptions = z.object({
  map: assignments.describe("field=column"),
  set: assignments.describe("field=value"),
  rows: z.string().optional().describe("Where the rows lie in nested JSON"),
  dateOrder: z.enum(["dmy", "mdy"]).optional(),
  encoding: z.string().optional(),
  imageBase: z
    .url({ protocol: /^https?$/ })
    .optional()
    .describe("The address that image paths such as /poster.jpg are under"),
  edit: assignments.describe("line:field=value, to change a cell"),
  omit: repeatable.pipe(z.array(z.coerce.number<string>().int().positive())).default([]).describe("Lines to leave out"),
  dryRun: flag,
  replace: flag.describe("Charts and episodes: remove whatever the files no longer list"),
  merge: flag.describe("Charts: change only the rows given"),
});

const unmatchedTitle = z.object({
  line: z.int(),
  name: z.string(),
  kind: titleRef.shape.kind,
  likely: titleRef.nullable().describe("The stored title that was probably meant"),
});
const plannedRow = z.object({
  line: z.int().nullable().describe("Null for a stored row that a merge keeps"),
  titleId: id,
  name: z.string(),
  rank: z.int(),
  weekendGross: usd,
  totalGross: usd.nullable(),
  doubt: z.string().nullable().describe("Why its gross is doubtful"),
});
const plannedChart = z.object({
  market: market.out,
  weekendStart: date,
  final: z.boolean(),
  rows: z.array(plannedRow),
  removed: z.array(z.object({ id, name: z.string() })),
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
  unlisted: z.int().describe("Entries left out of those three lists, which hold 10,000 each"),
  unusedColumns: z.array(z.string()),
  unmatched: z.array(unmatchedTitle).describe("The first rows that matched no title"),
  charts: z.array(plannedChart).describe("On a dry run of a few charts, each as it would be stored"),
});

const progress = z.object({ stage: z.enum(["reading", "checking", "storing"]), done: z.int(), total: z.int() });

type Options = z.infer<typeof importOptions>;

export type FeedKind = z.infer<typeof feedKind>;
export type ImportOptions = Pick<Options, "map" | "set" | "dryRun" | "replace"> &
  Partial<Options> & {
    /** The back office's answers for names that matched nothing: rows of that name are that title, or with null a new one. */
    matches?: { name: string; titleId: number | null }[];
  };
export type ImportReport = z.infer<typeof importReport>;
export type Progress = z.infer<typeof progress>;

export const importEndpoints = {
  "POST /admin/import/{kind}": {
    summary: "Import a file, or several as one, all or nothing",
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
    summary: "Merge a stray film, show or person into the right one",
    access: "admin",
    body: z.object({ stray: titleName, into: titleName }),
    response: settlementReport,
  },
} as const satisfies EndpointTable;
