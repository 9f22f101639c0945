// The package's root would load every language's names.
import { getAlpha2Code, isValid, registerLocale, toAlpha2 } from "i18n-iso-countries/index.js";
import english from "i18n-iso-countries/langs/en.json";

registerLocale(english);

/** The two-letter code for a code or an English name, such as "fr", "FRA" or "France". */
export function countryCode(text: string): string | undefined {
  return /^[a-z]{2,3}$/i.test(text) && isValid(text) ? toAlpha2(text.toUpperCase()) : getAlpha2Code(text, "en");
}
