import type { Answer } from "@/shared/contracts";
import type { Leaderboard, LeaderboardEntry, LeagueSeason } from "@/shared/contracts/leaderboards";
import { playersIn } from "@/shared/rules/ranks";
import {
  currentWeekend,
  isLocked,
  isSeason,
  isWeekend,
  lastLock,
  LEAGUE_SEASON,
  seasonOf,
} from "@/shared/rules/weekends";
import { remembered, type Context } from "@/server/base/context";
import { found, Refusal } from "@/server/base/errors";
import type { Account } from "@/server/members/accounts/service";
import { hiddenIdsOf } from "@/server/members/hiding/service";
import { leagueOf, membersSeenBy } from "../leagues/service";
import { playedRounds } from "../predictions/closing";
import { housePointsIn } from "../predictions/house";
import { readPage, type PageRequest } from "./paging";
import { totalsAfter } from "./periods";
import * as queries from "./queries";
import { liveBoards, rankingAmong, type Ranking } from "./standings";

/** Who reads a table: `among` are their league's members, and `hidden` keep their ranks but are not listed. */
type Reader = { player: Account | null; among?: number[]; hidden: number[] };

const NO_TABLE: Omit<Leaderboard, "period"> = {
  provisional: false,
  entries: [],
  me: null,
  total: 0,
  house: null,
  champions: [],
  nextCursor: null,
  previousCursor: null,
};

export async function weekendsWithTables(ctx: Context): Promise<Answer<"GET /leaderboard/periods">["weekends"]> {
  return [...(await liveBoards(ctx)).byPeriod.values()]
    .filter(({ period }) => isWeekend(period))
    .sort((a, b) => b.period.localeCompare(a.period))
    .map(({ period, provisional }) => ({ weekendStart: period, provisional }));
}

function toEntry(row: queries.NamedEntry, period: string, ranking: Ranking): LeaderboardEntry {
  const { rank, movement } = ranking(row);
  return { userId: row.publicId, displayName: row.displayName, period, points: row.points, rank, movement };
}

async function houseLine(ctx: Context, weekends: string[]): Promise<Leaderboard["house"]> {
  const points = await housePointsIn(ctx, weekends);
  return points === null ? null : { points };
}

/** Most readers ask for the top of the whole table, which is the same for all who hide nobody. */
function entriesFor(
  ctx: Context,
  { among, hidden }: Reader,
  boardId: number,
  stretch: queries.Stretch,
): Promise<queries.NamedEntry[]> {
  const read = (): Promise<queries.NamedEntry[]> =>
    queries.entriesBeside(ctx.db, boardId, { ...stretch, among, hidden });
  if (stretch.place || among || hidden.length) return read();
  return remembered(ctx, `top ${stretch.limit} of board ${boardId}`, read, "players");
}

async function boardPage(ctx: Context, reader: Reader, period: string, request: PageRequest): Promise<Leaderboard> {
  const { player, among } = reader;
  const { byPeriod, settled } = await liveBoards(ctx);
  const weekends = isSeason(period)
    ? settled.map((week) => week.period).filter((weekend) => seasonOf(weekend) === period)
    : [period];
  const latest = weekends.at(-1);
  const board = latest && byPeriod.get(isSeason(period) ? totalsAfter(latest) : latest);
  if (!board) return { ...NO_TABLE, period };

  const known = player ? await queries.findEntries(ctx.db, [board.id], among ?? [player.id]) : [];
  const own = known.find((entry) => entry.userId === player?.id);
  const mine = own && player ? { ...own, publicId: player.publicId, displayName: player.displayName } : undefined;
  const ranking = among ? rankingAmong(known, period) : board.ranking;
  const { rows, ...cursors } = await readPage((stretch) => entriesFor(ctx, reader, board.id, stretch), request, mine);
  return {
    period,
    provisional: board.provisional,
    entries: rows.map((row) => toEntry(row, period, ranking)),
    me: mine ? toEntry(mine, period, ranking) : null,
    total: among ? known.length : playersIn(board.tally),
    house: await houseLine(ctx, weekends),
    champions: [],
    ...cursors,
  };
}

const isWithin = ({ first, last }: LeagueSeason, weekend: string): boolean => first <= weekend && weekend <= last;

async function isOver(ctx: Context, season: LeagueSeason): Promise<boolean> {
  if (!isLocked(lastLock(season.last), ctx.now())) return false;
  return (await playedRounds(ctx)).every(({ weekend, closed }) => !isWithin(season, weekend) || closed?.final);
}

/** Summed when asked for, and in one page, since a league is small. */
async function leagueSeasonTable(ctx: Context, reader: Reader, season: LeagueSeason): Promise<Leaderboard> {
  const weeks = (await liveBoards(ctx)).settled.filter(({ period }) => isWithin(season, period));
  const rows = await queries.summedEntries(
    ctx.db,
    weeks.map(({ id }) => id),
    reader.among ?? [],
  );
  const ranking = rankingAmong(rows, LEAGUE_SEASON);
  const entries = rows
    .filter(({ userId }) => !reader.hidden.includes(userId))
    .map((row) => toEntry(row, LEAGUE_SEASON, ranking));
  return {
    ...NO_TABLE,
    period: LEAGUE_SEASON,
    entries,
    me: entries.find(({ userId }) => userId === reader.player?.publicId) ?? null,
    total: rows.length,
    house: await houseLine(
      ctx,
      weeks.map(({ period }) => period),
    ),
    champions: (await isOver(ctx, season)) ? entries.filter(({ rank }) => rank === 1) : [],
  };
}

export async function leaderboardPage(
  ctx: Context,
  player: Account | null,
  request: PageRequest,
): Promise<Leaderboard> {
  const { league } = request;
  if (league && !player) throw new Refusal("unauthenticated", "Sign in to see a league.");
  const members = league && player ? await membersSeenBy(ctx, player, league) : undefined;
  const reader = { player, among: members?.map(({ id }) => id), hidden: await hiddenIdsOf(ctx, player) };
  const period = request.period ?? (await weekendsWithTables(ctx))[0]?.weekendStart ?? currentWeekend(ctx.now(), "UTC");
  if (period !== LEAGUE_SEASON) return boardPage(ctx, reader, period, request);
  if (!league || !player) throw new Refusal("invalid", `period: "${LEAGUE_SEASON}" needs a league.`);
  return leagueSeasonTable(ctx, reader, found((await leagueOf(ctx, player, league)).season, "season"));
}
