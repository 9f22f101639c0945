export const MAX_NOTE_LENGTH = 2000;
export const MAX_LIST_NAME_LENGTH = 60;
/** No film is older. A year such as 0026 is a slip in typing 2026. */
export const EARLIEST_WATCH_DATE = "1888-01-01";
export const RATINGS = [0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5];

/** The position that moves an item one place earlier or later, so that a move rewrites only that record. */
export function steppedPosition(positions: number[], index: number, step: -1 | 1): number {
  const [passed, beyond] = [positions[index + step], positions[index + 2 * step]];
  if (passed === undefined) return positions[index] ?? 0;
  return beyond === undefined || beyond === passed ? passed + step : (passed + beyond) / 2;
}

/** Text without what the server would refuse. A record is saved before it is sent, so it must be right at once. */
export function storable(text: string): string {
  return text.replace(/(?![\n\t])[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu, "").trim();
}

/** A typed name as it is stored, or null if it would show as nothing. */
export function listNameOf(typed: string): string | null {
  const name = storable(typed).replace(/\s+/g, " ");
  return /[\p{L}\p{N}\p{P}\p{S}]/u.test(name) ? name : null;
}
