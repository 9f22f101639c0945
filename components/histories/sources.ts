import type { TFunction } from "i18next";
import { dotted } from "@/lib/i18n/phrases";
import type { HistorySource } from "@/shared/contracts/histories";

export const SERVICE_NAMES = { letterboxd: "Letterboxd", trakt: "Trakt", tvtime: "TV\u00a0Time", imdb: "IMDb" };

export function sourceNames(sources: HistorySource[], t: TFunction): string {
  return dotted(...sources.map((source) => (source === "own" ? t("imports.own") : SERVICE_NAMES[source])));
}
