import { createInstance, type i18n, type Resource } from "i18next";
import type english from "../locales/en.json";
import type officePeople from "../locales/office/people.json";
import type office from "../locales/office/office.json";
import { formatFor } from "./format";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof english; office: typeof office & typeof officePeople };
  }
}

/** i18next as the app and the server both use it. Strings format values with `n`, `plain`, `weekend` and `day`. */
export function createTranslator(resources: Resource): i18n {
  const translator = createInstance();
  // Output is text, never HTML, so nothing is escaped.
  void translator.init({
    resources,
    lng: "en",
    fallbackLng: "en",
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  const formatter = translator.services.formatter;
  formatter?.add("n", (value: number, language = "en") => formatFor(language).number(value));
  formatter?.add("plain", (value: number, language = "en") => formatFor(language).plain(value));
  formatter?.add("weekend", (value: string, language = "en") => formatFor(language).weekend(value));
  formatter?.add("day", (value: string, language = "en") => formatFor(language).date(value, "day"));
  return translator;
}
