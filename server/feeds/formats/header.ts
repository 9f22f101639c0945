import { isFigure, isFilled } from "./words";

/** How far down a header may lie, under titles, notes and the menus of a page that was copied whole. */
export const HEADER_SEARCH_ROWS = 100;
const MOST_HEADER_LINES = 12;

export type KnownHeading = (heading: string) => boolean;

/** `first` and `last` are the rows that it takes up, and `known` counts the headings that name a field. */
export type Header = { headings: string[]; first: number; last: number; known: number; filled: number };

/** The most headings that we know wins, and then the highest row. With none known, the most headings. */
export function byLikelihood(a: Header, b: Header): number {
  return b.known - a.known || (a.known > 1 ? a.first - b.first : 0) || b.filled - a.filled;
}

/** A browser copies a heading that is set on two lines with its line break, which cuts the header into several rows. */
function rejoined(rows: string[][], first: number): { headings: string[]; last: number } | null {
  const following = rows.slice(first, first + MOST_HEADER_LINES);
  const count = following.findIndex((cells) => cells.some(isFigure));
  const width = following[count]?.length ?? 0;
  const lines = following.slice(0, Math.max(count, 0));
  if (count < 2 || (lines[0]?.length ?? 0) < 2) return null;
  if (lines.slice(1).some((cells) => /\d{4}/.test(cells.join()) || !cells.some(isFilled))) return null;
  const headings = lines
    .map((cells) => cells.join("\t"))
    .join(" ")
    .split("\t");
  return headings.length === width ? { headings, last: first + count - 1 } : null;
}

export function findHeader(rows: string[][], isKnown: KnownHeading): Header {
  function candidate(headings: string[], first: number, last: number): Header {
    const filled = headings.filter((heading) => isFilled(heading) && !isFigure(heading));
    return {
      headings: headings.map((heading) => heading.replace(/[\s\p{Cc}]+/gu, " ").trim()),
      first,
      last,
      known: filled.filter(isKnown).length,
      filled: filled.length,
    };
  }
  const candidates = rows.flatMap((cells, first) => {
    const joined = rejoined(rows, first);
    return [...(joined ? [candidate(joined.headings, first, joined.last)] : []), candidate(cells, first, first)];
  });
  return candidates.sort(byLikelihood)[0] ?? { headings: [], first: 0, last: 0, known: 0, filled: 0 };
}
