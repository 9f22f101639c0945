import { playersIn } from "@/shared/rules/ranks";
import { median } from "@/shared/rules/statistics";
import { inUserBatches, type UserRange } from "@/server/members/accounts/batches";
import { changeContent, type Context } from "@/server/base/context";
import { freezeHouse } from "../forecast/house";
import { liveBoards } from "../leaderboards/standings";
import * as queries from "./queries";
import type { Crowd } from "@/server/base/db/round-facts";

export type ClosedRound = queries.ClosedRound;
export type PlayedRound = { weekend: string; closed: ClosedRound | undefined };

export async function closedByWeekend(ctx: Context, weekends: string[]): Promise<Map<string, ClosedRound>> {
  return new Map((await queries.findClosedRounds(ctx.db, weekends)).map((round) => [round.weekendStart, round]));
}

/** Every weekend that anyone predicted, oldest first. */
export async function playedRounds(ctx: Context): Promise<PlayedRound[]> {
  const weekends = await queries.playedWeekends(ctx.db);
  const closed = await closedByWeekend(ctx, weekends);
  return weekends.map((weekend) => ({ weekend, closed: closed.get(weekend) }));
}

export function entriesOf(ctx: Context, weekend: string, range: UserRange): Promise<queries.Entry[]> {
  return queries.entriesBetween(ctx.db, weekend, range);
}

/** How many have a prediction for the weekend, which gives away none of it. */
export async function entrantsOf(ctx: Context, weekend: string): Promise<number> {
  const [closed] = await queries.findClosedRounds(ctx.db, [weekend]);
  // A scored round's table has counted them already. A prediction that is stored after that clears the digest.
  const board = closed?.chartDigest && (await liveBoards(ctx)).byPeriod.get(weekend);
  return board ? playersIn(board.tally) : queries.countEntrants(ctx.db, weekend);
}

export async function countCrowd(ctx: Context, weekend: string): Promise<Crowd> {
  const crowd: Crowd = { players: 0, picks: {}, guesses: {} };
  const amounts: Record<number, number[]> = {};
  await inUserBatches(ctx, async (range) => {
    for (const [, pickNo1, openings] of await entriesOf(ctx, weekend, range)) {
      crowd.players += 1;
      crowd.picks[pickNo1] = (crowd.picks[pickNo1] ?? 0) + 1;
      for (const { titleId, grossUsd } of openings) (amounts[titleId] ??= []).push(grossUsd);
    }
  });
  for (const [id, all] of Object.entries(amounts)) {
    crowd.guesses[Number(id)] = { players: all.length, medianUsd: Math.round(median(all) ?? 0) };
  }
  return crowd;
}

export function recordOnRound(ctx: Context, weekend: string, changes: Partial<ClosedRound>): Promise<void> {
  return queries.updateClosedRound(ctx.db, weekend, changes);
}

/** Ends all writes to a weekend that has passed its last lock, and publishes what the crowd said. */
export async function closeRound(ctx: Context, weekend: string): Promise<Crowd> {
  await queries.closeRound(ctx.db, weekend);
  await freezeHouse(ctx, weekend);
  const crowd = await countCrowd(ctx, weekend);
  await changeContent(ctx, (inner) => recordOnRound(inner, weekend, { crowd }));
  return crowd;
}
