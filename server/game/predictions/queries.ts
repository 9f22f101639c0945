import { and, desc, eq, getTableColumns, gte, isNull, sql, type SQL } from "drizzle-orm";
import type { Guess } from "@/shared/rules/points";
import { batched } from "@/server/base/db/batching";
import { users } from "@/server/base/db/schema/accounts";
import { titles } from "@/server/base/db/schema/catalog";
import { closedRounds, holdoverRounds, leagueMembers, predictions, withdrawals } from "@/server/base/db/schema/game";
import { isAnyOf, preparedOnce, rowsOf } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";
import type { Audience } from "@/server/members/notifications/service";

export type StoredPrediction = typeof predictions.$inferSelect;
export type ClosedRound = typeof closedRounds.$inferSelect;
export type Withdrawal = typeof withdrawals.$inferSelect;
/** One player's prediction, as compactly as JSON can carry a million of them. */
export type Entry = [userId: number, pickNo1: number, openings: Guess[]];

/** After a first save, `newTo` are the league mates who now see that the player has entered. */
type Saved = StoredPrediction & { newTo?: number[] | null };
type Save = { row: StoredPrediction; now: Date; evenIfClosed: boolean };

const notBanned = sql`${predictions.userId} not in (select id from ${users} where banned_at is not null)`;
const given = sql.placeholder;
const guesses = (titleId: number): SQL => sql`${predictions.openings} @> ${JSON.stringify([{ titleId }])}::text::jsonb`;
const names = (titleId: number): SQL => sql`(${predictions.pickNo1} = ${titleId} or ${guesses(titleId)})`;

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
      sql`select "weekendStart", "userId", "pickNo1", openings, "lockAt", "timeZone", "submittedAt"
          from json_to_recordset(${given("rows")}::text::json) as given(
            "weekendStart" date, "userId" int, "pickNo1" int, openings jsonb, "lockAt" timestamptz, "timeZone" text,
            "submittedAt" timestamptz, "evenIfClosed" boolean)
          where "evenIfClosed" or not exists (select from ${closedRounds} where ${closedRounds.weekendStart} = given."weekendStart")
          order by 1, 2`,
    )
    .onConflictDoUpdate({
      target: [predictions.weekendStart, predictions.userId],
      set: {
        pickNo1: sql`excluded.pick_no1`,
        openings: sql`excluded.openings`,
        submittedAt: sql`excluded.submitted_at`,
      },
      // A stamp in the future is no later arrival: the clock has stepped back since.
      setWhere: sql`excluded.submitted_at < ${predictions.lockAt}
        and (${predictions.submittedAt} <= excluded.submitted_at or ${predictions.submittedAt} > ${given("now")}::timestamptz)`,
    })
    .returning({
      weekendStart: predictions.weekendStart,
      userId: predictions.userId,
      lockAt: predictions.lockAt,
      timeZone: predictions.timeZone,
      // A row that was inserted, not updated, has no xmax.
      newTo: sql<number[] | null>`case when predictions.xmax = 0 then (
        select array_agg(distinct others.user_id) from ${leagueMembers} own join ${leagueMembers} others using (league_id)
        where own.user_id = predictions.user_id and others.user_id <> own.user_id) end`,
    })
    .prepare("save_predictions"),
);

/** Keeps a pinned lock. Stores nothing that arrived after that lock, or before the stored prediction did. */
export const savePrediction = batched(async (db, saves: Save[]): Promise<(Saved | undefined)[]> => {
  const keyOf = ({ weekendStart, userId }: Pick<StoredPrediction, "weekendStart" | "userId">): string =>
    `${weekendStart} ${userId}`;
  if (new Set(saves.map(({ row }) => keyOf(row))).size < saves.length)
    throw new Error("A player's saves are judged one at a time.");
  const written = await upsert(db).execute({
    rows: JSON.stringify(saves.map(({ row, evenIfClosed }) => ({ ...row, evenIfClosed }))),
    now: saves.at(-1)?.now.toISOString(),
  });
  const saved = new Map(written.map((row) => [keyOf(row), row]));
  return saves.map(({ row }) => (saved.has(keyOf(row)) ? { ...row, ...saved.get(keyOf(row)) } : undefined));
});

export function countEntrants(db: Database, weekend: string): Promise<number> {
  return db.$count(predictions, and(eq(predictions.weekendStart, weekend), notBanned));
}

export async function isPlayed(db: Database, weekend: string): Promise<boolean> {
  const first = await db
    .select({ userId: predictions.userId })
    .from(predictions)
    .where(eq(predictions.weekendStart, weekend))
    .orderBy(predictions.userId)
    .limit(1);
  return first.length > 0;
}

export async function hasHoldoverGuessesFixed(db: Database, weekend: string): Promise<boolean> {
  return (await db.$count(holdoverRounds, eq(holdoverRounds.weekendStart, weekend))) > 0;
}

export async function fixHoldoverGuesses(db: Database, weekendStart: string): Promise<void> {
  await db.insert(holdoverRounds).values({ weekendStart }).onConflictDoNothing();
}

export async function hasReleasesFrom(db: Database, day: string): Promise<boolean> {
  const films = await db
    .select({ id: titles.id })
    .from(titles)
    .where(and(gte(titles.releaseDate, day), eq(titles.kind, "movie"), isNull(titles.mergedInto)))
    .orderBy(titles.releaseDate)
    .limit(1);
  return films.length > 0;
}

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
    from ${predictions} where weekend_start = ${weekend} and user_id between ${from} and ${to}
      and user_id not in (select id from ${users} where banned_at is not null and id between ${from} and ${to})`,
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

export function withdrawalsOfFilms(db: Database, titleIds: number[]): Promise<Withdrawal[]> {
  return db.select().from(withdrawals).where(isAnyOf(withdrawals.titleId, titleIds));
}

export async function saveWithdrawal(db: Database, withdrawal: Withdrawal): Promise<void> {
  await db
    .insert(withdrawals)
    .values(withdrawal)
    .onConflictDoUpdate({ target: [withdrawals.weekendStart, withdrawals.titleId], set: withdrawal });
}

export async function deleteWithdrawal(db: Database, weekend: string, titleId: number): Promise<void> {
  await db.delete(withdrawals).where(and(eq(withdrawals.weekendStart, weekend), eq(withdrawals.titleId, titleId)));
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

export function playersNaming(weekend: string, titleId: number, { guessesOnly = false }): Audience {
  const concerned = guessesOnly ? guesses(titleId) : names(titleId);
  return { users: sql`select user_id from ${predictions} where weekend_start = ${weekend} and ${concerned}` };
}

/** A weekend not yet played, and the earliest one that makes its players recent. */
export type Lapse = { weekend: string; since: string };

function isRecentAndYetToPlay({ weekend, since }: Lapse): SQL {
  const played = sql`select from ${predictions} where user_id = ${users.id}`;
  return sql`exists (${played} and weekend_start >= ${since}) and not exists (${played} and weekend_start = ${weekend})`;
}

export function recentPlayersYetToPlay(lapse: Lapse, timeZone: string): Audience {
  return {
    users: sql`select id as user_id from ${users} where time_zone = ${timeZone} and ${isRecentAndYetToPlay(lapse)}`,
  };
}

export async function isRecentPlayerYetToPlay(db: Database, lapse: Lapse, userId: number): Promise<boolean> {
  return (await db.$count(users, and(eq(users.id, userId), isRecentAndYetToPlay(lapse)))) > 0;
}
