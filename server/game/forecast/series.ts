import { titleKey } from "@/shared/rules/title-names";

/** What follows a series' name in a sequel's: a subtitle, a part, or a number. */
const SEQUEL_MARK = /(:| [-–—] |,? \b(part|chapter|vol|volume)\b).*$| ([1-9]|II|III|IV|V|VI|VII|VIII|IX|X)(:.*)?$/i;

type Named = { name: string; series: string | null };

export function readsAsSequel(name: string): boolean {
  return SEQUEL_MARK.test(name);
}

/** The folded name without its sequel mark: "Harbor Watch II" and "Harbor Watch: Ebb" share one. */
export function stemOf(name: string): string {
  return titleKey(name.replace(SEQUEL_MARK, "") || name);
}

/** Two films are of one series where they share any of these. A name stands in where a feed gave no series. */
export function seriesKeys({ name, series }: Named): string[] {
  return series ? [stemOf(name), `series ${series}`] : [stemOf(name)];
}

export function inOneSeries(film: Named, other: Named): boolean {
  if (film.series && other.series) return film.series === other.series;
  // Plain namesakes have nothing to do with each other.
  return (readsAsSequel(film.name) || readsAsSequel(other.name)) && stemOf(film.name) === stemOf(other.name);
}
