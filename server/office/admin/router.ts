import type { Routes } from "@/server/base/http/route";
import { requestRoutes } from "@/server/catalog/requests/router";
import { chartEditRoutes } from "../charts/router";
import { changeLog } from "../log/service";
import { polledFeeds, pollFeeds } from "../polling/service";
import { publishingRoutes } from "../publishing/router";
import { titleEditRoutes } from "../titles/router";
import { statusOf } from "./service";

export const adminRoutes = {
  ...chartEditRoutes,
  ...publishingRoutes,
  ...requestRoutes,
  ...titleEditRoutes,
  "GET /admin/log": (ctx, { query }) => changeLog(ctx, query.before),
  "GET /admin/status": (ctx) => statusOf(ctx),
  async "POST /admin/poll"(ctx) {
    await pollFeeds(ctx, { all: true });
    return { polled: await polledFeeds(ctx) };
  },
} satisfies Partial<Routes>;
