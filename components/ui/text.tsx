import type { ReactElement } from "react";
import { Text as NativeText, Platform, type TextProps, type TextStyle } from "react-native";
import { REM, TYPE_SCALE } from "@/constants/theme";
import { useLocale } from "@/hooks/use-locale";
import { cn } from "./cn";

/** Each variant's classes, its size, and how far it grows with the reader's text size. Large type needs less. */
const VARIANTS = {
  hero: ["text-hero font-extrabold", TYPE_SCALE.hero, 1.3],
  display: ["text-display font-extrabold", TYPE_SCALE.display, 1.4],
  title: ["text-title font-extrabold", TYPE_SCALE.title, 1.5],
  heading: ["text-heading font-bold", TYPE_SCALE.heading, 1.8],
  strong: ["text-body font-semibold", TYPE_SCALE.body],
  body: ["text-body", TYPE_SCALE.body],
  label: ["text-caption font-semibold", TYPE_SCALE.caption],
  caption: ["text-caption", TYPE_SCALE.caption],
  micro: ["text-micro font-semibold", TYPE_SCALE.micro],
} satisfies Record<string, [string, [number, number], number?]>;

const TONES = {
  text: "text-text",
  quiet: "text-quiet",
  accent: "text-accent",
  "on-accent": "text-on-accent",
  up: "text-up",
  down: "text-down",
  note: "text-note",
};

export type Tone = keyof typeof TONES;
export type Align = "start" | "center" | "end";
type Props = TextProps & {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  align?: Align;
  figures?: boolean;
  /** For lettering that is part of a picture, and so ignores the reader's text size. */
  size?: number;
};

/** Phones swap left and right for text themselves. A browser would align each text by its own script, not the layout's. */
export function textAlign(align: Align, swaps: boolean): TextStyle["textAlign"] {
  return align === "center" ? "center" : (align === "start") === swaps ? "right" : "left";
}

/** A browser knows no `maxFontSizeMultiplier`. */
function cappedInBrowser(sizes: number[], growth: number): object {
  const [fontSize, lineHeight] = sizes.map((size) => `min(${size / REM}rem, ${size * growth}px)`);
  return { fontSize, lineHeight };
}

export function Text({
  variant = "body",
  tone = "text",
  align = "start",
  figures,
  size,
  className,
  ...props
}: Props): ReactElement {
  const { mirrored } = useLocale();
  const [classes, sizes, usualGrowth] = VARIANTS[variant];
  const growth = props.maxFontSizeMultiplier ?? usualGrowth;
  const style: TextStyle = {
    textAlign: textAlign(align, mirrored && Platform.OS === "web"),
    ...(Platform.OS === "web" && growth && cappedInBrowser(sizes, growth)),
    ...(size && { fontSize: size, lineHeight: size * 1.2 }),
    ...(figures && { fontVariant: ["tabular-nums"] }),
  };
  return (
    <NativeText
      className={cn(classes, TONES[tone], className)}
      style={style}
      maxFontSizeMultiplier={growth}
      {...props}
    />
  );
}
