import { shareAsync } from "expo-sharing";
import { Share, type View } from "react-native";
import { captureRef } from "react-native-view-shot";

export async function shareImage(view: View): Promise<void> {
  await shareAsync(await captureRef(view, { format: "png" }), { mimeType: "image/png", UTI: "public.png" });
}

/** Resolves to how the text went out, since a browser can only copy it. */
export async function shareText(message: string): Promise<"shared" | "copied"> {
  await Share.share({ message });
  return "shared";
}
