import { Cron } from "croner";
import type { Context } from "@/server/base/context";
import { loggable } from "@/server/base/errors";

export type Job = { name: string; pattern: string; atStart?: true; run(ctx: Context): Promise<unknown> };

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
