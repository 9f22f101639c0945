/** How many players hold each score. Ranks follow from it, so removing a player rewrites no other row. */
export type Tally = Record<number, number>;

export function addToTally(tally: Tally, points: number | null, players: number): void {
  if (points !== null) tally[points] = (tally[points] ?? 0) + players;
}

export function tallyOf(scores: (number | null)[]): Tally {
  const tally: Tally = {};
  for (const points of scores) addToTally(tally, points, 1);
  return tally;
}

export function playersIn(tally: Tally): number {
  return Object.values(tally).reduce((sum, players) => sum + players, 0);
}

/** Equal points share a rank: 90, 80, 80, 70 rank 1, 2, 2, 4. */
export function ranksOf(tally: Tally): Map<number, number> {
  const ranks = new Map<number, number>();
  let ahead = 0;
  for (const [points, players] of Object.entries(tally).sort(([a], [b]) => Number(b) - Number(a))) {
    ranks.set(Number(points), ahead + 1);
    ahead += players;
  }
  return ranks;
}

export function topPercent(rank: number, total: number): number {
  return Math.ceil((100 * rank) / total);
}
