import { create } from "zustand";
import { api } from "@/lib/api/client";
import { isOnline } from "@/lib/api/connection";
import { AccountLeft } from "@/lib/api/failures";
import { wentUnanswered } from "@/lib/api/http";
import { refresh } from "@/lib/api/queries";
import { expireSession } from "@/lib/device/session";
import type { ErrorCode } from "@/shared/contracts/common";
import type { Collection, Records } from "@/shared/contracts/sync";
import type { Synced } from "@/shared/rules/merge";
import { AccountRecords, COLLECTIONS, GROUPS, storedName } from "./account-records";
import type { Remote } from "./exchange";
import type { Edit } from "./replica";
import { syncStorage } from "./storage";

export type Refused = { collection: Collection; record: Records[Collection]; code: ErrorCode };
type Views = { [C in Collection]: ReadonlyMap<string, Records[C]> };
type SyncState = Views & {
  /** Changes that the server lacks, the refused ones included. */
  unsent: number;
  refused: Refused[];
  failed: boolean;
  /** The collections that this device has never pulled whole, and so cannot call empty. */
  unloaded: Collection[];
};

/** One account's time on this device. */
type Opened = {
  records: AccountRecords;
  due: Set<Collection[]>;
  failing: Set<Collection[]>;
  running?: Promise<void>;
  retry?: ReturnType<typeof setTimeout>;
};

const EMPTY: SyncState = {
  ...(Object.fromEntries(COLLECTIONS.map((collection) => [collection, new Map()])) as unknown as Views),
  unsent: 0,
  refused: [],
  failed: false,
  unloaded: COLLECTIONS,
};
const RETRY_MS = 10_000;

/** The signed-in account's synced records, by id. */
export const useSynced = create<SyncState>(() => EMPTY);

let current: Opened | null = null;
let opening: Promise<Opened | null> = Promise.resolve(null);

function publish({ records, failing }: Opened, changed: Collection[]): void {
  const pending = COLLECTIONS.flatMap((collection) =>
    [...records.of(collection).shelf.pending.values()].map(({ record, refused }) => ({
      collection,
      record,
      code: refused,
    })),
  );
  useSynced.setState({
    ...Object.fromEntries(changed.map((collection) => [collection, new Map(records.of(collection).shelf.live)])),
    unsent: pending.length,
    // A conflict is on show already, whether or not the server holds it.
    refused: pending.filter((one): one is Refused => one.code !== undefined && one.collection !== "conflicts"),
    failed: failing.size > 0,
    unloaded: COLLECTIONS.filter((collection) => records.of(collection).shelf.cursor === ""),
  });
}

/** Bound to one account and its token, so a sync in flight can never reach the next account. */
function remoteOf(account: string, token: string, collection: Collection): Remote<Synced> {
  return {
    async pull(since) {
      const page = await api(`GET /${collection}`, { query: { since } }, token);
      // A phone may be updated before its server, which then names nobody.
      if (!page.userId || page.userId === account) return page;
      // Two tabs of 0.1.0 could store one person's token beside another's name.
      expireSession(token);
      throw new AccountLeft();
    },
    push: (records) => api(`PUT /${collection}`, { body: { records } }, token),
  };
}

function prepare(account: string, token: string): Opened {
  const records = new AccountRecords({
    account,
    storage: syncStorage,
    remote: (collection) => remoteOf(account, token, collection),
    now: () => new Date(),
    onChange(collection, what) {
      if (current?.records === records) publish(current, what === "records" ? [collection] : []);
    },
  });
  return { records, due: new Set(), failing: new Set() };
}

/** Switches to an account's records, or to none. The last account's leave the screens at once. */
export function openAccount(account: string | undefined, token: string | null): Promise<unknown> {
  const opened = account && token ? prepare(account, token) : null;
  const last = current;
  current = opened;
  useSynced.setState(EMPTY);
  const open = async (): Promise<Opened | null> => {
    last?.records.close();
    clearTimeout(last?.retry);
    await opened?.records.open();
    if (opened && opened === current) publish(opened, COLLECTIONS);
    return opened;
  };
  opening = opening.then(open, open);
  void syncNow();
  return opening.catch(() => undefined);
}

async function syncGroup(opened: Opened, group: Collection[]): Promise<void> {
  const before = useSynced.getState();
  try {
    await opened.records.sync(group);
    opened.failing.delete(group);
  } catch (error) {
    // Edits wait while the server is away, and nothing is wrong with them.
    if (isOnline() || !wentUnanswered(error)) opened.failing.add(group);
    clearTimeout(opened.retry);
    if (opened === current) opened.retry = setTimeout(() => void syncNow(), RETRY_MS);
  }
  if (opened !== current) return;
  publish(opened, []);
  const changed = (collection: Collection): boolean => before[collection] !== useSynced.getState()[collection];
  if (!group.includes("conflicts") && changed("conflicts")) markDue(opened, []);
  if (group.some(changed)) void refresh("GET /recommendations");
}

function markDue({ records, due, failing }: Opened, named: Collection[]): void {
  const isDue = (collection: Collection): boolean =>
    named.includes(collection) || records.of(collection).unsent().length > 0;
  for (const group of GROUPS) if (failing.has(group) || group.some(isDue)) due.add(group);
}

async function syncDue(opened: Opened): Promise<void> {
  do {
    const groups = [...opened.due];
    opened.due.clear();
    await Promise.all(groups.map((group) => syncGroup(opened, group)));
  } while (opened.due.size && opened === current);
  opened.running = undefined;
}

/** The device's own storage failed. That stays on show until every collection has synced and saved again. */
function showFailure(): void {
  for (const group of GROUPS) current?.failing.add(group);
  useSynced.setState({ failed: true });
}

/** Syncs the named collections, or all, and any with unsent edits. Asked for while one is running, it follows that one. */
export async function syncNow(...collections: Collection[]): Promise<void> {
  const opened = await opening.catch(showFailure);
  if (!opened || opened !== current) return;
  markDue(opened, collections.length ? collections : COLLECTIONS);
  opened.running ??= syncDue(opened);
  await opened.running;
}

/** Changes the records of whoever is signed in now, and then syncs. Resolves to whether the device has stored the change. */
async function write(collection: Collection, work: (records: AccountRecords) => Promise<unknown>): Promise<boolean> {
  try {
    const opened = await opening;
    if (opened) await work(opened.records);
    return opened !== null;
  } catch {
    showFailure();
    return false;
  } finally {
    void syncNow(collection);
  }
}

/** Creates records, or changes the fields in which they differ from the device's. */
export function editRecords<C extends Collection>(collection: C, edits: Edit<Records[C]>[]): void {
  void write(collection, (records) => records.of(collection).edit(edits));
}

/** Changes fields of a record as the user saw it. What a sync has brought since is kept, or offered as a copy. */
export function changeRecord<C extends Collection>(
  collection: C,
  seen: Records[C],
  changes: Partial<Records[C]>,
): void {
  void write(collection, (records) => records.of(collection).change(seen, changes));
}

export function undelete(collection: Collection, id: string): void {
  void write(collection, async (records) => {
    const replica = records.of(collection);
    const deleted = replica.shelf.get(id)?.record;
    if (deleted) await replica.change(deleted, { deleted: false });
  });
}

/** Resolves to whether an account took them. */
export function adoptRecords<C extends Collection>(collection: C, adopted: Records[C][]): Promise<boolean> {
  return write(collection, (records) => records.of(collection).adopt(adopted));
}

export function retryRefused(collection: Collection): void {
  if (!useSynced.getState().refused.some((refused) => refused.collection === collection)) return;
  void write(collection, (records) => records.of(collection).retryRefused());
}

export function discardRefused(collection: Collection, refused: Refused[]): void {
  const ids = refused.map(({ record }) => record.id);
  void write(collection, (records) => records.of(collection).discard(ids));
}

export async function eraseReplicas(account: string): Promise<void> {
  await opening;
  await Promise.all(COLLECTIONS.map((collection) => syncStorage.erase(storedName(account, collection))));
}
