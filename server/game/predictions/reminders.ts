import { HOUR_MS } from "@/shared/rules/calendar";
import { lockTime } from "@/shared/rules/lock";
import { addWeeks, currentWeekend, isLocked, lastLock } from "@/shared/rules/weekends";
import { zonesInUse } from "@/server/members/accounts/service";
import type { Context } from "@/server/base/context";
import { notifyOnce } from "@/server/members/notifications/service";
import * as queries from "./queries";
import { roundFacts } from "./rounds";

export const NOTICE_MS = 3 * HOUR_MS;
/** From the first zone's lock to the last. */
const LOCKS_SPAN_MS = 26 * HOUR_MS;
export const RECENT_WEEKS = 4;

export async function sendLockReminders(ctx: Context): Promise<void> {
  const now = ctx.now();
  const weekend = currentWeekend(now, "UTC");
  if (isLocked(lastLock(weekend), now) || +lastLock(weekend) - +now > LOCKS_SPAN_MS + NOTICE_MS) return;
  const { openers, holdovers } = await roundFacts(ctx, weekend);
  if (openers.length + holdovers.length === 0) return;

  for (const zone of await zonesInUse(ctx)) {
    const lockAt = lockTime(weekend, zone);
    if (isLocked(lockAt, now) || +lockAt - +now > NOTICE_MS) continue;
    const audience = queries.recentPlayersYetToPlay(weekend, addWeeks(weekend, -RECENT_WEEKS), zone);
    await notifyOnce(ctx, `reminder ${weekend}`, zone, { kind: "reminder", details: { weekend } }, audience);
  }
}
