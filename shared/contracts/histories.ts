import { z } from "zod";
import { id, idParam, instant, titleRef, type EndpointTable } from "./common";

const source = z.enum(["letterboxd", "imdb", "trakt", "tvtime", "own"]);

const counts = z.object({
  diary: z.int(),
  episodes: z.int(),
  follows: z.int(),
  listed: z.int().describe("Titles put on lists, other than followed shows"),
  others: z.int().describe("Lists, tier lists and poster games"),
  known: z.int().describe("Left as they are, since the account has them"),
});

const remark = z.object({
  reason: z.enum([
    "episodeRating",
    "otherKind",
    "noEpisodes",
    "undated",
    "unreadable",
    "longNote",
    "tierList",
    "tierTitle",
    "file",
  ]),
  count: z.int(),
  examples: z.array(z.string()),
});

const named = z.object({ name: z.string(), year: z.int().nullable() });

const question = named.extend({
  key: z.string(),
  candidates: z.array(titleRef.extend({ about: z.string().describe("Its network or cast, to tell it apart") })),
});

const summary = z.object({
  id,
  state: z
    .enum(["reading", "preview", "adding", "done", "full", "undoing"])
    .describe("`full` has stopped at an account's quota"),
  sources: z.array(source),
  createdAt: instant,
  counts: counts.describe("In a preview what would be added, and afterwards what was"),
  unsureCount: z.int(),
  waitingCount: z.int(),
  progress: z.number().describe("From 0 to 1"),
});

const historyImport = summary.extend({
  questions: z.array(question).describe("The first titles that have namesakes"),
  waiting: z.array(named.extend({ episodes: z.int().describe("How many are lacking, where the show itself is here") })),
  remarks: z.array(remark),
});

export type HistorySource = z.infer<typeof source>;
export type HistoryCounts = z.infer<typeof counts>;
export type HistoryRemark = z.infer<typeof remark>;
export type HistoryQuestion = z.infer<typeof question>;
export type HistorySummary = z.infer<typeof summary>;
export type HistoryImport = z.infer<typeof historyImport>;

const params = z.object({ id: idParam });

export const historyEndpoints = {
  "GET /imports": {
    summary: "The caller's imported histories, newest first",
    access: "user",
    response: z.object({ imports: z.array(summary) }),
  },
  "POST /imports": {
    summary: "Preview an exported history. Nothing is added yet",
    access: "user",
    query: z.object({ dateOrder: z.enum(["dmy", "mdy"]).optional() }),
    accepts: ["multipart/form-data", "application/zip", "text/csv", "application/json"],
    response: historyImport,
  },
  "GET /imports/{id}": { summary: "One imported history", access: "user", params, response: historyImport },
  "POST /imports/{id}/add": {
    summary: "Add for about a second. Call again while the state is `adding`, or leave the rest to the server",
    access: "user",
    params,
    response: historyImport,
  },
  "POST /imports/{id}/answer": {
    summary: "Say which namesake is meant, or with null that none is",
    access: "user",
    params,
    body: z.object({ key: z.string().regex(/^\w{1,40}$/), titleId: id.nullable() }),
    response: historyImport,
  },
  "POST /imports/{id}/undo": {
    summary: "Remove what it added and nobody has edited since. Call again until `finished`",
    access: "user",
    params,
    response: z.object({ finished: z.boolean() }),
  },
  "GET /export": { summary: "All of the caller's data, as a zip", access: "user", produces: "application/zip" },
} as const satisfies EndpointTable;
