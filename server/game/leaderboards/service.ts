import type { Received } from "@/shared/contracts";
import type { Leaderboard, LeaderboardEntry } from "@/shared/contracts/leaderboards";
import type { Standing } from "@/shared/contracts/predictions";
import { playersIn, ranksOf, tallyOf } from "@/shared/rules/ranks";
import { currentWeekend, isSeason } from "@/shared/rules/weekends";
import type { Account } from "@/server/members/accounts/service";
import { remembered, type Context } from "@/server/base/context";
import { Refusal } from "@/server/base/errors";
import { memberIdsOf } from "../leagues/service";
import * as queries from "./queries";

type Scores = Pick<queries.Entry, "points" | "earlierPoints">;
type Ranking = (entry: Scores) => Standing;
type PageRequest = Received<"GET /leaderboard">["query"];
type Page = { rows: queries.NamedEntry[]; hasBefore: boolean; hasAfter: boolean };

/** How many places above the player a page "around me" starts. */
const NEIGHBOURS_ABOVE = 4;

function rankingOf({ period, tally, earlierTally }: Pick<queries.Board, "period" | "tally" | "earlierTally">): Ranking {
  const [ranks, earlierRanks, total] = [ranksOf(tally), ranksOf(earlierTally), playersIn(tally)];
  return ({ points, earlierPoints }) => {
    const rank = ranks.get(points) ?? total;
    const earlierRank = isSeason(period) && earlierPoints !== null ? earlierRanks.get(earlierPoints) : undefined;
    return { rank, total, movement: earlierRank ? earlierRank - rank : null };
  };
}

function liveBoards(ctx: Context): Promise<Map<string, queries.Board & { ranking: Ranking }>> {
  return remembered(
    ctx,
    "boards",
    async () => {
      const boards = await queries.liveBoards(ctx.db);
      return new Map(boards.map((board) => [board.period, { ...board, ranking: rankingOf(board) }]));
    },
    "players",
  );
}

export function weekendsWithTables(ctx: Context): ReturnType<typeof queries.liveWeekends> {
  return queries.liveWeekends(ctx.db);
}

export async function standingsOf(ctx: Context, userId: number, periods: string[]): Promise<Map<string, Standing>> {
  const boards = [...(await liveBoards(ctx)).values()].filter((board) => periods.includes(board.period));
  const entries = await queries.findEntries(
    ctx.db,
    boards.map((board) => board.id),
    [userId],
  );
  return new Map(
    boards.flatMap((board) =>
      entries
        .filter((entry) => entry.boardId === board.id)
        .map((entry) => [board.period, board.ranking(entry)] as const),
    ),
  );
}

async function readPage(
  ctx: Context,
  boardId: number,
  request: PageRequest,
  among?: number[],
  mine?: queries.NamedEntry,
): Promise<Page> {
  const beside = async (
    side: "after" | "before",
    limit: number,
    place?: queries.Place,
  ): Promise<[queries.NamedEntry[], boolean]> => {
    const rows = await queries.entriesBeside(ctx.db, boardId, { side, place, limit: limit + 1, among });
    return [side === "after" ? rows.slice(0, limit) : rows.slice(0, limit).reverse(), rows.length > limit];
  };
  if (request.cursor) {
    const [side, points, userId] = request.cursor.split(".") as ["after" | "before", string, string];
    const [rows, more] = await beside(side, request.limit, { points: Number(points), userId: Number(userId) });
    return { rows, hasBefore: side === "after" || more, hasAfter: side === "before" || more };
  }
  if (request.around && mine) {
    const [above, hasBefore] = await beside("before", Math.min(NEIGHBOURS_ABOVE, request.limit - 1), mine);
    const [below, hasAfter] = await beside("after", request.limit - above.length - 1, mine);
    return { rows: [...above, mine, ...below], hasBefore, hasAfter };
  }
  const [rows, hasAfter] = await beside("after", request.limit);
  return { rows, hasBefore: false, hasAfter };
}

export async function leaderboardPage(
  ctx: Context,
  player: Account | null,
  request: PageRequest,
): Promise<Leaderboard> {
  if (request.league && !player) throw new Refusal("unauthenticated", "Sign in to see a league.");
  const among = request.league && player ? await memberIdsOf(ctx, player, request.league) : undefined;
  const period = request.period ?? (await weekendsWithTables(ctx))[0]?.weekendStart ?? currentWeekend(ctx.now(), "UTC");
  const board = (await liveBoards(ctx)).get(period);
  if (!board)
    return { period, provisional: false, entries: [], me: null, total: 0, nextCursor: null, previousCursor: null };

  const known = player ? await queries.findEntries(ctx.db, [board.id], among ?? [player.id]) : [];
  const own = known.find((entry) => entry.userId === player?.id);
  const mine = own && player ? { ...own, publicId: player.publicId, displayName: player.displayName } : undefined;
  const ranking = among
    ? rankingOf({
        period,
        tally: tallyOf(known.map((entry) => entry.points)),
        earlierTally: tallyOf(known.map((entry) => entry.earlierPoints)),
      })
    : board.ranking;
  const toEntry = (row: queries.NamedEntry): LeaderboardEntry => {
    const { rank, movement } = ranking(row);
    return { userId: row.publicId, displayName: row.displayName, period, points: row.points, rank, movement };
  };
  const cursor = (side: string, row?: queries.Place): string | null =>
    row ? `${side}.${row.points}.${row.userId}` : null;

  const { rows, hasBefore, hasAfter } = await readPage(ctx, board.id, request, among, mine);
  return {
    period,
    provisional: board.provisional,
    entries: rows.map(toEntry),
    me: mine ? toEntry(mine) : null,
    total: among ? known.length : playersIn(board.tally),
    nextCursor: hasAfter ? cursor("after", rows.at(-1)) : null,
    previousCursor: hasBefore ? cursor("before", rows[0]) : null,
  };
}
