// How titles' names are compared, by search and by matching alike. Stored keys and search words are made by these
// rules, so a change needs a migration that empties `search_words` and sets `titles.standing` to null.
import { plainDigits } from "./digits";
import { foldLetters } from "./names";

const NUMERALS = [
  "i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx",
  "one two three four five six seven eight nine ten eleven twelve thirteen",
];
const DIGITS = new Map(NUMERALS.flatMap((list) => list.split(" ").map((word, at) => [word, String(at + 1)] as const)));
const INSTALMENT = /^(part|chapter|vol|volume)$/;
const ARTICLE = /^[\s"'“‘]*(the|an?)\s+(?=\S)|,\s*(the|an?)$/;
const JOINING_MARK = /['’ʼ`.]/g;
const WORD = /[\p{L}\p{N}\p{M}]+/gu;
const YEAR_LABEL = /^(.+?) ?\(((?:18|19|20)\d\d)\)$/;
const RERELEASE_LABEL =
  /(?:(\d{1,3})(?:st|nd|rd|th) anniversary|(?:(?:19|20)\d\d )?(?:(?:4k|3d|imax) )?(?:\bre-?release|\bre-?issue)|\b4k (?:restoration|remaster(?:ed)?))(?: (?:edition|re-?release))?(?: (?:19|20)\d\d)?[)\]]?$/i;
/** Keeps a key within what a database index takes. */
const MAX_KEY_BYTES = 2000;

type ReadName = {
  /** Without "(2024)" or "(Re-release)". */
  name: string;
  year: number | null;
  rerelease: { anniversary: number | null } | null;
};

/** Takes the labels off a name: "Birdman (2014)" is Birdman of 2014, and "Jaws: 50th Anniversary" is Jaws again. */
export function readName(written: string): ReadName {
  const [, dated = written, year] = YEAR_LABEL.exec(written) ?? [];
  const label = RERELEASE_LABEL.exec(dated);
  const original = label && dated.slice(0, label.index).replace(/[\s:,([–—-]+$/, "");
  if (!original || /^(the|an?|our|my)$/i.test(original))
    return { name: dated, year: year ? Number(year) : null, rerelease: null };
  return { ...readName(original), rerelease: { anniversary: label[1] ? Number(label[1]) : null } };
}

/** "2" for "ii" or "two". */
export function digitsOf(word: string): string | undefined {
  return DIGITS.get(word);
}

export function foldText(text: string): string {
  return foldLetters(plainDigits(text));
}

/** The words of folded text. Apostrophes and dots part nothing: "ocean's" and "e.t." are one word each. */
export function wordsIn(folded: string): string[] {
  return folded.replace(JOINING_MARK, "").match(WORD) ?? [];
}

/** The words of a name that count, so without a leading "The", or a closing ", The". */
export function mainWords(name: string): string[] {
  return wordsIn(foldText(name).replace(ARTICLE, ""));
}

/** The same for all spellings of one name: "The Glass Harbor: Part II (2024)" and "glass harbor 2". */
export function titleKey(written: string): string {
  const words = mainWords(readName(written).name);
  // "Nine" and "9" are different films, and "X-Men" and "I, Robot" count nothing.
  const counts = (word: string, at: number): boolean => at > 0 || (words.length > 1 && word.length > 1);
  const numbered = words.map((word, at) => (counts(word, at) && digitsOf(word)) || word);
  const key = numbered
    .filter((word, at) => !(at > 0 && INSTALMENT.test(word) && /^\d/.test(numbered[at + 1] ?? "")))
    .join("");
  return firstCharacters(key || written.trim(), MAX_KEY_BYTES / 4);
}

/** Never cuts a character in two. */
export function firstCharacters(text: string, count: number): string {
  return text.length > count ? [...text].slice(0, count).join("") : text;
}
