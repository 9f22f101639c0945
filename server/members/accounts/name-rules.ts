import anyAscii from "any-ascii";
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from "obscenity";
import { plainDigits } from "@/shared/rules/digits";
import { Refusal } from "@/server/base/errors";

/** Some of these count as letters, such as the Hangul filler. U+2800 is the blank Braille cell. */
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;
const ACCENTS = /[\u0300-\u036f]|[\u064b-\u065f]|\u0640/g;
/** Three or more lone letters in a row, as in "a b c" and "a.b.c". */
const SPELLED_OUT = /\b(?:[a-z][ .*-]){2,}[a-z]\b/gi;

/** Real names and titles that hold a rude word by chance, beyond those that the library knows. */
const INNOCENT = [
  ...["moby dick", "dick tracy", "dick van dyke", "k. dick", "dickinson", "dickson", "dickerson", "riddick"],
  ...["analia", "analía", "anush", "tanush", "dhanush", "harshit", "akshit", "dikshit", "ishita", "shital"],
  ...["fuku", "fukas", "cumming", "fagan", "fagin", "fagundes", "penistone", "pissarro", "puss in boots"],
];

const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build();
const obscenities = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...INNOCENT],
});

/** Two names are the same if their keys are. Keys are stored, so a change here needs a migration that clears them. */
export function nameKey(name: string): string {
  return plainDigits(name)
    .normalize("NFKD")
    .replace(ACCENTS, "")
    .replace(/\p{Script=Latin}/gu, (letter) => anyAscii(letter))
    .replace(INVISIBLE, "")
    .replace(/\s/g, "")
    .toUpperCase()
    .toLowerCase();
}

function isObscene(visible: string): boolean {
  const text = visible.replace(SPELLED_OUT, (letters) => letters.replace(/[^a-z]/gi, ""));
  // The library reads digits as letters, but the 455 of "Player 4551" is only a number.
  return obscenities
    .getAllMatches(text)
    .some(({ startIndex, endIndex }) => /\D/.test(text.slice(startIndex, endIndex + 1)));
}

/** For any new name that other players will see, a league's included. */
export function checkName(name: string): void {
  const visible = name.replace(INVISIBLE, "");
  if (!/[\p{L}\p{N}]/u.test(visible))
    throw new Refusal("invalid", "A name must show at least one letter or digit.").because("nameBlank");
  if (isObscene(visible))
    throw new Refusal("invalid", "That name may offend other players. Choose another.").because("nameObscene");
}
