import type { ReactElement } from "react";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import type { Run } from "@/shared/contracts/catalog";
import { Card } from "../ui/card";
import { ColumnChart, DateAxis } from "../ui/column-chart";
import { Poster } from "../ui/picture";
import { Row } from "../ui/row";
import { Text } from "../ui/text";

export function RunCard({ run: { titleId: id, name, posterPath, weeks } }: { run: Run }): ReactElement {
  const { t, format } = useLocale();
  const go = useGo();
  const grosses = weeks.map(({ weekendStart, weekendGross }) => ({
    weekendStart,
    size: weekendGross,
    figure: format.number(Math.round(weekendGross / 1e5) / 10),
  }));
  const changes = weeks.map(({ weekendStart, changePct }) => ({
    weekendStart,
    // An expansion's rise of thousands of percent would flatten every drop.
    size: Math.min(100, Math.abs(changePct ?? 0)),
    figure: changePct === null ? "–" : format.percent(changePct / 100),
    className: changePct === null ? "bg-line" : changePct > 0 ? "bg-up" : "bg-down",
  }));
  return (
    <Card className="gap-2 pt-1">
      <Row
        title={name}
        start={<Poster title={{ id, name, posterPath }} width={32} />}
        onPress={() => go.push("Title", { id })}
      />
      <Text variant="label" tone="quiet">
        {t("analytics.curve")}
      </Text>
      <ColumnChart height={80} columns={grosses} />
      {weeks.some(({ changePct }) => changePct !== null) && (
        <>
          <Text variant="label" tone="quiet">
            {t("analytics.drop")}
          </Text>
          <ColumnChart height={32} columns={changes} />
        </>
      )}
      <DateAxis weekends={weeks.map(({ weekendStart }) => weekendStart)} />
    </Card>
  );
}
