import { unique } from "@/shared/lists";
import type { Context } from "@/server/base/context";
import * as queries from "./queries";
import { indexedWords } from "./words";

/** `names` is empty for a title that should no longer be found. */
type Indexed = queries.Hit & { names: string[]; standingBefore: number | null };

function entriesOf({ titleId, standing, names }: Indexed): queries.Entry[] {
  const beside = new Map<string, string[]>();
  for (const words of names.map(indexedWords))
    for (const word of words)
      beside.set(word, beside.has(word) ? unique([...(beside.get(word) ?? []), ...words]) : words);
  return [...beside].map(([word, words]) => ({ word, standing, titleId, words: ` ${words.join(" ")} ` }));
}

export function indexTitles(ctx: Context, titles: Indexed[]): Promise<void> {
  const old = titles.flatMap(({ titleId, standingBefore }) =>
    standingBefore === null ? [] : { titleId, standing: standingBefore },
  );
  return queries.replaceEntries(ctx.db, old, titles.flatMap(entriesOf));
}
