import { grantPremium } from "../accounts/premium";
import { importFeed } from "../feeds/service";
import type { Routes } from "../http/route";
import { settle } from "../settlement/service";
import { linkFilms, statusOf, voidFilm } from "./service";

export const adminRoutes = {
  "POST /admin/import/{kind}": (ctx, { params, query, files }) => importFeed(ctx, params.kind, files, query),
  "POST /admin/settle": (ctx, { query }) => settle(ctx, query),
  "GET /admin/status": (ctx) => statusOf(ctx),
  "POST /admin/link": (ctx, { body }) => linkFilms(ctx, body.stray, body.into),
  "POST /admin/premium": (ctx, { body }) => grantPremium(ctx, body.address, new Date(body.until)),
  "POST /admin/void": (ctx, { body }) => voidFilm(ctx, body.weekend, body.title),
} satisfies Partial<Routes>;
