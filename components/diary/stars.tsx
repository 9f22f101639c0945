import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { usePalette } from "@/hooks/use-palette";
import { RATINGS } from "@/shared/rules/diary";
import { Press } from "../ui/press";
import { Text } from "../ui/text";

const WHOLE_STARS = [1, 2, 3, 4, 5];

/** `star` counts from 1. */
function FilledStar({ star, rating, size }: { star: number; rating: number; size: number }): ReactElement {
  const { accent } = usePalette();
  const filled = Math.max(0, Math.min(1, rating - star + 1));
  if (Number.isInteger(filled))
    return <Star size={size} color={accent} fill={filled ? accent : "none"} strokeWidth={1.5} />;
  return (
    <View className="flex-row">
      <Star size={size} color={accent} strokeWidth={1.5} />
      <View className="absolute start-0 flex-row overflow-hidden" style={{ width: size * filled }}>
        <View style={{ width: size }}>
          <Star size={size} color={accent} fill={accent} strokeWidth={1.5} />
        </View>
      </View>
    </View>
  );
}

export function Stars({ rating, size }: { rating: number; size: number }): ReactElement {
  const { t } = useLocale();
  return (
    <View accessible role="img" aria-label={t("diary.stars", { rating })} className="flex-row">
      {WHOLE_STARS.map((star) => (
        <FilledStar key={star} star={star} rating={rating} size={size} />
      ))}
    </View>
  );
}

/**
 * Pressing a star gives it whole, and pressing it again takes half off. The buttons below give any rating in one press,
 * and are what a screen reader or a keyboard uses. Pressing the chosen one clears it.
 */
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
      <View aria-hidden className="flex-row gap-2">
        {WHOLE_STARS.map((star) => (
          <Press
            key={star}
            tabIndex={-1}
            testID={`star-${star}`}
            className="flex-1 items-center justify-center"
            onPress={() => onChange(star === value ? star - 0.5 : star)}
          >
            <FilledStar star={star} rating={value ?? 0} size={36} />
          </Press>
        ))}
      </View>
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
