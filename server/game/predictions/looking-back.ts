import type { Answer } from "@/shared/contracts";
import type { PastRound } from "@/shared/contracts/predictions";
import { chooseComps } from "@/shared/rules/comps";
import { isLocked, lastLock } from "@/shared/rules/weekends";
import type { Account } from "@/server/members/accounts/service";
import { wideOpenings } from "@/server/catalog/charts/service";
import type { Context } from "@/server/base/context";
import { found } from "@/server/base/errors";
import { standingsOf } from "../leaderboards/service";
import { memberIdsOf } from "../leagues/service";
import { refsOf, titlesById, toRef } from "@/server/catalog/titles/service";
import * as queries from "./queries";
import { roundFacts } from "./rounds";
import { predictionView, titlesNamed } from "./views";

export async function historyOf(ctx: Context, player: Account): Promise<PastRound[]> {
  const played = await queries.predictionsOfPlayer(ctx.db, player.id);
  const weekends = played.map((stored) => stored.weekendStart);
  const closed = new Map(
    (await queries.findClosedRounds(ctx.db, weekends)).map((round) => [round.weekendStart, round]),
  );
  const standings = await standingsOf(ctx, player.id, weekends);
  const titles = await titlesById(
    ctx,
    played.map((stored) => stored.pickNo1),
  );
  return played.map((stored) => ({
    weekendStart: stored.weekendStart,
    pick: toRef(found(titles.get(stored.pickNo1), "title")),
    prediction: predictionView(stored, closed.get(stored.weekendStart), ctx.now()),
    standing: standings.get(stored.weekendStart) ?? null,
  }));
}

export async function leaguePicks(
  ctx: Context,
  player: Account,
  leagueId: number,
  weekend: string,
): Promise<Answer<"GET /leagues/{id}/picks/{weekend}">> {
  const memberIds = await memberIdsOf(ctx, player, leagueId);
  const revealAt = lastLock(weekend).toISOString();
  if (!isLocked(lastLock(weekend), ctx.now())) return { revealAt, titles: [], players: null };
  const { closed } = await roundFacts(ctx, weekend);
  const stored = await queries.predictionsOfPlayers(ctx.db, weekend, memberIds);
  return {
    revealAt,
    titles: await refsOf(ctx, stored.flatMap(titlesNamed)),
    players: stored.map((one) => ({
      userId: one.publicId,
      displayName: one.displayName,
      prediction: predictionView(one, closed, ctx.now()),
    })),
  };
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
