import { queryClient } from "@/lib/api/queries";
import { accountKey, GUEST } from "@/lib/device/session";
import type { TitleRef } from "@/shared/contracts/common";
import { foldName } from "@/shared/rules/names";
import { useSynced } from "./engine";
import { refOf } from "./lists";

const MAX_RESULTS = 30;

/** A title's reference, or a chart's row, which names its film in its own way. */
function asTitle(value: object): TitleRef | null {
  if (!("name" in value && "posterPath" in value)) return null;
  if ("id" in value && "kind" in value) return refOf(value as TitleRef);
  if (!("titleId" in value && "weekendGross" in value)) return null;
  return refOf({ ...value, id: value.titleId, kind: "movie", year: null } as TitleRef);
}

/** Every title that the device knows of, from the user's records and from saved answers, by id. */
export function savedTitles(): Map<number, TitleRef> {
  const titles = new Map<number, TitleRef>();

  function collect(value: unknown): void {
    if (typeof value !== "object" || value === null) return;
    const title = asTitle(value);
    if (title && !titles.get(title.id)?.year) titles.set(title.id, title);
    Object.values(value).forEach(collect);
  }

  for (const account of new Set([accountKey(), GUEST]))
    for (const [, answer] of queryClient.getQueriesData({ queryKey: [account] })) collect(answer);
  const { diary, "watchlist-items": items, tierlists } = useSynced.getState();
  for (const records of [diary, items, tierlists]) records.forEach(collect);
  return titles;
}

/** Every word must be in the name or the year. The shortest names match most closely. */
export function searchAmong(titles: TitleRef[], typed: string): TitleRef[] {
  const words = typed.split(/\s+/).map(foldName);
  return titles
    .filter(({ name, year }) => {
      const folded = `${foldName(name)} ${year ?? ""}`;
      return words.every((word) => folded.includes(word));
    })
    .sort((a, b) => a.name.length - b.name.length)
    .slice(0, MAX_RESULTS);
}
