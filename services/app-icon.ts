import { requireOptionalNativeModule } from "expo";
import { AppState, Platform } from "react-native";
import { storedState } from "@/lib/device/stored";
import type { IconId } from "@/shared/rules/theming";

const usePendingIcon = storedState<{ id: IconId | null }>("pending-icon", { id: null });

/** The names are those of the plugin in app.json. */
async function changeIcon(id: IconId): Promise<void> {
  // Expo Go lacks the module, and a throw inside `import()` ends the app, however it is caught.
  if (!requireOptionalNativeModule("ExpoAlternateAppIcons")) return;
  const { getAppIconName, setAlternateAppIcon } = await import("expo-alternate-app-icons");
  const name = id === "amber" ? null : id.charAt(0).toUpperCase() + id.slice(1);
  if (name !== getAppIconName()) await setAlternateAppIcon(name);
}

export async function setAppIcon(id: IconId): Promise<void> {
  if (Platform.OS === "android") usePendingIcon.setState({ id });
  else await changeIcon(id);
}

/** Android may close the app for a change, and gets a second one in a run wrong. So the last choice is made on leaving. */
export function watchAppIcon(): void {
  const leaving = AppState.addEventListener("change", (state) => {
    const { id } = usePendingIcon.getState();
    if (state !== "background" || !id) return;
    leaving.remove();
    usePendingIcon.setState({ id: null });
    changeIcon(id).catch(() => undefined);
  });
}
