import { Platform, useWindowDimensions } from "react-native";
import { REM } from "@/constants/theme";

const LARGE = 1.4;

/** A browser reports a `fontScale` of 1 whatever its text size. */
const browserScale = Platform.OS === "web" ? parseFloat(getComputedStyle(document.documentElement).fontSize) / REM : 1;

/** Whether the reader's text is so large that what sits side by side must stack. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale * browserScale >= LARGE;
}
