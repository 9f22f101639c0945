import { z } from "zod";
import { user } from "./accounts";
import { date, instant, line, type EndpointTable } from "./common";

export const playerEndpoints = {
  "POST /admin/premium": {
    summary: "Set when an account's Premium ends",
    access: "admin",
    body: z.object({
      address: line(254).toLowerCase().describe("An email address, or a phone number as +447400123456"),
      until: z.union([date, instant], "must be a date or an ISO 8601 instant"),
    }),
    response: user,
  },
} as const satisfies EndpointTable;
