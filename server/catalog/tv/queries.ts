import { and, between, eq, getTableColumns, gte, isNull, or, sql, type SQL } from "drizzle-orm";
import type { Episode } from "@/shared/contracts/tv";
import { episodes, seasons } from "@/server/base/db/schema/catalog";
import { intArray, isAnyOf, rowsOf, writeMany } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";

export type EpisodeRow = typeof episodes.$inferSelect;
type NewEpisode = typeof episodes.$inferInsert;
export type ListedEpisode = Omit<EpisodeRow, "overview" | "feedKey">;
export type GuideRow = Omit<Episode, "stillPath"> & { showId: number };
export type SeasonRow = typeof seasons.$inferSelect;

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

/** Episodes by their own ids or their shows'. They come as one JSON value, which is far quicker to read than rows. */
export async function guideRows(db: Database, by: "id" | "showId", ids: number[]): Promise<GuideRow[]> {
  const [result] = await rowsOf<{ rows: GuideRow[] | null }>(
    db,
    sql`
    select json_agg(listed order by id) as rows from (
      select id, show_id as "showId", season, number, name, air_date as "airDate", time_zone as "timeZone", runtime,
        to_char(airs_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS"Z"') as "airsAt"
      from ${episodes} where ${isAnyOf(episodes[by], ids)}
    ) listed`,
  );
  return result?.rows ?? [];
}

/** For each show, its regular episodes between two dates, of the last date before, and the first `ahead` after, with whole days. */
export function nearbyEpisodes(
  db: Database,
  showIds: number[],
  { from, through }: { from: string; through: string },
  ahead: number,
): Promise<ListedEpisode[]> {
  const regular = sql`select id from ${episodes} where show_id = shows.id and season > 0`;
  return db.select(listed).from(episodes).where(sql`${episodes.id} = any(array(
    select near.id from unnest(${intArray(showIds)}) shows(id), lateral (
      (${regular} and air_date < ${from} order by air_date desc fetch first 1 rows with ties)
      union all (${regular} and air_date between ${from} and ${through})
      union all (${regular} and air_date > ${through} order by air_date fetch first ${sql.raw(String(ahead))} rows with ties)
    ) near))`);
}

/** A show's episodes that have no date, or one from `from` on. */
export function pendingEpisodes(
  db: Database,
  showId: number,
  from: string,
): Promise<Pick<EpisodeRow, "id" | "airDate">[]> {
  const pending = and(eq(episodes.showId, showId), or(isNull(episodes.airDate), gte(episodes.airDate, from)));
  return db.select({ id: episodes.id, airDate: episodes.airDate }).from(episodes).where(pending).orderBy(episodes.id);
}

/** The shows with the first instants after `now`, and those with the first dates alone from `today`: `limit` of each. */
export async function showsAiringNext(db: Database, now: Date, today: string, limit: number): Promise<number[]> {
  const soonest = (ahead: SQL): SQL => sql`(
    select show_id as id from (
      select show_id, air_date, airs_at from ${episodes} where ${isRegular} and ${ahead}
      order by air_date fetch first ${sql.raw(String(limit * 50))} rows with ties
    ) soon group by show_id order by min(airs_at), min(air_date), show_id limit ${limit})`;
  const timed = soonest(sql`air_date >= ${today}::date - 2 and airs_at > ${now.toISOString()}`);
  const untimed = soonest(sql`air_date >= ${today} and airs_at is null`);
  return (await rowsOf<{ id: number }>(db, sql`${timed} union ${untimed}`)).map((row) => row.id);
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
