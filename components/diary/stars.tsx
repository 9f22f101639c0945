import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { usePalette } from "@/hooks/use-palette";
import { RATINGS } from "@/shared/rules/diary";
import { Press } from "../ui/press";
import { Text } from "../ui/text";

export function Stars({ rating, size }: { rating: number; size: number }): ReactElement {
  const { t } = useLocale();
  const { accent } = usePalette();
  return (
    <View accessible role="img" aria-label={t("diary.stars", { rating })} className="flex-row">
      {[0, 1, 2, 3, 4].map((at) => (
        <View key={at} className="flex-row">
          <Star size={size} color={accent} strokeWidth={1.5} />
          <View
            className="absolute start-0 flex-row overflow-hidden"
            style={{ width: size * Math.max(0, Math.min(1, rating - at)) }}
          >
            <View style={{ width: size }}>
              <Star size={size} color={accent} fill={accent} strokeWidth={1.5} />
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}

/** A button for each half star, since half of a star is too small for a thumb. Pressing the chosen one clears it. */
export function RatingField({
  value,
  onChange,
}: {
  value: number | null;
  onChange(rating: number | null): void;
}): ReactElement {
  const { t, format } = useLocale();
  return (
    <View role="radiogroup" aria-label={t("diary.rating")} className="gap-2">
      <Stars rating={value ?? 0} size={32} />
      {[RATINGS.slice(0, 5), RATINGS.slice(5)].map((row) => (
        <View key={row[0]} className="flex-row gap-2">
          {row.map((rating) => (
            <Press
              key={rating}
              role="radio"
              aria-checked={rating === value}
              aria-label={t("diary.stars", { rating })}
              onPress={() => onChange(rating === value ? null : rating)}
              className={`flex-1 justify-center rounded-control ${rating === value ? "bg-accent" : "bg-raised"}`}
            >
              <Text variant="strong" align="center" tone={rating === value ? "on-accent" : "text"}>
                {format.number(rating)}
              </Text>
            </Press>
          ))}
        </View>
      ))}
    </View>
  );
}
