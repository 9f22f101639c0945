import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useLargeText } from "@/hooks/use-large-text";
import { useLocale } from "@/hooks/use-locale";
import { useRoundForm } from "@/hooks/use-prediction-form";
import { useSecondsUntil } from "@/hooks/use-time";
import { useZoneCity } from "@/hooks/use-zone-city";
import { countdown } from "@/lib/i18n/phrases";
import type { Round } from "@/shared/contracts/predictions";
import { factSeparator } from "@/shared/rules/languages";
import { Card } from "../ui/card";
import { Badge } from "../ui/chip";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

export const STATUS_TONES = { unsent: "accent", void: "down", saved: "up" } as const;

function Status({ round }: { round: Round }): ReactElement {
  const { t } = useLocale();
  const { status } = useRoundForm(round);
  return (
    <>
      {status && <Badge label={t(`play.status.${status}`)} tone={STATUS_TONES[status]} />}
      <Icon name="forward" tone="quiet" size={18} />
    </>
  );
}

type Props = { round: Round } & ({ onPress(): void; end?: never } | { onPress?: never; end: ReactNode });

/** With `onPress` it leads to the form, and says how the prediction stands. Above the form it names the weekend. */
export function LockCard({ round, onPress, end }: Props): ReactElement {
  const { t, format, language } = useLocale();
  const largeText = useLargeText();
  const seconds = useSecondsUntil(round.lockAt);
  const zone = useZoneCity(round.timeZone);
  const open = seconds > 0;
  const days = Math.floor(seconds / 86_400);
  const timeLeft = days ? t("play.daysLeft", { days, hours: Math.floor(seconds / 3600) % 24 }) : countdown(t, seconds);
  const awaitsSlate = onPress && open && !round.slateIn;
  return (
    <Card highlighted={open} onPress={onPress} className="flex-row flex-wrap items-center justify-end gap-x-3 py-1.5">
      {!largeText && <Icon name={open ? "clock" : "lock"} tone={open ? "accent" : "quiet"} size={22} />}
      <View className={largeText ? "w-full" : "flex-1"}>
        <View className="flex-row flex-wrap gap-x-1">
          {!onPress && <Text variant="strong">{format.weekend(round.weekendStart)}</Text>}
          {!onPress && <Text aria-hidden>{factSeparator(language)}</Text>}
          <Text variant="strong" figures>
            {open ? t("play.locksIn", { time: timeLeft }) : t("play.locked")}
          </Text>
        </View>
        <Text variant="caption" tone="quiet">
          {awaitsSlate ? t("play.slateAwaited") : t("play.lockMoment", { zone })}
        </Text>
      </View>
      {onPress ? <Status round={round} /> : end}
    </Card>
  );
}
