import type { Routes } from "@/server/base/http/route";
import { playPuzzle, puzzleImage } from "./service";

export const puzzleRoutes = {
  "GET /puzzle/{date}": (ctx, { params, query }) => playPuzzle(ctx, params.date, query.guesses),
  "GET /puzzle/{date}/images/{key}": async (ctx, { params }) => ({
    body: await puzzleImage(ctx, params.date, params.key),
    cacheControl: "private, max-age=172800",
  }),
} satisfies Partial<Routes>;
