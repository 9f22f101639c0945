import type { ReactElement } from "react";
import { View } from "react-native";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { Icon } from "../ui/icon";
import { Press } from "../ui/press";
import { Text } from "../ui/text";

const LINKS = [
  { screen: "Leaderboard", icon: "table", label: "leaderboard.title" },
  { screen: "Leagues", icon: "league", label: "leagues.title" },
  { screen: "History", icon: "history", label: "history.title" },
  { screen: "Practice", icon: "practice", label: "practice.title" },
] as const;

export function PlayLinks(): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  return (
    <View className="flex-row flex-wrap">
      {LINKS.map(({ screen, icon, label }) => (
        <Press
          key={screen}
          onPress={() => go.navigate(screen)}
          className="min-w-[22%] grow items-center justify-center gap-0.5 px-1"
        >
          <Icon name={icon} size={19} />
          <Text variant="label" tone="quiet" align="center">
            {t(label)}
          </Text>
        </Press>
      ))}
    </View>
  );
}
