import type { Collection } from "@/shared/contracts/sync";
import { groupBy, unique } from "@/shared/lists";
import { WATCH_LATER } from "@/shared/rules/merge";
import type { Context } from "@/server/base/context";
import type { Added, Deed, Extras } from "@/server/base/db/schema/histories";
import { askForTitles, withdrawRequests } from "@/server/catalog/requests/service";
import { addRecords, removeUnedited } from "@/server/members/sync/bulk";
import { liveAmong } from "@/server/members/sync/lookup";
import { recordsOf } from "@/server/members/sync/service";
import { DEEDS_PER_STEP, Planner, type Plan } from "./planning";
import * as queries from "./queries";

const lacksTitle = ({ state, titleId }: queries.AwaitedTitle): boolean => state === "waiting" && !titleId;

export function askForLacking(ctx: Context, userId: number, rows: queries.AwaitedTitle[]): Promise<void> {
  return askForTitles(
    ctx,
    userId,
    rows.filter(lacksTitle).map(({ sought }) => sought),
  );
}

/** A title may arrive under another name than the one that was asked for. */
export function withdrawAnswered(ctx: Context, userId: number, rows: queries.AwaitedTitle[]): Promise<void> {
  return withdrawRequests(
    ctx,
    userId,
    rows.filter((row) => !lacksTitle(row)).map(({ sought }) => sought),
  );
}

async function addExtras(ctx: Context, { id, userId, counts }: queries.StoredImport, extras: Extras): Promise<void> {
  const added: Added = {
    watchlists: await addRecords(ctx, userId, "watchlists", extras.watchlists),
    tierlists: await addRecords(ctx, userId, "tierlists", extras.tierlists),
    streak: await addRecords(ctx, userId, "streak", extras.streak),
  };
  await queries.updateImport(ctx.db, id, {
    extras: null,
    added,
    counts: { ...counts, others: Object.values(added).flat().length },
  });
}

/** A title that has waited is not put on a list that the user deleted meanwhile. */
async function withoutLostLists(
  ctx: Context,
  userId: number,
  rows: queries.StoredTitle[],
): Promise<queries.StoredTitle[]> {
  const listOf = (deed: Deed): string => (deed.type === "listing" ? deed.listId : WATCH_LATER);
  const live = await liveAmong(ctx, userId, "watchlists", unique(rows.flatMap(({ deeds }) => deeds.map(listOf))));
  live.add(WATCH_LATER);
  return rows.map((row) => ({ ...row, deeds: row.deeds.filter((deed) => live.has(listOf(deed))) }));
}

async function carryOut(ctx: Context, userId: number, plans: Plan[]): Promise<queries.StoredTitle[]> {
  const stamps = new Map<string, string>();
  const all = plans.flatMap(({ additions }) => additions);
  for (const [collection, additions] of groupBy(all, (addition) => addition.collection)) {
    const written = await addRecords(
      ctx,
      userId,
      collection,
      additions.map(({ record }) => record),
    );
    for (const { id, updatedAt } of written) stamps.set(id, updatedAt);
  }
  return plans.map(({ row, additions, waiting }) => {
    const { added } = row;
    for (const { collection, record } of additions) {
      added[collection] ??= [];
      added[collection].push({ id: record.id, updatedAt: stamps.get(record.id) ?? "" });
    }
    return { ...row, deeds: waiting, lacking: waiting.length, state: waiting.length ? "waiting" : "done" };
  });
}

/** Adds the next few records, and returns whether there may be more. Call it in the import's turn. */
export async function addStep(ctx: Context, stored: queries.StoredImport): Promise<boolean> {
  const { id, userId, extras } = stored;
  if (extras) {
    await addExtras(ctx, stored, extras);
    return true;
  }
  const rows = await queries.nextToAdd(ctx.db, id, DEEDS_PER_STEP);
  const planner = new Planner(userId, stored.counts);
  const plans = await planner.plan(ctx, await withoutLostLists(ctx, userId, rows));
  await queries.saveTitles(ctx.db, await carryOut(ctx, userId, plans));
  await queries.updateImport(ctx.db, id, { counts: planner.counts, state: rows.length ? "adding" : "done" });
  return rows.length > 0;
}

async function removeAdded(ctx: Context, userId: number, all: Added[]): Promise<void> {
  const collections = unique(all.flatMap((added) => Object.keys(added) as Collection[]));
  for (const collection of collections)
    await removeUnedited(
      ctx,
      userId,
      collection,
      all.flatMap((added) => added[collection] ?? []),
    );
}

/** Removes the next few records, and at last the import. Returns whether there may be more. */
export async function undoStep(ctx: Context, { id, userId, added }: queries.StoredImport): Promise<boolean> {
  const rows = await queries.nextToUndo(ctx.db, id, DEEDS_PER_STEP);
  if (!rows.length) {
    // A list that the user has since put titles on is theirs.
    const inUse = new Set((await recordsOf(ctx, userId, "watchlist-items")).map(({ listId }) => listId));
    await removeAdded(ctx, userId, [{ ...added, watchlists: added.watchlists?.filter((list) => !inUse.has(list.id)) }]);
    await queries.deleteImports(ctx.db, [id]);
    return false;
  }
  await removeAdded(
    ctx,
    userId,
    rows.map((row) => row.added),
  );
  await queries.deleteTitles(ctx.db, id, rows);
  const lacking = rows.filter(lacksTitle);
  if (!lacking.length) return true;
  await withdrawRequests(
    ctx,
    userId,
    lacking.map(({ sought }) => sought),
  );
  await askForLacking(
    ctx,
    userId,
    await queries.awaitedBy(
      ctx.db,
      userId,
      lacking.map(({ foldedName }) => foldedName),
    ),
  );
  return true;
}
