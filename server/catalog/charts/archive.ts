import type { Answer } from "@/shared/contracts";
import type { Market } from "@/shared/contracts/catalog";
import { isFreeWeekend } from "@/shared/rules/premium";
import { addWeeks } from "@/shared/rules/weekends";
import type { Context } from "@/server/base/context";
import * as queries from "./queries";
import { changeBetween, chartWeek, latestChart } from "./service";

const ANALYSED_TITLES = 20;
const RUN_WEEKS = 16;

export async function isArchived(ctx: Context, market: Market, weekend: string | undefined): Promise<boolean> {
  const latest = weekend && (await latestChart(ctx, market));
  return Boolean(latest && !isFreeWeekend(weekend, latest.weekendStart));
}

export async function archiveOf(ctx: Context, market: Market): Promise<Answer<"GET /charts/weekends">> {
  const weekends = await queries.weekendsOf(ctx.db, market);
  return {
    weekends: weekends.map((weekendStart) => ({
      weekendStart,
      free: isFreeWeekend(weekendStart, weekends[0] ?? weekendStart),
    })),
  };
}

/** The latest chart's leading titles, each with its recent run. */
export async function analyticsOf(ctx: Context, market: Market): Promise<Answer<"GET /charts/analytics">> {
  const { weekendStart: latest, rows } = await chartWeek(ctx, market);
  const recent = (await queries.rowsBetween(ctx.db, addWeeks(latest, 1 - RUN_WEEKS), latest)).filter(
    (row) => row.market === market,
  );
  const titles = rows.slice(0, ANALYSED_TITLES).map(({ titleId, name, posterPath }) => {
    const run = recent.filter((row) => row.titleId === titleId);
    const weeks = run.map(({ weekendStart, weekendGross, changePct }) => {
      const previous = run.find((row) => row.weekendStart === addWeeks(weekendStart, -1));
      return {
        weekendStart,
        weekendGross,
        changePct: changePct ?? changeBetween(previous?.weekendGross, weekendGross),
      };
    });
    return { titleId, name, posterPath, weeks };
  });
  return { weekendStart: latest, titles };
}
