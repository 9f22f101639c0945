import type { Routes } from "@/server/base/http/route";
import { renameLeague } from "@/server/game/leagues/service";
import { grantPremium } from "@/server/members/accounts/premium";
import { accountAt, toUser } from "@/server/members/accounts/service";
import { gameSettingRoutes } from "@/server/members/game-settings/router";
import { setOrganiser } from "@/server/members/organisers/service";
import { dismissReports, openReports, reportName } from "./reports";
import { changePlayer, findPlayers, sharedMailboxes } from "./service";

export const playerRoutes = {
  ...gameSettingRoutes,
  "POST /admin/organisers": async (ctx, { body }) =>
    toUser(await setOrganiser(ctx, await accountAt(ctx, body.address), body.organiser)),
  "POST /admin/premium": (ctx, { body }) => grantPremium(ctx, body.address, new Date(body.until)),
  "GET /admin/players": (ctx, { query }) => findPlayers(ctx, query),
  "PATCH /admin/players/{id}": (ctx, { params, body }) => changePlayer(ctx, params.id, body),
  "GET /admin/mailboxes": (ctx) => sharedMailboxes(ctx),
  "POST /reports": (ctx, { caller, body }) => reportName(ctx, caller, body),
  "GET /admin/reports": (ctx) => openReports(ctx),
  "POST /admin/reports/dismiss": (ctx, { body }) => dismissReports(ctx, body),
  "PATCH /admin/leagues/{id}": (ctx, { params, body }) => renameLeague(ctx, params.id, body.name),
} satisfies Partial<Routes>;
