import type { ReactElement } from "react";
import { PlayersTab } from "@/components/office/players-tab";
import { SettingsTab } from "@/components/office/settings-tab";
import { TitlesTab } from "@/components/office/titles/titles-tab";
import { ThisWeek } from "@/components/office/week/this-week";
import { Header, Screen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { officeFormat as format, officeText as t } from "@/hooks/use-office-text";
import { useViewer } from "@/hooks/use-time";
import type { ScreenProps } from "@/lib/device/navigation";
import type { OfficeTab } from "@/lib/device/office-params";
import { localDate } from "@/shared/rules/calendar";

const TABS = { week: ThisWeek, titles: TitlesTab, players: PlayersTab, settings: SettingsTab };
const OPTIONS = (Object.keys(TABS) as OfficeTab[]).map((value) => ({ value, label: t(`shell.tabs.${value}`) }));

export function OfficeScreen({ route, navigation }: ScreenProps<"Office">): ReactElement {
  const { now, timeZone } = useViewer();
  const tab = OPTIONS.find(({ value }) => value === route.params?.tab)?.value ?? "week";
  const Tab = TABS[tab];
  return (
    <Screen>
      <Header back title={t("shell.title")} subtitle={format.date(localDate(now, timeZone), "day")} />
      <Segmented options={OPTIONS} value={tab} onChange={(chosen) => navigation.setParams({ tab: chosen })} />
      <Tab />
    </Screen>
  );
}
