import type { TFunction } from "i18next";
import ar from "@/locales/ar.json";
import de from "@/locales/de.json";
import en from "@/locales/en.json";
import es from "@/locales/es.json";
import fr from "@/locales/fr.json";
import hi from "@/locales/hi.json";
import it from "@/locales/it.json";
import ja from "@/locales/ja.json";
import ko from "@/locales/ko.json";
import pt from "@/locales/pt.json";
import ru from "@/locales/ru.json";
import tr from "@/locales/tr.json";
import zh from "@/locales/zh.json";
import { createTranslator } from "@/shared/translator";

const STRINGS = { en, es, fr, de, it, pt, ru, tr, ar, hi, ja, ko, zh };
const translator = createTranslator(
  Object.fromEntries(Object.entries(STRINGS).map(([language, translation]) => [language, { translation }])),
);

export function translatorFor(language: string): TFunction {
  return translator.getFixedT(language);
}
