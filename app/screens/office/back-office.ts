import type { OfficeParams } from "@/lib/device/office-params";
import { ChartScreen } from "./chart";
import { ChartsScreen } from "./charts";
import { LogScreen } from "./log";
import { NewTitleScreen } from "./new-title";
import { OfficeScreen } from "./office";
import { PasteScreen } from "./paste";
import { SeasonScreen } from "./season";
import { TitleScreen } from "./title";

export const SCREENS = {
  Office: OfficeScreen,
  OfficePaste: PasteScreen,
  OfficeCharts: ChartsScreen,
  OfficeChart: ChartScreen,
  OfficeNewTitle: NewTitleScreen,
  OfficeTitle: TitleScreen,
  OfficeSeason: SeasonScreen,
  OfficeLog: LogScreen,
} satisfies Record<keyof OfficeParams, unknown>;
