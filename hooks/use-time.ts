import { useMemo } from "react";
import { deviceTimeZone, useClock } from "@/lib/api/clock";
import { MINUTE_MS } from "@/shared/rules/calendar";
import type { Viewer } from "@/shared/rules/episodes";
import { isLocked } from "@/shared/rules/weekends";

/** The server's time and the device's zone. It changes once a minute, which is as finely as episodes air. */
export function useViewer(): Viewer {
  const minute = useClock(({ now }) => Math.floor(now / MINUTE_MS));
  return useMemo(() => ({ now: new Date(minute * MINUTE_MS), timeZone: deviceTimeZone() }), [minute]);
}

export function useHasPassed(instant: string): boolean {
  return useClock(({ now }) => isLocked(new Date(instant), new Date(now)));
}

/** Counts whole seconds in the last hour, and whole minutes before it. */
export function useSecondsUntil(instant: string): number {
  return useClock(({ now }) => {
    const seconds = Math.max(0, Math.ceil((Date.parse(instant) - now) / 1000));
    return seconds < 3600 ? seconds : seconds - (seconds % 60);
  });
}
