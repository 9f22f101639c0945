import { accountRoutes } from "@/server/members/accounts/router";
import { adminRoutes } from "@/server/office/admin/router";
import { billingRoutes } from "@/server/members/billing/router";
import { browsingRoutes } from "@/server/catalog/browsing/router";
import { chartRoutes } from "@/server/catalog/charts/router";
import { requireDatabase } from "@/server/base/context";
import { demoRoutes } from "@/server/office/demo/router";
import { imageRoutes } from "@/server/catalog/images/router";
import { leaderboardRoutes } from "@/server/game/leaderboards/router";
import { leagueRoutes } from "@/server/game/leagues/router";
import { notificationRoutes } from "@/server/members/notifications/router";
import { predictionRoutes } from "@/server/game/predictions/router";
import { puzzleRoutes } from "@/server/game/puzzle/router";
import { syncRoutes } from "@/server/members/sync/router";
import { theaterRoutes } from "@/server/catalog/theaters/router";
import { titleRoutes } from "@/server/catalog/titles/router";
import { tvRoutes } from "@/server/catalog/tv/router";
import type { Routes } from "@/server/base/http/route";
import { settlementRoutes } from "@/server/game/settlement/router";
import { backupRoutes } from "@/server/office/backup/router";
import { importRoutes } from "@/server/office/imports/router";
import { playerRoutes } from "@/server/office/players/router";
import { memberRoutes } from "./member-routes";
import { forecastRoutes } from "@/server/game/forecast/router";
import { practiceRoutes } from "@/server/game/practice/router";
import { upcomingRoutes } from "./upcoming-routes";
import { historyRoutes } from "@/server/office/histories/router";

export const routes: Routes = {
  async "GET /health"(ctx) {
    await requireDatabase(ctx);
    return { serverTime: ctx.now().toISOString(), demo: ctx.demo };
  },
  "GET /changes": (ctx, { caller, query }) => ctx.changes.newsFor(caller?.id ?? null, query.since),
  ...accountRoutes,
  ...adminRoutes,
  ...backupRoutes,
  ...billingRoutes,
  ...browsingRoutes,
  ...chartRoutes,
  ...demoRoutes,
  ...imageRoutes,
  ...importRoutes,
  ...leaderboardRoutes,
  ...leagueRoutes,
  ...memberRoutes,
  ...notificationRoutes,
  ...playerRoutes,
  ...predictionRoutes,
  ...puzzleRoutes,
  ...settlementRoutes,
  ...syncRoutes,
  ...theaterRoutes,
  ...titleRoutes,
  ...tvRoutes,
  ...forecastRoutes,
  ...practiceRoutes,
  ...upcomingRoutes,
  ...historyRoutes,
};
