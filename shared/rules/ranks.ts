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

/** How to tell a rank: as the best, as a top share while that is at most half, or by the share that scored more. */
export function placingOf(rank: number, total: number): { kind: "best" | "top" | "behind"; share: number } {
  const top = Math.ceil((100 * rank) / total) / 100;
  if (rank === 1) return { kind: "best", share: top };
  return top <= 0.5 ? { kind: "top", share: top } : { kind: "behind", share: (rank - 1) / total };
}
