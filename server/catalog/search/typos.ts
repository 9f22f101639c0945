import { distance } from "fastest-levenshtein";
import { unique } from "@/shared/lists";
import type { Context } from "@/server/base/context";
import * as queries from "./queries";
import type { Term } from "./words";

const ALPHABETS = [
  "abcdefghijklmnopqrstuvwxyz",
  "абвгдежзиклмнопрстуфхцчшщъыьэюяіє",
  "αβγδεζηθικλμνξοπρστυφχψω",
  "ءابةتثجحخدذرزسشصضطظعغفقكلمنهوىي",
];
const MENDABLE = /^\D{3,}$/;
const MOST_MENDED_WORDS = 4;
/** From this length a word may be both mistyped and cut short. */
const CUT_SHORT_FROM = 6;
/** From this length two slips are forgiven, if the first half of the word is right. */
const TWO_SLIPS_FROM = 8;
const MOST_COMPARED = 100;

/** The word with one letter dropped, added, changed or swapped with the next. */
function oneSlipFrom(word: string): string[] {
  const letters = [...word];
  const alphabet = [...(ALPHABETS.find((one) => one.includes(letters[0] ?? "")) ?? word)];
  return [...letters, ""].flatMap((letter, at) => {
    const before = letters.slice(0, at).join("");
    const [next = "", ...rest] = letters.slice(at + 1);
    const after = next + rest.join("");
    return [
      before + after,
      before + next + letter + rest.join(""),
      ...alphabet.flatMap((other) => [before + other + after, before + other + letter + after]),
    ];
  });
}

/** Each guess is one look into the index, so a typo costs the same in any size of catalogue. */
async function wordsNear(ctx: Context, word: string, isCutShort: boolean): Promise<string[]> {
  // The wrong letter doubled, as in "opennheimer", counts as one slip.
  const undoubled = word.replace(/(.)\1/gu, "$1");
  const guesses = unique(unique([word, undoubled]).flatMap(oneSlipFrom));
  const whole = await queries.knownWords(ctx.db, guesses);
  if (whole.length) return whole;
  const letters = [...word];
  const half = letters.slice(0, letters.length / 2).join("");
  const alike = letters.length >= TWO_SLIPS_FROM ? await queries.completions(ctx.db, half, MOST_COMPARED) : [];
  const begun = isCutShort && letters.length >= CUT_SHORT_FROM ? await queries.firstCompletions(ctx.db, guesses) : [];
  return [...alike.filter((other) => distance(word, other) <= 2), ...begun];
}

async function isKnown(ctx: Context, { words, start }: Term): Promise<boolean> {
  const begun = start ? await queries.firstCompletions(ctx.db, [start]) : [];
  return begun.length > 0 || (await queries.knownWords(ctx.db, words)).length > 0;
}

/** The terms, widened to the words that may have been meant. Words that no title has are the likely typos. */
export async function withTyposMended(ctx: Context, terms: Term[]): Promise<Term[]> {
  const unknown: Term[] = [];
  for (const term of terms) if (!(await isKnown(ctx, term))) unknown.push(term);
  const suspects = (unknown.length ? unknown : terms).slice(-MOST_MENDED_WORDS);
  const mended: Term[] = [];
  for (const term of terms) {
    const [typed = ""] = term.words;
    const near =
      suspects.includes(term) && MENDABLE.test(typed) ? await wordsNear(ctx, typed, Boolean(term.start)) : [];
    mended.push({ ...term, words: unique([...term.words, ...near]) });
  }
  return mended;
}
