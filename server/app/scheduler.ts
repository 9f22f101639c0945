import { Cron } from "croner";
import type { Context } from "@/server/base/context";
import { loggable } from "@/server/base/errors";

const TICK_MS = 1000;

export type Job = { name: string; pattern: string; atStart?: true; run(ctx: Context): Promise<unknown> };

/** Returns the way to stop, which waits for the jobs that are running. */
export function startJobs(ctx: Context, jobs: Job[]): () => Promise<void> {
  const running = new Map<Job, Promise<unknown>>();

  function start(job: Job): void {
    if (running.has(job)) return;
    const work = job
      .run(ctx)
      .catch((error: unknown) => ctx.log.error({ job: job.name, ...loggable(error) }, "job failed"))
      .finally(() => running.delete(job));
    running.set(job, work);
  }

  const timers = jobs.map((job) => {
    const schedule = new Cron(job.pattern);
    let dueAt = schedule.nextRun(ctx.now());
    if (job.atStart) start(job);
    // The next run is worked out afresh at each tick, so a clock that steps back delays nothing.
    return setInterval(() => {
      const now = ctx.now();
      if (dueAt && now >= dueAt) start(job);
      dueAt = schedule.nextRun(now);
    }, TICK_MS);
  });

  return async () => {
    for (const timer of timers) clearInterval(timer);
    await Promise.all(running.values());
  };
}
