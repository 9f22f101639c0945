export const LANGUAGES = ["en", "es", "fr", "de", "it", "pt", "ru", "tr", "ar", "hi", "ja", "ko", "zh"] as const;
export type Language = (typeof LANGUAGES)[number];

/** Plain `ar` gives Latin digits, so Arabic names its digits and calendar. */
export function formatLocale(language: string): string {
  return language === "ar" ? "ar-u-ca-gregory-nu-arab" : language;
}

export function isRightToLeft(language: string): boolean {
  return language === "ar";
}
