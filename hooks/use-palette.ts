import { useColorScheme } from "react-native";
import { PALETTES, type Palette } from "@/constants/theme";

/** For the few places that take a colour and not a class: icons, drawings and navigation. */
export function usePalette(): Palette {
  return useColorScheme() === "dark" ? PALETTES.dark : PALETTES.light;
}
