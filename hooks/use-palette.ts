import { createContext, useContext, useMemo } from "react";
import { useColorScheme } from "react-native";
import { PALETTES, type Palette } from "@/constants/theme";
import { ACCENTS, shadesOf, TEXT_COLORS } from "@/shared/rules/theming";
import { useLook } from "./use-theming";

/** The colours in force: the system's light or dark, with the user's own while they have Premium. */
export function useChosenPalette(): Palette {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const { accent, textColor } = useLook();
  return useMemo(() => {
    const base = PALETTES[scheme];
    return {
      ...base,
      accent: shadesOf(ACCENTS, accent)?.[scheme] ?? base.accent,
      text: shadesOf(TEXT_COLORS, textColor)?.[scheme] ?? base.text,
    };
  }, [scheme, accent, textColor]);
}

/** `ThemeScope` provides the chosen palette, so that each icon need not watch the clock for Premium to lapse. */
export const PaletteContext = createContext<Palette>(PALETTES.light);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
