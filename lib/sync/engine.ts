import { create } from "zustand";
import type { Collection, Records } from "@/shared/contracts/sync";
import { api } from "@/lib/api/client";
import { failureCode } from "@/lib/api/http";
import { newId } from "@/lib/device/new-id";
import { refresh } from "@/lib/api/queries";
import { useSession } from "@/lib/device/session";
import { Replica, type Edit, type Remote } from "./replica";
import { Shelf } from "./shelf";
import { syncStorage } from "./storage";

type Replicas = { [C in Collection]: Replica<Records[C]> };
type Views = { [C in Collection]: ReadonlyMap<string, Records[C]> };
type SyncState = Views & { unsent: number; orphans: number; failed: boolean };

const COLLECTIONS: Collection[] = ["diary", "watchlists", "watchlist-items", "watched-episodes", "tierlists", "streak"];
const EMPTY = {
  ...Object.fromEntries(COLLECTIONS.map((collection) => [collection, new Map()])),
  unsent: 0,
  orphans: 0,
  failed: false,
} as SyncState;
/** Edits wait through these, and nothing is wrong with them. */
const WAITING = ["offline", "timeout", "premium_required"];

/** The signed-in account's synced records, by id. */
export const useSynced = create<SyncState>(() => EMPTY);

let open: { account: string; replicas: Replicas } | null = null;
let opening: Promise<unknown> = Promise.resolve();
let running: Promise<void> | null = null;
const due = new Set<Collection>();
const failing = new Set<Collection>();

const storedName = (account: string, collection: Collection): string => `sync:${account}:${collection}`;
const allReplicas = (): Replica<Records[Collection]>[] => Object.values(open?.replicas ?? {});

function publish(collection: Collection): void {
  if (!open) return;
  useSynced.setState({
    [collection]: new Map(open.replicas[collection].records().map((record) => [record.id, record])),
    unsent: allReplicas().reduce((count, replica) => count + replica.unsent().length, 0),
    orphans: allReplicas().reduce((count, replica) => count + replica.orphans().length, 0),
  });
}

async function openReplica(
  account: string,
  token: string | null,
  collection: Collection,
): Promise<Replica<Records[Collection]>> {
  // Bound to this account's token, so a sync in flight can never write to the next account.
  const remote: Remote<Records[Collection]> = {
    pull: (since) => api(`GET /${collection}`, { query: { since } }, token),
    push: (records) => api(`PUT /${collection}`, { body: { records } }, token),
  };
  return new Replica(
    await Shelf.open(syncStorage, storedName(account, collection), () => publish(collection)),
    remote,
    () => new Date(),
    newId,
  );
}

/** Switches to an account's records, or to none. */
export function openAccount(account: string | null): Promise<unknown> {
  const { token } = useSession.getState();
  opening = opening.then(async () => {
    open = null;
    failing.clear();
    useSynced.setState(EMPTY);
    if (!account) return;
    const entries = await Promise.all(
      COLLECTIONS.map(async (collection) => [collection, await openReplica(account, token, collection)]),
    );
    open = { account, replicas: Object.fromEntries(entries) as Replicas };
    COLLECTIONS.forEach(publish);
    void syncNow();
  });
  return opening;
}

async function syncOnce(collection: Collection): Promise<void> {
  const before = useSynced.getState()[collection];
  try {
    await open?.replicas[collection].sync();
    failing.delete(collection);
  } catch (error) {
    if (!WAITING.includes(failureCode(error))) failing.add(collection);
  }
  useSynced.setState({ failed: failing.size > 0 });
  if (before === useSynced.getState()[collection]) return;
  void (collection === "watchlist-items"
    ? refresh("GET /tv/schedule", "GET /recommendations")
    : refresh("GET /recommendations"));
}

/** Syncs the named collections, or all, and any with unsent edits. Asked for while one is running, it follows that one. */
export function syncNow(...collections: Collection[]): Promise<void> {
  for (const collection of COLLECTIONS) {
    if (!collections.length || collections.includes(collection) || open?.replicas[collection].unsent().length)
      due.add(collection);
  }
  running ??= (async () => {
    while (due.size) {
      const batch = [...due];
      due.clear();
      await Promise.all(batch.map(syncOnce));
    }
    running = null;
  })();
  return running;
}

function afterSaving(saved: Promise<unknown>, ...collections: Collection[]): void {
  saved.catch(() => useSynced.setState({ failed: true })).finally(() => void syncNow(...collections));
}

export function editRecords<C extends Collection>(collection: C, edits: Edit<Records[C]>[]): void {
  afterSaving(
    opening.then(() => open?.replicas[collection].edit(edits)),
    collection,
  );
}

/** Resolves to whether an account took them. */
export async function adoptRecords<C extends Collection>(collection: C, records: Records[C][]): Promise<boolean> {
  await opening;
  await open?.replicas[collection].adopt(records);
  void syncNow(collection);
  return open !== null;
}

export function resolveOrphans(keep: boolean): void {
  afterSaving(
    Promise.all(allReplicas().map((replica) => (keep ? replica.edit(replica.orphans()) : replica.discardOrphans()))),
  );
}

export async function eraseReplicas(account: string): Promise<void> {
  await Promise.all([opening, running]);
  await Promise.all(COLLECTIONS.map((collection) => syncStorage.erase(storedName(account, collection))));
}
