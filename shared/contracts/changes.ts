import { z } from "zod";
import type { EndpointTable } from "./common";

const news = z.object({ cursor: z.string(), changed: z.array(z.string()) });

export type News = z.infer<typeof news>;

export const changeEndpoints = {
  "GET /changes": {
    summary: "Waits up to 50 s for something that concerns the caller to change, and says what did",
    access: "optional",
    query: z.object({ since: z.string().max(64).optional().describe("The cursor of the last answer") }),
    response: news,
  },
} as const satisfies EndpointTable;
