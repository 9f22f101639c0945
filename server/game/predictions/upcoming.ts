import type { Context } from "@/server/base/context";
import type { Account } from "@/server/members/accounts/service";
import type { Due } from "@/server/members/notifications/upcoming";
import { lockTime } from "@/shared/rules/lock";
import { addWeeks, currentWeekend } from "@/shared/rules/weekends";
import * as queries from "./queries";
import { NOTICE_MS, RECENT_WEEKS } from "./reminders";
import { roundFacts } from "./rounds";

/** The reminders that a recent player will get for the two open rounds, unless they predict first. */
export async function dueReminders(ctx: Context, { id, timeZone }: Account): Promise<Due[]> {
  const current = currentWeekend(ctx.now(), timeZone);
  const played = (await queries.predictionsOfPlayer(ctx.db, id)).map(({ weekendStart }) => weekendStart);
  const due: Due[] = [];
  for (const weekend of [current, addWeeks(current, 1)]) {
    const isRecent = played.some((one) => one < weekend && one >= addWeeks(weekend, -RECENT_WEEKS));
    if (!isRecent || played.includes(weekend)) continue;
    const { openers, holdovers } = await roundFacts(ctx, weekend);
    if (openers.length + holdovers.length === 0) continue;
    const at = +lockTime(weekend, timeZone) - NOTICE_MS;
    due.push({ event: `reminder ${weekend}`, at, notice: { kind: "reminder", details: { weekend } } });
  }
  return due;
}
