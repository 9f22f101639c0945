import { getCalendars, getLocales, type Calendar, type Locale } from "expo-localization";
import { AppState } from "react-native";

type SystemSettings = { calendar: Calendar; locales: Locale[] };

let known: SystemSettings | undefined;

// They can only change while the app is away.
AppState.addEventListener("change", () => (known = undefined));

/** The device's zone, clock and languages. Reading them is slow, and every row of a list asks. */
export function systemSettings(): SystemSettings {
  known ??= { calendar: getCalendars()[0], locales: getLocales() };
  return known;
}
