import { videoStream } from "../details/videos";
import { Shared, sharedForToday, type Routes } from "@/server/base/http/route";
import { titlePage } from "./page";
import { searchTitles } from "../search/service";

export const titleRoutes = {
  "GET /search": async (ctx, { query }) => new Shared({ results: await searchTitles(ctx, query.q) }),
  "GET /titles/{id}": (ctx, { params, query }) => sharedForToday(ctx, () => titlePage(ctx, params.id, query.region)),
  "GET /titles/{id}/videos/{position}": (ctx, { params, range }) => videoStream(ctx, params.id, params.position, range),
} satisfies Partial<Routes>;
