import type { UseQueryResult } from "@tanstack/react-query";
import { APP_LANGUAGES } from "@/lib/i18n/language";
import type { Choice } from "@/shared/rules/choices";
import type { Language } from "@/shared/rules/languages";
import { useOnDemand } from "./use-api";
import { useLocale } from "./use-locale";

type Names = Record<string, string | string[]>;

async function loadNames(language: Language): Promise<Names> {
  return (await APP_LANGUAGES[language].countries()).default.countries;
}

/** Of "United States of America", "United States" and "USA", the second. */
function everydayName(names: Names[string]): string {
  return [names].flat().find((name) => name.length > 4 && name.length < 22) ?? [names].flat()[0] ?? "";
}

/** Names countries in the app's language. Hermes has no such list. */
export function useCountries(): { nameOf(code: string): string } {
  const { language } = useLocale();
  const names = useOnDemand(`countries ${language}`, () => loadNames(language as Language)).data;
  return { nameOf: (code) => everydayName(names?.[code] ?? code) };
}

/** Every country in alphabetical order, to be found by any of its names, the English ones included. */
export function useCountryChoices(): UseQueryResult<Choice[]> {
  const { language } = useLocale();
  return useOnDemand(`country choices ${language}`, async () => {
    const [own, english] = await Promise.all([loadNames(language as Language), loadNames("en")]);
    const { compare } = new Intl.Collator(language);
    return Object.entries(own)
      .map(([value, names]) => ({ value, title: everydayName(names), aliases: [names, english[value] ?? []].flat() }))
      .sort((a, b) => compare(a.title, b.title));
  });
}
