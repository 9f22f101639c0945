import type { Debut, Opening } from "./queries";
import type { Example, Terms, Tuning } from "./regression";
import { inOneSeries, readsAsSequel, seriesKeys } from "./series";

const HALF_LIFE_DAYS = 365;
const USUAL_THEATERS = 2500;
const USUAL_RUNTIME = 105;
/** Each genre that moves an opening, and the share of openers that have it. */
const GENRE_SHARES = {
  action: 0.3,
  animation: 0.12,
  comedy: 0.33,
  drama: 0.4,
  family: 0.15,
  horror: 0.17,
  music: 0.05,
};
/** A larger feature is cheaper to weigh, so the market's level moves more freely than the rest. */
const DRIFT = 2;
const SIZE_FEATURES = new Set(["level", "theaters", "saturation"]);

export const OPENER_TUNING: Tuning = { stiffness: (feature) => (SIZE_FEATURES.has(feature) ? 1 : 5), scoringMiss: 0.3 };

const thousandsOf = ({ theaters }: Debut): number => (theaters || USUAL_THEATERS) / 1000;
/** Past 3,000 theaters, more demand shows as more screens in each. Capped where the real counts end. */
const saturationOf = (film: Debut): number => Math.max(0, Math.min(thousandsOf(film), 4.8) - 3) ** 2;
const within = (bound: number, value: number): number => Math.max(-bound, Math.min(bound, value));

/** A rough log gross for the theater count. The model says how far from it a film will open. */
export function roughOpening(film: Debut): number {
  return 13.3 + 0.85 * Math.min(thousandsOf(film), 4.8) + 0.55 * saturationOf(film);
}

function expansionOf(film: Debut): number {
  if (!film.limitedRun?.theaters || !film.limitedRun.grossUsd) return 0;
  const growth = (1000 * thousandsOf(film)) / film.limitedRun.theaters;
  return within(3, Math.log(film.limitedRun.grossUsd * growth ** 0.45) - roughOpening(film));
}

/** Every feature is 0 for a usual film, and also where the fact is unknown. `ageDays` lets the market drift. */
export function openerFeatures(film: Debut, predecessor: Opening | undefined, ageDays = 0): Terms {
  const width = within(2.3, thousandsOf(film) - USUAL_THEATERS / 1000);
  const length = within(3, ((film.runtime || USUAL_RUNTIME) - USUAL_RUNTIME) / 30);
  const genres = new Set(film.genres.map((genre) => genre.toLowerCase()));
  const certificate = film.certificate?.toUpperCase();
  const yearsDrift = 1 - Math.exp(-ageDays / 365);
  const features: Terms = {
    level: 1,
    theaters: width,
    saturation: saturationOf(film),
    budget: film.budget ? within(2, Math.log(film.budget / 2e7) - 0.9 * width) : 0,
    restricted: certificate ? Number(certificate === "R") - 0.4 : 0,
    forChildren: certificate ? Number(certificate === "G" || certificate === "PG") - 0.2 : 0,
    sequel: Number(readsAsSequel(film.name) || Boolean(predecessor)),
    predecessor: predecessor ? within(3, Math.log(predecessor.grossUsd) - roughOpening(film)) : 0,
    length,
    wideLength: length * width,
    expands: Number(film.limitedRun !== null),
    expansion: expansionOf(film),
    monthsDrift: DRIFT * (1 - Math.exp(-ageDays / 60)),
    yearsDrift: DRIFT * yearsDrift,
    widthDrift: yearsDrift * width,
  };
  for (const [genre, share] of Object.entries(GENRE_SHARES))
    features[genre] = genres.size ? Number(genres.has(genre)) - share : 0;
  return features;
}

/** `openings` are oldest first. */
export function openerExamples(openings: Opening[], ageOf: (weekend: string) => number): Example[] {
  const latestBySeries = new Map<string, Opening>();
  return openings.map((film) => {
    const keys = seriesKeys(film);
    const predecessor = keys.map((key) => latestBySeries.get(key)).find((other) => other && inOneSeries(film, other));
    for (const key of keys) latestBySeries.set(key, film);
    const ageDays = ageOf(film.weekendStart);
    return {
      features: openerFeatures(film, predecessor, ageDays),
      logResult: Math.log(film.grossUsd) - roughOpening(film),
      weight: 0.5 ** (ageDays / HALF_LIFE_DAYS),
    };
  });
}
