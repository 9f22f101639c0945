import { airedText, dateText, newsLink } from "@/shared/episode-wording";
import { formatFor, hourCycleOf, type HourCycle } from "@/shared/format";
import type { AiredNews, DateNews } from "@/shared/rules/episode-news";
import { translatorFor } from "@/server/base/i18n";
import type { Reader, Wording } from "./wording-types";

type OfShow = { showId: number; show: string };

export type TvNotice =
  { kind: "episodeAired"; details: OfShow & AiredNews } | { kind: "episodeMoved"; details: OfShow & DateNews };

/** The clock of the reader's device, or else the usual one in their region. */
function clockOf({ hourCycle, region }: Reader): HourCycle {
  if (hourCycle) return hourCycle;
  const { language } = new Intl.Locale("und", { region }).maximize();
  return hourCycleOf(`${language}-${region}`);
}

export function tvWording({ kind, details }: TvNotice, reader: Reader, ownName?: string | null): Wording {
  const { language, timeZone } = reader;
  const voice = { t: translatorFor(language), format: formatFor(language, clockOf(reader)) };
  return {
    title: ownName ?? details.show,
    body: kind === "episodeAired" ? airedText(details, timeZone, voice) : dateText(details, timeZone, voice),
    link: newsLink(details.showId, details),
  };
}
