import { Matrix, solve } from "ml-matrix";
import { letOthersRun } from "@/server/base/db/sql";

const REWEIGHINGS = 6;
/** Four results in five lie within this many average misses of the centre. */
const MISSES_IN_RANGE = 1.9;
const LEAST_MISS = 0.05;

/** Numbers by name: a film's features, or a model's weight for each. */
export type Terms = Record<string, number>;
export type Example = { features: Terms; logResult: number; weight: number };

/** The range has a fit of its own, so that it does not give the house's guess away. */
export type Model = { guess: Terms; centre: Terms; miss: Terms };
export type Estimate = { guess: number; centre: number; margin: number };
export type Tuning = {
  /** How many examples it takes to move a weight from where it started. */
  stiffness(feature: string): number;
  /** A miss in logs beyond which an example soon stops counting, as a guess soon stops scoring. */
  scoringMiss: number;
};

function apply(weights: Terms, features: Terms): number {
  let sum = 0;
  for (const name in features) sum += (features[name] ?? 0) * (weights[name] ?? 0);
  return sum;
}

export function estimate(model: Model, features: Terms): Estimate {
  return {
    guess: apply(model.guess, features),
    centre: apply(model.centre, features),
    margin: MISSES_IN_RANGE * Math.max(LEAST_MISS, apply(model.miss, features)),
  };
}

/** Ridge regressions that lean towards `start`, and are `start` where there are no examples. */
export async function fitModel(examples: Example[], start: Model, tuning: Tuning): Promise<Model> {
  const names = Object.keys(examples[0]?.features ?? {});
  if (!names.length) return start;
  const design = new Matrix(examples.map(({ features }) => names.map((name) => features[name] ?? 0)));
  const stiffness = Matrix.diag(names.map(tuning.stiffness));
  const results = examples.map(({ logResult }) => logResult);
  const byAge = examples.map(({ weight }) => weight);

  async function ridge(targets: number[], weights: number[], towards: Terms): Promise<Terms> {
    await letOthersRun();
    const weighted = design.transpose().mulRowVector(weights);
    const pull = stiffness.mmul(Matrix.columnVector(names.map((name) => towards[name] ?? 0)));
    const solution = solve(weighted.mmul(design).add(stiffness), weighted.mmul(Matrix.columnVector(targets)).add(pull));
    return Object.fromEntries(names.map((name, at) => [name, solution.get(at, 0)]));
  }
  const missOf = (weights: Terms, example: Example): number =>
    Math.abs(apply(weights, example.features) - example.logResult);

  const centre = await ridge(results, byAge, start.centre);
  const misses = examples.map((example) => missOf(centre, example));
  let guess = centre;
  for (let pass = 0; pass < REWEIGHINGS; pass += 1) {
    const byScore = examples.map((one) => one.weight / (1 + (missOf(guess, one) / tuning.scoringMiss) ** 2));
    guess = await ridge(results, byScore, start.guess);
  }
  return { guess, centre, miss: await ridge(misses, byAge, start.miss) };
}
