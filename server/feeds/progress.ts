import type { ImportReport, Progress } from "@/shared/contracts/imports";
import type { Context } from "@/server/base/context";
import { letOthersRun } from "@/server/base/db/sql";

/** Few enough that a request which waits for one step is still answered promptly. */
export const ROWS_PER_STEP = 1000;
const MOST_LISTED = 10_000;

/** A note for each of two million rows would take more memory than the rows. */
export function trimLists(report: ImportReport): void {
  for (const list of [report.skipped, report.newTitles, report.warnings])
    report.unlisted += list.splice(MOST_LISTED).length;
}

/** Notes what share of a stage is done, over all of an import's files, and lets waiting requests in. */
export function advance(
  { ctx, report }: { ctx: Context; report: ImportReport },
  stage: Progress["stage"],
  share: number,
): Promise<void> {
  ctx.importing.progress = { stage, done: Math.round(share * report.rows), total: report.rows };
  trimLists(report);
  return letOthersRun();
}

/** Visits every row number of one file, pausing between steps. */
export async function eachRow(ctx: Context, total: number, visit: (at: number) => void): Promise<void> {
  const { progress } = ctx.importing;
  for (let at = 0; at < total; at += 1) {
    if (at % ROWS_PER_STEP === 0) await letOthersRun();
    visit(at);
    if (progress?.stage === "reading" && progress.done < progress.total) progress.done += 1;
  }
}

/** The first pass over all of an import's rows. */
export async function scanRows(
  job: { ctx: Context; report: ImportReport },
  count: number,
  visit: (row: number) => void,
): Promise<void> {
  for (let row = 0; row < count; row += 1) {
    if (row % ROWS_PER_STEP === 0) await advance(job, "reading", row / count);
    visit(row);
  }
}
