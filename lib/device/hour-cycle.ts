import { getCalendars } from "expo-localization";
import { AppState } from "react-native";
import { hourCycleOf, type HourCycle } from "@/shared/format";

let known: HourCycle | undefined;

// The setting can only change while the app is away.
AppState.addEventListener("change", () => (known = undefined));

function readSetting(): HourCycle {
  const uses24Hours = getCalendars()[0]?.uses24hourClock ?? null;
  // A browser shows the setting only through its locale.
  if (uses24Hours === null) return hourCycleOf();
  return uses24Hours ? "h23" : "h12";
}

/** Whether this device shows 9:00 PM or 21:00. */
export function deviceHourCycle(): HourCycle {
  known ??= readSetting();
  return known;
}
