import { doubtsIn, type Doubt, type GrossRow } from "@/shared/rules/doubts";
import type { Context } from "@/server/base/context";
import { closedByWeekend } from "../predictions/closing";
import * as queries from "./queries";

/**
 * The doubts that nobody has confirmed in a weekend's US chart, stored or not. A row with no `estimate` is checked
 * against the estimates that last gave provisional points.
 */
export async function openDoubts<Row extends GrossRow & { titleId: number }>(
  ctx: Context,
  weekend: string,
  rows: Row[],
): Promise<Doubt<Row>[]> {
  const closed = (await closedByWeekend(ctx, [weekend])).get(weekend);
  const estimates = closed?.final ? closed.estimates : closed?.outcome?.grosses;
  const confirmed = await queries.confirmedIn(ctx.db, weekend);
  return doubtsIn(rows.map((row) => ({ estimate: estimates?.[row.titleId], ...row }))).filter(
    ({ row }) => !confirmed.some(({ titleId, grossUsd }) => titleId === row.titleId && grossUsd === row.weekendGross),
  );
}

export function confirmGross(ctx: Context, weekendStart: string, titleId: number, grossUsd: number): Promise<void> {
  return queries.saveConfirmed(ctx.db, { weekendStart, titleId, grossUsd });
}
