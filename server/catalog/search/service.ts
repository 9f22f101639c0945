import type { TitleRef } from "@/shared/contracts/common";
import { unique } from "@/shared/lists";
import { mainWords, titleKey } from "@/shared/rules/title-names";
import { remembered, type Context } from "@/server/base/context";
import { indexStoredTitles } from "../titles/saving";
import { refsOf } from "../titles/service";
import * as queries from "./queries";
import { withTyposMended } from "./typos";
import { termOf, type Term } from "./words";

const RESULTS = 30;
const MOST_TERMS = 12;
const MOST_COMPLETIONS = 24;
/** How many of a word's titles are read to judge how rare it is. */
const SAMPLE = 40;
const YEAR = /^(18|19|20)\d\d$/;

/** One way to understand what was typed. `key` is the name that would be an exact match. */
type Reading = queries.Narrowing & { key: string };

const bestFirst = (a: queries.Hit, b: queries.Hit): number => b.standing - a.standing || b.titleId - a.titleId;

/** "1984" may be part of a name, or the year of the title that the other words name. */
function readingsOf(text: string): Reading[] {
  const words = mainWords(text);
  const terms = words.map((word, at) => termOf(word, at === words.length - 1));
  // Without its brackets, since a key leaves out "(1984)".
  const literal = { key: titleKey(text.replace(/[()]/g, " ")), terms: terms.slice(0, MOST_TERMS), year: null };
  const yearAt = words.length > 1 ? words.findLastIndex((word) => YEAR.test(word)) : -1;
  if (yearAt < 0) return [literal];
  const key = titleKey(words.toSpliced(yearAt, 1).join(" "));
  return [literal, { key, terms: terms.toSpliced(yearAt, 1).slice(0, MOST_TERMS), year: Number(words[yearAt]) }];
}

async function bestWith(
  ctx: Context,
  { words, start }: Term,
  narrowing: queries.Narrowing,
  limit: number,
): Promise<queries.Hit[]> {
  if (!start) return queries.bestWithWord(ctx.db, words, narrowing, limit);
  const completed = await remembered(ctx, `words from ${start}`, () =>
    queries.completions(ctx.db, start, MOST_COMPLETIONS + 1),
  );
  if (completed.length <= MOST_COMPLETIONS)
    return queries.bestWithWord(ctx.db, unique([...words, ...completed]), narrowing, limit);
  const others = words.filter((word) => !word.startsWith(start));
  const whole = others.length ? await queries.bestWithWord(ctx.db, others, narrowing, limit) : [];
  const begun = await queries.bestWithStart(ctx.db, start, narrowing, limit);
  return [...whole, ...begun].sort(bestFirst).slice(0, limit);
}

/** The rarer a word, the sooner its titles run out, or the further down the standings a sample of them reaches. */
async function rarestOf(ctx: Context, terms: Term[]): Promise<Term | undefined> {
  if (terms.length < 2) return terms[0];
  const reaches: (queries.Hit & { term: Term })[] = [];
  for (const term of terms) {
    const last = (await bestWith(ctx, term, { terms: [], year: null }, SAMPLE))[SAMPLE - 1];
    if (!last) return term;
    reaches.push({ ...last, term });
  }
  return reaches.sort(bestFirst).at(-1)?.term;
}

async function withEveryWord(ctx: Context, { terms, year }: queries.Narrowing): Promise<queries.Hit[]> {
  const rarest = await rarestOf(ctx, terms);
  return rarest ? bestWith(ctx, rarest, { terms: terms.filter((term) => term !== rarest), year }, RESULTS) : [];
}

async function hitsFor(ctx: Context, readings: Reading[]): Promise<queries.Hit[]> {
  const across = async (find: (reading: Reading) => Promise<queries.Hit[]>): Promise<queries.Hit[]> =>
    (await Promise.all(readings.map(find))).flat().sort(bestFirst);
  const exact = await across(({ key, year }) => queries.bestNamed(ctx.db, key, year, RESULTS));
  const hits = [...exact, ...(await across((reading) => withEveryWord(ctx, reading)))];
  if (hits.length) return hits;
  const runTogether = await across(async ({ key, year }) => (year ? [] : queries.namesBeginning(ctx.db, key, RESULTS)));
  if (runTogether.length) return runTogether;
  return across(async ({ terms, year }) => withEveryWord(ctx, { terms: await withTyposMended(ctx, terms), year }));
}

export async function searchTitles(ctx: Context, text: string): Promise<TitleRef[]> {
  const readings = readingsOf(text).filter(({ key }) => key);
  await indexStoredTitles(ctx);
  const hits = await hitsFor(ctx, readings);
  return refsOf(ctx, unique(hits.map(({ titleId }) => titleId)).slice(0, RESULTS));
}
