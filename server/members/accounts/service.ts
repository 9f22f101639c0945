import type { Profile, Session, User } from "@/shared/contracts/accounts";

import { DAY_MS, HOUR_MS } from "@/shared/rules/calendar";
import { changeContent, inTransaction, signal, type Context } from "@/server/base/context";
import { found, Refusal } from "@/server/base/errors";
import type { Caller } from "@/server/base/http/route";
import { digest, newSecret } from "@/server/base/secrets";
import { mailboxOf } from "./mailbox";
import { defaultName, fillNameKeys, givenName, newName } from "./names";
import { pruneOutbox } from "./outbox";
import * as queries from "./queries";

const IDLE_LIMIT_MS = 90 * DAY_MS;

export type Account = queries.Account;
export type { Caller };
type FirstChoices = Partial<Pick<Profile, "timeZone" | "language" | "region" | "displayName">>;

export function toUser({ publicId, premiumUntil, createdAt, ...account }: Account): User {
  const { email, phone, displayName, timeZone, language, region, services, hideSpoilers, iconId, accent, textColor } =
    account;
  const profile = { displayName, timeZone, language, region, services, hideSpoilers, iconId, accent, textColor };
  return {
    id: publicId,
    email,
    phone,
    ...profile,
    organiser: account.organiser,
    nameChosen: account.nameChosen,
    premiumUntil: premiumUntil?.toISOString() ?? null,
    createdAt: createdAt.toISOString(),
  };
}

/** The choices set up a new account, and leave an existing one as it is. */
export async function accountFor(
  ctx: Context,
  address: { email: string | null } | { phone: string },
  { timeZone = "UTC", language = "en", region, displayName }: FirstChoices,
): Promise<Account> {
  const written = "phone" in address ? address.phone : address.email;
  const existing = written && (await queries.findByAddress(ctx.db, written));
  if (existing) return existing;
  await fillNameKeys(ctx);
  return inTransaction(ctx, async (inner) => {
    const name = displayName ? givenName(displayName) : await defaultName(inner, language);
    return queries.findOrCreateAccount(inner.db, {
      ...address,
      ...name,
      mailbox: "email" in address && address.email ? mailboxOf(address.email) : null,
      timeZone,
      language,
      region,
      createdAt: ctx.now(),
    });
  });
}

export async function accountAt(ctx: Context, address: string): Promise<Account> {
  const account = await queries.findByAddress(ctx.db, address);
  if (!account) throw new Refusal("not_found", `No such account: ${address}. Its owner must sign in once first.`);
  return account;
}

export async function accountOf(ctx: Context, publicId: string): Promise<Account> {
  return found(await queries.findByPublicId(ctx.db, publicId), "player");
}

/** Banned accounts aside. */
export function playerCount(ctx: Context): Promise<number> {
  return queries.countPlayers(ctx.db);
}

export async function startSession(ctx: Context, account: Account): Promise<Session> {
  if (account.bannedAt) throw new Refusal("forbidden", "The organiser has banned this account.").because("banned");
  const token = newSecret();
  await queries.insertSession(ctx.db, { tokenHash: digest(token), userId: account.id, lastUsedAt: ctx.now() });
  return { token, user: toUser(account) };
}

export async function identify(ctx: Context, token: string): Promise<Caller> {
  const tokenHash = digest(token);
  const session = token ? await queries.findSession(ctx.db, tokenHash) : undefined;
  const idleMs = session ? +ctx.now() - +session.lastUsedAt : Infinity;
  if (!session || session.account.bannedAt || idleMs >= IDLE_LIMIT_MS)
    throw new Refusal("unauthenticated", "Sign in to continue.");
  if (idleMs > HOUR_MS) await queries.updateSession(ctx.db, tokenHash, { lastUsedAt: ctx.now() });
  return { ...session.account, tokenHash };
}

export function signOut(ctx: Context, caller: Caller): Promise<void> {
  return queries.deleteSession(ctx.db, caller.tokenHash);
}

export function signOutEverywhere(ctx: Context, account: Account): Promise<void> {
  return queries.deleteSessionsOf(ctx.db, account.id);
}

export function registerDevice(ctx: Context, caller: Caller, pushToken: string): Promise<void> {
  return queries.updateSession(ctx.db, caller.tokenHash, { pushToken });
}

async function save(ctx: Context, account: Account, changes: Partial<Account>): Promise<Account> {
  const saved = found(await queries.updateAccount(ctx.db, account.id, changes), "account");
  signal(ctx, [account.id], "me");
  return saved;
}

export async function updateAccount(
  ctx: Context,
  account: Account,
  changes: Partial<Profile> & Partial<Pick<Account, "mutedNotifications" | "premiumUntil" | "organiser" | "bannedAt">>,
): Promise<Account> {
  const { displayName } = changes;
  if (displayName === undefined) return save(ctx, account, changes);
  // A player may keep their name, even one from before names had to differ.
  if (displayName === account.displayName) return save(ctx, account, { ...changes, ...givenName(displayName) });
  await fillNameKeys(ctx);
  const rename = async (inner: Context): Promise<Account> =>
    save(inner, account, { ...changes, ...(await newName(inner, account, displayName)) });
  return changeContent(ctx, rename, "players");
}

export function deleteAccount(ctx: Context, account: Account): Promise<void> {
  return queries.deleteAccount(ctx.db, account);
}

export function zonesInUse(ctx: Context): Promise<string[]> {
  return queries.zonesInUse(ctx.db);
}

export async function forgetExpiredSignIns(ctx: Context): Promise<void> {
  await queries.deleteExpired(ctx.db, new Date(+ctx.now() - IDLE_LIMIT_MS), new Date(+ctx.now() - HOUR_MS));
  await pruneOutbox(ctx);
}
