export const LANGUAGES = ["en", "es", "fr", "de", "it", "pt", "ru", "tr", "ar", "hi", "ja", "ko", "zh"] as const;
export type Language = (typeof LANGUAGES)[number];

/** Plain `ar` gives Latin digits, so Arabic names its digits and calendar. */
export function formatLocale(language: string): string {
  return language === "ar" ? "ar-u-ca-gregory-nu-arab" : language;
}

export function isRightToLeft(language: string): boolean {
  return language === "ar";
}

/** A dot, except in Arabic, whose zero looks like one. */
export function factSeparator(language: string): string {
  return language === "ar" ? "|" : "·";
}

/** The facts that are there, on one line. */
export function joinFacts(facts: (string | false | null | undefined)[], language: string): string {
  return facts.filter(Boolean).join(` ${factSeparator(language)} `);
}
