import type { ImportReport } from "@/shared/contracts/imports";
import { groupBy } from "@/shared/lists";
import { yearOf } from "@/shared/rules/calendar";
import { foldName } from "@/shared/rules/names";
import { addWeeks, weekAround } from "@/shared/rules/weekends";
import { chartRowsBetween, type StoredRow } from "@/server/catalog/charts/service";
import type { Context } from "@/server/base/context";
import { filmsReleased, type TitleRow } from "@/server/catalog/titles/service";
import type { ChartRecord, GivenChart } from "../importers/chart-file";
import { describePlace } from "../formats/problems";
import { roughYear, type TitleIndex } from "./title-index";

const RECENT_WEEKS = 8;
const CUT_SHORT = /(…|\.{3})$/;

/** Films that are likely to be on a weekend's chart, with the latest row of those that charted. */
type Likely = { ids: Set<number>; openers: Set<number>; latest: Map<number, StoredRow> };

async function likelyFilms(ctx: Context, index: TitleIndex, { market, weekendStart }: GivenChart): Promise<Likely> {
  const rows = await chartRowsBetween(ctx, addWeeks(weekendStart, -RECENT_WEEKS), addWeeks(weekendStart, RECENT_WEEKS));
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

function candidatesFor(index: TitleIndex, record: ChartRecord, likely: Likely): TitleRow[] {
  const namesakes = index.namesakes("movie", record);
  const recent = namesakes.filter((title) => likely.ids.has(title.id));
  if (recent.length) return recent;
  if (CUT_SHORT.test(record.name)) {
    const start = foldName(record.name);
    const longer = [...likely.ids]
      .map((id) => index.get(id))
      .filter((title) => title.foldedName.startsWith(start) && !(record.id && title.feedKey));
    if (longer.length === 1) return longer;
  }
  const year = yearOf(record.weekendStart);
  const ofYear = (wanted: number | null): TitleRow[] => namesakes.filter((title) => roughYear(title) === wanted);
  return [year, year - 1, null].map(ofYear).find((titles) => titles.length) ?? [];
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
  ctx: Context,
  index: TitleIndex,
  chart: GivenChart,
  report: ImportReport,
): Promise<Map<ChartRecord, number>> {
  const films = new Map<ChartRecord, number>();
  const claimed = new Set<number>();
  const assign = (record: ChartRecord, title: TitleRow | undefined): void => {
    if (!title || films.has(record) || claimed.has(title.id)) return;
    films.set(record, index.adopt(title, record.id).id);
    claimed.add(title.id);
  };

  for (const record of chart.records) assign(record, index.withKey("movie", record.id));
  const byName = chart.records.filter((record) => !films.has(record));
  if (byName.length === 0) return films;
  const likely = await likelyFilms(ctx, index, chart);
  const pairs = byName.flatMap((record) =>
    candidatesFor(index, record, likely).map((title) => ({ record, title, misfit: misfit(record, title, likely) })),
  );
  for (const { record, title } of pairs.sort((a, b) => a.misfit - b.misfit)) assign(record, title);

  for (const record of byName.filter((one) => !films.has(one))) {
    const key = index.withKey("movie", record.id) ? null : record.id;
    const film = index.put({
      ...index.create("movie", { id: key, name: record.name }),
      chartedYear: yearOf(chart.weekendStart),
    });
    report.newTitles.push(`#${film.id} ${film.name}`);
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
