import type { NamedTitle } from "@/shared/contracts/settlement";
import { outcomeOf, type Outcome } from "@/shared/rules/points";
import { chartsOf, rowsOfChart, type Chart } from "@/server/catalog/charts/service";
import type { Context } from "@/server/base/context";
import { playedRounds, type PlayedRound } from "../predictions/closing";
import { liveSlate, voidsOf } from "../predictions/slate";
import type { Crowd, SlateFacts } from "@/server/base/db/round-facts";
import { refsOf } from "@/server/catalog/titles/service";

export type ChartedRound = PlayedRound & { chart: Chart | undefined };
type Review = { outcome: Outcome; slate: SlateFacts; missing: NamedTitle[] };

export async function chartedRounds(ctx: Context): Promise<ChartedRound[]> {
  const rounds = await playedRounds(ctx);
  const charts = await chartsOf(
    ctx,
    "US",
    rounds.map(({ weekend }) => weekend),
  );
  return rounds.map((round) => ({ ...round, chart: charts.find((chart) => chart.weekendStart === round.weekend) }));
}

export function isUpToDate({ chart, closed }: ChartedRound): boolean {
  return chart !== undefined && chart.digest === closed?.chartDigest;
}

export async function namesOf(ctx: Context, ids: number[]): Promise<NamedTitle[]> {
  return (await refsOf(ctx, ids)).map(({ id, name }) => ({ id, name }));
}

/** What a chart would settle, and which openers hold it up: those that someone named and a final chart lacks. */
export async function reviewChart(
  ctx: Context,
  { weekend, closed }: PlayedRound,
  chart: Chart,
  crowd: Crowd,
): Promise<Review> {
  const outcome = outcomeOf(await rowsOfChart(ctx, chart));
  const slate = closed?.slate ?? (await liveSlate(ctx, weekend));
  const voids = new Set((await voidsOf(ctx, weekend)).map(({ titleId }) => titleId));
  const missing = slate.openers
    .map(({ id }) => id)
    .filter(
      (id) => chart.final && (id in crowd.picks || id in crowd.guesses) && !(id in outcome.grosses) && !voids.has(id),
    );
  return { outcome, slate, missing: await namesOf(ctx, missing) };
}
