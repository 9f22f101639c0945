import { remembered, type Context } from "@/server/base/context";
import { historyBefore } from "./history";
import { HOLDOVER_TUNING, holdoverExamples } from "./holdovers";
import { OPENER_TUNING, openerExamples } from "./openers";
import { fitModel, type Model } from "./regression";
import STARTING_WEIGHTS from "./starting-weights.json";

export type Models = { openers: Model; holdovers: Model };

export async function fitModels(ctx: Context, weekend: string, start: Models): Promise<Models> {
  const { openings, holds } = await historyBefore(ctx, weekend);
  const counted = openings.filter((film) => film.theaters);
  return {
    openers: await fitModel(openerExamples(counted, weekend), start.openers, OPENER_TUNING),
    holdovers: await fitModel(holdoverExamples(holds, openings, weekend), start.holdovers, HOLDOVER_TUNING),
  };
}

/** The starting weights, moved by this server's charts of earlier weekends. */
export function modelsFor(ctx: Context, weekend: string): Promise<Models> {
  return remembered(ctx, `models ${weekend}`, () => fitModels(ctx, weekend, STARTING_WEIGHTS));
}
