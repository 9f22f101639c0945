import type { Status, Week } from "@/shared/contracts/admin";
import type { TitleRef } from "@/shared/contracts/common";
import { unique } from "@/shared/lists";
import { stepsOf, weekendsAround } from "@/shared/rules/checklist";
import { addWeeks } from "@/shared/rules/weekends";
import type { Context } from "@/server/base/context";
import { chartsOf } from "@/server/catalog/charts/service";
import { failingImages } from "@/server/catalog/images/service";
import { titlesById, toRef } from "@/server/catalog/titles/service";
import type { PlayedRound } from "@/server/game/predictions/closing";
import { isSlateIn, liveSlate } from "@/server/game/predictions/slate";

/** Counting a large round is slow, and the job that looks for overdue steps each minute has no need to. */
export type UncountedWeek = Omit<Week, "players">;

async function withShownPosters(ctx: Context, ids: number[]): Promise<TitleRef[]> {
  const byId = await titlesById(ctx, ids);
  const films = ids.flatMap((id) => byId.get(id) ?? []);
  const posters = films.flatMap(({ poster }) => poster ?? []);
  const failing = await failingImages(ctx, posters);
  return films.map((film) => toRef(film.poster && failing.has(film.poster) ? { ...film, poster: null } : film));
}

async function weekOf(
  ctx: Context,
  weekend: string,
  rounds: PlayedRound[],
  unsettled: Status["unsettled"],
): Promise<UncountedWeek> {
  const round = rounds.find((one) => one.weekend === weekend);
  const waiting = unsettled.find((one) => one.weekendStart === weekend);
  const hold = waiting?.reason === "held" ? waiting : null;
  const { openers, holdovers } = round?.closed?.slate ?? (await liveSlate(ctx, weekend));
  const [chart] = await chartsOf(ctx, "US", [weekend]);
  const steps = stepsOf(
    {
      weekend,
      chart,
      hasSlate: openers.length > 0 || (holdovers.length > 0 && (await isSlateIn(ctx, weekend))),
      played: round !== undefined,
      playedWeekBefore: rounds.some((one) => one.weekend === addWeeks(weekend, -1)),
      settlement: hold ? "held" : waiting ? "due" : "done",
    },
    ctx.now(),
  );
  const openerIds = openers.map(({ id }) => id);
  return {
    weekendStart: weekend,
    steps,
    openers: await withShownPosters(ctx, openerIds),
    holdovers: holdovers.length,
    chart: chart ? { final: chart.final, publishedAt: chart.publishedAt?.toISOString() ?? null } : null,
    hold: hold && { weekendStart: weekend, missing: hold.missing, doubtful: hold.doubtful },
  };
}

export async function weeksOf(
  ctx: Context,
  rounds: PlayedRound[],
  unsettled: Status["unsettled"],
): Promise<UncountedWeek[]> {
  const weekends = unique([...unsettled.map(({ weekendStart }) => weekendStart), ...weekendsAround(ctx.now())]);
  const weeks: UncountedWeek[] = [];
  for (const weekend of weekends.sort()) weeks.push(await weekOf(ctx, weekend, rounds, unsettled));
  return weeks;
}
