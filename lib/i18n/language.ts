import { systemSettings } from "@/lib/device/system-settings";
import en from "@/locales/en.json";

import type { Language } from "@/shared/rules/languages";
import { applyDirection } from "./direction";
import { queryClient, refresh } from "@/lib/api/queries";
import { useSession } from "@/lib/device/session";
import { storedState } from "@/lib/device/stored";
import { i18n } from "./translator";

/** Each under its own name. Only English is in the first download. */
export const APP_LANGUAGES = {
  en: {
    name: "English",
    load: async () => ({ default: en }),
    countries: () => import("i18n-iso-countries/langs/en.json"),
  },
  es: {
    name: "Español",
    load: () => import("@/locales/es.json"),
    countries: () => import("i18n-iso-countries/langs/es.json"),
  },
  fr: {
    name: "Français",
    load: () => import("@/locales/fr.json"),
    countries: () => import("i18n-iso-countries/langs/fr.json"),
  },
  de: {
    name: "Deutsch",
    load: () => import("@/locales/de.json"),
    countries: () => import("i18n-iso-countries/langs/de.json"),
  },
  it: {
    name: "Italiano",
    load: () => import("@/locales/it.json"),
    countries: () => import("i18n-iso-countries/langs/it.json"),
  },
  pt: {
    name: "Português",
    load: () => import("@/locales/pt.json"),
    countries: () => import("i18n-iso-countries/langs/pt.json"),
  },
  ru: {
    name: "Русский",
    load: () => import("@/locales/ru.json"),
    countries: () => import("i18n-iso-countries/langs/ru.json"),
  },
  tr: {
    name: "Türkçe",
    load: () => import("@/locales/tr.json"),
    countries: () => import("i18n-iso-countries/langs/tr.json"),
  },
  ar: {
    name: "العربية",
    load: () => import("@/locales/ar.json"),
    countries: () => import("i18n-iso-countries/langs/ar.json"),
  },
  hi: {
    name: "हिन्दी",
    load: () => import("@/locales/hi.json"),
    countries: () => import("i18n-iso-countries/langs/hi.json"),
  },
  ja: {
    name: "日本語",
    load: () => import("@/locales/ja.json"),
    countries: () => import("i18n-iso-countries/langs/ja.json"),
  },
  ko: {
    name: "한국어",
    load: () => import("@/locales/ko.json"),
    countries: () => import("i18n-iso-countries/langs/ko.json"),
  },
  zh: {
    name: "中文",
    load: () => import("@/locales/zh.json"),
    countries: () => import("i18n-iso-countries/langs/zh.json"),
  },
} satisfies Record<Language, object>;

/** A guest's choice. An account keeps its own. */
export const useLanguageChoice = storedState<{ chosen: Language | null }>("language", { chosen: null });

function isLanguage(code: string | null): code is Language {
  return code !== null && code in APP_LANGUAGES;
}

export function appLanguage(): Language {
  const { user, expired } = useSession.getState();
  const ofDevice = systemSettings().locales.map((locale) => locale.languageCode);
  return (
    user?.language ?? useLanguageChoice.getState().chosen ?? expired?.language ?? ofDevice.find(isLanguage) ?? "en"
  );
}

let shown: Language | undefined;

/** Puts the app in `appLanguage()`. If that cannot be fetched just now, the app stays as it is, and this resolves to false. */
export async function showAppLanguage(): Promise<boolean> {
  const language = appLanguage();
  if (language === shown) return true;
  const strings = await APP_LANGUAGES[language].load().catch(() => null);
  if (!strings) return false;
  if (language === shown || language !== appLanguage()) return true;
  shown = language;
  i18n.addResourceBundle(language, "translation", strings.default);
  if (language !== i18n.language) {
    await i18n.changeLanguage(language);
    // Answers on their way are in the last language too.
    void queryClient.cancelQueries().then(() => refresh());
  }
  await applyDirection(language);
  return true;
}
