import type { TitleKind } from "@/shared/contracts/common";
import { addDays, yearOf } from "@/shared/rules/calendar";
import { readName, titleKey } from "@/shared/rules/title-names";
import { found } from "@/server/base/errors";
import {
  closestSpelled,
  firstFitting,
  isSpelledAlike,
  ID_FIELDS,
  OUTSIDE_IDS,
  TitleLookup,
  type Wanted,
} from "@/server/catalog/titles/finding";
import { blankTitle, yearOfTitle } from "@/server/catalog/titles/saving";
import { titlesById, toRef, type TitleRow } from "@/server/catalog/titles/service";
import { groupsByKeys, RowKeys, type GroupLimit } from "../batches";
import { describePlace, type Place } from "../formats/problems";
import type { Import } from "../importers/importer";
import { scanRows } from "../progress";

/** A film due this recently may still be postponed, to any year. */
const POSTPONABLE_DAYS = 14;
const MOST_UNMATCHED = 200;

export const NAMESAKE_LIMIT: GroupLimit = {
  rows: 10_000,
  what: "with one id, or with one name unless every row has an id",
};

function idKeysOf({ id, imdbId, tvdbId, tmdbId }: Wanted): string[] {
  return [id, imdbId, tvdbId && `tvdb ${tvdbId}`, tmdbId && `tmdb ${tmdbId}`].filter((key) => typeof key === "string");
}

/**
 * Groups the rows that could mean the same new title. Where all have an id from one source, that alone decides, and
 * any number may share a name. `wantedAt` gives null for a row that needs no matching.
 */
export async function groupsByTitle(
  job: Import,
  count: number,
  wantedAt: (row: number) => Wanted | null,
): Promise<Int32Array> {
  const [byId, byName] = [new RowKeys(), new RowKeys()];
  const givenByAll = new Set(ID_FIELDS);
  await scanRows(job, count, (row) => {
    const wanted = wantedAt(row);
    if (!wanted) return;
    for (const field of givenByAll) if (!wanted[field]) givenByAll.delete(field);
    for (const key of idKeysOf(wanted)) byId.add(row, key);
    if (wanted.name) byName.add(row, titleKey(wanted.name));
  });
  return groupsByKeys(count, givenByAll.size ? [byId] : [byId, byName]);
}

export function statedYear({ year, name }: Wanted): number | null {
  return year ?? (name ? readName(name).year : null);
}

/** The stored titles that some of an import's rows could mean, and the changes that those rows make to them. */
export class TitleIndex extends TitleLookup {
  private readonly changed = new Map<number, TitleRow>();

  constructor(private readonly job: Import) {
    super();
  }

  async loadFor(sought: { kinds: TitleKind[]; wanted: Wanted }[]): Promise<this> {
    const { ctx, options } = this.job;
    const chosenIds = options.matches?.flatMap(({ titleId }) => titleId ?? []) ?? [];
    const chosen = await titlesById(ctx, chosenIds);
    await this.include(
      ctx,
      chosenIds.map((id) => found(chosen.get(id), "title").id),
    );
    await this.load(ctx, sought);
    return this;
  }

  /** What the organiser said that a name means: a title, or null for a new one. */
  chosenFor({ name }: Wanted): TitleRow | null | undefined {
    const id = this.job.options.matches?.find((match) => match.name === name)?.titleId;
    return typeof id === "number" ? this.get(id) : id;
  }

  put(title: TitleRow): TitleRow {
    this.changed.set(title.id, title);
    this.note(title);
    return title;
  }

  create(kind: TitleKind, wanted: Wanted & { name: string }, place: Place, likely?: TitleRow): TitleRow {
    const { name, rerelease } = readName(wanted.name);
    const blank = blankTitle(this.job.plan.newTitleId(), kind, rerelease ? wanted.name : name);
    const { unmatched } = this.job.report;
    if (kind !== "person" && unmatched.length < MOST_UNMATCHED)
      unmatched.push({ line: place.line, name: wanted.name, kind, likely: likely ? toRef(likely) : null });
    return this.put({ ...blank, year: statedYear(wanted), ...this.freeIds(kind, wanted) });
  }

  /** A matched title takes the row's key and ids, so that they find it from then on. */
  adopt(title: TitleRow, wanted: Wanted): TitleRow {
    const free = this.freeIds(title.kind, wanted);
    // A title has one key of its own. Another source's key leads to it as a merged title's does.
    if (free.feedKey && title.feedKey)
      this.put({
        ...blankTitle(this.job.plan.newTitleId(), title.kind, title.name),
        feedKey: free.feedKey,
        mergedInto: title.id,
      });
    const lacked = Object.entries(free).filter(([field]) => !title[field as keyof TitleRow]);
    return lacked.length ? this.put({ ...title, ...Object.fromEntries(lacked) }) : title;
  }

  /** Says so where a name was matched to one that is spelled otherwise, in case they are different titles. */
  reportLooseMatch(title: TitleRow, wanted: Wanted, place: Place): void {
    const { name } = wanted;
    if (
      name &&
      this.chosenFor(wanted) === undefined &&
      !isSpelledAlike(name, title.name) &&
      titleKey(name) === title.foldedName
    )
      this.job.report.warnings.push(`${describePlace(place)}: "${name}" was taken for #${title.id} ${title.name}`);
  }

  /** The titles that were created or changed since this was last called. */
  takeChanged(): TitleRow[] {
    const titles = [...this.changed.values()];
    this.changed.clear();
    return titles;
  }

  /** Those of a row's key and ids that no title has yet. */
  private freeIds(kind: TitleKind, wanted: Wanted): Partial<TitleRow> {
    const free: Partial<TitleRow> = {};
    if (wanted.id && !this.identified(kind, { id: wanted.id })) free.feedKey = wanted.id;
    for (const source of OUTSIDE_IDS)
      if (wanted[source] && !this.identified(kind, { [source]: wanted[source] })?.[source])
        free[source] = wanted[source];
    return free;
  }
}

/** The films that a name such as "Jaws (50th Anniversary)" shows again in that year. */
export function originalsOf(namesakes: TitleRow[], name: string, year: number): TitleRow[] {
  const { rerelease } = readName(name);
  if (!rerelease) return [];
  const age = (title: TitleRow): number => year - (yearOfTitle(title) ?? 0);
  return firstFitting(namesakes, [
    (title) => rerelease.anniversary !== null && Math.abs(age(title) - rerelease.anniversary) <= 1,
    (title) => title.name === name,
    (title) => age(title) >= 0 && (rerelease.anniversary === null || title.yearIsDerived || title.year === null),
  ]);
}

/** A title as it stands and, if it was edited by hand, as its feed knows it. */
function versionsOf(title: TitleRow): TitleRow[] {
  const fed = Object.entries(title.feedValues ?? {}).filter(([, value]) => value !== null);
  return fed.length ? [title, { ...title, ...Object.fromEntries(fed) }] : [title];
}

/** The stored titles that a row with no known key or id most likely means. */
export function candidatesFor(index: TitleIndex, kind: TitleKind, wanted: Wanted, today: string): TitleRow[] {
  const namesakes = index.namesakes(kind, wanted);
  if (!wanted.name || !namesakes.length) return [];
  const stated = statedYear(wanted);
  const year = stated ?? (wanted.releaseDate ? yearOf(wanted.releaseDate) : null);
  const originals = originalsOf(namesakes, wanted.name, yearOf(wanted.releaseDate ?? today));
  const ownYear = (title: TitleRow): number | null => yearOfTitle(title) ?? title.year;
  const isComing = (day: string | null | undefined): boolean =>
    Boolean(day && day >= addDays(today, -POSTPONABLE_DAYS));
  const tiers: ((title: TitleRow) => boolean)[] = [
    (title) => originals.includes(title) && stated === null,
    (title) => year !== null && ownYear(title) === year,
    (title) =>
      originals.includes(title) ||
      (stated === null && Boolean(title.releaseDate) && title.releaseDate === wanted.releaseDate),
    (title) => isComing(title.releaseDate) && (year === null || isComing(wanted.releaseDate)),
    // Two stated years must agree. One that comes from a date or a chart may be a year out.
    (title) =>
      year === null ||
      (!(stated && title.year && !title.yearIsDerived) && Math.abs((ownYear(title) ?? year) - year) <= 1),
  ];
  const inAnyVersion = tiers.map((fits) => (title: TitleRow) => versionsOf(title).some(fits));
  return closestSpelled(firstFitting(namesakes, inAnyVersion), wanted.name);
}
