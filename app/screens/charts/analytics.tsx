import type { ReactElement } from "react";
import { View } from "react-native";
import { RunCard } from "@/components/charts/run-card";
import { Header, ListScreen } from "@/components/ui/screen";
import { EmptyState, Loaded } from "@/components/ui/states";
import { useRead } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import type { ScreenProps } from "@/lib/device/navigation";

export function AnalyticsScreen({
  route: {
    params: { market },
  },
}: ScreenProps<"Analytics">): ReactElement {
  const { t } = useLocale();
  const query = useRead("GET /charts/analytics", { query: { market } }, { saved: false });
  return (
    <ListScreen
      data={query.data?.titles}
      keyExtractor={({ titleId }) => String(titleId)}
      renderItem={({ item }) => (
        <View className="px-4 pb-3">
          <RunCard run={item} />
        </View>
      )}
      above={
        <>
          <Header back title={t("analytics.title")} subtitle={t(market === "US" ? "charts.us" : "charts.worldwide")} />
          <Loaded
            query={query}
            missing={<EmptyState icon="chart" title={t("charts.none")} text={t("charts.noneText")} />}
          >
            {() => null}
          </Loaded>
        </>
      }
    />
  );
}
