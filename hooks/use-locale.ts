import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { formatFor, type Format } from "@/shared/format";
import { isRightToLeft } from "@/shared/rules/languages";

export type Locale = { t: TFunction; format: Format; language: string; mirrored: boolean };

export function useLocale(): Locale {
  const { t, i18n } = useTranslation();
  return { t, format: formatFor(i18n.language), language: i18n.language, mirrored: isRightToLeft(i18n.language) };
}
