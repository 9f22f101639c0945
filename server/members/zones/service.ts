import type { Answer } from "@/shared/contracts";
import { isTimeZone } from "@/shared/rules/calendar";
import { foldName } from "@/shared/rules/names";

const MOST_FOUND = 8;

type City = Answer<"GET /time-zones">["cities"][number];

let known: Promise<{ key: string; city: City }[]> | undefined;

async function loadCities(): Promise<{ key: string; city: City }[]> {
  const { cityMapping } = (await import("city-timezones")).default;
  return cityMapping
    .filter(({ timezone }) => timezone)
    .sort((a, b) => b.pop - a.pop)
    .map(({ city, city_ascii: plain, province, iso2, timezone }) => ({
      key: foldName(plain),
      city: { name: city, province: province || null, region: String(iso2), timeZone: timezone },
    }));
}

/** The largest cities whose English names start with the text. */
export async function citiesStartingWith(text: string): Promise<City[]> {
  const wanted = foldName(text);
  known ??= loadCities();
  return (await known)
    .filter(({ key }) => key.startsWith(wanted))
    .slice(0, MOST_FOUND)
    .map(({ city }) => city)
    .filter(({ timeZone }) => isTimeZone(timeZone));
}
