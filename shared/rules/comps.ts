import { daysBetween } from "./calendar";

const MAX_COMPS = 5;
const THEATER_MARGIN = 0.15;
const SAME_SEASON_DAYS = 21;
const YEAR_DAYS = 365.25;

type Opening = { weekendStart: string; genres: string[]; theaters: number | null };
type Likeness = { sharedGenres: string[]; similarTheaters: boolean; sameTimeOfYear: boolean };

function compare(opener: Opening, earlier: Opening): { likeness: Likeness; score: number } {
  const genres = new Set(earlier.genres.map((genre) => genre.toLowerCase()));
  const sharedGenres = opener.genres.filter((genre) => genres.has(genre.toLowerCase()));
  const theaterGap =
    opener.theaters && earlier.theaters ? Math.abs(opener.theaters - earlier.theaters) / opener.theaters : 1;
  const daysIntoYear = daysBetween(earlier.weekendStart, opener.weekendStart) % YEAR_DAYS;
  const dayGap = Math.min(daysIntoYear, YEAR_DAYS - daysIntoYear);
  const genreOverlap = sharedGenres.length / (opener.genres.length + genres.size - sharedGenres.length || 1);
  return {
    likeness: {
      sharedGenres,
      similarTheaters: theaterGap <= THEATER_MARGIN,
      sameTimeOfYear: dayGap <= SAME_SEASON_DAYS,
    },
    // Theater count says most about an opening's size, then genre, then the calendar.
    score: 4 * Math.max(0, 1 - 2 * theaterGap) + 2 * genreOverlap + Math.max(0, 1 - dayGap / 90),
  };
}

/** The earlier openings most like an opener. One likeness alone is chance, so a comp needs two. */
export function chooseComps<T extends Opening>(opener: Opening, history: T[]): (T & Likeness)[] {
  return history
    .filter((earlier) => earlier.weekendStart < opener.weekendStart)
    .map((earlier) => ({ earlier, ...compare(opener, earlier) }))
    .filter(
      ({ likeness: l }) => [l.sharedGenres.length, l.similarTheaters, l.sameTimeOfYear].filter(Boolean).length >= 2,
    )
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_COMPS)
    .map(({ earlier, likeness }) => ({ ...earlier, ...likeness }));
}
