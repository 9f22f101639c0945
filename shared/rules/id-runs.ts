/** An ordered list of ids as [first, last] runs. A season's ids are mostly consecutive, so a long show stays small. */
export type IdRuns = [number, number][];

export function toRuns(ids: number[]): IdRuns {
  const runs: IdRuns = [];
  for (const id of ids) {
    const run = runs.at(-1);
    if (run && run[1] === id - 1) run[1] = id;
    else runs.push([id, id]);
  }
  return runs;
}

export function fromRuns(runs: IdRuns): number[] {
  return runs.flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, offset) => first + offset));
}
