import type { Routes } from "@/server/base/http/route";
import { importFeed } from "@/server/feeds/service";
import { linkFilms } from "./linking";

export const importRoutes = {
  "POST /admin/import/{kind}": (ctx, { params, query, files }) => importFeed(ctx, params.kind, files, query),
  "GET /admin/progress": async (ctx) => ctx.importing,
  "POST /admin/link": (ctx, { body }) => linkFilms(ctx, body.stray, body.into),
} satisfies Partial<Routes>;
