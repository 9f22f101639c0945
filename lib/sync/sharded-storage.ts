import { groupBy } from "@/shared/lists";
import type { Changes, StoredEntry, SyncStorage } from "./shelf";

/** Android holds 2 MB to a key, and iOS rewrites every small value at each write, so records share a few keys. */
const SHARDS = 64;

type KeyValueStorage = {
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
};

const cursorKey = (name: string): string => `${name}:cursor`;
const shardKeys = (name: string): string[] => Array.from({ length: SHARDS }, (_, at) => `${name}:${at}`);
const entriesIn = (text: string | null | undefined): StoredEntry[] => JSON.parse(text ?? "[]") as StoredEntry[];

function shardKey(name: string, id: string): string {
  return `${name}:${[...id].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % SHARDS, 0)}`;
}

export function shardedStorage(storage: KeyValueStorage): SyncStorage {
  let writing: Promise<void> = Promise.resolve();
  const inTurn = (write: () => Promise<void>): Promise<void> => (writing = writing.then(write, write));

  async function layOver(name: string, changes: Changes): Promise<void> {
    const byKey = groupBy([...changes], ([id]) => shardKey(name, id));
    const stored = await storage.multiGet([...byKey.keys()]);
    await storage.multiSet(
      stored.map(([key, text]) => {
        const others = entriesIn(text).filter(({ record }) => !changes.has(record.id));
        return [key, JSON.stringify([...others, ...(byKey.get(key) ?? []).flatMap(([, entry]) => entry ?? [])])];
      }),
    );
  }

  return {
    async read(name: string) {
      const stored = new Map(await storage.multiGet([cursorKey(name), ...shardKeys(name)]));
      return {
        entries: shardKeys(name).flatMap((key) => entriesIn(stored.get(key))),
        cursor: stored.get(cursorKey(name)) ?? "",
      };
    },
    write: (name, changes) => inTurn(() => layOver(name, changes)),
    writeCursor: (name, cursor) => inTurn(() => storage.multiSet([[cursorKey(name), cursor]])),
    erase: (name) => inTurn(() => storage.multiRemove([cursorKey(name), ...shardKeys(name)])),
  };
}
