import type { ReactElement } from "react";
import { Text as NativeText, Platform, type TextProps, type TextStyle } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { cn } from "@/lib/cn";

const VARIANTS = {
  hero: "text-hero font-extrabold",
  display: "text-display font-extrabold",
  title: "text-title font-extrabold",
  heading: "text-heading font-bold",
  strong: "text-body font-semibold",
  body: "text-body",
  label: "text-caption font-semibold",
  caption: "text-caption",
  micro: "text-micro font-semibold",
};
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
type Props = TextProps & { variant?: keyof typeof VARIANTS; tone?: Tone; align?: Align; figures?: boolean };

/** Phones swap left and right for text themselves. A browser would align each text by its own script, not the layout's. */
export function textAlign(align: Align, swaps: boolean): TextStyle["textAlign"] {
  return align === "center" ? "center" : (align === "start") === swaps ? "right" : "left";
}

export function Text({
  variant = "body",
  tone = "text",
  align = "start",
  figures,
  className,
  ...props
}: Props): ReactElement {
  const { mirrored } = useLocale();
  const style: TextStyle = {
    textAlign: textAlign(align, mirrored && Platform.OS === "web"),
    ...(figures && { fontVariant: ["tabular-nums"] }),
  };
  return <NativeText className={cn(VARIANTS[variant], TONES[tone], className)} style={style} {...props} />;
}
