import { useState, type ReactElement } from "react";
import { ChartRow } from "@/components/charts/chart-row";
import { IconButton } from "@/components/ui/button";
import { CardSlice } from "@/components/ui/card";
import { Header, ListScreen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { EmptyState, Loaded } from "@/components/ui/states";
import { useRead } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { useViewer } from "@/hooks/use-time";
import { dotted } from "@/lib/phrases";
import type { Market } from "@/shared/contracts/catalog";
import { yearOf } from "@/shared/rules/calendar";

export function BoxOfficeScreen(): ReactElement {
  const { t, format } = useLocale();
  const go = useGo();
  const thisYear = useViewer().now.getUTCFullYear();
  const [market, setMarket] = useState<Market>("US");
  const query = useRead("GET /charts", { query: { market } });
  const chart = query.data;
  const rows = chart?.rows ?? [];
  return (
    <ListScreen
      data={rows}
      keyExtractor={({ titleId }) => String(titleId)}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === rows.length - 1}>
          <ChartRow row={item} topGross={rows[0]?.weekendGross ?? 0} />
        </CardSlice>
      )}
      above={
        <>
          <Header
            title={t("charts.title")}
            subtitle={
              chart
                ? dotted(
                    format.weekend(chart.weekendStart, yearOf(chart.weekendStart) !== thisYear),
                    t(chart.final ? "charts.final" : "charts.estimates"),
                  )
                : t("charts.latest")
            }
            actions={<IconButton icon="search" label={t("search.title")} onPress={() => go.push("Search")} />}
          />
          <Segmented
            value={market}
            onChange={setMarket}
            options={[
              { value: "US", label: t("charts.us") },
              { value: "WW", label: t("charts.worldwide") },
            ]}
          />
          <Loaded
            query={query}
            rows={6}
            missing={<EmptyState icon="chart" title={t("charts.none")} text={t("charts.noneText")} />}
          >
            {() => null}
          </Loaded>
        </>
      }
    />
  );
}
