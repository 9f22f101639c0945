import type { Market } from "@/shared/contracts/catalog";
import { groupBy } from "@/shared/lists";
import { addWeeks } from "@/shared/rules/weekends";
import type { Context } from "@/server/base/context";
import { chartRowsBetween, type StoredRow } from "@/server/catalog/charts/service";
import type { WholeChart } from "../storing/changes";

const NEAR_WEEKS = 8;

/** The chart rows of the weeks around the one being imported, as they will be once the import is stored. */
export class ChartWindow {
  private readonly byWeekend = new Map<string, StoredRow[]>();
  private loadedTo = "";

  /** Weekends are visited oldest first. */
  async moveTo(ctx: Context, weekend: string): Promise<void> {
    const [from, to] = [addWeeks(weekend, -NEAR_WEEKS), addWeeks(weekend, NEAR_WEEKS)];
    for (const day of this.byWeekend.keys()) if (day < from) this.byWeekend.delete(day);
    const rows = await chartRowsBetween(ctx, from > this.loadedTo ? from : addWeeks(this.loadedTo, 1), to);
    for (const [day, own] of groupBy(rows, (row) => row.weekendStart)) this.byWeekend.set(day, own);
    this.loadedTo = to;
  }

  /** Oldest first. */
  allRows(): StoredRow[] {
    return [...this.byWeekend.keys()].sort().flatMap((day) => this.byWeekend.get(day) ?? []);
  }

  rowsOf(market: Market, weekend: string): StoredRow[] {
    return this.byWeekend.get(weekend)?.filter((row) => row.market === market) ?? [];
  }

  put({ market, weekendStart, rows }: WholeChart): void {
    const others = this.byWeekend.get(weekendStart)?.filter((row) => row.market !== market) ?? [];
    this.byWeekend.set(weekendStart, [...others, ...rows]);
  }
}
