import { and, desc, eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import type { Guess } from "@/shared/rules/points";
import { batched } from "@/server/base/db/batching";
import { users } from "@/server/base/db/schema/accounts";
import { closedRounds, predictions, withdrawals } from "@/server/base/db/schema/game";
import { isAnyOf, preparedOnce, rowsOf } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";
import type { Audience } from "@/server/members/notifications/service";

export type StoredPrediction = typeof predictions.$inferSelect;
export type ClosedRound = typeof closedRounds.$inferSelect;
type Withdrawal = typeof withdrawals.$inferSelect;
/** One player's prediction, as compactly as JSON can carry a million of them. */
export type Entry = [userId: number, pickNo1: number, openings: Guess[]];

const given = sql.placeholder;
const names = (titleId: number): SQL =>
  sql`(${predictions.pickNo1} = ${titleId} or ${predictions.openings} @> ${JSON.stringify([{ titleId }])}::text::jsonb)`;

const byPlayer = preparedOnce((db) =>
  db
    .select()
    .from(predictions)
    .where(and(eq(predictions.weekendStart, given("weekend")), eq(predictions.userId, given("userId"))))
    .prepare("prediction_by_player"),
);

export async function findPrediction(
  db: Database,
  weekend: string,
  userId: number,
): Promise<StoredPrediction | undefined> {
  return (await byPlayer(db).execute({ weekend, userId }))[0];
}

const upsert = preparedOnce((db) =>
  db
    .insert(predictions)
    .select(
      // In one order, so that two batches never wait for each other.
      sql`select * from json_to_recordset(${given("rows")}::text::json) as given(
            "weekendStart" date, "userId" int, "pickNo1" int, openings jsonb, "lockAt" timestamptz, "timeZone" text, "submittedAt" timestamptz)
          where not exists (select from ${closedRounds} where ${closedRounds.weekendStart} = given."weekendStart")
          order by 1, 2`,
    )
    .onConflictDoUpdate({
      target: [predictions.weekendStart, predictions.userId],
      set: {
        pickNo1: sql`excluded.pick_no1`,
        openings: sql`excluded.openings`,
        submittedAt: sql`excluded.submitted_at`,
      },
      setWhere: sql`excluded.submitted_at < ${predictions.lockAt}`,
    })
    .returning({
      weekendStart: predictions.weekendStart,
      userId: predictions.userId,
      lockAt: predictions.lockAt,
      timeZone: predictions.timeZone,
    })
    .prepare("save_predictions"),
);

/** Keeps a pinned lock. Stores nothing once that lock has passed or the round is closed. */
export const savePrediction = batched(
  async (db, rows: StoredPrediction[]): Promise<(StoredPrediction | undefined)[]> => {
    const keyOf = ({ weekendStart, userId }: Pick<StoredPrediction, "weekendStart" | "userId">): string =>
      `${weekendStart} ${userId}`;
    if (new Set(rows.map(keyOf)).size < rows.length) throw new Error("A player's saves are judged one at a time.");
    const saved = new Map((await upsert(db).execute({ rows: JSON.stringify(rows) })).map((row) => [keyOf(row), row]));
    return rows.map((row) => (saved.has(keyOf(row)) ? { ...row, ...saved.get(keyOf(row)) } : undefined));
  },
);

/** The table lock waits out writes in flight, and later ones see the new row: each is either counted or refused. */
export function closeRound(db: Database, weekendStart: string): Promise<void> {
  return db.transaction(async (transaction) => {
    await transaction.execute(sql`lock table ${predictions} in share mode`);
    await transaction.insert(closedRounds).values({ weekendStart }).onConflictDoNothing();
  });
}

export function findClosedRounds(db: Database, weekends: string[]): Promise<ClosedRound[]> {
  return db.select().from(closedRounds).where(isAnyOf(closedRounds.weekendStart, weekends));
}

export async function updateClosedRound(db: Database, weekend: string, changes: Partial<ClosedRound>): Promise<void> {
  await db.update(closedRounds).set(changes).where(eq(closedRounds.weekendStart, weekend));
}

/** Hops along the index from one weekend to the next, where `distinct` would read every prediction. */
export async function playedWeekends(db: Database): Promise<string[]> {
  const rows = await rowsOf<{ weekend: string }>(
    db,
    sql`
    with recursive played as (
      select min(weekend_start) as weekend from ${predictions}
      union all
      select (select min(weekend_start) from ${predictions} where weekend_start > played.weekend) from played where weekend is not null
    )
    select weekend::text from played where weekend is not null
    union select weekend_start::text from ${closedRounds} order by 1`,
  );
  return rows.map((row) => row.weekend);
}

export async function entriesBetween(db: Database, weekend: string, [from, to]: [number, number]): Promise<Entry[]> {
  const [row] = await rowsOf<{ entries: string | null }>(
    db,
    sql`
    select string_agg('[' || user_id || ',' || pick_no1 || ',' || openings::text || ']', ',' order by user_id) as entries
    from ${predictions} where weekend_start = ${weekend} and user_id between ${from} and ${to}`,
  );
  return JSON.parse(`[${row?.entries ?? ""}]`) as Entry[];
}

export function predictionsOfPlayer(db: Database, userId: number): Promise<StoredPrediction[]> {
  return db.select().from(predictions).where(eq(predictions.userId, userId)).orderBy(desc(predictions.weekendStart));
}

export function predictionsOfPlayers(
  db: Database,
  weekend: string,
  userIds: number[],
): Promise<(StoredPrediction & { publicId: string; displayName: string })[]> {
  return db
    .select({ ...getTableColumns(predictions), publicId: users.publicId, displayName: users.displayName })
    .from(predictions)
    .innerJoin(users, eq(users.id, predictions.userId))
    .where(and(eq(predictions.weekendStart, weekend), isAnyOf(predictions.userId, userIds), isAnyOf(users.id, userIds)))
    .orderBy(users.displayName);
}

export function findWithdrawals(db: Database, weekend: string): Promise<Withdrawal[]> {
  return db.select().from(withdrawals).where(eq(withdrawals.weekendStart, weekend));
}

/** A film that the operator withdrew stays withdrawn, whatever its date does. */
export async function saveWithdrawal(db: Database, withdrawal: Withdrawal): Promise<void> {
  await db
    .insert(withdrawals)
    .values(withdrawal)
    .onConflictDoUpdate({
      target: [withdrawals.weekendStart, withdrawals.titleId],
      set: withdrawal,
      setWhere: eq(withdrawals.reason, "moved"),
    });
}

export async function deleteMove(db: Database, weekend: string, titleId: number): Promise<void> {
  await db
    .delete(withdrawals)
    .where(
      and(eq(withdrawals.weekendStart, weekend), eq(withdrawals.titleId, titleId), eq(withdrawals.reason, "moved")),
    );
}

/** Returns the weekends whose predictions changed. A player who guessed both films keeps the right one's guess. */
export async function replaceTitle(db: Database, strayId: number, intoId: number): Promise<string[]> {
  const rows = await rowsOf<{ weekend: string }>(
    db,
    sql`
    with changed as (
      update ${predictions} set
        pick_no1 = case pick_no1 when ${strayId} then ${intoId} else pick_no1 end,
        openings = (
          select coalesce(jsonb_agg(case (guess->>'titleId')::int when ${strayId}
            then jsonb_set(guess, '{titleId}', to_jsonb(${intoId}::int)) else guess end), '[]')
          from jsonb_array_elements(openings) guess
          where (guess->>'titleId')::int <> ${strayId} or not openings @> ${JSON.stringify([{ titleId: intoId }])}::text::jsonb)
      where ${names(strayId)} returning weekend_start
    )
    select distinct weekend_start::text as weekend from changed`,
  );
  return rows.map((row) => row.weekend);
}

export function playersNaming(weekend: string, titleId: number): Audience {
  return { users: sql`select user_id from ${predictions} where weekend_start = ${weekend} and ${names(titleId)}` };
}

export function recentPlayersYetToPlay(weekend: string, since: string, timeZone: string): Audience {
  const played = sql`select from ${predictions} where user_id = ${users.id}`;
  return {
    users: sql`select id as user_id from ${users} where time_zone = ${timeZone}
      and exists (${played} and weekend_start >= ${since}) and not exists (${played} and weekend_start = ${weekend})`,
  };
}
