import { remembered, type Context } from "@/server/base/context";
import { letOthersRun } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";
import { chartRowsOf } from "@/server/catalog/charts/service";
import { titlesById } from "@/server/catalog/titles/service";
import { addWeeks } from "@/shared/rules/weekends";
import * as queries from "./queries";
import type { Debut, Hold, Opening } from "./queries";
import { inOneSeries, stemOf } from "./series";

/** Older years would weigh next to nothing, so a long archive costs no more than a short one. */
const YEARS_READ = 5;
/** Most US cinemas were shut, and grosses said nothing about the films. */
const SHUT = { from: "2020-03-10", to: "2021-05-31" };
const HALF_YEARS = [
  { from: "01-01", to: "06-30" },
  { from: "07-01", to: "12-31" },
];

export type { Debut, Opening };
export type History = { openings: Opening[]; holds: Hold[] };
type Reader<T> = (db: Database, from: string, to: string) => Promise<T[]>;

/** In short statements, between which the store answers others. */
async function readYears<T>(ctx: Context, name: string, years: number[], read: Reader<T>): Promise<T[]> {
  const rows: T[] = [];
  for (const year of years) {
    for (const { from, to } of HALF_YEARS) {
      const load = (): Promise<T[]> => read(ctx.db, `${year}-${from}`, `${year}-${to}`);
      rows.push(...(await remembered(ctx, `${name} ${year}-${from}`, load)));
      await letOthersRun();
    }
  }
  return rows;
}

/** What the charts before a weekend teach, oldest first. */
export async function historyBefore(ctx: Context, weekend: string): Promise<History> {
  const years = (await queries.chartedYears(ctx.db, weekend, YEARS_READ)).reverse();
  const teaches = (day: string): boolean => day < weekend && (day < SHUT.from || day > SHUT.to);
  const openings = await readYears(ctx, "openings", years, queries.openingsBetween);
  const holds = await readYears(ctx, "holds", years, queries.holdsBetween);
  return {
    openings: openings.filter((film) => film.grossUsd > 0 && teaches(film.weekendStart)),
    holds: holds.filter((hold) => teaches(addWeeks(hold.chartedOn, 1))),
  };
}

export function openingsOn(ctx: Context, weekend: string): Promise<Opening[]> {
  return queries.openingsBetween(ctx.db, weekend, weekend);
}

export async function openingsBefore(ctx: Context, titleIds: number[], weekend: string): Promise<Opening[]> {
  const openings = titleIds.length ? await queries.openingsOf(ctx.db, titleIds) : [];
  return openings.filter((film) => film.grossUsd > 0 && film.weekendStart < weekend);
}

/** The earlier films of its series, however long ago, newest first. */
export async function predecessorsOf(ctx: Context, film: Debut): Promise<Opening[]> {
  const relatives = await queries.likelyRelatives(ctx.db, film.series, stemOf(film.name));
  const others = relatives.filter((id) => id !== film.titleId);
  const openings = await openingsBefore(ctx, others, film.weekendStart);
  return openings.filter((other) => inOneSeries(film, other)).reverse();
}

export async function debutsOf(
  ctx: Context,
  weekendStart: string,
  openers: { id: number; theaters: number | null }[],
): Promise<Debut[]> {
  const ids = openers.map(({ id }) => id);
  const films = await titlesById(ctx, ids);
  const lastChart = await chartRowsOf(ctx, "US", addWeeks(weekendStart, -1));
  return openers.flatMap(({ id: titleId, theaters }) => {
    const film = films.get(titleId);
    const row = lastChart.find((one) => one.titleId === titleId);
    const limitedRun = row ? { grossUsd: row.weekendGross, theaters: row.theaters } : null;
    return film ? { ...film, titleId, weekendStart, theaters, genres: film.genres ?? [], limitedRun } : [];
  });
}
