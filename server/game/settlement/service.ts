import { isDeepStrictEqual } from "node:util";
import type { Hold, SettlementReport } from "@/shared/contracts/settlement";
import { totalPoints, type Outcome } from "@/shared/rules/points";
import { isLocked, lastLock } from "@/shared/rules/weekends";
import { inUserBatches, type UserRange } from "@/server/members/accounts/batches";
import { changeLockedContent, type Context } from "@/server/base/context";
import type { Chart } from "@/server/catalog/charts/service";
import { announceScores, announceUndoing } from "../leaderboards/announcing";
import {
  buildBoards,
  buildBoardsWithout,
  buildMissingTotals,
  publishBoards,
  sweepBoards,
  type Scores,
} from "../leaderboards/building";
import { closeRound, countCrowd, entriesOf, playedRounds, recordOnRound } from "../predictions/closing";
import { chartedRounds, isUpToDate, namesOf, reviewChart, type ChartedRound, type Review } from "./review";

type SettleOptions = { weekend?: string; dryRun?: boolean };

const UNSETTLED = { final: false, slate: null, firstOutcome: null };

async function scoreRange(ctx: Context, weekend: string, outcome: Outcome, range: UserRange): Promise<Scores> {
  const entries = await entriesOf(ctx, weekend, range);
  return {
    userIds: entries.map(([userId]) => userId),
    points: entries.map(([, pickNo1, openings]) => totalPoints({ pickNo1, openings }, outcome)),
  };
}

async function scoreRound(
  ctx: Context,
  { weekend, chart, closed }: ChartedRound & { chart: Chart },
  { outcome, slate }: Review,
  report: SettlementReport,
): Promise<void> {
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
    const edition = await buildBoards(ctx, weekend, chart.final, score);
    const stage = chart.final
      ? { final: true, slate, firstOutcome: closed?.firstOutcome ?? outcome, announced: false }
      : { ...UNSETTLED, estimates: outcome.grosses };
    await changeLockedContent(ctx, async (inner) => {
      await publishBoards(inner, edition);
      await recordOnRound(inner, weekend, { chartDigest: chart.digest, outcome, held: null, ...stage });
    });
  }
  const stage = !chart.final ? "provisional" : closed?.final ? "corrected" : "final";
  report.settled.push({ weekendStart: weekend, stage, ...summary, winners: await namesOf(ctx, outcome.winners) });
}

/** Lets the players see which films are being checked, or that none is any more. */
async function recordHold(ctx: Context, { weekend, closed }: ChartedRound, hold: Hold | null): Promise<void> {
  const held = hold && { missing: hold.missing.map(({ id }) => id), doubtful: hold.doubtful.map(({ id }) => id) };
  if (isDeepStrictEqual(held, closed?.held ?? null)) return;
  await changeLockedContent(ctx, (inner) => recordOnRound(inner, weekend, { held }));
}

/** Whether the round has points from a chart that is gone, or final points from one that is no longer final. */
function hasLostItsChart({ chart, closed }: ChartedRound): boolean {
  return chart ? Boolean(closed?.final) && !chart.final : Boolean(closed?.outcome);
}

async function unsettleRound(ctx: Context, weekend: string): Promise<void> {
  const edition = await buildBoardsWithout(ctx, weekend);
  await changeLockedContent(ctx, async (inner) => {
    await publishBoards(inner, edition);
    await recordOnRound(inner, weekend, { ...UNSETTLED, chartDigest: null, outcome: null, estimates: null });
  });
}

async function settleRound(ctx: Context, round: ChartedRound, report: SettlementReport): Promise<void> {
  const { weekend, chart, closed } = round;
  const crowd = closed?.crowd ?? (await (report.dryRun ? countCrowd : closeRound)(ctx, weekend));
  if (hasLostItsChart(round)) {
    report.undone = [...(report.undone ?? []), { weekendStart: weekend, players: crowd.players }];
    if (!report.dryRun) await announceUndoing(ctx, weekend);
    if (!report.dryRun && !chart) await unsettleRound(ctx, weekend);
  }
  const review = chart && !isUpToDate(round) ? await reviewChart(ctx, round, chart, crowd) : null;
  const hold = review && review.missing.length + review.doubtful.length > 0 ? review : null;
  if (hold) report.held.push({ weekendStart: weekend, missing: hold.missing, doubtful: hold.doubtful });
  else if (chart && review) await scoreRound(ctx, { ...round, chart }, review, report);
  if (!report.dryRun) await recordHold(ctx, round, hold);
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
    const totals = await buildMissingTotals(ctx);
    if (totals.boards.length) await changeLockedContent(ctx, (inner) => publishBoards(inner, totals));
    await sweepBoards(ctx);
    for (const { weekendStart, stage, players } of report.settled)
      ctx.log.info({ weekendStart, stage, players }, "weekend settled");
    return report;
  });
}
