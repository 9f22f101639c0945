import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import type { Collection, Records } from "@/shared/contracts/sync";
import { api } from "../api";
import { failureCode } from "../http";
import { refresh } from "../queries";
import { useToken } from "../session";
import { Replica, type Edit, type Remote } from "./replica";
import { Shelf } from "./shelf";

type Replicas = { [C in Collection]: Replica<Records[C]> };
type Views = { [C in Collection]: ReadonlyMap<string, Records[C]> };
type SyncState = Views & { unsent: number; orphans: number; failed: boolean };

const COLLECTIONS: Collection[] = ["watchlist-items", "watched-episodes"];
const EMPTY: SyncState = {
  "watchlist-items": new Map(),
  "watched-episodes": new Map(),
  unsent: 0,
  orphans: 0,
  failed: false,
};

/** The signed-in account's synced records, by id. */
export const useSynced = create<SyncState>(() => EMPTY);

let open: { account: string; replicas: Replicas } | null = null;
let opening: Promise<unknown> = Promise.resolve();
let running: Promise<void> | null = null;
let runAgain = false;

const prefixOf = (account: string): string => `sync:${account}:`;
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
    await Shelf.open(AsyncStorage, prefixOf(account) + collection, () => publish(collection)),
    remote,
    () => new Date(),
  );
}

/** Switches to an account's records, or to none. */
export function openAccount(account: string | null): Promise<unknown> {
  const { token } = useToken.getState();
  opening = opening.then(async () => {
    open = null;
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

async function syncOnce(): Promise<void> {
  const followed = useSynced.getState()["watchlist-items"];
  const results = await Promise.allSettled(allReplicas().map((replica) => replica.sync()));
  const failed = results.some(
    (result) => result.status === "rejected" && !["offline", "timeout"].includes(failureCode(result.reason)),
  );
  useSynced.setState({ failed });
  if (followed !== useSynced.getState()["watchlist-items"]) void refresh("GET /tv/schedule");
}

/** Asked for while one is running, a sync runs once more after it. */
export function syncNow(): Promise<void> {
  runAgain = true;
  running ??= (async () => {
    while (runAgain) {
      runAgain = false;
      await syncOnce();
    }
    running = null;
  })();
  return running;
}

function afterSaving(saved: Promise<unknown>): void {
  saved.catch(() => useSynced.setState({ failed: true })).finally(() => void syncNow());
}

export function editRecords<C extends Collection>(collection: C, edits: Edit<Records[C]>[]): void {
  afterSaving(opening.then(() => open?.replicas[collection].edit(edits)));
}

export function resolveOrphans(keep: boolean): void {
  afterSaving(
    Promise.all(allReplicas().map((replica) => (keep ? replica.edit(replica.orphans()) : replica.discardOrphans()))),
  );
}

export async function eraseReplicas(account: string): Promise<void> {
  await Promise.all([opening, running]);
  await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(account))));
}
