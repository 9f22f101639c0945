import type { TitleKind } from "@/shared/contracts/common";
import { addDays, yearOf } from "@/shared/rules/calendar";
import { foldName } from "@/shared/rules/names";
import type { Context } from "@/server/base/context";
import {
  highestTitleId,
  saveTitles,
  titlesById,
  titlesByKeyOrName,
  type TitleRow,
} from "@/server/catalog/titles/service";

import { storeInSteps } from "../progress";

const BLANK_TITLE = {
  year: null,
  chartedYear: null,
  releaseDate: null,
  theaters: null,
  wide: null,
  status: null,
  network: null,
  timeZone: null,
  overview: null,
  runtime: null,
  genres: null,
  cast: null,
  poster: null,
  backdrop: null,
  language: null,
  budget: null,
  certificate: null,
  series: null,
  votes: null,
  imdbId: null,
  tvdbId: null,
  tmdbId: null,
  standing: null,
  feedValues: null,
  yearIsDerived: false,
  mergedInto: null,
};

export type Wanted = {
  id?: string | null | undefined;
  name: string;
  year?: number | null;
  releaseDate?: string | null;
};

/** The best guess at a title's year, for telling namesakes apart. */
export function roughYear(title: TitleRow): number | null {
  return title.year ?? (title.releaseDate ? yearOf(title.releaseDate) : title.chartedYear);
}

/** The stored titles that a file's rows could mean, and the changes that the import makes to them. */
export class TitleIndex {
  private readonly byId = new Map<number, TitleRow>();
  private readonly idByKey = new Map<string, number>();
  private readonly idsByName = new Map<string, Set<number>>();
  private readonly unsaved = new Set<number>();

  private constructor(private lastId: number) {}

  static async load(ctx: Context, wanted: Wanted[]): Promise<TitleIndex> {
    const index = new TitleIndex(await highestTitleId(ctx));
    const titles = await titlesByKeyOrName(
      ctx,
      wanted.flatMap(({ id }) => id ?? []),
      wanted.map(({ name }) => name),
    );
    for (const title of titles) index.note(title);
    await index.include(
      ctx,
      titles.flatMap((title) => title.mergedInto ?? []),
    );
    return index;
  }

  async include(ctx: Context, ids: number[]): Promise<void> {
    for (const title of (
      await titlesById(
        ctx,
        ids.filter((id) => !this.byId.has(id)),
      )
    ).values())
      this.note(title);
  }

  get(id: number): TitleRow {
    const title = this.byId.get(id) as TitleRow;
    return title.mergedInto ? this.get(title.mergedInto) : title;
  }

  withKey(kind: TitleKind, key: string | null | undefined): TitleRow | undefined {
    const id = key ? this.idByKey.get(`${kind} ${key}`) : undefined;
    return id === undefined ? undefined : this.get(id);
  }

  /** Titles of that name. A row that has a key of its own can only mean one that has none yet. */
  namesakes(kind: TitleKind, { id, name }: Wanted): TitleRow[] {
    const titles = [...(this.idsByName.get(`${kind} ${foldName(name)}`) ?? [])].map((one) => this.get(one));
    return [...new Set(titles)].filter((title) => !id || !title.feedKey);
  }

  create(kind: TitleKind, { id, name, year = null }: Wanted): TitleRow {
    this.lastId += 1;
    return this.put({
      ...BLANK_TITLE,
      id: this.lastId,
      kind,
      feedKey: id ?? null,
      name,
      year,
      foldedName: foldName(name),
    });
  }

  put(title: TitleRow): TitleRow {
    this.unsaved.add(title.id);
    this.note(title);
    return title;
  }

  /** A title that was matched by name takes the row's key, so that the key finds it from then on. */
  adopt(title: TitleRow, key: string | null | undefined): TitleRow {
    return key && !title.feedKey && !this.withKey(title.kind, key) ? this.put({ ...title, feedKey: key }) : title;
  }

  async save(ctx: Context): Promise<void> {
    await storeInSteps(ctx, [...this.unsaved], (ids) =>
      saveTitles(
        ctx,
        ids.map((id) => this.get(id)),
      ),
    );
    this.unsaved.clear();
  }

  private note(title: TitleRow): void {
    this.byId.set(title.id, title);
    if (title.feedKey) this.idByKey.set(`${title.kind} ${title.feedKey}`, title.id);
    const name = `${title.kind} ${title.foldedName}`;
    this.idsByName.set(name, (this.idsByName.get(name) ?? new Set<number>()).add(title.id));
  }
}

/** A film due this recently may still be postponed, to any year. */
const POSTPONABLE_DAYS = 14;

/** The stored titles that a row with no matching key most likely means. */
export function candidatesFor(index: TitleIndex, kind: TitleKind, record: Wanted, today: string): TitleRow[] {
  const namesakes = index.namesakes(kind, record);
  const isComing = (day: string | null | undefined): boolean =>
    Boolean(day && day >= addDays(today, -POSTPONABLE_DAYS));
  const year = record.year ?? (record.releaseDate ? yearOf(record.releaseDate) : null);
  const gap = (title: TitleRow): number => Math.abs((roughYear(title) ?? year ?? 0) - (year ?? 0));
  const tiers: ((title: TitleRow) => boolean)[] = [
    (title) => year !== null && roughYear(title) === year,
    (title) => isComing(title.releaseDate) && (year === null || isComing(record.releaseDate)),
    // Two stated years must agree. One that comes from a date or a chart may be a year out.
    (title) => year === null || (!(record.year && title.year) && gap(title) <= 1),
  ];
  return tiers.map((fits) => namesakes.filter(fits)).find((titles) => titles.length) ?? [];
}
