import type { Comp } from "@/shared/contracts/forecast";
import { daysBetween } from "@/shared/rules/calendar";
import type { Debut, Opening } from "./history";
import { openerFeatures, roughOpening } from "./openers";
import { estimate, type Model } from "./regression";
import { inOneSeries } from "./series";

const MOST_COMPS = 5;
const MOST_OF_SERIES = 2;
const THEATER_MARGIN = 0.15;
const SAME_SEASON_DAYS = 21;
const YEAR_DAYS = 365.25;
/** Gaps between expected openings, in logs: about 1.6 and 2.7 times. */
const SIMILAR_SIZE = 0.5;
const WIDEST_SIZE_GAP = 1;

type Reasons = Pick<Comp, "sameSeries" | "sharedGenres" | "similarSize" | "similarTheaters" | "sameTimeOfYear">;

/** What a film like this would be expected to open to now, in logs. */
function expectedSize(model: Model, film: Debut): number {
  return roughOpening(film) + estimate(model, openerFeatures(film, undefined)).centre;
}

function sharedGenres(film: Debut, other: Debut): string[] {
  return film.genres.filter((genre) => other.genres.some((one) => one.toLowerCase() === genre.toLowerCase()));
}

export function reasonsFor(model: Model, film: Debut, comp: Opening): Reasons {
  const daysIntoYear = daysBetween(comp.weekendStart, film.weekendStart) % YEAR_DAYS;
  const theaterGap = film.theaters && comp.theaters ? Math.abs(comp.theaters / film.theaters - 1) : null;
  const sizeGap = Math.abs(expectedSize(model, film) - expectedSize(model, comp));
  return {
    sameSeries: inOneSeries(film, comp),
    sharedGenres: sharedGenres(film, comp),
    similarSize: theaterGap !== null && sizeGap <= SIMILAR_SIZE,
    similarTheaters: theaterGap !== null && theaterGap <= THEATER_MARGIN,
    sameTimeOfYear: Math.min(daysIntoYear, YEAR_DAYS - daysIntoYear) <= SAME_SEASON_DAYS,
  };
}

/** Earlier films of the series, then recent films of the same kind and size. */
export function chooseComps(model: Model, film: Debut, predecessors: Opening[], history: Opening[]): Opening[] {
  const series = predecessors.slice(0, MOST_OF_SERIES);
  const taken = new Set([film, ...predecessors].map(({ titleId }) => titleId));
  const size = expectedSize(model, film);
  const candidates = history.flatMap((comp) => {
    const sizeGap = Math.abs(expectedSize(model, comp) - size);
    const shared = sharedGenres(film, comp).length;
    const isAlike = shared ? sizeGap <= WIDEST_SIZE_GAP : film.theaters && comp.theaters && sizeGap <= SIMILAR_SIZE;
    if (!isAlike || taken.has(comp.titleId)) return [];
    const kinship = shared / (film.genres.length + comp.genres.length - shared || 1);
    const years = daysBetween(comp.weekendStart, film.weekendStart) / YEAR_DAYS;
    // A runaway hit or a flop says little about the next film of its kind.
    const surprise = Math.abs(Math.log(comp.grossUsd) - size);
    return { comp, distance: sizeGap + 0.6 * surprise + 0.1 * years - 0.6 * kinship };
  });
  const alike = candidates.sort((a, b) => a.distance - b.distance).map(({ comp }) => comp);
  return [...series, ...alike].slice(0, MOST_COMPS);
}
