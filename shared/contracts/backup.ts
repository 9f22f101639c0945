import { z } from "zod";
import { instant, type EndpointTable } from "./common";

export const backupEndpoints = {
  "GET /admin/backup": {
    summary: "The whole store, as it is at one moment",
    access: "operator",
    produces: "application/gzip",
  },
  "POST /admin/restore": {
    summary: "Load a backup into an empty store",
    access: "operator",
    uploads: "application/gzip",
    response: z.object({ createdAt: instant, rows: z.int() }),
  },
} as const satisfies EndpointTable;
