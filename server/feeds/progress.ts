import type { Progress } from "@/shared/contracts/imports";
import type { Context } from "@/server/base/context";
import { letOthersRun } from "@/server/base/db/sql";

export const ROWS_PER_STEP = 2000;

/** Notes how far an import has come, and lets waiting requests in. */
export function advance(ctx: Context, stage: Progress["stage"], done: number, total: number): Promise<void> {
  ctx.importing.progress = { stage, done, total };
  return letOthersRun();
}

/** Visits every row number, pausing between steps. */
export async function eachRow(ctx: Context, total: number, visit: (at: number) => void): Promise<void> {
  for (let at = 0; at < total; at += 1) {
    if (at % ROWS_PER_STEP === 0) await advance(ctx, "reading", at, total);
    visit(at);
  }
}

export async function storeInSteps<T>(ctx: Context, items: T[], store: (step: T[]) => Promise<void>): Promise<void> {
  for (let at = 0; at < items.length; at += ROWS_PER_STEP) {
    await advance(ctx, "storing", at, items.length);
    await store(items.slice(at, at + ROWS_PER_STEP));
  }
}
