import type { Context } from "@/server/base/context";
import { letOthersRun } from "@/server/base/db/sql";
import { highestUserId } from "./queries";

export type UserRange = [firstId: number, lastId: number];

/** Works through every user id in short batches, so that requests are answered in between. */
export async function inUserBatches(ctx: Context, work: (range: UserRange) => Promise<void>): Promise<void> {
  const { size, atOnce } = ctx.store.batches;
  const highest = await highestUserId(ctx.db);
  let next = 1;
  const workers = Array.from({ length: atOnce }, async () => {
    while (next <= highest) {
      const first = next;
      next += size;
      await work([first, first + size - 1]);
      await letOthersRun();
    }
  });
  // Every worker must have stopped before a failure lets the caller give up its lock.
  await Promise.allSettled(workers);
  await Promise.all(workers);
}
