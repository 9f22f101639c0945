import { Shared, type Routes } from "@/server/base/http/route";
import { leaderboardPage, weekendsWithTables } from "./service";

export const leaderboardRoutes = {
  "GET /leaderboard": async (ctx, { caller, query }) => {
    const page = await leaderboardPage(ctx, caller, query);
    // With no table and no period asked for, the answer names the current weekend, which moves with the clock.
    return query.period || page.total ? new Shared(page, { personal: true, topic: "players" }) : page;
  },
  "GET /leaderboard/periods": async (ctx) => new Shared({ weekends: await weekendsWithTables(ctx) }),
} satisfies Partial<Routes>;
