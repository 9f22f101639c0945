import type { SettlementReport } from "@/shared/contracts/settlement";
import { openingWeekend } from "@/shared/rules/slate";
import type { Context } from "@/server/base/context";
import { Refusal } from "@/server/base/errors";
import { moveChartRows } from "@/server/catalog/charts/service";
import { moveLists } from "@/server/catalog/details/service";
import { OUTSIDE_IDS } from "@/server/catalog/titles/finding";
import { asStated, saveTitles } from "@/server/catalog/titles/saving";
import { markMerged, titleNamed, titleOf, toRef, type TitleRow } from "@/server/catalog/titles/service";
import { emptySeasons, storedEpisodes, writeEpisodes } from "@/server/catalog/tv/storing";
import { matchEpisodes } from "@/server/feeds/matching/episode-matching";
import { changeCatalogue } from "@/server/feeds/storing/plan";
import { replaceTitleInRounds } from "@/server/game/predictions/changes";
import { settle } from "@/server/game/settlement/service";
import { moveWatchedMarks, replaceTitleInLists } from "@/server/members/sync/service";

const DESCRIPTION = ["year", "overview", "runtime", "genres", "cast", "poster", "backdrop", "language"] as const;
const FACTS = ["status", "network", "timeZone", "budget", "certificate", "series", "votes"] as const;
const EPISODE_VALUES = ["feedKey", "name", "runtime", "overview", "still"] as const;
const AIRING = ["airDate", "airsAt", "timeZone"] as const;

/** The kept one, with what only the stray knew. */
function filledIn<T extends object>(kept: T, stray: T, fields: readonly (keyof T)[]): T {
  return { ...kept, ...Object.fromEntries(fields.map((field) => [field, kept[field] ?? stray[field]])) };
}

/** An episode that both shows have becomes one, and the others move over under their own ids. Marks follow. */
async function mergeEpisodes(ctx: Context, strayId: number, intoId: number): Promise<void> {
  const showIds = [strayId, intoId];
  const stored = await storedEpisodes(ctx, showIds);
  // Keys from two feeds say nothing about each other.
  const strays = (stored.get(strayId) ?? []).map((episode) => ({ ...episode, feedKey: null, episode }));
  const twins = matchEpisodes(strays, stored.get(intoId) ?? [], false);
  const changed = strays.map((stray) => {
    const kept = twins.get(stray);
    const lacked = [...EPISODE_VALUES, ...(kept?.airDate ? [] : AIRING)];
    return { ...(kept ? filledIn(kept, stray.episode, lacked) : stray.episode), showId: intoId, updatedAt: ctx.now() };
  });
  const keptIds = new Map([...twins].map(([stray, kept]) => [stray.id, kept.id]));
  const announced = (await emptySeasons(ctx, showIds)).map(({ number }) => ({ showId: intoId, number }));
  await writeEpisodes(ctx, { showIds, added: [], changed, removedIds: [...keptIds.keys()], announced });
  await moveWatchedMarks(ctx, strayId, intoId, keptIds);
}

function checkPair(stray: TitleRow, into: TitleRow): void {
  if (stray.id === into.id)
    throw new Refusal("invalid", `Those are the same ${into.kind === "movie" ? "film" : "title"}.`);
  if (stray.kind !== into.kind)
    throw new Refusal(
      "invalid",
      `${stray.name} (${stray.kind}) and ${into.name} (${into.kind}) are of different kinds.`,
    );
  if (stray.kind === "movie" && openingWeekend(stray) && !openingWeekend(into))
    throw new Refusal(
      "invalid",
      `${stray.name} has the wide release, so it is the film to keep. Name the stray first.`,
    );
}

export async function linkTitles(ctx: Context, strayName: string, intoName: string): Promise<SettlementReport> {
  await changeCatalogue(ctx, async (inner) => {
    const stray = await titleNamed(inner, strayName);
    const into = await titleNamed(inner, intoName);
    checkPair(stray, into);
    await saveTitles(inner, [filledIn(asStated(into), asStated(stray), [...DESCRIPTION, ...FACTS, ...OUTSIDE_IDS])]);
    if (into.kind === "tv") await mergeEpisodes(inner, stray.id, into.id);
    await moveChartRows(inner, stray.id, into.id);
    await moveLists(inner, stray.id, into.id);
    await replaceTitleInLists(inner, stray.id, toRef(await titleOf(inner, into.id)));
    await replaceTitleInRounds(inner, stray.id, into.id);
    await markMerged(inner, stray.id, into.id);
  });
  return settle(ctx);
}
