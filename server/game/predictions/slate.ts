import type { Round } from "@/shared/contracts/predictions";
import { givesHoldovers, HOLDOVER_COUNT, isMidweek, openingWeekend } from "@/shared/rules/slate";
import { addWeeks, weekAround, weeksBetween } from "@/shared/rules/weekends";
import { latestChart, rowsOfChart } from "@/server/catalog/charts/service";
import type { Context } from "@/server/base/context";
import { filmsReleased } from "@/server/catalog/titles/service";
import { gameSettings } from "@/server/members/game-settings/service";
import * as queries from "./queries";
import type { SlateFacts } from "@/server/base/db/round-facts";

async function openersOf(ctx: Context, weekend: string): Promise<SlateFacts["openers"]> {
  const { monday, sunday } = weekAround(weekend);
  const withdrawn = new Set((await queries.findWithdrawals(ctx.db, weekend)).map((row) => row.titleId));
  return (await filmsReleased(ctx, monday, sunday)).flatMap(({ id, releaseDate, theaters, wide }) =>
    releaseDate && openingWeekend({ releaseDate, theaters, wide }) && !withdrawn.has(id)
      ? [{ id, releaseDate, theaters, midweek: isMidweek(releaseDate) }]
      : [],
  );
}

async function holdoversOf(ctx: Context, weekend: string): Promise<SlateFacts["holdovers"]> {
  const previous = addWeeks(weekend, -1);
  const latest = await latestChart(ctx, "US", weekend);
  const chart = latest && givesHoldovers(latest.weekendStart, weekend) ? latest : undefined;
  const weeksSince = chart ? weeksBetween(chart.weekendStart, weekend) : 0;
  const charted = (chart ? await rowsOfChart(ctx, chart) : []).slice(0, HOLDOVER_COUNT).map((row) => ({
    id: row.titleId,
    lastGrossUsd: row.weekendGross,
    changePct: row.changePct,
    weekNo: row.weekNo && row.weekNo + weeksSince,
  }));
  if (chart?.weekendStart === previous) return charted;
  const awaited = (await openersOf(ctx, previous)).filter((opener) => !charted.some((row) => row.id === opener.id));
  return [...awaited.map(({ id }) => ({ id, lastGrossUsd: null, changePct: null, weekNo: 2 })), ...charted];
}

/** The slate as the feeds have it now. */
export async function liveSlate(ctx: Context, weekend: string): Promise<SlateFacts> {
  const openers = await openersOf(ctx, weekend);
  const holdovers = await holdoversOf(ctx, weekend);
  return { openers, holdovers: holdovers.filter(({ id }) => !openers.some((opener) => opener.id === id)) };
}

/** With no release dates for that week or later, nobody can say that no film opens. */
export function isSlateIn(ctx: Context, weekend: string): Promise<boolean> {
  return queries.hasReleasesFrom(ctx.db, weekAround(weekend).monday);
}

/** The organiser's setting, as it stood at the round's first prediction. */
export async function takesHoldoverGuesses(ctx: Context, weekend: string): Promise<boolean> {
  if (await queries.isPlayed(ctx.db, weekend)) return queries.hasHoldoverGuessesFixed(ctx.db, weekend);
  return (await gameSettings(ctx)).holdoverGuesses;
}

/** A film that the weekend's chart lists is never void. */
export async function voidsOf(
  ctx: Context,
  weekend: string,
  grosses: Record<number, number> = {},
): Promise<Round["voids"]> {
  return (await queries.findWithdrawals(ctx.db, weekend))
    .filter(({ titleId }) => !(titleId in grosses))
    .map(({ titleId, reason }) => ({ titleId, reason }));
}
