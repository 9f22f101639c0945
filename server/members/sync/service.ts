import type { Collection, Pushed, PuzzlePlay, Records, Sending } from "@/shared/contracts/sync";
import { DAY_MS, utcDate } from "@/shared/rules/calendar";
import { TOMBSTONE_DAYS } from "@/shared/rules/merge";
import { inTransaction, type Context } from "@/server/base/context";
import { Refusal } from "@/server/base/errors";
import { push } from "./pushing";
import * as queries from "./queries";

const CLAMPED_EDIT_DAYS = 400;
const TOMBSTONES_PER_STEP = 5000;

export { noteRestore, pull } from "./pulling";
export { push } from "./pushing";
export { followers, listers, subscribers } from "./queries";
export { moveWatchedMarks, replaceTitleInLists } from "./relinking";

export async function pushPlays(
  ctx: Context,
  userId: number,
  plays: Sending<PuzzlePlay>[],
): Promise<Pushed<PuzzlePlay>> {
  const today = utcDate(ctx.now());
  const early = plays.find(({ id }) => id > today);
  if (early) throw new Refusal("invalid", `records: the puzzle of ${early.id} cannot be played yet.`);
  return push(ctx, userId, "streak", plays);
}

export function recordsOf<C extends Collection>(ctx: Context, userId: number, collection: C): Promise<Records[C][]> {
  return queries.liveRecords(ctx.db, userId, collection) as Promise<Records[C][]>;
}

/** Every followed show, stopped ones too. */
export function followsOf(ctx: Context, userId: number): Promise<queries.Follow[]> {
  return queries.follows(ctx.db, userId);
}

/** The followed shows that are not stopped. */
export async function followedShowIds(ctx: Context, userId: number): Promise<number[]> {
  return (await followsOf(ctx, userId)).filter(({ stopped }) => !stopped).map(({ showId }) => showId);
}

export function followerZones(ctx: Context, showId: number): Promise<string[]> {
  return queries.followerZones(ctx.db, showId);
}

export async function purgeTombstones(ctx: Context): Promise<void> {
  await queries.forgetClampedEdits(ctx.db, new Date(+ctx.now() - CLAMPED_EDIT_DAYS * DAY_MS));
  const before = new Date(+ctx.now() - TOMBSTONE_DAYS * DAY_MS);
  let more = true;
  while (more) more = await inTransaction(ctx, ({ db }) => queries.purgeTombstones(db, before, TOMBSTONES_PER_STEP));
}

export function placesOfListers(ctx: Context, titleId: number): Promise<queries.Place[]> {
  return queries.placesOfListers(ctx.db, titleId);
}

/** Those of the titles that anyone has on a list. */
export function listedAmong(ctx: Context, titleIds: number[]): Promise<number[]> {
  return queries.listedAmong(ctx.db, titleIds);
}
