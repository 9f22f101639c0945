import type { TitleKind } from "@/shared/contracts/common";
import { chunks, groupBy, unique } from "@/shared/lists";
import { foldName } from "@/shared/rules/names";
import { readName, titleKey } from "@/shared/rules/title-names";
import type { Context } from "@/server/base/context";
import * as queries from "./queries";
import { indexStoredTitles } from "./saving";
import { titlesById, type TitleRow } from "./service";

export const OUTSIDE_IDS = ["imdbId", "tvdbId", "tmdbId"] as const;
export const ID_FIELDS = ["id", ...OUTSIDE_IDS] as const;
const FOUND_PER_STEP = 1000;

/** What a row says of the title that it means. `id` is the feed's own key. */
export type Wanted = { [Field in IdField | "name" | "releaseDate"]?: string | null } & {
  year?: number | null;
};

type IdField = (typeof ID_FIELDS)[number];

export const columnOf = (field: IdField): queries.Identifier => (field === "id" ? "feedKey" : field);

/** The surest of the ways in which a row identifies its title, if it has any. */
export function firstIdField(wanted: Wanted): IdField | undefined {
  return ID_FIELDS.find((field) => wanted[field]);
}

/** Whether both have an id from one source, and the two differ. */
function idsClash(title: TitleRow, wanted: Wanted): boolean {
  return (
    Boolean(wanted.id && title.feedKey) ||
    OUTSIDE_IDS.some((source) => wanted[source] && title[source] && wanted[source] !== title[source])
  );
}

/** The first of the tests that any title passes decides. */
export function firstFitting(titles: TitleRow[], tests: ((title: TitleRow) => boolean)[]): TitleRow[] {
  return tests.map((fits) => titles.filter(fits)).find((fitting) => fitting.length) ?? [];
}

/** Whether two names differ at most in case, accents, punctuation and a year in brackets. */
export function isSpelledAlike(name: string, other: string): boolean {
  return name === other || foldName(readName(name).name) === foldName(readName(other).name);
}

/** "The Batman" means The Batman rather than Batman, where there are both. */
export function closestSpelled(titles: TitleRow[], name: string): TitleRow[] {
  return titles.length < 2 ? titles : firstFitting(titles, [(title) => isSpelledAlike(title.name, name), () => true]);
}

/** The stored titles that some rows could mean, by key, by outside id and by name. */
export class TitleLookup {
  private readonly byId = new Map<number, TitleRow>();
  private readonly idByKey = new Map<string, number>();
  private readonly idsByName = new Map<string, number[]>();

  get size(): number {
    return this.byId.size;
  }

  async load(ctx: Context, sought: { kinds: TitleKind[]; wanted: Wanted }[]): Promise<void> {
    await indexStoredTitles(ctx);
    const given = (field: IdField): string[] => sought.flatMap(({ wanted }) => wanted[field] ?? []);
    // A feed may use IMDb's id as its own key.
    const imdbId = [...given("imdbId"), ...given("id").filter((id) => /^(tt|nm)\d+$/.test(id))];
    const ids = { id: [...given("id"), ...imdbId], imdbId, tvdbId: given("tvdbId"), tmdbId: given("tmdbId") };
    for (const field of ID_FIELDS.filter((one) => ids[one].length))
      await this.add(ctx, await queries.findByIdentifier(ctx.db, columnOf(field), ids[field]));

    const unknown = sought.filter(
      ({ kinds, wanted }) => wanted.name && !kinds.some((kind) => this.identified(kind, wanted)),
    );
    for (const [field, some] of groupBy(unknown, ({ wanted }) => firstIdField(wanted))) {
      const keys = unique(some.map(({ wanted }) => titleKey(wanted.name ?? "")));
      await this.add(ctx, await queries.findNamesakes(ctx.db, keys, field && columnOf(field)));
    }
  }

  async include(ctx: Context, ids: number[]): Promise<void> {
    const missing = ids.filter((id) => !this.byId.has(id));
    if (missing.length) await this.add(ctx, [...(await titlesById(ctx, missing)).values()]);
  }

  /** A merged title leads to the one that it was merged into. */
  get(id: number): TitleRow {
    const title = this.byId.get(id) as TitleRow;
    return title.mergedInto ? this.get(title.mergedInto) : title;
  }

  /** The title that has the row's key, or else one of its outside ids. */
  identified(kind: TitleKind, wanted: Wanted): TitleRow | undefined {
    const holder = (source: string, key: Wanted["id"]): number | undefined =>
      key ? this.idByKey.get(`${kind} ${source} ${key}`) : undefined;
    const id =
      holder("feedKey", wanted.id) ??
      OUTSIDE_IDS.map((source) => holder(source, wanted[source])).find(Boolean) ??
      holder("feedKey", wanted.imdbId) ??
      holder("imdbId", wanted.id);
    return id === undefined ? undefined : this.get(id);
  }

  /** Titles of that name, except those whose key or ids show them to be another. */
  namesakes(kind: TitleKind, wanted: Wanted): TitleRow[] {
    const ids = (wanted.name && this.idsByName.get(`${kind} ${titleKey(wanted.name)}`)) || [];
    return unique(ids.map((id) => this.get(id)).filter((title) => !idsClash(title, wanted)));
  }

  protected note(title: TitleRow): void {
    const isNameKnown = this.byId.get(title.id)?.foldedName === title.foldedName;
    this.byId.set(title.id, title);
    for (const source of ["feedKey", ...OUTSIDE_IDS] as const)
      if (title[source]) this.idByKey.set(`${title.kind} ${source} ${title[source]}`, title.id);
    if (isNameKnown) return;
    const name = `${title.kind} ${title.foldedName}`;
    const ids = this.idsByName.get(name);
    if (ids) ids.push(title.id);
    else this.idsByName.set(name, [title.id]);
  }

  private async add(ctx: Context, titles: TitleRow[]): Promise<void> {
    for (const title of titles) if (!this.byId.has(title.id)) this.note(title);
    await this.include(
      ctx,
      titles.flatMap((title) => title.mergedInto ?? []),
    );
  }
}

type Sought = Wanted & { kind: TitleKind };

function titlesMeant(lookup: TitleLookup, sought: Sought): TitleRow[] {
  const identified = lookup.identified(sought.kind, sought);
  if (identified) return [identified];
  if (!sought.name) return [];
  const year = sought.year ?? readName(sought.name).year;
  const fitting = firstFitting(lookup.namesakes(sought.kind, sought), [
    (title) => year === null || title.year === year,
    // Sources disagree by a year on when a film came out.
    (title) => title.year === null || Math.abs(title.year - (year ?? 0)) <= 1,
  ]);
  return closestSpelled(fitting, sought.name);
}

/** For each, the stored titles that fit, by an outside id or else by name and year: none, one or several namesakes. */
export async function findTitles(ctx: Context, sought: Sought[]): Promise<TitleRow[][]> {
  const found: TitleRow[][] = [];
  for (const step of chunks(sought, FOUND_PER_STEP)) {
    const lookup = new TitleLookup();
    await lookup.load(
      ctx,
      step.map((wanted) => ({ kinds: [wanted.kind], wanted })),
    );
    found.push(...step.map((one) => titlesMeant(lookup, one)));
  }
  return found;
}
