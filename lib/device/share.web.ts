import { setStringAsync } from "expo-clipboard";
import type { View } from "react-native";

export async function shareImage(view: View): Promise<void> {
  const { captureRef } = await import("react-native-view-shot");
  const link = document.createElement("a");
  link.href = await captureRef(view, { format: "png", result: "data-uri" });
  link.download = "box-office.png";
  link.click();
}

export async function shareText(message: string): Promise<"shared" | "copied"> {
  await setStringAsync(message);
  return "copied";
}
