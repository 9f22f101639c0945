import type { ReactElement } from "react";
import { View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { useSecondsUntil } from "@/hooks/use-time";
import { countdown, zoneName } from "@/lib/i18n/phrases";
import type { Round } from "@/shared/contracts/predictions";
import { Card } from "../ui/card";
import { Badge } from "../ui/chip";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

export function LockCard({
  round,
  unsent = false,
  onPress,
}: {
  round: Round;
  unsent?: boolean;
  onPress?(): void;
}): ReactElement {
  const { t, format } = useLocale();
  const seconds = useSecondsUntil(round.lockAt);
  const open = seconds > 0;
  return (
    <Card highlighted={open} onPress={onPress} className="flex-row items-center gap-3">
      <Icon name={open ? "clock" : "lock"} tone={open ? "accent" : "quiet"} size={24} />
      <View className="flex-1">
        <Text variant="strong" figures>
          {open ? t("play.locksIn", { time: countdown(t, seconds) }) : t("play.locked")}
        </Text>
        <Text variant="caption" tone="quiet">
          {t("play.lockTime", { time: format.time(round.lockAt, round.timeZone), zone: zoneName(round.timeZone) })}
        </Text>
      </View>
      {unsent && open ? (
        <Badge label={t("play.unsent")} tone="down" />
      ) : (
        round.prediction && <Badge label={t("play.saved")} tone="up" />
      )}
      {onPress && <Icon name="forward" tone="quiet" size={18} />}
    </Card>
  );
}
