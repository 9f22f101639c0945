import { vars } from "nativewind";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { PaletteContext, useChosenPalette } from "@/hooks/use-palette";

const channels = (hex: string): string => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(" ");

/** Gives the colour classes their values, and sets the direction. A modal needs its own, since it leaves the tree on web. */
export function ThemeScope({ className, children }: { className: string; children: ReactNode }): ReactElement {
  const palette = useChosenPalette();
  const { mirrored } = useLocale();
  const tokens = useMemo(
    () => vars(Object.fromEntries(Object.entries(palette).map(([token, hex]) => [`--${token}`, channels(hex)]))),
    [palette],
  );
  return (
    <View style={tokens} className={className} {...(Platform.OS === "web" && { dir: mirrored ? "rtl" : "ltr" })}>
      <PaletteContext value={palette}>{children}</PaletteContext>
    </View>
  );
}
