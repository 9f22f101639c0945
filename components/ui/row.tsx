import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useLargeText } from "@/hooks/use-large-text";
import { Icon } from "./icon";
import { Press } from "./press";
import { Text } from "./text";
import { Toggle } from "./toggle";

type Props = {
  title: string;
  detail?: string | null;
  start?: ReactNode;
  end?: ReactNode;
  children?: ReactNode;
  onPress?(): void;
};

/** A list row. One that can be pressed ends in a chevron, unless it has an end of its own. */
export function Row({ title, detail, start, end, children, onPress }: Props): ReactElement {
  const largeText = useLargeText();
  const classes = "min-h-14 flex-row items-center gap-3 py-2.5";
  const content = (
    <>
      {start}
      <View className="flex-1">
        <Text variant="strong" numberOfLines={largeText ? 4 : 2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="quiet">
            {detail}
          </Text>
        ) : null}
        {children}
        {largeText && end ? <View className="items-end">{end}</View> : null}
      </View>
      {(largeText ? null : end) ?? (onPress && !end && <Icon name="forward" tone="quiet" size={18} />)}
    </>
  );
  return onPress ? (
    <Press onPress={onPress} className={classes}>
      {content}
    </Press>
  ) : (
    <View className={classes}>{content}</View>
  );
}

export function SwitchRow({
  title,
  detail,
  value,
  onChange,
}: {
  title: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
}): ReactElement {
  return (
    <Press role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <Row title={title} detail={detail} end={<Toggle on={value} />} />
    </Press>
  );
}
