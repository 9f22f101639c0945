import { failureCode, type FailureCode } from "@/lib/api/http";
import type { ErrorCode } from "@/shared/contracts/common";
import type { Pulled, Pushed, Sending } from "@/shared/contracts/sync";
import { chunks } from "@/shared/lists";
import { clamped, MAX_RECORDS_PER_CALL, supersedes, type Synced } from "@/shared/rules/merge";
import type { Replica } from "./replica";
import type { Entry } from "./shelf";

export type Remote<T> = { pull(since: string): Promise<Pulled<T>>; push(records: Sending<T>[]): Promise<Pushed<T>> };

/** At three bytes a character, this stays under the server's 1 MB. */
const BATCH_CHARACTERS = 300_000;

function batchesOf(entries: Entry<Synced>[]): string[][] {
  const batches: string[][] = [];
  let size = Infinity;
  for (const { record } of entries) {
    const { length } = JSON.stringify(record);
    const isFull = size + length > BATCH_CHARACTERS || batches.at(-1)?.length === MAX_RECORDS_PER_CALL;
    if (isFull) batches.push([]);
    size = isFull ? length : size + length;
    batches.at(-1)?.push(record.id);
  }
  return batches;
}

/** Sending the same record again would not help. */
function isRefusal(code: FailureCode): code is ErrorCode {
  return code === "invalid" || code === "too_large" || code === "premium_required";
}

/** Trades one replica's records with the server. Pull before pushing, and run one at a time. */
export class Exchange<T extends Synced> {
  private serverTime = "";

  constructor(
    readonly replica: Replica<T>,
    private readonly remote: Remote<T>,
  ) {}

  async pull(): Promise<void> {
    let listing: { ids: Set<string>; restoredAt: string | null } | undefined;
    let { cursor } = this.replica.shelf;
    let more = true;
    while (more) {
      const page = await this.remote.pull(cursor);
      if (page.reset || page.restoredAt) listing = { ids: new Set(), restoredAt: page.restoredAt };
      for (const record of page.records) {
        listing?.ids.add(record.id);
        this.replica.receive(record, listing?.restoredAt);
      }
      ({ cursor, more } = page);
      this.serverTime = page.serverTime;
    }
    if (listing) this.settleUnlisted(listing.ids, listing.restoredAt !== null);
    await this.replica.save(cursor);
  }

  async push(): Promise<void> {
    for (const ids of batchesOf(this.replica.unsent())) await this.send(ids);
  }

  private settleUnlisted(listed: Set<string>, restored: boolean): void {
    for (const entry of this.replica.shelf.entries()) {
      if (listed.has(entry.record.id)) continue;
      const isMadeAnew = entry.base?.deleted && !entry.sent;
      if (restored || isMadeAnew) this.replica.resend(entry);
      else this.replica.receivePurge(entry);
    }
  }

  private async send(ids: string[]): Promise<void> {
    const { shelf } = this.replica;
    const batch = ids.flatMap((id) => shelf.pending.get(id) ?? []).map((entry) => this.markSent(entry));
    if (batch.length === 0) return;
    await this.replica.save();
    try {
      const edits = batch.map(({ record, base }) => ({ ...record, basedOn: base && base.updatedAt }));
      this.takeAnswer(batch, await this.remote.push(edits));
    } catch (error) {
      const code = failureCode(error);
      if (!isRefusal(code)) throw error;
      await this.findRefused(batch, code);
    }
    await this.replica.save();
  }

  /** From here the server may hold it, even if no answer comes. Future stamps are clamped first, so that it cannot win twice. */
  private markSent(unsent: Entry<T>): Entry<T> {
    const { base } = unsent;
    const record = base === undefined ? unsent.record : clamped(unsent.record, new Date(this.serverTime), base);
    const entry = { ...unsent, record, sent: record };
    this.replica.shelf.set(entry);
    return entry;
  }

  private isUnchanged({ record }: Entry<T>): boolean {
    return this.replica.shelf.pending.get(record.id)?.record.updatedAt === record.updatedAt;
  }

  private takeAnswer(batch: Entry<T>[], { records, stale }: Pushed<T>): void {
    const byId = new Map(records.map((record) => [record.id, record]));
    const passedOver = new Set(stale);
    for (const entry of batch) {
      const { record, base } = entry;
      const stored = byId.get(record.id);
      if (!stored || !this.replica.shelf.pending.has(record.id)) continue;
      // The server has gone back, though no pull could tell.
      const wentBack = base && !base.deleted && supersedes(base, stored);
      if (!passedOver.has(record.id) && this.isUnchanged(entry)) this.replica.accept(stored);
      else this.replica.receive(stored, wentBack ? this.serverTime : null);
    }
  }

  /** The server refuses a batch whole, so it is halved until the cause stands alone. */
  private async findRefused(batch: Entry<T>[], code: ErrorCode): Promise<void> {
    const ids = batch.map(({ record }) => record.id);
    if (ids.length > 1) for (const half of chunks(ids, Math.ceil(ids.length / 2))) await this.send(half);
    else for (const entry of batch) if (this.isUnchanged(entry)) this.replica.refuse(entry, code);
  }
}
