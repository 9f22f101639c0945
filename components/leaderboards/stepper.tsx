import type { ReactElement } from "react";
import { View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { IconButton } from "../ui/button";
import { Text } from "../ui/text";

type Props = { label: string; earlier: string | undefined; later: string | undefined; onChange(period: string): void };

/** Steps through weekends or seasons. */
export function Stepper({ label, earlier, later, onChange }: Props): ReactElement {
  const { t } = useLocale();
  return (
    <View className="min-h-11 flex-row items-center">
      <View className="w-11">
        {earlier && <IconButton icon="back" label={t("leaderboard.earlier")} onPress={() => onChange(earlier)} />}
      </View>
      <Text variant="strong" align="center" className="flex-1">
        {label}
      </Text>
      <View className="w-11">
        {later && <IconButton icon="forward" label={t("leaderboard.later")} onPress={() => onChange(later)} />}
      </View>
    </View>
  );
}
