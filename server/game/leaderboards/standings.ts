import type { Standing } from "@/shared/contracts/predictions";
import { playersIn, ranksOf, tallyOf, type Tally } from "@/shared/rules/ranks";
import { isWeekend } from "@/shared/rules/weekends";
import { remembered, type Context } from "@/server/base/context";
import { settledWeeks } from "./periods";
import * as queries from "./queries";

type Scores = Pick<queries.Entry, "points" | "earlierPoints">;
export type Ranking = (entry: Scores) => Standing;
type RankedBoard = queries.Board & { ranking: Ranking };

function rankingOf(tally: Tally, earlierTally: Tally): Ranking {
  const [ranks, earlierRanks, total] = [ranksOf(tally), ranksOf(earlierTally), playersIn(tally)];
  return ({ points, earlierPoints }) => {
    const rank = ranks.get(points) ?? total;
    const earlierRank = earlierPoints === null ? undefined : earlierRanks.get(earlierPoints);
    return { rank, total, movement: earlierRank ? earlierRank - rank : null };
  };
}

/** Ranks a league's members among themselves. A week's earlier points mark corrections, and are no movement. */
export function rankingAmong(entries: Scores[], period: string): Ranking {
  const earlier = isWeekend(period) ? [] : entries.map((entry) => entry.earlierPoints);
  return rankingOf(tallyOf(entries.map((entry) => entry.points)), tallyOf(earlier));
}

export function liveBoards(ctx: Context): Promise<{ byPeriod: Map<string, RankedBoard>; settled: RankedBoard[] }> {
  return remembered(
    ctx,
    "boards",
    async () => {
      const stored = await queries.liveBoards(ctx.db);
      const boards = stored.map((board) => ({ ...board, ranking: rankingOf(board.tally, board.earlierTally) }));
      return { byPeriod: new Map(boards.map((board) => [board.period, board])), settled: settledWeeks(boards) };
    },
    "players",
  );
}

export async function standingsOf(ctx: Context, userId: number, periods: string[]): Promise<Map<string, Standing>> {
  const { byPeriod } = await liveBoards(ctx);
  const boards = periods.flatMap((period) => byPeriod.get(period) ?? []);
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
