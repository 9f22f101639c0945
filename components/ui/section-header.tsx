import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "./button";
import { Text } from "./text";

type Props = { title: string; note?: string; action?: { label: string; onPress(): void } };

export function SectionHeader({ title, note, action }: Props): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-1">
      <Text role="heading" aria-level={2} variant="heading" className="shrink">
        {title}
      </Text>
      {note && (
        <Text variant="caption" tone="quiet">
          {note}
        </Text>
      )}
      {action && <Button kind="plain" className="-my-2.5 -me-2" {...action} />}
    </View>
  );
}
