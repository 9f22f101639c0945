import type { ReactElement } from "react";
import { View } from "react-native";
import { useUser } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { useCurrentWeekend, useRound } from "@/hooks/use-rounds";
import { useHasPassed } from "@/hooks/use-time";
import { dotted } from "@/lib/i18n/phrases";
import { addWeeks, lastLock } from "@/shared/rules/weekends";
import { Card } from "../ui/card";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

/** The way to a locked weekend's result, for a player who took part. */
export function ResultCard({ weekend }: { weekend: string }): ReactElement | null {
  const { t, format } = useLocale();
  const go = useGo();
  const { prediction, result, house, held } = useRound(weekend, useUser() !== null).data ?? {};
  if (!prediction) return null;
  const points = prediction.points ?? prediction.provisional?.points;
  const stage = points === undefined ? "awaited" : result?.final ? "title" : "provisionalTitle";
  const housePoints = house?.points ?? null;
  const measure =
    result?.week && result.week.total > 1
      ? t("result.rankOf", { rank: result.week.rank, total: result.week.total })
      : housePoints !== null && t("result.house", { amount: format.number(housePoints) });
  return (
    <Card onPress={() => go.push("Result", { weekend })} className="flex-row items-center gap-3 py-1">
      {points !== undefined && (
        <Text variant="title" tone="accent" figures>
          {format.number(points)}
        </Text>
      )}
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="strong" className="shrink">
          {t(`result.${held ? "checking" : stage}`)}
        </Text>
        <Text variant="caption" tone="quiet" className="shrink">
          {dotted(format.weekend(weekend), measure)}
        </Text>
      </View>
      <Icon name="forward" tone="quiet" size={18} />
    </Card>
  );
}

/** This weekend's result once the player's prediction has locked, and until then the last one. */
export function LatestResult(): ReactElement {
  const current = useCurrentWeekend();
  const round = useRound(current).data;
  const locked = useHasPassed(round?.lockAt ?? lastLock(current).toISOString());
  return <ResultCard weekend={locked && round?.prediction ? current : addWeeks(current, -1)} />;
}
