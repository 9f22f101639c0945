import type { Hold, NamedTitle } from "@/shared/contracts/settlement";
import { describeDoubt } from "@/shared/rules/doubts";
import { unique } from "@/shared/lists";
import { outcomeOf, type Outcome } from "@/shared/rules/points";
import { chartRowsOf, chartsOf, rowsOfChart, type Chart } from "@/server/catalog/charts/service";
import type { Context } from "@/server/base/context";
import { playedRounds, type PlayedRound } from "../predictions/closing";
import { liveSlate, takesHoldoverGuesses, voidsOf } from "../predictions/slate";
import type { Crowd, SlateFacts } from "@/server/base/db/round-facts";
import { refsOf } from "@/server/catalog/titles/service";
import { openDoubts } from "./doubts";

export type ChartedRound = PlayedRound & { chart: Chart | undefined };
export type Review = Hold & { outcome: Outcome; slate: SlateFacts };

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

const isNamed = (crowd: Crowd, id: number): boolean => id in crowd.picks || id in crowd.guesses;

/** The films that someone's points wait for: named openers and guessed holdovers, unless they are void. */
async function dueFilms(ctx: Context, weekend: string, slate: SlateFacts, crowd: Crowd): Promise<number[]> {
  const openers = slate.openers.map(({ id }) => id).filter((id) => isNamed(crowd, id));
  const guessed = (await takesHoldoverGuesses(ctx, weekend)) ? Object.keys(crowd.guesses).map(Number) : [];
  const voids = new Set((await voidsOf(ctx, weekend)).map(({ titleId }) => titleId));
  return unique([...openers, ...guessed]).filter((id) => !voids.has(id));
}

/** What a chart would settle, and what holds up a final one: due films that it lacks, and doubtful grosses. */
export async function reviewChart(
  ctx: Context,
  { weekend, closed }: PlayedRound,
  chart: Chart,
  crowd: Crowd,
): Promise<Review> {
  const rows = await rowsOfChart(ctx, chart);
  const outcome = outcomeOf(rows);
  const slate = closed?.slate ?? (await liveSlate(ctx, weekend));
  if (!chart.final) return { outcome, slate, missing: [], doubtful: [] };

  const missing = (await dueFilms(ctx, weekend, slate, crowd)).filter((id) => !(id in outcome.grosses));
  // A false winner costs the true one's players their points, though nobody named it.
  const decidesPoints = ({ titleId }: { titleId: number }): boolean =>
    isNamed(crowd, titleId) || outcome.winners.includes(titleId);
  const asStored = new Map((await chartRowsOf(ctx, "US", weekend)).map((row) => [row.titleId, row]));
  const checked = rows.map((row) => ({ ...asStored.get(row.titleId), ...row }));
  const doubtful = (await openDoubts(ctx, weekend, checked))
    .filter(({ row, outOfStep }) => decidesPoints(row) || outOfStep.some(decidesPoints))
    .map((doubt) => ({
      id: doubt.row.titleId,
      name: doubt.row.name,
      grossUsd: doubt.row.weekendGross,
      reason: describeDoubt(doubt),
    }));
  return { outcome, slate, missing: await namesOf(ctx, missing), doubtful };
}
