import type { OfficeParams } from "@/lib/device/office-params";

export const OFFICE_PATHS = {
  Office: "office",
  OfficePaste: { path: "office/paste/:kind", parse: { showId: Number } },
  OfficeCharts: "office/charts",
  OfficeChart: { path: "office/charts/:market/:weekend", parse: { edit: Number } },
  OfficeNewTitle: { path: "office/new/:kind", parse: { year: Number } },
  OfficeTitle: { path: "office/titles/:id", parse: { id: Number } },
  OfficeSeason: { path: "office/titles/:id/seasons/:season", parse: { id: Number, season: Number } },
  OfficeLog: "office/log",
} satisfies Record<keyof OfficeParams, unknown>;
