import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useAction } from "@/hooks/use-api";
import { officeText as t } from "@/hooks/use-office-text";
import { api } from "@/lib/api/client";
import { refresh } from "@/lib/api/queries";
import { outlastingDoubleTap } from "@/lib/device/double-tap";
import type { Report } from "@/shared/contracts/players";
import { MAX_LEAGUE_NAME_LENGTH } from "@/shared/rules/players";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { SectionHeader } from "../ui/section-header";
import { Sheet } from "../ui/sheet";
import { Text } from "../ui/text";
import { LineForm } from "./line-form";
import { PlayerSheet } from "./player-sheet";

function LeagueSheet({ id, name, onClose }: { id: number; name: string; onClose(): void }): ReactElement {
  async function rename(typed: string): Promise<void> {
    await api("PATCH /admin/leagues/{id}", { params: { id }, body: { name: typed } });
    onClose();
    await refresh();
  }

  return (
    <Sheet title={t("reports.renameLeague")} onClose={onClose}>
      <LineForm label={t("players.rename.label")} maxLength={MAX_LEAGUE_NAME_LENGTH} initial={name} onSave={rename} />
    </Sheet>
  );
}

function ReportCard({ report: { named, name, count, player } }: { report: Report }): ReactElement {
  const [acting, setActing] = useState(false);
  const close = (): void => setActing(false);
  const keeping = useAction(async () => {
    await outlastingDoubleTap(api("POST /admin/reports/dismiss", { body: named }));
    await refresh();
  });
  return (
    <Card highlighted className="gap-2" testID="report">
      <View>
        <Text variant="strong">{name}</Text>
        <Text variant="caption" tone="quiet">
          {t(player ? "reports.ofPlayer" : "reports.ofLeague", { count })}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button label={t(player ? "reports.act" : "reports.renameLeague")} onPress={() => setActing(true)} />
        <Button
          kind="secondary"
          className="border border-line bg-card"
          label={t("reports.keep")}
          busy={keeping.isPending}
          onPress={() => keeping.mutate()}
        />
      </View>
      {acting && player && <PlayerSheet player={player} onClose={close} />}
      {acting && "leagueId" in named && <LeagueSheet id={named.leagueId} name={name} onClose={close} />}
    </Card>
  );
}

export function ReportedNames({ reports }: { reports: Report[] }): ReactElement | null {
  if (!reports.length) return null;
  return (
    <>
      <SectionHeader title={t("reports.title", { count: reports.length })} />
      {reports.map((report) => (
        <ReportCard key={JSON.stringify(report.named)} report={report} />
      ))}
    </>
  );
}
