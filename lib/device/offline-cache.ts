import AsyncStorage from "@react-native-async-storage/async-storage";
import { hashKey, type QueryClient, type QueryKey } from "@tanstack/react-query";
import { failureCode } from "@/lib/api/http";
import { BUILD } from "./build";

const PREFIX = "cache:";
/** Another build's answers may lack fields that this one needs, so they are never read. */
const OWN_PREFIX = `${PREFIX}${BUILD}:`;
/** In characters. Browsers hold about 5 million and Android 6 MB, and the rest is for the user's own data. */
const MAX_TOTAL = 1_500_000;
const MAX_ENTRY = 500_000;

type Saved = { key: QueryKey; data: unknown; savedAt: number };

/** The size of each saved answer, by its key's hash, oldest first. */
const sizes = new Map<string, number>();

function drop(hash: string): void {
  if (sizes.delete(hash)) void AsyncStorage.removeItem(OWN_PREFIX + hash);
}

export function dropSavedAnswers(): void {
  [...sizes.keys()].forEach(drop);
}

async function load(client: QueryClient): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  const own = keys.filter((key) => key.startsWith(OWN_PREFIX));
  if (own.length < keys.length) void AsyncStorage.multiRemove(keys.filter((key) => !key.startsWith(OWN_PREFIX)));
  try {
    const saved = (await AsyncStorage.multiGet(own))
      .flatMap(([, text]) => (text ? [{ ...(JSON.parse(text) as Saved), size: text.length }] : []))
      .sort((a, b) => a.savedAt - b.savedAt);
    for (const { key, data, size } of saved) {
      sizes.set(hashKey(key), size);
      // Stale from the start, so each is read again when it is next shown.
      client.setQueryData(key, data, { updatedAt: 1 });
    }
  } catch {
    await AsyncStorage.multiRemove(own);
  }
}

function save(client: QueryClient, hash: string, entry: Saved): void {
  const text = JSON.stringify(entry);
  if (text.length > MAX_ENTRY) return drop(hash);
  sizes.delete(hash);
  let total = [...sizes.values()].reduce((sum, size) => sum + size, text.length);
  for (const [oldest, size] of sizes) {
    if (total <= MAX_TOTAL) break;
    total -= size;
    drop(oldest);
    const query = client.getQueryCache().get(oldest);
    if (query?.getObserversCount() === 0) client.getQueryCache().remove(query);
  }
  sizes.set(hash, text.length);
  // A full disk costs only this copy.
  AsyncStorage.setItem(OWN_PREFIX + hash, text).catch(() => sizes.delete(hash));
}

/** Draws on saved answers before any request returns, and saves new ones, one to a key, dropping the oldest past the cap. */
export async function startOfflineCache(client: QueryClient): Promise<void> {
  // The app works without them.
  await load(client).catch(() => undefined);
  client.getQueryCache().subscribe((event) => {
    const { queryHash, queryKey, state, meta } = event.query;
    if (event.type === "removed") drop(queryHash);
    if (event.type !== "updated" || meta?.saved === false) return;
    if (event.action.type === "success")
      save(client, queryHash, { key: queryKey as QueryKey, data: state.data, savedAt: Date.now() });
    if (event.action.type === "error" && failureCode(state.error) === "not_found") {
      // What the server has removed must not come back offline.
      drop(queryHash);
      event.query.setState({ data: undefined });
    }
  });
}
