import { hourCycleOf, type HourCycle } from "@/shared/format";
import { systemSettings } from "./system-settings";

/** Whether this device shows 9:00 PM or 21:00. */
export function deviceHourCycle(): HourCycle {
  const uses24Hours = systemSettings().calendar.uses24hourClock ?? null;
  // A browser shows the setting only through its locale.
  if (uses24Hours === null) return hourCycleOf();
  return uses24Hours ? "h23" : "h12";
}
