import type { Synced } from "@/shared/rules/merge";

/** `new` has never been sent; `edited` is unsent, of a record that the server has or may have. */
export type Entry<T> = { record: T; state: "synced" | "new" | "edited" | "orphaned" };

/** By id. No entry means that it was removed. */
export type Changes<T> = ReadonlyMap<string, Entry<T> | undefined>;

/** Where a device keeps collections, each under a name. Writes land in the order in which they were asked for. */
export type SyncStorage = {
  read<T extends Synced>(name: string): Promise<{ entries: Entry<T>[]; cursor: string }>;
  write<T extends Synced>(name: string, changes: Changes<T>): Promise<void>;
  writeCursor(name: string, cursor: string): Promise<void>;
  erase(name: string): Promise<void>;
};

/** A collection's entries and cursor, in memory and in the device's storage. */
export class Shelf<T extends Synced> {
  private readonly unsaved = new Map<string, Entry<T> | undefined>();

  private constructor(
    private readonly storage: SyncStorage,
    private readonly name: string,
    private readonly onChange: () => void,
    private readonly byId: Map<string, Entry<T>>,
    public cursor: string,
  ) {}

  static async open<T extends Synced>(storage: SyncStorage, name: string, onChange: () => void): Promise<Shelf<T>> {
    const { entries, cursor } = await storage.read<T>(name);
    return new Shelf(storage, name, onChange, new Map(entries.map((entry) => [entry.record.id, entry])), cursor);
  }

  entries(): Entry<T>[] {
    return [...this.byId.values()];
  }

  get(id: string): Entry<T> | undefined {
    return this.byId.get(id);
  }

  set(entry: Entry<T>): void {
    this.byId.set(entry.record.id, entry);
    this.unsaved.set(entry.record.id, entry);
  }

  delete(id: string): void {
    this.byId.delete(id);
    this.unsaved.set(id, undefined);
  }

  /** Writes what is not yet known to be stored, and the cursor after it, so that a crash between the two only repeats a pull. */
  async save(cursor = this.cursor): Promise<void> {
    const moved = cursor !== this.cursor;
    const changes = new Map(this.unsaved);
    if (changes.size) {
      const written = this.storage.write(this.name, changes);
      this.onChange();
      await written;
      for (const [id, entry] of changes) if (this.unsaved.get(id) === entry) this.unsaved.delete(id);
    }
    if (!moved) return;
    await this.storage.writeCursor(this.name, cursor);
    this.cursor = cursor;
  }
}
