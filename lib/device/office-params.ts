import type { Market } from "@/shared/contracts/catalog";
import type { FeedKind } from "@/shared/contracts/imports";

export type OfficeTab = "week" | "titles" | "players" | "settings";
export type ChartStage = "estimates" | "final";

export type OfficeParams = {
  Office: { tab?: OfficeTab } | undefined;
  OfficePaste: {
    kind: FeedKind;
    market?: Market;
    weekend?: string;
    stage?: ChartStage;
    show?: string;
    showId?: number;
  };
  OfficeCharts: undefined;
  /** `edit` is a film whose row opens at once. */
  OfficeChart: { market: Market; weekend: string; edit?: number };
  /** `request` is the key of the players' request that the new title answers. */
  OfficeNewTitle: { kind: "movie" | "tv"; name?: string; year?: number; releaseDate?: string; request?: string };
  OfficeTitle: { id: number };
  OfficeSeason: { id: number; season: number };
  OfficeLog: undefined;
};
