import type { Context } from "@/server/base/context";
import { addToBoards } from "../leaderboards/building";
import { pointsByWeekend } from "../predictions/looking-back";

/** Puts a player whose ban is lifted back on every table. Call inside `changeContentAlone`. */
export async function returnToBoards(ctx: Context, userId: number): Promise<void> {
  await addToBoards(ctx, userId, await pointsByWeekend(ctx, userId));
}
