import { zoneName } from "@/lib/i18n/phrases";
import { loadZoneCities } from "@/lib/i18n/zone-cities";
import type { Language } from "@/shared/rules/languages";
import { useOnDemand } from "./use-api";
import { useLocale } from "./use-locale";

/** A zone's city in the app's language. English needs no download, since zones are named in it. */
export function useZoneCity(timeZone: string): string {
  const { language } = useLocale();
  const { data: cityOf = zoneName } = useOnDemand(`zone cities ${language}`, async () =>
    language === "en" ? zoneName : loadZoneCities(language as Language),
  );
  return cityOf(timeZone);
}
