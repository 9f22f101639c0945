export type Synced = { id: string; updatedAt: string; deleted: boolean; version?: number };

export const TOMBSTONE_DAYS = 30;
export const MAX_RECORDS_PER_CALL = 1000;
export const WATCH_LATER = "watch-later";

export function watchlistItemId(listId: string, titleId: number): string {
  return `${listId}:${titleId}`;
}

/** A stamp for an edit: now, but always after the version that it edits, so a slow clock loses nothing. */
export function stampEdit(now: Date, edited: Synced | undefined): string {
  return new Date(Math.max(now.getTime(), edited ? Date.parse(edited.updatedAt) + 1 : 0)).toISOString();
}

export function isFromFuture(edit: Synced, now: Date): boolean {
  return Date.parse(edit.updatedAt) > now.getTime();
}

/** The higher version wins, for records that have one, and then the later stamp. */
export function supersedes(edit: Synced, other: Synced): boolean {
  return ((edit.version ?? 0) - (other.version ?? 0) || Date.parse(edit.updatedAt) - Date.parse(other.updatedAt)) > 0;
}

/** The edit as it should be stored, or null when the stored version wins. A future stamp counts as now. */
export function mergeEdit<T extends Synced>(stored: Synced | undefined, edit: T, now: Date): T | null {
  if (stored && !supersedes(edit, stored)) return null;
  return isFromFuture(edit, now) ? { ...edit, updatedAt: stampEdit(now, stored) } : edit;
}
