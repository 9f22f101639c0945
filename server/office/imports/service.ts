import type { ImportReport } from "@/shared/contracts/imports";
import type { Context } from "@/server/base/context";
import { loggable } from "@/server/base/errors";
import { announceArrivals } from "@/server/catalog/requests/service";
import { indexStoredTitles } from "@/server/catalog/titles/saving";
import { importFeed, resumeImport } from "@/server/feeds/service";
import { applyWaitingHistories } from "../histories/service";

/** Work that waits for titles or episodes. Each finds what is due by itself, so the next change makes up for a failure. */
const WAITING_WORK: ((ctx: Context) => Promise<unknown>)[] = [announceArrivals, applyWaitingHistories];

/** The change is stored by now, so a failure here must not be reported as its own. */
export async function afterCatalogueChange(ctx: Context): Promise<void> {
  for (const work of WAITING_WORK)
    await work(ctx).catch((error: unknown) => ctx.log.error(loggable(error), "work after a catalogue change failed"));
}

/** An import, and all that follows from it. */
export async function runImport(...request: Parameters<typeof importFeed>): Promise<ImportReport> {
  const [ctx] = request;
  const report = await importFeed(...request);
  if (!report.dryRun) await afterCatalogueChange(ctx);
  return report;
}

/** Does what a killed import, an upgrade or a restore has left undone. */
export async function catchUpCatalogue(ctx: Context): Promise<void> {
  if (await resumeImport(ctx)) await afterCatalogueChange(ctx);
  await indexStoredTitles(ctx);
}
