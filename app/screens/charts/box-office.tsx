import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { ChartRow } from "@/components/charts/chart-row";
import { IconButton } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Header, CardListScreen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { EmptyState, Loaded } from "@/components/ui/states";
import { useRead } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { usePremium } from "@/hooks/use-premium";
import { useViewer } from "@/hooks/use-time";
import type { ScreenProps } from "@/lib/device/navigation";
import { dotted } from "@/lib/i18n/phrases";
import type { Market } from "@/shared/contracts/catalog";
import { yearOf } from "@/shared/rules/calendar";

type Props = { market: Market; weekend?: string; onMarket(market: Market): void; children?: ReactNode };

function Chart({ market, weekend, onMarket, children }: Props): ReactElement {
  const { t, format } = useLocale();
  const go = useGo();
  const thisYear = useViewer().now.getUTCFullYear();
  const query = useRead("GET /charts", { query: { market, weekend } }, { saved: !weekend });
  const chart = query.data;
  const rows = chart?.rows ?? [];
  return (
    <CardListScreen
      data={rows}
      keyExtractor={({ titleId }) => String(titleId)}
      renderItem={({ item }) => <ChartRow row={item} topGross={rows[0]?.weekendGross ?? 0} />}
      above={
        <>
          <Header
            back={weekend !== undefined}
            title={t("charts.title")}
            subtitle={
              chart
                ? dotted(
                    format.weekend(chart.weekendStart, yearOf(chart.weekendStart) !== thisYear),
                    t(chart.final ? "charts.final" : "charts.estimates"),
                  )
                : t(weekend ? "archive.title" : "charts.latest")
            }
            actions={<IconButton icon="search" label={t("search.title")} onPress={() => go.push("Search")} />}
          />
          <Segmented
            value={market}
            onChange={onMarket}
            options={[
              { value: "US", label: t("charts.us") },
              { value: "WW", label: t("charts.worldwide") },
            ]}
          />
          {children}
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

export function BoxOfficeScreen(): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const { gate } = usePremium();
  const [market, setMarket] = useState<Market>("US");
  return (
    <Chart market={market} onMarket={setMarket}>
      <View className="-my-1 flex-row gap-2">
        <Chip label={t("archive.title")} onPress={() => go.push("Archive", { market })} />
        <Chip label={t("analytics.title")} onPress={() => gate(() => go.push("Analytics", { market }))} />
      </View>
    </Chart>
  );
}

export function PastChartScreen({ route: { params }, navigation }: ScreenProps<"Chart">): ReactElement {
  return <Chart {...params} onMarket={(market) => navigation.setParams({ market })} />;
}
