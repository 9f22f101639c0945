import { distance } from "fastest-levenshtein";
import type { ImportReport } from "@/shared/contracts/imports";
import { readName, titleKey } from "@/shared/rules/title-names";
import type { Context } from "@/server/base/context";
import { searchTitles } from "@/server/catalog/search/service";

const LETTERS_PER_SLIP = 4;
const SHORTEST_START = 5;
/** A search for each, while an organiser waits for the preview. */
const MOST_SEARCHED = 40;

const numbersIn = (key: string): string => key.replace(/\D/g, "");

/** The title that a name is most likely a misspelling or a shortening of. A sequel is neither. */
export function nearestTo<T extends { name: string; foldedName?: string }>(name: string, titles: T[]): T | undefined {
  const key = titleKey(name);
  const near = titles.flatMap((title) => {
    const other = title.foldedName ?? titleKey(title.name);
    const shorter = Math.min(key.length, other.length);
    const slips = distance(key, other);
    const isNear =
      slips * LETTERS_PER_SLIP <= shorter ||
      (shorter >= SHORTEST_START && (key.startsWith(other) || other.startsWith(key)));
    return isNear && numbersIn(key) === numbersIn(other) ? { title, slips } : [];
  });
  return near.sort((a, b) => a.slips - b.slips)[0]?.title;
}

/** Looks through the whole catalogue for what the first unmatched rows may have meant. */
export async function suggestMatches(ctx: Context, { unmatched }: ImportReport): Promise<void> {
  for (const row of unmatched.filter(({ likely }) => !likely).slice(0, MOST_SEARCHED)) {
    const results = await searchTitles(ctx, readName(row.name).name);
    row.likely =
      nearestTo(
        row.name,
        results.filter(({ kind }) => kind === row.kind),
      ) ?? null;
  }
}
