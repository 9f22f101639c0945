import type { UseQueryResult } from "@tanstack/react-query";
import { deviceTimeZone } from "@/lib/api/clock";
import { dotted } from "@/lib/i18n/phrases";
import { loadZoneCities } from "@/lib/i18n/zone-cities";
import { unique } from "@/shared/lists";
import { matchingChoices, type Choice } from "@/shared/rules/choices";
import type { Language } from "@/shared/rules/languages";
import { useOnDemand, useRead } from "./use-api";
import { useCountryChoices } from "./use-countries";
import { useDebounced } from "./use-debounced";
import { useLocale } from "./use-locale";

const SHORTEST_CITY = 3;
const TYPING_MS = 300;
const UTC_ALIASES = ["GMT", "Coordinated Universal Time"];

/** The zones that the text could mean. With no text, the device's and the chosen one come first. */
export function useZoneChoices(typed: string, chosen?: string): { query: UseQueryResult<unknown>; choices: Choice[] } {
  const { t, language } = useLocale();
  const countries = new Map(useCountryChoices().data?.map((country) => [country.value, country]));
  // Hermes cannot list its zones, so the list is a download of its own.
  const query = useOnDemand(`time zones ${language}`, async () => {
    const [{ rawTimeZones }, cityOf] = await Promise.all([import("@vvo/tzdb"), loadZoneCities(language as Language)]);
    return { rawTimeZones, cityOf };
  });
  const q = useDebounced(typed.trim(), TYPING_MS);
  const found = useRead("GET /time-zones", { query: { q } }, { enabled: q.length >= SHORTEST_CITY, saved: false });
  if (!query.data) return { query, choices: [] };

  const { rawTimeZones, cityOf } = query.data;
  const own = deviceTimeZone();
  const byName = new Map(rawTimeZones.map((zone) => [zone.name, zone]));
  const zones = unique([own, chosen ?? own, "UTC", ...byName.keys()]).map((value): Choice => {
    const zone = byName.get(value);
    const country = countries.get(zone?.countryCode ?? "");
    const aliases = zone
      ? [zone.abbreviation, zone.alternativeName, ...zone.mainCities, ...(country?.aliases ?? [])]
      : [];
    return {
      value,
      title: value === "UTC" ? value : cityOf(value),
      detail: dotted(value === own && t("profile.thisDevice"), country?.title),
      aliases: value === "UTC" ? UTC_ALIASES : aliases,
    };
  });
  const cities = (found.data?.cities ?? []).map(({ name, province, region, timeZone }): Choice => ({
    value: timeZone,
    title: cityOf(timeZone),
    detail: dotted(...unique([name, province]), countries.get(region)?.title),
    aliases: [name],
  }));
  const matches = matchingChoices([...zones, ...cities], typed);
  return {
    query,
    choices: matches.filter((match, at) => matches.findIndex(({ value }) => value === match.value) === at),
  };
}
