import type { Profile } from "@/shared/contracts/accounts";
import { storedState } from "./stored";
import { systemSettings } from "./system-settings";

export type Preferences = Pick<Profile, "region" | "services">;

/** A guest's choices. An account keeps its own on the server. */
export const useGuestPreferences = storedState<Partial<Preferences>>("preferences", {});

export function deviceRegion(): string {
  const region = systemSettings().locales[0]?.regionCode;
  return region && /^[A-Z]{2}$/.test(region) ? region : "US";
}

/** The country that a Premium user picked for Trending, if any. */
export const useTrendingRegion = storedState<{ region: string | null }>("trending", { region: null });
