import type { TitleKind, TitleRef } from "@/shared/contracts/common";
import { unique } from "@/shared/lists";
import { readName, titleKey } from "@/shared/rules/title-names";
import { foldName } from "@/shared/rules/names";
import type { Context } from "@/server/base/context";
import { found, Refusal } from "@/server/base/errors";
import { imagePath } from "../images/service";
import * as queries from "./queries";
import { indexStoredTitles, refreshTitles } from "./saving";

export type TitleRow = queries.TitleRow;

export function toRef({ id, kind, name, poster, year }: queries.BriefTitle): TitleRef {
  return { id, kind, name, posterPath: imagePath(poster), year };
}

export async function titlesById(ctx: Context, ids: number[]): Promise<Map<number, TitleRow>> {
  const rows = ids.length ? await queries.findByIds(ctx.db, unique(ids)) : [];
  return new Map(rows.map((row) => [row.id, row]));
}

export async function refsOf(ctx: Context, ids: number[]): Promise<TitleRef[]> {
  const rows = ids.length ? await queries.findBriefs(ctx.db, ids) : [];
  const titles = new Map(rows.map((row) => [row.id, row]));
  return unique(ids)
    .flatMap((id) => titles.get(id) ?? [])
    .map(toRef);
}

/** The id of a merged title leads to the one that it was merged into. */
export async function titleOf(ctx: Context, id: number): Promise<TitleRow> {
  const title = found((await queries.findByIds(ctx.db, [id]))[0], "title");
  return title.mergedInto ? titleOf(ctx, title.mergedInto) : title;
}

export function filmsReleased(ctx: Context, from: string, to: string): Promise<TitleRow[]> {
  return queries.filmsReleased(ctx.db, from, to);
}

export async function titlesByKeyOrName(ctx: Context, keys: string[], names: string[]): Promise<TitleRow[]> {
  await indexStoredTitles(ctx);
  return queries.findByKeysOrNames(ctx.db, unique(keys), unique(names.map(titleKey)));
}

export function highestTitleId(ctx: Context): Promise<number> {
  return queries.highestId(ctx.db);
}

export async function markMerged(ctx: Context, strayId: number, intoId: number): Promise<void> {
  await queries.markMerged(ctx.db, strayId, intoId);
  await refreshTitles(ctx, [strayId, intoId], { namesChanged: true });
}

/** A title as an operator names it: `#12` is always the id; other text may be an id, a feed key or a name. */
export async function titleNamed(ctx: Context, text: string, kind?: TitleKind): Promise<TitleRow> {
  const id = /^#?(\d{1,9})$/.exec(text)?.[1];
  const isCandidate = (title: TitleRow): boolean => title.kind === (kind ?? title.kind) && !title.mergedInto;
  const byId = id ? (await queries.findByIds(ctx.db, [Number(id)])).filter(isCandidate) : [];
  const byText = id && text.startsWith("#") ? [] : await titlesByKeyOrName(ctx, [text], [text]);
  const loose = byText.filter((title) => title.id !== byId[0]?.id && isCandidate(title));
  // Duplicates are often two spellings of one name, which must be told apart here.
  const spelled = loose.filter((title) => title.feedKey === text || foldName(title.name) === foldName(text));
  const { year } = readName(text);
  const titles = [...byId, ...(spelled.length ? spelled : loose.filter((title) => !year || title.year === year))];
  const noun = kind === "movie" ? "film" : "title";
  if (titles.length > 1) {
    const choices = titles.map((title) => `#${title.id} ${title.name} (${title.year ?? "no year"})`);
    throw new Refusal(
      "invalid",
      `"${text}" fits several ${noun}s. Give one of these ids, with its #: ${choices.join(", ")}.`,
    );
  }
  return found(titles[0], `${noun}: "${text}"`);
}

export function filmNamed(ctx: Context, text: string): Promise<TitleRow> {
  return titleNamed(ctx, text, "movie");
}
