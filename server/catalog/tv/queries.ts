import { and, between, eq, getTableColumns, gte, isNull, or, sql } from "drizzle-orm";
import { calendars } from "@/server/base/db/schema/tv";
import { users } from "@/server/base/db/schema/accounts";
import { episodes, seasons } from "@/server/base/db/schema/catalog";
import { intArray, isAnyOf, rowsOf, writeMany } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";

export type EpisodeRow = typeof episodes.$inferSelect;
export type NewEpisode = typeof episodes.$inferInsert;
export type ListedEpisode = Omit<EpisodeRow, "overview" | "feedKey">;
type SeasonRow = typeof seasons.$inferSelect;

const { overview: _overview, feedKey: _feedKey, ...listed } = getTableColumns(episodes);
const isRegular = sql`${episodes.season} > 0`;

export function seasonsOf(db: Database, showIds: number[]): Promise<SeasonRow[]> {
  return db.select().from(seasons).where(isAnyOf(seasons.showId, showIds)).orderBy(seasons.number);
}

export function listEpisodes(db: Database, ids: number[]): Promise<ListedEpisode[]> {
  return db.select(listed).from(episodes).where(isAnyOf(episodes.id, ids));
}

export async function findEpisode(db: Database, id: number): Promise<EpisodeRow | undefined> {
  return (await db.select().from(episodes).where(eq(episodes.id, id)))[0];
}

/** For each show, its regular episodes of the last date before `from`, and the first `ahead` on or after it, with whole days. */
export function nearbyEpisodes(db: Database, showIds: number[], from: string, ahead: number): Promise<ListedEpisode[]> {
  const regular = sql`select id from ${episodes} where show_id = shows.id and season > 0`;
  return db.select(listed).from(episodes).where(sql`${episodes.id} = any(array(
    select near.id from unnest(${intArray(showIds)}) shows(id), lateral (
      (${regular} and air_date < ${from} order by air_date desc fetch first 1 rows with ties)
      union all (${regular} and air_date between ${from} and ${from}::date + 3)
      union all (${regular} and air_date > ${from}::date + 3 order by air_date fetch first ${sql.raw(String(ahead))} rows with ties)
    ) near))`);
}

export async function pendingIds(db: Database, showId: number, from: string): Promise<number[]> {
  const pending = and(eq(episodes.showId, showId), or(isNull(episodes.airDate), gte(episodes.airDate, from)));
  return (await db.select({ id: episodes.id }).from(episodes).where(pending).orderBy(episodes.id)).map((row) => row.id);
}

export async function showsAiringFrom(db: Database, from: string, limit: number): Promise<number[]> {
  const rows = await rowsOf<{ id: number }>(
    db,
    sql`
    select show_id as id from (
      select show_id, air_date from ${episodes} where ${isRegular} and air_date >= ${from} order by air_date limit ${limit * 50}
    ) soon group by show_id order by min(air_date), show_id limit ${limit}`,
  );
  return rows.map((row) => row.id);
}

export function regularEpisodesBetween(db: Database, from: string, to: string): Promise<ListedEpisode[]> {
  return db
    .select(listed)
    .from(episodes)
    .where(and(isRegular, between(episodes.airDate, from, to)));
}

export function datedEpisodesFrom(db: Database, showIds: number[], from: string): Promise<ListedEpisode[]> {
  return db
    .select(listed)
    .from(episodes)
    .where(and(isAnyOf(episodes.showId, showIds), gte(episodes.airDate, from)))
    .orderBy(episodes.id);
}

export function episodesOfShows(db: Database, showIds: number[]): Promise<EpisodeRow[]> {
  return db.select().from(episodes).where(isAnyOf(episodes.showId, showIds)).orderBy(episodes.id);
}

export async function writeEpisodes(
  db: Database,
  added: NewEpisode[],
  changed: EpisodeRow[],
  removedIds: number[],
): Promise<void> {
  if (removedIds.length) await db.delete(episodes).where(isAnyOf(episodes.id, removedIds));
  await writeMany(db, episodes, changed, ["id"]);
  await writeMany(db, episodes, added);
}

export function seasonContents(
  db: Database,
  showIds: number[],
): Promise<{ showId: number; number: number; year: number | null; ids: number[] }[]> {
  return rowsOf(
    db,
    sql`
    select show_id as "showId", season as number, extract(year from min(air_date))::int as year,
      json_agg(id order by case when season = 0 then air_date end, number, airs_at, id) as ids
    from ${episodes} where ${isAnyOf(episodes.showId, showIds)} group by show_id, season`,
  );
}

export async function replaceSeasons(db: Database, showIds: number[], rows: SeasonRow[]): Promise<void> {
  await db.delete(seasons).where(isAnyOf(seasons.showId, showIds));
  await writeMany(db, seasons, rows);
}

export async function findCalendarSecret(db: Database, userId: number): Promise<string | undefined> {
  return (await db.select().from(calendars).where(eq(calendars.userId, userId)))[0]?.secret;
}

export async function findCalendarOwner(db: Database, secret: string): Promise<typeof users.$inferSelect | undefined> {
  return (
    await db
      .select()
      .from(calendars)
      .innerJoin(users, eq(users.id, calendars.userId))
      .where(eq(calendars.secret, secret))
  )[0]?.users;
}

export async function saveCalendar(db: Database, userId: number, secret: string): Promise<void> {
  await db
    .insert(calendars)
    .values({ userId, secret })
    .onConflictDoUpdate({ target: calendars.userId, set: { secret } });
}

export async function deleteCalendar(db: Database, userId: number): Promise<void> {
  await db.delete(calendars).where(eq(calendars.userId, userId));
}
