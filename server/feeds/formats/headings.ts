import { unique } from "@/shared/lists";
import type { Field, Fields } from "./fields";
import type { KnownHeading } from "./header";
import type { Column } from "./rows";
import { foldWord } from "./words";

const UNIT = /\((us\$|usd|\$|%|min\w*|est\w*\.?|3[- ]day|fri-sun|click to view)\)|\[\w{1,2}\]/gi;
const LONGEST_HEADING = 200;

/** How a heading is looked up. "%± LW" is not "LW", and "Gross (£)" is no name of ours. */
function spellingsOf(heading: string): string[] {
  if (heading.length > LONGEST_HEADING || /[£€¥₹₩₽]/.test(heading)) return [heading];
  return unique([heading, heading.replace(UNIT, "")]).map((one) => foldWord(one.replaceAll("%", "pct")));
}

export function spellingsOfColumn({ name, shortName }: Column): string[] {
  return [...spellingsOf(name), ...(shortName ? spellingsOf(shortName) : [])];
}

export function aliasesOf(name: string, field: Field): { word: string; isVague: boolean }[] {
  const aliases = field.aliases?.split(" ") ?? [];
  // A field whose own name is vague lists it.
  const all = aliases.includes(`${foldWord(name)}?`) ? aliases : [foldWord(name), ...aliases];
  return all.map((alias) => ({ word: alias.replace(/\?$/, ""), isVague: alias.endsWith("?") }));
}

export function knownHeadings(fields: Fields, mapped: string[]): KnownHeading {
  const words = Object.entries(fields).flatMap(([name, field]) => aliasesOf(name, field).map(({ word }) => word));
  const known = new Set([...words, ...mapped.flatMap(spellingsOf)]);
  return (heading) => spellingsOf(heading).some((spelling) => known.has(spelling));
}

/** The column that an operator means: by its exact name, or else whatever the case and punctuation. */
export function columnNamed(columns: Column[], wanted: string): Column | undefined {
  const levelsUp = (name: string): number => (wanted.startsWith("../") ? name.split("../").length : 0);
  const spelling = spellingsOf(wanted).at(-1) ?? "";
  return (
    columns.find(({ name }) => name === wanted) ??
    columns.find(({ name }) => levelsUp(name) === levelsUp(wanted) && spellingsOf(name).includes(spelling))
  );
}
