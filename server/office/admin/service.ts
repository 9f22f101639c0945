import type { Status } from "@/shared/contracts/admin";
import { DAY_MS } from "@/shared/rules/calendar";
import { isLocked, lastLock } from "@/shared/rules/weekends";
import { latestChart } from "@/server/catalog/charts/service";
import { type Context } from "@/server/base/context";
import { feedFreshness } from "@/server/feeds/service";
import { polledFeeds } from "../polling/service";
import { countCrowd } from "@/server/game/predictions/closing";
import { chartedRounds, isUpToDate, reviewChart, type ChartedRound } from "@/server/game/settlement/review";

type Unsettled = Status["unsettled"][number];

/** Finals come on Monday, or Tuesday after a holiday, so by Wednesday noon UTC one is late. */
const FINAL_DUE_MS = 5 * DAY_MS;

async function explain(ctx: Context, round: ChartedRound): Promise<Unsettled | null> {
  const { weekend, chart, closed } = round;
  const late = +ctx.now() >= +lastLock(weekend) + FINAL_DUE_MS;
  const waiting = (reason: Unsettled["reason"]): Unsettled => ({
    weekendStart: weekend,
    reason,
    missing: [],
    overdue: late,
  });
  if (!isLocked(lastLock(weekend), ctx.now())) return waiting("open");
  if (!chart) return waiting("no_chart");
  if (!chart.final) return waiting("estimates_only");
  if (isUpToDate(round)) return null;
  const { missing } = await reviewChart(ctx, round, chart, closed?.crowd ?? (await countCrowd(ctx, weekend)));
  return missing.length ? { ...waiting("held"), missing, overdue: true } : waiting("due");
}

export async function statusOf(ctx: Context): Promise<Status> {
  const unsettled: Unsettled[] = [];
  for (const round of await chartedRounds(ctx)) {
    const waiting = await explain(ctx, round);
    if (waiting) unsettled.push(waiting);
  }
  const chart = await latestChart(ctx, "US");
  const polled = await polledFeeds(ctx);
  return {
    overdue: unsettled.some((round) => round.overdue) || polled.some((feed) => feed.failures > 0),
    polled,
    feeds: await feedFreshness(ctx),
    latestChart: chart ? { weekendStart: chart.weekendStart, final: chart.final } : null,
    unsettled,
  };
}
