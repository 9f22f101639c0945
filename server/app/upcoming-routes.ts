import type { Routes } from "@/server/base/http/route";
import { translationsOf } from "@/server/catalog/details/translating";
import { dueAirings } from "@/server/catalog/tv/upcoming";
import { dueReminders } from "@/server/game/predictions/reminders";
import { wordUpcoming } from "@/server/members/notifications/upcoming";

export const upcomingRoutes = {
  async "GET /notifications/upcoming"(ctx, { caller, query }) {
    const due = [...(await dueReminders(ctx, caller)), ...(await dueAirings(ctx, caller))];
    const now = ctx.now();
    const messages = await wordUpcoming(due, { ...caller, ...query }, now, (ids) =>
      translationsOf(ctx, caller.language, ids),
    );
    return { serverTime: now.toISOString(), messages };
  },
} satisfies Partial<Routes>;
