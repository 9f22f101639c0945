import type { SettlementReport, Status } from "@/shared/contracts/admin";
import { DAY_MS } from "@/shared/rules/calendar";
import { openingWeekend } from "@/shared/rules/slate";
import { isLocked, lastLock } from "@/shared/rules/weekends";
import { latestChart, moveChartRows } from "@/server/catalog/charts/service";
import { changeContentAlone, type Context } from "@/server/base/context";
import { moveLists } from "@/server/catalog/details/service";
import { Refusal } from "@/server/base/errors";
import { feedFreshness } from "@/server/feeds/service";
import { polledFeeds } from "../polling/service";
import { replaceTitleInRounds, voidOpener } from "@/server/game/predictions/changes";
import { countCrowd } from "@/server/game/predictions/closing";
import { chartedRounds, isUpToDate, reviewChart, type ChartedRound } from "@/server/game/settlement/review";
import { settle } from "@/server/game/settlement/service";
import { replaceTitleInLists } from "@/server/members/sync/service";
import { filmNamed, markMerged, toRef } from "@/server/catalog/titles/service";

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

async function changeThenSettle(ctx: Context, change: (ctx: Context) => Promise<void>): Promise<SettlementReport> {
  await changeContentAlone(ctx, change);
  return settle(ctx);
}

export function linkFilms(ctx: Context, strayName: string, intoName: string): Promise<SettlementReport> {
  return changeThenSettle(ctx, async (inner) => {
    const [stray, into] = [await filmNamed(inner, strayName), await filmNamed(inner, intoName)];
    if (stray.id === into.id) throw new Refusal("invalid", "Those are the same film.");
    if (openingWeekend(stray) && !openingWeekend(into)) {
      throw new Refusal(
        "invalid",
        `${stray.name} has the wide release, so it is the film to keep. Name the stray first.`,
      );
    }
    await moveChartRows(inner, stray.id, into.id);
    await moveLists(inner, stray.id, into.id);
    await replaceTitleInLists(inner, stray.id, toRef(into));
    await replaceTitleInRounds(inner, stray.id, into.id);
    await markMerged(inner, stray.id, into.id);
  });
}

export function voidFilm(ctx: Context, weekend: string, name: string): Promise<SettlementReport> {
  return changeThenSettle(ctx, async (inner) => voidOpener(inner, weekend, await filmNamed(inner, name)));
}
