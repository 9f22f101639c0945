import { groupBy } from "@/shared/lists";
import type { Synced } from "@/shared/rules/merge";

/** Android holds 2 MB to a key, and an edit should not rewrite a whole collection, so records are spread over keys. */
const SHARDS = 64;

/** `new` has never been sent; `edited` is unsent, of a record that the server has or may have. */
export type Entry<T> = { record: T; state: "synced" | "new" | "edited" | "orphaned" };

type KeyValueStorage = {
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
};

function entriesIn<T>(text: string | null | undefined): Entry<T>[] {
  return JSON.parse(text ?? "[]") as Entry<T>[];
}

function shardOf(id: string): number {
  return [...id].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % SHARDS, 0);
}

/** A collection's entries and cursor, in memory and in the device's storage. */
export class Shelf<T extends Synced> {
  cursor = "";
  private readonly shards = Array.from({ length: SHARDS }, () => new Map<string, Entry<T>>());
  private readonly unsaved = new Set<string>();
  private saving: Promise<void> = Promise.resolve();

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    private readonly onChange: () => void,
  ) {}

  static async open<T extends Synced>(
    storage: KeyValueStorage,
    prefix: string,
    onChange: () => void,
  ): Promise<Shelf<T>> {
    const shelf = new Shelf<T>(storage, prefix, onChange);
    const stored = new Map(
      await storage.multiGet([`${prefix}:cursor`, ...shelf.shards.map((_, at) => `${prefix}:${at}`)]),
    );
    shelf.cursor = stored.get(`${prefix}:cursor`) ?? "";
    for (const [at, shard] of shelf.shards.entries()) {
      for (const entry of entriesIn<T>(stored.get(`${prefix}:${at}`))) shard.set(entry.record.id, entry);
    }
    return shelf;
  }

  entries(): Entry<T>[] {
    return this.shards.flatMap((shard) => [...shard.values()]);
  }

  get(id: string): Entry<T> | undefined {
    return this.shards[shardOf(id)]?.get(id);
  }

  set(entry: Entry<T>): void {
    this.changing(entry.record.id)?.set(entry.record.id, entry);
  }

  delete(id: string): void {
    this.changing(id)?.delete(id);
  }

  /** Writes what changed, and the cursor after it, so that a crash between the two only repeats a pull. */
  save(cursor?: string): Promise<void> {
    if (this.unsaved.size) this.onChange();
    const write = async (): Promise<void> => {
      const changed = [...this.unsaved];
      this.unsaved.clear();
      try {
        if (changed.length) await this.store(changed);
      } catch (error) {
        for (const id of changed) this.unsaved.add(id);
        throw error;
      }
      if (cursor === undefined || cursor === this.cursor) return;
      await this.storage.multiSet([[`${this.prefix}:cursor`, cursor]]);
      this.cursor = cursor;
    };
    this.saving = this.saving.then(write, write);
    return this.saving;
  }

  /** Lays the changed entries over what is stored now, where another tab of the browser may have put its own. */
  private async store(ids: string[]): Promise<void> {
    const byKey = groupBy(ids, (id) => `${this.prefix}:${shardOf(id)}`);
    const stored = await this.storage.multiGet([...byKey.keys()]);
    await this.storage.multiSet(
      stored.map(([key, text]) => {
        const changed = new Set(byKey.get(key));
        const others = entriesIn<T>(text).filter(({ record }) => !changed.has(record.id));
        return [key, JSON.stringify([...others, ...[...changed].flatMap((id) => this.get(id) ?? [])])];
      }),
    );
  }

  private changing(id: string): Map<string, Entry<T>> | undefined {
    this.unsaved.add(id);
    return this.shards[shardOf(id)];
  }
}
