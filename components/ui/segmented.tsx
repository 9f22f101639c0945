import type { ReactElement } from "react";
import { View } from "react-native";
import { cn } from "./cn";
import { Press } from "./press";
import { Text } from "./text";

type Props<T> = { options: { value: NoInfer<T>; label: string }[]; value: T; onChange(value: NoInfer<T>): void };

export function Segmented<T extends string>({ options, value, onChange }: Props<T>): ReactElement {
  return (
    <View role="tablist" className="flex-row flex-wrap rounded-control bg-raised">
      {options.map((option) => (
        <Press
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          className="max-w-full grow p-1"
          style={{ minWidth: `${options.length === 2 ? 50 : 80 / options.length}%` }}
        >
          <View className={cn("grow justify-center rounded-[11px] px-2", option.value === value && "bg-card")}>
            <Text variant="strong" align="center" tone={option.value === value ? "text" : "quiet"}>
              {option.label}
            </Text>
          </View>
        </Press>
      ))}
    </View>
  );
}
