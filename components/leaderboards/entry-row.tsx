import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { useLargeText } from "@/hooks/use-large-text";
import { useLocale } from "@/hooks/use-locale";
import { cn } from "@/components/ui/cn";
import type { LeaderboardEntry } from "@/shared/contracts/leaderboards";
import { isWeekend } from "@/shared/rules/weekends";
import { Change } from "../ui/figures";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

const PODIUM = 3;

export function Avatar({ name, mine }: { name: string; mine?: boolean }): ReactElement {
  return (
    <View
      aria-hidden
      className={cn("size-9 items-center justify-center rounded-full", mine ? "bg-accent" : "bg-raised")}
    >
      <Text
        variant="strong"
        tone={mine ? "on-accent" : "text"}
        maxFontSizeMultiplier={1}
        className="font-bold uppercase"
      >
        {[...name][0]}
      </Text>
    </View>
  );
}

export const EntryRow = memo(function EntryRow({
  entry: { rank, displayName, points, movement, period },
  mine,
  label = displayName,
}: {
  entry: LeaderboardEntry;
  mine: boolean;
  label?: string;
}): ReactElement {
  const { format } = useLocale();
  const largeText = useLargeText();
  return (
    <View accessible className="min-h-14 flex-row items-center gap-3">
      <Text variant="strong" tone={mine || rank <= PODIUM ? "accent" : "quiet"} figures className="min-w-7 font-bold">
        {format.number(rank)}
      </Text>
      {!largeText && <Avatar name={displayName} mine={mine} />}
      <Text variant="strong" tone={mine ? "accent" : "text"} numberOfLines={1} className="min-w-0 flex-1">
        {label}
      </Text>
      {!isWeekend(period) && <Change amount={movement} size={format.number(Math.abs(movement ?? 0))} />}
      <Text variant="strong" align="end" figures className="min-w-10 font-bold">
        {format.number(points)}
      </Text>
    </View>
  );
});

/** The house's line in a table. It has points, and no rank. */
export function HouseRow({ points }: { points: number }): ReactElement {
  const { t, format } = useLocale();
  const largeText = useLargeText();
  return (
    <View accessible testID="house-entry" className="min-h-14 flex-row items-center gap-3">
      <View className="min-w-7" />
      {!largeText && (
        <View className="size-9 items-center justify-center rounded-full bg-note/15">
          <Icon name="home" tone="note" size={18} />
        </View>
      )}
      <Text variant="strong" tone="note" className="flex-1">
        {t("leaderboard.theHouse")}
      </Text>
      <Text variant="strong" tone="note" align="end" figures className="font-bold">
        {format.number(points)}
      </Text>
    </View>
  );
}
