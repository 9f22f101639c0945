import type { Language } from "@/shared/rules/languages";
import { zoneName } from "./phrases";

/** Areas hold cities, or more areas, as in America/Argentina/Salta. */
type Tree = { [part: string]: Tree | string | undefined };
type ZoneFile = { main: Record<string, { dates: { timeZoneNames: { zone: Tree } } }> };

const FILES: Record<Language, () => Promise<{ default: ZoneFile }>> = {
  en: () => import("cldr-dates-full/main/en/timeZoneNames.json"),
  es: () => import("cldr-dates-full/main/es/timeZoneNames.json"),
  fr: () => import("cldr-dates-full/main/fr/timeZoneNames.json"),
  de: () => import("cldr-dates-full/main/de/timeZoneNames.json"),
  it: () => import("cldr-dates-full/main/it/timeZoneNames.json"),
  pt: () => import("cldr-dates-full/main/pt/timeZoneNames.json"),
  ru: () => import("cldr-dates-full/main/ru/timeZoneNames.json"),
  tr: () => import("cldr-dates-full/main/tr/timeZoneNames.json"),
  ar: () => import("cldr-dates-full/main/ar/timeZoneNames.json"),
  hi: () => import("cldr-dates-full/main/hi/timeZoneNames.json"),
  ja: () => import("cldr-dates-full/main/ja/timeZoneNames.json"),
  ko: () => import("cldr-dates-full/main/ko/timeZoneNames.json"),
  zh: () => import("cldr-dates-full/main/zh/timeZoneNames.json"),
};

/** Unicode's locale data files a zone under its first name for good. */
const FIRST_NAMES: Record<string, string> = {
  Asmara: "Asmera",
  Atikokan: "Coral_Harbour",
  Chuuk: "Truk",
  Faroe: "Faeroe",
  Ho_Chi_Minh: "Saigon",
  Kanton: "Enderbury",
  Kathmandu: "Katmandu",
  Kolkata: "Calcutta",
  Kyiv: "Kiev",
  Nuuk: "Godthab",
  Pohnpei: "Ponape",
  Yangon: "Rangoon",
};

function citiesIn(tree: Tree): [part: string, city: string][] {
  return Object.entries(tree).flatMap(([part, inner]): [string, string][] => {
    if (typeof inner !== "object") return [];
    return typeof inner.exemplarCity === "string" ? [[part, inner.exemplarCity]] : citiesIn(inner);
  });
}

/** Resolves to a way to name a zone by its city: Europe/Vienna is "Wien" in German. */
export async function loadZoneCities(language: Language): Promise<(timeZone: string) => string> {
  const { main } = (await FILES[language]()).default;
  const cities = new Map(Object.values(main).flatMap(({ dates }) => citiesIn(dates.timeZoneNames.zone)));
  return (timeZone) => {
    const part = timeZone.split("/").at(-1) ?? "";
    return cities.get(FIRST_NAMES[part] ?? part) ?? zoneName(timeZone);
  };
}
