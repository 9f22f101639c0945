import type { Market } from "@/shared/contracts/catalog";
import { groupBy } from "@/shared/lists";
import { yearOf } from "@/shared/rules/calendar";
import { foldName } from "@/shared/rules/names";
import { readName, titleKey } from "@/shared/rules/title-names";
import { addWeeks, weekAround } from "@/shared/rules/weekends";
import type { Context } from "@/server/base/context";
import { finalTotalBefore, type StoredRow } from "@/server/catalog/charts/service";
import { firstFitting, isSpelledAlike } from "@/server/catalog/titles/finding";
import { yearOfTitle } from "@/server/catalog/titles/saving";
import { filmsReleased, type TitleRow } from "@/server/catalog/titles/service";
import { describePlace } from "../formats/problems";
import type { ChartRecord } from "../importers/chart-fields";
import type { Import } from "../importers/importer";
import { nearestTo } from "./suggestions";
import { originalsOf, type TitleIndex } from "./title-index";

/** No film earns this many times its weekend in the rest of one week. */
const MOST_IN_A_WEEK = 5;
const LONGEST_RUN_WEEKS = 5000;
const CUT_SHORT = /(…|\.{3})$/;

type GivenChart = { market: Market; weekendStart: string; records: ChartRecord[] };

/** Films that are likely to be on a weekend's chart, with the latest row of those that charted. */
type Likely = { ids: Set<number>; openers: Set<number>; latest: Map<number, StoredRow> };

async function likelyFilms(
  ctx: Context,
  index: TitleIndex,
  { market, weekendStart }: GivenChart,
  rows: StoredRow[],
): Promise<Likely> {
  const { monday, sunday } = weekAround(weekendStart);
  const released = await filmsReleased(ctx, addWeeks(monday, -1), sunday);
  const ids = new Set([...rows.map((row) => row.titleId), ...released.map((film) => film.id)]);
  await index.include(ctx, [...ids]);
  return {
    ids,
    openers: new Set(released.filter((film) => (film.releaseDate ?? "") >= monday).map((film) => film.id)),
    latest: new Map(
      rows.filter((row) => row.market === market && row.weekendStart <= weekendStart).map((row) => [row.titleId, row]),
    ),
  };
}

function yearRunBegan({ weekendStart, weekNo, days }: ChartRecord): number {
  const week = weekNo ?? Math.ceil((days ?? 1) / 7);
  return yearOf(addWeeks(weekendStart, 1 - Math.min(week, LONGEST_RUN_WEEKS)));
}

function candidatesFor(index: TitleIndex, record: ChartRecord, likely: Likely): TitleRow[] {
  const stated = readName(record.name).year;
  const mayBeOfYear = (title: TitleRow): boolean =>
    !stated ||
    Math.abs((yearOfTitle(title) ?? stated) - stated) <= 1 ||
    (likely.ids.has(title.id) && title.yearIsDerived);
  const namesakes = index.namesakes("movie", record).filter(mayBeOfYear);
  const recent = namesakes.filter((title) => likely.ids.has(title.id));
  if (recent.length) return recent;
  if (CUT_SHORT.test(record.name)) {
    const [start, keyStart] = [foldName(record.name), titleKey(record.name)];
    const longer = [...likely.ids]
      .map((id) => index.get(id))
      .filter(
        (title) =>
          !(record.id && title.feedKey) &&
          (title.foldedName.startsWith(keyStart) || foldName(title.name).startsWith(start)),
      );
    if (longer.length === 1) return longer;
  }
  const year = yearOf(record.weekendStart);
  const originals = originalsOf(namesakes, record.name, year);
  const years = [stated ?? yearRunBegan(record), year, year - 1, null];
  return firstFitting(namesakes, [
    (title) => originals.includes(title),
    ...years.map((one) => (title: TitleRow) => yearOfTitle(title) === one),
  ]);
}

/** An old namesake is this film again, and not remade, if the row's total carries on from an earlier run. */
async function revivedFilm(
  ctx: Context,
  index: TitleIndex,
  chart: GivenChart,
  record: ChartRecord,
): Promise<TitleRow | undefined> {
  const { totalGross, weekendGross, weekNo } = record;
  if (!totalGross || totalGross <= MOST_IN_A_WEEK * weekendGross) return undefined;
  const older = index
    .namesakes("movie", record)
    .filter((title) => (yearOfTitle(title) ?? 0) < yearOf(chart.weekendStart));
  for (const title of older) {
    const earned = await finalTotalBefore(ctx, title.id, chart.market, chart.weekendStart);
    if (totalGross >= earned && totalGross - earned <= MOST_IN_A_WEEK * weekendGross) return title;
  }
  return weekNo === 1 && older.length === 1 ? older[0] : undefined;
}

/** How badly a row fits a film's run so far. It decides only between namesakes. */
function misfit(record: ChartRecord, title: TitleRow, likely: Likely): number {
  const latest = likely.latest.get(title.id);
  if (!latest)
    return likely.openers.has(title.id)
      ? Math.abs((record.totalGross ?? record.weekendGross) - record.weekendGross)
      : Number.MAX_SAFE_INTEGER;
  const isSameChart = latest.weekendStart === record.weekendStart;
  if (!record.totalGross || !latest.totalGross) return Math.abs(record.weekendGross - latest.weekendGross);
  return Math.abs(record.totalGross - latest.totalGross - (isSameChart ? 0 : record.weekendGross));
}

/** A film for each row, and never one film for two rows. */
export async function matchFilms(
  { ctx, report, plan }: Import,
  index: TitleIndex,
  chart: GivenChart,
  nearRows: StoredRow[],
): Promise<Map<ChartRecord, number>> {
  const films = new Map<ChartRecord, number>();
  const claimed = new Set<number>();
  const assign = (record: ChartRecord, title: TitleRow | undefined): void => {
    if (!title || films.has(record) || claimed.has(title.id)) return;
    films.set(record, index.adopt(title, record).id);
    claimed.add(title.id);
  };

  for (const record of chart.records) assign(record, index.chosenFor(record) ?? index.identified("movie", record));
  const byName = chart.records.filter((record) => !films.has(record));
  if (byName.length === 0) return films;
  const likely = await likelyFilms(ctx, index, chart, nearRows);
  const open = (): ChartRecord[] => byName.filter((record) => !films.has(record) && index.chosenFor(record) !== null);
  const pairs = open().flatMap((record) =>
    candidatesFor(index, record, likely).map((title) => ({
      record,
      title,
      looseness: Number(!isSpelledAlike(record.name, title.name)),
      misfit: misfit(record, title, likely),
    })),
  );
  for (const { record, title } of pairs.sort((a, b) => a.looseness - b.looseness || a.misfit - b.misfit)) {
    assign(record, title);
    if (films.get(record) === title.id && !likely.latest.has(title.id))
      index.reportLooseMatch(title, record, record.place);
  }
  for (const record of open()) assign(record, await revivedFilm(ctx, index, chart, record));

  const isSuggestible = ({ id }: TitleRow): boolean => !claimed.has(id) && !plan.isNewTitle(id);
  const absent = [...likely.ids].map((id) => index.get(id)).filter(isSuggestible);
  for (const record of byName.filter((one) => !films.has(one))) {
    const rivals = absent.filter((title) => !(record.id && title.feedKey));
    const meant = nearestTo(record.name, [...rivals, ...index.namesakes("movie", record).filter(isSuggestible)]);
    const film = index.put({
      ...index.create("movie", record, record.place, meant),
      chartedYear: yearRunBegan(record),
    });
    report.newTitles.push(`#${film.id} ${film.name}`);
    if (meant && index.chosenFor(record) !== null)
      report.warnings.push(
        `${describePlace(record.place)}: "${film.name}" may be #${meant.id} ${meant.name}. If so, link them`,
      );
    assign(record, film);
  }
  for (const twins of groupBy(
    byName.filter((record) => !record.id),
    (record) => foldName(record.name),
  ).values()) {
    const places = twins.map(({ place }) => describePlace(place)).join(" and ");
    if (twins.length > 1)
      report.warnings.push(`${places}: different rows named "${twins[0].name}" were kept as separate films`);
  }
  return films;
}
