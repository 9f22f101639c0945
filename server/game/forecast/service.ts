import { remembered, type Context } from "@/server/base/context";
import type { HouseForecast, HouseRound } from "@/server/base/db/schema/forecast";
import { found } from "@/server/base/errors";
import { searchTitles } from "@/server/catalog/search/service";
import { titlesById, toRef } from "@/server/catalog/titles/service";
import type { Comp, Forecast, Outlook, PastOpening } from "@/shared/contracts/forecast";
import type { Opener } from "@/shared/contracts/predictions";
import { addWeeks, isLocked, lastLock } from "@/shared/rules/weekends";
import { isArchived } from "@/server/catalog/charts/archive";
import { roundFacts } from "../predictions/rounds";
import { chooseComps, reasonsFor } from "./comps";
import { debutsOf, historyBefore, openingsBefore, predecessorsOf, type Debut, type Opening } from "./history";
import { forecastsOf } from "./house";
import { modelsFor } from "./models";

async function describe(ctx: Context, openings: Opening[]): Promise<(opening: Opening) => PastOpening> {
  const ids = openings.map(({ titleId }) => titleId);
  const titles = await titlesById(ctx, ids);
  return ({ titleId, weekendStart, grossUsd, theaters }) => ({
    title: toRef(found(titles.get(titleId), "title")),
    weekendStart,
    grossUsd,
    theaters,
  });
}

async function compsOf(ctx: Context, film: Debut, history: Opening[]): Promise<Comp[]> {
  const { openers: model } = await modelsFor(ctx, film.weekendStart);
  const comps = chooseComps(model, film, await predecessorsOf(ctx, film), history);
  const described = await describe(ctx, comps);
  return comps.map((comp) => ({ ...described(comp), ...reasonsFor(model, film, comp) }));
}

type Shown = { weekend: string; openers: Pick<Opener, "id" | "theaters">[]; round: HouseRound; revealed: boolean };

/** The forecasts as players may see them, with each opener's comps. */
export async function outlookFrom(ctx: Context, { weekend, openers, round, revealed }: Shown): Promise<Outlook> {
  const view = (titleId: number, forecast: HouseForecast | undefined, comps: Comp[]): Forecast => ({
    titleId,
    comps,
    range: forecast?.range ?? null,
    houseUsd: revealed ? (forecast?.houseUsd ?? null) : null,
  });
  const outlook: Outlook = { openers: [], holdovers: round.holdovers.map((one) => view(one.titleId, one, [])) };
  if (!openers.length) return outlook;
  const { openings } = await historyBefore(ctx, weekend);
  for (const film of await debutsOf(ctx, weekend, openers)) {
    const forecast = round.openers.find(({ titleId }) => titleId === film.titleId);
    outlook.openers.push(view(film.titleId, forecast, await compsOf(ctx, film, openings)));
  }
  return outlook;
}

/** Remembered, so that all who ask at once after an import, in any language, wait for one search for comps. */
export function outlookOf(ctx: Context, weekend: string): Promise<Outlook> {
  const revealed = isLocked(lastLock(weekend), ctx.now());
  return remembered(ctx, `outlook ${weekend} ${revealed}`, async () => {
    const { openers } = await roundFacts(ctx, weekend);
    const outlook = await outlookFrom(ctx, { weekend, openers, round: await forecastsOf(ctx, weekend), revealed });
    // A holdover's range is close to its last gross, which may be on a Premium chart.
    return (await isArchived(ctx, "US", addWeeks(weekend, -1))) ? { ...outlook, holdovers: [] } : outlook;
  });
}

/** For a comp of the player's own: the films found by name that opened wide before the weekend. */
export async function findOpenings(ctx: Context, text: string, before: string): Promise<PastOpening[]> {
  const ids = (await searchTitles(ctx, text)).map(({ id }) => id);
  const openings = await openingsBefore(ctx, ids, before);
  openings.sort((a, b) => ids.indexOf(a.titleId) - ids.indexOf(b.titleId));
  return openings.map(await describe(ctx, openings));
}
