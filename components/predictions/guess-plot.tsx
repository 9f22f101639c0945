import type { ReactElement } from "react";
import { View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { cn } from "@/components/ui/cn";
import { signedError } from "@/shared/rules/points";
import { Text } from "../ui/text";
import { Marker } from "./marker";

const TONES = { you: "accent", house: "note", crowd: "quiet" } as const;

export type PlottedGuess = { whose: keyof typeof TONES; usd: number };
type Props = { guesses: PlottedGuess[]; actual: number; final: boolean };

/** The track spans the misses that score: 50% under at its start, to 50% over at its end. The first guess lies on top. */
export function GuessPlot({ guesses, actual, final }: Props): ReactElement {
  const { t, format } = useLocale();
  return (
    <View className="gap-1.5">
      <View aria-hidden className="mx-1.5 h-5 items-center justify-center">
        {["w-full bg-raised", "w-3/4 bg-up/15", "w-1/2 bg-up/20", "w-1/4 bg-up/30"].map((band) => (
          <View key={band} className={cn("absolute h-1.5 rounded-full", band)} />
        ))}
        {[...guesses].reverse().map(({ whose, usd }) => (
          <Marker key={whose} whose={whose} share={0.5 + signedError(usd, actual)} />
        ))}
        {/* Last, or a close guess would hide it. */}
        <View className="h-5 w-[3px] rounded-full bg-text" />
      </View>
      <View className="flex-row items-start justify-between gap-x-3">
        <View className="flex-1 flex-row flex-wrap gap-x-3">
          {guesses.map(({ whose, usd }) => (
            <Text key={whose} variant="caption" tone={TONES[whose]} className="shrink">
              {t(`result.${whose}`, { amount: format.usdShort(usd) })}
            </Text>
          ))}
        </View>
        <Text variant="caption" align="end" className="max-w-[50%]">
          {t(final ? "result.actual" : "result.estimate", { amount: format.usdShort(actual) })}
        </Text>
      </View>
    </View>
  );
}
