import { z } from "zod";
import { changeLogEndpoints } from "./change-log";
import { date, instant, type EndpointTable } from "./common";
import { feedKind } from "./imports";
import { requestEndpoints } from "./requests";
import { held } from "./settlement";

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

export type PolledFeed = z.infer<typeof polledFeed>;
export type Status = z.infer<typeof status>;

export const adminEndpoints = {
  ...changeLogEndpoints,
  ...requestEndpoints,
  "GET /admin/status": { summary: "Feed freshness and unsettled weekends", access: "admin", response: status },
  "POST /admin/poll": {
    summary: "Fetch every feed in FEEDS now",
    access: "admin",
    response: z.object({ polled: z.array(polledFeed) }),
  },
} as const satisfies EndpointTable;
