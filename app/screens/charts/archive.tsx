import type { ReactElement } from "react";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Header, CardListScreen } from "@/components/ui/screen";
import { ChipGroup } from "@/components/ui/chip-group";
import { EmptyState, Loaded } from "@/components/ui/states";
import { useOnline, useRead } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { usePremium } from "@/hooks/use-premium";
import type { ScreenProps } from "@/lib/device/navigation";
import { unique } from "@/shared/lists";

export function ArchiveScreen({
  route: {
    params: { market, year },
  },
  navigation,
}: ScreenProps<"Archive">): ReactElement {
  const { t, format } = useLocale();
  const online = useOnline();
  const { premium, gate } = usePremium();
  const query = useRead("GET /charts/weekends", { query: { market } }, { saved: false });
  const all = (online && query.data?.weekends) || [];
  const years = unique(all.map(({ weekendStart }) => weekendStart.slice(0, 4)));
  // A year is a place to start from, and the list runs on into the years before it.
  const weekends = all.filter(({ weekendStart }) => !year || weekendStart.slice(0, 4) <= year);
  return (
    <CardListScreen
      data={weekends}
      keyExtractor={({ weekendStart }) => weekendStart}
      renderItem={({ item: { weekendStart: weekend, free } }) => {
        const open = (): void => navigation.push("Chart", { market, weekend });
        return (
          <Row
            title={format.weekend(weekend, true)}
            end={free || premium ? undefined : <Icon name="lock" tone="quiet" size={18} />}
            onPress={() => (free ? open() : gate(open))}
          />
        );
      }}
      above={
        <>
          <Header back title={t("archive.title")} subtitle={t(market === "US" ? "charts.us" : "charts.worldwide")} />
          {online ? (
            <Loaded query={query}>
              {() =>
                all.length ? (
                  <ChipGroup
                    values={years}
                    labelOf={(one) => format.plain(Number(one))}
                    isSelected={(one) => one === (year ?? years[0])}
                    onPress={(one) => navigation.setParams({ year: one })}
                  />
                ) : (
                  <EmptyState icon="chart" title={t("charts.none")} text={t("charts.noneText")} />
                )
              }
            </Loaded>
          ) : (
            <EmptyState icon="offline" title={t("archive.offline")} text={t("leaderboard.offlineText")} />
          )}
        </>
      }
    />
  );
}
