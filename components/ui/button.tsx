import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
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

type IconButtonProps = {
  icon: IconName;
  label: string;
  /** How many unread things lie behind it. */
  count?: number;
  onPress(): void;
};

export function IconButton({ icon, label, count = 0, onPress }: IconButtonProps): ReactElement {
  const { t, format } = useLocale();
  return (
    <Press aria-label={count ? t("common.withUnread", { label, unread: count }) : label} onPress={onPress}>
      <View className="size-11 items-center justify-center rounded-full bg-raised">
        <Icon name={icon} />
      </View>
      {count > 0 && (
        <View className="absolute -end-1 -top-1 min-w-5 items-center rounded-full bg-accent px-1 py-0.5">
          <Text variant="micro" tone="on-accent" figures maxFontSizeMultiplier={1.3} className="font-bold">
            {format.number(count)}
          </Text>
        </View>
      )}
    </Press>
  );
}
