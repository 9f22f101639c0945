import type { Language } from "@/shared/rules/languages";
import type { Context } from "@/server/base/context";
import * as queries from "./queries";

type Mention = { id?: number; titleId?: number; name: string; overview?: string | null };

function mentionsIn(value: unknown, found: Mention[] = []): Mention[] {
  if (typeof value !== "object" || value === null) return found;
  // A synced record must come back exactly as it was stored.
  if ("updatedAt" in value) return found;
  // Titles and chart rows are the only things with both.
  if ("name" in value && "posterPath" in value) found.push(value as Mention);
  for (const inner of Object.values(value)) mentionsIn(inner, found);
  return found;
}

export async function translationsOf(
  ctx: Context,
  language: Language,
  titleIds: number[],
): Promise<Map<number, queries.ListRow<"translations">>> {
  const rows = titleIds.length ? await queries.translationsInto(ctx.db, language, titleIds) : [];
  return new Map(rows.map((row) => [row.titleId, row]));
}

/** Any answer, with its titles' names and overviews in a language. Each field falls back to English by itself. */
export async function translated<T>(ctx: Context, answer: T, language: Language | undefined): Promise<T> {
  if (!language || language === "en") return answer;
  // Parts of an answer are shared with other requests.
  const copy = structuredClone(answer);
  const mentions = mentionsIn(copy);
  const idOf = (mention: Mention): number => mention.id ?? mention.titleId ?? 0;
  const byTitle = await translationsOf(ctx, language, mentions.map(idOf));
  for (const mention of mentions) {
    const { name, overview } = byTitle.get(idOf(mention)) ?? {};
    if (name) mention.name = name;
    if (overview && "overview" in mention) mention.overview = overview;
  }
  return copy;
}
