import { LRUCache } from "lru-cache";

const BUDGET_BYTES = 128 * 1024 * 1024;
const NOMINAL_BYTES = 32 * 1024;

/** Players rename and delete their accounts all day, so what shows them is cleared by itself. */
export type Topic = "everything" | "players";

/** What was derived from public content, kept until any of that content changes. */
export class ContentCache {
  private readonly entries = {
    everything: new LRUCache<string, object>({ maxSize: 0.75 * BUDGET_BYTES }),
    players: new LRUCache<string, object>({ maxSize: 0.25 * BUDGET_BYTES }),
  };
  private clearings = 0;
  private listening = true;

  /** Take this before reading, and hand it to `put`, so that a read which raced a change is not kept. */
  get version(): number {
    return this.clearings;
  }

  get<T extends object>(key: string): T | undefined {
    return (this.entries.everything.get(key) ?? this.entries.players.get(key)) as T | undefined;
  }

  put(key: string, value: object, bytes: number, version: number, topic: Topic = "everything"): void {
    if (this.listening && version === this.clearings)
      this.entries[topic].set(key, value, { size: bytes + 2 * key.length });
  }

  remember<T>(key: string, load: () => Promise<T>, topic: Topic = "everything"): Promise<T> {
    const known = this.get<Promise<T>>(key);
    if (known) return known;
    // A Drizzle query is not a promise: it runs again each time that it is awaited.
    const loading = Promise.resolve(load());
    this.put(key, loading, NOMINAL_BYTES, this.version, topic);
    loading.catch(() => this.entries[topic].delete(key));
    return loading;
  }

  clear(topic: Topic = "everything"): void {
    this.clearings += 1;
    this.entries.players.clear();
    if (topic === "everything") this.entries.everything.clear();
  }

  /** Nothing is kept while changes made by other servers would go unheard. */
  setListening(listening: boolean): void {
    this.listening = listening;
    this.clear();
  }
}
