import AsyncStorage from "@react-native-async-storage/async-storage";
import { hashKey, type QueryClient, type QueryKey } from "@tanstack/react-query";

const PREFIX = "cache:";
/** In characters. Browsers hold about 5 million and Android 6 MB, and the rest is for the user's own data. */
const MAX_TOTAL = 1_500_000;
const MAX_ENTRY = 500_000;

type Saved = { key: QueryKey; data: unknown; savedAt: number };

/** Draws on saved answers before any request returns, and saves new ones, one to a key, dropping the oldest past the cap. */
export async function startOfflineCache(client: QueryClient): Promise<() => void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  const saved = (await AsyncStorage.multiGet(keys))
    .flatMap(([, text]) => (text ? [{ ...(JSON.parse(text) as Saved), size: text.length }] : []))
    .sort((a, b) => a.savedAt - b.savedAt);
  // Oldest first. Saved answers count as stale, so each is read again when it is next shown.
  const sizes = new Map(saved.map(({ key, size }) => [hashKey(key), size]));
  for (const { key, data } of saved) client.setQueryData(key, data, { updatedAt: 1 });

  function drop(hash: string): void {
    if (sizes.delete(hash)) void AsyncStorage.removeItem(PREFIX + hash);
  }

  function save(hash: string, entry: Saved): void {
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
    AsyncStorage.setItem(PREFIX + hash, text).catch(() => sizes.delete(hash));
  }

  return client.getQueryCache().subscribe((event) => {
    const { queryHash, queryKey, state, meta } = event.query;
    if (event.type === "removed") drop(queryHash);
    if (event.type === "updated" && event.action.type === "success" && meta?.saved !== false) {
      save(queryHash, { key: queryKey as QueryKey, data: state.data, savedAt: Date.now() });
    }
  });
}
