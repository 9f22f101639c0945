import { and, desc, gte, like, lt, or, sql, type SQL } from "drizzle-orm";
import { searchWords, titles } from "@/server/base/db/schema/catalog";
import { translations } from "@/server/base/db/schema/details";
import { intArray, isAnyOf, rowsOf, writeMany } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";
import { standingsOfYear } from "./standing";
import type { Term } from "./words";

const LAST_CHARACTER = "\u{10ffff}";

export type Entry = typeof searchWords.$inferSelect;
export type Hit = Pick<Entry, "titleId" | "standing">;
export type Narrowing = { terms: Term[]; year: number | null };

const textArray = (values: string[]): SQL => sql`${sql.param(values)}::text[]`;

async function wordsOf(db: Database, statement: SQL): Promise<string[]> {
  return (await rowsOf<{ word: string }>(db, statement)).map(({ word }) => word);
}

/** Words hold only letters and digits, so none is a wildcard. */
function meets({ terms, year }: Narrowing): SQL | undefined {
  const has = ({ words, start }: Term): SQL | undefined =>
    or(
      ...words.map((word) => like(searchWords.words, `% ${word} %`)),
      start ? like(searchWords.words, `% ${start}%`) : undefined,
    );
  return and(...terms.map(has), year ? isAnyOf(searchWords.standing, standingsOfYear(year)) : undefined);
}

/** The best titles that have one of the words. Each word's titles are read best first, and no further than needed. */
export function bestWithWord(db: Database, words: string[], narrowing: Narrowing, limit: number): Promise<Hit[]> {
  return rowsOf(
    db,
    sql`
    select distinct best.standing, best.title_id as "titleId"
    from unnest(${textArray(words)}) as wanted(word) cross join lateral (
      select standing, title_id from ${searchWords}
      where ${and(sql`${searchWords.word} = wanted.word`, meets(narrowing))}
      order by standing desc, title_id desc limit ${limit}
    ) best
    order by 1 desc, 2 desc limit ${limit}`,
  );
}

/** For a beginning that very many words have, so that its titles are soon met among the best of all. */
export function bestWithStart(db: Database, start: string, narrowing: Narrowing, limit: number): Promise<Hit[]> {
  const { word, standing, titleId } = searchWords;
  return db
    .selectDistinct({ standing, titleId })
    .from(searchWords)
    .where(and(gte(word, start), lt(word, start + LAST_CHARACTER), meets(narrowing)))
    .orderBy(desc(standing), desc(titleId))
    .limit(limit);
}

/** Steps from each word to the next in the index, past however many titles have it. */
export function completions(db: Database, start: string, limit: number): Promise<string[]> {
  const end = start + LAST_CHARACTER;
  return wordsOf(
    db,
    sql`
    with recursive found(word) as (
      (select word from ${searchWords} where word >= ${start} and word < ${end} order by word limit 1)
      union all
      select next.word from found cross join lateral (
        select word from ${searchWords} where word > found.word and word < ${end} order by word limit 1) next
    )
    select word from found limit ${limit}`,
  );
}

/** For each beginning, the first word that has it. */
export function firstCompletions(db: Database, starts: string[]): Promise<string[]> {
  return wordsOf(
    db,
    sql`
    select distinct next.word from unnest(${textArray(starts)}) as given(start) cross join lateral (
      select word from ${searchWords} where word >= given.start and word < given.start || ${LAST_CHARACTER}
      order by word limit 1) next`,
  );
}

export async function knownWords(db: Database, words: string[]): Promise<string[]> {
  const wanted = new Set(words);
  return (await firstCompletions(db, words)).filter((word) => wanted.has(word));
}

/** The best titles that have exactly this name, in any language or as the name of a title merged into them. */
export function bestNamed(db: Database, key: string, year: number | null, limit: number): Promise<Hit[]> {
  const ofYear = year ? isAnyOf(titles.standing, standingsOfYear(year)) : sql`true`;
  return rowsOf(
    db,
    sql`
    select id as "titleId", standing from ${titles}
    where merged_into is null and ${ofYear} and id = any(array(
      (select coalesce(merged_into, id) from ${titles} where folded_name = ${key} and ${ofYear} order by standing desc limit ${limit})
      union all
      (select title_id from ${translations} where folded_name = ${key})))
    order by standing desc, id desc limit ${limit}`,
  );
}

export function namesBeginning(db: Database, key: string, limit: number): Promise<Hit[]> {
  return rowsOf(
    db,
    sql`
    select id as "titleId", standing from ${titles}
    where folded_name ~>=~ ${key} and folded_name ~<~ ${key + LAST_CHARACTER} and merged_into is null
    order by folded_name using ~<~ limit ${limit}`,
  );
}

export async function replaceEntries(db: Database, old: Hit[], entries: Entry[]): Promise<void> {
  if (old.length)
    await db.execute(sql`
      delete from ${searchWords}
      using unnest(${intArray(old.map((hit) => hit.standing))}, ${intArray(old.map((hit) => hit.titleId))}) as old(standing, title_id)
      where ${searchWords.standing} = old.standing and ${searchWords.titleId} = old.title_id`);
  await writeMany(db, searchWords, entries);
}
