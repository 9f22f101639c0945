import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useLargeText } from "@/hooks/use-large-text";
import { useLocale } from "@/hooks/use-locale";
import { cn } from "./cn";
import { Text } from "./text";

/** A longer figure, as Arabic money is, would break in mid-word at full size. */
const ROOMY_FIGURE = 9;
const TINTS = { note: "bg-note/10", up: "bg-up/10", accent: "bg-accent/10" };

/** Figures side by side, or two to a line where the text is large. */
export function Tiles({ children, testID }: { children: ReactNode; testID?: string }): ReactElement {
  const cell = useLargeText() ? "grow basis-2/5" : "flex-1";
  return (
    <View testID={testID} className="flex-row flex-wrap gap-2.5">
      {Children.toArray(children).map((tile) => (
        <View key={(tile as ReactElement).key} className={cell}>
          {tile}
        </View>
      ))}
    </View>
  );
}

export function Tile({
  figure,
  caption,
  tone,
}: {
  figure: string;
  caption: string;
  tone: keyof typeof TINTS;
}): ReactElement {
  return (
    <View accessible className={cn("grow justify-center rounded-card px-2 py-3", TINTS[tone])}>
      <Text variant={figure.length > ROOMY_FIGURE ? "label" : "heading"} tone={tone} align="center" figures>
        {figure}
      </Text>
      <Text variant="caption" tone="quiet" align="center">
        {caption}
      </Text>
    </View>
  );
}

export function Bar({ share, track = true }: { share: number; track?: boolean }): ReactElement {
  return (
    <View aria-hidden className={cn("h-1.5 flex-row rounded-full", track && "bg-raised")}>
      <View
        className={cn("rounded-full bg-accent", share > 0 && "min-w-1.5")}
        style={{ width: `${Math.min(1, share) * 100}%` }}
      />
    </View>
  );
}

/** A rise or a fall, told by an arrow as well as by colour. `size` is the formatted amount. */
export function Change({ amount, size }: { amount: number | null; size: string }): ReactElement {
  const { t } = useLocale();
  if (!amount)
    return (
      <Text variant="caption" tone="quiet" align="end" aria-hidden>
        –
      </Text>
    );
  const direction = amount > 0 ? "up" : "down";
  return (
    <Text variant="caption" tone={direction} align="end" figures aria-label={t(`common.${direction}Label`, { size })}>
      {t(`common.${direction}`, { size })}
    </Text>
  );
}
