import { MINUTE_MS } from "@/shared/rules/calendar";
import { addToTally } from "@/shared/rules/ranks";
import { isSeason, seasonOf, weekendsOfSeason } from "@/shared/rules/weekends";
import { inUserBatches, type UserRange } from "@/server/members/accounts/batches";
import type { Context } from "@/server/base/context";
import { notify } from "@/server/members/notifications/service";
import * as queries from "./queries";

export type Scores = { userIds: number[]; points: number[] };

/** Long enough for any request that began reading a board to finish. */
const RETIREMENT_MS = MINUTE_MS;

function count(board: queries.Board, { points, earlierPoints }: Omit<queries.Count, "players">, players: number): void {
  addToTally(board.tally, points, players);
  addToTally(board.earlierTally, earlierPoints, players);
}

/** Writes the week's table, and the season's if the week is final. Nobody sees them before `publishBoards`. */
export async function buildBoards(
  ctx: Context,
  weekend: string,
  final: boolean,
  scoresOf: (range: UserRange) => Promise<Scores>,
): Promise<queries.Board[]> {
  const week = await queries.createBoard(ctx.db, weekend, !final);
  const season = final ? await queries.createBoard(ctx.db, seasonOf(weekend), false) : null;
  const settled = (await queries.liveBoards(ctx.db, weekendsOfSeason(seasonOf(weekend)))).filter(
    (board) => !board.provisional,
  );
  const corrected = settled.find((board) => board.period === weekend);
  const weeks = [...settled.filter((board) => board !== corrected), week].sort((a, b) =>
    a.period.localeCompare(b.period),
  );

  await inUserBatches(ctx, async (range) => {
    const { userIds, points } = await scoresOf(range);
    await queries.writeWeek(ctx.db, week.id, userIds, points, corrected?.id);
    for (const score of points) addToTally(week.tally, score, 1);
    if (!season) return;
    for (const row of await queries.writeSeason(
      ctx.db,
      season.id,
      weeks.map(({ id }) => id),
      range,
    ))
      count(season, row, row.players);
  });
  return season ? [week, season] : [week];
}

async function removePlayers(ctx: Context, boards: queries.Board[], userIds: number[]): Promise<queries.Board[]> {
  const removed = await queries.deleteEntries(
    ctx.db,
    boards.map(({ id }) => id),
    userIds,
  );
  return boards.filter((board) => {
    const own = removed.filter((entry) => entry.boardId === board.id);
    // A week's earlier points mark corrections, and are not tallied.
    for (const entry of own) count(board, isSeason(board.period) ? entry : { ...entry, earlierPoints: null }, -1);
    return own.length > 0;
  });
}

/** Call inside a transaction. */
export async function publishBoards(ctx: Context, boards: queries.Board[]): Promise<void> {
  await queries.holdBoards(ctx.db);
  await removePlayers(ctx, boards, await queries.takeDepartures(ctx.db));
  await queries.retireBoards(
    ctx.db,
    boards.map(({ period }) => period),
    ctx.now(),
  );
  for (const { id, tally, earlierTally } of boards)
    await queries.updateBoard(ctx.db, id, { live: true, tally, earlierTally });
}

/** Call inside the transaction that deletes the account. */
export async function removeFromBoards(ctx: Context, userId: number): Promise<void> {
  await queries.holdBoards(ctx.db);
  await queries.addDeparture(ctx.db, userId);
  for (const { id, tally, earlierTally } of await removePlayers(ctx, await queries.liveBoards(ctx.db), [userId])) {
    await queries.updateBoard(ctx.db, id, { tally, earlierTally });
  }
}

/** Deletes replaced boards, and those that a killed settlement left. Call only while no board is being built. */
export async function sweepBoards(ctx: Context): Promise<void> {
  await queries.takeDepartures(ctx.db);
  for (const id of await queries.disusedBoards(ctx.db, new Date(+ctx.now() - RETIREMENT_MS))) {
    await inUserBatches(ctx, (range) => queries.clearRange(ctx.db, id, range));
    await queries.deleteBoard(ctx.db, id);
  }
}

/** Tells each player their result, or after a correction only those whose points changed. Safe to repeat. */
export async function announceScores(ctx: Context, weekend: string): Promise<void> {
  for (const { id } of await queries.liveBoards(ctx.db, [weekend])) {
    await inUserBatches(ctx, async (range) => {
      const details = { weekend };
      await notify(ctx, `result ${weekend}`, { kind: "result", details }, queries.playersScored(id, range, "first"));
      await notify(
        ctx,
        `correction ${id}`,
        { kind: "correction", details },
        queries.playersScored(id, range, "corrected"),
      );
    });
  }
}
