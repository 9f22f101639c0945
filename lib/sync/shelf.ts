import type { ErrorCode } from "@/shared/contracts/common";
import type { Synced } from "@/shared/rules/merge";

/** A stored format: a change to it, or to any record's fields, needs a step in `entry-formats.ts`. */
export type Entry<T> = {
  record: T;
  /** `lost` waits to be handed to the account's conflicts. */
  state: "synced" | "unsent" | "lost";
  /** The server's version that an unsent record was made from. Null for a new record, and absent for an edit of 0.1.0's. */
  base?: T | null;
  /** What was last sent, until an answer says whether the server took it. */
  sent?: T;
  /** Why the server would not take it. It is not sent again until it is edited or retried. */
  refused?: ErrorCode;
};

export type StoredEntry = { record: Synced; format?: number };

/** By id. No entry means that it was removed. */
export type Changes = ReadonlyMap<string, StoredEntry | undefined>;

/** What one tab tells the others of a write, with the `updatedAt` of each record that it replaced. */
export type News = { changes: Changes; replaced: ReadonlyMap<string, string | undefined> };
export type Channel = { tell(news: News): void; close(): void };

/** Where a device keeps collections, each under a name. Writes land in the order in which they were asked for. */
export type SyncStorage = {
  read(name: string): Promise<{ entries: StoredEntry[]; cursor: string }>;
  write(name: string, changes: Changes): Promise<void>;
  writeCursor(name: string, cursor: string): Promise<void>;
  erase(name: string): Promise<void>;
  /** Only where several copies of the app share the storage. */
  channel?(name: string, hear: (news: News) => void): Channel;
};

export type Format<T> = { read(stored: StoredEntry): Entry<T>; write(entry: Entry<T>): StoredEntry };

/** A collection's entries and cursor, in memory and in the device's storage. */
export class Shelf<T extends Synced> {
  /** The records that exist, by id. */
  readonly live = new Map<string, T>();
  /** The entries that differ from the server's, by id. */
  readonly pending = new Map<string, Entry<T>>();
  /** Empty until the first pull has finished. */
  cursor = "";
  private readonly byId = new Map<string, Entry<T>>();
  private readonly unsaved = new Map<string, Entry<T> | undefined>();
  private replaced = new Map<string, string | undefined>();
  private channel: Channel | undefined;
  private closed = false;

  constructor(
    private readonly storage: SyncStorage,
    private readonly name: string,
    private readonly format: Format<T>,
    private readonly onChange: (what: "records" | "cursor") => void,
  ) {}

  async open(): Promise<void> {
    const loaded = this.storage.read(this.name).then(({ entries, cursor }) => {
      for (const stored of entries) this.hold(stored.record.id, this.format.read(stored));
      this.cursor = cursor;
    });
    this.channel = this.storage.channel?.(this.name, (news) => void loaded.then(() => this.hear(news)));
    await loaded;
  }

  /** From here nothing is written, so a late answer cannot cover what the account's next opening writes. */
  close(): void {
    this.closed = true;
    this.channel?.close();
  }

  entries(): Entry<T>[] {
    return [...this.byId.values()];
  }

  get(id: string): Entry<T> | undefined {
    return this.byId.get(id);
  }

  set(entry: Entry<T>): void {
    this.change(entry.record.id, entry);
  }

  delete(id: string): void {
    this.change(id, undefined);
  }

  /** Writes what is not yet known to be stored, and the cursor after it, so that a crash between the two only repeats a pull. */
  async save(cursor = this.cursor): Promise<void> {
    if (this.closed) throw new Error("The account's records are closed.");
    const moved = cursor !== this.cursor;
    if (this.unsaved.size) await this.writeUnsaved();
    if (!moved || this.closed) return;
    await this.storage.writeCursor(this.name, cursor);
    this.cursor = cursor;
    this.onChange("cursor");
  }

  private async writeUnsaved(): Promise<void> {
    const entries = [...this.unsaved];
    const changes = new Map(entries.map(([id, entry]) => [id, entry && this.format.write(entry)]));
    const written = this.storage.write(this.name, changes);
    this.channel?.tell({ changes, replaced: this.replaced });
    this.replaced = new Map();
    this.onChange("records");
    await written;
    for (const [id, entry] of entries) if (this.unsaved.get(id) === entry) this.unsaved.delete(id);
  }

  private hear({ changes, replaced }: News): void {
    for (const [id, updatedAt] of replaced) {
      const own = this.pending.get(id);
      const stored = changes.get(id);
      // The other tab had not heard of this edit. It stays, and the two meet at the server.
      if (own && own.record.updatedAt !== updatedAt) this.unsaved.set(id, own);
      else this.hold(id, stored && this.format.read(stored));
    }
    this.onChange("records");
  }

  private change(id: string, entry: Entry<T> | undefined): void {
    if (!this.replaced.has(id)) this.replaced.set(id, this.byId.get(id)?.record.updatedAt);
    this.hold(id, entry);
    this.unsaved.set(id, entry);
  }

  private hold(id: string, entry: Entry<T> | undefined): void {
    for (const held of [this.byId, this.live, this.pending, this.unsaved]) held.delete(id);
    if (!entry) return;
    this.byId.set(id, entry);
    if (entry.state !== "lost" && !entry.record.deleted) this.live.set(id, entry.record);
    if (entry.state !== "synced") this.pending.set(id, entry);
  }
}
