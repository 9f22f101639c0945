import { openURL } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";

/** In the app, or in a phone's browser. */
export function isAndroid(): boolean {
  return Platform.OS === "android" || (Platform.OS === "web" && /android/i.test(navigator.userAgent));
}

/** Android's calendar app takes no `webcal:` link. Its account subscribes on the web, and the phone then syncs. */
export async function subscribeToCalendar(address: string): Promise<void> {
  const feed = address.replace(/^https?/, "webcal");
  if (isAndroid())
    await openBrowserAsync(`https://calendar.google.com/calendar/render?cid=${encodeURIComponent(feed)}`);
  else await openURL(feed);
}
