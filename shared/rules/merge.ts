import { dequal } from "dequal/lite";

export type Synced = {
  id: string;
  updatedAt: string;
  deleted: boolean;
  version?: number;
  /** When each field last changed. A record without it was written whole, at `updatedAt`. */
  editedAt?: Record<string, string>;
};

export const TOMBSTONE_DAYS = 30;
export const MAX_RECORDS_PER_CALL = 1000;
export const WATCH_LATER = "watch-later";

/** Fields that 0.1.0 did not have, by collection, with their values where nothing was said. */
export const LATER_FIELDS: Record<string, object> = {
  "watchlist-items": { stopped: false },
  "watched-episodes": { watchedAt: null },
};

const BOOKKEEPING = new Set(["id", "userId", "updatedAt", "editedAt", "version"]);

export function watchlistItemId(listId: string, titleId: number): string {
  return `${listId}:${titleId}`;
}

/** The fields that a user can change, `deleted` among them. */
export function fieldsOf(record: object): string[] {
  return Object.keys(record).filter((key) => !BOOKKEEPING.has(key));
}

export function valueOf(record: object, field: string): unknown {
  return (record as Record<string, unknown>)[field];
}

export function agreeOn(field: string, one: object, other: object): boolean {
  return dequal(valueOf(one, field), valueOf(other, field));
}

export function stampOf(record: Synced, field: string): string {
  return record.editedAt?.[field] ?? record.updatedAt;
}

export function byField<V>(fields: string[], each: (field: string) => V): Record<string, V> {
  return Object.fromEntries(fields.map((field) => [field, each(field)]));
}

function isFinishedGame(record: Synced): boolean {
  return "result" in record && record.result !== "playing" && !record.deleted;
}

/** A stamp for an edit: now, but always after the version that it edits, so a slow clock loses nothing. */
export function stampEdit(now: Date, edited: Synced | null | undefined): string {
  return new Date(Math.max(now.getTime(), edited ? Date.parse(edited.updatedAt) + 1 : 0)).toISOString();
}

/** A record's next version, in which only the fields that differ are stamped. With none, the record itself. */
export function withChanges<T extends Synced>(record: T, changes: Partial<T>, now: Date): T {
  const changed = fieldsOf(changes).filter((field) => !agreeOn(field, record, changes));
  if (changed.length === 0 || isFinishedGame(record)) return record;
  const updatedAt = stampEdit(now, record);
  const next = { ...record, ...byField(changed, (field) => valueOf(changes, field)), updatedAt };
  next.editedAt = byField(fieldsOf(next), (field) => (changed.includes(field) ? updatedAt : stampOf(record, field)));
  if (record.version !== undefined) next.version = record.version + 1;
  return next;
}

export function isFromFuture(edit: Synced, now: Date): boolean {
  return Date.parse(edit.updatedAt) > now.getTime();
}

/** A future stamp counts as now. */
export function clamped<T extends Synced>(edit: T, now: Date, edited: Synced | null | undefined): T {
  const updatedAt = isFromFuture(edit, now) ? stampEdit(now, edited) : edit.updatedAt;
  if (!edit.editedAt) return { ...edit, updatedAt };
  const noLater = (stamp: string): string => (Date.parse(stamp) > Date.parse(updatedAt) ? updatedAt : stamp);
  return { ...edit, updatedAt, editedAt: byField(fieldsOf(edit), (field) => noLater(stampOf(edit, field))) };
}

/** The first finished game stands. Otherwise the higher version wins, for records that have one, and then the later stamp. */
export function supersedes(edit: Synced, other: Synced): boolean {
  if (isFinishedGame(other)) return false;
  if (isFinishedGame(edit)) return true;
  return ((edit.version ?? 0) - (other.version ?? 0) || Date.parse(edit.updatedAt) - Date.parse(other.updatedAt)) > 0;
}

/** The edit as it should be stored, or null when the stored version wins. */
export function mergeEdit<T extends Synced>(stored: Synced | undefined, edit: T, now: Date): T | null {
  return stored && !supersedes(edit, stored) ? null : clamped(edit, now, stored);
}
