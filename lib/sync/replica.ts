import type { Pulled } from "@/shared/contracts/sync";
import { chunks } from "@/shared/lists";
import { MAX_RECORDS_PER_CALL, stampEdit, type Synced } from "@/shared/rules/merge";
import type { Entry, Shelf } from "./shelf";

export type Remote<T> = { pull(since: string): Promise<Pulled<T>>; push(records: T[]): Promise<{ records: T[] }> };
export type Edit<T> = Omit<T, "updatedAt">;

/** One collection of one account on this device. Edits land here first, and `sync` trades them with the server. */
export class Replica<T extends Synced> {
  constructor(
    private readonly shelf: Shelf<T>,
    private readonly remote: Remote<T>,
    private readonly now: () => Date,
  ) {}

  /** The records that exist, as this device sees them. */
  records(): T[] {
    return this.where((entry) => entry.state !== "orphaned" && !entry.record.deleted);
  }

  unsent(): T[] {
    return this.where((entry) => entry.state === "new" || entry.state === "edited");
  }

  /** Unsent edits to records that were deleted elsewhere long ago. Editing one again makes it a new copy. */
  orphans(): T[] {
    return this.where((entry) => entry.state === "orphaned");
  }

  edit(edits: Edit<T>[]): Promise<void> {
    for (const edit of edits) {
      const entry = this.shelf.get(edit.id);
      const isNew = !entry || entry.state === "new" || entry.state === "orphaned";
      this.shelf.set({
        record: { ...edit, updatedAt: stampEdit(this.now(), entry?.record) } as T,
        state: isNew ? "new" : "edited",
      });
    }
    return this.shelf.save();
  }

  discardOrphans(): Promise<void> {
    for (const { id } of this.orphans()) this.shelf.delete(id);
    return this.shelf.save();
  }

  /** Pulls first: an edit pushed blind after a long absence could bring a deleted record back. Run one at a time. */
  async sync(): Promise<void> {
    await this.pull();
    for (const batch of chunks(this.unsent(), MAX_RECORDS_PER_CALL)) await this.push(batch);
  }

  private where(test: (entry: Entry<T>) => boolean): T[] {
    return this.shelf
      .entries()
      .filter(test)
      .map((entry) => entry.record);
  }

  private async pull(): Promise<void> {
    let page: Pulled<T> = { records: [], cursor: this.shelf.cursor, more: true, reset: false };
    let listed: Set<string> | null = null;
    while (page.more) {
      page = await this.remote.pull(page.cursor);
      if (page.reset) listed = new Set();
      for (const record of page.records) {
        listed?.add(record.id);
        const entry = this.shelf.get(record.id);
        const localWins =
          entry && entry.state !== "synced" && Date.parse(entry.record.updatedAt) > Date.parse(record.updatedAt);
        this.shelf.set(localWins ? { record: entry.record, state: "edited" } : { record, state: "synced" });
      }
    }
    for (const { record, state } of listed ? this.shelf.entries() : []) {
      if (listed?.has(record.id) || state === "new") continue;
      if (state === "synced" || record.deleted) this.shelf.delete(record.id);
      else this.shelf.set({ record, state: "orphaned" });
    }
    await this.shelf.save(page.cursor);
  }

  private async push(batch: T[]): Promise<void> {
    // From here the server may hold these, even if its reply is lost.
    for (const { id } of batch) {
      const entry = this.shelf.get(id);
      if (entry?.state === "new") this.shelf.set({ ...entry, state: "edited" });
    }
    await this.shelf.save();
    const sent = new Set(batch);
    for (const record of (await this.remote.push(batch)).records) {
      const local = this.shelf.get(record.id)?.record;
      if (local && sent.has(local)) this.shelf.set({ record, state: "synced" });
    }
    await this.shelf.save();
  }
}
