import type { TFunction } from "i18next";
import ar from "@/locales/ar.json";
import en from "@/locales/en.json";
import { createTranslator } from "@/shared/translator";

const translator = createTranslator({ en: { translation: en }, ar: { translation: ar } });

export function translatorFor(language: string): TFunction {
  return translator.getFixedT(language);
}
