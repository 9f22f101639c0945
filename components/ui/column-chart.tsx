import type { ReactElement } from "react";
import { View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { cn } from "./cn";
import { Text } from "./text";

const MOST_COLUMNS = 10;

type Column = { weekendStart: string; size: number; figure: string; className?: string };

/** A labelled column for each of the latest weekends, oldest first. */
export function ColumnChart({ columns, height }: { columns: Column[]; height: number }): ReactElement {
  const { format } = useLocale();
  const shown = columns.slice(-MOST_COLUMNS);
  const tallest = Math.max(1, ...shown.map(({ size }) => size));
  return (
    <View className="flex-row items-end gap-1.5">
      {shown.map(({ weekendStart, size, figure, className }) => (
        <View
          key={weekendStart}
          accessible
          role="img"
          aria-label={`${format.weekend(weekendStart)}: ${figure}`}
          className="flex-1 items-center gap-1"
        >
          <Text variant="micro" align="center" maxFontSizeMultiplier={1} className="-mx-2">
            {figure}
          </Text>
          <View
            className={cn("w-full max-w-12 rounded-t-md bg-accent", className)}
            style={{ height: Math.max(2, (height * size) / tallest) }}
          />
        </View>
      ))}
    </View>
  );
}

/** The first and last weekend, under a chart. */
export function DateAxis({ weekends }: { weekends: string[] }): ReactElement {
  const { format } = useLocale();
  const shown = weekends.slice(-MOST_COLUMNS);
  return (
    <View className="flex-row justify-between">
      {[...new Set([shown[0], shown.at(-1)])].map(
        (day) =>
          day && (
            <Text key={day} variant="caption" tone="quiet">
              {format.date(day, "short")}
            </Text>
          ),
      )}
    </View>
  );
}
