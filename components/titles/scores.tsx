import type { ReactElement } from "react";
import { View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import type { Title } from "@/shared/contracts/catalog";
import { Tiles } from "../ui/figures";
import { Text } from "../ui/text";

export function Scores({ ratings }: Pick<Title, "ratings">): ReactElement {
  const { t, format } = useLocale();
  const { criticA = null, criticB = null, criticC = null, audience = null } = ratings ?? {};
  const scores = [
    [ratings?.criticAName, criticA],
    [ratings?.criticBName, criticB !== null && format.percent(criticB / 100)],
    [ratings?.criticCName, criticC !== null && format.number(criticC)],
    [t("title.audience"), audience !== null && format.number(audience)],
  ].filter(([, figure]) => figure);
  if (scores.length === 0) return <Text tone="quiet">{t("title.noScores")}</Text>;
  return (
    <Tiles>
      {scores.map(([source, figure], at) => (
        <View key={at} accessible testID="score" className="grow rounded-card border border-line bg-card px-1 py-2">
          <Text variant="strong" align="center" figures className="font-bold">
            {figure}
          </Text>
          <Text variant="micro" tone="quiet" align="center">
            {source}
          </Text>
        </View>
      ))}
    </Tiles>
  );
}
