import { forgetExpiredSignIns } from "@/server/members/accounts/service";
import { sendReleaseAlerts } from "@/server/catalog/alerts/service";
import { forgetOldNotifications } from "@/server/members/notifications/service";
import { forgetIdlePolls, pollFeeds } from "@/server/office/polling/service";
import { sendLockReminders } from "@/server/game/predictions/reminders";
import { settle } from "@/server/game/settlement/service";
import { purgeTombstones } from "@/server/members/sync/service";
import { sendAiringAlerts } from "@/server/catalog/tv/alerts";
import type { Job } from "./scheduler";
import { freezeHouse } from "@/server/game/forecast/house";
import { currentWeekend } from "@/shared/rules/weekends";
import { sendEmails } from "./member-jobs";
import { sendOverdueMessages } from "@/server/office/admin/overdue";
import { catchUpCatalogue } from "@/server/office/imports/service";
import { continueHistories } from "@/server/office/histories/service";

const EVERY_MINUTE = "* * * * *";

export const JOBS: Job[] = [
  { name: "imports", pattern: EVERY_MINUTE, atStart: true, run: catchUpCatalogue },
  {
    name: "house",
    pattern: EVERY_MINUTE,
    atStart: true,
    run: (ctx) => freezeHouse(ctx, currentWeekend(ctx.now(), "UTC")),
  },
  { name: "settle", pattern: EVERY_MINUTE, run: (ctx) => settle(ctx) },
  {
    name: "feeds",
    pattern: EVERY_MINUTE,
    atStart: true,
    run: async (ctx) => ctx.settings.FEEDS && !ctx.demo && pollFeeds(ctx),
  },
  {
    name: "alerts",
    pattern: EVERY_MINUTE,
    run: (ctx) =>
      ctx.store.exclusively("alerts", async () => {
        await sendLockReminders(ctx);
        await sendAiringAlerts(ctx);
        await sendReleaseAlerts(ctx);
        await sendOverdueMessages(ctx);
      }),
  },
  {
    name: "purge",
    pattern: "17 * * * *",
    run: (ctx) =>
      ctx.store.exclusively("upkeep", async () => {
        await purgeTombstones(ctx);
        await forgetExpiredSignIns(ctx);
        await forgetOldNotifications(ctx);
        await forgetIdlePolls(ctx);
      }),
  },
  { name: "histories", pattern: EVERY_MINUTE, atStart: true, run: (ctx) => continueHistories(ctx) },
  { name: "email", pattern: EVERY_MINUTE, run: sendEmails },
  { name: "maintain", pattern: "*/10 * * * *", run: (ctx) => ctx.store.maintain() },
];
