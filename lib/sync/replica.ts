import type { ErrorCode } from "@/shared/contracts/common";
import { stampEdit, supersedes, withChanges, type Synced } from "@/shared/rules/merge";
import { reconcile, type Guarded, type Loss, type Versions } from "@/shared/rules/reconcile";
import type { Entry, Shelf } from "./shelf";

export type Edit<T> = Omit<T, "updatedAt"> & { id: string };

const isSameVersion = (one: Synced, other: Synced): boolean =>
  one.updatedAt === other.updatedAt && one.version === other.version;

const baseOf = <T>(entry: Entry<T>): Entry<T>["base"] => (entry.state === "synced" ? entry.record : entry.base);

/** One collection of one account on this device: what becomes of a record when the user or the server changes it. */
export class Replica<T extends Synced> {
  private losses: Loss<T>[] = [];

  constructor(
    readonly shelf: Shelf<T>,
    private readonly guarded: Guarded,
    private readonly now: () => Date,
    private readonly keepLosses: (losses: Loss<T>[]) => Promise<void>,
  ) {}

  /** What the next push sends. */
  unsent(): Entry<T>[] {
    return [...this.shelf.pending.values()].filter(({ state, refused }) => state === "unsent" && !refused);
  }

  /** Creates records, or changes the fields in which they differ from this device's. */
  edit(edits: Edit<T>[]): Promise<void> {
    for (const { editedAt: _copied, ...edit } of edits as T[]) {
      const known = this.shelf.get(edit.id)?.record;
      if (known) this.put(withChanges(known, edit as T, this.now()));
      else this.put({ ...edit, updatedAt: stampEdit(this.now(), null) } as T);
    }
    return this.save();
  }

  /** Changes a record as the user saw it, which a sync may since have changed or deleted. */
  change(seen: T, changes: Partial<T>): Promise<void> {
    const mine = withChanges(seen, changes, this.now());
    const theirs = this.shelf.get(seen.id)?.record ?? { ...seen, deleted: true };
    this.put(this.merge({ mine, theirs, base: seen }));
    return this.save();
  }

  /** Adds records made elsewhere, with their own stamps, where this device has nothing that beats them. */
  adopt(records: T[]): Promise<void> {
    for (const record of records) {
      const known = this.shelf.get(record.id)?.record;
      if (!known || supersedes(record, known)) this.put(record);
    }
    return this.save();
  }

  /** Takes the server's version, under whatever is unsent here. With `restoredAt`, that version may be an old one. */
  receive(stored: T, restoredAt: string | null = null): void {
    const entry = this.shelf.get(stored.id);
    if (!entry) return this.accept(stored);
    const { record: mine, state, sent, refused } = entry;
    const base = baseOf(entry);
    if (base && isSameVersion(base, stored)) return;
    const theirs = base && restoredAt ? this.recover(base, stored, restoredAt) : stored;
    const record = state === "synced" ? theirs : this.merge({ mine, theirs, base, sent });
    if (record === stored) this.accept(stored);
    else this.shelf.set({ record, state: "unsent", base: stored, refused });
  }

  accept(stored: T): void {
    this.shelf.set({ record: stored, state: "synced" });
  }

  /** A full listing lacked this record, because it was deleted long ago. */
  receivePurge({ record, state, base, sent }: Entry<T>): void {
    const wasNeverSent = base === null && !sent;
    if (wasNeverSent) return;
    if (state !== "synced" && !record.deleted) this.losses.push({ record, reason: "deleted" });
    this.shelf.delete(record.id);
  }

  /** Sends a record as new, because the server has none under its id. */
  resend({ record, refused }: Entry<T>): void {
    this.shelf.set({ record, state: "unsent", base: null, refused });
  }

  refuse({ record, base }: Entry<T>, refused: ErrorCode): void {
    // The server has no such record, which is all that the user asked for.
    if (record.deleted && (base === null || base?.deleted)) this.accept(base ?? record);
    else this.shelf.set({ record, state: "unsent", base, refused });
  }

  retryRefused(): Promise<void> {
    for (const { refused, ...entry } of [...this.shelf.pending.values()]) if (refused) this.shelf.set(entry);
    return this.save();
  }

  /** Goes back to the server's version. Where that is not known, the next pull lists everything again. */
  discard(ids: string[]): Promise<void> {
    const entries = ids.flatMap((id) => this.shelf.pending.get(id) ?? []);
    for (const { record, base } of entries) {
      if (base) this.accept(base);
      else this.shelf.delete(record.id);
    }
    return entries.some(({ base }) => base === undefined) ? this.save("") : this.save();
  }

  /** What lost is stored before what replaced it. */
  async save(cursor?: string): Promise<void> {
    const losses = this.losses.splice(0);
    if (losses.length) await this.keepLosses(losses);
    await this.shelf.save(cursor);
  }

  private put(record: T): void {
    const entry = this.shelf.get(record.id);
    if (record === entry?.record) return;
    this.shelf.set({ record, state: "unsent", base: entry ? baseOf(entry) : null, sent: entry?.sent });
  }

  private merge(versions: Versions<T>): T {
    const { record, losses } = reconcile(versions, this.guarded);
    this.losses.push(...losses);
    return record;
  }

  /** The newer of each field. Only an edit made since the restore can have missed the other version. */
  private recover(synced: T, stored: T, restoredAt: string): T {
    const { record, losses } = reconcile({ mine: synced, theirs: stored }, this.guarded);
    if (Date.parse(stored.updatedAt) > Date.parse(restoredAt)) this.losses.push(...losses);
    return record;
  }
}
