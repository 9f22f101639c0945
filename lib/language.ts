import { getLocales } from "expo-localization";
import en from "@/locales/en.json";

import { applyDirection } from "./direction";
import { storedState } from "./stored";
import { i18n } from "./translator";

/** Each under its own name. Only English is in the first download. */
export const APP_LANGUAGES = {
  en: {
    name: "English",
    load: async () => ({ default: en }),
    countries: () => import("i18n-iso-countries/langs/en.json"),
  },
  ar: {
    name: "العربية",
    load: () => import("@/locales/ar.json"),
    countries: () => import("i18n-iso-countries/langs/ar.json"),
  },
};

/** An account may name a language that the app has no translation for. */
export type AppLanguage = keyof typeof APP_LANGUAGES;

export const useLanguageChoice = storedState<{ chosen: AppLanguage | null }>("language", { chosen: null });

export function isAppLanguage(code: string | null): code is AppLanguage {
  return code !== null && code in APP_LANGUAGES;
}

export function appLanguage(): AppLanguage {
  return (
    useLanguageChoice.getState().chosen ??
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isAppLanguage) ??
    "en"
  );
}

export async function applyLanguage(language: AppLanguage): Promise<void> {
  i18n.addResourceBundle(language, "translation", (await APP_LANGUAGES[language].load()).default);
  await i18n.changeLanguage(language);
  await applyDirection(language);
}

export async function chooseLanguage(language: AppLanguage): Promise<void> {
  await useLanguageChoice.setState({ chosen: language });
  await applyLanguage(language);
}
