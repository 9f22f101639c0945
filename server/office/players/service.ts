import type { Answer, Received } from "@/shared/contracts";
import type { Player } from "@/shared/contracts/players";
import { unique } from "@/shared/lists";
import { changeContent, changeContentAlone, type Context } from "@/server/base/context";
import { Refusal } from "@/server/base/errors";
import { removeFromBoards } from "@/server/game/leaderboards/building";
import { returnToBoards } from "@/server/game/settlement/returning";
import { nameKey } from "@/server/members/accounts/name-rules";
import { fillNameKeys } from "@/server/members/accounts/names";
import { accountOf, signOutEverywhere, toUser, updateAccount, type Account } from "@/server/members/accounts/service";
import { setOrganiser } from "@/server/members/organisers/service";
import * as queries from "./queries";

const PAGE_SIZE = 50;
const MAILBOXES_SHOWN = 20;
const SHARERS_SHOWN = 200;

export function toPlayer(account: Account): Player {
  const { id, displayName, email, phone, organiser, premiumUntil, createdAt } = toUser(account);
  return { id, displayName, email, phone, organiser, premiumUntil, createdAt, banned: account.bannedAt !== null };
}

export async function findPlayers(
  ctx: Context,
  { q, banned, before }: Received<"GET /admin/players">["query"],
): Promise<Answer<"GET /admin/players">> {
  await fillNameKeys(ctx);
  const search = { address: q.toLowerCase(), nameKey: nameKey(q), banned };
  const found = await queries.newestPlayers(ctx.db, search, PAGE_SIZE + 1, before);
  const page = found.slice(0, PAGE_SIZE);
  const last = found.length > PAGE_SIZE ? page.at(-1) : undefined;
  return {
    players: page.map(toPlayer),
    total: await queries.countPlayers(ctx.db, search),
    nextCursor: last?.id ?? null,
  };
}

export async function sharedMailboxes(ctx: Context): Promise<Answer<"GET /admin/mailboxes">> {
  const sharers = await queries.sharingMailboxes(ctx.db, MAILBOXES_SHOWN, SHARERS_SHOWN);
  const mailboxes = unique(sharers.map(({ mailbox }) => mailbox)).map((mailbox) => ({
    mailbox,
    players: sharers.filter((sharer) => sharer.mailbox === mailbox).map(({ account }) => toPlayer(account)),
  }));
  return { mailboxes };
}

/** Predictions and league places stay, so that lifting the ban can give the points back. */
function ban(ctx: Context, account: Account): Promise<Account> {
  if (account.organiser)
    throw new Refusal("invalid", "An organiser cannot be banned. Take the role away first.").because("isOrganiser");
  const work = async (inner: Context): Promise<Account> => {
    await removeFromBoards(inner, account.id);
    await signOutEverywhere(inner, account);
    return updateAccount(inner, account, { bannedAt: account.bannedAt ?? ctx.now() });
  };
  return changeContent(ctx, work, "players");
}

async function unban(ctx: Context, account: Account): Promise<Account> {
  if (!account.bannedAt) return account;
  return changeContentAlone(ctx, async (inner) => {
    const returned = await updateAccount(inner, account, { bannedAt: null });
    await returnToBoards(inner, account.id);
    return returned;
  });
}

type Change = Received<"PATCH /admin/players/{id}">["body"];

function applyChange(ctx: Context, account: Account, change: Change): Promise<Account> {
  if ("banned" in change) return change.banned ? ban(ctx, account) : unban(ctx, account);
  if ("organiser" in change) return setOrganiser(ctx, account, change.organiser);
  if ("displayName" in change) return updateAccount(ctx, account, change);
  return updateAccount(ctx, account, { premiumUntil: change.premiumUntil ? new Date(change.premiumUntil) : null });
}

export async function changePlayer(ctx: Context, publicId: string, change: Change): Promise<Player> {
  return toPlayer(await applyChange(ctx, await accountOf(ctx, publicId), change));
}
