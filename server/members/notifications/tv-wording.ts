import { viewerDate, type Airing } from "@/shared/rules/episodes";
import type { Account } from "../accounts/service";
import { translatorFor } from "@/server/base/i18n";
import type { Wording } from "./wording-types";

/** Episodes go by number and never by name, which could be a spoiler. */
type EpisodeNews = { showId: number; show: string; season: number; number: number | null; count: number };

export type TvNotice =
  | { kind: "episodeAired"; details: EpisodeNews & { timed: boolean } }
  | { kind: "episodeMoved"; details: EpisodeNews & Airing };

export function tvWording({ kind, details }: TvNotice, reader: Account, ownName?: string | null): Wording {
  const t = translatorFor(reader.language);
  switch (kind) {
    case "episodeAired":
    case "episodeMoved": {
      const code = t("tv.code", { season: details.season, number: details.number ?? 0 });
      const what =
        details.count > 1 ? t("notice.drop", { code, episodes: t("tv.episodes", { count: details.count }) }) : code;
      const date = kind === "episodeMoved" && viewerDate(details, reader.timeZone);
      const body =
        kind === "episodeAired"
          ? t(details.timed ? "notice.outNow" : "notice.outToday", { what })
          : date
            ? t("notice.movedTo", { what, date })
            : t("notice.movedToTba", { what });
      return { title: ownName ?? details.show, body, link: `/title/${details.showId}` };
    }
  }
}
