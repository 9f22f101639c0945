import type { ReactElement } from "react";
import { View } from "react-native";
import { cn } from "./cn";
import { Icon, type IconName } from "./icon";
import { Press } from "./press";
import { Text, type Tone } from "./text";

export function Chip({
  label,
  onPress,
  selected,
  icon,
}: {
  label: string;
  onPress(): void;
  selected?: boolean;
  icon?: IconName;
}): ReactElement {
  const tone = selected ? "on-accent" : "text";
  return (
    <Press
      onPress={onPress}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      className="max-w-80 justify-center py-0.5"
    >
      <View
        className={cn(
          "min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5 py-1",
          selected ? "border-accent bg-accent" : "border-line bg-card",
        )}
      >
        {icon && <Icon name={icon} tone={tone} size={15} />}
        <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Press>
  );
}

export function Badge({ label, tone = "text" }: { label: string; tone?: Tone }): ReactElement {
  return (
    <View className="rounded-full bg-raised px-2.5 py-1">
      <Text variant="label" tone={tone} figures maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}
