import en from "@/locales/en.json";
import { createTranslator } from "@/shared/translator";

export const i18n = createTranslator({ en: { translation: en } });
