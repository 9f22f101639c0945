import type { Market } from "@/shared/contracts/catalog";
import type { Message } from "@/shared/contracts/notifications";
import type { VoidReason } from "@/shared/contracts/predictions";
import { formatFor } from "@/shared/format";
import { viewerDate, type Airing } from "@/shared/rules/episodes";
import type { Account } from "../accounts/service";
import { translatorFor } from "@/server/base/i18n";

/** Episodes go by number and never by name, which could be a spoiler. */
type EpisodeNews = { showId: number; show: string; season: number; number: number | null; count: number };

type TitleNews = { titleId: number; name: string };

export type Notice =
  | { kind: "reminder"; details: { weekend: string } }
  | { kind: "result" | "correction"; details: { weekend: string; points?: number; earlierPoints?: number } }
  | { kind: "void"; details: { weekend: string; film: string; titleId?: number; reason: VoidReason } }
  | { kind: "episodeAired"; details: EpisodeNews & { timed: boolean } }
  | { kind: "episodeMoved"; details: EpisodeNews & Airing }
  | { kind: "release"; details: TitleNews }
  | { kind: "streaming"; details: TitleNews & { service: string } }
  | { kind: "milestone"; details: TitleNews & { market: Market; usd: number } };

type Wording = Pick<Message, "title" | "body" | "link">;

export function titleIdOf({ details }: Notice): number | undefined {
  return "showId" in details ? details.showId : "titleId" in details ? details.titleId : undefined;
}

/** `ownName` is what the title is called in the reader's language. */
export function wordingOf({ kind, details }: Notice, reader: Account, ownName?: string | null): Wording {
  const aboutTitle = ({ titleId, name }: TitleNews, body: string): Wording => ({
    title: ownName ?? name,
    body,
    link: `/title/${titleId}`,
  });
  const t = translatorFor(reader.language);
  switch (kind) {
    case "reminder":
      return {
        title: t("notice.reminderTitle"),
        body: t("notice.reminderBody", details),
        link: `/play?weekend=${details.weekend}`,
      };
    case "result":
    case "correction": {
      const { weekend, points = 0, earlierPoints: earlier = 0 } = details;
      const body =
        kind === "result"
          ? t("notice.resultBody", { weekend, count: points })
          : t("notice.correctionBody", { weekend, points, earlier });
      return { title: t(`notice.${kind}Title`), body, link: `/play/result/${details.weekend}` };
    }
    case "void":
      return {
        title: t("notice.voidTitle", { ...details, film: ownName ?? details.film }),
        body: t(`notice.void.${details.reason}`, { ...details, film: ownName ?? details.film }),
        link: `/play?weekend=${details.weekend}`,
      };
    case "release":
      return aboutTitle(details, t("notice.release"));
    case "streaming":
      return aboutTitle(details, t("notice.streaming", details));
    case "milestone":
      return aboutTitle(
        details,
        t(`notice.milestone.${details.market}`, { amount: formatFor(reader.language).usdShort(details.usd) }),
      );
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
      return aboutTitle({ titleId: details.showId, name: details.show }, body);
    }
  }
}
