import type { Answer } from "@/shared/contracts";
import type { Context } from "@/server/base/context";
import { Refusal } from "@/server/base/errors";
import { accountOf, type Account } from "../accounts/service";
import * as queries from "./queries";

const MAX_HIDDEN = 500;

/** The players that this one has left out of their own tables. */
export async function hiddenIdsOf(ctx: Context, viewer: Account | null): Promise<number[]> {
  return viewer ? (await queries.hiddenBy(ctx.db, viewer.id)).map(({ id }) => id) : [];
}

export async function hiddenPlayersOf(ctx: Context, viewer: Account): Promise<Answer<"GET /me/hidden">> {
  const hidden = await queries.hiddenBy(ctx.db, viewer.id);
  return { players: hidden.map(({ publicId, displayName }) => ({ id: publicId, displayName })) };
}

export async function hidePlayer(ctx: Context, viewer: Account, publicId: string): Promise<void> {
  const player = await accountOf(ctx, publicId);
  if (player.id === viewer.id) throw new Refusal("invalid", "You cannot hide yourself.");
  if ((await hiddenIdsOf(ctx, viewer)).length >= MAX_HIDDEN)
    throw new Refusal("too_large", `You can hide at most ${MAX_HIDDEN} players.`);
  await queries.hide(ctx.db, viewer.id, player.id);
}

export async function showPlayer(ctx: Context, viewer: Account, publicId: string): Promise<void> {
  const player = await accountOf(ctx, publicId);
  await queries.show(ctx.db, viewer.id, player.id);
}
