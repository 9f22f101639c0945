import type { Answer } from "@/shared/contracts";
import type { Prediction } from "@/shared/contracts/predictions";
import { unique } from "@/shared/lists";
import { isLocked, lastLock } from "@/shared/rules/weekends";
import type { Context } from "@/server/base/context";
import { found } from "@/server/base/errors";
import { refsOf } from "@/server/catalog/titles/service";
import { hasPremium } from "@/server/members/accounts/premium";
import type { Account } from "@/server/members/accounts/service";
import { hiddenIdsOf } from "@/server/members/hiding/service";
import { membersSeenBy } from "../leagues/service";
import { closedByWeekend } from "./closing";
import * as queries from "./queries";
import { roundFacts } from "./rounds";
import { entryView, predictionView, titlesNamed } from "./views";

type Weeks = Answer<"GET /leagues/{id}/members/{userId}/weeks">;

async function membersPredictions(
  ctx: Context,
  player: Account,
  leagueId: number,
  weekend: string,
): ReturnType<typeof queries.predictionsOfPlayers> {
  const memberIds = (await membersSeenBy(ctx, player, leagueId)).map(({ id }) => id);
  return queries.predictionsOfPlayers(ctx.db, weekend, memberIds);
}

export async function leagueEntries(
  ctx: Context,
  player: Account,
  leagueId: number,
  weekend: string,
): Promise<Answer<"GET /leagues/{id}/entries/{weekend}">> {
  return { entered: (await membersPredictions(ctx, player, leagueId, weekend)).map(({ publicId }) => publicId) };
}

function withoutGrosses({ openings, provisional, ...prediction }: Prediction): Prediction {
  const blank = <T>(guesses: T[]): T[] => guesses.map((guess) => ({ ...guess, actualUsd: null }));
  return {
    ...prediction,
    openings: blank(openings),
    provisional: provisional && { ...provisional, openings: blank(provisional.openings) },
  };
}

export async function leaguePicks(
  ctx: Context,
  player: Account,
  leagueId: number,
  weekend: string,
): Promise<Answer<"GET /leagues/{id}/picks/{weekend}">> {
  const stored = await membersPredictions(ctx, player, leagueId, weekend);
  const revealAt = lastLock(weekend).toISOString();
  if (!isLocked(lastLock(weekend), ctx.now())) return { revealAt, titles: [], players: null };
  const { closed, archived } = await roundFacts(ctx, weekend);
  const showsGrosses = !archived.result || (await hasPremium(ctx, player));
  const hidden = await hiddenIdsOf(ctx, player);
  const shown = stored.filter(({ userId }) => !hidden.includes(userId));
  return {
    revealAt,
    titles: await refsOf(ctx, shown.flatMap(titlesNamed)),
    players: shown.map((one) => {
      const prediction = predictionView(one, closed, ctx.now());
      return {
        userId: one.publicId,
        displayName: one.displayName,
        prediction: showsGrosses ? prediction : withoutGrosses(prediction),
      };
    }),
  };
}

async function revealedOf(ctx: Context, userId: number): Promise<Map<string, queries.StoredPrediction>> {
  const played = await queries.predictionsOfPlayer(ctx.db, userId);
  const revealed = played.filter(({ weekendStart }) => isLocked(lastLock(weekendStart), ctx.now()));
  return new Map(revealed.map((stored) => [stored.weekendStart, stored]));
}

export async function weeksBeside(ctx: Context, player: Account, leagueId: number, publicId: string): Promise<Weeks> {
  const member = (await membersSeenBy(ctx, player, leagueId)).find((one) => one.publicId === publicId);
  const theirs = await revealedOf(ctx, found(member, "member").id);
  const mine = await revealedOf(ctx, player.id);
  const weekends = unique([...mine.keys(), ...theirs.keys()]).sort((a, b) => b.localeCompare(a));
  const closed = await closedByWeekend(ctx, weekends);
  const sideOf = (stored?: queries.StoredPrediction): Weeks["weeks"][number]["mine"] =>
    stored
      ? { pickNo1: stored.pickNo1, points: entryView(stored, closed.get(stored.weekendStart)?.outcome).points }
      : null;
  return {
    titles: await refsOf(
      ctx,
      [...mine.values(), ...theirs.values()].map(({ pickNo1 }) => pickNo1),
    ),
    weeks: weekends.map((weekendStart) => ({
      weekendStart,
      final: closed.get(weekendStart)?.final ?? false,
      mine: sideOf(mine.get(weekendStart)),
      theirs: sideOf(theirs.get(weekendStart)),
    })),
  };
}
