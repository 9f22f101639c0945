import type { TFunction } from "i18next";
import { foldName } from "@/shared/rules/names";

const ALIASES = new Map([
  ["animated", "animation"],
  ["historical", "history"],
  ["scifi", "sciencefiction"],
  ["sport", "sports"],
]);

/** Genres are a feed's own words. The common ones are translated, and the rest are shown as they came. */
export function genreName(t: TFunction, genre: string): string {
  const folded = foldName(genre);
  const names = new Map(Object.entries<string>(t("genres", { returnObjects: true })));
  return names.get(ALIASES.get(folded) ?? folded) ?? genre;
}
