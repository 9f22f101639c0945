import { z } from "zod";
import { STEP_STATES, STEPS } from "../rules/checklist";
import { changeLogEndpoints } from "./change-log";
import { chartEditEndpoints } from "./chart-edits";
import { date, instant, titleRef, type EndpointTable } from "./common";
import { feedKind } from "./imports";
import { publishingEndpoints } from "./publishing";
import { requestEndpoints } from "./requests";
import { heldWeekend } from "./settlement";
import { titleEditEndpoints } from "./title-edits";

const polledFeed = z.object({
  name: z.string(),
  checkedAt: instant,
  importedAt: instant.nullable(),
  nextAt: instant.nullable(),
  failures: z.int().describe("In a row"),
  error: z.string().nullable(),
});

const week = z.object({
  weekendStart: date,
  players: z.int(),
  steps: z.record(z.enum(STEPS), z.enum(STEP_STATES)),
  openers: z.array(titleRef).describe("`posterPath` is also null for a poster that cannot be fetched"),
  holdovers: z.int(),
  chart: z.object({ final: z.boolean(), publishedAt: instant.nullable() }).nullable(),
  hold: heldWeekend.nullable(),
});

const status = z.object({
  overdue: z.boolean(),
  feeds: z.array(z.object({ kind: feedKind, importedAt: instant.nullable() })),
  polled: z.array(polledFeed),
  latestChart: z.object({ weekendStart: date, final: z.boolean() }).nullable(),
  unsettled: z.array(
    heldWeekend.extend({ reason: z.enum(["open", "no_chart", "estimates_only", "held", "due"]), overdue: z.boolean() }),
  ),
  weeks: z.array(week).describe("The last, this and next weekend, after any earlier one that is not settled"),
  everPlayed: z.boolean(),
  sendsMail: z.boolean().describe("False while sign-in codes only reach the server's terminal"),
  accounts: z.int(),
  reportedNames: z.int(),
  requestedTitles: z.int(),
});

export type PolledFeed = z.infer<typeof polledFeed>;
export type Week = z.infer<typeof week>;
export type Status = z.infer<typeof status>;

export const adminEndpoints = {
  "GET /admin/status": { summary: "The week's checklist, and what needs attention", access: "admin", response: status },
  "POST /admin/poll": {
    summary: "Fetch every feed in FEEDS now",
    access: "admin",
    response: z.object({ polled: z.array(polledFeed) }),
  },
  ...publishingEndpoints,
  ...chartEditEndpoints,
  ...titleEditEndpoints,
  ...requestEndpoints,
  ...changeLogEndpoints,
} as const satisfies EndpointTable;
