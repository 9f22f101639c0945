import type { ReactElement } from "react";
import { useLocale } from "@/hooks/use-locale";
import { Card } from "../ui/card";
import { ColumnChart, DateAxis } from "../ui/column-chart";
import { Text } from "../ui/text";

export function PointsChart({ weeks }: { weeks: { weekendStart: string; points: number }[] }): ReactElement {
  const { t, format } = useLocale();
  return (
    <Card className="gap-2">
      <Text variant="label" tone="quiet">
        {t("history.pointsByWeek")}
      </Text>
      <ColumnChart
        height={96}
        columns={weeks.map(({ weekendStart, points }) => ({
          weekendStart,
          size: points,
          figure: format.number(points),
        }))}
      />
      <DateAxis weekends={weeks.map(({ weekendStart }) => weekendStart)} />
    </Card>
  );
}
