import type { Routes } from "@/server/base/http/route";
import { findTheaters } from "./service";

export const theaterRoutes = {
  // Never `Shared`: a kept reply would store the caller's coordinates as its key.
  "GET /theaters": (ctx, { query }) => findTheaters(ctx, query),
} satisfies Partial<Routes>;
