import type { Routes } from "../http/route";
import { pull, push } from "./service";

export const syncRoutes = {
  "GET /watchlist-items": (ctx, { caller, query }) => pull(ctx, caller.id, "watchlist-items", query.since),
  "PUT /watchlist-items": (ctx, { caller, body }) => push(ctx, caller.id, "watchlist-items", body.records),
  "GET /watched-episodes": (ctx, { caller, query }) => pull(ctx, caller.id, "watched-episodes", query.since),
  "PUT /watched-episodes": (ctx, { caller, body }) => push(ctx, caller.id, "watched-episodes", body.records),
} satisfies Partial<Routes>;
