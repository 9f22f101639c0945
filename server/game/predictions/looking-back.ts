import type { Answer } from "@/shared/contracts";
import type { PastRound } from "@/shared/contracts/predictions";
import { chooseComps } from "@/shared/rules/comps";
import { totalPoints } from "@/shared/rules/points";
import type { Account } from "@/server/members/accounts/service";
import { wideOpenings } from "@/server/catalog/charts/service";
import type { Context } from "@/server/base/context";
import { found } from "@/server/base/errors";
import { standingsOf } from "../leaderboards/standings";
import { titlesById, toRef } from "@/server/catalog/titles/service";
import { closedByWeekend } from "./closing";
import { housePointsIn } from "./house";
import * as queries from "./queries";
import { roundFacts } from "./rounds";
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

export async function compsFor(ctx: Context, weekend: string): Promise<Answer<"GET /predictions/{weekend}/comps">> {
  const { openers } = await roundFacts(ctx, weekend);
  const history = await wideOpenings(ctx);
  const films = await titlesById(
    ctx,
    openers.map(({ id }) => id),
  );
  const chosen = openers.map(({ id, theaters }) => ({
    titleId: id,
    comps: chooseComps(
      { weekendStart: weekend, theaters, genres: films.get(id)?.genres ?? [] },
      history.filter((opening) => opening.titleId !== id),
    ),
  }));
  const titles = await titlesById(
    ctx,
    chosen.flatMap(({ comps }) => comps.map((comp) => comp.titleId)),
  );
  return {
    openers: chosen.map(({ titleId, comps }) => ({
      titleId,
      comps: comps.map(({ titleId: id, genres: _genres, ...comp }) => ({
        title: toRef(found(titles.get(id), "title")),
        ...comp,
      })),
    })),
  };
}
