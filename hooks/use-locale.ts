import type { TFunction } from "i18next";
import { useSyncExternalStore } from "react";
import { deviceHourCycle } from "@/lib/device/hour-cycle";
import { isMirrored } from "@/lib/i18n/direction";
import { i18n } from "@/lib/i18n/translator";
import { formatFor, type Format } from "@/shared/format";

export type Locale = { t: TFunction; format: Format; language: string; mirrored: boolean };

let last: Locale | undefined;

function currentLocale(): Locale {
  const { language } = i18n;
  const format = formatFor(language, deviceHourCycle());
  if (last?.format !== format) last = { t: i18n.getFixedT(language), format, language, mirrored: isMirrored(language) };
  return last;
}

function onLanguageChange(listener: () => void): () => void {
  i18n.on("languageChanged", listener);
  return () => i18n.off("languageChanged", listener);
}

/** Every text on a screen calls this, so all share one object. */
export function useLocale(): Locale {
  return useSyncExternalStore(onLanguageChange, currentLocale);
}
