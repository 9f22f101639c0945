import { DateTime } from "luxon";
import type { Answer } from "@/shared/contracts";
import type { EditableEpisode, EpisodeChanges } from "@/shared/contracts/title-edits";
import { instantOfWallTime } from "@/shared/rules/zones";
import type { Context } from "@/server/base/context";
import { found, Refusal } from "@/server/base/errors";
import { titleOf, type TitleRow } from "@/server/catalog/titles/service";
import { blankEpisode, storedEpisodes, type EpisodeRow } from "@/server/catalog/tv/storing";
import { saveEpisodesByHand } from "@/server/feeds/hand-edits";
import { afterCatalogueChange } from "../imports/service";
import { toEditable } from "./service";

type Airing = Pick<EpisodeRow, "airDate" | "airsAt" | "timeZone">;
type Values = Airing & Pick<EpisodeRow, "season" | "number" | "name" | "runtime" | "overview"> & { id?: number };

async function showWithEpisodes(ctx: Context, id: number): Promise<{ show: TitleRow; stored: EpisodeRow[] }> {
  const show = await titleOf(ctx, id);
  if (show.kind !== "tv") throw new Refusal("not_found", "No such show.");
  return { show, stored: (await storedEpisodes(ctx, [show.id])).get(show.id) ?? [] };
}

/** The date and time on the origin's clocks, which is how schedules are published. */
function wallTimeOf(airing: Airing, show: TitleRow): Pick<EditableEpisode, "airDate" | "airTime" | "timeZone"> {
  const timeZone = airing.timeZone ?? show.timeZone;
  if (!airing.airsAt) return { airDate: airing.airDate, airTime: null, timeZone };
  const wall = DateTime.fromJSDate(airing.airsAt, { zone: timeZone ?? "UTC" }).setLocale("en");
  return { airDate: wall.toISODate(), airTime: wall.toFormat("HH:mm"), timeZone: timeZone ?? "UTC" };
}

export async function editableSeason(
  ctx: Context,
  showId: number,
  season: number,
): Promise<Answer<"GET /admin/titles/{id}/seasons/{season}">> {
  const { show, stored } = await showWithEpisodes(ctx, showId);
  const episodes = stored
    .filter((episode) => episode.season === season)
    .sort((a, b) => (a.number ?? Infinity) - (b.number ?? Infinity) || a.id - b.id)
    .map((episode) => {
      const { id, number, name, runtime, overview } = episode;
      return { id, season, number, name, runtime, overview, ...wallTimeOf(episode, show) };
    });
  return { show: toEditable(show), episodes };
}

function airingAfter(before: Airing, changes: EpisodeChanges, show: TitleRow): Airing {
  if ([changes.airDate, changes.airTime, changes.timeZone].every((value) => value === undefined)) return before;
  const { airDate, airTime, timeZone } = { ...wallTimeOf(before, show), ...changes };
  if (changes.airTime && !airDate) throw new Refusal("invalid", "An air time needs a date.");
  if (!airDate || !airTime) return { airDate, airsAt: null, timeZone: null };
  if (!timeZone) throw new Refusal("invalid", "An air time needs a time zone, such as America/New_York.");
  return { airDate, airsAt: new Date(instantOfWallTime(Date.parse(`${airDate}T${airTime}Z`), timeZone)), timeZone };
}

function valuesAfter(before: Values, changes: EpisodeChanges, show: TitleRow): Values {
  const { id, season, number, name, runtime, overview } = { ...before, ...changes };
  const { airDate, airsAt, timeZone } = airingAfter(before, changes, show);
  if (season > 0 && number === null)
    throw new Refusal("invalid", "An episode needs a number, unless it is a special (season 0).");
  return { ...(id && { id }), season, number, name, runtime, overview, airDate, airsAt, timeZone };
}

export async function editEpisodes(ctx: Context, showId: number, edits: EpisodeChanges[]): Promise<void> {
  const { show, stored } = await showWithEpisodes(ctx, showId);
  const byId = new Map(stored.map((episode) => [episode.id, episode]));
  const blank = blankEpisode(show.id, ctx.now());
  const saved = edits.map((edit) => valuesAfter(edit.id ? found(byId.get(edit.id), "episode") : blank, edit, show));
  await saveEpisodesByHand(ctx, show.id, saved);
  await afterCatalogueChange(ctx);
}
