import { groupBy } from "../lists";

const RANK_MARGIN = 2;
const ESTIMATE_MARGIN = 3;

/** A row of one chart. `estimate` is the same film's gross in that weekend's estimates. */
export type GrossRow = {
  weekendGross: number;
  rank?: number | null;
  totalGross?: number | null;
  weekNo?: number | null;
  estimate?: number | null;
  /** A polled feed stopped within this gross. */
  maybeCut?: boolean | null;
};

/** `usd` is the figure that the gross disagrees with. */
type Cause = { kind: "underLowerRow" | "overHigherRow" | "overTotal" | "offEstimate" | "maybeCut"; usd: number };

/** `outOfStep` are the rows that look wrong only beside this one, and so are mended or confirmed with it. */
export type Doubt<Row> = { row: Row; causes: Cause[]; outOfStep: Row[] };

type Clash<Row> = { row: Row; rival: Row; kind: Cause["kind"] };

function ownCauses({ weekendGross, totalGross, estimate, maybeCut }: GrossRow): Cause[] {
  const causes: Cause[] = [];
  if (totalGross && weekendGross > totalGross) causes.push({ kind: "overTotal", usd: totalGross });
  if (estimate && (weekendGross > ESTIMATE_MARGIN * estimate || estimate > ESTIMATE_MARGIN * weekendGross))
    causes.push({ kind: "offEstimate", usd: estimate });
  if (maybeCut) causes.push({ kind: "maybeCut", usd: weekendGross });
  return causes;
}

/** Pairs each row with the most extreme one of the ranks before it. */
function withExtremes<Row>(ranks: Row[][], beats: (row: Row, other: Row) => boolean): { row: Row; rival: Row }[] {
  const pairs: { row: Row; rival: Row }[] = [];
  let rival: Row | undefined;
  for (const sharing of ranks) {
    for (const row of sharing) if (rival) pairs.push({ row, rival });
    for (const row of sharing) if (!rival || beats(row, rival)) rival = row;
  }
  return pairs;
}

function clashesIn<Row extends GrossRow>(rows: Row[]): Clash<Row>[] {
  const ranked = rows.filter((row) => row.rank).sort((a, b) => Number(a.rank) - Number(b.rank));
  const downwards = [...groupBy(ranked, (row) => row.rank).values()];
  const upwards = [...downwards].reverse();
  const tooSmall = withExtremes(upwards, (row, other) => row.weekendGross > other.weekendGross)
    .filter(({ row, rival }) => RANK_MARGIN * row.weekendGross < rival.weekendGross)
    .map((pair) => ({ ...pair, kind: "underLowerRow" as const }));
  const tooLarge = withExtremes(downwards, (row, other) => row.weekendGross < other.weekendGross)
    .filter(({ row, rival }) => row.weekendGross > RANK_MARGIN * rival.weekendGross)
    .map((pair) => ({ ...pair, kind: "overHigherRow" as const }));
  return [...tooSmall, ...tooLarge];
}

/** A first weekend is most of its film's total. One that is not raises no doubt alone, but settles a clash. */
function isOddByItself(row: GrossRow): boolean {
  return ownCauses(row).length > 0 || (row.weekNo === 1 && (row.totalGross ?? 0) > ESTIMATE_MARGIN * row.weekendGross);
}

/**
 * The grosses that are under half that of a row ranked below, over twice that of a row ranked above, above their own
 * total, or more than three times off their estimate. One lost digit puts every row below it out of step, so a clash
 * is laid on the likelier culprit, and on both rows where nothing tells them apart.
 */
export function doubtsIn<Row extends GrossRow>(rows: Row[]): Doubt<Row>[] {
  const clashes = clashesIn(rows);
  const clashesOf = groupBy(clashes, (clash) => clash.row);
  const accusers = groupBy(clashes, (clash) => clash.rival);
  const suspicion = (row: Row): number => (isOddByItself(row) ? Infinity : (accusers.get(row)?.length ?? 0));
  const culpritOf = (row: Row): Row => {
    const likelier = clashesOf.get(row)?.find(({ rival }) => suspicion(rival) > suspicion(row));
    return likelier ? culpritOf(likelier.rival) : row;
  };
  const doubtful = rows.filter((row) => clashesOf.has(row) || ownCauses(row).length > 0);

  return [...groupBy(doubtful, culpritOf)].map(([row, explained]) => {
    const byRank = (clashesOf.get(row) ?? []).map(({ kind, rival }) => ({ kind, usd: rival.weekendGross }));
    return { row, causes: [...byRank, ...ownCauses(row)], outOfStep: explained.filter((other) => other !== row) };
  });
}

const WORDS: Record<Cause["kind"], (amount: string) => string> = {
  underLowerRow: (amount) => `it ranks above a film with ${amount}`,
  overHigherRow: (amount) => `it ranks below a film with ${amount}`,
  overTotal: (amount) => `its total is only ${amount}`,
  offEstimate: (amount) => `its estimate was ${amount}`,
  maybeCut: () => "the feed stopped within this figure, so it may have lost digits",
};

/** For operators, in English: "it ranks above a film with $7,300,000, and its estimate was $14,000,000". */
export function describeDoubt({ causes }: Doubt<unknown>): string {
  return causes.map(({ kind, usd }) => WORDS[kind](`$${usd.toLocaleString("en-US")}`)).join(", and ");
}
