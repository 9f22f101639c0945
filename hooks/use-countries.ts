import type { UseQueryResult } from "@tanstack/react-query";
import { APP_LANGUAGES } from "@/lib/i18n/language";
import type { Language } from "@/shared/rules/languages";

import { useOnDemand } from "./use-api";
import { useLocale } from "./use-locale";

/** Every country's name in the app's language, by code and in alphabetical order. Hermes has no such list. */
export function useCountries(): {
  query: UseQueryResult<unknown>;
  names: Map<string, string> | undefined;
  nameOf(code: string): string;
} {
  const { language } = useLocale();
  const query = useOnDemand(`countries ${language}`, async () => {
    const { countries } = (await APP_LANGUAGES[language as Language].countries()).default;
    const shortest = (names: string | string[]): string =>
      [names].flat().find((name) => name.length > 4 && name.length < 22) ?? [names].flat()[0] ?? "";
    const { compare } = new Intl.Collator(language);
    return new Map(
      Object.entries(countries)
        .map(([code, names]) => [code, shortest(names)] as const)
        .sort(([, a], [, b]) => compare(a, b)),
    );
  });
  return { query, names: query.data, nameOf: (code) => query.data?.get(code) ?? code };
}
