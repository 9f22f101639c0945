import { HOUR_MS } from "@/shared/rules/calendar";
import { lockTime } from "@/shared/rules/lock";
import { addWeeks, currentWeekend, isLocked, lastLock } from "@/shared/rules/weekends";
import { zonesInUse, type Account } from "@/server/members/accounts/service";
import type { Context } from "@/server/base/context";
import { notifyOnce } from "@/server/members/notifications/service";
import type { Due } from "@/server/members/notifications/upcoming";
import * as queries from "./queries";
import { roundFacts } from "./rounds";

const NOTICE_MS = 3 * HOUR_MS;
/** From the first zone's lock to the last. */
const LOCKS_SPAN_MS = 26 * HOUR_MS;
const RECENT_WEEKS = 4;

type Reminder = Omit<Due, "at"> & { lapse: queries.Lapse };

/** Null for a round with nothing to pick. */
async function reminderOf(ctx: Context, weekend: string): Promise<Reminder | null> {
  const { openers, holdovers } = await roundFacts(ctx, weekend);
  if (openers.length + holdovers.length === 0) return null;
  return {
    event: `reminder ${weekend}`,
    notice: { kind: "reminder", details: { weekend } },
    lapse: { weekend, since: addWeeks(weekend, -RECENT_WEEKS) },
  };
}

const dueAt = (weekend: string, timeZone: string): number => +lockTime(weekend, timeZone) - NOTICE_MS;

export async function sendLockReminders(ctx: Context): Promise<void> {
  const now = ctx.now();
  const weekend = currentWeekend(now, "UTC");
  if (isLocked(lastLock(weekend), now) || +lastLock(weekend) - +now > LOCKS_SPAN_MS + NOTICE_MS) return;
  const reminder = await reminderOf(ctx, weekend);
  if (!reminder) return;

  for (const zone of await zonesInUse(ctx)) {
    if (+now < dueAt(weekend, zone) || isLocked(lockTime(weekend, zone), now)) continue;
    await notifyOnce(ctx, reminder.event, zone, reminder.notice, queries.recentPlayersYetToPlay(reminder.lapse, zone));
  }
}

/** The reminders that a recent player will get for the two open rounds, unless they predict first. */
export async function dueReminders(ctx: Context, { id, timeZone }: Account): Promise<Due[]> {
  const current = currentWeekend(ctx.now(), timeZone);
  const due: Due[] = [];
  for (const weekend of [current, addWeeks(current, 1)]) {
    const reminder = await reminderOf(ctx, weekend);
    if (reminder && (await queries.isRecentPlayerYetToPlay(ctx.db, reminder.lapse, id)))
      due.push({ event: reminder.event, notice: reminder.notice, at: dueAt(weekend, timeZone) });
  }
  return due;
}
