import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/row";
import { CardListScreen, Header } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { EmptyState, Loaded } from "@/components/ui/states";
import { useRead } from "@/hooks/use-api";
import { UNSAVED } from "@/hooks/use-office";
import { officeFormat as format, officeText as t } from "@/hooks/use-office-text";
import type { ScreenProps } from "@/lib/device/navigation";
import type { Market } from "@/shared/contracts/catalog";

const MARKETS = (["US", "WW"] as const).map((value) => ({ value, label: t(`charts.market.${value}`) }));

export function ChartsScreen({ navigation }: ScreenProps<"OfficeCharts">): ReactElement {
  const [market, setMarket] = useState<Market>("US");
  const query = useRead("GET /charts/weekends", { query: { market } }, UNSAVED);
  return (
    <CardListScreen
      above={
        <>
          <Header back title={t("charts.title")} />
          <Segmented options={MARKETS} value={market} onChange={setMarket} />
        </>
      }
      data={query.data?.weekends}
      keyExtractor={({ weekendStart }) => weekendStart}
      renderItem={({ item: { weekendStart: weekend } }) => (
        <Row
          title={format.weekend(weekend, true)}
          onPress={() => navigation.push("OfficeChart", { market, weekend })}
        />
      )}
      below={
        <Loaded query={query}>
          {({ weekends }) =>
            !weekends.length && <EmptyState icon="chart" title={t("charts.none")} text={t("charts.noneText")} />
          }
        </Loaded>
      }
      footer={
        <Button label={t("charts.paste")} onPress={() => navigation.push("OfficePaste", { kind: "charts", market })} />
      }
    />
  );
}
