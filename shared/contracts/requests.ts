import { z } from "zod";
import { id, line, titleKind, type EndpointTable } from "./common";

const titleRequest = z.object({
  key: z.string(),
  name: z.string(),
  kind: titleKind.nullable(),
  year: z.int().nullable(),
  askers: z.int(),
});

export type TitleRequest = z.infer<typeof titleRequest>;

export const requestEndpoints = {
  "POST /requests": {
    summary: "Ask the organisers for a title that search does not find",
    access: "user",
    body: z.object({ name: line(200) }),
  },
  "GET /admin/requests": {
    summary: "The titles that players asked for, most wanted first",
    access: "admin",
    query: z.object({ limit: z.coerce.number().int().min(1).max(1000).default(20) }),
    response: z.object({ requests: z.array(titleRequest), total: z.int() }),
  },
  "POST /admin/requests/close": {
    summary: "Tell the askers which title it is, or with no `titleId` dismiss the request",
    access: "admin",
    body: z.object({ key: line(100), titleId: id.optional() }),
    response: z.object({ name: z.string() }),
  },
} as const satisfies EndpointTable;
