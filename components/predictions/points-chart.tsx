import type { ReactElement } from "react";
import { View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { Card } from "../ui/card";
import { Text } from "../ui/text";

const MOST_WEEKS = 10;
const TALLEST = 96;

/** The latest weeks, oldest first. */
export function PointsChart({ weeks }: { weeks: { weekendStart: string; points: number }[] }): ReactElement {
  const { t, format } = useLocale();
  const shown = weeks.slice(-MOST_WEEKS);
  const best = Math.max(1, ...shown.map(({ points }) => points));
  const ends = new Set([shown[0], shown.at(-1)]);
  return (
    <Card className="gap-2">
      <Text variant="label" tone="quiet">
        {t("history.pointsByWeek")}
      </Text>
      <View className="flex-row items-end gap-1.5">
        {shown.map(({ weekendStart, points }) => (
          <View
            key={weekendStart}
            accessible
            role="img"
            aria-label={`${format.weekend(weekendStart)}: ${format.number(points)}`}
            className="flex-1 items-center gap-1"
          >
            <Text variant="micro" align="center" allowFontScaling={false}>
              {format.number(points)}
            </Text>
            <View
              className="w-full max-w-12 rounded-t-md bg-accent"
              style={{ height: Math.max(2, (TALLEST * points) / best) }}
            />
          </View>
        ))}
      </View>
      <View className="flex-row justify-between">
        {[...ends].map(
          (week) =>
            week && (
              <Text key={week.weekendStart} variant="caption" tone="quiet">
                {format.date(week.weekendStart, "short")}
              </Text>
            ),
        )}
      </View>
    </Card>
  );
}
