import type { TitleRef } from "@/shared/contracts/common";
import { unique } from "@/shared/lists";
import { foldName } from "@/shared/rules/names";
import type { Context } from "@/server/base/context";
import { found, Refusal } from "@/server/base/errors";
import { imagePath } from "../images/service";
import * as queries from "./queries";

const SEARCH_RESULTS = 30;
/** Shorter text has no trigram to look up, unless its script says a word in two characters. */
const SEARCH_ANYWHERE = /.{3}|[\p{sc=Han}\p{sc=Hangul}\p{sc=Katakana}\p{sc=Hiragana}]/u;

export type TitleRow = queries.TitleRow;

export function toRef({
  id,
  kind,
  name,
  poster,
  year,
}: Pick<TitleRow, "id" | "kind" | "name" | "poster" | "year">): TitleRef {
  return { id, kind, name, posterPath: imagePath(poster), year };
}

export async function titlesById(ctx: Context, ids: number[]): Promise<Map<number, TitleRow>> {
  const rows = ids.length ? await queries.findByIds(ctx.db, unique(ids)) : [];
  return new Map(rows.map((row) => [row.id, row]));
}

export async function refsOf(ctx: Context, ids: number[]): Promise<TitleRef[]> {
  const titles = await titlesById(ctx, ids);
  return unique(ids)
    .flatMap((id) => titles.get(id) ?? [])
    .map(toRef);
}

/** The id of a merged title leads to the one that it was merged into. */
export async function titleOf(ctx: Context, id: number): Promise<TitleRow> {
  const title = found((await queries.findByIds(ctx.db, [id]))[0], "title");
  return title.mergedInto ? titleOf(ctx, title.mergedInto) : title;
}

export async function searchTitles(ctx: Context, text: string): Promise<TitleRef[]> {
  const folded = foldName(text);
  return folded ? (await queries.search(ctx.db, folded, SEARCH_ANYWHERE.test(folded), SEARCH_RESULTS)).map(toRef) : [];
}

export function filmsReleased(ctx: Context, from: string, to: string): Promise<TitleRow[]> {
  return queries.filmsReleased(ctx.db, from, to);
}

export function titlesByKeyOrName(ctx: Context, keys: string[], names: string[]): Promise<TitleRow[]> {
  return queries.findByKeysOrNames(ctx.db, unique(keys), unique(names.map(foldName)));
}

export function highestTitleId(ctx: Context): Promise<number> {
  return queries.highestId(ctx.db);
}

export function saveTitles(ctx: Context, rows: TitleRow[]): Promise<void> {
  return queries.save(ctx.db, rows);
}

export function markMerged(ctx: Context, strayId: number, intoId: number): Promise<void> {
  return queries.markMerged(ctx.db, strayId, intoId);
}

/** A film as an operator names it: `#12` is always the id; other text may be an id, a feed key or a name. */
export async function filmNamed(ctx: Context, text: string): Promise<TitleRow> {
  const id = /^#?(\d{1,9})$/.exec(text)?.[1];
  const byId = id ? await queries.findByIds(ctx.db, [Number(id)]) : [];
  const byText = id && text.startsWith("#") ? [] : await titlesByKeyOrName(ctx, [text], [text]);
  const films = [...byId, ...byText.filter((title) => title.id !== byId[0]?.id)].filter(
    (title) => title.kind === "movie" && !title.mergedInto,
  );
  if (films.length > 1) {
    const choices = films.map((film) => `#${film.id} ${film.name} (${film.year ?? film.chartedYear ?? "no year"})`);
    throw new Refusal(
      "invalid",
      `"${text}" fits several films. Give one of these ids, with its #: ${choices.join(", ")}.`,
    );
  }
  return found(films[0], `film: "${text}"`);
}
