type Scored = { points: number };

/**
 * A stretch of a table, with the house after the last player who has at least its points. It is left out where its
 * place may lie beyond the stretch.
 */
export function withHouse<Entry extends Scored>(
  entries: Entry[],
  house: Scored | null | undefined,
  more = { above: false, below: false },
): (Entry | Scored)[] {
  if (!house || entries.length === 0) return entries;
  const ahead = entries.filter(({ points }) => points >= house.points);
  const behind = entries.slice(ahead.length);
  const isBeyond = (ahead.length === 0 && more.above) || (behind.length === 0 && more.below);
  return isBeyond ? entries : [...ahead, house, ...behind];
}
