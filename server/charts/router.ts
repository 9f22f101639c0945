import { Shared, type Routes } from "../http/route";
import { chartWeek } from "./service";

export const chartRoutes = {
  "GET /charts": async (ctx, { query }) => new Shared(await chartWeek(ctx, query.market, query.weekend)),
} satisfies Partial<Routes>;
