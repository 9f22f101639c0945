// The back office's edits. Each field that is changed here stays so until a feed gives it a value that it did not have.
import type { TitleKind } from "@/shared/contracts/common";
import { SPECIALS } from "@/shared/rules/episodes";
import { openingWeekend } from "@/shared/rules/slate";
import { titleKey } from "@/shared/rules/title-names";
import type { Context } from "@/server/base/context";
import { found, Refusal } from "@/server/base/errors";
import { asStated, blankTitle, saveTitles } from "@/server/catalog/titles/saving";
import { highestTitleId, titleOf, type TitleRow } from "@/server/catalog/titles/service";
import {
  blankEpisode,
  emptySeasons,
  saveEpisodes,
  storedEpisodes,
  type EpisodeChanges,
  type EpisodeRow,
  type NewEpisode,
} from "@/server/catalog/tv/storing";
import { noteReleaseMoves } from "@/server/game/predictions/changes";
import { overlayEdit } from "./storing/overlay";
import { changeCatalogue } from "./storing/plan";

type Unedited =
  "id" | "kind" | "feedKey" | "foldedName" | "standing" | "yearIsDerived" | "chartedYear" | "feedValues" | "mergedInto";
type TitleEdit = Partial<Omit<TitleRow, Unedited>>;
type EpisodeEdit = Pick<EpisodeRow, "season" | "number"> &
  Partial<Pick<EpisodeRow, "id" | "name" | "airDate" | "airsAt" | "timeZone" | "runtime" | "overview" | "still">>;

/** Changes a title or, given a kind, adds one. */
export function saveTitleByHand(
  ctx: Context,
  target: { id: number } | { kind: TitleKind },
  values: TitleEdit,
): Promise<TitleRow> {
  return changeCatalogue(ctx, async (inner) => {
    const freeId = (await highestTitleId(inner)) + 1;
    const before =
      "id" in target ? await titleOf(inner, target.id) : blankTitle(freeId, target.kind, values.name ?? "");
    // A form sends back the year that it showed, which does not make a derived year a stated one.
    const after = overlayEdit(asStated(before), {
      ...values,
      year: values.year === before.year ? undefined : values.year,
    });
    if (!after.name) throw new Refusal("invalid", "A title needs a name.");
    // A feed that has no key for it goes on using the old name.
    const formerName = { ...blankTitle(freeId, before.kind, before.name), mergedInto: before.id };
    await saveTitles(inner, titleKey(after.name) === titleKey(before.name) ? [after] : [after, formerName]);
    const film = await titleOf(inner, after.id);
    const [from, to] = [openingWeekend(before), openingWeekend(film)];
    if (film.kind === "movie" && "id" in target && from !== to) await noteReleaseMoves(inner, [{ film, from, to }]);
    return film;
  });
}

function changeShow(
  ctx: Context,
  showId: number,
  changesTo: (stored: EpisodeRow[], id: number) => Partial<EpisodeChanges>,
): Promise<void> {
  return changeCatalogue(ctx, async (inner) => {
    const { id, kind, name } = await titleOf(inner, showId);
    if (kind !== "tv") throw new Refusal("invalid", `${name} is not a show.`);
    const changes = changesTo((await storedEpisodes(inner, [id])).get(id) ?? [], id);
    await saveEpisodes(inner, {
      showIds: [id],
      added: [],
      changed: [],
      removedIds: [],
      announced: await emptySeasons(inner, [id]),
      ...changes,
    });
  });
}

function refuseSharedSlots(edited: NewEpisode[], others: EpisodeRow[]): void {
  const slotOf = ({ season, number }: NewEpisode): string =>
    `Season ${season} would have two episodes numbered ${number}.`;
  const taken = new Set(others.map(slotOf));
  for (const slot of edited.filter(({ number }) => number !== null).map(slotOf)) {
    if (taken.has(slot)) throw new Refusal("invalid", slot);
    taken.add(slot);
  }
}

/** Changes the episodes that have an `id`, and adds the others. */
export function saveEpisodesByHand(ctx: Context, showId: number, edits: EpisodeEdit[]): Promise<void> {
  const now = ctx.now();
  return changeShow(ctx, showId, (stored, ownId) => {
    const untouched = new Map(stored.map((episode) => [episode.id, episode]));
    const added: NewEpisode[] = [];
    const changed: EpisodeRow[] = [];
    for (const { id, ...edit } of edits) {
      const values = { ...edit, season: edit.number === null ? SPECIALS : edit.season };
      if (id) changed.push({ ...overlayEdit(found(untouched.get(id), "episode"), values), updatedAt: now });
      // No feed has given it a season, which is how `--replace` knows to leave it.
      else added.push(overlayEdit<NewEpisode>({ ...blankEpisode(ownId, now), feedValues: { season: null } }, values));
      if (id) untouched.delete(id);
    }
    refuseSharedSlots([...changed, ...added], [...untouched.values()]);
    return { added, changed };
  });
}

export function removeEpisodes(ctx: Context, showId: number, ids: number[]): Promise<void> {
  return changeShow(ctx, showId, (stored) => ({
    removedIds: ids.map(
      (id) =>
        found(
          stored.find((episode) => episode.id === id),
          "episode",
        ).id,
    ),
  }));
}
