import { addDays, DAY_MS, HOUR_MS, localDate } from "./calendar";
import { addWeeks, currentWeekend, isLocked, lastLock } from "./weekends";

const CHART_ZONE = "America/New_York";

// Counted from the last lock, which is Friday noon UTC.
/** Tuesday noon, which leaves players two days. */
const SLATE_LATE_MS = -3 * DAY_MS;
/** Studios report on Sunday morning, Los Angeles time. */
const ESTIMATES_DUE_MS = 2 * DAY_MS + 4 * HOUR_MS;
/** Finals come on Monday, or Tuesday after a holiday, so by Wednesday noon one is late. */
const FINAL_LATE_MS = 5 * DAY_MS;

export const STEPS = ["slate", "estimates", "final", "settled"] as const;
export const STEP_STATES = ["waiting", "due", "overdue", "done", "skipped"] as const;

type Step = (typeof STEPS)[number];
export type StepState = (typeof STEP_STATES)[number];

type WeekFacts = {
  weekend: string;
  hasSlate: boolean;
  chart: { final: boolean } | undefined;
  /** Nothing is overdue that nobody waits for. */
  played: boolean;
  playedWeekBefore: boolean;
  settlement: "done" | "held" | "due";
};

/** The last, this and next weekend. The week turns when a final chart can first be published. */
export function weekendsAround(now: Date): [string, string, string] {
  const current = currentWeekend(now, CHART_ZONE);
  return [addWeeks(current, -1), current, addWeeks(current, 1)];
}

/** The latest weekend that can have a chart. */
export function latestLockedWeekend(now: Date): string {
  const [last, current] = weekendsAround(now);
  return isLocked(lastLock(current), now) ? current : last;
}

export function canBeFinal(weekend: string, now: Date): boolean {
  return localDate(now, CHART_ZONE) > addDays(weekend, 2);
}

export function isFinalLate(weekend: string, now: Date): boolean {
  return +now - +lastLock(weekend) >= FINAL_LATE_MS;
}

function slateState({ weekend, hasSlate, played, playedWeekBefore }: WeekFacts, now: Date): StepState {
  if (hasSlate) return "done";
  if (isLocked(lastLock(weekend), now)) return "skipped";
  return (played || playedWeekBefore) && +now - +lastLock(weekend) >= SLATE_LATE_MS ? "overdue" : "due";
}

/** The game works without estimates, so they are never overdue. */
function estimatesState({ weekend, chart }: WeekFacts, now: Date): StepState {
  if (chart) return "done";
  if (canBeFinal(weekend, now)) return "skipped";
  return +now - +lastLock(weekend) >= ESTIMATES_DUE_MS ? "due" : "waiting";
}

function finalState({ weekend, chart, played }: WeekFacts, now: Date): StepState {
  if (chart?.final) return "done";
  if (!canBeFinal(weekend, now)) return "waiting";
  return played && isFinalLate(weekend, now) ? "overdue" : "due";
}

function settledState({ chart, settlement }: WeekFacts): StepState {
  if (!chart?.final) return "waiting";
  return settlement === "held" ? "overdue" : settlement;
}

export function stepsOf(facts: WeekFacts, now: Date): Record<Step, StepState> {
  return {
    slate: slateState(facts, now),
    estimates: estimatesState(facts, now),
    final: finalState(facts, now),
    settled: settledState(facts),
  };
}
