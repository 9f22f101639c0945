import { and, asc, desc, eq, isNull, lt, not, or, sql, type SQL } from "drizzle-orm";
import type { UserRange } from "@/server/members/accounts/batches";
import { users } from "@/server/base/db/schema/accounts";
import { boardEntries, boards, departures } from "@/server/base/db/schema/game";
import { intArray, isAnyOf, rowsOf, writtenOnce } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";
import type { Audience } from "@/server/members/notifications/service";

export type Board = typeof boards.$inferSelect;
export type BoardName = Pick<Board, "id" | "period" | "provisional">;
export type Entry = typeof boardEntries.$inferSelect;
export type NamedEntry = Omit<Entry, "boardId"> & { publicId: string; displayName: string };
export type Place = Pick<Entry, "points" | "userId">;
export type Stretch = { side: "after" | "before"; place?: Place; limit: number };
export type Count = Pick<Entry, "points" | "earlierPoints"> & { players: number };

const { boardId, userId, points, earlierPoints } = boardEntries;
const inRange = ([from, to]: UserRange): SQL => sql`user_id between ${from} and ${to}`;

export function liveBoards(db: Database, periods?: string[]): Promise<Board[]> {
  return db
    .select()
    .from(boards)
    .where(and(boards.live.getSQL(), periods && isAnyOf(boards.period, periods)))
    .orderBy(boards.period);
}

/** The live boards without their tallies. */
export function liveBoardNames(db: Database): Promise<BoardName[]> {
  return db
    .select({ id: boards.id, period: boards.period, provisional: boards.provisional })
    .from(boards)
    .where(boards.live.getSQL());
}

const entriesOfUsers = writtenOnce((db) =>
  db
    .select()
    .from(boardEntries)
    .where(and(isAnyOf(boardId, sql.placeholder("boardIds")), isAnyOf(userId, sql.placeholder("userIds")))),
);

export function findEntries(db: Database, boardIds: number[], userIds: number[]): Promise<Entry[]> {
  return entriesOfUsers(db).execute({ boardIds, userIds });
}

/** Entries next to a place, nearest first. One index range, so a page costs the same anywhere in any table. */
export function entriesBeside(
  db: Database,
  board: number,
  { side, place, limit, among, hidden }: Stretch & { among?: number[]; hidden: number[] },
): Promise<NamedEntry[]> {
  const direction = side === "after" ? asc : desc;
  const beyond =
    place && sql`(-${points}, ${userId}) ${sql.raw(side === "after" ? ">" : "<")} (${-place.points}, ${place.userId})`;
  return db
    .select({ userId, points, earlierPoints, publicId: users.publicId, displayName: users.displayName })
    .from(boardEntries)
    .innerJoin(users, eq(users.id, userId))
    .where(
      and(
        eq(boardId, board),
        beyond,
        hidden.length ? not(isAnyOf(userId, hidden)) : undefined,
        among && and(isAnyOf(userId, among), isAnyOf(users.id, among)),
      ),
    )
    .orderBy(direction(sql`-${points}`), direction(userId))
    .limit(limit);
}

/** Some players' sums over the weeks, which are given oldest first. The best comes first. */
export function summedEntries(db: Database, weeks: number[], userIds: number[]): Promise<NamedEntry[]> {
  return db
    .select({
      userId: users.id,
      points: sql<number>`sum(${points})::int`,
      earlierPoints: sql<number | null>`(sum(${points}) filter (where ${boardId} <> ${weeks.at(-1) ?? 0}))::int`,
      publicId: users.publicId,
      displayName: users.displayName,
    })
    .from(boardEntries)
    .innerJoin(users, eq(users.id, userId))
    .where(and(isAnyOf(boardId, weeks), isAnyOf(userId, userIds), isAnyOf(users.id, userIds)))
    .groupBy(users.id)
    .orderBy(desc(sql`sum(${points})`), users.id);
}

export async function createBoard(db: Database, period: string, provisional: boolean): Promise<Board> {
  return (await db.insert(boards).values({ period, provisional }).returning())[0] as Board;
}

export async function updateBoard(db: Database, id: number, changes: Partial<Board>): Promise<void> {
  await db.update(boards).set(changes).where(eq(boards.id, id));
}

export async function retireBoards(db: Database, periods: string[], retiredAt: Date): Promise<void> {
  await db
    .update(boards)
    .set({ live: false, retiredAt })
    .where(and(boards.live.getSQL(), isAnyOf(boards.period, periods)));
}

export async function writeWeek(
  db: Database,
  board: number,
  userIds: number[],
  scores: number[],
  corrects?: number,
): Promise<void> {
  const earlier = corrects
    ? sql`(select points from ${boardEntries} where board_id = ${corrects} and user_id = given.user_id)`
    : sql`null`;
  await db.execute(sql`
    insert into ${boardEntries} (board_id, user_id, points, earlier_points)
    select ${board}, user_id, points, ${earlier} from unnest(${intArray(userIds)}, ${intArray(scores)}) as given(user_id, points)`);
}

export function writeSeason(db: Database, board: number, weeks: number[], range: UserRange): Promise<Count[]> {
  return rowsOf(
    db,
    sql`
    with written as (
      insert into ${boardEntries} (board_id, user_id, points, earlier_points)
      select ${board}, user_id, sum(points), sum(points) filter (where board_id <> ${weeks.at(-1)})
      from ${boardEntries} where board_id = any(${intArray(weeks)}) and ${inRange(range)} group by user_id
      returning points, earlier_points
    )
    select points, earlier_points as "earlierPoints", count(*)::int as players from written group by 1, 2`,
  );
}

/** Deleting an account and publishing a board take turns, until their transactions end. */
export async function holdBoards(db: Database): Promise<void> {
  await db.execute(sql`lock table ${departures} in exclusive mode`);
}

/** Returns false if the player is on that board already. */
export async function addEntry(db: Database, entry: Entry): Promise<boolean> {
  return (await db.insert(boardEntries).values(entry).onConflictDoNothing().returning()).length > 0;
}

export function deleteEntries(db: Database, boardIds: number[], userIds: number[]): Promise<Entry[]> {
  return db
    .delete(boardEntries)
    .where(and(isAnyOf(boardId, boardIds), isAnyOf(userId, userIds)))
    .returning();
}

export async function addDeparture(db: Database, id: number): Promise<void> {
  await db.insert(departures).values({ userId: id }).onConflictDoNothing();
}

export async function takeDepartures(db: Database): Promise<number[]> {
  return (await db.delete(departures).returning()).map((row) => row.userId);
}

export async function disusedBoards(db: Database, retiredBefore: Date): Promise<number[]> {
  const disused = and(not(boards.live.getSQL()), or(isNull(boards.retiredAt), lt(boards.retiredAt, retiredBefore)));
  return (await db.select({ id: boards.id }).from(boards).where(disused)).map((row) => row.id);
}

export async function clearRange(db: Database, board: number, range: UserRange): Promise<void> {
  await db.delete(boardEntries).where(and(eq(boardId, board), inRange(range)));
}

export async function deleteBoard(db: Database, id: number): Promise<void> {
  await db.delete(boardEntries).where(eq(boardId, id));
  await db.delete(boards).where(eq(boards.id, id));
}

const NEWS = { result: sql`earlier_points is null`, correction: sql`earlier_points <> points`, any: sql`true` };

export function playersScored(board: number, range: UserRange, news: keyof typeof NEWS): Audience {
  return {
    users: sql`select user_id, jsonb_build_object('points', points, 'earlierPoints', earlier_points) as own
      from ${boardEntries} where board_id = ${board} and ${inRange(range)} and ${NEWS[news]}`,
    personal: true,
  };
}
