import { MINUTE_MS } from "@/shared/rules/calendar";
import { addToTally } from "@/shared/rules/ranks";
import { isWeekend, seasonOf, weekendsOfSeason } from "@/shared/rules/weekends";
import { inUserBatches, type UserRange } from "@/server/members/accounts/batches";
import type { Context } from "@/server/base/context";
import { settledWeeks, totalsAfter } from "./periods";
import * as queries from "./queries";

export type Scores = { userIds: number[]; points: number[] };
/** Boards that nobody sees before `publishBoards`, and the periods whose boards go with no successor. */
type Edition = { boards: queries.Board[]; dropped: string[] };

/** Long enough for any request that began reading a board to finish. */
const RETIREMENT_MS = MINUTE_MS;

function count(board: queries.Board, { points, earlierPoints }: Omit<queries.Count, "players">, players: number): void {
  addToTally(board.tally, points, players);
  addToTally(board.earlierTally, earlierPoints, players);
}

/** Sums `through` and the weeks before it in its season. */
async function buildTotals(ctx: Context, weeks: queries.BoardName[], through: string): Promise<queries.Board> {
  const totals = await queries.createBoard(ctx.db, totalsAfter(through), false);
  const summed = settledWeeks(weeks)
    .filter(({ period }) => period <= through && seasonOf(period) === seasonOf(through))
    .map(({ id }) => id);
  await inUserBatches(ctx, async (range) => {
    for (const row of await queries.writeSeason(ctx.db, totals.id, summed, range)) count(totals, row, row.players);
  });
  return totals;
}

/** A weekend is part of its own totals and of all later ones in its season. */
async function buildTotalsFrom(ctx: Context, weeks: queries.Board[], weekend: string): Promise<queries.Board[]> {
  const boards: queries.Board[] = [];
  for (const { period } of settledWeeks(weeks))
    if (period >= weekend) boards.push(await buildTotals(ctx, weeks, period));
  return boards;
}

async function seasonAround(ctx: Context, weekend: string): Promise<{ own?: queries.Board; others: queries.Board[] }> {
  const weeks = settledWeeks(await queries.liveBoards(ctx.db, weekendsOfSeason(seasonOf(weekend))));
  const own = weeks.find(({ period }) => period === weekend);
  return { own, others: weeks.filter((week) => week !== own) };
}

/** Writes the week's table, and the season's totals that it changes. */
export async function buildBoards(
  ctx: Context,
  weekend: string,
  final: boolean,
  scoresOf: (range: UserRange) => Promise<Scores>,
): Promise<Edition> {
  const { own, others } = await seasonAround(ctx, weekend);
  const week = await queries.createBoard(ctx.db, weekend, !final);
  await inUserBatches(ctx, async (range) => {
    const { userIds, points } = await scoresOf(range);
    await queries.writeWeek(ctx.db, week.id, userIds, points, own?.id);
    for (const score of points) addToTally(week.tally, score, 1);
  });
  const totals = final || own ? await buildTotalsFrom(ctx, [...others, week], weekend) : [];
  return { boards: [week, ...totals], dropped: final ? [] : [totalsAfter(weekend)] };
}

/** Writes the season's totals as if the weekend had never been scored. */
export async function buildBoardsWithout(ctx: Context, weekend: string): Promise<Edition> {
  const { others } = await seasonAround(ctx, weekend);
  return { boards: await buildTotalsFrom(ctx, others, weekend), dropped: [weekend, totalsAfter(weekend)] };
}

/** 0.1.0 kept only each season's latest totals. */
export async function buildMissingTotals(ctx: Context): Promise<Edition> {
  const live = await queries.liveBoardNames(ctx.db);
  const periods = new Set(live.map(({ period }) => period));
  const boards: queries.Board[] = [];
  for (const { period } of settledWeeks(live))
    if (!periods.has(totalsAfter(period))) boards.push(await buildTotals(ctx, live, period));
  return { boards, dropped: [] };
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
    for (const entry of own) count(board, isWeekend(board.period) ? { ...entry, earlierPoints: null } : entry, -1);
    return own.length > 0;
  });
}

/** Call inside a transaction. */
export async function publishBoards(ctx: Context, { boards, dropped }: Edition): Promise<void> {
  await queries.holdBoards(ctx.db);
  await removePlayers(ctx, boards, await queries.takeDepartures(ctx.db));
  await queries.retireBoards(ctx.db, [...boards.map(({ period }) => period), ...dropped], ctx.now());
  for (const { id, tally, earlierTally } of boards)
    await queries.updateBoard(ctx.db, id, { live: true, tally, earlierTally });
}

/** Call inside the transaction that deletes or bans the account. */
export async function removeFromBoards(ctx: Context, userId: number): Promise<void> {
  await queries.holdBoards(ctx.db);
  await queries.addDeparture(ctx.db, userId);
  for (const { id, tally, earlierTally } of await removePlayers(ctx, await queries.liveBoards(ctx.db), [userId])) {
    await queries.updateBoard(ctx.db, id, { tally, earlierTally });
  }
}

/** Enters a player's weekly points on the live boards. Call inside a transaction, while no board is being built. */
export async function addToBoards(ctx: Context, userId: number, pointsByWeekend: Map<string, number>): Promise<void> {
  await queries.holdBoards(ctx.db);
  await queries.takeDepartures(ctx.db);
  const boards = await queries.liveBoards(ctx.db);
  const scores = new Map<string, Omit<queries.Count, "players">>();
  for (const [weekend, points] of pointsByWeekend) scores.set(weekend, { points, earlierPoints: null });
  const sums = new Map<string, number>();
  for (const { period } of settledWeeks(boards)) {
    const earlierPoints = sums.get(seasonOf(period)) ?? null;
    if (earlierPoints === null && !pointsByWeekend.has(period)) continue;
    const points = (earlierPoints ?? 0) + (pointsByWeekend.get(period) ?? 0);
    sums.set(seasonOf(period), points);
    scores.set(totalsAfter(period), { points, earlierPoints });
  }
  for (const board of boards) {
    const score = scores.get(board.period);
    if (!score || !(await queries.addEntry(ctx.db, { boardId: board.id, userId, ...score }))) continue;
    count(board, score, 1);
    await queries.updateBoard(ctx.db, board.id, { tally: board.tally, earlierTally: board.earlierTally });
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
