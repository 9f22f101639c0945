import { foldName } from "./names";

/** `aliases` are its other names, which are searched but not shown. */
export type Choice = { value: string; title: string; detail?: string; aliases?: string[] };

const SHORTEST_INNER_MATCH = 4;

/** "United States" is found from "united…" and from "states…". */
function wordStarts(text: string): string[] {
  const words = text.split(/[\s,/_()-]+/).filter(Boolean);
  return words.map((_, at) => foldName(words.slice(at).join(" ")));
}

/** Lower is better, and -1 is no match. */
function closeness({ value, title, detail = "", aliases = [] }: Choice, wanted: string): number {
  const names = [title, value, ...aliases];
  const starts = [...names, detail].flatMap(wordStarts);
  // A few Latin letters inside a word are chance, but Chinese and Japanese mark no word's start.
  const mayLieInside = wanted.length >= SHORTEST_INNER_MATCH || !/[a-z]/.test(wanted);
  return [
    names.some((name) => foldName(name) === wanted),
    foldName(title).startsWith(wanted),
    starts.includes(wanted),
    starts.some((start) => start.startsWith(wanted)),
    mayLieInside && starts.some((start) => start.includes(wanted)),
  ].indexOf(true);
}

/** The choices that the text could mean, the likeliest first. */
export function matchingChoices(choices: Choice[], typed: string): Choice[] {
  const wanted = foldName(typed);
  if (!wanted) return choices;
  return choices
    .map((choice) => ({ choice, rank: closeness(choice, wanted) }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .map(({ choice }) => choice);
}
