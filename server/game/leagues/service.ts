import { randomInt } from "node:crypto";
import type { League, LeagueDetail } from "@/shared/contracts/leaderboards";
import { plainDigits } from "@/shared/rules/digits";
import type { Account } from "@/server/members/accounts/service";
import { inTransaction, type Context } from "@/server/base/context";
import { found, Refusal } from "@/server/base/errors";
import * as queries from "./queries";

const MAX_MEMBERS = 500;
const MAX_LEAGUES = 30;
/** No 0, O, 1, I or L, which are misread when a code is spoken or copied. */
const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const CODE_LENGTH = 8;

function newCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");
}

export async function leaguesOf(ctx: Context, player: Account): Promise<League[]> {
  return (await queries.leaguesOf(ctx.db, player.id)).map(({ ownerId, ...league }) => ({
    ...league,
    owned: ownerId === player.id,
  }));
}

/** To anyone but a member, a league does not exist. */
async function membersSeenBy(ctx: Context, player: Account, leagueId: number): Promise<queries.Member[]> {
  const members = await queries.membersOf(ctx.db, leagueId);
  found(
    members.find((member) => member.id === player.id),
    "league",
  );
  return members;
}

export async function memberIdsOf(ctx: Context, player: Account, leagueId: number): Promise<number[]> {
  return (await membersSeenBy(ctx, player, leagueId)).map((member) => member.id);
}

export async function leagueDetail(ctx: Context, player: Account, leagueId: number): Promise<LeagueDetail> {
  const members = await membersSeenBy(ctx, player, leagueId);
  return {
    ...found(
      (await leaguesOf(ctx, player)).find((league) => league.id === leagueId),
      "league",
    ),
    members: members.map(({ publicId, displayName }, seniority) => ({
      userId: publicId,
      displayName,
      owner: seniority === 0,
    })),
  };
}

async function admit(ctx: Context, player: Account, leagueId: number): Promise<LeagueDetail> {
  await queries.addMember(ctx.db, leagueId, player.id);
  const league = await leagueDetail(ctx, player, leagueId);
  if (league.memberCount > MAX_MEMBERS)
    throw new Refusal("too_large", `A league holds at most ${MAX_MEMBERS} players.`);
  if ((await leaguesOf(ctx, player)).length > MAX_LEAGUES)
    throw new Refusal("too_large", `A player can be in at most ${MAX_LEAGUES} leagues.`);
  return league;
}

export function createLeague(ctx: Context, player: Account, name: string): Promise<LeagueDetail> {
  return inTransaction(ctx, async (inner) =>
    admit(inner, player, (await queries.insertLeague(inner.db, name, newCode())).id),
  );
}

/** Takes a code however it is typed, or a whole invitation that ends in a link. */
export function joinLeague(ctx: Context, player: Account, invite: string): Promise<LeagueDetail> {
  const code = plainDigits(/join\/(\w+)/.exec(invite)?.[1] ?? invite)
    .toUpperCase()
    .replace(/[\s-]/g, "");
  return inTransaction(ctx, async (inner) =>
    admit(inner, player, found(await queries.lockByCode(inner.db, code), "invite code").id),
  );
}

async function asOwner(ctx: Context, player: Account, leagueId: number): Promise<queries.Member[]> {
  const members = await membersSeenBy(ctx, player, leagueId);
  if (members[0]?.id !== player.id) throw new Refusal("forbidden", "Only the league's owner can do that.");
  return members;
}

/** Renames the league or, given no name, renews its code. */
export async function changeLeague(
  ctx: Context,
  player: Account,
  leagueId: number,
  name?: string,
): Promise<LeagueDetail> {
  await asOwner(ctx, player, leagueId);
  await queries.updateLeague(ctx.db, leagueId, name ? { name } : { code: newCode() });
  return leagueDetail(ctx, player, leagueId);
}

async function leave(ctx: Context, player: Account, leagueId: number): Promise<void> {
  await queries.removeMember(ctx.db, leagueId, player.id);
  await queries.deleteIfEmpty(ctx.db, leagueId);
}

export function removeFromLeague(ctx: Context, player: Account, leagueId: number, publicId: string): Promise<void> {
  return inTransaction(ctx, async (inner) => {
    await membersSeenBy(inner, player, leagueId);
    if (publicId === player.publicId) return leave(inner, player, leagueId);
    const member = found(
      (await asOwner(inner, player, leagueId)).find((one) => one.publicId === publicId),
      "member",
    );
    await queries.removeMember(inner.db, leagueId, member.id);
    // They know the old code.
    await queries.updateLeague(inner.db, leagueId, { code: newCode() });
  });
}

export async function leaveAllLeagues(ctx: Context, player: Account): Promise<void> {
  for (const { id } of await leaguesOf(ctx, player)) await leave(ctx, player, id);
}
