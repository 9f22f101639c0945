import { Cron } from "croner";
import { forgetExpiredSignIns } from "@/server/members/accounts/service";
import { sendReleaseAlerts } from "@/server/catalog/alerts/service";
import type { Context } from "@/server/base/context";
import { loggable } from "@/server/base/errors";
import { forgetOldNotifications } from "@/server/members/notifications/service";
import { forgetIdlePolls, pollFeeds } from "@/server/office/polling/service";
import { sendLockReminders } from "@/server/game/predictions/reminders";
import { settle } from "@/server/game/settlement/service";
import { purgeTombstones } from "@/server/members/sync/service";
import { sendAiringAlerts } from "@/server/catalog/tv/alerts";

export type Job = { name: string; pattern: string; atStart?: true; run(ctx: Context): Promise<unknown> };

const EVERY_MINUTE = "* * * * *";

export const JOBS: Job[] = [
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
  { name: "maintain", pattern: "*/10 * * * *", run: (ctx) => ctx.store.maintain() },
];

/** Returns the way to stop, which waits for the jobs that are running. */
export function startJobs(ctx: Context, jobs: Job[]): () => Promise<void> {
  const running = new Set<Promise<unknown>>();
  const timers = jobs.map(
    ({ name, pattern, run }) =>
      new Cron(pattern, { protect: true }, async () => {
        const work = run(ctx).catch((error: unknown) => ctx.log.error({ job: name, ...loggable(error) }, "job failed"));
        running.add(work);
        await work;
        running.delete(work);
      }),
  );
  for (const [at, { atStart }] of jobs.entries()) if (atStart) void timers[at]?.trigger();
  return async () => {
    for (const timer of timers) timer.stop();
    await Promise.all(running);
  };
}
