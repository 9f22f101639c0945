import type { ReactElement } from "react";
import { View } from "react-native";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { dotted } from "@/lib/i18n/phrases";
import type { ChartRow as Figures } from "@/shared/contracts/catalog";
import { Bar, Change } from "../ui/figures";
import { Poster } from "../ui/picture";
import { Row } from "../ui/row";
import { Text } from "../ui/text";

export function ChartRow({ row, topGross }: { row: Figures; topGross: number }): ReactElement {
  const { t, format } = useLocale();
  const go = useGo();
  const { rank, titleId: id, name, posterPath, weekendGross, totalGross, weekNo, changePct } = row;
  return (
    <Row
      title={name}
      detail={dotted(
        weekNo && t("charts.week", { number: weekNo }),
        totalGross && t("charts.total", { amount: format.usdShort(totalGross) }),
      )}
      onPress={() => go.push("Title", { id })}
      start={
        <View className="flex-row items-center gap-2">
          <Text
            variant="strong"
            tone={rank === 1 ? "accent" : "quiet"}
            align="center"
            figures
            className="min-w-5 font-bold"
          >
            {format.number(rank)}
          </Text>
          <Poster title={{ id, name, posterPath }} width={38} />
        </View>
      }
      end={
        <View className="min-w-16">
          <Text variant="strong" align="end" figures className="font-bold">
            {format.usdShort(weekendGross)}
          </Text>
          {weekNo === 1 && changePct === null ? (
            <Text variant="caption" tone="note" align="end">
              {t("charts.new")}
            </Text>
          ) : (
            <Change amount={changePct} size={format.percent(Math.abs(changePct ?? 0) / 100)} />
          )}
        </View>
      }
    >
      <View className="mt-1">
        <Bar share={weekendGross / (topGross || 1)} track={false} />
      </View>
    </Row>
  );
}
