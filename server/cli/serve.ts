import { outboxFile } from "@/server/members/accounts/outbox";
import { newOrganiserPath } from "@/server/members/organisers/service";
import { openContext, type ContextOptions } from "@/server/base/context";
import { hasWebApp } from "@/server/app/web-app";
import { JOBS } from "@/server/app/jobs";
import { startJobs, type Job } from "@/server/app/scheduler";
import { adminTokenFile, listen } from "@/server/app/start";

/** Within the ten seconds that container runtimes allow before they kill. */
const DEADLINE_MS = 9000;

export async function serve(options: ContextOptions): Promise<void> {
  const { settings, demo } = options;
  // A log that cannot be written, as on a full disk, must not end the server.
  process.stderr.on("error", () => undefined);
  console.log(
    demo
      ? "Opening the demo's store…"
      : `Opening ${settings.DATABASE_URL ? "PostgreSQL" : `the store in ${settings.DATA_DIR}`}…`,
  );
  // A mistake in the list stops the start, where it will be seen.
  if (settings.FEEDS && !demo) (await import("@/server/office/polling/feed-list")).readFeedList(settings.FEEDS);
  const ctx = await openContext(options);
  const demoJobs: Job[] = [];
  if (demo) {
    const { rollDemo } = await import("@/server/office/demo/roll");
    console.log("Bringing the sample catalogue up to today…");
    await rollDemo(ctx);
    demoJobs.push({ name: "demo", pattern: "1 * * * *", run: rollDemo });
  }
  const organiserPath = await newOrganiserPath(ctx);
  const server = await listen(ctx);
  const stopJobs = startJobs(ctx, [...JOBS, ...demoJobs]);

  let stopping: Promise<void> | undefined;
  const stop = async (): Promise<void> => {
    ctx.log.info("stopping");
    setTimeout(() => {
      ctx.log.warn("stopped with work unfinished, which is rolled back or taken up again");
      process.exit(0);
    }, DEADLINE_MS);
    await Promise.all([server.stop(), stopJobs()]);
    await ctx.store.close();
    process.exit(0);
  };
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => void (stopping ??= stop()));

  if (!settings.SMTP_URL)
    console.log(`No SMTP_URL is set, so sign-in codes are printed here and added to ${outboxFile(settings)}`);
  if (!settings.ADMIN_TOKEN && !demo) console.log(`The admin token is in ${adminTokenFile(settings)}`);
  if (!hasWebApp()) console.log("The web app is not built (npm run build), so only the API is served.");
  if (organiserPath)
    console.log(
      `To run the game, open this link and sign in. It works once:\n  ${settings.PUBLIC_URL ?? server.networkUrls[0] ?? server.url}${organiserPath}`,
    );
  for (const url of server.networkUrls) console.log(`Other devices on this network can open ${url}`);
  console.log(`Ready at ${server.url}`);
}
