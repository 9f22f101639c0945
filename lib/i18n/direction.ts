import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";
import { isRightToLeft } from "@/shared/rules/languages";
import { storedState } from "@/lib/device/stored";

const useReloads = storedState<{ triedFor: string | null }>("direction", { triedFor: null });

/** By the layout and not the language, so that where Expo Go declines to mirror, no part of the app does. */
export function isMirrored(_language: string): boolean {
  return I18nManager.isRTL;
}

/** A phone mirrors only at start-up. The app reloads once for each change, since Expo Go may decline to mirror. */
export async function applyDirection(language: string): Promise<void> {
  const mirrored = isRightToLeft(language);
  I18nManager.allowRTL(mirrored);
  I18nManager.forceRTL(mirrored);
  if (I18nManager.isRTL === mirrored) return useReloads.setState({ triedFor: null });
  if (useReloads.getState().triedFor === language) return;
  await useReloads.setState({ triedFor: language });
  await reloadAppAsync();
}
