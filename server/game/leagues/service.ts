import { randomInt } from "node:crypto";
import type { Answer, Received } from "@/shared/contracts";
import type { League, LeagueDetail } from "@/shared/contracts/leaderboards";
import { plainDigits } from "@/shared/rules/digits";
import { checkName } from "@/server/members/accounts/name-rules";
import type { Account } from "@/server/members/accounts/service";
import { inTransaction, signal, type Context } from "@/server/base/context";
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
export async function membersSeenBy(ctx: Context, player: Account, leagueId: number): Promise<queries.Member[]> {
  const members = await queries.membersOf(ctx.db, leagueId);
  found(
    members.find((member) => member.id === player.id),
    "league",
  );
  return members;
}

export async function leagueOf(ctx: Context, player: Account, leagueId: number): Promise<League> {
  return found(
    (await leaguesOf(ctx, player)).find((league) => league.id === leagueId),
    "league",
  );
}

/** Has the members' open apps read the league again. */
async function tellMembers(ctx: Context, leagueId: number): Promise<void> {
  const memberIds = (await queries.membersOf(ctx.db, leagueId)).map(({ id }) => id);
  signal(ctx, memberIds, "leagues");
}

export async function leagueDetail(ctx: Context, player: Account, leagueId: number): Promise<LeagueDetail> {
  const members = await membersSeenBy(ctx, player, leagueId);
  return {
    ...(await leagueOf(ctx, player, leagueId)),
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
  await tellMembers(ctx, leagueId);
  return league;
}

export function createLeague(ctx: Context, player: Account, name: string): Promise<LeagueDetail> {
  checkName(name);
  return inTransaction(ctx, async (inner) =>
    admit(inner, player, (await queries.insertLeague(inner.db, name, newCode())).id),
  );
}

/** Takes a code however it is typed, or a whole invitation that ends in a link. */
function codeIn(invite: string): string {
  return plainDigits(/join\/(\w+)/.exec(invite)?.[1] ?? invite)
    .toUpperCase()
    .replace(/[\s-]/g, "");
}

/** Whoever holds the code could join and see this much. */
export async function inviteOf(ctx: Context, invite: string): Promise<Answer<"GET /invites/{code}">> {
  return found(await queries.findByCode(ctx.db, codeIn(invite)), "invite code");
}

export function joinLeague(ctx: Context, player: Account, invite: string): Promise<LeagueDetail> {
  return inTransaction(ctx, async (inner) =>
    admit(inner, player, found(await queries.lockByCode(inner.db, codeIn(invite)), "invite code").id),
  );
}

async function asOwner(ctx: Context, player: Account, leagueId: number): Promise<queries.Member[]> {
  const members = await membersSeenBy(ctx, player, leagueId);
  if (members[0]?.id !== player.id) throw new Refusal("forbidden", "Only the league's owner can do that.");
  return members;
}

async function updateLeague(
  ctx: Context,
  leagueId: number,
  changes: Partial<Pick<League, "name" | "code" | "season">>,
): Promise<void> {
  if (changes.name) checkName(changes.name);
  await queries.updateLeague(ctx.db, leagueId, changes);
  await tellMembers(ctx, leagueId);
}

/** For an organiser, who need not be a member. */
export function renameLeague(ctx: Context, leagueId: number, name: string): Promise<void> {
  return updateLeague(ctx, leagueId, { name });
}

export async function changeLeague(
  ctx: Context,
  player: Account,
  leagueId: number,
  changes: Received<"PATCH /leagues/{id}">["body"] | Pick<League, "code">,
): Promise<LeagueDetail> {
  await asOwner(ctx, player, leagueId);
  await updateLeague(ctx, leagueId, changes);
  return leagueDetail(ctx, player, leagueId);
}

export function renewCode(ctx: Context, player: Account, leagueId: number): Promise<LeagueDetail> {
  return changeLeague(ctx, player, leagueId, { code: newCode() });
}

async function leave(ctx: Context, player: Account, leagueId: number): Promise<void> {
  await tellMembers(ctx, leagueId);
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
    // They know the old code. It is renewed while they are a member, so that their app is told too.
    await updateLeague(inner, leagueId, { code: newCode() });
    await queries.removeMember(inner.db, leagueId, member.id);
  });
}

export async function leaveAllLeagues(ctx: Context, player: Account): Promise<void> {
  for (const { id } of await leaguesOf(ctx, player)) await leave(ctx, player, id);
}
