import type { Routes } from "@/server/base/http/route";
import { confirmFilm, voidFilm } from "./releasing";
import { settle } from "./service";

export const settlementRoutes = {
  "POST /admin/settle": (ctx, { query }) => settle(ctx, query),
  "POST /admin/void": (ctx, { body }) => voidFilm(ctx, body.weekend, body.title),
  "POST /admin/confirm": (ctx, { body }) => confirmFilm(ctx, body.weekend, body.title),
} satisfies Partial<Routes>;
