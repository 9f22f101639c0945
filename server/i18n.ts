import type { TFunction } from "i18next";
import ar from "@/locales/ar.json";
import en from "@/locales/en.json";
import { createTranslator } from "@/shared/translator";

const STRINGS = { en, ar };
const translator = createTranslator(
  Object.fromEntries(Object.entries(STRINGS).map(([language, translation]) => [language, { translation }])),
);

export function translatorFor(language: string): TFunction {
  return translator.getFixedT(language);
}
