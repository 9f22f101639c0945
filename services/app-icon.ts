import type { IconId } from "@/shared/rules/theming";

/** The names are those of the plugin in app.json. Expo Go lacks the module, so it loads only when an icon is chosen. */
export async function setAppIcon(id: IconId): Promise<void> {
  const { setAlternateAppIcon } = await import("expo-alternate-app-icons");
  await setAlternateAppIcon(id === "amber" ? null : id.charAt(0).toUpperCase() + id.slice(1));
}
