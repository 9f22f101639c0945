import type { Routes } from "@/server/base/http/route";
import { imageOf } from "./service";

export const imageRoutes = {
  "GET /images/{key}": async (ctx, { params, query }) => ({
    body: await imageOf(ctx, params.key, query.w),
    cacheControl: "public, max-age=31536000, immutable",
  }),
} satisfies Partial<Routes>;
