import type { SettlementReport } from "@/shared/contracts/settlement";
import { totalPoints, type Outcome } from "@/shared/rules/points";
import { isLocked, lastLock } from "@/shared/rules/weekends";
import { inUserBatches, type UserRange } from "@/server/members/accounts/batches";
import { changeLockedContent, type Context } from "@/server/base/context";
import { announceScores, buildBoards, publishBoards, sweepBoards, type Scores } from "../leaderboards/building";
import { closeRound, countCrowd, entriesOf, playedRounds, recordOnRound } from "../predictions/closing";
import { chartedRounds, isUpToDate, namesOf, reviewChart, type ChartedRound } from "./review";

type SettleOptions = { weekend?: string; dryRun?: boolean };

async function scoreRange(ctx: Context, weekend: string, outcome: Outcome, range: UserRange): Promise<Scores> {
  const entries = await entriesOf(ctx, weekend, range);
  return {
    userIds: entries.map(([userId]) => userId),
    points: entries.map(([, pickNo1, openings]) => totalPoints({ pickNo1, openings }, outcome)),
  };
}

async function settleRound(ctx: Context, round: ChartedRound, report: SettlementReport): Promise<void> {
  const { weekend, chart, closed } = round;
  const crowd = closed?.crowd ?? (await (report.dryRun ? countCrowd : closeRound)(ctx, weekend));
  if (!chart || isUpToDate(round)) return;
  const { outcome, slate, missing } = await reviewChart(ctx, round, chart, crowd);
  if (missing.length) return void report.held.push({ weekendStart: weekend, missing });

  const summary = { players: 0, topPoints: 0 };
  const score = async (range: UserRange): Promise<Scores> => {
    const scores = await scoreRange(ctx, weekend, outcome, range);
    summary.players += scores.points.length;
    summary.topPoints = Math.max(summary.topPoints, ...scores.points);
    return scores;
  };
  if (report.dryRun) {
    await inUserBatches(ctx, async (range) => void (await score(range)));
  } else {
    const boards = await buildBoards(ctx, weekend, chart.final, score);
    const frozen = chart.final && { slate, firstOutcome: closed?.firstOutcome ?? outcome, announced: false };
    await changeLockedContent(ctx, async (inner) => {
      await publishBoards(inner, boards);
      await recordOnRound(inner, weekend, { chartDigest: chart.digest, outcome, final: chart.final, ...frozen });
    });
  }
  const stage = !chart.final ? "provisional" : closed?.final ? "corrected" : "final";
  report.settled.push({ weekendStart: weekend, stage, ...summary, winners: await namesOf(ctx, outcome.winners) });
}

/** Scores and ranks every weekend whose chart is new. The caller holds the `content` lock. */
export async function scoreDueRounds(
  ctx: Context,
  { weekend, dryRun = false }: SettleOptions,
): Promise<SettlementReport> {
  const report: SettlementReport = { dryRun, settled: [], held: [] };
  for (const round of await chartedRounds(ctx)) {
    const isDue = (!weekend || round.weekend === weekend) && isLocked(lastLock(round.weekend), ctx.now());
    if (isDue) await settleRound(ctx, round, report);
  }
  return report;
}

async function announceResults(ctx: Context): Promise<void> {
  for (const { weekend, closed } of await playedRounds(ctx)) {
    if (!closed || closed.announced) continue;
    await announceScores(ctx, weekend);
    await recordOnRound(ctx, weekend, { announced: true });
  }
}

export function settle(ctx: Context, options: SettleOptions = {}): Promise<SettlementReport> {
  return ctx.store.exclusively("content", async () => {
    if (options.dryRun) return scoreDueRounds(ctx, options);
    // First what a killed run left undone: a correction would replace the board that its messages come from.
    await announceResults(ctx);
    const report = await scoreDueRounds(ctx, options);
    await announceResults(ctx);
    await sweepBoards(ctx);
    for (const { weekendStart, stage, players } of report.settled)
      ctx.log.info({ weekendStart, stage, players }, "weekend settled");
    return report;
  });
}
