import { hashKey } from "@tanstack/react-query";
import type { Pulled } from "@/shared/contracts/sync";

import { MAX_RECORDS_PER_CALL, stampEdit, supersedes, type Synced } from "@/shared/rules/merge";
import type { Entry, Shelf } from "./shelf";

export type Remote<T> = { pull(since: string): Promise<Pulled<T>>; push(records: T[]): Promise<{ records: T[] }> };
export type Edit<T> = Omit<T, "updatedAt">;

/** At three bytes a character, this stays under the server's 1 MB. */
const BATCH_CHARACTERS = 300_000;

function batchesOf<T>(records: T[]): T[][] {
  const batches: T[][] = [];
  let size = Infinity;
  for (const record of records) {
    const { length } = JSON.stringify(record);
    const isFull = size + length > BATCH_CHARACTERS || batches.at(-1)?.length === MAX_RECORDS_PER_CALL;
    if (isFull) batches.push([]);
    size = isFull ? length : size + length;
    batches.at(-1)?.push(record);
  }
  return batches;
}

const contentOf = (record: Synced): string => hashKey([{ ...record, updatedAt: null }]);

/** One collection of one account on this device. Edits land here first, and `sync` trades them with the server. */
export class Replica<T extends Synced> {
  constructor(
    private readonly shelf: Shelf<T>,
    private readonly remote: Remote<T>,
    private readonly now: () => Date,
    private readonly newId: () => string,
  ) {}

  /** The records that exist, as this device sees them. */
  records(): T[] {
    return this.where((entry) => entry.state !== "orphaned" && !entry.record.deleted);
  }

  unsent(): T[] {
    return this.where((entry) => entry.state === "new" || entry.state === "edited");
  }

  /** Unsent edits to records that were deleted elsewhere long ago, or that lost to a higher version. Editing one again makes it a new copy. */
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

  /** Adds records made elsewhere, with their own stamps, where this device has none. */
  adopt(records: T[]): Promise<void> {
    for (const record of records) if (!this.shelf.get(record.id)) this.shelf.set({ record, state: "new" });
    return this.shelf.save();
  }

  discardOrphans(): Promise<void> {
    for (const { id } of this.orphans()) this.shelf.delete(id);
    return this.shelf.save();
  }

  /** Pulls first: an edit pushed blind after a long absence could bring a deleted record back. Run one at a time. */
  async sync(): Promise<void> {
    await this.pull();
    for (const batch of batchesOf(this.unsent())) await this.push(batch);
  }

  /** Takes the server's record. A versioned one is much work, so an unsent edit that loses to it is offered as a copy. */
  private accept(record: T): void {
    const { record: local, state = "synced" } = this.shelf.get(record.id) ?? {};
    if (
      local?.version !== undefined &&
      state !== "synced" &&
      !local.deleted &&
      contentOf(local) !== contentOf(record)
    ) {
      this.shelf.set({ record: { ...local, id: this.newId() }, state: "orphaned" });
    }
    this.shelf.set({ record, state: "synced" });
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
        const localWins = entry && entry.state !== "synced" && supersedes(entry.record, record);
        if (localWins) this.shelf.set({ record: entry.record, state: "edited" });
        else this.accept(record);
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
      if (local && sent.has(local)) this.accept(record);
    }
    await this.shelf.save();
  }
}
