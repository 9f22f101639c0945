import type { TitleRef } from "@/shared/contracts/common";
import type { Collection, Records, TierList } from "@/shared/contracts/sync";
import { groupBy } from "@/shared/lists";
import { watchlistItemId, type Synced } from "@/shared/rules/merge";
import { placeItem, tierOf } from "@/shared/rules/tiers";
import type { Context } from "@/server/base/context";
import { adding, revise, type Revision } from "./bulk";
import * as queries from "./queries";

const setting = ({ id }: Synced, changes: object): Revision<Synced> => ({ id, change: () => changes });

async function correct<C extends Collection>(
  ctx: Context,
  collection: C,
  found: queries.Owned<Records[C]>[],
  revisionsOf: (record: Records[C]) => Revision<Records[C]>[],
): Promise<void> {
  for (const [userId, owned] of groupBy(found, (one) => one.userId)) {
    const revisions = owned.flatMap(({ record }) => revisionsOf(record));
    await revise(ctx, userId, collection, revisions, { forUser: false });
  }
}

function withTitleReplaced({ tiers }: TierList, strayId: number, into: TitleRef): TierList["tiers"] {
  const tier = tierOf(tiers, strayId);
  const without = placeItem(tiers, { ...into, id: strayId }, null);
  if (!tier || tierOf(tiers, into.id)) return without;
  const place = tiers[tier].findIndex(({ id }) => id === strayId);
  return placeItem(without, into, tier, place);
}

/** After `link`: every list, diary and tier list names the right title. One that has it already keeps its own. */
export async function replaceTitleInLists(ctx: Context, strayId: number, into: TitleRef): Promise<void> {
  await correct(ctx, "watchlist-items", await queries.itemsNaming(ctx.db, strayId), (item) => [
    setting(item, { deleted: true }),
    adding({ ...item, id: watchlistItemId(item.listId, into.id), title: into }),
  ]);
  await correct(ctx, "diary", await queries.recordsNaming(ctx.db, "diary", strayId), (entry) => [
    setting(entry, { title: into }),
  ]);
  await correct(ctx, "tierlists", await queries.recordsNaming(ctx.db, "tierlists", strayId), (list) => [
    { id: list.id, change: (stored = list) => ({ tiers: withTitleReplaced(stored, strayId, into) }) },
  ]);
}

/** After `link` of two shows. `twins` gives the kept episode for each of the stray's that both had. */
export async function moveWatchedMarks(
  ctx: Context,
  strayShowId: number,
  showId: number,
  twins: Map<number, number>,
): Promise<void> {
  const marks = await queries.recordsNaming(ctx.db, "watched-episodes", strayShowId);
  await correct(ctx, "watched-episodes", marks, (mark) => {
    const twin = twins.get(Number(mark.id));
    if (!twin) return [setting(mark, { showId })];
    return [setting(mark, { deleted: true }), adding({ ...mark, id: String(twin), showId })];
  });
}
