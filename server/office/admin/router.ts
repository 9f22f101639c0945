import type { Routes } from "@/server/base/http/route";
import { polledFeeds, pollFeeds } from "../polling/service";
import { statusOf } from "./service";

export const adminRoutes = {
  "GET /admin/status": (ctx) => statusOf(ctx),
  async "POST /admin/poll"(ctx) {
    await pollFeeds(ctx, { all: true });
    return { polled: await polledFeeds(ctx) };
  },
} satisfies Partial<Routes>;
