import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { deviceHourCycle } from "@/lib/device/hour-cycle";
import { formatFor, type Format } from "@/shared/format";
import { isRightToLeft } from "@/shared/rules/languages";

export type Locale = { t: TFunction; format: Format; language: string; mirrored: boolean };

export function useLocale(): Locale {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return { t, format: formatFor(language, deviceHourCycle()), language, mirrored: isRightToLeft(language) };
}
