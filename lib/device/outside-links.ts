import { openURL } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";
import type { Theater } from "@/shared/contracts/browsing";
import type { Offer } from "@/shared/contracts/details";
import { isAppLink, isWebLink } from "@/shared/rules/links";

/** The service's own app if the phone has it, and otherwise its page. */
export async function openOffer({ url, appUrl }: Offer): Promise<void> {
  const openPage = async (): Promise<unknown> =>
    isWebLink(url) && (Platform.OS === "web" ? openURL(url) : openBrowserAsync(url));
  await (appUrl && isAppLink(appUrl) && Platform.OS !== "web" ? openURL(appUrl).catch(openPage) : openPage());
}

/** Hands over to the device's maps app. A browser has none, so it gets OpenStreetMap's page. */
export async function openDirections({ lat, lng, name }: Theater): Promise<void> {
  const place = `${lat},${lng}`;
  await openURL(
    Platform.select({
      ios: `maps://?daddr=${place}`,
      android: `geo:${place}?q=${place}(${encodeURIComponent(name.replace(/[()]/g, ""))})`,
      default: `https://www.openstreetmap.org/directions?to=${place}`,
    }),
  );
}
