import type { ReactElement } from "react";
import { View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { cn } from "@/components/ui/cn";
import { signedError } from "@/shared/rules/points";
import { Text } from "../ui/text";

/** The track spans the misses that score: 50% under at its start, to 50% over at its end. */
function place(usd: number, actual: number): `${number}%` {
  return `${Math.min(100, Math.max(0, 50 + 100 * signedError(usd, actual)))}%`;
}

function Dot({ at, className }: { at: `${number}%`; className: string }): ReactElement {
  return (
    <View className="absolute inset-x-0 flex-row">
      <View style={{ width: at }} />
      <View className={cn("-ms-2 size-4 rounded-full border-2 border-card", className)} />
    </View>
  );
}

type Props = { guess: number; actual: number; crowd: number | undefined; final: boolean };

export function GuessPlot({ guess, actual, crowd, final }: Props): ReactElement {
  const { t, format } = useLocale();
  return (
    <View className="gap-1.5">
      <View aria-hidden className="mx-1.5 h-5 items-center justify-center">
        {["w-full bg-raised", "w-3/4 bg-up/15", "w-1/2 bg-up/20", "w-1/4 bg-up/30"].map((band) => (
          <View key={band} className={cn("absolute h-1.5 rounded-full", band)} />
        ))}
        <View className="h-5 w-[3px] rounded-full bg-text" />
        {crowd !== undefined && <Dot at={place(crowd, actual)} className="bg-note" />}
        <Dot at={place(guess, actual)} className="bg-accent" />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" tone="accent">
          {t("result.you", { amount: format.usdShort(guess) })}
        </Text>
        {crowd !== undefined && (
          <Text variant="caption" tone="note">
            {t("result.crowd", { amount: format.usdShort(crowd) })}
          </Text>
        )}
        <Text variant="caption">
          {t(final ? "result.actual" : "result.estimate", { amount: format.usdShort(actual) })}
        </Text>
      </View>
    </View>
  );
}
