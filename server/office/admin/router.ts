import { grantPremium } from "@/server/members/accounts/premium";
import { backUp, restore } from "../backup/service";
import { importFeed } from "@/server/feeds/service";
import type { Routes } from "@/server/base/http/route";
import { polledFeeds, pollFeeds } from "../polling/service";
import { settle } from "@/server/game/settlement/service";
import { linkFilms, statusOf, voidFilm } from "./service";

export const adminRoutes = {
  "POST /admin/import/{kind}": (ctx, { params, query, files }) => importFeed(ctx, params.kind, files, query),
  "GET /admin/progress": async (ctx) => ctx.importing,
  "POST /admin/settle": (ctx, { query }) => settle(ctx, query),
  "GET /admin/status": (ctx) => statusOf(ctx),
  async "POST /admin/poll"(ctx) {
    await pollFeeds(ctx, { all: true });
    return { polled: await polledFeeds(ctx) };
  },
  "GET /admin/backup": (ctx) => backUp(ctx),
  "POST /admin/restore": (ctx, { upload }) => restore(ctx, upload),
  "POST /admin/link": (ctx, { body }) => linkFilms(ctx, body.stray, body.into),
  "POST /admin/premium": (ctx, { body }) => grantPremium(ctx, body.address, new Date(body.until)),
  "POST /admin/void": (ctx, { body }) => voidFilm(ctx, body.weekend, body.title),
} satisfies Partial<Routes>;
