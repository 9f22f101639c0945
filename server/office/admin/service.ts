import type { Status } from "@/shared/contracts/admin";
import { isFinalLate } from "@/shared/rules/checklist";
import { isLocked, lastLock } from "@/shared/rules/weekends";
import type { Context } from "@/server/base/context";
import { latestChart } from "@/server/catalog/charts/service";
import { requestCount } from "@/server/catalog/requests/service";
import { feedFreshness } from "@/server/feeds/service";
import { countCrowd, entrantsOf } from "@/server/game/predictions/closing";
import { chartedRounds, isUpToDate, reviewChart, type ChartedRound } from "@/server/game/settlement/review";
import { playerCount } from "@/server/members/accounts/service";
import { openReportCount } from "../players/reports";
import { polledFeeds } from "../polling/service";
import { weeksOf, type UncountedWeek } from "./weeks";

type Unsettled = Status["unsettled"][number];
type Checklist = Pick<Status, "unsettled" | "everPlayed"> & { weeks: UncountedWeek[] };

async function explain(ctx: Context, round: ChartedRound): Promise<Unsettled | null> {
  const { weekend, chart, closed } = round;
  const waiting = (reason: Unsettled["reason"]): Unsettled => ({
    weekendStart: weekend,
    reason,
    missing: [],
    doubtful: [],
    overdue: isFinalLate(weekend, ctx.now()),
  });
  if (!isLocked(lastLock(weekend), ctx.now())) return waiting("open");
  if (!chart) return waiting("no_chart");
  if (!chart.final) return waiting("estimates_only");
  if (isUpToDate(round)) return null;
  const { missing, doubtful } = await reviewChart(ctx, round, chart, closed?.crowd ?? (await countCrowd(ctx, weekend)));
  return missing.length || doubtful.length ? { ...waiting("held"), missing, doubtful, overdue: true } : waiting("due");
}

export async function checklistOf(ctx: Context): Promise<Checklist> {
  const rounds = await chartedRounds(ctx);
  const unsettled: Unsettled[] = [];
  for (const round of rounds) {
    const waiting = await explain(ctx, round);
    if (waiting) unsettled.push(waiting);
  }
  return { unsettled, weeks: await weeksOf(ctx, rounds, unsettled), everPlayed: rounds.length > 0 };
}

export async function statusOf(ctx: Context): Promise<Status> {
  const checklist = await checklistOf(ctx);
  const weeks: Status["weeks"] = [];
  for (const week of checklist.weeks) weeks.push({ ...week, players: await entrantsOf(ctx, week.weekendStart) });
  const chart = await latestChart(ctx, "US");
  const polled = await polledFeeds(ctx);
  return {
    overdue:
      checklist.unsettled.some((round) => round.overdue) ||
      checklist.weeks.some(({ steps }) => steps.slate === "overdue") ||
      polled.some((feed) => feed.failures > 0),
    polled,
    feeds: await feedFreshness(ctx),
    latestChart: chart ? { weekendStart: chart.weekendStart, final: chart.final } : null,
    ...checklist,
    weeks,
    sendsMail: Boolean(ctx.settings.SMTP_URL),
    accounts: await playerCount(ctx),
    reportedNames: await openReportCount(ctx),
    requestedTitles: await requestCount(ctx),
  };
}
