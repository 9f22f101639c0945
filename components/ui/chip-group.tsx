import type { ReactElement } from "react";
import { View } from "react-native";
import { Chip } from "./chip";

type Props<T> = {
  values: readonly T[];
  labelOf(value: NoInfer<T>): string;
  isSelected(value: NoInfer<T>): boolean;
  onPress(value: NoInfer<T>): void;
};

export function ChipGroup<T extends string>({ values, labelOf, isSelected, onPress }: Props<T>): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {values.map((value) => (
        <Chip key={value} label={labelOf(value)} selected={isSelected(value)} onPress={() => onPress(value)} />
      ))}
    </View>
  );
}
