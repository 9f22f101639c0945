import { z } from "zod";
import { date, flag, id, titleName, usd, weekend, type EndpointTable } from "./common";

const named = z.object({ id, name: z.string() });
const doubtful = named.extend({ grossUsd: usd, reason: z.string() });
export const heldWeekend = z.object({ weekendStart: date, missing: z.array(named), doubtful: z.array(doubtful) });
export const settlementReport = z.object({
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
  held: z.array(heldWeekend),
  undone: z
    .array(z.object({ weekendStart: date, players: z.int() }))
    .optional()
    .describe("Weekends whose points were taken back, if any, since their chart is gone or no longer final"),
});

export type NamedTitle = z.infer<typeof named>;
export type Hold = Omit<z.infer<typeof heldWeekend>, "weekendStart">;
export type SettlementReport = z.infer<typeof settlementReport>;

export const settlementEndpoints = {
  "POST /admin/settle": {
    summary: "Settle what is due",
    access: "admin",
    query: z.object({ weekend: weekend.optional(), dryRun: flag }),
    response: settlementReport,
  },
  "POST /admin/void": {
    summary: "Void an opener for a weekend",
    access: "admin",
    body: z.object({ weekend, title: titleName }),
    response: settlementReport,
  },
  "POST /admin/confirm": {
    summary: "Confirm that a film's doubtful gross on a weekend's US chart is right",
    access: "admin",
    body: z.object({ weekend, title: titleName }),
    response: settlementReport,
  },
} as const satisfies EndpointTable;
