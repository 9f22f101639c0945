import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { usePalette } from "@/hooks/use-palette";
import { cn } from "./cn";
import { Icon, type IconName } from "./icon";
import { Press } from "./press";
import { Text } from "./text";

const KINDS = {
  primary: { surface: "bg-accent", tone: "on-accent" },
  secondary: { surface: "bg-raised", tone: "text" },
  plain: { surface: "min-h-11 px-2", tone: "accent" },
  danger: { surface: "bg-raised", tone: "down" },
} as const;

type Props = {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
};

export function Button({ label, onPress, kind = "primary", disabled, busy, className }: Props): ReactElement {
  const { surface, tone } = KINDS[disabled && kind === "primary" ? "secondary" : kind];
  const palette = usePalette();
  return (
    <Press
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      className={cn(
        "min-h-12 flex-row items-center justify-center gap-2 rounded-control px-4 py-2",
        surface,
        className,
      )}
    >
      {busy && <ActivityIndicator color={palette[tone]} />}
      <Text variant="strong" tone={disabled ? "quiet" : tone} align="center" className="shrink font-bold">
        {label}
      </Text>
    </Press>
  );
}

export function IconButton({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }): ReactElement {
  return (
    <Press aria-label={label} onPress={onPress}>
      <View className="size-11 items-center justify-center rounded-full bg-raised">
        <Icon name={icon} />
      </View>
    </Press>
  );
}
