import { useState, type ReactElement } from "react";
import { ChartActions } from "@/components/office/charts/chart-actions";
import { RowSheet } from "@/components/office/charts/row-sheet";
import { IconButton } from "@/components/ui/button";
import { Row } from "@/components/ui/row";
import { CardListScreen, Header } from "@/components/ui/screen";
import { EmptyState, Loaded, Notice } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useRead } from "@/hooks/use-api";
import { UNSAVED } from "@/hooks/use-office";
import { officeFormat as format, officeText as t } from "@/hooks/use-office-text";
import type { ScreenProps } from "@/lib/device/navigation";
import type { PublishedChart, PublishedRow } from "@/shared/contracts/chart-edits";

function ChartLine({ row, onPress }: { row: PublishedRow; onPress(): void }): ReactElement {
  const rank = (
    <Text tone="quiet" figures className="min-w-6">
      {format.plain(row.rank)}
    </Text>
  );
  return (
    <Row
      start={rank}
      title={row.name}
      detail={row.totalGross ? t("charts.total", { gross: format.usd(row.totalGross) }) : null}
      end={<Text figures>{format.usd(row.weekendGross)}</Text>}
      onPress={onPress}
    />
  );
}

export function ChartScreen({ route, navigation }: ScreenProps<"OfficeChart">): ReactElement {
  const { market, weekend, edit } = route.params;
  const params = { market, weekend };
  const query = useRead("GET /admin/charts/{market}/{weekend}", { params }, UNSAVED);
  const [sheet, setSheet] = useState<"add" | "actions" | "revert" | null>(null);
  const chart = query.data?.chart;
  const stage = chart?.final === false ? "estimates" : "final";
  const paste = {
    label: t("charts.paste"),
    onPress: () => navigation.push("OfficePaste", { kind: "charts", stage, ...params }),
  };

  function close(): void {
    setSheet(null);
    navigation.setParams({ edit: undefined });
  }
  function summary({ previous, players }: PublishedChart): ReactElement {
    const text = players ? t("charts.tapScored", { count: players }) : t("charts.tap");
    if (chart) return <Notice icon="edit" text={text} action={{ ...paste, label: t("charts.pasteAgain") }} />;
    const putBack = { label: t("charts.undelete"), onPress: () => setSheet("revert") };
    return (
      <EmptyState
        icon="chart"
        title={t("charts.missing")}
        text={t(previous ? "charts.deletedText" : "charts.noneText")}
        action={previous ? putBack : paste}
      />
    );
  }

  const actions = chart && (
    <>
      <IconButton icon="add" label={t("charts.addRow")} onPress={() => setSheet("add")} />
      <IconButton icon="more" label={t("charts.actions")} onPress={() => setSheet("actions")} />
    </>
  );
  const subtitle = [t(`charts.market.${market}`), chart && t(`paste.stage.${stage}`)].filter(Boolean).join(" · ");
  return (
    <>
      <CardListScreen
        above={
          <>
            <Header
              back
              title={query.data ? format.weekend(weekend) : t("charts.title")}
              subtitle={subtitle}
              actions={actions}
            />
            <Loaded query={query}>{summary}</Loaded>
          </>
        }
        data={chart?.rows}
        keyExtractor={({ titleId }) => String(titleId)}
        renderItem={({ item }) => <ChartLine row={item} onPress={() => navigation.setParams({ edit: item.titleId })} />}
      />
      {chart && (edit || sheet === "add") ? (
        <RowSheet chart={params} rows={chart.rows} titleId={edit ?? null} onClose={close} />
      ) : null}
      {query.data && (sheet === "actions" || sheet === "revert") && (
        <ChartActions
          params={params}
          published={query.data}
          first={sheet === "revert" ? sheet : undefined}
          onClose={close}
        />
      )}
    </>
  );
}
