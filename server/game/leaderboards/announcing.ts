import type { Context } from "@/server/base/context";
import { inUserBatches } from "@/server/members/accounts/batches";
import { notify } from "@/server/members/notifications/service";
import { settledWeeks } from "./periods";
import * as queries from "./queries";

/** Tells each player their result, or after a correction only those whose points changed. Safe to repeat. */
export async function announceScores(ctx: Context, weekend: string): Promise<void> {
  const details = { weekend };
  for (const { id } of await queries.liveBoards(ctx.db, [weekend])) {
    await inUserBatches(ctx, async (range) => {
      for (const kind of ["result", "correction"] as const)
        await notify(ctx, `${kind} ${id}`, { kind, details }, queries.playersScored(id, range, kind));
    });
  }
}

/** Tells those who were sent a weekend's result that it no longer stands. Safe to repeat. */
export async function announceUndoing(ctx: Context, weekend: string): Promise<void> {
  const notice = { kind: "correction", details: { weekend, undone: true } } as const;
  for (const { id } of settledWeeks(await queries.liveBoards(ctx.db, [weekend])))
    await inUserBatches(ctx, (range) => notify(ctx, `undone ${id}`, notice, queries.playersScored(id, range, "any")));
}
