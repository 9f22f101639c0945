import { unique } from "@/shared/lists";
import { digitsOf, firstCharacters, foldText, wordsIn } from "@/shared/rules/title-names";

const MAX_WORD_LENGTH = 24;
const MAX_WORDS = 48;
/** A character that may begin a word though no space comes before it. For Korean, the first letter of a syllable. */
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Thai}\u1100-\u1112]/gu;

/** One typed word. It is met by any of `words`, or by a word that begins with `start`. */
export type Term = { words: string[]; start?: string };

const clipped = (word: string): string => firstCharacters(word, MAX_WORD_LENGTH);
const endingsOf = (word: string): string[] => [...word.matchAll(UNSPACED)].map(({ index }) => word.slice(index));

/** Every word that finds a name. "Spider-Man II" has spider, man, ii, 2 and spiderman; "L'Avventura" has avventura. */
export function indexedWords(name: string): string[] {
  const folded = foldText(name);
  const words = wordsIn(folded);
  const numbers = words.flatMap((word, at) => ((at > 0 || word.length > 1) && digitsOf(word)) || []);
  const isPlain = /^[a-z\d ]*$/.test(folded);
  const variants = isPlain
    ? []
    : [
        ...folded.split(/\s+/).map((compound) => wordsIn(compound).join("")),
        ...wordsIn(folded.replace(/\p{P}/gu, " ")),
        ...words.flatMap(endingsOf),
      ];
  return unique([...words, ...numbers, ...variants].filter(Boolean).map(clipped)).slice(0, MAX_WORDS);
}

/** The last word may be cut short, and so may any in a script that has no spaces. */
export function termOf(typed: string, isLast: boolean): Term {
  const word = clipped(typed);
  const words = unique([word, digitsOf(word) ?? word]);
  return isLast || endingsOf(word).length ? { words, start: word } : { words };
}
