import type { Answer } from "@/shared/contracts";
import type { TitleKind } from "@/shared/contracts/common";
import { titleKey } from "@/shared/rules/title-names";
import { inTransaction, type Context } from "@/server/base/context";
import { letOthersRun } from "@/server/base/db/sql";
import { found, Refusal } from "@/server/base/errors";
import { digest } from "@/server/base/secrets";
import { notify } from "@/server/members/notifications/service";
import { titleOf } from "../titles/service";
import * as queries from "./queries";

const MOST_BY_HAND = 50;
const MOST_IMPORTED = 5000;
const ARRIVALS_PER_RUN = 500;
/** Further ahead than any release is dated, so that "Blade Runner 2049" keeps its number. */
const YEARS_AHEAD = 5;
const ENDS_IN_YEAR = /^(.+?)\s+\(?((?:19|20)\d\d)\)?$/;

type Wanted = { name: string; kind?: TitleKind | null; year?: number | null };

function keyOf({ name, year }: Wanted): string {
  return digest(`${titleKey(name)} ${year ?? ""}`).slice(0, 24);
}

function toStored(ctx: Context, userId: number, wanted: Wanted, byHand: boolean): queries.StoredRequest {
  const { name, kind = null, year = null } = wanted;
  return { userId, key: keyOf(wanted), name, foldedName: titleKey(name), kind, year, byHand, askedAt: ctx.now() };
}

function readTyped(typed: string, now: Date): Wanted {
  const [, name, year] = ENDS_IN_YEAR.exec(typed) ?? [];
  return name && Number(year) <= now.getUTCFullYear() + YEARS_AHEAD ? { name, year: Number(year) } : { name: typed };
}

/** "Ask for this title", with what was typed in search. */
export async function askByHand(ctx: Context, userId: number, typed: string): Promise<void> {
  const request = toStored(ctx, userId, readTyped(typed, ctx.now()), true);
  const others = (await queries.findOwn(ctx.db, userId)).filter(({ key, byHand }) => byHand && key !== request.key);
  if (others.length >= MOST_BY_HAND)
    throw new Refusal("too_large", `An account can wait for ${MOST_BY_HAND} titles at a time.`);
  await queries.save(ctx.db, [request]);
}

/** Counts the waiting rows of an imported history as requests, as far as the account's allowance goes. */
export async function askForTitles(ctx: Context, userId: number, titles: Wanted[]): Promise<void> {
  const own = await queries.findOwn(ctx.db, userId);
  const fresh = new Map(titles.map((wanted) => [keyOf(wanted), wanted]));
  for (const { key } of own) fresh.delete(key);
  const allowed = [...fresh.values()].slice(0, Math.max(0, MOST_IMPORTED - own.length));
  await queries.save(
    ctx.db,
    allowed.map((wanted) => toStored(ctx, userId, wanted, false)),
  );
}

/** Takes back what `askForTitles` counted. */
export function withdrawRequests(ctx: Context, userId: number, titles: Wanted[]): Promise<void> {
  return queries.deleteImported(ctx.db, userId, titles.map(keyOf));
}

export function requestCount(ctx: Context): Promise<number> {
  return queries.countTitles(ctx.db);
}

export async function mostWanted(ctx: Context, limit: number): Promise<Answer<"GET /admin/requests">> {
  return { requests: await queries.mostWanted(ctx.db, limit), total: await requestCount(ctx) };
}

export function fulfilRequest(ctx: Context, { key, titleId, name }: queries.Arrival): Promise<string | undefined> {
  return inTransaction(ctx, async (inner) => {
    const notice = { kind: "arrived", details: { titleId, name } } as const;
    await notify(inner, `arrived ${titleId}`, notice, queries.askersByHand(key));
    return queries.deleteByKey(inner.db, key);
  });
}

export async function closeRequest(ctx: Context, key: string, titleId?: number): Promise<{ name: string }> {
  const title = titleId ? await titleOf(ctx, titleId) : null;
  const name = title
    ? await fulfilRequest(ctx, { key, titleId: title.id, name: title.name })
    : await queries.deleteByKey(ctx.db, key);
  return { name: found(name, "request") };
}

/** Closes the requests that a stored title now answers, however it came, and tells those who asked. */
export async function announceArrivals(ctx: Context): Promise<void> {
  for (const arrival of await queries.findArrivals(ctx.db, ARRIVALS_PER_RUN)) {
    await fulfilRequest(ctx, arrival);
    await letOthersRun();
  }
}
