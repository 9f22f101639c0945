import { remembered, type Context } from "@/server/base/context";
import { digest } from "@/server/base/secrets";
import { addDays, utcDate } from "@/shared/rules/calendar";
import { openingsOn } from "../forecast/history";
import * as queries from "./queries";

const WEEKENDS_TRIED = 12;
const GOOD_SLATE = 2;
/** The newest charts are on everyone's Box Office tab, so they are dealt last. */
const FRESH_CHARTS = 4;

export function practiceWeekends(ctx: Context): Promise<string[]> {
  return remembered(ctx, "practice weekends", () => queries.playableWeekends(ctx.db));
}

/** By the date alone, so that two servers choose alike. A weekend with two openers or more is preferred. */
async function choose(ctx: Context, date: string, weekends: string[]): Promise<string | undefined> {
  const pool = weekends.length > FRESH_CHARTS ? weekends.slice(FRESH_CHARTS) : weekends;
  const shuffled = pool.map((weekend) => ({ weekend, lot: digest(`${date} ${weekend}`) }));
  shuffled.sort((a, b) => (a.lot < b.lot ? -1 : 1));
  let best = { weekend: shuffled[0]?.weekend, openers: 0 };
  for (const { weekend } of shuffled.slice(0, WEEKENDS_TRIED)) {
    const openers = (await openingsOn(ctx, weekend)).length;
    if (openers > best.openers) best = { weekend, openers };
    if (openers >= GOOD_SLATE) break;
  }
  return best.weekend;
}

/** Stored once chosen, so that an import during the day changes nobody's practice. */
export function todaysWeekend(ctx: Context): Promise<string | undefined> {
  const today = utcDate(ctx.now());
  return remembered(ctx, `practice of ${today}`, async () => {
    const weekends = await practiceWeekends(ctx);
    const dealt = await queries.dealtOn(ctx.db, today);
    if (dealt && weekends.includes(dealt)) return dealt;
    const chosen = await choose(ctx, today, weekends);
    if (chosen) await queries.deal(ctx.db, today, chosen);
    return chosen;
  });
}

export function yesterdaysWeekend(ctx: Context): Promise<string | undefined> {
  return queries.dealtOn(ctx.db, addDays(utcDate(ctx.now()), -1));
}
