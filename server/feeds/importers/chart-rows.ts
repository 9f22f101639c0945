import { groupBy } from "@/shared/lists";
import { NO_FIGURES, type StoredRow } from "@/server/catalog/charts/service";
import type { WholeChart } from "../storing/changes";
import { overlay } from "../storing/overlay";
import type { ChartRecord } from "./chart-fields";

type Figures = Pick<StoredRow, keyof typeof NO_FIGURES>;

type Revision = {
  chart: Omit<WholeChart, "rows">;
  films: Map<ChartRecord, number>;
  stored: WholeChart | undefined;
  /** The films of the weekend before, whose change can be worked out from their grosses. */
  playedBefore: Set<number>;
  merge: boolean;
};

/** What stands in for the columns that a file lacks: the stored figures, except those that a new gross has made untrue. */
function lastingFigures({ chart, stored, playedBefore }: Revision, old: StoredRow | undefined, gross: number): Figures {
  if (!old) return NO_FIGURES;
  const { totalGross, domesticTotal, intlTotal, theaters, weekNo, changePct } = old;
  if (gross === old.weekendGross) return { totalGross, domesticTotal, intlTotal, theaters, weekNo, changePct };
  if (stored?.final !== chart.final) return { ...NO_FIGURES, theaters, weekNo };
  // An opener's total is its weekend.
  const total = totalGross === old.weekendGross ? gross : totalGross;
  return {
    totalGross: total,
    domesticTotal,
    intlTotal,
    theaters,
    weekNo,
    changePct: playedBefore.has(old.titleId) ? null : changePct,
  };
}

function isRankedByGross(rows: StoredRow[]): boolean {
  const inOrder = rows.toSorted((a, b) => a.rank - b.rank || b.weekendGross - a.weekendGross);
  return inOrder.every((row, at) => row.weekendGross <= (inOrder[at - 1]?.weekendGross ?? Infinity));
}

function ranksByGross(rows: StoredRow[]): Map<number, number> {
  const places = rows
    .map((row) => row.weekendGross)
    .sort((a, b) => b - a)
    .map((gross, at) => ({ gross, rank: at + 1 }));
  return new Map([...groupBy(places, ({ gross }) => gross)].map(([gross, [first]]) => [gross, first.rank]));
}

/** A chart's rows once the file's have been laid over the stored ones. */
export function revisedRows(revision: Revision): StoredRow[] {
  const { chart, films, stored, merge } = revision;
  const { market, weekendStart } = chart;
  const oldRows = new Map(stored?.rows.map((row) => [row.titleId, row]));
  const statedRanks = new Map([...films].map(([record, titleId]) => [titleId, record.rank]));
  const given = [...films].map(([record, titleId]): StoredRow => {
    const { weekendGross, totalGross, domesticTotal, intlTotal, theaters, changePct, days } = record;
    const old = oldRows.get(titleId);
    const lasting = lastingFigures(revision, old, weekendGross);
    // A Friday opener has played 3 days by its first Sunday, and a Monday opener 7.
    const weekNo = !record.weekNo && days ? Math.ceil(days / 7) : record.weekNo;
    const figures = overlay(lasting, { totalGross, domesticTotal, intlTotal, theaters, weekNo, changePct }) ?? lasting;
    return {
      market,
      weekendStart,
      titleId,
      rank: old?.rank ?? 0,
      weekendGross,
      maybeCut: Boolean(record.maybeCut),
      ...figures,
    };
  });
  const kept = merge ? [...oldRows.values()].filter((row) => !statedRanks.has(row.titleId)) : [];
  const rows = [...given, ...kept];

  const grossesStand =
    rows.length === oldRows.size && given.every((row) => row.weekendGross === oldRows.get(row.titleId)?.weekendGross);
  // A rank that disagrees with its gross is how a lost digit shows, so correcting another row must not smooth it over.
  const keepsRanks = grossesStand || !isRankedByGross(kept);
  const byGross = ranksByGross(rows);
  return rows.map((row) => ({
    ...row,
    rank: statedRanks.get(row.titleId) ?? ((keepsRanks && row.rank) || (byGross.get(row.weekendGross) as number)),
  }));
}
