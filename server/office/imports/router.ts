import type { Routes } from "@/server/base/http/route";
import { linkTitles } from "./linking";
import { runImport } from "./service";

export const importRoutes = {
  "POST /admin/import/{kind}": (ctx, { params, query, files }) => runImport(ctx, params.kind, files, query),
  "GET /admin/progress": async (ctx) => ctx.importing,
  "POST /admin/link": (ctx, { body }) => linkTitles(ctx, body.stray, body.into),
} satisfies Partial<Routes>;
