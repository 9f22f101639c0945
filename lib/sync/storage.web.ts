import { createStore, get, promisifyRequest, set } from "idb-keyval";
import type { News, StoredEntry, SyncStorage } from "./shelf";

// IndexedDB, because a large diary outgrows a browser's 5 MB of localStorage.
// A record has a key of its own, so one tab's write never covers another's.
const store = createStore("sync", "records");

const entriesOf = (name: string): IDBKeyRange => IDBKeyRange.bound(`${name}/`, `${name}/\uffff`);

/** Commits at once. Left to itself, a transaction waits to hear from the page again, and a reload would undo it. */
function change(work: (records: IDBObjectStore) => void): Promise<void> {
  return store("readwrite", (records) => {
    work(records);
    records.transaction.commit();
    return promisifyRequest(records.transaction);
  });
}

export const syncStorage: SyncStorage = {
  async read(name: string) {
    const [cursor = "", texts] = await Promise.all([
      get<string>(name, store),
      store("readonly", (records) => promisifyRequest<string[]>(records.getAll(entriesOf(name)))),
    ]);
    return { cursor, entries: texts.map((text) => JSON.parse(text) as StoredEntry) };
  },
  write: (name, changes) =>
    change((records) => {
      for (const [id, entry] of changes) {
        if (entry) records.put(JSON.stringify(entry), `${name}/${id}`);
        else records.delete(`${name}/${id}`);
      }
    }),
  writeCursor: (name, cursor) => set(name, cursor, store),
  erase: (name) =>
    change((records) => {
      records.delete(name);
      records.delete(entriesOf(name));
    }),
  channel(name, hear) {
    const channel = new BroadcastChannel(name);
    channel.onmessage = ({ data }: MessageEvent<News>) => hear(data);
    return { tell: (news) => channel.postMessage(news), close: () => channel.close() };
  },
};
