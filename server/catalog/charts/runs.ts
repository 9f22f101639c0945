import type { Context } from "@/server/base/context";
import type { FilmRun } from "@/shared/contracts/runs";
import { addWeeks, weeksBetween } from "@/shared/rules/weekends";
import { titleOf, toRef } from "../titles/service";
import * as queries from "./queries";
import { changeBetween, chartWeek } from "./service";

export async function runOf(ctx: Context, titleId: number): Promise<FilmRun> {
  const title = toRef(await titleOf(ctx, titleId));
  const rows = (await queries.runOf(ctx.db, title.id)).filter(({ market }) => market === "US");
  const began = rows[0]?.weekendStart;
  if (!began) return { title, weeks: [] };
  const firstChart = await chartWeek(ctx, "US", began);
  const firstWeek = firstChart.rows.find((row) => row.titleId === title.id)?.weekNo ?? 1;
  const grossOn = new Map(rows.map((row) => [row.weekendStart, row.weekendGross]));
  const weeks = rows.map(({ weekendStart, final, rank, weekendGross, changePct, theaters, totalGross }) => ({
    weekendStart,
    weekNo: firstWeek + weeksBetween(began, weekendStart),
    final,
    rank,
    weekendGross,
    changePct: changePct ?? changeBetween(grossOn.get(addWeeks(weekendStart, -1)), weekendGross),
    theaters,
    totalGross,
  }));
  return { title, weeks };
}
