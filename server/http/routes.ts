import { accountRoutes } from "../accounts/router";
import { adminRoutes } from "../admin/router";
import { billingRoutes } from "../billing/router";
import { browsingRoutes } from "../browsing/router";
import { chartRoutes } from "../charts/router";
import { requireDatabase } from "../context";
import { demoRoutes } from "../demo/router";
import { imageRoutes } from "../images/router";
import { leaderboardRoutes } from "../leaderboards/router";
import { leagueRoutes } from "../leagues/router";
import { notificationRoutes } from "../notifications/router";
import { predictionRoutes } from "../predictions/router";
import { puzzleRoutes } from "../puzzle/router";
import { syncRoutes } from "../sync/router";
import { theaterRoutes } from "../theaters/router";
import { titleRoutes } from "../titles/router";
import { tvRoutes } from "../tv/router";
import type { Routes } from "./route";

export const routes: Routes = {
  async "GET /health"(ctx) {
    await requireDatabase(ctx);
    return { serverTime: ctx.now().toISOString(), demo: ctx.demo };
  },
  ...accountRoutes,
  ...adminRoutes,
  ...billingRoutes,
  ...browsingRoutes,
  ...chartRoutes,
  ...demoRoutes,
  ...imageRoutes,
  ...leaderboardRoutes,
  ...leagueRoutes,
  ...notificationRoutes,
  ...predictionRoutes,
  ...puzzleRoutes,
  ...syncRoutes,
  ...theaterRoutes,
  ...titleRoutes,
  ...tvRoutes,
};
