import type { PastRound } from "@/shared/contracts/predictions";
import { totalPoints } from "@/shared/rules/points";
import type { Account } from "@/server/members/accounts/service";
import type { Context } from "@/server/base/context";
import { found } from "@/server/base/errors";
import { standingsOf } from "../leaderboards/standings";
import { titlesById, toRef } from "@/server/catalog/titles/service";
import { closedByWeekend } from "./closing";
import { housePointsIn } from "./house";
import * as queries from "./queries";
import { predictionView } from "./views";

export async function historyOf(ctx: Context, player: Account): Promise<PastRound[]> {
  const played = await queries.predictionsOfPlayer(ctx.db, player.id);
  const weekends = played.map((stored) => stored.weekendStart);
  const closed = await closedByWeekend(ctx, weekends);
  const housePoints = await Promise.all(weekends.map((weekend) => housePointsIn(ctx, [weekend])));
  const standings = await standingsOf(ctx, player.id, weekends);
  const titles = await titlesById(
    ctx,
    played.map((stored) => stored.pickNo1),
  );
  return played.map((stored, at) => ({
    weekendStart: stored.weekendStart,
    pick: toRef(found(titles.get(stored.pickNo1), "title")),
    prediction: predictionView(stored, closed.get(stored.weekendStart), ctx.now()),
    standing: standings.get(stored.weekendStart) ?? null,
    housePoints: housePoints[at] ?? null,
    held: Boolean(closed.get(stored.weekendStart)?.held),
  }));
}

/** A player's points in each weekend that has any, provisional ones included. */
export async function pointsByWeekend(ctx: Context, userId: number): Promise<Map<string, number>> {
  const played = await queries.predictionsOfPlayer(ctx.db, userId);
  const closed = await closedByWeekend(
    ctx,
    played.map((stored) => stored.weekendStart),
  );
  return new Map(
    played.flatMap((stored) => {
      const outcome = closed.get(stored.weekendStart)?.outcome;
      return outcome ? [[stored.weekendStart, totalPoints(stored, outcome)]] : [];
    }),
  );
}
