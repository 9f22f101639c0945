import { registerDevice, updateAccount } from "../accounts/service";
import type { Routes } from "@/server/base/http/route";
import { mutedAfter, preferencesOf } from "./service";

export const notificationRoutes = {
  "GET /notifications/preferences": async (_ctx, { caller }) => preferencesOf(caller),
  "PATCH /notifications/preferences": async (ctx, { caller, body }) => {
    if (body.pushToken) await registerDevice(ctx, caller, body.pushToken);
    return preferencesOf(await updateAccount(ctx, caller, { mutedNotifications: mutedAfter(caller, body.enabled) }));
  },
} satisfies Partial<Routes>;
