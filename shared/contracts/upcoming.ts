import { z } from "zod";
import { instant, type EndpointTable } from "./common";

const upcoming = z.object({
  event: z.string().describe("The same as in the inbox's message, once that is sent"),
  at: instant,
  title: z.string(),
  body: z.string(),
  link: z.string(),
});

export type UpcomingMessage = z.infer<typeof upcoming>;

export const upcomingEndpoints = {
  "GET /notifications/upcoming": {
    summary: "The reminders and airings of the next two weeks, soonest first, for a phone to schedule. At most 60",
    access: "user",
    query: z.object({ hourCycle: z.enum(["h12", "h23"]).optional() }),
    response: z.object({ serverTime: instant, messages: z.array(upcoming) }),
  },
} as const satisfies EndpointTable;
