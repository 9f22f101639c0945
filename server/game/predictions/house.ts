import type { Entry } from "@/shared/contracts/predictions";
import { isLocked, lastLock } from "@/shared/rules/weekends";
import { remembered, type Context } from "@/server/base/context";
import { freezeHouse, houseEntryOf } from "../forecast/house";
import * as queries from "./queries";
import { takesHoldoverGuesses } from "./slate";
import { entryView } from "./views";

/** The house's prediction, scored as a player's is. Null until the last lock. */
export async function houseIn(ctx: Context, weekend: string): Promise<Entry | null> {
  if (!isLocked(lastLock(weekend), ctx.now())) return null;
  return remembered(ctx, `house in ${weekend}`, async () => {
    const [closed] = await queries.findClosedRounds(ctx.db, [weekend]);
    // A round that 0.1.0 closed has no frozen forecast, and would be fitted again after every import.
    if (closed) await freezeHouse(ctx, weekend);
    const picks = await houseEntryOf(ctx, weekend, { holdoverGuesses: await takesHoldoverGuesses(ctx, weekend) });
    return picks && entryView(picks, closed?.outcome);
  });
}

/** Null if the house has points in none of the weekends. */
export async function housePointsIn(ctx: Context, weekends: string[]): Promise<number | null> {
  let sum: number | null = null;
  for (const weekend of weekends) {
    const points = (await houseIn(ctx, weekend))?.points ?? null;
    if (points !== null) sum = (sum ?? 0) + points;
  }
  return sum;
}
