import type { Routes } from "@/server/base/http/route";
import { grantPremium } from "@/server/members/accounts/premium";
import { toUser } from "@/server/members/accounts/service";
import { gameSettingRoutes } from "@/server/members/game-settings/router";
import { setOrganiser } from "@/server/members/organisers/service";

export const playerRoutes = {
  ...gameSettingRoutes,
  "POST /admin/organisers": async (ctx, { body }) => toUser(await setOrganiser(ctx, body.address, body.organiser)),
  "POST /admin/premium": (ctx, { body }) => grantPremium(ctx, body.address, new Date(body.until)),
} satisfies Partial<Routes>;
