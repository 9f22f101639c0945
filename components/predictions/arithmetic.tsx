import type { ReactElement } from "react";
import { useLocale } from "@/hooks/use-locale";
import { GUESS_POINTS, signedError } from "@/shared/rules/points";
import { CardList } from "../ui/card";
import { Row } from "../ui/row";
import { Sheet } from "../ui/sheet";
import { Text } from "../ui/text";

/** How a guess came to its points, step by step. */
export function Arithmetic({
  name,
  guess,
  actual,
  points,
  onClose,
}: {
  name: string;
  guess: number;
  actual: number;
  points: number;
  onClose(): void;
}): ReactElement {
  const { t, format } = useLocale();
  const miss = Math.abs(signedError(guess, actual));
  const steps = [
    [t("arithmetic.guess"), format.usd(guess)],
    [t("arithmetic.actual"), format.usd(actual)],
    [t("arithmetic.miss"), format.usd(Math.abs(guess - actual))],
    [t("arithmetic.share"), format.percent(miss, 2)],
    [t("arithmetic.sum", { most: GUESS_POINTS, miss: Math.round(miss * 10_000) / 100 }), format.number(points)],
  ] as const;
  return (
    <Sheet title={name} onClose={onClose}>
      <CardList>
        {steps.map(([label, value]) => (
          <Row
            key={label}
            title={label}
            end={
              <Text variant="strong" figures>
                {value}
              </Text>
            }
          />
        ))}
      </CardList>
      <Text variant="caption" tone="quiet">
        {t("arithmetic.rule", { most: GUESS_POINTS })}
      </Text>
    </Sheet>
  );
}
