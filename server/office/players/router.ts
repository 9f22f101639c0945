import type { Routes } from "@/server/base/http/route";
import { grantPremium } from "@/server/members/accounts/premium";

export const playerRoutes = {
  "POST /admin/premium": (ctx, { body }) => grantPremium(ctx, body.address, new Date(body.until)),
} satisfies Partial<Routes>;
