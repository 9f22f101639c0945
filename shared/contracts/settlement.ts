import { z } from "zod";
import { date, flag, id, titleName, weekend, type EndpointTable } from "./common";

const named = z.object({ id, name: z.string() });
export const held = z.object({ weekendStart: date, missing: z.array(named) });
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
  held: z.array(held),
});

export type NamedTitle = z.infer<typeof named>;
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
} as const satisfies EndpointTable;
