import type { Routes } from "@/server/base/http/route";
import { askByHand, closeRequest, mostWanted } from "./service";

export const requestRoutes = {
  "POST /requests": (ctx, { caller, body }) => askByHand(ctx, caller.id, body.name),
  "GET /admin/requests": (ctx, { query }) => mostWanted(ctx, query.limit),
  "POST /admin/requests/close": (ctx, { body }) => closeRequest(ctx, body.key, body.titleId),
} satisfies Partial<Routes>;
