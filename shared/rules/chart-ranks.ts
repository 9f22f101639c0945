type Ranked = { rank: number; weekendGross: number };

const shifted = <Row extends Ranked>(row: Row, places: number): Row => ({ ...row, rank: row.rank + places });

export function withoutRow<Row extends Ranked>(rows: Row[], gone: Row): Row[] {
  return rows.filter((row) => row !== gone).map((row) => shifted(row, row.rank > gone.rank ? -1 : 0));
}

export function withNewRow<Row extends Ranked>(rows: Row[], added: Row): Row[] {
  const above = rows.filter((row) => row.weekendGross > added.weekendGross);
  const rank = Math.max(above.length, ...above.map((row) => row.rank)) + 1;
  const isPushedDown = (row: Row): boolean => row.rank >= rank && row.weekendGross < added.weekendGross;
  return [...rows.map((row) => shifted(row, Number(isPushedDown(row)))), { ...added, rank }];
}

/**
 * A changed row trades places only with the rows that its gross passes. Ranking the whole chart afresh would hide a
 * lost digit in some other row, which shows only as a gross out of step with its rank.
 */
export function withChangedRow<Row extends Ranked>(rows: Row[], before: Row, after: Row): Row[] {
  const low = Math.min(before.weekendGross, after.weekendGross);
  const high = Math.max(before.weekendGross, after.weekendGross);
  const changed = { ...after, rank: before.rank };
  return rows.map((row) => {
    if (row === before) return changed;
    if (low === high || row.weekendGross < low || row.weekendGross > high) return row;
    changed.rank += Number(row.weekendGross > after.weekendGross) - Number(row.rank < before.rank);
    return shifted(row, Number(after.weekendGross > row.weekendGross) - Number(before.rank < row.rank));
  });
}
