import { yearOf } from "@/shared/rules/calendar";
import { openingWeekend } from "@/shared/rules/slate";
import { readName, titleKey } from "@/shared/rules/title-names";
import { inTransaction, remembered, type Context } from "@/server/base/context";
import { indexTitles } from "../search/indexing";
import { standingOf } from "../search/standing";
import * as queries from "./queries";

const INDEXED_PER_STEP = 1000;

type TitleRow = queries.TitleRow;

export function blankTitle(id: number, kind: TitleRow["kind"], name: string): TitleRow {
  return { ...queries.NO_VALUES, id, kind, name, foldedName: titleKey(name), yearIsDerived: false };
}

/** The title without a year that was only derived, which is how feeds and edits are compared with it. */
export function asStated(title: TitleRow): TitleRow {
  return title.yearIsDerived ? { ...title, year: null, yearIsDerived: false } : title;
}

/** The stated year, or one in its name, or else the earlier of its release and its first chart. */
export function yearOfTitle({ name, year, yearIsDerived, releaseDate, chartedYear }: TitleRow): number | null {
  if (year !== null && !yearIsDerived) return year;
  const dated = releaseDate ? Math.min(yearOf(releaseDate), chartedYear ?? Infinity) : chartedYear;
  return readName(name).year ?? dated;
}

/** The title with every value that is derived from its name, its charts, its episodes and its scores. */
function completed(title: TitleRow, facts: queries.TitleFacts | undefined): TitleRow & { standing: number } {
  const {
    chartedYear = title.chartedYear,
    premiereYear = null,
    bestWeekendUsd = null,
    hasDetails = false,
  } = facts ?? {};
  const year = yearOfTitle({ ...title, chartedYear }) ?? premiereYear;
  const { budget, votes } = title;
  return {
    ...title,
    foldedName: titleKey(title.name),
    chartedYear,
    year,
    yearIsDerived: year !== null && (title.year === null || title.yearIsDerived),
    standing: standingOf({
      year,
      bestWeekendUsd,
      budget,
      votes,
      isTended: hasDetails || openingWeekend(title) !== null,
    }),
  };
}

type Saving = { onlyIfDerivedDiffer?: boolean; namesChanged?: boolean };

async function save(ctx: Context, rows: TitleRow[], { onlyIfDerivedDiffer, namesChanged }: Saving): Promise<void> {
  if (!rows.length) return;
  const known = await queries.factsOf(
    ctx.db,
    rows.map(({ id }) => id),
  );
  const factsById = new Map(known.map((facts) => [facts.id, facts]));
  const all = rows.map((row) => {
    const facts = factsById.get(row.id);
    const title = completed(row, facts);
    const needsIndexing = namesChanged || title.standing !== facts?.standing || title.name !== facts.name;
    return {
      title,
      facts,
      needsIndexing,
      needsWriting: !onlyIfDerivedDiffer || needsIndexing || title.chartedYear !== row.chartedYear,
    };
  });
  await queries.save(
    ctx.db,
    all.filter((one) => one.needsWriting).map(({ title }) => title),
  );
  await indexTitles(
    ctx,
    all
      .filter((one) => one.needsIndexing)
      .map(({ title, facts }) => ({
        titleId: title.id,
        standing: title.standing,
        standingBefore: facts?.standing ?? null,

        names: title.mergedInto ? [] : [title.name, ...(facts?.otherNames ?? [])],
      })),
  );
}

/** Every write of a title goes through here, in a transaction, which keeps its year and its search words in step. */
export function saveTitles(ctx: Context, rows: TitleRow[]): Promise<void> {
  return save(ctx, rows, {});
}

/** After a change to titles' charts, episodes or scores or, with `namesChanged`, to their names in other languages. */
export async function refreshTitles(ctx: Context, ids: number[], { namesChanged = false } = {}): Promise<void> {
  if (ids.length) await save(ctx, await queries.findByIds(ctx.db, ids), { onlyIfDerivedDiffer: true, namesChanged });
}

async function indexSome(ctx: Context): Promise<void> {
  const titles = await queries.lockUnindexed(ctx.db, INDEXED_PER_STEP);
  const translations = await queries.translationsOf(
    ctx.db,
    titles.map(({ id }) => id),
  );
  await queries.saveTranslations(
    ctx.db,
    translations.map((row) => ({ ...row, foldedName: row.name && titleKey(row.name) })),
  );
  await saveTitles(ctx, titles);
}

/** SQL cannot fold names, so a migration or an older backup leaves that to be done before any name is looked up. */
export function indexStoredTitles(ctx: Context): Promise<void> {
  return remembered(ctx, "titles are indexed", async () => {
    if (!(await queries.hasUnindexed(ctx.db))) return;
    while (await queries.hasUnindexed(ctx.db)) await inTransaction(ctx, indexSome);
    await queries.refreshSearchStatistics(ctx.db);
  });
}
