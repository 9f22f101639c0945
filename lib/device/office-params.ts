import type { Market } from "@/shared/contracts/catalog";
import type { FeedKind } from "@/shared/contracts/imports";

export type OfficeTab = "week" | "titles" | "players" | "settings";
export type ChartStage = "estimates" | "final";

export type OfficeParams = {
  Office: { tab?: OfficeTab } | undefined;
  OfficePaste: { kind: FeedKind; weekend?: string; stage?: ChartStage; showId?: number };
  OfficeCharts: undefined;
  OfficeChart: { market: Market; weekend: string };
  /** `request` is the key of the players' request that the new title answers. */
  OfficeNewTitle: { kind: "movie" | "tv"; name?: string; year?: number; releaseDate?: string; request?: string };
  OfficeTitle: { id: number };
  OfficeSeason: { id: number; season: number };
  OfficeLog: undefined;
};
