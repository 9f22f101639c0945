import { Shared, type Routes } from "@/server/base/http/route";
import { changeSettings, gameSettings, replaceInvite, settingsWithInvite } from "./service";

export const gameSettingRoutes = {
  "GET /settings": async (ctx) => new Shared(await gameSettings(ctx)),
  "GET /admin/settings": (ctx) => settingsWithInvite(ctx),
  "PATCH /admin/settings": (ctx, { body }) => changeSettings(ctx, body),
  "POST /admin/settings/invite": (ctx) => replaceInvite(ctx),
} satisfies Partial<Routes>;
