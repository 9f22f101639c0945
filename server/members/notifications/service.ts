import type { Answer, Received } from "@/shared/contracts";
import { NOTIFICATION_KINDS, type Message, type NotificationPreferences } from "@/shared/contracts/notifications";
import { DAY_MS } from "@/shared/rules/calendar";
import type { Account } from "../accounts/service";
import { inTransaction, signal, type Context } from "@/server/base/context";
import * as queries from "./queries";
import { titleIdOf, wordingOf, type Notice } from "./wording";

const PAGE_SIZE = 50;
const KEPT_MS = 30 * DAY_MS;

export type Audience = queries.Audience;

/** Puts a message in the inbox of everyone in the audience who wants its kind, once for each event. */
export async function notify(ctx: Context, event: string, notice: Notice, audience: Audience): Promise<void> {
  const readers = await queries.insertFor(ctx.db, audience, { event, ...notice, createdAt: ctx.now() });
  signal(ctx, readers, "notifications");
}

/** For jobs that run every minute: each part of an event's audience is searched for only once. */
export function notifyOnce(
  ctx: Context,
  event: string,
  part: string,
  notice: Notice,
  audience: Audience,
): Promise<void> {
  return inTransaction(ctx, async (inner) => {
    if (await queries.claimAnnouncement(inner.db, `${event} ${part}`, ctx.now()))
      await notify(inner, event, notice, audience);
  });
}

/** What titles are called in the reader's language, which only the catalogue knows. */
export type OwnNames = (titleIds: number[]) => Promise<Map<number, { name: string | null }>>;

export async function inboxOf(
  ctx: Context,
  reader: Account,
  { before, hourCycle }: Received<"GET /notifications">["query"],
  ownNames: OwnNames,
): Promise<Answer<"GET /notifications">> {
  const found = (await queries.latestFor(ctx.db, reader.id, PAGE_SIZE + 1, before)) as (queries.Stored & Notice)[];
  const page = found.slice(0, PAGE_SIZE);
  const names = await ownNames(page.flatMap((notice) => titleIdOf(notice) ?? []));
  const messages = page.map(({ id, read, createdAt, ...notice }): Message => ({
    id,
    event: notice.event,
    kind: notice.kind,
    ...wordingOf(notice, { ...reader, hourCycle }, names.get(titleIdOf(notice) ?? 0)?.name),
    read,
    createdAt: createdAt.toISOString(),
  }));
  const last = found.length > PAGE_SIZE ? page.at(-1) : undefined;
  return { messages, nextCursor: last?.id ?? null };
}

export async function unreadOf(ctx: Context, reader: Account): Promise<Answer<"GET /notifications/unread">> {
  return { unread: await queries.countUnread(ctx.db, reader.id) };
}

export async function markRead(
  ctx: Context,
  reader: Account,
  upTo: number,
): Promise<Answer<"POST /notifications/read">> {
  await queries.markRead(ctx.db, reader.id, upTo);
  return unreadOf(ctx, reader);
}

export function preferencesOf({ mutedNotifications }: Account): NotificationPreferences {
  const entries = NOTIFICATION_KINDS.map((kind) => [kind, !mutedNotifications.includes(kind)]);
  return { enabled: Object.fromEntries(entries) as NotificationPreferences["enabled"] };
}

export function mutedAfter(
  account: Account,
  changes: Received<"PATCH /notifications/preferences">["body"]["enabled"],
): Account["mutedNotifications"] {
  const enabled = { ...preferencesOf(account).enabled, ...changes };
  return NOTIFICATION_KINDS.filter((kind) => !enabled[kind]);
}

export function forgetOldNotifications(ctx: Context): Promise<void> {
  return queries.deleteBefore(ctx.db, new Date(+ctx.now() - KEPT_MS));
}
