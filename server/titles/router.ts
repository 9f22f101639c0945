import { Shared, type Routes } from "../http/route";
import { titlePage } from "./page";
import { searchTitles } from "./service";

export const titleRoutes = {
  "GET /search": async (ctx, { query }) => new Shared({ results: await searchTitles(ctx, query.q) }),
  "GET /titles/{id}": async (ctx, { params }) => new Shared(await titlePage(ctx, params.id)),
} satisfies Partial<Routes>;
