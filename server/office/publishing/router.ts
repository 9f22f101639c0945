import type { Routes } from "@/server/base/http/route";
import { checkFeed, publishFeed } from "./service";

export const publishingRoutes = {
  "POST /admin/check/{kind}": (ctx, { params, query, files }) => checkFeed(ctx, { ...params, files, choices: query }),
  "POST /admin/publish/{kind}": (ctx, { params, query: { confirm, ...choices }, files }) =>
    publishFeed(ctx, { ...params, files, choices }, confirm),
} satisfies Partial<Routes>;
