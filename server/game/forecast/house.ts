import { remembered, type Context } from "@/server/base/context";
import type { SlateFacts } from "@/server/base/db/round-facts";
import type { HouseForecast, HouseRound } from "@/server/base/db/schema/forecast";
import { latestChart } from "@/server/catalog/charts/service";
import { titleOf, titlesById } from "@/server/catalog/titles/service";
import { MAX_GUESS_USD, MIN_GUESS_USD } from "@/shared/rules/amounts";
import type { Picks } from "@/shared/rules/points";
import { MAX_GUESSES } from "@/shared/rules/slate";
import { addWeeks, isLocked, lastLock, weeksBetween } from "@/shared/rules/weekends";
import { liveSlate } from "../predictions/slate";
import { debutsOf, predecessorsOf, type Debut } from "./history";
import { holdoverFeatures, USUAL_HOLD } from "./holdovers";
import { modelsFor } from "./models";
import { openerFeatures, roughOpening } from "./openers";
import * as queries from "./queries";
import { estimate, type Estimate, type Model } from "./regression";

/** The score divides by the actual gross, so the less sure a guess is, the more it pays to aim low. */
const AIM_LOW = { opener: 0.92, holdover: 0.98 };
/** How far openings spread, in logs, when not even the theater count is known. */
const UNKNOWN_WIDTH_MARGIN = 1.5;

function dollars(logUsd: number, digits: number): number {
  return Math.max(MIN_GUESS_USD, Math.min(MAX_GUESS_USD, Number(Math.exp(logUsd).toPrecision(digits))));
}

function forecastFrom(titleId: number, base: number, { guess, centre, margin }: Estimate, aim: number): HouseForecast {
  return {
    titleId,
    houseUsd: dollars(base + guess + Math.log(aim), 3),
    range: { lowUsd: dollars(base + centre - margin, 2), highUsd: dollars(base + centre + margin, 2) },
  };
}

async function forecastOpener(ctx: Context, model: Model, film: Debut, weeksLater = 0): Promise<HouseForecast> {
  const [predecessor] = await predecessorsOf(ctx, film);
  const fitted = estimate(model, openerFeatures(film, predecessor));
  const margin = film.theaters ? fitted.margin : Math.hypot(fitted.margin, UNKNOWN_WIDTH_MARGIN);
  return forecastFrom(
    film.titleId,
    roughOpening(film) + weeksLater * USUAL_HOLD,
    { ...fitted, margin },
    AIM_LOW.opener,
  );
}

export async function forecastSlate(
  ctx: Context,
  weekend: string,
  slate: Pick<SlateFacts, "openers" | "holdovers">,
): Promise<HouseRound> {
  const round: HouseRound = { openers: [], holdovers: [] };
  if (!slate.openers.length && !slate.holdovers.length) return round;
  const models = await modelsFor(ctx, weekend);
  for (const film of await debutsOf(ctx, weekend, slate.openers))
    round.openers.push(await forecastOpener(ctx, models.openers, film));

  const chart = await latestChart(ctx, "US", weekend);
  const holds = chart ? await queries.holdsBetween(ctx.db, chart.weekendStart, chart.weekendStart) : [];
  const uncharted = new Set(slate.holdovers.map(({ id }) => id));
  for (const hold of holds.filter(({ titleId }) => uncharted.has(titleId))) {
    const base = Math.log(hold.grossUsd) + weeksBetween(hold.chartedOn, weekend) * USUAL_HOLD;
    const fitted = estimate(models.holdovers, holdoverFeatures(hold, slate.openers));
    round.holdovers.push(forecastFrom(hold.titleId, base, fitted, AIM_LOW.holdover));
    uncharted.delete(hold.titleId);
  }
  // Last weekend's openers, while its chart has not come.
  const awaited = [...(await titlesById(ctx, [...uncharted])).values()];
  for (const film of await debutsOf(ctx, addWeeks(weekend, -1), awaited))
    round.holdovers.push(await forecastOpener(ctx, models.openers, film, 1));
  const place = ({ titleId }: HouseForecast): number => slate.holdovers.findIndex(({ id }) => id === titleId);
  round.holdovers.sort((a, b) => place(a) - place(b));
  return round;
}

/** A film that has since been merged goes by the id that it was merged into. */
async function frozenRound(ctx: Context, weekend: string): Promise<HouseRound | undefined> {
  const round = await queries.findFrozen(ctx.db, weekend);
  const films = round ? [...round.openers, ...round.holdovers] : [];
  const ids = films.map(({ titleId }) => titleId);
  const titles = await titlesById(ctx, ids);
  for (const film of films)
    if (titles.get(film.titleId)?.mergedInto) film.titleId = (await titleOf(ctx, film.titleId)).id;
  return round;
}

/** A round's forecasts: as frozen, or else from the slate as it stands. The caller hides the guesses until the last lock. */
export function forecastsOf(ctx: Context, weekend: string): Promise<HouseRound> {
  return remembered(
    ctx,
    `house ${weekend}`,
    async () => (await frozenRound(ctx, weekend)) ?? forecastSlate(ctx, weekend, await liveSlate(ctx, weekend)),
  );
}

/** From the last lock on, no import changes the house's round. */
export async function freezeHouse(ctx: Context, weekend: string): Promise<void> {
  if (!isLocked(lastLock(weekend), ctx.now()) || (await queries.findFrozen(ctx.db, weekend))) return;
  const round = await forecastsOf(ctx, weekend);
  if (round.openers.length || round.holdovers.length) await queries.freeze(ctx.db, weekend, round);
}

export function entryFrom({ openers, holdovers }: HouseRound, holdoverGuesses = false): Picks | null {
  const largestFirst = (films: HouseForecast[]): HouseForecast[] => films.toSorted((a, b) => b.houseUsd - a.houseUsd);
  const [favourite] = largestFirst([...openers, ...holdovers]);
  const guessed = [...largestFirst(openers), ...(holdoverGuesses ? holdovers : [])].slice(0, MAX_GUESSES);
  const openings = guessed.map(({ titleId, houseUsd }) => ({ titleId, grossUsd: houseUsd }));
  return favourite ? { pickNo1: favourite.titleId, openings } : null;
}

/** The house's prediction. Null before the last lock, and for an empty slate. */
export async function houseEntryOf(
  ctx: Context,
  weekend: string,
  { holdoverGuesses = false } = {},
): Promise<Picks | null> {
  return isLocked(lastLock(weekend), ctx.now()) ? entryFrom(await forecastsOf(ctx, weekend), holdoverGuesses) : null;
}
