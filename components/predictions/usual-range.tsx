import type { ReactElement } from "react";
import { View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import type { Forecast } from "@/shared/contracts/forecast";
import { Text } from "../ui/text";
import { Marker } from "./marker";

type Range = NonNullable<Forecast["range"]>;

/** The range is the middle half of the track, on which each doubling is one step. */
function shareAlong(usd: number, { lowUsd, highUsd }: Range): number {
  return 0.25 + (0.5 * Math.log(usd / lowUsd)) / (Math.log(highUsd / lowUsd) || 1);
}

export function UsualRange({ range, guessUsd }: { range: Range; guessUsd: number | null }): ReactElement {
  const { t, format } = useLocale();
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <Text variant="caption" tone="quiet" figures className="shrink">
        {t("play.usual", { low: format.usdRough(range.lowUsd), high: format.usdRough(range.highUsd) })}
      </Text>
      <View aria-hidden className="me-1 h-4 min-w-20 flex-1 items-center justify-center">
        <View className="absolute h-1.5 w-full rounded-full bg-raised" />
        <View className="h-1.5 w-1/2 rounded-full bg-note/50" />
        {guessUsd !== null && <Marker whose="you" share={shareAlong(guessUsd, range)} />}
      </View>
    </View>
  );
}
