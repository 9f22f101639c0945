import { remembered, type Context } from "@/server/base/context";
import { daysBetween } from "@/shared/rules/calendar";
import { historyBefore, type History } from "./history";
import { HOLDOVER_TUNING, holdoverExamples } from "./holdovers";
import { OPENER_TUNING, openerExamples } from "./openers";
import { fitModel, type Model } from "./regression";
import STARTING_WEIGHTS from "./starting-weights.json";

type Models = { openers: Model; holdovers: Model };

/** `ageOf` gives a weekend's age in days. The older it is, the less it counts. */
export async function fitModels(
  { openings, holds }: History,
  ageOf: (weekend: string) => number,
  start: Models,
): Promise<Models> {
  const counted = openings.filter((film) => film.theaters);
  return {
    openers: await fitModel(openerExamples(counted, ageOf), start.openers, OPENER_TUNING),
    holdovers: await fitModel(holdoverExamples(holds, openings, ageOf), start.holdovers, HOLDOVER_TUNING),
  };
}

/** The starting weights, moved by this server's charts of earlier weekends. */
export function modelsFor(ctx: Context, weekend: string): Promise<Models> {
  return remembered(ctx, `models ${weekend}`, async () =>
    fitModels(await historyBefore(ctx, weekend), (earlier) => daysBetween(earlier, weekend), STARTING_WEIGHTS),
  );
}
